import { AUTO_PAUSE_SEC, MAX_SESSION_SEC } from './recordingLimits.js';

// Slower than this is a nudge spread over a rest, which must not postpone the automatic pause.
const MIN_ACTIVITY_MS = 0.01;

/** The recorder's rules for a training session: pauses, the automatic pause and the 6 h limit. */
export function createTrainingRules({ timeline, tracker, sampler, isRestored }) {
    let pauseReason = isRestored ? 'restored' : null;
    let pausedAt = null;
    let activitySec = Infinity;

    const getAutoPauseSec = () => activitySec + AUTO_PAUSE_SEC;

    /**
     * Silence looks like a standstill, so this pause is provisional until the sensor or the user confirms it.
     * A sensor that returns with the distance of the gap revokes it.
     */
    const isAutoPauseDue = () =>
        pauseReason === null && timeline.getNowSec() >= getAutoPauseSec() && !tracker.isLostInMotion();

    const getElapsedSec = () => sampler.getElapsedSec(isAutoPauseDue() ? getAutoPauseSec() : timeline.getNowSec());

    function start(startSec) {
        pauseReason = null;
        pausedAt = null;
        activitySec = startSec;
        sampler.openPeriod(startSec);
    }

    function pauseAt(timeSec, reason) {
        pauseReason = reason;
        pausedAt = timeline.toEpochMillis(timeSec);
        sampler.closePeriod(timeSec);
    }

    function confirmStandstill(untilSec) {
        if (pauseReason === null && untilSec >= getAutoPauseSec()) {
            pauseAt(getAutoPauseSec(), 'standstill');
        }
    }

    function addMotion(motion) {
        const isActivity = motion.distanceM / (motion.endSec - motion.startSec) >= MIN_ACTIVITY_MS;
        confirmStandstill(isActivity ? motion.startSec : motion.endSec);
        if (isActivity) {
            activitySec = Math.max(activitySec, motion.endSec);
        }
        sampler.addMotion(motion);
    }

    function pause() {
        if (isAutoPauseDue()) {
            pauseAt(getAutoPauseSec(), 'standstill');
        } else if (pauseReason === null) {
            pauseAt(timeline.getNowSec(), 'user');
        }
    }

    function resume() {
        if (isAutoPauseDue()) {
            pause();
        }
        if (pauseReason !== null) {
            // Whether the phone slept or its clock jumped, that time belongs to the pause.
            timeline.resolveLead({ isSleep: true });
            start(timeline.getNowSec());
        }
    }

    function completeEvent({ isLate }) {
        confirmStandstill(tracker.getSettledSec());
        sampler.addStandstill(tracker.getSettledSec());
        const isAtLimit = getElapsedSec() >= MAX_SESSION_SEC;
        return { isComplete: sampler.isFull() || (isAtLimit && !isLate && tracker.getSpeedMs() === 0) };
    }

    function getDetails() {
        return isAutoPauseDue()
            ? { pauseReason: 'standstill', pausedAt: timeline.toEpochMillis(getAutoPauseSec()) }
            : { pauseReason, pausedAt };
    }

    return {
        isArmedFor: () => true,
        start,
        addMotion,
        pause,
        resume,
        prepareEvent() {},
        completeEvent,
        getElapsedSec,
        getFinalSec: getElapsedSec,
        getStatusBeforeStart: () => 'waiting',
        getStatus: () => (pauseReason !== null || isAutoPauseDue() ? 'paused' : 'recording'),
        getDetails,
    };
}
