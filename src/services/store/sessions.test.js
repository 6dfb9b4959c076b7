import { addDog, addSession } from '../../../tests/support/fixtures.js';
import { acknowledgeAllItems, buildServerSession, openTestStore } from '../../../tests/support/testStore.js';
import { createSessionQuery } from './createSessionQuery.js';

const AUGUST = Date.UTC(2026, 7, 20);
const SEPTEMBER = Date.UTC(2026, 8, 10);
const OCTOBER = Date.UTC(2026, 9, 1);

const getStartTimes = (sessions) => sessions.map((session) => session.startedAt);

/** Opens a store whose dog has one synced session for each of `startTimes`. */
async function openStoreWithHistory(startTimes = []) {
    const phone = await openTestStore();
    const dog = await addDog(phone);
    await acknowledgeAllItems(phone.store);
    const sessions = startTimes.map((startedAt) => buildServerSession({ dogId: dog.id, startedAt }));
    await phone.store.serverCopy.applyServerRecords('session', dog.id, sessions);
    return { ...phone, dog, dogId: dog.id, sessions };
}

test('a session goes through the sync states local, uploading and synced', async () => {
    const phone = await openStoreWithHistory();
    const { store } = phone;
    const session = await addSession(phone, phone.dog);
    const getSyncState = async () => (await store.findSession(session)).syncState;
    const syncStates = [await getSyncState()];

    store.outbox.setUploadingSequence(store.outbox.getSnapshot().items[0].sequence);
    syncStates.push(await getSyncState());
    await acknowledgeAllItems(store);
    syncStates.push(await getSyncState());

    expect(syncStates).toEqual(['local', 'uploading', 'synced']);
});

test('samples load before and after the upload', async () => {
    const phone = await openStoreWithHistory();
    const { id } = await addSession(phone, phone.dog, { samples: [10, 2000, 15000] });
    const unsentSamples = await phone.store.loadSamples(id);

    await acknowledgeAllItems(phone.store);

    expect([[...unsentSamples], [...(await phone.store.loadSamples(id))]]).toEqual([
        [10, 2000, 15000],
        [10, 2000, 15000],
    ]);
});

test('saving a session again queues nothing', async () => {
    const phone = await openStoreWithHistory();
    const { id, startedAt } = await addSession(phone, phone.dog);

    await addSession(phone, phone.dog, { id, startedAt });

    expect(phone.store.getUnsentCount()).toBe(1);
});

test('saving a deleted session again does not restore it', async () => {
    const phone = await openStoreWithHistory();
    const session = await addSession(phone, phone.dog);
    await phone.store.deleteSession(session);
    await acknowledgeAllItems(phone.store);

    await addSession(phone, phone.dog, { id: session.id, startedAt: session.startedAt });

    expect(await phone.store.loadSessions({ dogId: phone.dogId })).toEqual([]);
});

test('an acknowledged deletion removes the samples', async () => {
    const { store, sessions } = await openStoreWithHistory([AUGUST]);

    await store.deleteSession(sessions[0]);
    await acknowledgeAllItems(store);

    expect(await store.loadSamples(sessions[0].id)).toBeNull();
});

test('a blank note is stored as null', async () => {
    const { store, sessions } = await openStoreWithHistory([AUGUST]);
    await store.updateSessionNotes(sessions[0], 'Good pace');

    await store.updateSessionNotes(sessions[0], '  ');

    expect((await store.findSession(sessions[0])).notes).toBeNull();
});

test('a correction is one item with the new session and the old one’s deletion', async () => {
    const { store, dogId, sessions } = await openStoreWithHistory([AUGUST]);

    await store.replaceSession(sessions[0], { ...sessions[0], id: 'corrected' }, [1000]);

    expect(store.getUnsentCount()).toBe(1);
    expect(await store.loadSessions({ dogId })).toMatchObject([{ id: 'corrected', correctedFromId: sessions[0].id }]);
});

test('loadSessions includes fromMillis, excludes toMillis and orders newest first', async () => {
    const { store, dogId } = await openStoreWithHistory([AUGUST - 1, AUGUST, OCTOBER, SEPTEMBER]);

    const sessions = await store.loadSessions({ dogId, fromMillis: AUGUST, toMillis: OCTOBER });

    expect(getStartTimes(sessions)).toEqual([SEPTEMBER, AUGUST]);
});

test('loadRecentSessions reads only the index and the months that it returns', async () => {
    const { store, storage, dogId } = await openStoreWithHistory([AUGUST, SEPTEMBER, OCTOBER]);
    storage.resetCounts();

    const sessions = await store.loadRecentSessions(dogId, 2);

    expect([getStartTimes(sessions), storage.getCounts().readCount]).toEqual([[OCTOBER, SEPTEMBER], 3]);
});

test('getSessionMonths counts unsent sessions and deletions', async () => {
    const phone = await openStoreWithHistory([AUGUST, SEPTEMBER]);
    await phone.store.deleteSession(phone.sessions[0]);
    await addSession(phone, phone.dog, { startedAt: SEPTEMBER + 1 });

    expect(await phone.store.getSessionMonths(phone.dogId)).toEqual([
        { monthKey: '2026-09', count: 2, fromMillis: Date.UTC(2026, 8), toMillis: OCTOBER },
    ]);
});

describe('hideBeforeAt', () => {
    test('purges older sessions with their samples', async () => {
        const { store, dogId, sessions } = await openStoreWithHistory([AUGUST, SEPTEMBER - 1, SEPTEMBER]);

        await store.serverCopy.applyHideBeforeAt(dogId, SEPTEMBER);

        expect(getStartTimes(await store.loadSessions({ dogId }))).toEqual([SEPTEMBER]);
        expect(await store.loadSamples(sessions[1].id)).toBeNull();
    });

    test('keeps a late answer from storing a hidden session', async () => {
        const { store, dogId, sessions } = await openStoreWithHistory([AUGUST]);
        await store.serverCopy.applyHideBeforeAt(dogId, SEPTEMBER);

        await store.serverCopy.applyServerRecords('session', dogId, sessions);

        expect(await store.loadSessions({ dogId })).toEqual([]);
    });

    test('rejects a page that was requested with the previous bound', async () => {
        const { store, dogId } = await openStoreWithHistory();
        const scope = { type: 'session', parentId: dogId, hideBeforeAt: SEPTEMBER };

        const page = { records: [], previousCursor: null, cursor: { movedAt: 1 } };

        expect(await store.serverCopy.applyServerPage(scope, page)).toBe(false);
    });
});

describe('a session query', () => {
    test('loads again when its dog’s sessions change', async () => {
        const phone = await openStoreWithHistory([AUGUST]);
        const { store, dogId } = phone;
        const query = createSessionQuery({ store, dogId, load: () => store.loadSessions({ dogId }) });
        query.start();

        await addSession(phone, phone.dog, { startedAt: OCTOBER });
        await phone.clock.advanceAsync(0);

        expect(getStartTimes(query.getSnapshot().data)).toEqual([OCTOBER, AUGUST]);
    });

    test('ignores another dog’s sessions', async () => {
        const phone = await openStoreWithHistory();
        const load = jest.fn(async () => []);
        createSessionQuery({ store: phone.store, dogId: 'other-dog', load }).start();

        await addSession(phone, phone.dog);

        expect(load).toHaveBeenCalledTimes(1);
    });

    test('reports a failed read as an error', async () => {
        const { store, storage, dogId } = await openStoreWithHistory([AUGUST]);
        const query = createSessionQuery({ store, dogId, load: () => store.loadSessions({ dogId }) });
        storage.setFailingReads(true);

        await query.refresh();

        expect(query.getSnapshot()).toEqual({ status: 'error', data: null });
    });
});
