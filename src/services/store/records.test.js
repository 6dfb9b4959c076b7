import { addDog, addSession } from '../../../tests/support/fixtures.js';
import { acknowledgeAllItems, buildServerRecord, openTestStore } from '../../../tests/support/testStore.js';

const getWrites = (store) => store.outbox.getSnapshot().items.flatMap((item) => item.writes);
const loadFirstDog = async (store) => (await store.loadRecords('dog'))[0];

async function openStoreWithSyncedDog(fields) {
    const phone = await openTestStore();
    const { id } = await addDog(phone, fields);
    await acknowledgeAllItems(phone.store);
    return { ...phone, id, dog: await loadFirstDog(phone.store) };
}

describe('saveRecord', () => {
    test('stamps the owner and fills defaults on a new record', async () => {
        const { store } = await openTestStore();

        const dog = await store.saveRecord('dog', { id: 'dog-1' }, { name: 'Juno' });

        expect(dog).toMatchObject({ ownerId: 'user-1', breed: null, walkMaxMs: 1.8, deletedAt: null });
    });

    test('stamps the parent and deviceId on a competition record', async () => {
        const { store } = await openTestStore();
        const fields = { name: 'Max', entryNumber: 1, queuePos: 1 };

        const entrant = await store.saveRecord('entrant', { id: 'entrant-1', parentId: 'event-1' }, fields);

        expect(entrant).toMatchObject({ competitionId: 'event-1', deviceId: 'device-1' });
    });

    test('queues only the fields that changed', async () => {
        const { store, id } = await openStoreWithSyncedDog();

        await store.saveRecord('dog', { id }, { name: 'Juno', breed: 'Whippet' });

        expect(getWrites(store).map((write) => write.fields)).toEqual([{ breed: 'Whippet' }]);
    });

    test('queues nothing when no field changed', async () => {
        const { store, id } = await openStoreWithSyncedDog();

        await store.saveRecord('dog', { id }, { name: 'Juno', weeklyGoalHistory: [] });

        expect(store.getUnsentCount()).toBe(0);
    });

    test('advances updatedAt although the clock was set back', async () => {
        const { store, clock, id, dog } = await openStoreWithSyncedDog();
        clock.jump(-3_600_000);

        const editedDog = await store.saveRecord('dog', { id }, { name: 'Pip' });

        expect(editedDog.updatedAt).toBe(dog.updatedAt + 1);
    });

    test.each([
        ['an invalid value', { name: '' }],
        ['an unknown field', { plan: 'pro' }],
        ['a change of owner', { ownerId: 'user-2' }],
    ])('rejects %s and queues nothing', async (_, changes) => {
        const { store, id } = await openStoreWithSyncedDog();

        await expect(store.saveRecord('dog', { id }, changes)).rejects.toMatchObject({ name: 'ValidationError' });
        expect(store.getUnsentCount()).toBe(0);
    });

    test('does not recreate a deleted record', async () => {
        const { store, id } = await openStoreWithSyncedDog();
        await store.deleteRecord('dog', { id });

        await expect(store.saveRecord('dog', { id }, { name: 'Pip' })).rejects.toMatchObject({ reason: 'not-found' });
    });

    test('accepts a new photo after the previous one was deleted', async () => {
        const { store, id } = await openStoreWithSyncedDog();
        const reference = { id: 'profile', parentId: id };
        await store.saveRecord('photo', reference, { jpeg: 'AAAA' });
        await store.deleteRecord('photo', reference);

        await store.saveRecord('photo', reference, { jpeg: 'BBBB' });

        expect(await store.loadRecords('photo', id)).toMatchObject([{ jpeg: 'BBBB' }]);
    });

    test('keeps both of two concurrent edits', async () => {
        const { store, id } = await openStoreWithSyncedDog();

        await Promise.all([
            store.saveRecord('dog', { id }, { name: 'Pip' }),
            store.saveRecord('dog', { id }, { breed: 'Whippet' }),
        ]);

        expect(await loadFirstDog(store)).toMatchObject({ name: 'Pip', breed: 'Whippet' });
    });
});

test('saveRecords saves nothing if one record is invalid', async () => {
    const { store } = await openTestStore();
    const dogs = [
        { id: 'dog-1', name: 'Juno' },
        { id: 'dog-2', name: '' },
    ];

    await expect(store.saveRecords('dog', null, dogs)).rejects.toThrow();
    expect(await store.loadRecords('dog')).toEqual([]);
});

describe('a download', () => {
    test('does not overwrite an unsent edit', async () => {
        const { store, clock, id, dog } = await openStoreWithSyncedDog();
        await store.saveRecord('dog', { id }, { name: 'Pip' });

        await store.serverCopy.applyServerRecords('dog', null, [
            { ...dog, breed: 'Whippet', updatedAt: clock.now() + 9 },
        ]);

        expect(await loadFirstDog(store)).toMatchObject({ name: 'Pip', breed: 'Whippet' });
    });

    test('that is older than an acknowledged edit is ignored', async () => {
        const { store, id, dog } = await openStoreWithSyncedDog();
        await store.saveRecord('dog', { id }, { name: 'Pip' });
        await acknowledgeAllItems(store);

        await store.serverCopy.applyServerRecords('dog', null, [dog]);

        expect(await loadFirstDog(store)).toMatchObject({ name: 'Pip' });
    });

    test('of a tombstone wins over a record with a later updatedAt', async () => {
        const { store, id } = await openStoreWithSyncedDog();

        await store.serverCopy.applyServerRecords('dog', null, [{ id, updatedAt: 5, deletedAt: 5 }]);

        expect(await store.loadRecords('dog')).toEqual([]);
    });

    test('of an unchanged record neither writes nor notifies', async () => {
        const { store, storage, dog } = await openStoreWithSyncedDog();
        const listener = jest.fn();
        store.getCollection('dog').subscribe(listener);
        storage.resetCounts();

        await store.serverCopy.applyServerRecords('dog', null, [JSON.parse(JSON.stringify(dog))]);

        expect([storage.getCounts().writeCount, listener.mock.calls.length]).toEqual([0, 0]);
    });

    test('that was in flight during a purge stores nothing', async () => {
        const { store, id } = await openStoreWithSyncedDog();
        const weight = buildServerRecord('weightEntry', { dogId: id, createdBy: 'user-1', date: '2026-10-01', kg: 20 });
        await store.serverCopy.purgeRecord('dog', id);

        await store.serverCopy.applyServerRecords('weightEntry', id, [weight]);

        expect(await store.loadRecords('weightEntry', id)).toEqual([]);
    });

    test('is rejected when its cursor was reset in the meantime', async () => {
        const { store } = await openTestStore();
        const page = { records: [], previousCursor: { movedAt: 1 }, cursor: { movedAt: 2 } };

        expect(await store.serverCopy.applyServerPage({ type: 'treadmill' }, page)).toBe(false);
    });
});

describe('purging a dog', () => {
    test('leaves no key or value that mentions it', async () => {
        const phone = await openStoreWithSyncedDog();
        const { store, storage, id, dog } = phone;
        const session = await addSession(phone, dog);
        await store.saveRecord('photo', { id: 'profile', parentId: id }, { jpeg: 'AAAA' });
        await acknowledgeAllItems(store);
        const page = { records: [], previousCursor: null, cursor: { movedAt: 1 } };
        await store.serverCopy.applyServerPage({ type: 'photo', parentId: id }, page);

        await store.serverCopy.purgeRecord('dog', id);

        expect(JSON.stringify(storage.getEntries())).not.toMatch(new RegExp(`${id}|${session.id}`));
    });

    test('keeps its unsent sessions', async () => {
        const phone = await openStoreWithSyncedDog();
        const session = await addSession(phone, phone.dog);

        await phone.store.serverCopy.purgeRecord('dog', phone.id);

        expect(phone.store.listUnsentRecords()).toMatchObject([
            { id: session.id, parentName: 'Juno', distanceM: 1500 },
        ]);
    });
});

test('listUnsentRecords merges the edits of a record into it', async () => {
    const phone = await openTestStore();
    const { id } = await addDog(phone);
    await phone.store.saveRecord('dog', { id }, { breed: 'Whippet' });

    expect(phone.store.listUnsentRecords()).toMatchObject([
        { type: 'dog', operation: 'create', name: 'Juno', breed: 'Whippet' },
    ]);
});

test('preferences survive a restart', async () => {
    const phone = await openTestStore();
    await phone.store.preferences.update({ selectedDogId: 'dog-1' });

    const { store } = await phone.restart();

    expect(store.preferences.getSnapshot()).toMatchObject({ selectedDogId: 'dog-1', sensorIdByTreadmillId: {} });
});
