import { createConnectionPool } from './createConnectionPool.js';
import { createScanner } from './createScanner.js';

/** Owns Bluetooth access, the scan and the sensor connections that pairing and recording share. */
export function createSensorService({ sensor, clock, appState }) {
    const pool = createConnectionPool({ sensor, clock, onChange: () => scanner.updateScan() });
    const scanner = createScanner({ sensor, clock, appState, getSensorIds: pool.getSensorIds });
    let isInUse = false;

    const unsubscribeFromBluetooth = sensor.bluetooth.subscribe(scanner.updateScan);
    const unsubscribeFromAppState = appState.subscribe(() => {
        scanner.updateScan();
        // No event reports a permission that the user changed in the system settings.
        if (isInUse && appState.getSnapshot().isActive) {
            sensor.refreshAccess();
            scanner.refreshLocationAccess();
        }
    });

    async function requestAccess() {
        isInUse = true;
        await sensor.requestAccess();
        return sensor.bluetooth.getSnapshot();
    }

    return {
        /** Observable of 'unknown', 'ready', 'off', 'denied', 'blocked' or 'unsupported'. */
        bluetooth: sensor.bluetooth,
        scanResults: { subscribe: scanner.subscribe, getSnapshot: scanner.getSnapshot },
        requestAccess,

        /** Android can require location for a scan. It is requested only after the user has read why. */
        requestLocationAccess: scanner.requestLocationAccess,

        /** Fills `scanResults` while Bluetooth is ready, until the returned function is called. */
        openScan: scanner.openScan,

        /**
         * Returns an observable of `{ status, batteryPercent, isBatteryLow }` with `close()`. `status` is
         * 'connecting', 'connected', 'unreachable' (still retrying) or 'unavailable' (see `bluetooth`).
         */
        openConnection(sensorId, onPacket) {
            const connection = pool.openConnection(sensorId, onPacket);
            if (!isInUse) {
                isInUse = true;
                sensor.refreshAccess();
            }
            return connection;
        },

        dispose() {
            unsubscribeFromBluetooth();
            unsubscribeFromAppState();
            pool.dispose();
            scanner.dispose();
        },
    };
}
