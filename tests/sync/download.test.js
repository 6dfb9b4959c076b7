import { createRemoteDatabase } from '../../src/services/sync/createRemoteDatabase.js';
import { database } from '../functions/support/serverData.js';
import { buildStoredRecord } from '../support/buildStoredRecord.js';
import { addDog, addSession } from '../support/fixtures.js';
import { buildServerSession } from '../support/testStore.js';
import { closePhones, startPhone, startSyncedPhone } from './support/phones.js';
import {
    addWeight,
    loadDog,
    loadSessionIds,
    loadSessions,
    startPhoneWithDog,
    startTwoPhonesWithDog,
} from './support/scenarios.js';
import { listServerIds, writeServerRecords } from './support/server.js';
import { settleCursors, watchDownloadedPages } from './support/watchDownloads.js';
import { waitUntil } from './support/waitUntil.js';

afterEach(closePhones);

function writeSessions({ userId }, dog, ids) {
    const session = buildServerSession({ dogId: dog.id, recordedBy: userId, startedAt: Date.UTC(2026, 5, 1) });
    const sessions = ids.map((id) => ({ ...session, id }));
    return writeServerRecords(`dogs/${dog.id}/sessions`, sessions);
}

const createIds = (count) => Array.from({ length: count }, (_, index) => `session-${index}`);

describe('every record type reaches a second phone', () => {
    const PARENT_IDS = { dog: 'dogId', competition: 'competitionId' };
    const RECORDS = [
        { type: 'user', changes: { unitsDistance: 'mi' } },
        { type: 'treadmill', changes: { nickname: 'Van' }, isDeletable: true },
        { type: 'workout', changes: { speedCeilingMs: 3 }, isDeletable: true },
        { type: 'dog', changes: { weeklyGoalHistory: [{ weekStartDate: '2026-06-01', goalM: 5000 }] } },
        { type: 'photo', parent: 'dog', changes: { jpeg: 'AAAA' }, isDeletable: true },
        { type: 'weightEntry', parent: 'dog', changes: { kg: 20.5 }, isDeletable: true },
        { type: 'dogWorkout', parent: 'dog', changes: { name: 'Hills' }, isDeletable: true },
        { type: 'competition', changes: { status: 'running' } },
        { type: 'entrant', parent: 'competition', changes: { queuePos: -0.5 }, isDeletable: true },
        { type: 'run', parent: 'competition', changes: { voidReason: 'False start' } },
    ];

    async function createAllRecords() {
        const first = await startPhone();
        const { userId, email, adapters } = first;
        const context = {
            userId,
            email,
            deviceId: 'any',
            dogId: adapters.createId(),
            competitionId: adapters.createId(),
        };
        const ids = { user: userId, dog: context.dogId, competition: context.competitionId, photo: 'profile' };
        const records = RECORDS.map((record) => ({
            ...record,
            id: ids[record.type] ?? `${record.type}-1`,
            parentId: context[PARENT_IDS[record.parent]],
        }));
        for (const record of records) {
            await first.store.saveRecord(record.type, record, buildStoredRecord(record.type, context));
        }
        await first.waitForUploads();
        const second = await startSyncedPhone({ account: first.account });
        const loadAll = ({ store }) =>
            Promise.all(records.map(({ type, parentId }) => store.loadRecords(type, parentId)));
        return { first, second, records, loadAll };
    }

    test('when it is created', async () => {
        const { first, second, loadAll } = await createAllRecords();

        expect([first.getItems(), await loadAll(second)]).toEqual([[], await loadAll(first)]);
    });

    test('when it is edited', async () => {
        const { first, second, records, loadAll } = await createAllRecords();

        for (const record of records) {
            await first.store.saveRecord(record.type, record, record.changes);
        }
        await first.waitForUploads();
        await second.synchronize();

        expect(await loadAll(second)).toMatchObject(records.map((record) => [record.changes]));
    });

    test('when it is deleted', async () => {
        const { first, second, records, loadAll } = await createAllRecords();

        for (const record of records.filter(({ isDeletable }) => isDeletable)) {
            await first.store.deleteRecord(record.type, record);
        }
        await first.waitForUploads();
        await second.synchronize();

        const recordCounts = (await loadAll(second)).map((collection) => collection.length);
        expect(recordCounts).toEqual(records.map(({ isDeletable }) => (isDeletable ? 0 : 1)));
    });
});

test('a session reaches a second phone with its figures and samples', async () => {
    const { first, second, dog, session } = await startTwoPhonesWithDog();

    expect(await loadSessions(second, dog)).toEqual(await loadSessions(first, dog));
    expect(await second.store.loadSamples(session.id)).toEqual(new Uint16Array(600).fill(2500));
});

test('a downloaded session that began at a fractional millisecond can be deleted', async () => {
    const { first, second, dog } = await startTwoPhonesWithDog();
    await addSession(first, dog, { startedAt: Date.now() + 0.4567 });
    await first.synchronize();
    await second.synchronize();

    await second.store.deleteSession((await loadSessions(second, dog))[0]);
    await second.waitForUploads();

    expect(second.getItems()).toEqual([]);
});

describe('the first sync', () => {
    async function startNewPhoneOffline(sessionCount) {
        const { phone: oldPhone, dog } = await startPhoneWithDog();
        await writeSessions(oldPhone, dog, createIds(sessionCount - 1));
        return { phone: await startPhone({ account: oldPhone.account, isOnline: false }), dog };
    }

    test('pulls pages of 200 and skips none of the sessions that share one write time', async () => {
        const { phone, dog } = await startNewPhoneOffline(450);
        const pages = watchDownloadedPages(phone, 'session');

        await phone.goOnline();
        await waitUntil(() => phone.sync.getSnapshot().lastSyncedAt);

        expect([pages.slice(0, 3), (await loadSessions(phone, dog)).length]).toEqual([[200, 200, 50], 450]);
    });

    test('reports its progress until it ends', async () => {
        const { phone } = await startNewPhoneOffline(201);
        const progressReports = [];
        phone.sync.subscribe(({ firstSync }) => progressReports.push(firstSync));

        await phone.goOnline();
        await waitUntil(() => phone.sync.getSnapshot().lastSyncedAt);

        expect(progressReports).toContainEqual({ dogCount: 1, completedDogCount: 0, sessionCount: 200 });
        expect(progressReports.at(-1)).toBeNull();
    });

    test('completes after a kill in the middle of a page', async () => {
        const { phone, dog } = await startNewPhoneOffline(250);
        phone.adapters.storage.killAtWrite(205);
        await phone.goOnline();
        await waitUntil(() => phone.adapters.storage.isKilled());

        const restartedPhone = await phone.restart();
        await restartedPhone.synchronize();

        expect(await restartedPhone.store.getSessionMonths(dog.id)).toMatchObject([{ count: 1 }, { count: 249 }]);
    });
});

test('a write that commits behind the cursor still arrives', async () => {
    const { phone, dog, session } = await startPhoneWithDog();
    const sessions = database.collection(`dogs/${dog.id}/sessions`);
    const newestDocument = (await sessions.doc(session.id).get()).data();
    const serverUpdatedAt = new Date(newestDocument.serverUpdatedAt.toMillis() - 20_000);
    await sessions.doc('late').set({ ...newestDocument, serverUpdatedAt });

    phone.clock.advance(60_000);

    await waitUntil(async () => (await loadSessionIds(phone, dog)).includes('late'));
    expect(await loadSessions(phone, dog)).toHaveLength(2);
});

test('an idle sync downloads no session', async () => {
    const { phone } = await startPhoneWithDog();
    await settleCursors(phone);
    const pages = watchDownloadedPages(phone, 'session');

    await phone.synchronize();

    expect(pages).toEqual([0]);
});

test('a download without a connection removes nothing', async () => {
    const { phone, dog } = await startPhoneWithDog();
    phone.cutConnection();

    await phone.sync.download();

    expect(phone.sync.getSnapshot().isDownloadStalled).toBe(true);
    expect([await loadDog(phone, dog), await loadSessions(phone, dog)]).toMatchObject([{ name: 'Juno' }, [{}]]);
});

describe('the remote database', () => {
    const openRemoteDatabase = ({ adapters, clock, userId }, isSignedIn) =>
        createRemoteDatabase({ firestore: adapters.firebase.firestore, clock, userId, isSignedIn });

    test('does not answer from the SDK’s cache while offline', async () => {
        const { phone } = await startPhoneWithDog();
        const remoteDatabase = openRemoteDatabase(phone, () => true);
        phone.cutConnection();

        // The phone's listener keeps the dog in the cache.
        await expect(remoteDatabase.fetchPage({ type: 'dog' }, null)).rejects.toMatchObject({ reason: 'offline' });
    });

    test('does not report a write in flight that the server then refuses', async () => {
        const { phone, dog } = await startPhoneWithDog();
        const remoteDatabase = openRemoteDatabase(phone, () => true);
        const reference = { type: 'dog', id: dog.id };
        const staleWrite = remoteDatabase.writeDocuments([
            { reference, fields: { name: 'Pip', updatedAt: 1 }, isMerged: true },
        ]);

        const [record] = await Promise.all([remoteDatabase.fetchRecord(reference), staleWrite.catch(() => {})]);

        expect(record.name).toBe('Juno');
    });

    test('discards an answer that arrives after the account has signed out', async () => {
        const { phone } = await startPhoneWithDog();
        let isSignedIn = true;
        const answer = openRemoteDatabase(phone, () => isSignedIn).fetchAll({ type: 'dog' });

        isSignedIn = false;

        await expect(answer).rejects.toMatchObject({ reason: 'unauthenticated' });
    });
});

test('a malformed workout from another client is left out', async () => {
    const { phone, dog } = await startPhoneWithDog();
    const workout = buildStoredRecord('dogWorkout', { userId: 'other', dogId: dog.id }, { blocks: ['not a block'] });
    await writeServerRecords(`dogs/${dog.id}/workouts`, [{ id: 'malformed', ...workout }]);

    await phone.synchronize();

    expect(await phone.store.loadRecords('dogWorkout', dog.id)).toEqual([]);
});

describe('without a download being requested', () => {
    test('a new dog appears on a second phone that has reconnected', async () => {
        const { first, second } = await startTwoPhonesWithDog();
        second.goOffline();
        await second.goOnline();
        await second.synchronize();

        const dog = await addDog(first, { name: 'Pip' });

        expect(await waitUntil(() => loadDog(second, dog))).toMatchObject({ name: 'Pip' });
    });

    test('a dog deleted offline disappears from a second phone, with all its data', async () => {
        const { first, second, dog, session } = await startTwoPhonesWithDog();
        first.goOffline();
        await first.store.deleteRecord('dog', dog);

        await first.goOnline();
        await waitUntil(async () => !(await loadDog(second, dog)));

        expect([await loadSessions(second, dog), await second.store.loadSamples(session.id)]).toEqual([[], null]);
    });

    test('returning to the foreground brings another phone’s changes', async () => {
        const { first, second, dog } = await startTwoPhonesWithDog();
        second.adapters.appState.setActive(false);
        await addWeight(first, dog, 21);
        await first.waitForUploads();

        second.adapters.appState.setActive(true);

        const loadWeight = async () => (await second.store.loadRecords('weightEntry', dog.id))[0];
        expect(await waitUntil(loadWeight)).toMatchObject({ kg: 21 });
    });
});

describe('an account that is deleted on one phone', () => {
    const listAccountKeys = ({ adapters, userId }) =>
        adapters.storage.getEntries().filter(([key]) => key.includes(`/accounts/${userId}/`));

    test('is erased from a second phone that is open', async () => {
        const { first, second } = await startTwoPhonesWithDog();

        await first.callFunction('deleteAccount');
        await waitUntil(() => second.services.auth.getSnapshot().status === 'signedOut');

        expect(listAccountKeys(second)).toEqual([]);
    });

    test('is not recreated by the changes that a second phone had queued', async () => {
        const { first, second, dog } = await startTwoPhonesWithDog();
        second.goOffline();
        await addSession(second, dog);
        const newDog = await addDog(second);
        await first.callFunction('deleteAccount');

        await second.goOnline();
        await waitUntil(() => second.services.auth.getSnapshot().status === 'signedOut');

        const serverSessions = await listServerIds(`dogs/${dog.id}/sessions`);
        const { exists: isDogCreated } = await database.doc(`dogs/${newDog.id}`).get();
        expect([serverSessions, isDogCreated, listAccountKeys(second)]).toEqual([[], false, []]);
    });
});
