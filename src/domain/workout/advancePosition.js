// A point is `{ sec, distanceM }` on the session's clock. A position is the current point and the step that holds it.
const ORIGIN = { sec: 0, distanceM: 0 };

// Absorbs the rounding of summed samples, so that a step ends on the sample that reaches its target exactly.
const TARGET_TOLERANCE = 1e-6;

export const START_POSITION = { stepIndex: 0, stepStart: ORIGIN, point: ORIGIN, stepEnds: [] };

/** Returns the `step`'s target and the axis of a point on which it is measured. */
export function getStepTarget(step) {
    return step.durationSec === null
        ? { axis: 'distanceM', amount: step.distanceM }
        : { axis: 'sec', amount: step.durationSec };
}

function findStepEnd(step, stepStart, fromPoint, toPoint) {
    const { axis, amount } = getStepTarget(step);
    const endValue = stepStart[axis] + amount;
    if (toPoint[axis] < endValue - TARGET_TOLERANCE) {
        return null;
    }
    const fraction = Math.min(1, (endValue - fromPoint[axis]) / (toPoint[axis] - fromPoint[axis]));
    return {
        sec: fromPoint.sec + fraction * (toPoint.sec - fromPoint.sec),
        distanceM: fromPoint.distanceM + fraction * (toPoint.distanceM - fromPoint.distanceM),
    };
}

/**
 * Moves `position` to `toPoint` at constant speed. In the result, `stepEnds` lists the point at which each step
 * ended during this move, and `stepIndex` is `steps.length` once the workout is complete.
 */
export function advancePosition(steps, position, toPoint) {
    let { stepIndex, stepStart, point } = position;
    const stepEnds = [];
    while (stepIndex < steps.length) {
        const stepEnd = findStepEnd(steps[stepIndex], stepStart, point, toPoint);
        if (!stepEnd) {
            break;
        }
        stepEnds.push(stepEnd);
        stepIndex += 1;
        stepStart = stepEnd;
        point = stepEnd;
    }
    return { stepIndex, stepStart, point: toPoint, stepEnds };
}

/** Moves `position` by one active second, in which `distanceM` was covered. */
export function advanceOneSecond(steps, position, distanceM) {
    const { point } = position;
    return advancePosition(steps, position, { sec: point.sec + 1, distanceM: point.distanceM + distanceM });
}
