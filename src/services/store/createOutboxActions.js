import { dependsOnRecord, findHeldSequences, listItemsLostWith } from './outboxItems.js';

/** Creates the operations that resolve an outbox item, for the uploader and the sync screen. */
export function createOutboxActions({ outbox, serverCopy, clock }) {
    const findItem = (sequence) => outbox.getItems().find((item) => item.sequence === sequence);

    /** Earlier items are still in the outbox only if they failed or are held, and a deletion makes them pointless. */
    async function dropWritesSupersededBy(deletion, sequence) {
        const isSuperseded = (write) => dependsOnRecord(write, deletion);
        const earlierItems = outbox.getItems().filter((item) => item.sequence < sequence);
        for (const { sequence: earlierSequence, writes } of earlierItems) {
            // A correction keeps its tombstone when its new session is deleted, so the old one does not reappear.
            if (writes.length > 1 && isSuperseded(writes[0]) && !isSuperseded(writes[1])) {
                await outbox.updateItem(earlierSequence, { writes: writes.slice(1), failureReason: null });
            }
        }
        await outbox.removeItems((item) => item.sequence < sequence && item.writes.every(isSuperseded));
    }

    /** Removes items and the later items that need a record which they create. */
    async function discardItems(sequences) {
        const lostItems = new Set(listItemsLostWith(outbox.getItems(), sequences));
        await outbox.removeItems((item) => lostItems.has(item));
    }

    return {
        discardItems,

        /** Records that the server accepted the item. After a kill in between, the item is simply sent again. */
        async acknowledgeItem(sequence) {
            for (const write of findItem(sequence)?.writes ?? []) {
                await serverCopy.applyAcknowledgedWrite(write);
                if (write.operation === 'delete') {
                    await dropWritesSupersededBy(write, sequence);
                }
            }
            await outbox.removeItems((item) => item.sequence === sequence);
        },

        /** Replaces the item's writes after a conflict, and removes the item if none remain. */
        rewriteItem(sequence, writes) {
            return writes.length > 0
                ? outbox.updateItem(sequence, { writes })
                : outbox.removeItems((item) => item.sequence === sequence);
        },

        failItem: (sequence, failureReason) => outbox.updateItem(sequence, { failureReason }),

        /**
         * An `updatedAt` from a clock that ran ahead is lowered, or the server would refuse it again. Held items
         * inherit such a value from the failed item, so theirs is lowered too.
         */
        async retryFailedItems(isRetried = () => true) {
            const nowMillis = Math.round(clock.now());
            const limitUpdatedAt = (write) => ({ ...write, updatedAt: Math.min(write.updatedAt, nowMillis) });
            const items = outbox.getItems();
            const heldSequences = findHeldSequences(items);
            const isHeldAndAhead = ({ sequence, writes }) =>
                heldSequences.has(sequence) && writes.some((write) => write.updatedAt > nowMillis);
            const retriedItems = items.filter((item) => item.failureReason && isRetried(item));
            for (const { sequence, writes } of [...items.filter(isHeldAndAhead), ...retriedItems]) {
                await outbox.updateItem(sequence, { writes: writes.map(limitUpdatedAt), failureReason: null });
            }
        },

        /** Keeps an item that has been retried since the user saw it fail. */
        discardFailedItems: (sequences) =>
            discardItems(sequences.filter((sequence) => findItem(sequence)?.failureReason)),
    };
}
