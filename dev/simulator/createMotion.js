function buildSegments(profile) {
    let startSec = 0;
    let startM = 0;
    return profile.map(({ durationSec, speedMs, endSpeedMs = speedMs }) => {
        const acceleration = durationSec > 0 ? (endSpeedMs - speedMs) / durationSec : 0;
        const segment = { startSec, startM, durationSec, speedMs, acceleration };
        startSec += durationSec;
        startM += ((speedMs + endSpeedMs) / 2) * durationSec;
        return segment;
    });
}

/** Binary search for the last segment whose `key` is below `value`, or else the first segment. */
function findSegment(segments, key, value) {
    let lowIndex = 0;
    let highIndex = segments.length - 1;
    while (lowIndex < highIndex) {
        const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
        if (segments[middleIndex][key] < value) {
            lowIndex = middleIndex;
        } else {
            highIndex = middleIndex - 1;
        }
    }
    return segments[lowIndex];
}

/**
 * Integrates a motion profile, a list of `{ durationSec, speedMs, endSpeedMs }` segments with a linear
 * ramp in each. The belt is still after the last segment.
 */
export function createMotion(profile) {
    const segments = buildSegments(profile);

    return {
        durationSec: profile.reduce((totalSec, segment) => totalSec + segment.durationSec, 0),

        getDistanceM(atSec) {
            const segment = findSegment(segments, 'startSec', atSec);
            const elapsedSec = Math.min(Math.max(atSec - segment.startSec, 0), segment.durationSec);
            const meanSpeedMs = segment.speedMs + (segment.acceleration * elapsedSec) / 2;
            return segment.startM + meanSpeedMs * elapsedSec;
        },

        /** Returns the first time at which the belt has covered `distanceM`. */
        getSecAtDistance(distanceM) {
            const segment = findSegment(segments, 'startM', distanceM);
            const remainingM = distanceM - segment.startM;
            const squaredEndSpeed = segment.speedMs ** 2 + 2 * segment.acceleration * remainingM;
            const meanSpeedMs = (segment.speedMs + Math.sqrt(Math.max(squaredEndSpeed, 0))) / 2;
            return segment.startSec + (meanSpeedMs > 0 ? remainingM / meanSpeedMs : 0);
        },
    };
}
