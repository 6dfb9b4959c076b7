import { createSpeedMeter } from '../../domain/sensor/createSpeedMeter.js';
import { isDeepEqual } from '../../utils/isDeepEqual.js';

// A sensor that is silent at rest sends no packet that would bring the speed to zero.
const REFRESH_INTERVAL_MILLIS = 500;

/**
 * Connects to a sensor without recording, and calls `onReading` with each change of the connection's
 * state, the speed or the revolution count. Returns the function that stops it.
 */
export function monitorSensor({ sensors, clock, sensorId, rollerDiameterMm, onReading }) {
    const meter = createSpeedMeter({ rollerDiameterMm });
    let hasPacket = false;
    let dropCount = 0;
    let lastReading = null;
    let cancelRefresh;

    function publishReading() {
        const state = connection.getSnapshot();
        if (lastReading?.status === 'connected' && state.status !== 'connected') {
            dropCount += 1;
            hasPacket = false;
        }
        const reading = { ...state, ...meter.getReading(clock.now()), sensorId, hasPacket, dropCount };
        if (!isDeepEqual(reading, lastReading)) {
            lastReading = reading;
            onReading(reading);
        }
    }

    function refreshReading() {
        cancelRefresh = clock.setTimer(refreshReading, REFRESH_INTERVAL_MILLIS);
        publishReading();
    }

    const connection = sensors.openConnection(sensorId, (bytes) => {
        hasPacket = true;
        meter.addPacket(bytes, clock.now());
        publishReading();
    });
    const unsubscribe = connection.subscribe(publishReading);
    refreshReading();

    return function stopMonitoring() {
        cancelRefresh();
        unsubscribe();
        connection.close();
    };
}
