import { createSensorLink } from './createSensorLink.js';

/**
 * Shares one link per sensor among its users, because a second connect call to a connected device
 * disconnects it on Android. `onChange` reports each added, removed or updated link.
 */
export function createConnectionPool({ sensor, clock, onChange }) {
    const entriesBySensorId = new Map();

    function applyBluetoothStatus({ link }) {
        const status = sensor.bluetooth.getSnapshot();
        if (status === 'ready') {
            link.start();
        } else if (status !== 'unknown') {
            link.suspend();
        }
    }

    function createEntry(sensorId) {
        const users = new Set();
        const link = createSensorLink({
            sensor,
            clock,
            sensorId,
            onPacket(bytes) {
                users.forEach((user) => user.onPacket(bytes));
                entriesBySensorId.forEach((entry) => entry.link.retryIfDue());
            },
        });
        link.subscribe(onChange);
        return { link, users };
    }

    function openConnection(sensorId, onPacket) {
        const entry = entriesBySensorId.get(sensorId) ?? createEntry(sensorId);
        const user = { onPacket };
        entry.users.add(user);
        entriesBySensorId.set(sensorId, entry);
        onChange();
        applyBluetoothStatus(entry);

        return {
            subscribe: entry.link.subscribe,
            getSnapshot: entry.link.getSnapshot,
            close() {
                if (entry.users.delete(user) && entry.users.size === 0) {
                    entriesBySensorId.delete(sensorId);
                    entry.link.stop();
                    onChange();
                }
            },
        };
    }

    const unsubscribe = sensor.bluetooth.subscribe(() => {
        entriesBySensorId.forEach(applyBluetoothStatus);
    });

    return {
        openConnection,

        getSensorIds: (status) =>
            [...entriesBySensorId]
                .filter(([, { link }]) => link.getSnapshot().status === status)
                .map(([sensorId]) => sensorId),

        dispose() {
            unsubscribe();
            entriesBySensorId.forEach(({ link }) => link.stop());
            entriesBySensorId.clear();
        },
    };
}
