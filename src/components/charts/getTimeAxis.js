const MAX_INTERVAL_COUNT = 5;

const TIME_UNITS = [
    { symbol: 's', unitSec: 1, steps: [1, 2, 5, 10, 15, 30] },
    { symbol: 'min', unitSec: 60, steps: [1, 2, 5, 10, 15, 30] },
    { symbol: 'h', unitSec: 3600, steps: [1, 2] },
];

const SCALES = TIME_UNITS.flatMap(({ symbol, unitSec, steps }) =>
    steps.map((step) => ({ symbol, unitSec, stepSec: step * unitSec })),
);

/** Returns round `ticks`, in seconds, for a session of `durationSec`, and `formatTick`. The last label has the unit. */
export function getTimeAxis(durationSec) {
    const { symbol, unitSec, stepSec } =
        SCALES.find((scale) => durationSec / scale.stepSec <= MAX_INTERVAL_COUNT) ?? SCALES.at(-1);
    const ticks = Array.from({ length: Math.floor(durationSec / stepSec) + 1 }, (_, index) => index * stepSec);
    const formatTick = (tickSec) =>
        tickSec === ticks.at(-1) ? `${tickSec / unitSec} ${symbol}` : `${tickSec / unitSec}`;
    return { ticks, formatTick };
}
