import { G } from 'react-native-svg';
import { VictoryLine } from 'victory-native';

import { useChartPlot } from './ChartPlotContext.jsx';

/** A line through `points` (`{ x, y }`, at least two). `color` is a colour value. */
export default function ChartLine({ points, color, strokeWidth = 2 }) {
    const { victoryProps } = useChartPlot();
    const style = { data: { stroke: color, strokeWidth, strokeLinecap: 'round', strokeLinejoin: 'round' } };

    // The default group clips to the plot, which would halve the stroke along its edges.
    return <VictoryLine {...victoryProps} data={points} groupComponent={<G />} style={style} />;
}
