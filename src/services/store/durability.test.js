import { millisecondsInDay } from 'date-fns/constants';

import { createFakeStorage } from '../../../dev/fakes/createFakeStorage.js';
import { addDog, addSession } from '../../../tests/support/fixtures.js';
import {
    acknowledgeAllItems,
    buildServerRecord,
    buildServerSession,
    openTestStore,
} from '../../../tests/support/testStore.js';
import { eraseAccountData } from './eraseAccountData.js';

const START_MILLIS = Date.UTC(2026, 7, 20);
const DOG_IDS = ['dog-1', 'dog-2'];

const SESSION = buildServerSession({ id: 'session-1', dogId: 'dog-1', startedAt: START_MILLIS });
const CORRECTED_SESSION = { ...SESSION, id: 'session-2', dogId: 'dog-2' };
const WEIGHTS = Array.from({ length: 4 }, (_, index) => ({ id: `weight-${index}`, date: '2026-08-20', kg: 20 }));

// A day's use. Every step is atomic for the user, and an acknowledgement changes nothing that they see.
const STEPS = [
    (store) => store.saveRecord('dog', { id: 'dog-1' }, { name: 'Juno' }),
    (store) => store.saveRecord('dog', { id: 'dog-2' }, { name: 'Pip' }),
    (store) => store.saveSession(SESSION, [1000, 2000, 3000]),
    (store) => store.saveRecords('weightEntry', 'dog-1', WEIGHTS),
    acknowledgeAllItems,
    (store) => store.updateSessionNotes(SESSION, 'Good pace'),
    (store) => store.saveRecord('dog', { id: 'dog-1' }, { breed: 'Whippet' }),
    (store) => store.replaceSession(SESSION, CORRECTED_SESSION, [1000, 2000]),
    (store) => store.deleteRecord('weightEntry', { id: 'weight-3', parentId: 'dog-1' }),
    acknowledgeAllItems,
];

async function readVisibleData(store) {
    const data = { dogs: await store.loadRecords('dog'), weights: await store.loadRecords('weightEntry', 'dog-1') };
    for (const dogId of DOG_IDS) {
        data[dogId] = { months: await store.getSessionMonths(dogId), sessions: [] };
        for (const session of await store.loadSessions({ dogId })) {
            data[dogId].sessions.push({ ...session, syncState: null, samples: await store.loadSamples(session.id) });
        }
    }
    return data;
}

/** Returns the visible data after 0, 1, 2... steps, and the number of storage writes that all of them make. */
async function runWithoutFault() {
    const { store, storage } = await openTestStore();
    const expectedData = [await readVisibleData(store)];
    for (const runStep of STEPS) {
        await runStep(store);
        expectedData.push(await readVisibleData(store));
    }
    return { expectedData, writeCount: storage.getCounts().writeCount };
}

/** Resolves to the number of steps that completed before one rejected. */
async function runStepsUntilFault(store) {
    for (const [stepIndex, runStep] of STEPS.entries()) {
        try {
            await runStep(store);
        } catch {
            return stepIndex;
        }
    }
    throw new Error('No step rejected');
}

describe.each([
    ['a kill', (phone, writeNumber) => phone.storage.killAtWrite(writeNumber), (phone) => phone.restart()],
    ['a failure', (phone, writeNumber) => phone.storage.failAtWrite(writeNumber), (phone) => phone],
])('%s at any write', (_, scheduleFault, recover) => {
    async function forEachFault(check) {
        const { expectedData, writeCount } = await runWithoutFault();
        for (let writeNumber = 1; writeNumber <= writeCount; writeNumber += 1) {
            const phone = await openTestStore();
            scheduleFault(phone, writeNumber);
            const completedStepCount = await runStepsUntilFault(phone.store);
            await check({ phone: await recover(phone), completedStepCount, expectedData });
        }
    }

    test('keeps exactly the saves that had resolved', async () => {
        await forEachFault(async ({ phone, completedStepCount, expectedData }) => {
            expect(await readVisibleData(phone.store)).toEqual(expectedData[completedStepCount]);
        });
    });

    test('leads to the same data once the remaining steps have run', async () => {
        await forEachFault(async ({ phone, completedStepCount, expectedData }) => {
            for (const runStep of STEPS.slice(completedStepCount)) {
                await runStep(phone.store);
            }
            expect(await readVisibleData((await phone.restart()).store)).toEqual(expectedData.at(-1));
        });
    });
});

test.each([1, 2, 3])('a download of three chunks that is killed at write %i can be repeated', async (writeNumber) => {
    const phone = await openTestStore();
    const treadmills = Array.from({ length: 60 }, (_, index) => ({ id: `treadmill-${index}`, updatedAt: 1 }));
    phone.storage.killAtWrite(writeNumber);
    await expect(phone.store.serverCopy.applyServerRecords('treadmill', null, treadmills)).rejects.toThrow();
    const { store, restart } = await phone.restart();

    await store.serverCopy.applyServerRecords('treadmill', null, treadmills);

    expect(await (await restart()).store.loadRecords('treadmill')).toEqual(treadmills);
});

test('a failed write rejects with the reason storage', async () => {
    const phone = await openTestStore();
    phone.storage.setFailingWrites(true);

    await expect(addDog(phone)).rejects.toMatchObject({ reason: 'storage' });
});

describe('a failed read', () => {
    async function openStoreWithUnloadedWeight() {
        const phone = await openTestStore();
        const dog = await addDog(phone);
        await phone.store.saveRecords('weightEntry', dog.id, [WEIGHTS[0]]);
        await acknowledgeAllItems(phone.store);
        return { ...(await phone.restart()), dogId: dog.id };
    }

    test('at launch rejects', async () => {
        const storage = createFakeStorage();
        storage.setFailingReads(true);

        await expect(openTestStore({ storage })).rejects.toThrow('Simulated read failure');
    });

    test('of a malformed value rejects', async () => {
        const storage = createFakeStorage([['trotwell/v1/accounts/user-1/records/dog/0', '{"name":"Juno"}']]);

        await expect(openTestStore({ storage })).rejects.toThrow('unexpected shape');
    });

    test('gives the collection the status error until a load succeeds', async () => {
        const { store, storage, clock, dogId } = await openStoreWithUnloadedWeight();
        storage.setFailingReads(true);
        const weights = store.getCollection('weightEntry', dogId);
        await clock.advanceAsync(0);
        const failedStatus = weights.getSnapshot().status;

        storage.setFailingReads(false);
        await store.loadRecords('weightEntry', dogId);

        expect([failedStatus, weights.getSnapshot()]).toMatchObject([
            'error',
            { status: 'ready', records: [WEIGHTS[0]] },
        ]);
    });

    test('lets no download overwrite the unread records', async () => {
        const { store, storage, dogId } = await openStoreWithUnloadedWeight();
        const entries = storage.getEntries();
        storage.setFailingReads(true);

        await expect(store.serverCopy.applyServerRecords('weightEntry', dogId, [WEIGHTS[1]])).rejects.toThrow();
        expect(storage.getEntries()).toEqual(entries);
    });
});

describe('no stored value exceeds 500 KB', () => {
    const getLargestByteCount = (storage) =>
        Math.max(...storage.getEntries().map(([, text]) => Buffer.byteLength(text)));

    test('with 1,000 sessions in a month, each with the longest note', async () => {
        const phone = await openTestStore();
        const dog = await addDog(phone);
        await acknowledgeAllItems(phone.store);
        const session = buildServerSession({ dogId: dog.id, startedAt: START_MILLIS, notes: '犬'.repeat(2000) });
        const sessions = Array.from({ length: 1000 }, (_, index) => ({ ...session, id: `session-${index}` }));

        await phone.store.serverCopy.applyServerRecords('session', dog.id, sessions);

        expect(await phone.store.loadSessions({ dogId: dog.id })).toHaveLength(1000);
        expect(getLargestByteCount(phone.storage)).toBeLessThan(500_000);
    });

    test('with 1,500 runs of 30 minutes', async () => {
        const { store, storage } = await openTestStore();
        const runs = Array.from({ length: 1500 }, (_, index) => ({ id: `run-${index}`, samples: 'A'.repeat(4800) }));
        await store.serverCopy.applyServerRecords('competition', null, [{ id: 'event-1' }]);

        await store.serverCopy.applyServerRecords('run', 'event-1', runs);

        expect(await store.loadRecords('run', 'event-1')).toHaveLength(1500);
        expect(getLargestByteCount(storage)).toBeLessThan(500_000);
    });
});

describe('launch', () => {
    async function countLaunchReads(sessionCount) {
        const phone = await openTestStore();
        const dog = buildServerRecord('dog', { id: 'dog-1', ownerId: 'user-1', name: 'Juno' });
        const sessions = Array.from({ length: sessionCount }, (_, index) => ({
            ...SESSION,
            id: `session-${index}`,
            startedAt: START_MILLIS - index * millisecondsInDay,
        }));
        await phone.store.serverCopy.applyServerRecords('dog', null, [dog]);
        await phone.store.serverCopy.applyServerRecords('session', dog.id, sessions);
        return (await phone.restart()).storage.getCounts();
    }

    test('reads the same bytes with 2,000 sessions as with none', async () => {
        expect(await countLaunchReads(2000)).toEqual(await countLaunchReads(0));
    });

    test('does not list the storage keys', async () => {
        const storage = createFakeStorage();
        const getAllKeys = jest.spyOn(storage, 'getAllKeys');

        await openTestStore({ storage });

        expect(getAllKeys).not.toHaveBeenCalled();
    });
});

describe('two accounts on one phone', () => {
    async function openUsedStore(options) {
        const phone = await openTestStore(options);
        const dog = await addDog(phone);
        const session = await addSession(phone, dog);
        await acknowledgeAllItems(phone.store);
        await addSession(phone, dog);
        await phone.store.preferences.update({ selectedDogId: dog.id });
        return { ...phone, dog, session };
    }

    test('the second sees nothing of the first', async () => {
        const { storage, dog, session } = await openUsedStore();

        const { store } = await openTestStore({ storage, userId: 'user-2' });

        expect({
            dogs: await store.loadRecords('dog'),
            sessions: await store.loadSessions({ dogId: dog.id }),
            samples: await store.loadSamples(session.id),
            unsentCount: store.getUnsentCount(),
            selectedDogId: store.preferences.getSnapshot().selectedDogId,
        }).toEqual({ dogs: [], sessions: [], samples: null, unsentCount: 0, selectedDogId: null });
    });

    test('erasing one leaves the other, whose id it prefixes, intact', async () => {
        const { storage } = await openUsedStore({ userId: 'user-10' });
        const otherEntries = storage.getEntries();
        await openUsedStore({ storage, userId: 'user-1' });

        await eraseAccountData({ storage, userId: 'user-1' });

        expect(storage.getEntries()).toEqual(otherEntries);
    });

    test('an erasure that a kill interrupts is completed at the next sign-in', async () => {
        const phone = await openUsedStore();
        phone.storage.killAtWrite(3);
        await expect(eraseAccountData({ storage: phone.storage, userId: 'user-1' })).rejects.toThrow();

        const { storage } = await phone.restart();

        expect(storage.getEntries()).toEqual([]);
    });

    test('a disposed store refuses to write', async () => {
        const phone = await openTestStore();

        await phone.store.dispose();

        await expect(addDog(phone)).rejects.toThrow('disposed');
    });
});
