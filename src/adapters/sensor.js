import { ScanMode } from 'react-native-ble-plx';

import { createBluetoothAccess } from './bluetooth/createBluetoothAccess.js';
import { createConnector } from './bluetooth/createConnector.js';
import { getLocationAccess, requestLocationAccess } from './bluetooth/locationAccess.js';
import { SPEED_SERVICE_UUID } from './bluetooth/uuids.js';

// iOS reports each sensor only once without allowDuplicates, which would freeze its signal strength.
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };

/** Core Bluetooth reports 127 when the signal strength is unavailable. */
const normalizeRssi = (rssi) => (rssi < 0 ? rssi : null);

/** Cycling speed sensors through react-native-ble-plx. */
export function createSensor() {
    const unclaimedRestoredIds = new Set();
    const { bluetooth, getManager, requestAccess, refreshAccess } = createBluetoothAccess({
        onRestore: (sensorIds) => sensorIds.forEach((id) => unclaimedRestoredIds.add(id)),
    });
    const connector = createConnector({ getManager });

    // iOS restores the links of a terminated app. One that no session claims would keep its sensor
    // from advertising.
    bluetooth.subscribe(async (status) => {
        if (status === 'ready') {
            // Lets the other listeners of this status change connect first.
            await Promise.resolve();
            unclaimedRestoredIds.forEach((sensorId) => connector.disconnect(sensorId));
            unclaimedRestoredIds.clear();
        }
    });

    return {
        bluetooth,
        requestAccess,
        refreshAccess,
        getLocationAccess,
        requestLocationAccess,

        startScan({ onSensor, onError }) {
            const manager = getManager();

            function handleResult(error, device) {
                if (error) {
                    onError();
                } else {
                    // iOS caches `name`; `localName` is the advertised one.
                    const name = device.localName || device.name || null;
                    onSensor({ id: device.id, name, rssi: normalizeRssi(device.rssi) });
                }
            }

            manager.startDeviceScan([SPEED_SERVICE_UUID], SCAN_OPTIONS, handleResult).catch(onError);
            return function stopScan() {
                manager.stopDeviceScan().catch(() => {});
            };
        },

        connect(sensorId, options) {
            unclaimedRestoredIds.delete(sensorId);
            return connector.connect(sensorId, options);
        },

        /** Resolves null when the link has dropped. */
        readRssi: (sensorId) =>
            getManager()
                .readRSSIForDevice(sensorId)
                .then(
                    (device) => normalizeRssi(device.rssi),
                    () => null,
                ),
    };
}
