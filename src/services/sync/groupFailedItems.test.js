import { addDog, addSession } from '../../../tests/support/fixtures.js';
import { acknowledgeAllItems, openTestStore } from '../../../tests/support/testStore.js';
import { groupFailedItems } from './groupFailedItems.js';

const getItems = ({ store }) => store.outbox.getSnapshot().items;
const failLastItem = (phone, reason) => phone.store.outbox.failItem(getItems(phone).at(-1).sequence, reason);

test('groups failed items by dog', async () => {
    const phone = await openTestStore();
    const dogs = [await addDog(phone), await addDog(phone, { name: 'Pip' })];
    await acknowledgeAllItems(phone.store);
    for (const dog of [...dogs, dogs[0]]) {
        await addSession(phone, dog);
        await failLastItem(phone, 'no-access');
    }

    const groups = groupFailedItems(getItems(phone));

    expect(groups.map(({ name, items }) => [name, items.length])).toEqual([
        ['Juno', 2],
        ['Pip', 1],
    ]);
});

test('includes the items that discarding the group would lose', async () => {
    const phone = await openTestStore();
    const dog = await addDog(phone);
    await failLastItem(phone, 'refused');
    await addSession(phone, dog);

    expect(groupFailedItems(getItems(phone))).toMatchObject([{ sequences: [1], items: getItems(phone) }]);
});
