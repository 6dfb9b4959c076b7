import { sumField } from '../../utils/sumField.js';

const EVENT_TIMEOUT_SEC = 2;
// Event times have a resolution of 1/1024 s, which shows in the second decimal of a speed over a shorter span.
const MIN_SPAN_SEC = 0.8;

/** The speed of the latest events, which falls to zero 2 s after the last one arrived. */
export function createLiveSpeed() {
    let steps = [];
    let unconfirmedMs = null;
    let arrivalSec = -Infinity;

    function addStep(step) {
        steps.push(step);
        while (sumField(steps, 'intervalSec') - steps[0].intervalSec >= MIN_SPAN_SEC) {
            steps.shift();
        }
    }

    /** @param unconfirmedStep The event's step when it is held for confirmation but may be shown, else null. */
    function markEvent(nowSec, unconfirmedStep) {
        arrivalSec = nowSec;
        unconfirmedMs = unconfirmedStep?.speedMs ?? null;
    }

    function getSpeedMs(nowSec) {
        if (nowSec - arrivalSec >= EVENT_TIMEOUT_SEC) {
            return 0;
        }
        return unconfirmedMs ?? (steps.length > 0 ? sumField(steps, 'distanceM') / sumField(steps, 'intervalSec') : 0);
    }

    /** Drops the steps from before a standstill, so that the next event cannot revive their speed. */
    function expireSteps(nowSec) {
        if (nowSec - arrivalSec >= EVENT_TIMEOUT_SEC) {
            steps = [];
        }
    }

    return { addStep, markEvent, expireSteps, getSpeedMs };
}
