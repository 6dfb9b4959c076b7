import { createContext, useContext } from 'react';

const ChartPlotContext = createContext(null);

export function ChartPlotProvider({ plot, children }) {
    return <ChartPlotContext value={plot}>{children}</ChartPlotContext>;
}

/** Returns the enclosing Chart's geometry: its edges in points, `scaleX`, `scaleY`, and the props of a Victory series. */
export function useChartPlot() {
    return useContext(ChartPlotContext);
}
