const MAX_ROUNDING_SEC = 0.05;
const MAX_BRIEF_SLEEP_SEC = 2;

/**
 * A time axis in seconds that does not follow jumps of the wall clock.
 *
 * The monotonic clock excludes device sleep, so a wall clock that leads it has either slept or jumped forward.
 * The phone cannot tell which. That lead stays off the axis until the caller resolves it from the sensor's event time.
 */
export function createTimeline() {
    let previous = null;
    let nowSec = 0;
    let leadSec = 0;

    function advance({ atMillis, monotonicMillis = atMillis }) {
        if (previous) {
            const wallSec = (atMillis - previous.atMillis) / 1000;
            const awakeSec = Math.max(0, monotonicMillis - previous.monotonicMillis) / 1000;
            const excessSec = wallSec - awakeSec;
            const isWallTrusted = excessSec >= -MAX_ROUNDING_SEC && excessSec <= MAX_BRIEF_SLEEP_SEC;
            nowSec += isWallTrusted ? wallSec : awakeSec;
            leadSec = isWallTrusted ? leadSec : Math.max(0, leadSec + excessSec);
        }
        previous = { atMillis, monotonicMillis };
    }

    function resolveLead({ isSleep }) {
        nowSec += isSleep ? leadSec : 0;
        leadSec = 0;
    }

    return {
        advance,
        resolveLead,
        getNowSec: () => nowSec,
        getLeadSec: () => leadSec,
        /** Moves the present relative to the sensor's events, which keep their spacing. */
        shift: (offsetSec) => {
            nowSec += offsetSec;
        },
        toEpochMillis: (timeSec) => Math.round(previous.atMillis - (nowSec - timeSec) * 1000),
    };
}
