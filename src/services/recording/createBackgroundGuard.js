const KEEP_AWAKE_TAG = 'recording';
const AWAKE_STATUSES = ['settling', 'waiting', 'recording', 'closing'];
const KEEP_ALIVE_STATUSES = [...AWAKE_STATUSES, 'paused', 'saving'];

// A restored session needs the service only from its Resume tap: Android refuses to start one in the background.
const needsKeepAlive = ({ status, pauseReason }) => KEEP_ALIVE_STATUSES.includes(status) && pauseReason !== 'restored';

/**
 * Keeps the process alive and the screen awake for as long as the recordings need it.
 *
 * @param onIssueChange Receives null, 'permission-missing', 'location-off' or 'failed'.
 */
export function createBackgroundGuard({ keepAlive, keepAwake, appState, onIssueChange }) {
    // null until the first update, which therefore stops a service that an earlier process left running.
    let isKeepAliveNeeded = null;
    let isAwake = false;

    async function startKeepAlive() {
        const result = await keepAlive.start();
        if (isKeepAliveNeeded) {
            onIssueChange(result === 'running' ? null : result);
        }
    }

    function update(snapshots) {
        const wasKeepAliveNeeded = isKeepAliveNeeded;
        isKeepAliveNeeded = snapshots.some(needsKeepAlive);
        if (isKeepAliveNeeded && !wasKeepAliveNeeded) {
            startKeepAlive();
        } else if (isKeepAliveNeeded !== wasKeepAliveNeeded) {
            keepAlive.stop();
            onIssueChange(null);
        }

        const wasAwake = isAwake;
        isAwake = snapshots.some(({ status }) => AWAKE_STATUSES.includes(status));
        if (isAwake && !wasAwake) {
            keepAwake.activate(KEEP_AWAKE_TAG);
        } else if (wasAwake && !isAwake) {
            keepAwake.deactivate(KEEP_AWAKE_TAG);
        }
    }

    /** Starts the service again, in case the user has granted the permission or switched location on. */
    function retry() {
        if (isKeepAliveNeeded && appState.getSnapshot().isActive) {
            startKeepAlive();
        }
    }

    const unsubscribe = appState.subscribe(retry);

    return {
        update,
        retry,
        dispose() {
            unsubscribe();
            update([]);
        },
    };
}
