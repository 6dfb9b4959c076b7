import { getUnwrappedSec, NOTIFICATION_SEC, REST_THRESHOLD_SEC } from './measureStep.js';
import { MIN_MOVING_MS } from './speedLimits.js';

// Revolutions that take more notification intervals than this at the following speed span a gap.
const MAX_START_NOTIFICATION_COUNT = 1.5;

/**
 * Decides when the revolutions of a step happened: throughout it, or just before its event after a rest.
 *
 * @returns {{ durationSec: number, isEstimated: boolean, isAfterRest: boolean }} The motion lasts durationSec and
 *     ends at to.eventSec. isEstimated is set when no two events delimit it.
 */
export function locateMotion({ from, to, step, nextStep }, { wasLostInMotion }) {
    if (step.isShort) {
        return { durationSec: step.intervalSec, isEstimated: false, isAfterRest: false };
    }

    const sinceRestSec = to.eventSec - from.restSec;
    // A single revolution can take the whole step, however many repeats arrived meanwhile.
    const wasAtRest = from.restSec - from.eventSec > REST_THRESHOLD_SEC && step.revolutionCount > 1;
    const gapSec = wasAtRest ? Math.max(sinceRestSec, NOTIFICATION_SEC) : step.intervalSec;
    const isStart =
        nextStep !== null &&
        (gapSec <= REST_THRESHOLD_SEC ||
            step.distanceM / nextStep.speedMs <= MAX_START_NOTIFICATION_COUNT * getNotificationSec(nextStep) ||
            (step.distanceM / gapSec < MIN_MOVING_MS && !wasLostInMotion));
    if (!isStart) {
        const isEstimated = gapSec <= REST_THRESHOLD_SEC;
        return { durationSec: Math.max(gapSec, NOTIFICATION_SEC), isEstimated, isAfterRest: false };
    }
    return {
        durationSec: estimateStartSec(step, nextStep, sinceRestSec),
        isEstimated: true,
        isAfterRest: Math.max(step.intervalSec, getUnwrappedSec(from, to)) > REST_THRESHOLD_SEC,
    };
}

/** Assumes constant acceleration from standstill through nextStep, at no higher speed than nextStep's. */
function estimateStartSec(step, nextStep, sinceRestSec) {
    // The roller rests at an unknown angle, so its first count comes after half a revolution on average.
    const distanceM = step.distanceM * (1 - 0.5 / step.revolutionCount);
    const fromStandstillSec = nextStep.intervalSec / (Math.sqrt(1 + nextStep.distanceM / distanceM) - 1);
    const accelerationMPerSec2 = (2 * distanceM) / fromStandstillSec ** 2;
    const movingSec = fromStandstillSec - MIN_MOVING_MS / accelerationMPerSec2;

    const minSec = step.distanceM / nextStep.speedMs;
    // A sensor that is silent at rest still reports its first event within one notification.
    const maxSec = Math.max(minSec, Math.min(sinceRestSec, getNotificationSec(nextStep)));
    // Beyond maxSec the acceleration ended sooner than assumed, and the start may lie anywhere between the bounds.
    return movingSec > maxSec ? (minSec + maxSec) / 2 : Math.max(minSec, movingSec);
}

const getNotificationSec = (nextStep) => Math.max(NOTIFICATION_SEC, nextStep.intervalSec);
