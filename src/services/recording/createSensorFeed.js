const TICK_MILLIS = 1000;
// Each tick fires just after the clock's second changes, so the display never skips or repeats one.
const TICK_OFFSET_MILLIS = 5;

/**
 * Feeds one sensor's packets and link changes, and a tick each second, to `onEvent` from `open()` to `close()`.
 * Ticks only refresh the display and time out a silent sensor: Android freezes them in the background.
 *
 * @param getClockSec Returns the session clock while it runs, else null.
 */
export function createSensorFeed({ sensors, clock, sensorId, getClockSec, onEvent }) {
    let connection = null;
    let isConnected = null;
    let unsubscribe = () => {};
    let cancelTick = () => {};

    function handleLinkChange() {
        const wasConnected = isConnected;
        isConnected = connection.getSnapshot().status === 'connected';
        const linkEventType = isConnected ? 'connect' : 'disconnect';
        onEvent({ type: isConnected === wasConnected ? 'tick' : linkEventType });
    }

    function scheduleTick() {
        const clockSec = getClockSec();
        const delayMillis = clockSec === null ? TICK_MILLIS : (1 - (clockSec % 1)) * TICK_MILLIS + TICK_OFFSET_MILLIS;
        cancelTick = clock.setTimer(() => {
            onEvent({ type: 'tick' });
            if (connection) {
                scheduleTick();
            }
        }, delayMillis);
    }

    return {
        open() {
            connection = sensors.openConnection(sensorId, (bytes) => onEvent({ type: 'packet', bytes }));
            unsubscribe = connection.subscribe(handleLinkChange);
            scheduleTick();
            handleLinkChange();
        },
        close() {
            cancelTick();
            unsubscribe();
            connection?.close();
            connection = null;
        },
        getLinkState() {
            const { status = null, batteryPercent = null, isBatteryLow = false } = connection?.getSnapshot() ?? {};
            return { connectionStatus: status, batteryPercent, isBatteryLow };
        },
    };
}
