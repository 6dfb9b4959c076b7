import { MAX_LAG_SEC } from '../sensor/measureStep.js';
import { MIN_MOVING_MS } from '../sensor/speedLimits.js';
import { CUT_OFF_TIMEOUT_SEC } from './recordingLimits.js';

/** The recorder's rules for a timed run: arming on a still belt, and the cut-off. It never pauses. */
export function createTimedRunRules({ timeline, tracker, sampler, link, durationLimitSec }) {
    let isArmed = false;
    let cutOffSec = Infinity;
    let isPartial = false;

    const getSilenceSec = () => (link.isConnected ? timeline.getNowSec() - link.silentSinceSec : 0);

    const isBeltStill = () => tracker.isBelowMovingSpeed() || getSilenceSec() > MAX_LAG_SEC;

    function isArmedFor(motion) {
        isArmed ||= motion.isAfterRest || motion.distanceM / (motion.endSec - motion.startSec) < MIN_MOVING_MS;
        return isArmed;
    }

    function armWhenStill() {
        isArmed ||= isBeltStill();
    }

    function start(startSec) {
        cutOffSec = startSec + durationLimitSec;
        sampler.openPeriod(startSec);
    }

    function addMotion(motion) {
        // The sensor came back too late for the distance at the cut-off to be interpolated.
        isPartial ||=
            motion.startSec < cutOffSec && motion.endSec > cutOffSec + CUT_OFF_TIMEOUT_SEC && !sampler.isFull();
        if (!isPartial) {
            sampler.addMotion(motion);
        }
    }

    function completeEvent({ isLate }) {
        sampler.addStandstill(tracker.getSettledSec());
        if (isPartial || sampler.isFull() || tracker.getRestingUntilSec() >= cutOffSec) {
            return { isComplete: true };
        }
        const overtimeSec = timeline.getNowSec() - cutOffSec;
        if (isLate || overtimeSec < MAX_LAG_SEC) {
            return { isComplete: false };
        }
        if (tracker.isSilentAtRest() && getSilenceSec() >= CUT_OFF_TIMEOUT_SEC) {
            return { isComplete: true };
        }
        const hasJustReturned = timeline.getNowSec() - link.lastPacketSec < MAX_LAG_SEC;
        isPartial = overtimeSec >= CUT_OFF_TIMEOUT_SEC && !hasJustReturned;
        return { isComplete: isPartial };
    }

    return {
        isArmedFor,
        start,
        addMotion,
        pause() {},
        resume() {},
        prepareEvent: armWhenStill,
        completeEvent,
        getElapsedSec: () => sampler.getElapsedSec(timeline.getNowSec()),
        getFinalSec: () => durationLimitSec,
        // Until the belt is seen to move, there is nothing for the organizer to wait for.
        getStatusBeforeStart: () => (!isArmed && !isBeltStill() && tracker.getSpeedMs() > 0 ? 'settling' : 'waiting'),
        getStatus: () => (timeline.getNowSec() >= cutOffSec ? 'closing' : 'recording'),
        getDetails: () => ({ pauseReason: null, pausedAt: null, isPartial, isArmed: isArmed || isBeltStill() }),
    };
}
