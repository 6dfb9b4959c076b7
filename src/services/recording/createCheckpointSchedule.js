// A kill also loses the packet in flight and a step that awaits confirmation, and the total must stay under 5 s.
const CHECKPOINT_INTERVAL_SEC = 2;

/** Decides from a recorder's progress, never from a timer, when its next checkpoint is due. */
export function createCheckpointSchedule() {
    let last = null;

    function isDue(progress) {
        if (progress.status !== last?.status) {
            return progress.elapsedSec > 0;
        }
        if (progress.status !== 'recording') {
            return progress.distanceM !== last.distanceM;
        }
        const advanceSec = Math.max(progress.elapsedSec - last.elapsedSec, progress.sampleCount - last.sampleCount);
        return advanceSec >= CHECKPOINT_INTERVAL_SEC;
    }

    return {
        /** Returns whether to write now, and if so counts that write as done. */
        claimWrite(progress) {
            const isClaimed = isDue(progress);
            last = isClaimed ? progress : last;
            return isClaimed;
        },
        /** Makes the next progress due, after a failed write. */
        reset() {
            last = null;
        },
    };
}
