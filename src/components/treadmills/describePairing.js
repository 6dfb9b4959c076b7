import { UNNAMED_SENSOR } from '../../domain/sensor/pairingList.js';

/** Returns `{ icon, tone, label }` for the pairing of a treadmill on this phone. */
export function describePairing({ sensorId, sensorName }) {
    if (sensorId) {
        return { icon: 'bluetooth', tone: 'success', label: sensorName ?? UNNAMED_SENSOR };
    }
    if (sensorName) {
        return { icon: 'refresh', tone: 'warning', label: 'Not paired on this phone' };
    }
    return { icon: 'bluetooth', tone: 'warning', label: 'No sensor yet' };
}
