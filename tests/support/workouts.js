export const buildTimedStep = (gait, durationSec) => ({ gait, durationSec, distanceM: null });
export const buildDistanceStep = (gait, distanceM) => ({ gait, durationSec: null, distanceM });
export const buildBlock = (steps, repeatCount = 1) => ({ repeatCount, steps });

/** Builds a workout in the form that a session holds. */
export function buildWorkout(blocks, fields) {
    return { name: 'Intervals', blocks, speedCeilingMs: null, startOffsetSec: 0, ...fields };
}

/** Builds samples from `[speedMs, durationSec]` phases. */
export function buildSamples(...phases) {
    return phases.flatMap(([speedMs, durationSec]) => Array(durationSec).fill(speedMs * 1000));
}
