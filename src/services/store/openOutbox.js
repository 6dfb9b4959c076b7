import { createObservable } from '../../utils/createObservable.js';
import { getOutboxItemKey, OUTBOX_INDEX_KEY } from './storeKeys.js';

const isIndex = (value) => Array.isArray(value) && value.every(Number.isInteger);
const isItem = (value) => Array.isArray(value.writes);

/**
 * Opens the ordered list of changes that the server has not acknowledged. An item is
 * `{ sequence, writes, failureReason }`; its writes upload atomically. The index key decides which items exist,
 * so adding or removing any number of items is atomic too.
 */
export async function openOutbox(accountStorage, onItemsChanged) {
    const sequences = (await accountStorage.readValue(OUTBOX_INDEX_KEY, isIndex)) ?? [];
    const storedItems = await accountStorage.readValues(sequences.map(getOutboxItemKey), isItem);
    if (storedItems.includes(null)) {
        throw new Error(`Outbox item ${sequences[storedItems.indexOf(null)]} is indexed but not stored`);
    }

    const observable = createObservable({ items: storedItems, uploadingSequence: null });
    const getItems = () => observable.getSnapshot().items;
    let nextSequence = (sequences.at(-1) ?? 0) + 1;

    function publishChanges(changes, changedItems) {
        observable.updateSnapshot(changes);
        onItemsChanged(changedItems);
    }

    function writeItems(items) {
        return accountStorage.writeValues(items.map((item) => [getOutboxItemKey(item.sequence), item]));
    }

    function writeIndex(items) {
        return accountStorage.writeValue(
            OUTBOX_INDEX_KEY,
            items.map((item) => item.sequence),
        );
    }

    return {
        subscribe: observable.subscribe,
        getSnapshot: observable.getSnapshot,
        getItems,

        /** Appends one item for each array of writes. */
        async appendItems(writeGroups) {
            const addedItems = writeGroups.map((writes) => ({ sequence: nextSequence++, writes, failureReason: null }));
            const items = [...getItems(), ...addedItems];
            await writeItems(addedItems);
            await writeIndex(items);
            publishChanges({ items }, addedItems);
        },

        async updateItem(sequence, changes) {
            const previousItem = getItems().find((item) => item.sequence === sequence);
            if (previousItem) {
                const updatedItem = { ...previousItem, ...changes };
                await writeItems([updatedItem]);
                const items = getItems().map((item) => (item === previousItem ? updatedItem : item));
                publishChanges({ items }, [previousItem]);
            }
        },

        async removeItems(isRemoved) {
            const removedItems = getItems().filter(isRemoved);
            if (removedItems.length > 0) {
                const items = getItems().filter((item) => !isRemoved(item));
                await writeIndex(items);
                publishChanges({ items }, removedItems);
                await accountStorage.removeValues(removedItems.map((item) => getOutboxItemKey(item.sequence)));
            }
        },

        /** Marks the item in flight, or none with null. The mark is not stored. */
        setUploadingSequence(sequence) {
            const changedSequences = [observable.getSnapshot().uploadingSequence, sequence];
            const changedItems = getItems().filter((item) => changedSequences.includes(item.sequence));
            publishChanges({ uploadingSequence: sequence }, changedItems);
        },
    };
}
