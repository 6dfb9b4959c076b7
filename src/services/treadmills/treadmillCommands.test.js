import { createFakeClock } from '../../../dev/fakes/createFakeClock.js';
import { createFakeStorage } from '../../../dev/fakes/createFakeStorage.js';
import { openLocalStore } from '../store/openLocalStore.js';
import { assignSensor, deleteTreadmill } from './treadmillCommands.js';

const sensor = { id: 'AA:BB:CC', name: 'SPD-1' };

/** Two treadmills, with `sensor` on 'garage'. */
async function openPairedStore() {
    const store = await openLocalStore({
        storage: createFakeStorage(),
        clock: createFakeClock(),
        userId: 'user',
        deviceId: 'phone',
    });
    for (const id of ['garage', 'van']) {
        await store.saveRecord('treadmill', { id }, { nickname: id, rollerDiameterMm: 50 });
    }
    await assignSensor(store, 'garage', sensor);
    return store;
}

const getPairings = (store) => store.preferences.getSnapshot().sensorIdByTreadmillId;

async function loadSensorNames(store) {
    const treadmills = await store.loadRecords('treadmill');
    return Object.fromEntries(treadmills.map(({ id, sensorName }) => [id, sensorName]));
}

test('uploads the sensor name and keeps its id on the phone', async () => {
    const store = await openPairedStore();

    const outboxText = JSON.stringify(store.outbox.getSnapshot().items);

    expect(outboxText).toContain(sensor.name);
    expect(outboxText).not.toContain(sensor.id);
});

test('takes a sensor from its former treadmill', async () => {
    const store = await openPairedStore();

    await assignSensor(store, 'van', sensor);

    expect(getPairings(store)).toEqual({ van: sensor.id });
    expect(await loadSensorNames(store)).toEqual({ garage: null, van: 'SPD-1' });
});

test('unpairs one treadmill without touching another', async () => {
    const store = await openPairedStore();

    await assignSensor(store, 'van', { id: null, name: null });

    expect(getPairings(store)).toEqual({ garage: sensor.id });
});

test('deletes the pairing and the selection with the treadmill', async () => {
    const store = await openPairedStore();
    await store.preferences.update({ selectedTreadmillId: 'garage' });

    await deleteTreadmill(store, 'garage');

    expect(store.preferences.getSnapshot().selectedTreadmillId).toBeNull();
    expect(getPairings(store)).toEqual({});
});
