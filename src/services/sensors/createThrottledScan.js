// Android silently ignores the sixth scan start within 30 s.
const MIN_START_INTERVAL_MILLIS = 6500;

/** Starts and stops the adapter's scan, never starting twice within `MIN_START_INTERVAL_MILLIS`. */
export function createThrottledScan({ sensor, clock, onSensor, onError }) {
    let stopAdapterScan = null;
    let isRequested = false;
    let cancelCooldown = null;

    function stopScan() {
        stopAdapterScan?.();
        stopAdapterScan = null;
    }

    function handleError() {
        stopScan();
        onError();
        applyRequest();
    }

    function applyRequest() {
        if (cancelCooldown) {
            return;
        }
        if (!isRequested) {
            stopScan();
        } else if (!stopAdapterScan) {
            cancelCooldown = clock.setTimer(() => {
                cancelCooldown = null;
                applyRequest();
            }, MIN_START_INTERVAL_MILLIS);
            stopAdapterScan = sensor.startScan({ onSensor, onError: handleError });
        }
    }

    function stop() {
        isRequested = false;
        stopScan();
    }

    return {
        isRunning: () => stopAdapterScan !== null,
        stop,

        start() {
            isRequested = true;
            applyRequest();
        },

        /** Stops at the end of the interval, so that a `start` before then finds the scan running. */
        release() {
            isRequested = false;
            applyRequest();
        },

        dispose() {
            stop();
            cancelCooldown?.();
        },
    };
}
