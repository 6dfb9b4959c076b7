import { getUnwrappedSec, NOTIFICATION_SEC } from './measureStep.js';
import { MIN_MOVING_MS } from './speedLimits.js';

// Revolutions that take longer than this at the following speed cannot all belong to one notification.
const MAX_SINGLE_NOTIFICATION_SEC = 1.5 * NOTIFICATION_SEC;

/**
 * Decides when the revolutions of a step happened: throughout it, or just before its event after a rest.
 *
 * @returns {{ durationSec: number, isEstimated: boolean, isAfterRest: boolean }} The motion lasts durationSec and
 *     ends at to.eventSec. isEstimated is set when no two events delimit it.
 */
export function locateMotion({ from, to, step, nextStep }, { restThresholdSec, wasLostInMotion }) {
    if (step.hasSensorTime && step.intervalSec <= restThresholdSec) {
        return { durationSec: step.intervalSec, isEstimated: false, isAfterRest: false };
    }

    const sinceRestSec = to.eventSec - from.restSec;
    // A single revolution can take the whole step, however many repeats arrived meanwhile.
    const wasAtRest = from.restSec - from.eventSec > restThresholdSec && step.revolutionCount > 1;
    const gapSec = wasAtRest ? Math.max(sinceRestSec, NOTIFICATION_SEC) : step.intervalSec;
    const isStart =
        nextStep !== null &&
        (gapSec <= restThresholdSec ||
            step.distanceM / nextStep.speedMs <= MAX_SINGLE_NOTIFICATION_SEC ||
            (step.distanceM / gapSec < MIN_MOVING_MS && !wasLostInMotion));
    if (!isStart) {
        const isEstimated = gapSec <= restThresholdSec;
        return { durationSec: Math.max(gapSec, NOTIFICATION_SEC), isEstimated, isAfterRest: false };
    }
    return {
        durationSec: estimateStartSec(step, nextStep, sinceRestSec),
        isEstimated: true,
        isAfterRest: Math.max(step.intervalSec, getUnwrappedSec(from, to)) > restThresholdSec,
    };
}

/** Assumes constant acceleration from standstill through nextStep, at no higher speed than nextStep's. */
function estimateStartSec(step, nextStep, sinceRestSec) {
    const acceleratingSec = nextStep.intervalSec / (Math.sqrt(1 + nextStep.distanceM / step.distanceM) - 1);
    // A sensor that is silent at rest still reports its first event within one notification.
    const sinceLastRestSec = Math.min(sinceRestSec, NOTIFICATION_SEC);
    return Math.max(step.distanceM / nextStep.speedMs, Math.min(acceleratingSec, sinceLastRestSec));
}
