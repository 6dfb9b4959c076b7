export const DEFAULT_DECIMAL_COUNT = 1;
// Results are stored in whole millimetres, and three decimals separate those in every display unit.
const MAX_DECIMAL_COUNT = 3;

function roundResult({ value, decimalCount }) {
    return Number(value.toFixed(decimalCount));
}

/** Adds one decimal to the coarser result of the pair (to both when equal) if they do not read as higher and lower. */
function separatePair(higher, lower) {
    const coarserCount = Math.min(higher.decimalCount, lower.decimalCount);
    if (coarserCount === MAX_DECIMAL_COUNT || roundResult(higher) > roundResult(lower)) {
        return false;
    }
    higher.decimalCount = Math.max(higher.decimalCount, coarserCount + 1);
    lower.decimalCount = Math.max(lower.decimalCount, coarserCount + 1);
    return true;
}

/**
 * Chooses the decimals for `values` (in display units), so that different results never look equal or out of order.
 * Returns a Map from each value to its decimal count.
 */
export function getDecimalCounts(values) {
    const results = [...new Set(values)]
        .sort((first, second) => second - first)
        .map((value) => ({ value, decimalCount: DEFAULT_DECIMAL_COUNT }));

    // A new decimal can make a result collide with its other neighbour, so the scan steps back after each change.
    let index = 1;
    while (index < results.length) {
        index = separatePair(results[index - 1], results[index]) ? Math.max(1, index - 1) : index + 1;
    }
    return new Map(results.map((result) => [result.value, result.decimalCount]));
}
