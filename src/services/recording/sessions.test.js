import { addDog } from '../../../tests/support/fixtures.js';
import { expectWithin, WALK_MS } from '../../../tests/support/packetTraces.js';
import { openTestRecordingService, settlePromises } from '../../../tests/support/testRecordingService.js';

let phone;

beforeEach(async () => {
    phone = await openTestRecordingService();
});

const expectRefusal = (options, reason) =>
    expect(() => phone.recording.startSession(options)).toThrow(expect.objectContaining({ reason }));

describe('starting', () => {
    test('three sessions record independently', async () => {
        const sessions = [await phone.startSession(), await phone.startSession(), await phone.startSession()];

        sessions.forEach(({ sensor }, index) => sensor.setSpeed(2 * index + 1));
        await phone.advanceSec(30);

        expect(sessions.map(({ getSnapshot }) => getSnapshot().gait)).toEqual(['walk', 'trot', 'run']);
    });

    test('a dog cannot be in two live sessions', async () => {
        const { dog } = await phone.startSession();

        expectRefusal({ ...(await phone.addStation()), dog }, 'dogBusy');
    });

    test('a sensor cannot be in two live sessions, even through another treadmill', async () => {
        const { treadmill } = await phone.startSession();

        expectRefusal({ ...(await phone.addStation()), sensorId: treadmill.sensorId }, 'sensorBusy');
    });

    test('a treadmill needs a sensor that is paired on this phone', async () => {
        const station = await phone.addStation();
        await phone.store.preferences.update({ sensorIdByTreadmillId: {} });

        expectRefusal(station, 'notPaired');
    });

    test('a required update blocks a new session', async () => {
        phone.appConfig.updateSnapshot({ isUpdateRequired: true });

        expectRefusal(await phone.addStation(), 'updateRequired');
    });

    test('a required update lets a live session finish', async () => {
        const { id } = await phone.recordWalk(20);

        phone.appConfig.updateSnapshot({ isUpdateRequired: true });
        await phone.advanceSec(10);

        expect(await phone.recording.finish(id)).toMatchObject({ activeSec: 30 });
    });
});

describe('finishing', () => {
    test('saves the session with the diameter and thresholds that it started with', async () => {
        const { id, dog, treadmill } = await phone.recordWalk(20);
        await phone.store.saveRecord('dog', dog, { walkMaxMs: 1 });
        await phone.store.saveRecord('treadmill', treadmill, { rollerDiameterMm: 80 });

        await phone.recording.finish(id);

        expect(await phone.store.loadRecentSessions(dog.id, 5)).toMatchObject([
            { id, rollerDiameterMm: 50, walkMaxMs: 1.8, trotSec: 0, recordedByEmail: 'owner@example.com' },
        ]);
    });

    test('10 minutes moving, then forgotten for 50, is saved as 10:00', async () => {
        const { id, sensor } = await phone.recordWalk(600);
        sensor.setSpeed(0);
        await phone.advanceSec(3000);

        const session = await phone.recording.finish(id);

        expect(session).toMatchObject({ activeSec: 600, stops: 0 });
        expectWithin(session.endedAt - session.startedAt, 600_000, 1000);
    });

    test('keeps the final standstill on request', async () => {
        const { id, sensor } = await phone.recordWalk(30);
        sensor.setSpeed(0);
        await phone.advanceSec(20);

        const session = await phone.recording.finish(id, { keepsFinalStandstill: true });

        expect(session).toMatchObject({ activeSec: 50, stops: 1 });
    });

    test('two Finish taps save one session', async () => {
        const { id, dog } = await phone.recordWalk(20);

        await Promise.all([phone.recording.finish(id), phone.recording.finish(id)]);

        expect(await phone.store.loadRecentSessions(dog.id, 5)).toHaveLength(1);
    });

    test('releases the sensor and every timer', async () => {
        const { id, sensor } = await phone.recordWalk(20);

        await phone.recording.finish(id);

        expect(sensor.isLinked()).toBe(false);
        expect(phone.clock.getTimerCount()).toBe(0);
    });

    test('at 6 hours the session is saved, and stays listed to say so', async () => {
        const { id, dog, getSnapshot } = await phone.recordWalk(5);

        phone.clock.advance(6 * 3600 * 1000);
        await settlePromises();

        expect(await phone.store.loadRecentSessions(dog.id, 5)).toMatchObject([{ activeSec: 6 * 3600 }]);
        expect(getSnapshot().status).toBe('finished');
        expect(phone.recording.getSnapshot().sessionIds).toEqual([id]);
    });

    test('uses the default thresholds when an unsent edit crosses another phone’s', async () => {
        const station = await phone.addStation();
        const id = phone.recording.startSession({ ...station, dog: { ...station.dog, walkMaxMs: 3.5, trotMaxMs: 3 } });
        await phone.advanceSec(2.1);
        station.sensor.setRevolutionsPerSec(10);
        await phone.advanceSec(20);

        expect(await phone.recording.finish(id)).toMatchObject({ walkMaxMs: 1.8, trotMaxMs: 4 });
    });

    test('finishAll saves what was recorded and drops a session that never started', async () => {
        const walk = await phone.recordWalk(20);
        const waiting = await phone.startSession();

        await phone.recording.finishAll();

        expect(await phone.store.loadRecentSessions(walk.dog.id, 5)).toHaveLength(1);
        expect(await phone.store.loadRecentSessions(waiting.dog.id, 5)).toHaveLength(0);
        expect(phone.recording.hasLiveRecording()).toBe(false);
    });
});

describe('a dog that is deleted during the session', () => {
    let walk;

    beforeEach(async () => {
        walk = await phone.recordWalk(20);
        await phone.store.deleteRecord('dog', walk.dog);
        await phone.advanceSec(10);
    });

    test('is refused at Finish, and the recording is kept', async () => {
        await expect(phone.recording.finish(walk.id)).rejects.toMatchObject({ reason: 'dogUnavailable' });

        expectWithin(walk.getSnapshot().distanceM, 30 * WALK_MS, 0.2);
    });

    test('can be replaced by another dog, with its thresholds', async () => {
        const dog = await addDog({ store: phone.store, adapters: phone }, { name: 'Pip', walkMaxMs: 1.2 });

        const session = await phone.recording.finish(walk.id, { dog });

        expect(session).toMatchObject({ dogId: dog.id, trotSec: 30 });
    });
});

describe('events', () => {
    test('name each change of state once', async () => {
        const types = [];
        phone.recording.subscribeToEvents(({ type }) => type !== 'progress' && types.push(type));
        const { id, sensor } = await phone.recordWalk(10);

        sensor.setReachable(false);
        await phone.advanceSec(10);
        sensor.setReachable(true);
        await phone.advanceSec(5);
        phone.recording.pause(id);
        phone.recording.resume(id);
        await phone.recording.finish(id);

        expect(types).toEqual(['firstStep', 'sensorLost', 'sensorFound', 'paused', 'resumed', 'finished']);
    });

    test('a listener that throws does not stop the recording', async () => {
        phone.recording.subscribeToEvents(() => {
            throw new Error('Listener failed');
        });

        const { getSnapshot } = await phone.recordWalk(20);

        expectWithin(getSnapshot().distanceM, 20 * WALK_MS, 0.2);
    });

    test('a packet notifies only the subscribers of its own recording', async () => {
        const [first, second] = [await phone.recordWalk(5), await phone.recordWalk(5)];
        const listener = jest.fn();
        second.sensor.setReachable(false);
        phone.clock.freezeTimers();
        phone.recording.subscribe(listener);
        phone.recording.getRecording(second.id).subscribe(listener);
        const { distanceM } = first.getSnapshot();

        await phone.advanceSec(3);

        expect(first.getSnapshot().distanceM).toBeGreaterThan(distanceM);
        expect(listener).not.toHaveBeenCalled();
    });
});
