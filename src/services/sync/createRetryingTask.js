const FIRST_RETRY_DELAY_MILLIS = 5_000;
const MAX_RETRY_DELAY_MILLIS = 5 * 60_000;

/**
 * Runs `task` on request, never twice at once, and again with exponential backoff while it rejects.
 * Requests that arrive during a run share one further run. `task` receives a function that resets the backoff.
 */
export function createRetryingTask({ clock, task, canRun, onError }) {
    let runningPromise = null;
    let isRequested = false;
    let skipsBackoff = false;
    let failureCount = 0;
    let cancelRetryTimer = null;

    function resetBackoff() {
        failureCount = 0;
    }

    function cancelRetry() {
        cancelRetryTimer?.();
        cancelRetryTimer = null;
    }

    function scheduleRetry() {
        const delayMillis = Math.min(FIRST_RETRY_DELAY_MILLIS * 2 ** failureCount, MAX_RETRY_DELAY_MILLIS);
        failureCount += 1;
        cancelRetryTimer = clock.setTimer(() => {
            cancelRetryTimer = null;
            requestRun();
        }, delayMillis);
    }

    async function runWhileRequested() {
        while (isRequested && canRun() && !cancelRetryTimer) {
            isRequested = false;
            skipsBackoff = false;
            try {
                await task(resetBackoff);
                resetBackoff();
            } catch (error) {
                onError(error);
                if (canRun() && !skipsBackoff) {
                    scheduleRetry();
                }
            }
        }
        runningPromise = null;
    }

    /** Resolves when the run has ended, whatever its outcome. During a backoff, the run waits for the timer. */
    function requestRun() {
        isRequested = true;
        runningPromise ??= Promise.resolve().then(runWhileRequested);
        return runningPromise;
    }

    return {
        requestRun,
        cancelRetry,

        /** Like `requestRun`, but ends the backoff. */
        runNow() {
            cancelRetry();
            resetBackoff();
            skipsBackoff = true;
            return requestRun();
        },
    };
}
