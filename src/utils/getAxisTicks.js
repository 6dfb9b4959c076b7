const ROUND_MULTIPLIERS = [1, 2, 5, 10];

/** Returns the smallest of 1, 2 or 5 times a power of ten that divides `span` into at most `maxIntervalCount` parts. */
function getRoundStep(span, maxIntervalCount) {
    const minStep = span / maxIntervalCount;
    const magnitude = 10 ** Math.floor(Math.log10(minStep));
    return ROUND_MULTIPLIERS.map((multiplier) => multiplier * magnitude).find((step) => step >= minStep);
}

/** Returns evenly spaced round values, from the last at or below `min` to the first at or above `max`. Needs min < max. */
export function getAxisTicks(min, max, maxIntervalCount = 4) {
    const step = getRoundStep(max - min, maxIntervalCount);
    const firstIndex = Math.floor(min / step);
    const tickCount = Math.ceil(max / step) - firstIndex + 1;
    // toPrecision removes the binary rounding of a fractional step (3 × 0.1).
    return Array.from({ length: tickCount }, (_, index) => Number(((firstIndex + index) * step).toPrecision(12)));
}
