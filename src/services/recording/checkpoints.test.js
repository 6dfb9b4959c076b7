import { expectWithin, WALK_MS } from '../../../tests/support/packetTraces.js';
import { openTestRecordingService, settlePromises } from '../../../tests/support/testRecordingService.js';

let phone;

beforeEach(async () => {
    phone = await openTestRecordingService();
});

const getSnapshot = (id) => phone.recording.getRecording(id).getSnapshot();
const listChunkKeys = () =>
    phone.storage
        .getEntries()
        .map(([key]) => key)
        .filter((key) => /\/recording\/.+\/\d+$/.test(key));

describe('600 s recorded, paused, killed and reopened an hour later', () => {
    let id;

    beforeEach(async () => {
        ({ id } = await phone.recordWalk(600));
        phone.recording.pause(id);
        await settlePromises();
        phone = await phone.restart(3600);
    });

    test('is paused at 10:00 and 942.5 m', () => {
        expect(getSnapshot(id)).toMatchObject({ status: 'paused', pauseReason: 'restored', elapsedSec: 600 });
        expectWithin(getSnapshot(id).distanceM, 942.5, 0.1);
    });

    test('adds nothing for that hour when it is resumed', async () => {
        phone.recording.resume(id);
        await phone.advanceSec(60.1);

        const session = await phone.recording.finish(id);

        expectWithin(session.distanceM, 660 * WALK_MS, WALK_MS / 2);
        expectWithin(session.activeSec, 660, 1);
    });

    test('survives a second kill', async () => {
        phone.recording.resume(id);
        await phone.advanceSec(30);

        phone = await phone.restart();

        expectWithin(getSnapshot(id).elapsedSec, 629, 1);
    });
});

test('every live session is restored, with its workout', async () => {
    const workout = { name: 'Easy', blocks: [], speedCeilingMs: null, startOffsetSec: 0 };
    const walks = [await phone.recordWalk(10, { workout }), await phone.recordWalk(10)];

    phone = await phone.restart();

    expect(phone.recording.getSnapshot().sessionIds).toEqual(walks.map(({ id }) => id));
    expect(getSnapshot(walks[0].id).workout).toEqual(workout);
});

test('a standstill before the kill stays on the clock', async () => {
    const { id, sensor } = await phone.recordWalk(20);
    sensor.setSpeed(0);
    await phone.advanceSec(40);

    phone = await phone.restart();

    expectWithin(getSnapshot(id).elapsedSec, 59, 1);
});

test('a session that never started is not restored', async () => {
    await phone.startSession();

    phone = await phone.restart();

    expect(phone.recording.hasLiveRecording()).toBe(false);
});

test('a discarded session leaves no chunk and is not restored', async () => {
    await phone.recording.discard((await phone.recordWalk(20)).id);
    await settlePromises();
    expect(listChunkKeys()).toEqual([]);

    phone = await phone.restart();

    expect(phone.recording.hasLiveRecording()).toBe(false);
});

test('a checkpoint writes at most 2 KB, however long the session is', async () => {
    await phone.recordWalk(5);
    const byteCounts = [];

    for (let second = 0; second < 1300; second += 1) {
        phone.storage.resetCounts();
        await phone.advanceSec(1);
        byteCounts.push(phone.storage.getCounts().writtenBytes);
    }

    expectWithin(Math.max(...byteCounts), 1024, 1024);
});

describe('a kill at any storage write', () => {
    /** Lists the distance of each copy of the session, whether saved or restored. */
    async function listCopiesAfterRestart({ id, dog }) {
        phone = await phone.restart();
        const saved = await phone.store.loadRecentSessions(dog.id, 5);
        const restored = phone.recording.getRecording(id)?.getSnapshot();
        return [...saved, ...(restored ? [restored] : [])].map(({ distanceM }) => distanceM);
    }

    test.each([1, 2, 3, 4, 5, 6, 7])('around a new chunk (write %i) loses at most 5 s', async (writeNumber) => {
        const walk = await phone.recordWalk(594);
        phone.storage.killAtWrite(writeNumber);
        let walkedSec = 594;
        for (; !phone.storage.isKilled(); walkedSec += 1) {
            await phone.advanceSec(1);
        }

        const copies = await listCopiesAfterRestart(walk);

        expect(copies).toHaveLength(1);
        expectWithin(copies[0] / WALK_MS, walkedSec - 2.4, 2.6);
    });

    test('of Finish leaves the session exactly once, and no chunk', async () => {
        for (let writeNumber = 1, isKilled = true; isKilled; writeNumber += 1) {
            phone = await openTestRecordingService();
            const walk = await phone.recordWalk(21);
            phone.storage.killAtWrite(writeNumber);
            await phone.recording.finish(walk.id).catch(() => {});
            await settlePromises();
            isKilled = phone.storage.isKilled();

            const copies = await listCopiesAfterRestart(walk);

            expect(copies).toHaveLength(1);
            expectWithin(copies[0] / WALK_MS, 21 - 2.4, 2.6);
            expect(listChunkKeys()).toHaveLength(phone.recording.hasLiveRecording() ? 1 : 0);
        }
    });
});

describe('a failing storage', () => {
    test('is shown while the recording continues in memory', async () => {
        const walk = await phone.recordWalk(10);

        phone.storage.setFailingWrites(true);
        await phone.advanceSec(20);

        expect(walk.getSnapshot().hasStorageError).toBe(true);
        expectWithin(walk.getSnapshot().distanceM, 30 * WALK_MS, 0.2);
    });

    test('is reported once', async () => {
        await phone.recordWalk(10);

        phone.storage.setFailingWrites(true);
        await phone.advanceSec(20);

        expect(phone.reportedErrors).toHaveLength(1);
    });

    test('gets everything that it missed once writes succeed again', async () => {
        const { id, sensor } = await phone.startSession();
        phone.storage.setFailingWrites(true);
        sensor.setRevolutionsPerSec(10);
        await phone.advanceSec(700);

        phone.storage.setFailingWrites(false);
        await phone.advanceSec(1);
        expect(getSnapshot(id).hasStorageError).toBe(false);
        phone = await phone.restart();

        expectWithin(getSnapshot(id).elapsedSec, 700, 1);
    });

    test('keeps a session whose Finish failed, for a retry', async () => {
        const { id } = await phone.recordWalk(20);
        phone.storage.setFailingWrites(true);
        await expect(phone.recording.finish(id)).rejects.toThrow();
        expect(getSnapshot(id).hasSaveError).toBe(true);

        phone.storage.setFailingWrites(false);

        expect(await phone.recording.finish(id)).toMatchObject({ activeSec: 20 });
    });

    test('does not turn an unreadable checkpoint into none', async () => {
        const { id } = await phone.recordWalk(20);
        const storage = phone.storage.restart();
        const multiGet = jest.spyOn(storage, 'multiGet');
        multiGet.mockImplementation(async (keys) => {
            if (keys.some((key) => key.includes('/recording/'))) {
                throw new Error('Simulated read failure');
            }
            return Promise.all(keys.map(async (key) => [key, await storage.getItem(key)]));
        });
        phone = await openTestRecordingService({ storage });
        expect(phone.recording.getSnapshot().hasRestoreError).toBe(true);

        multiGet.mockRestore();
        await phone.recording.retryRestore();

        expect(phone.recording.getSnapshot()).toMatchObject({ hasRestoreError: false, sessionIds: [id] });
    });
});
