import { createFakeKeepAlive } from '../../../dev/fakes/createFakeKeepAlive.js';
import { expectWithin, WALK_MS } from '../../../tests/support/packetTraces.js';
import { openTestRecordingService, settlePromises } from '../../../tests/support/testRecordingService.js';

let phone;

beforeEach(async () => {
    phone = await openTestRecordingService();
});

function lockPhone() {
    phone.appState.setActive(false);
    phone.clock.freezeTimers();
}

describe('with the phone locked and no timer firing', () => {
    test('120 s add 188.5 m and no stop', async () => {
        const { id, getSnapshot } = await phone.recordWalk(20);
        const { distanceM } = getSnapshot();

        lockPhone();
        await phone.advanceSec(120);

        expectWithin(getSnapshot().distanceM - distanceM, 188.5, 0.05);
        expect(await phone.recording.finish(id)).toMatchObject({ stops: 0 });
    });

    test('checkpoints are written', async () => {
        const { id } = await phone.recordWalk(20);

        lockPhone();
        await phone.advanceSec(120);
        phone = await phone.restart();

        expectWithin(phone.recording.getRecording(id).getSnapshot().elapsedSec, 139, 1);
    });

    test('a disconnect leads to a new connect call', async () => {
        const { sensor } = await phone.recordWalk(20);
        lockPhone();

        sensor.dropLink();

        expect(phone.sensor.connectCalls).toEqual([sensor.id, sensor.id]);
    });

    test('keep-alive runs before the first step, and the clock starts at that step', async () => {
        const { sensor, getSnapshot } = await phone.startSession();
        lockPhone();
        await phone.advanceSec(30);
        expect(phone.keepAlive.isRunning()).toBe(true);

        sensor.setRevolutionsPerSec(10);
        await phone.advanceSec(20);

        expectWithin(getSnapshot().elapsedSec, 20, 0.2);
    });

    test('a sensor that sleeps while waiting, and wakes 3 minutes later, starts the session', async () => {
        const { sensor, getSnapshot } = await phone.startSession();
        lockPhone();
        sensor.setReachable(false);
        await phone.advanceSec(180);

        sensor.setRevolutionsPerSec(10);
        await phone.advanceSec(3);
        sensor.setReachable(true);
        await phone.advanceSec(17);

        expect(getSnapshot().status).toBe('recording');
        expectWithin(getSnapshot().elapsedSec, 19.5, 0.6);
    });
});

describe('a lost sensor', () => {
    test('70 s and 700 counts add 110.0 m, no stop and no new top speed', async () => {
        const { id, sensor } = await phone.recordWalk(20);
        sensor.setReachable(false);
        await phone.advanceSec(69.9);
        sensor.setReachable(true);
        await phone.advanceSec(0.1);

        const session = await phone.recording.finish(id);

        expectWithin(session.distanceM, 20 * WALK_MS + 110, 0.2);
        expectWithin(session.topMs, WALK_MS, 0.005);
        expect(session.stops).toBe(0);
    });

    test('is reported after 5 s without data, with an unknown speed', async () => {
        const { sensor, getSnapshot } = await phone.recordWalk(20);
        sensor.setReachable(false);

        await phone.advanceSec(4.5);
        expect(getSnapshot().isSensorLost).toBe(false);
        await phone.advanceSec(1.5);
        expect(getSnapshot()).toMatchObject({ isSensorLost: true, speedMs: null });
    });

    test('comes back after Bluetooth is switched off and on', async () => {
        const { getSnapshot } = await phone.recordWalk(20);

        phone.sensor.setBluetoothStatus('off');
        await phone.advanceSec(30);
        phone.sensor.setBluetoothStatus('ready');
        await phone.advanceSec(10);

        expectWithin(getSnapshot().distanceM, 59.5 * WALK_MS, WALK_MS / 2);
    });

    test('a fourth connect that never settles affects only its own session', async () => {
        phone.sensor.setConnectionLimit(3);
        const walks = [await phone.recordWalk(1), await phone.recordWalk(1), await phone.recordWalk(1)];

        const fourth = await phone.recordWalk(20);

        expect(fourth.getSnapshot()).toMatchObject({ status: 'waiting', connectionStatus: 'unreachable' });
        expect(walks.map(({ getSnapshot }) => getSnapshot().gait)).toEqual(['walk', 'walk', 'walk']);
    });
});

test.each([1, -1])('a clock jump of %i hour leaves time and distance unaffected', async (hourCount) => {
    const { id } = await phone.recordWalk(30.5);

    phone.clock.jump(hourCount * 3_600_000);
    await phone.advanceSec(29.5);

    const session = await phone.recording.finish(id);
    expect(session).toMatchObject({ activeSec: 60, stops: 0 });
    expectWithin(session.distanceM, 60 * WALK_MS, 0.2);
});

describe('keep-alive', () => {
    test('stops with the last session', async () => {
        const [first, second] = [await phone.recordWalk(20), await phone.recordWalk(20)];

        await phone.recording.finish(first.id);
        expect(phone.keepAlive.isRunning()).toBe(true);
        await phone.recording.discard(second.id);
        expect(phone.keepAlive.isRunning()).toBe(false);
    });

    test('is stopped at launch when it was left running without a live session', async () => {
        const keepAlive = createFakeKeepAlive();
        keepAlive.setRunning(true);

        await openTestRecordingService({ keepAlive });

        expect(keepAlive.isRunning()).toBe(false);
    });

    test('starts again when a restored session is resumed', async () => {
        const { id } = await phone.recordWalk(20);
        phone = await phone.restart();
        expect(phone.keepAlive.isRunning()).toBe(false);

        phone.recording.resume(id);

        expect(phone.keepAlive.isRunning()).toBe(true);
    });

    test.each([
        ['permission-missing', { permission: 'denied' }],
        ['location-off', { isLocationOn: false }],
    ])('%s is reported, and the session records with the screen awake', async (backgroundIssue, options) => {
        phone = await openTestRecordingService({ keepAlive: createFakeKeepAlive(options) });

        const { getSnapshot } = await phone.recordWalk(10);

        expect(phone.recording.getSnapshot().backgroundIssue).toBe(backgroundIssue);
        expect(getSnapshot().status).toBe('recording');
        expect(phone.keepAwake.isAwake()).toBe(true);
    });

    test('starts when the user returns from switching location on', async () => {
        phone.keepAlive.setLocationOn(false);
        await phone.recordWalk(10);

        phone.appState.setActive(false);
        phone.keepAlive.setLocationOn(true);
        phone.appState.setActive(true);
        await settlePromises();

        expect(phone.keepAlive.isRunning()).toBe(true);
        expect(phone.recording.getSnapshot().backgroundIssue).toBeNull();
    });
});

test('the screen may sleep while every session is paused', async () => {
    const { id } = await phone.recordWalk(10);

    phone.recording.pause(id);

    expect(phone.keepAwake.isAwake()).toBe(false);
});
