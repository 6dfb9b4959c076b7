import { StyleSheet, View } from 'react-native';
import { VictoryBar } from 'victory-native';

import { SPACING, withOpacity } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useTheme } from '../../context/ThemeContext.jsx';
import { listWeekDates } from '../../domain/progress/weeks.js';
import { getAxisTicks } from '../../utils/getAxisTicks.js';
import Chart from './Chart.jsx';
import ChartAxis from './ChartAxis.jsx';
import ChartLegend from './ChartLegend.jsx';
import { useChartPlot } from './ChartPlotContext.jsx';
import ChartReadout from './ChartReadout.jsx';
import ReferenceLine from './ReferenceLine.jsx';

const HEADROOM_FACTOR = 1.1;
const LABEL_INTERVAL_WEEKS = 4;
const BAR_WIDTH_RATIO = 0.66;
const BAR_RADIUS = 5;
const MIN_BAR_HEIGHT = 4;
const BELOW_GOAL_OPACITY = 0.38;

/** One bar per weekly total, under the goal in force in each week. The last of `weeks` is the unfinished one. */
export default function WeeklyDistanceChart({ weeks }) {
    const { distance, formatNumber, formatShortDate, formatDateRange } = useFormatter();
    const currentIndex = weeks.length - 1;
    const bars = weeks.map((week, index) => ({ ...week, x: index, y: distance.fromSi(week.distanceM) }));
    const maxM = Math.max(...weeks.map((week) => Math.max(week.distanceM, week.goalM ?? 0)));
    const yTicks = getAxisTicks(0, Math.max(distance.fromSi(maxM) * HEADROOM_FACTOR, 1));
    const xTicks = bars.map(({ x }) => x).filter((x) => x % LABEL_INTERVAL_WEEKS === 0 || x === currentIndex);
    const { goalM } = weeks[currentIndex];
    const goalLabel = goalM === null ? null : `Goal ${distance.formatWithUnit(goalM, 0, 2)}`;
    const formatWeekDistance = (week) => (week.isHidden ? 'Not shared' : distance.formatWithUnit(week.distanceM, 1));
    const weekTexts = weeks.map((week) => `${formatShortDate(week.weekStartDate)} ${formatWeekDistance(week)}`);

    function describePoint(week) {
        return {
            value: `${formatWeekDistance(week)}${week.isGoalMet ? ' · met' : ''}`,
            label: formatDateRange(week.weekStartDate, listWeekDates(week.weekStartDate).at(-1)),
        };
    }

    return (
        <View style={styles.container}>
            <Chart
                height={168}
                xDomain={[-0.6, currentIndex + 0.6]}
                yDomain={[0, yTicks.at(-1)]}
                summary={[`Weekly distance: ${weekTexts.join(', ')}`, goalLabel].filter(Boolean).join('. ')}
                overlay={<ChartReadout points={bars} describePoint={describePoint} />}
            >
                <ChartAxis isVertical hasGrid ticks={yTicks} formatTick={(tick) => formatNumber(tick, 0, 1)} />
                <ChartAxis
                    ticks={xTicks}
                    formatTick={(x) => (x === currentIndex ? 'Now' : formatShortDate(weeks[x].weekStartDate))}
                />
                <WeekBars bars={bars} />
                {goalLabel && <GoalLine bars={bars} />}
            </Chart>
            {goalLabel && <GoalLegend goalLabel={goalLabel} />}
        </View>
    );
}

function WeekBars({ bars }) {
    const { colors, tones } = useTheme();
    const { victoryProps, scaleX, scaleY } = useChartPlot();
    const minVisibleY = MIN_BAR_HEIGHT / (scaleY(0) - scaleY(1));
    const isUnfinished = (bar) => bar.x === bars.length - 1 && !bar.isGoalMet;

    function getFill({ datum }) {
        if (isUnfinished(datum)) {
            return tones.primary.tint;
        }
        return datum.isGoalMet || datum.goalM === null ? colors.chart : withOpacity(colors.chart, BELOW_GOAL_OPACITY);
    }

    return (
        <VictoryBar
            {...victoryProps}
            data={bars.filter((bar) => bar.y > 0).map((bar) => ({ ...bar, y: Math.max(bar.y, minVisibleY) }))}
            barWidth={(scaleX(1) - scaleX(0)) * BAR_WIDTH_RATIO}
            cornerRadius={{ top: BAR_RADIUS, bottom: BAR_RADIUS }}
            style={{
                data: {
                    fill: getFill,
                    stroke: colors.chart,
                    strokeWidth: ({ datum }) => (isUnfinished(datum) ? 1.5 : 0),
                },
            }}
        />
    );
}

/** Steps where the goal changed, and starts after the last week that had none. */
function GoalLine({ bars }) {
    const { distance } = useFormatter();
    const barsWithGoal = bars.slice(bars.findLastIndex((bar) => bar.goalM === null) + 1);
    const points = barsWithGoal.flatMap(({ x, goalM }) =>
        [x - 0.5, x + 0.5].map((edgeX) => ({ x: edgeX, y: distance.fromSi(goalM) })),
    );

    return <ReferenceLine points={points} tone="warning" />;
}

function GoalLegend({ goalLabel }) {
    const { colors } = useTheme();
    const entries = [
        { label: goalLabel, color: colors.accent, isLine: true },
        { label: 'Met', color: colors.chart },
        { label: 'Missed', color: withOpacity(colors.chart, BELOW_GOAL_OPACITY) },
    ];

    return <ChartLegend entries={entries} />;
}

const styles = StyleSheet.create({
    container: { gap: SPACING.xs },
});
