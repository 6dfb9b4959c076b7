import { listItemsLostWith } from '../store/outboxItems.js';
import { getRootReference } from '../store/recordTypes.js';

/**
 * Groups the failed items that share a reason and a dog or competition, since one action resolves them all.
 * Returns `{ key, failureReason, name, sequences, items }` per group. `sequences` are those of the failed items, and
 * `items` adds the items that cannot upload without them.
 */
export function groupFailedItems(items) {
    const groupsByKey = new Map();
    for (const { sequence, failureReason, writes } of items.filter((item) => item.failureReason)) {
        const [write] = writes;
        const key = `${failureReason}/${getRootReference(write)?.id}`;
        const name = write.parentId ? write.parentName : (write.subject.name ?? null);
        if (!groupsByKey.has(key)) {
            groupsByKey.set(key, { key, failureReason, name, sequences: [] });
        }
        groupsByKey.get(key).sequences.push(sequence);
    }
    return [...groupsByKey.values()].map((group) => ({ ...group, items: listItemsLostWith(items, group.sequences) }));
}
