// Typical speeds, used only to size a distance step in the drawing of a workout.
const TYPICAL_SPEEDS_MS = { walk: 1.3, trot: 2.8, run: 5, rest: 1.3 };
const MAX_OUTLINE_SEGMENT_COUNT = 60;

/** Returns the steps of `blocks` in running order, each with its position in the plan and its `repeatNumber`. */
export function expandSteps(blocks) {
    return blocks.flatMap(({ repeatCount, steps }, blockIndex) =>
        Array.from({ length: repeatCount }, (_, repeatIndex) =>
            steps.map((step, indexInBlock) => ({
                ...step,
                blockIndex,
                indexInBlock,
                repeatNumber: repeatIndex + 1,
                repeatCount,
            })),
        ).flat(),
    );
}

/** Returns the step count, and the separate totals of the timed steps and of the distance steps. */
export function getWorkoutTotals(blocks) {
    const totals = { stepCount: 0, durationSec: 0, distanceM: 0 };
    for (const { repeatCount, steps } of blocks) {
        for (const step of steps) {
            totals.stepCount += repeatCount;
            totals.durationSec += repeatCount * (step.durationSec ?? 0);
            totals.distanceM += repeatCount * (step.distanceM ?? 0);
        }
    }
    return totals;
}

/** Returns `{ gait, estimatedSec }` segments to draw. A workout with too many steps shows each repeat block once. */
export function getWorkoutOutline(blocks) {
    const createSegment = ({ gait, durationSec, distanceM }, repeatCount) => ({
        gait,
        estimatedSec: repeatCount * (durationSec ?? distanceM / TYPICAL_SPEEDS_MS[gait]),
    });
    if (getWorkoutTotals(blocks).stepCount <= MAX_OUTLINE_SEGMENT_COUNT) {
        return expandSteps(blocks).map((step) => createSegment(step, 1));
    }
    return blocks.flatMap(({ repeatCount, steps }) => steps.map((step) => createSegment(step, repeatCount)));
}

/** Returns the fields that define a workout, without the id and the ownership of the record that holds them. */
export function getWorkoutContent({ name, blocks, speedCeilingMs }) {
    return { name, blocks, speedCeilingMs };
}
