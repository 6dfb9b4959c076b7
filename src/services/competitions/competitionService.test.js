import { createFakeAdapters } from '../../../dev/fakes/createFakeAdapters.js';
import { createFakeClock } from '../../../dev/fakes/createFakeClock.js';
import {
    addCompetition,
    completeNextRun,
    listQueuedNames,
    listRankedNames,
    loadEvent,
    startNextRun,
} from '../../../tests/support/competitionFixtures.js';
import { addDog } from '../../../tests/support/fixtures.js';
import { openTestStore } from '../../../tests/support/testStore.js';
import { createObservable } from '../../utils/createObservable.js';
import { createRecordingService } from '../recording/createRecordingService.js';
import { createSensorService } from '../sensors/createSensorService.js';
import { createCompetitionService } from './createCompetitionService.js';

async function launchServices(adapters, { sync, callFunction } = {}) {
    const { store } = await openTestStore(adapters);
    const recording = createRecordingService({
        ...adapters,
        userId: store.userId,
        store,
        sensors: createSensorService(adapters),
        appConfig: createObservable({ isUpdateRequired: false }),
        getUserEmail: () => 'organizer@example.com',
    });
    const competitions = createCompetitionService({ ...adapters, store, sync, recording, callFunction });
    await recording.whenRestored;
    await adapters.clock.advanceAsync(0);
    return { adapters, store, recording, competitions };
}

const createAdapters = () => createFakeAdapters({ clock: createFakeClock() });

async function setUpEvent({ isLinked = false, ...options } = {}) {
    const services = await launchServices(createAdapters());
    const dog = await addDog(services);
    const entries = isLinked ? [{ name: 'Juno', dogId: dog.id }] : undefined;
    return { ...services, dog, ...(await addCompetition(services, { entries, ...options })) };
}

/** Kills the process, and launches another on the same storage. */
async function restart(context) {
    const storage = context.adapters.storage.restart();
    return { ...context, ...(await launchServices({ ...createAdapters(), storage })) };
}

async function loseLock({ store, competitionId, adapters }) {
    const lockHistory = { [`${store.userId}_${store.deviceId}`]: adapters.clock.now() };
    await store.serverCopy.applyServerRecords('competitionLock', null, [
        {
            id: competitionId,
            holderUserId: 'user-2',
            holderDeviceId: 'device-2',
            lockHistory,
            updatedAt: 1,
            deletedAt: null,
        },
    ]);
}

const getRecordingStatus = ({ recording, competitions, competitionId }) =>
    recording.getRecording(competitions.findRecordingId(competitionId))?.getSnapshot().status;

describe('runs', () => {
    test('saves a run of exactly runSec', async () => {
        const context = await setUpEvent();

        await completeNextRun(context, 5);

        const [run] = (await loadEvent(context)).runs;
        expect(run).toMatchObject({ activeSec: 60, distanceM: expect.closeTo(300, -1), sessionId: null });
    });

    test('saves the run on time while JavaScript timers are frozen', async () => {
        const context = await setUpEvent();
        await startNextRun(context);

        context.adapters.clock.freezeTimers();
        await context.adapters.clock.advanceAsync(63_000);

        expect((await loadEvent(context)).runs).toMatchObject([{ activeSec: 60 }]);
    });

    test('does not start the clock while the belt coasts from the previous dog', async () => {
        const context = await setUpEvent();
        await completeNextRun(context, 5);

        await context.competitions.startRun(context.competitionId, (await loadEvent(context)).queue[0].id);
        await context.adapters.clock.advanceAsync(10_000);

        expect(getRecordingStatus(context)).toBe('settling');
    });

    test('refuses a second start without ending the live run', async () => {
        const context = await setUpEvent();
        await startNextRun(context);
        await context.adapters.clock.advanceAsync(10_000);

        const secondStart = context.competitions.startRun(
            context.competitionId,
            (await loadEvent(context)).queue[1].id,
        );

        await expect(secondStart).rejects.toMatchObject({ reason: 'sensorBusy' });
        expect(getRecordingStatus(context)).toBe('recording');
    });

    test('does not rank a run that a kill interrupted', async () => {
        const context = await setUpEvent();
        await startNextRun(context);
        await context.adapters.clock.advanceAsync(59_000);

        const restarted = await restart(context);

        expect(getRecordingStatus(restarted)).toBe('interrupted');
        expect(await listRankedNames(restarted)).toEqual([]);
    });

    test('counts a voided run again once it is restored', async () => {
        const context = await setUpEvent();
        await completeNextRun(context);
        const [run] = (await loadEvent(context)).runs;
        await context.competitions.setVoidReason(context.competitionId, run.id, 'Pushed');

        await context.competitions.setVoidReason(context.competitionId, run.id, null);

        expect(await listRankedNames(context)).toEqual(['Juno']);
    });

    test('refuses a run in a finished competition', async () => {
        const context = await setUpEvent();
        await completeNextRun(context);

        await context.competitions.finishCompetition(context.competitionId);

        await expect(startNextRun(context)).rejects.toMatchObject({ reason: 'forbidden' });
    });

    test('ends the live run when its competition is deleted', async () => {
        const context = await setUpEvent();
        await startNextRun(context);

        await context.competitions.deleteCompetition(context.competitionId);

        expect(context.recording.getSnapshot().timedRunIds).toEqual([]);
    });
});

describe('linked dogs', () => {
    test('joins the run and its session by sessionId and competitionRunId', async () => {
        const context = await setUpEvent({ isLinked: true });

        await completeNextRun(context);

        const [run] = (await loadEvent(context)).runs;
        expect(await context.store.loadSessions({ dogId: context.dog.id })).toMatchObject([
            { id: run.sessionId, competitionRunId: run.id, distanceM: run.distanceM },
        ]);
    });

    test('gives the session of an incomplete run no stop for the unmeasured part', async () => {
        const context = await setUpEvent({ isLinked: true });
        const recordingId = await startNextRun(context);
        await context.adapters.clock.advanceAsync(40_000);
        context.sensor.setReachable(false);
        await context.adapters.clock.advanceAsync(40_000);

        await context.recording.finish(recordingId);

        const [run] = (await loadEvent(context)).runs;
        expect(await context.store.loadSessions({ dogId: context.dog.id })).toMatchObject([
            { activeSec: run.activeSec, stops: 0, endedAt: run.at + run.activeSec * 1000 },
        ]);
    });

    test('saves only the run when the user may not record the linked dog', async () => {
        const context = await setUpEvent({ entries: [{ name: 'Rex', dogId: 'dog-of-another-account' }] });

        await completeNextRun(context);

        expect((await loadEvent(context)).runs).toMatchObject([{ sessionId: null }]);
    });

    test('saves both the run and its session once, or neither, after a kill at any write', async () => {
        const outcomes = new Set();
        for (let writeNumber = 1, isKilled = true; isKilled; writeNumber += 1) {
            const context = await setUpEvent({ isLinked: true, runSec: 10 });
            await startNextRun(context);
            context.adapters.storage.killAtWrite(writeNumber);
            await context.adapters.clock.advanceAsync(15_000);
            isKilled = context.adapters.storage.isKilled();

            const restarted = await restart(context);

            const { competition, runs } = await loadEvent(restarted);
            const sessions = await restarted.store.loadSessions({ dogId: context.dog.id });
            outcomes.add(`${competition.status}, ${runs.length} run, ${sessions.length} session`);
        }

        expect([...outcomes]).toEqual(['draft, 0 run, 0 session', 'running, 1 run, 1 session']);
    });
});

describe('format and calibration', () => {
    test.each([{ runSec: 30 }, { metric: 'topSpeed' }])('refuses %j after the first run', async (changes) => {
        const context = await setUpEvent();
        await completeNextRun(context);

        const update = context.competitions.updateCompetition(context.competitionId, changes);

        await expect(update).rejects.toMatchObject({ reason: 'format-fixed' });
    });

    test('refuses another runSec during the first run', async () => {
        const context = await setUpEvent();
        await startNextRun(context);

        const update = context.competitions.updateCompetition(context.competitionId, { runSec: 30 });

        await expect(update).rejects.toMatchObject({ reason: 'format-fixed' });
    });

    test('uses a diameter that was corrected before the first run', async () => {
        const context = await setUpEvent();
        await context.store.saveRecord('treadmill', context.treadmill, { rollerDiameterMm: 60 });

        await completeNextRun(context);

        expect(await loadEvent(context)).toMatchObject({
            competition: { rollerDiameterMm: 60 },
            runs: [{ rollerDiameterMm: 60 }],
        });
    });

    test("keeps the event's diameter when the treadmill's changes after the first run", async () => {
        const context = await setUpEvent();
        await completeNextRun(context);
        await context.store.saveRecord('treadmill', context.treadmill, { rollerDiameterMm: 60 });

        await completeNextRun(context);

        expect((await loadEvent(context)).runs.map((run) => run.rollerDiameterMm)).toEqual([50, 50]);
    });
});

describe('entrants', () => {
    test('gives concurrently added entrants different entry numbers', async () => {
        const context = await setUpEvent({ entries: [] });
        const addMax = () => context.competitions.addEntrants(context.competitionId, [{ name: 'Max' }]);

        await Promise.all([addMax(), addMax()]);

        expect(await listQueuedNames(context)).toEqual(['Max #1', 'Max #2']);
    });

    test('refuses the 501st entrant', async () => {
        const { competitions, competitionId } = await setUpEvent({ entries: Array(500).fill('Max') });

        await expect(competitions.addEntrants(competitionId, [{ name: 'Rex' }])).rejects.toMatchObject({
            reason: 'full',
        });
    });

    test('refuses to delete an entrant during its first run', async () => {
        const context = await setUpEvent();
        await startNextRun(context);
        const [entrant] = (await loadEvent(context)).queue;

        const deletion = context.competitions.deleteEntrant(context.competitionId, entrant.id);

        await expect(deletion).rejects.toMatchObject({ reason: 'forbidden' });
    });

    test('refuses to delete an entrant that has a run', async () => {
        const context = await setUpEvent();
        await completeNextRun(context);
        const [{ entrantId }] = (await loadEvent(context)).runs;

        const deletion = context.competitions.deleteEntrant(context.competitionId, entrantId);

        await expect(deletion).rejects.toMatchObject({ reason: 'forbidden' });
    });
});

describe('lock', () => {
    test.each([
        ['startRun', ['entrant-id']],
        ['addEntrants', [[{ name: 'Rex' }]]],
        ['setVoidReason', ['run-id', 'Pushed']],
        ['updateCompetition', [{ name: 'Renamed' }]],
        ['finishCompetition', []],
        ['createContinueCode', []],
    ])('refuses %s on a phone that lost the lock', async (methodName, methodArguments) => {
        const context = await setUpEvent();
        await loseLock(context);

        const call = context.competitions[methodName](context.competitionId, ...methodArguments);

        await expect(call).rejects.toMatchObject({ reason: 'locked' });
    });

    test('keeps a run that ends after a takeover, but does not rank it', async () => {
        const context = await setUpEvent();
        await startNextRun(context);
        await context.adapters.clock.advanceAsync(30_000);

        await loseLock(context);
        await context.adapters.clock.advanceAsync(35_000);

        expect(await loadEvent(context)).toMatchObject({ withheldRunCount: 1, ranking: { ranked: [] } });
    });

    test('repeats the requestId when a takeover by code is retried', async () => {
        const callFunction = jest
            .fn()
            .mockRejectedValueOnce(new Error('timeout'))
            .mockResolvedValue({ competitionId: 'id' });
        const { competitions } = await launchServices(createAdapters(), {
            callFunction,
            sync: { downloadCompetition() {} },
        });
        await expect(competitions.takeLockByCode('ABC234')).rejects.toThrow('timeout');

        await competitions.takeLockByCode('ABC234');

        expect(callFunction.mock.calls[1]).toEqual(callFunction.mock.calls[0]);
    });
});
