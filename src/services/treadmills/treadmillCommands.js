import { LIMITS } from '../../../functions/shared/limits.js';
import { omitFields } from '../../utils/objectFields.js';

/** Stores this phone's `sensorId` for a treadmill, which may belong to another account. Null unpairs it. */
export function savePairing(store, treadmillId, sensorId) {
    return store.preferences.update(({ sensorIdByTreadmillId }) => ({
        sensorIdByTreadmillId:
            sensorId === null
                ? omitFields(sensorIdByTreadmillId, [treadmillId])
                : { ...sensorIdByTreadmillId, [treadmillId]: sensorId },
    }));
}

/** Pairs `sensor` (`{ id, name }`, both null to unpair) with an own treadmill, and takes it from any other. */
export async function assignSensor(store, treadmillId, sensor) {
    const { sensorIdByTreadmillId } = store.preferences.getSnapshot();
    const treadmills = await store.loadRecords('treadmill');
    const formerTreadmills = treadmills.filter(
        ({ id }) => id !== treadmillId && sensorIdByTreadmillId[id] === sensor.id,
    );
    for (const { id } of formerTreadmills) {
        await store.saveRecord('treadmill', { id }, { sensorName: null });
        await savePairing(store, id, null);
    }

    const sensorName = sensor.name?.slice(0, LIMITS.sensorNameLength) ?? null;
    await store.saveRecord('treadmill', { id: treadmillId }, { sensorName });
    await savePairing(store, treadmillId, sensor.id);
}

/** Deletes a treadmill with its pairing. Its sessions stay, since each holds its own diameter. */
export async function deleteTreadmill(store, treadmillId) {
    await store.deleteRecord('treadmill', { id: treadmillId });
    await savePairing(store, treadmillId, null);
    await store.preferences.update(({ selectedTreadmillId }) =>
        selectedTreadmillId === treadmillId ? { selectedTreadmillId: null } : {},
    );
}
