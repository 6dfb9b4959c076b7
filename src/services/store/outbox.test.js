import { addDog, addSession } from '../../../tests/support/fixtures.js';
import { acknowledgeAllItems, openTestStore } from '../../../tests/support/testStore.js';
import { findNextItem } from './outboxItems.js';

const getItems = (store) => store.outbox.getSnapshot().items;
const getNextWrite = (store) => findNextItem(getItems(store))?.writes[0];

async function failLastItem(store) {
    const { sequence } = getItems(store).at(-1);
    await store.outbox.failItem(sequence, 'refused');
    return sequence;
}

async function openStoreWithSyncedDog() {
    const phone = await openTestStore();
    const dog = await addDog(phone);
    await acknowledgeAllItems(phone.store);
    return { ...phone, dog };
}

describe('a failed item', () => {
    test('is still failed after a restart', async () => {
        const phone = await openStoreWithSyncedDog();
        const session = await addSession(phone, phone.dog);
        await failLastItem(phone.store);

        const { store } = await phone.restart();

        expect((await store.findSession(session)).syncState).toBe('failed');
    });

    test('that creates a dog holds its sessions, and lets another dog through', async () => {
        const phone = await openTestStore();
        const dog = await addDog(phone);
        await failLastItem(phone.store);
        await addSession(phone, dog);

        const otherDog = await addDog(phone);

        expect(getNextWrite(phone.store).id).toBe(otherDog.id);
    });

    test('that edits a dog holds its later edits, but not its sessions', async () => {
        const phone = await openStoreWithSyncedDog();
        await phone.store.saveRecord('dog', phone.dog, { name: 'Pip' });
        await failLastItem(phone.store);
        await phone.store.saveRecord('dog', phone.dog, { name: 'Rex' });

        const session = await addSession(phone, phone.dog);

        expect(getNextWrite(phone.store).id).toBe(session.id);
    });

    test('that creates a session holds its correction', async () => {
        const phone = await openStoreWithSyncedDog();
        const session = await addSession(phone, phone.dog);
        await failLastItem(phone.store);

        await phone.store.replaceSession(session, { ...session, id: 'corrected' }, [1000]);

        expect(getNextWrite(phone.store)).toBeUndefined();
    });

    test('is dropped when the deletion of its record is acknowledged', async () => {
        const phone = await openStoreWithSyncedDog();
        const session = await addSession(phone, phone.dog);
        await failLastItem(phone.store);
        await phone.store.deleteSession(session);

        await phone.store.outbox.acknowledgeItem(findNextItem(getItems(phone.store)).sequence);

        expect(getItems(phone.store)).toEqual([]);
    });

    test('that corrects a session still deletes the old one after the new one is deleted', async () => {
        const phone = await openStoreWithSyncedDog();
        const { store } = phone;
        const session = await addSession(phone, phone.dog);
        await acknowledgeAllItems(store);
        await store.replaceSession(session, { ...session, id: 'corrected' }, [1000]);
        await failLastItem(store);
        await store.deleteSession({ ...session, id: 'corrected' });

        await store.outbox.acknowledgeItem(findNextItem(getItems(store)).sequence);

        expect(getNextWrite(store)).toMatchObject({ operation: 'delete', id: session.id });
    });

    test('gets the corrected time when it is retried after the clock ran ahead', async () => {
        const phone = await openTestStore();
        phone.clock.jump(3 * 86_400_000);
        await addDog(phone);
        await failLastItem(phone.store);
        phone.clock.jump(-3 * 86_400_000);

        await phone.store.outbox.retryFailedItems();

        expect(getNextWrite(phone.store).updatedAt).toBe(phone.clock.now());
    });
});

describe('discarding', () => {
    test('a failed edit restores the server’s values', async () => {
        const { store, dog } = await openStoreWithSyncedDog();
        await store.saveRecord('dog', dog, { name: 'Pip' });

        await store.outbox.discardFailedItems([await failLastItem(store)]);

        expect(await store.loadRecords('dog')).toMatchObject([{ name: 'Juno' }]);
    });

    test('a failed dog discards its sessions and nothing else', async () => {
        const phone = await openTestStore();
        const dog = await addDog(phone);
        const sequence = await failLastItem(phone.store);
        await addSession(phone, dog);
        const otherDog = await addDog(phone);

        await phone.store.outbox.discardFailedItems([sequence]);

        expect(phone.store.listUnsentRecords()).toMatchObject([{ id: otherDog.id }]);
    });

    test('keeps an item that has been retried meanwhile', async () => {
        const phone = await openTestStore();
        await addDog(phone);
        const sequence = await failLastItem(phone.store);
        await phone.store.outbox.retryFailedItems();

        await phone.store.outbox.discardFailedItems([sequence]);

        expect(phone.store.getUnsentCount()).toBe(1);
    });
});
