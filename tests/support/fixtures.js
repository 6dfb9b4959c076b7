import { summarizeSamples } from '../../src/domain/session/summarizeSamples.js';

// Each function takes the argument of renderApp's `setUp`, and saves through the store as the app does.

export async function addDog({ store, adapters }, fields = {}) {
    const dog = await store.saveRecord('dog', { id: adapters.createId() }, { name: 'Juno', ...fields });
    return { ...dog, role: 'owner' };
}

/** Adds a treadmill that is paired with a new simulated sensor, and returns `{ treadmill, sensor }`. */
export async function addTreadmill({ store, adapters }, fields = {}, sensorOptions = {}) {
    const treadmill = await store.saveRecord(
        'treadmill',
        { id: adapters.createId() },
        { nickname: 'Garage slatmill', rollerDiameterMm: 50, sensorName: 'SPD-20417', ...fields },
    );
    const sensorId = `sensor-${treadmill.id}`;
    const { sensorName: name, rollerDiameterMm } = treadmill;
    const sensor = adapters.sensor.addSensor({ id: sensorId, name, rollerDiameterMm, ...sensorOptions });
    await store.preferences.update(({ sensorIdByTreadmillId }) => ({
        sensorIdByTreadmillId: { ...sensorIdByTreadmillId, [treadmill.id]: sensorId },
    }));
    return { treadmill: { ...treadmill, sensorId }, sensor };
}

/** Adds a session that has just ended. `samples` default to 10 minutes at 2.5 m/s, which is 1.5 km. */
export async function addSession({ store, adapters }, dog, { samples = Array(600).fill(2500), ...fields } = {}) {
    const zones = { walkMaxMs: dog.walkMaxMs, trotMaxMs: dog.trotMaxMs };
    const startedAt = fields.startedAt ?? adapters.clock.now() - samples.length * 1000;
    const session = {
        id: adapters.createId(),
        dogId: dog.id,
        startedAt,
        endedAt: startedAt + samples.length * 1000,
        rollerDiameterMm: 50,
        ...zones,
        ...summarizeSamples(samples, zones),
        ...fields,
    };
    await store.saveSession(session, samples);
    return session;
}
