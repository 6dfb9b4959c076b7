import { VictoryAxis } from 'victory-native';

import { FONTS } from '../../constants/theme.js';
import { useTheme } from '../../context/ThemeContext.jsx';
import { useChartPlot } from './ChartPlotContext.jsx';

const HIDDEN = { stroke: 'transparent' };

/** The tick labels under the plot, or with `isVertical` at its left. `hasGrid` draws a line at each tick. */
export default function ChartAxis({ ticks, formatTick, isVertical = false, hasGrid = false }) {
    const { colors } = useTheme();
    const { victoryProps } = useChartPlot();
    const style = {
        axis: HIDDEN,
        ticks: { ...HIDDEN, size: 0 },
        grid: hasGrid ? { stroke: colors.border, strokeWidth: 1 } : HIDDEN,
        tickLabels: { fill: colors.secondaryText, fontFamily: FONTS.medium, fontSize: 11, padding: 8 },
    };

    return (
        <VictoryAxis
            {...victoryProps}
            dependentAxis={isVertical}
            crossAxis={false}
            offsetX={isVertical ? victoryProps.padding.left : undefined}
            offsetY={isVertical ? undefined : victoryProps.padding.bottom}
            tickValues={ticks}
            tickFormat={(tick) => formatTick(tick)}
            style={style}
        />
    );
}
