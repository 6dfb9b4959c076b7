import { millisecondsInDay } from 'date-fns/constants';
import { G } from 'react-native-svg';
import { VictoryArea, VictoryScatter } from 'victory-native';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useTheme } from '../../context/ThemeContext.jsx';
import { formatWeightWithUnit } from '../../domain/dog/formatWeight.js';
import { describeWeightChange, getWeightTicks } from '../../domain/dog/weightEntries.js';
import { parseCalendarDate } from '../../utils/calendarDate.js';
import Chart from '../charts/Chart.jsx';
import ChartAxis from '../charts/ChartAxis.jsx';
import ChartLine from '../charts/ChartLine.jsx';
import { useChartPlot } from '../charts/ChartPlotContext.jsx';
import ChartReadout from '../charts/ChartReadout.jsx';

const HEIGHT = 132;
const PADDING = { left: 32 };
const DOMAIN_MARGIN_RATIO = 0.08;
const MIN_TICK_GAP_RATIO = 0.3;
const MAX_MARKER_COUNT = 20;
const MAX_SHORT_DATE_SPAN_MILLIS = 330 * millisecondsInDay;

// Works back from the latest point, which is always labelled.
function selectDateTicks(points, spanMillis) {
    const ticks = [points.at(-1).x];
    for (const { x } of [...points].reverse()) {
        if (ticks[0] - x > spanMillis * MIN_TICK_GAP_RATIO) ticks.unshift(x);
    }
    return ticks;
}

function WeightSeries({ points, baseline }) {
    const { colors, tones } = useTheme();
    const { victoryProps } = useChartPlot();
    const areaStyle = { data: { fill: tones.primary.tint, strokeWidth: 0 } };
    const markerStyle = { data: { fill: colors.card, stroke: colors.chart, strokeWidth: 2 } };

    return (
        <>
            {points.length > 1 && (
                <>
                    <VictoryArea
                        {...victoryProps}
                        data={points}
                        y0={() => baseline}
                        groupComponent={<G />}
                        style={areaStyle}
                    />
                    <ChartLine points={points} color={colors.chart} strokeWidth={2.5} />
                </>
            )}
            <VictoryScatter
                {...victoryProps}
                data={points.length <= MAX_MARKER_COUNT ? points : points.slice(-1)}
                size={4}
                style={markerStyle}
            />
        </>
    );
}

/** `weights` holds at least one entry, one per date, oldest first. */
export default function WeightChart({ weights }) {
    const formatter = useFormatter();
    const { weight, formatDate, formatShortDate, formatNumber } = formatter;
    const points = weights.map(({ date, kg }) => ({ x: parseCalendarDate(date).getTime(), y: weight.fromSi(kg), kg }));
    const spanMillis = points.at(-1).x - points[0].x;
    const hasYear = spanMillis > MAX_SHORT_DATE_SPAN_MILLIS;
    const marginMillis = Math.max(1, spanMillis * DOMAIN_MARGIN_RATIO * (hasYear ? 2 : 1));
    const yTicks = getWeightTicks(points.map((point) => point.y));

    const describePoint = ({ x, kg }) => ({ value: formatWeightWithUnit(kg, formatter), label: formatDate(x) });
    const latest = describePoint(points.at(-1));
    const summary = [`Weight chart. ${latest.value} on ${latest.label}`, describeWeightChange(weights, formatter)];

    return (
        <Chart
            height={HEIGHT}
            padding={PADDING}
            xDomain={[points[0].x - marginMillis, points.at(-1).x + marginMillis]}
            yDomain={[yTicks[0], yTicks.at(-1)]}
            summary={summary.filter(Boolean).join('. ')}
            overlay={<ChartReadout points={points} describePoint={describePoint} />}
        >
            <ChartAxis
                isVertical
                hasGrid
                ticks={yTicks}
                formatTick={(tick) => formatNumber(tick, yTicks.every(Number.isInteger) ? 0 : 1, 2)}
            />
            <ChartAxis
                ticks={selectDateTicks(points, spanMillis)}
                formatTick={hasYear ? formatDate : formatShortDate}
            />
            <WeightSeries points={points} baseline={yTicks[0]} />
        </Chart>
    );
}
