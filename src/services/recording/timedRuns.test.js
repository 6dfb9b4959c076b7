import { expectWithin } from '../../../tests/support/packetTraces.js';
import { openTestRecordingService, settlePromises } from '../../../tests/support/testRecordingService.js';

const CONTEXT = { competitionId: 'competition-1', entrantId: 'entrant-1' };

let phone;
let handleTimedRun;
let station;
let id;

const getStatus = () => phone.recording.getRecording(id).getSnapshot().status;

async function restartPhone() {
    phone = await phone.restart();
    handleTimedRun = jest.fn();
    phone.recording.setTimedRunHandler(handleTimedRun);
    await settlePromises();
}

/** Leaves a 60 s run at 5 m/s after 50 s. */
beforeEach(async () => {
    phone = await openTestRecordingService();
    handleTimedRun = jest.fn();
    phone.recording.setTimedRunHandler(handleTimedRun);
    station = await phone.addStation();
    id = phone.recording.startTimedRun({ ...station, name: 'Max', durationLimitSec: 60, context: CONTEXT });
    await phone.advanceSec(3.1);
    station.sensor.setSpeed(5);
    await phone.advanceSec(50);
});

test('finishes from packets with the phone locked, and passes its result to the handler', async () => {
    phone.clock.freezeTimers();

    await phone.advanceSec(12);

    expect(handleTimedRun.mock.calls).toMatchObject([
        [{ id, context: CONTEXT, isPartial: false, summary: { activeSec: 60 }, session: { competitionRunId: id } }],
    ]);
    expectWithin(handleTimedRun.mock.calls[0][0].summary.distanceM, 300, 1);
});

test('keeps the process alive until its result is saved', async () => {
    const { promise, resolve } = createDeferred();
    handleTimedRun.mockReturnValue(promise);

    await phone.advanceSec(12);
    expect(phone.keepAlive.isRunning()).toBe(true);
    resolve();
    await settlePromises();
    expect(phone.keepAlive.isRunning()).toBe(false);
});

test('reports the cut-off once', async () => {
    const types = [];
    phone.recording.subscribeToEvents(({ type }) => type !== 'progress' && types.push(type));

    await phone.advanceSec(12);

    expect(types).toEqual(['timeUp', 'finished']);
});

test('shares the sensor rule with training sessions', async () => {
    const { dog } = await phone.addStation();

    expect(() => phone.recording.startSession({ ...station, dog })).toThrow(
        expect.objectContaining({ reason: 'sensorBusy' }),
    );
});

test('is restored as interrupted after a kill, and not saved', async () => {
    await restartPhone();

    expect(getStatus()).toBe('interrupted');
    expect(handleTimedRun).not.toHaveBeenCalled();
});

test('a run that closed but was not saved before a kill is passed to the handler again', async () => {
    handleTimedRun.mockReturnValue(createDeferred().promise);
    await phone.advanceSec(12);
    const [[firstResult]] = handleTimedRun.mock.calls;

    await restartPhone();

    expect(handleTimedRun.mock.calls).toEqual([[firstResult]]);
});

test('a failed save can be retried', async () => {
    handleTimedRun.mockRejectedValueOnce(new Error('Simulated save failure'));
    await phone.advanceSec(12);
    expect(phone.recording.getRecording(id).getSnapshot().hasSaveError).toBe(true);

    await phone.recording.finish(id);

    expect(phone.recording.hasLiveRecording()).toBe(false);
});

describe('a sensor that stays lost for 15 s after the cut-off', () => {
    beforeEach(async () => {
        station.sensor.setReachable(false);
        await phone.advanceSec(26);
    });

    test('leaves the choice to the organizer', () => {
        expect(getStatus()).toBe('sensorLost');
        expect(handleTimedRun).not.toHaveBeenCalled();
    });

    test('still leaves the choice after a kill', async () => {
        await restartPhone();

        expect(getStatus()).toBe('sensorLost');
    });

    test('still leaves the choice after finishAll', async () => {
        await phone.recording.finishAll();

        expect(getStatus()).toBe('sensorLost');
    });

    test('gives the measured part when the organizer accepts it', async () => {
        await phone.recording.finish(id);

        const [[{ isPartial, summary }]] = handleTimedRun.mock.calls;
        expect({ isPartial, activeSec: summary.activeSec }).toEqual({ isPartial: true, activeSec: 60 });
        expectWithin(summary.distanceM, 250, 1);
    });
});

function createDeferred() {
    let resolve;
    const promise = new Promise((resolvePromise) => {
        resolve = resolvePromise;
    });
    return { promise, resolve };
}
