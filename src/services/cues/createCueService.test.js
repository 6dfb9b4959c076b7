import { createFakeAdapters } from '../../../dev/fakes/createFakeAdapters.js';
import { createFakeClock } from '../../../dev/fakes/createFakeClock.js';
import { addDog, addTreadmill } from '../../../tests/support/fixtures.js';
import { openTestStore } from '../../../tests/support/testStore.js';
import { buildBlock, buildDistanceStep, buildTimedStep, buildWorkout } from '../../../tests/support/workouts.js';
import { createObservable } from '../../utils/createObservable.js';
import { createRecordingService } from '../recording/createRecordingService.js';
import { createSensorService } from '../sensors/createSensorService.js';
import { createCueService } from './createCueService.js';

const PACKET_INTERVAL_MILLIS = 250;
const INTERVALS = buildWorkout([
    buildBlock([buildTimedStep('walk', 30)]),
    buildBlock([buildTimedStep('run', 20), buildDistanceStep('trot', 100), buildTimedStep('rest', 15)], 2),
]);

/** Starts the services with frozen timers, as on a locked Android phone. `cues` logs what is spoken and when. */
async function launchServices(adapters = createFakeAdapters({ clock: createFakeClock() })) {
    const { clock } = adapters;
    const { store } = await openTestStore(adapters);
    const sensors = createSensorService(adapters);
    const recording = createRecordingService({
        ...adapters,
        userId: 'user-1',
        store,
        sensors,
        appConfig: createObservable({ isUpdateRequired: false }),
        getUserEmail: () => null,
    });
    const cues = [];
    const speech = { speak: (text) => cues.push({ text, atMillis: clock.now() }) };
    const haptics = { play: jest.fn() };
    createCueService({ ...adapters, recording, store, speech, haptics });
    await recording.whenRestored;
    clock.freezeTimers();

    return { adapters, clock, store, sensors, recording, cues, haptics, getTexts: () => cues.map(({ text }) => text) };
}

async function addSensor(context) {
    return addTreadmill(context, {}, { notificationIntervalMillis: PACKET_INTERVAL_MILLIS });
}

/** Starts a session and connects its sensor, with the belt still. */
async function startSession(context, { name = 'Juno', workout = null } = {}) {
    const dog = await addDog(context, { name });
    const { treadmill, sensor } = await addSensor(context);
    const id = context.recording.startSession({ dog, treadmill, workout });
    context.clock.advance(2000);
    return { id, sensor };
}

function runBelt({ clock }, sensor, speedMs, durationSec) {
    sensor.setSpeed(speedMs);
    clock.advance(durationSec * 1000);
}

/** The belt holds 2.5 m/s from before each 100 m step until after it, so that step lasts exactly 40 s. */
function runIntervals(context, sensor) {
    runBelt(context, sensor, 1.5, 30);
    for (let roundIndex = 0; roundIndex < 2; roundIndex += 1) {
        runBelt(context, sensor, 5, 19);
        runBelt(context, sensor, 2.5, 43);
        runBelt(context, sensor, 0, 13);
    }
    context.clock.advance(5000);
}

describe('with timers frozen', () => {
    test('announces every step of an interval workout once, in order', async () => {
        const context = await launchServices();
        const { sensor } = await startSession(context, { workout: INTERVALS });

        runIntervals(context, sensor);

        const round = ['Run for 20 seconds.', 'Trot for 100 metres.', 'Rest for 15 seconds.'];
        expect(context.getTexts()).toEqual(['Walk for 30 seconds.', ...round, ...round, 'Workout complete.']);
    });

    test('changes step within one packet of the right moment', async () => {
        const context = await launchServices();
        const { id, sensor } = await startSession(context, { workout: INTERVALS });

        runIntervals(context, sensor);

        const { startedAt } = context.recording.getRecording(id).getSnapshot();
        const errorsMillis = [30, 50, 90, 105, 125, 165, 180].map((expectedSec, index) =>
            Math.abs(context.cues[index + 1].atMillis - startedAt - expectedSec * 1000),
        );
        expect(errorsMillis.filter((errorMillis) => errorMillis > PACKET_INTERVAL_MILLIS)).toEqual([]);
    });

    test('says nothing before the first step', async () => {
        const context = await launchServices();
        await startSession(context, { workout: INTERVALS });

        context.clock.advance(60_000);

        expect(context.getTexts()).toEqual([]);
    });

    test('does not count paused time toward a step', async () => {
        const context = await launchServices();
        const { id, sensor } = await startSession(context, { workout: INTERVALS });
        runBelt(context, sensor, 1.5, 10.5);

        context.recording.pause(id);
        context.clock.advance(120_000);
        context.recording.resume(id);

        expect(context.getTexts()).toEqual(['Walk for 30 seconds.', 'Walk, 20 seconds left.']);
    });

    test('resumes at the right step after a kill', async () => {
        const context = await launchServices();
        const { id, sensor } = await startSession(context, { workout: INTERVALS });
        runBelt(context, sensor, 1.5, 30);
        runBelt(context, sensor, 5, 20);
        runBelt(context, sensor, 2.5, 20);
        await context.clock.advanceAsync(0);

        const storage = context.adapters.storage.restart();
        await context.recording.dispose();
        context.clock.advance(3_600_000);
        const relaunched = await launchServices({ ...context.adapters, storage });
        relaunched.recording.resume(id);

        // 50 m were left, and a kill loses at most 5 s, which is 12.5 m.
        expect(relaunched.getTexts()).toEqual([expect.stringMatching(/^Trot, (5\d|6[0-3]) metres left\.$/)]);
    });

    test('warns when the ceiling is exceeded for 2 s, and again every 15 s', async () => {
        const context = await launchServices();
        const { sensor } = await startSession(context, {
            workout: buildWorkout([buildBlock([buildTimedStep('walk', 600)])], { speedCeilingMs: 2 }),
        });
        runBelt(context, sensor, 1.5, 10);

        runBelt(context, sensor, 2.5, 25);

        expect(context.getTexts()).toEqual(['Walk for 10 minutes.', 'Too fast. Slow down.', 'Too fast. Slow down.']);
    });

    test('ignores a surge over the ceiling that lasts one second', async () => {
        const context = await launchServices();
        const { sensor } = await startSession(context, { workout: { ...INTERVALS, speedCeilingMs: 2 } });
        runBelt(context, sensor, 1.5, 10);

        runBelt(context, sensor, 3, 1);
        runBelt(context, sensor, 1.5, 10);

        expect(context.getTexts()).toEqual(['Walk for 30 seconds.']);
    });

    test('announces a lost sensor once', async () => {
        const context = await launchServices();
        const { sensor } = await startSession(context);
        runBelt(context, sensor, 2, 10);

        sensor.setReachable(false);
        context.clock.advance(60_000);

        expect(context.getTexts()).toEqual(['Sensor lost.']);
    });

    test('announces the end of a competition run', async () => {
        const context = await launchServices();
        const { treadmill, sensor } = await addSensor(context);
        context.recording.setTimedRunHandler(async () => {});
        context.recording.startTimedRun({ name: 'Luna', dog: null, treadmill, durationLimitSec: 10, context: {} });
        context.clock.advance(5000);

        runBelt(context, sensor, 6, 12);

        expect(context.getTexts()).toEqual(['Time’s up.']);
    });
});

test('names the dog when several are live', async () => {
    const context = await launchServices();
    await startSession(context);
    const { sensor } = await startSession(context, { name: 'Bruno', workout: INTERVALS });

    runBelt(context, sensor, 1.5, 5);

    expect(context.getTexts()).toEqual(['Bruno: Walk for 30 seconds.']);
});

test('speaks distances in the user’s units', async () => {
    const context = await launchServices();
    await context.store.saveRecord(
        'user',
        { id: 'user-1' },
        { email: 'a@example.com', unitsDistance: 'mi', unitsWeight: 'lb' },
    );
    const { sensor } = await startSession(context, {
        workout: buildWorkout([buildBlock([buildDistanceStep('trot', 91.44)])]),
    });

    runBelt(context, sensor, 2, 5);

    expect(context.getTexts()).toEqual(['Trot for 100 yards.']);
});

test.each([
    [{ areVoiceCuesOff: true }, { voiceCount: 0, hapticCount: 1 }],
    [{ areHapticCuesOff: true }, { voiceCount: 1, hapticCount: 0 }],
])('the preference %j switches off only that kind of cue', async (preferences, expectedCounts) => {
    const context = await launchServices();
    await context.store.preferences.update(preferences);
    const { sensor } = await startSession(context, { workout: INTERVALS });

    runBelt(context, sensor, 1.5, 5);

    expect({ voiceCount: context.cues.length, hapticCount: context.haptics.play.mock.calls.length }).toEqual(
        expectedCounts,
    );
});
