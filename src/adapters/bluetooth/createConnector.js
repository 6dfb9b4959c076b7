import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';

import { BATTERY_LEVEL_UUID, BATTERY_SERVICE_UUID, SPEED_MEASUREMENT_UUID, SPEED_SERVICE_UUID } from './uuids.js';

const CONNECT_TIMEOUT_MILLIS = 10_000;

function getConnectOptions(isReconnect) {
    // A pending iOS connection costs no power and wakes the suspended app when the sensor returns.
    return Platform.OS === 'ios' && isReconnect ? {} : { timeout: CONNECT_TIMEOUT_MILLIS };
}

/** Reads and monitors the battery level. Both are optional in a sensor, so their errors are ignored. */
function monitorBattery(manager, sensorId, onBatteryLevel) {
    function reportLevel(characteristic) {
        const [percent] = toByteArray(characteristic?.value ?? '');
        if (percent <= 100) {
            onBatteryLevel(percent);
        }
    }

    const path = [sensorId, BATTERY_SERVICE_UUID, BATTERY_LEVEL_UUID];
    manager.readCharacteristicForDevice(...path).then(reportLevel, () => {});
    return manager.monitorCharacteristicForDevice(...path, (_error, characteristic) => reportLevel(characteristic));
}

/** Runs connection attempts: connect, discover and monitor, until the link closes or is cancelled. */
export function createConnector({ getManager }) {
    const disconnectionsBySensorId = new Map();
    let connectQueue = Promise.resolve();

    function disconnect(sensorId) {
        // The call rejects when the sensor is already disconnected.
        const disconnection = getManager()
            .cancelDeviceConnection(sensorId)
            .catch(() => {});
        disconnectionsBySensorId.set(sensorId, disconnection);
    }

    /**
     * Android runs one connect at a time but starts each timeout at the call, so a sleeping sensor
     * could use up the timeout of every other. The queue gives each its own, in turn.
     */
    function enqueueConnect(runConnect, closePromise) {
        if (Platform.OS !== 'android') {
            return runConnect();
        }
        const connection = connectQueue.then(runConnect);
        connectQueue = connectQueue.then(() => Promise.race([connection, closePromise])).catch(() => {});
        return connection;
    }

    /** Calls `onClose` once when the attempt fails or the link drops, but never after a cancel. */
    function connect(sensorId, { isReconnect, onConnect, onPacket, onBatteryLevel, onClose }) {
        const manager = getManager();
        const subscriptions = [];
        let isClosed = false;
        let resolveClosePromise;
        const closePromise = new Promise((resolve) => {
            resolveClosePromise = resolve;
        });

        function cancel() {
            if (!isClosed) {
                isClosed = true;
                subscriptions.forEach((subscription) => subscription.remove());
                disconnect(sensorId);
                resolveClosePromise();
            }
        }

        function handleFailure() {
            if (!isClosed) {
                cancel();
                onClose();
            }
        }

        function handleMeasurement(error, characteristic) {
            if (error) {
                handleFailure();
            } else if (characteristic.value && !isClosed) {
                onPacket(toByteArray(characteristic.value));
            }
        }

        async function connectDevice() {
            await disconnectionsBySensorId.get(sensorId);
            if (isClosed) {
                return;
            }
            await manager.connectToDevice(sensorId, getConnectOptions(isReconnect));
            // On Android a cancel can overtake the library's own check that precedes the native connect.
            if (isClosed) {
                disconnect(sensorId);
            }
        }

        async function discoverServices() {
            if (!isClosed) {
                // Subscribed only now, because a failed earlier attempt also emits this event, late.
                subscriptions.push(manager.onDeviceDisconnected(sensorId, handleFailure));
                await manager.discoverAllServicesAndCharacteristicsForDevice(sensorId);
            }
        }

        function startMonitoring() {
            if (!isClosed) {
                subscriptions.push(
                    manager.monitorCharacteristicForDevice(
                        sensorId,
                        SPEED_SERVICE_UUID,
                        SPEED_MEASUREMENT_UUID,
                        handleMeasurement,
                    ),
                    monitorBattery(manager, sensorId, onBatteryLevel),
                );
                onConnect();
            }
        }

        enqueueConnect(connectDevice, closePromise).then(discoverServices).then(startMonitoring, handleFailure);
        return cancel;
    }

    return { connect, disconnect };
}
