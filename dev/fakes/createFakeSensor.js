import { createObservable } from '../../src/utils/createObservable.js';
import { createSimulatedSensor } from '../simulator/createSimulatedSensor.js';

const CONNECT_LATENCY_MILLIS = 100;
const CONNECT_TIMEOUT_MILLIS = 10_000;
const ADVERTISING_INTERVAL_MILLIS = 500;

/**
 * The `sensor` adapter over simulated sensors. It runs on the clock's native timers, which keep firing
 * while the app's are frozen, as Bluetooth events do in the background.
 */
export function createFakeSensor({ clock: appClock }) {
    const clock = appClock.nativeClock ?? appClock;
    const bluetooth = createObservable('ready');
    const sensorsById = new Map();
    const connectCalls = [];
    let locationAccess = 'granted';
    let connectionLimit = Infinity;
    let scanStartCount = 0;

    const getSensors = () => [...sensorsById.values()];
    const isAdvertising = (sensor) => sensor.getSnapshot().isReachable && !sensor.isLinked();
    const hasFreeConnection = () => getSensors().filter((sensor) => sensor.isLinked()).length < connectionLimit;

    function startScan({ onSensor }) {
        scanStartCount += 1;
        let cancelTimer = clock.setTimer(reportAdvertisements, 0);

        function reportAdvertisements() {
            cancelTimer = clock.setTimer(reportAdvertisements, ADVERTISING_INTERVAL_MILLIS);
            if (locationAccess !== 'granted') {
                return;
            }
            for (const sensor of getSensors().filter(isAdvertising)) {
                onSensor({ id: sensor.id, name: sensor.name, rssi: sensor.getSnapshot().rssi });
            }
        }

        return () => cancelTimer();
    }

    function connect(sensorId, { onConnect, onPacket, onBatteryLevel, onClose }) {
        connectCalls.push(sensorId);
        const deadlineMillis = clock.getMonotonicMillis() + CONNECT_TIMEOUT_MILLIS;
        let cancelTimer = clock.setTimer(tryLink, CONNECT_LATENCY_MILLIS);
        let linkedSensor = null;

        function handleDrop() {
            linkedSensor = null;
            onClose();
        }

        function tryLink() {
            const sensor = sensorsById.get(sensorId);
            if (bluetooth.getSnapshot() !== 'ready') {
                onClose();
            } else if (sensor && isAdvertising(sensor) && hasFreeConnection()) {
                linkedSensor = sensor;
                sensor.openLink({ onPacket, onBatteryLevel, onDrop: handleDrop });
                onConnect();
            } else if (clock.getMonotonicMillis() >= deadlineMillis) {
                onClose();
            } else {
                cancelTimer = clock.setTimer(tryLink, CONNECT_LATENCY_MILLIS);
            }
        }

        return function cancelConnection() {
            cancelTimer();
            linkedSensor?.closeLink();
            linkedSensor = null;
        };
    }

    return {
        bluetooth,
        requestAccess: async () => {},
        refreshAccess: async () => {},
        requestLocationAccess: async () => locationAccess,
        getLocationAccess: async () => locationAccess,
        startScan,
        connect,
        readRssi: async (sensorId) => sensorsById.get(sensorId)?.getSnapshot().rssi ?? null,

        addSensor(options) {
            const sensor = createSimulatedSensor({ ...options, clock });
            sensorsById.set(sensor.id, sensor);
            return sensor;
        },
        getSensor: (sensorId) => sensorsById.get(sensorId),
        getSensors,
        isConnected: (sensorId) => sensorsById.get(sensorId).isLinked(),
        setBluetoothStatus(status) {
            bluetooth.setSnapshot(status);
            if (status !== 'ready') {
                getSensors().forEach((sensor) => sensor.dropLink());
            }
        },
        setLocationAccess(access) {
            locationAccess = access;
        },
        setConnectionLimit(limit) {
            connectionLimit = limit;
        },
        connectCalls,
        get scanStartCount() {
            return scanStartCount;
        },
    };
}
