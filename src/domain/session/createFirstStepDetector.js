import { MIN_MOVING_MS } from '../sensor/speedLimits.js';

const MIN_MOTION_SEC = 1;

/** Finds the first step: motion of at least 0.3 m/s for 1 s. */
export function createFirstStepDetector() {
    let motions = [];
    let measuredSec = 0;

    /** Returns the motions since that motion began once it has lasted long enough, else null. */
    function addMotion(motion) {
        const durationSec = motion.endSec - motion.startSec;
        if (motion.isEstimated) {
            // An estimated duration cannot tell a nudge from a step, so it does not count towards the second.
            motions = [motion];
            measuredSec = 0;
            return null;
        }
        if (motion.distanceM / durationSec < MIN_MOVING_MS) {
            motions = [];
            measuredSec = 0;
            return null;
        }
        motions.push(motion);
        measuredSec += durationSec;
        return measuredSec >= MIN_MOTION_SEC ? motions : null;
    }

    return { addMotion };
}
