import { createObservable } from '../../utils/createObservable.js';

const LOW_BATTERY_PERCENT = 20;
const UNREACHABLE_AFTER_MILLIS = 12_000;
const MIN_ATTEMPT_MILLIS = 5000;
const IMMEDIATE_RETRY_LIMIT = 5;
const RETRY_DELAY_MILLIS = 5000;

/**
 * Keeps one sensor connected between `start` and `stop`.
 *
 * Android freezes JavaScript timers in the background, so each retry starts from the event that ended
 * the previous attempt. Only a series of attempts that fail at once is delayed, to avoid a busy loop.
 */
export function createSensorLink({ sensor, clock, sensorId, onPacket }) {
    const state = createObservable({
        status: 'connecting',
        batteryPercent: null,
        isBatteryLow: false,
    });
    let cancelAttempt = null;
    let cancelTimer = () => {};
    let isStarted = false;
    let fastFailureCount = 0;
    let retryAtMillis = null;

    function setStatus(status) {
        if (state.getSnapshot().status !== status) {
            state.updateSnapshot({ status });
        }
    }

    function replaceTimer(callback, delayMillis) {
        cancelTimer();
        cancelTimer = clock.setTimer(callback, delayMillis);
    }

    function handleBatteryLevel(batteryPercent) {
        if (batteryPercent !== state.getSnapshot().batteryPercent) {
            const isBatteryLow = batteryPercent <= LOW_BATTERY_PERCENT;
            state.updateSnapshot({ batteryPercent, isBatteryLow });
        }
    }

    function startAttempt({ isReconnect }) {
        const startMillis = clock.getMonotonicMillis();
        let hasPacket = false;
        retryAtMillis = null;
        replaceTimer(() => setStatus('unreachable'), UNREACHABLE_AFTER_MILLIS);
        cancelAttempt = sensor.connect(sensorId, {
            isReconnect,
            onConnect() {
                cancelTimer();
                setStatus('connected');
            },
            onPacket(bytes) {
                hasPacket = true;
                onPacket(bytes);
            },
            onBatteryLevel: handleBatteryLevel,
            onClose() {
                const durationMillis = clock.getMonotonicMillis() - startMillis;
                handleClose({ isFastFailure: !hasPacket && durationMillis < MIN_ATTEMPT_MILLIS });
            },
        });
    }

    function handleClose({ isFastFailure }) {
        const wasConnected = state.getSnapshot().status === 'connected';
        cancelAttempt = null;
        fastFailureCount = isFastFailure ? fastFailureCount + 1 : 0;
        if (fastFailureCount > IMMEDIATE_RETRY_LIMIT) {
            retryAtMillis = clock.getMonotonicMillis() + RETRY_DELAY_MILLIS;
            replaceTimer(() => startAttempt({ isReconnect: true }), RETRY_DELAY_MILLIS);
            setStatus('unreachable');
            return;
        }

        if (wasConnected) {
            setStatus('connecting');
        } else if (!isFastFailure) {
            setStatus('unreachable');
        }
        // A status listener may have stopped the link.
        if (isStarted) {
            startAttempt({ isReconnect: true });
        }
    }

    function stop() {
        isStarted = false;
        retryAtMillis = null;
        cancelTimer();
        cancelAttempt?.();
        cancelAttempt = null;
    }

    return {
        subscribe: state.subscribe,
        getSnapshot: state.getSnapshot,
        stop,

        start() {
            if (isStarted) {
                return;
            }
            isStarted = true;
            fastFailureCount = 0;
            setStatus('connecting');
            if (isStarted) {
                startAttempt({ isReconnect: false });
            }
        },

        suspend() {
            stop();
            setStatus('unavailable');
        },

        /** Runs a delayed retry whose timer is frozen. */
        retryIfDue() {
            if (retryAtMillis !== null && clock.getMonotonicMillis() >= retryAtMillis) {
                startAttempt({ isReconnect: true });
            }
        },
    };
}
