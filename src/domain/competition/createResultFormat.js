import { getRunValue } from './ranking.js';
import { DEFAULT_DECIMAL_COUNT, getDecimalCounts } from './resultPrecision.js';

/**
 * Returns the formatting for the results of runs in an event. Its ranked runs, and `otherRuns`, get more decimals
 * where they would otherwise look equal.
 */
export function createResultFormat(formatter, { competition: { metric }, ranking }, otherRuns = []) {
    const quantity = metric === 'topSpeed' ? formatter.speed : formatter.shortDistance;
    const getDisplayValue = (run) => quantity.fromSi(getRunValue(run, metric));
    const comparedRuns = [...ranking.ranked.map((standing) => standing.bestRun), ...otherRuns];
    const decimalCounts = getDecimalCounts(comparedRuns.map(getDisplayValue));

    function formatValue(run) {
        const value = getDisplayValue(run);
        const decimalCount = decimalCounts.get(value) ?? DEFAULT_DECIMAL_COUNT;
        // Intl rounds some halves differently from toFixed, with which the decimal counts were chosen.
        return formatter.formatNumber(Number(value.toFixed(decimalCount)), decimalCount);
    }

    return {
        unit: quantity.symbol,
        formatValue,
        formatWithUnit: (run) => `${formatValue(run)} ${quantity.symbol}`,
        /** The figure of `run` that does not decide the ranking. */
        formatOtherFigure: (run) =>
            metric === 'topSpeed'
                ? formatter.shortDistance.formatWithUnit(run.distanceM, 1)
                : `top ${formatter.speed.formatWithUnit(run.topMs)}`,
    };
}
