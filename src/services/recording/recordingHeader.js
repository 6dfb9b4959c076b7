import { DEFAULT_THRESHOLDS } from '../../../functions/shared/schemas/dog.js';
import { createReasonError } from '../../utils/createReasonError.js';

const CONNECTED_STATUSES = ['settling', 'waiting', 'recording', 'closing', 'paused'];

export function pickDogFields({ id, name, photoPath = null, walkMaxMs, trotMaxMs }) {
    // An unsent edit of one threshold can cross another phone's edit of the other, and no session with those is valid.
    const zones = walkMaxMs < trotMaxMs ? { walkMaxMs, trotMaxMs } : DEFAULT_THRESHOLDS;
    return { id, name, photoPath, ...zones };
}

/** Copies what a recording needs, so that a later edit or deletion of the dog or treadmill cannot change it. */
export function buildHeader({ id, name, dog, treadmill, sensorId, workout, durationLimitSec, context, route }) {
    const recordedDog = dog ? pickDogFields(dog) : null;
    const { walkMaxMs, trotMaxMs } = recordedDog ?? DEFAULT_THRESHOLDS;
    return {
        id,
        name: name ?? dog.name,
        dog: recordedDog,
        treadmill: { id: treadmill.id, nickname: treadmill.nickname, rollerDiameterMm: treadmill.rollerDiameterMm },
        sensorId: sensorId ?? null,
        zones: { walkMaxMs, trotMaxMs },
        workout: workout ?? null,
        durationLimitSec: durationLimitSec ?? null,
        context: context ?? null,
        route: route ?? null,
    };
}

export const holdsSensor = ({ status }) => CONNECTED_STATUSES.includes(status);

/** Throws an error with a `reason`, and the other `recording` where there is one, if `header` cannot start. */
export function assertCanStart(header, { snapshots, isUpdateRequired }) {
    if (isUpdateRequired) {
        throw createReasonError('updateRequired', 'The app version is below minimumAppVersion');
    }
    if (header.sensorId === null) {
        throw createReasonError('notPaired', `Treadmill ${header.treadmill.id} has no sensor on this phone`);
    }
    for (const recording of snapshots.filter(holdsSensor)) {
        if (header.dog && recording.dog?.id === header.dog.id) {
            const error = createReasonError('dogBusy', `Dog ${header.dog.id} is in recording ${recording.id}`);
            throw Object.assign(error, { recording });
        }
        if (recording.sensorId === header.sensorId || recording.treadmill.id === header.treadmill.id) {
            const error = createReasonError('sensorBusy', `The sensor is in use by recording ${recording.id}`);
            throw Object.assign(error, { recording });
        }
    }
}
