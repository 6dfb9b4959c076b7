const MIN_RSSI_BY_BAR_COUNT = [-Infinity, -90, -80, -65];
const SIGNAL_LABELS = ['Faint', 'Weak', 'Good', 'Strong'];

export const SIGNAL_BAR_COUNT = SIGNAL_LABELS.length;
export const UNNAMED_SENSOR = 'Speed sensor';

/** Maps `rssi` in dBm to `{ barCount, label }`, or to null when it is unknown. */
export function getSignalStrength(rssi) {
    if (rssi === null) {
        return null;
    }
    const barCount = MIN_RSSI_BY_BAR_COUNT.filter((minRssi) => rssi >= minRssi).length;
    return { barCount, label: SIGNAL_LABELS[barCount - 1] };
}

function getPairingNote({ sensor, target, pairedTreadmill, treadmills }) {
    if (pairedTreadmill) {
        return pairedTreadmill.id === target.id ? 'Paired with this treadmill' : 'Already paired';
    }
    // Device ids differ between phones, so the name is the only hint of a pairing made on another.
    const hasSensorName = ({ sensorName }) => sensor.name !== null && sensorName === sensor.name;
    if (hasSensorName(target)) {
        return 'Used with this treadmill before';
    }
    const formerTreadmill = treadmills.find((treadmill) => !treadmill.sensorId && hasSensorName(treadmill));
    return formerTreadmill ? `Used with ${formerTreadmill.nickname} before` : 'Tap to connect';
}

/** Describes each scanned sensor for the pairing list of the `target` treadmill. */
export function buildPairingList({ sensors, treadmills, target }) {
    return sensors.map((sensor) => {
        const pairedTreadmill = treadmills.find((treadmill) => treadmill.sensorId === sensor.id);
        const name = sensor.name ?? pairedTreadmill?.sensorName ?? null;
        return {
            ...sensor,
            name,
            title: pairedTreadmill?.nickname ?? name ?? UNNAMED_SENSOR,
            note: getPairingNote({ sensor, target, pairedTreadmill, treadmills }),
            otherTreadmill: pairedTreadmill?.id === target.id ? null : (pairedTreadmill ?? null),
        };
    });
}
