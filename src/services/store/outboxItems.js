import { applyWrite } from './applyWrites.js';
import { RECORD_TYPES } from './recordTypes.js';

const getRecordKey = (type, id, parentId = null) => `${type}/${parentId}/${id}`;
const getWriteKey = ({ type, id, parentId }) => getRecordKey(type, id, parentId);

/** Returns the keys of the records that must exist on the server before `write` makes sense there. */
function getRequiredKeys({ type, parentId, subject }) {
    const { parentType } = RECORD_TYPES[type];
    return [
        ...(parentType ? [getRecordKey(parentType, parentId)] : []),
        ...(type === 'run' ? [getRecordKey('entrant', subject.entrantId, parentId)] : []),
    ];
}

/**
 * Returns the sequences of the items that wait behind a failed item: later writes to the same record, and writes
 * that need a record which it creates. A lone deletion never waits, because it supersedes what failed.
 */
export function findHeldSequences(items) {
    const heldSequences = new Set();
    const blockedKeys = new Set();
    const uncreatedKeys = new Set();
    const isBlocked = (write) =>
        getRequiredKeys(write).some((key) => uncreatedKeys.has(key)) ||
        (write.operation !== 'delete' && blockedKeys.has(getWriteKey(write)));
    const isUncreated = (write) => uncreatedKeys.has(getWriteKey(write));

    for (const { sequence, writes, failureReason } of items) {
        const isHeld =
            blockedKeys.size > 0 && (writes.some(isBlocked) || (writes.length > 1 && writes.some(isUncreated)));
        if (isHeld && !failureReason) {
            heldSequences.add(sequence);
        }
        for (const write of isHeld || failureReason ? writes : []) {
            blockedKeys.add(getWriteKey(write));
            if (write.operation === 'create') {
                uncreatedKeys.add(getWriteKey(write));
            }
        }
    }
    return heldSequences;
}

/** Returns whether `write` targets the record of `reference`, or a record that cannot exist without it. */
export function dependsOnRecord(write, reference) {
    return [getWriteKey(write), ...getRequiredKeys(write)].includes(getWriteKey(reference));
}

/** Returns `items[0]` and every later item that cannot upload without a record which one of them creates. */
export function listItemsLostWith([item, ...laterItems]) {
    const lostItems = [item];
    const getCreates = ({ writes }) => writes.filter((write) => write.operation === 'create');
    const lostCreates = getCreates(item).filter((write) => !RECORD_TYPES[write.type].isReplacedWhole);
    for (const laterItem of laterItems) {
        if (laterItem.writes.some((write) => lostCreates.some((create) => dependsOnRecord(write, create)))) {
            lostItems.push(laterItem);
            lostCreates.push(...getCreates(laterItem));
        }
    }
    return lostItems;
}

/**
 * Returns `{ type, parentId, id, operation, ...fields }` for each record that `items` change. A record that they
 * create is whole, and an edited one holds only its edited fields.
 */
export function listUnsentRecords(items) {
    const recordsByKey = new Map();
    for (const write of items.flatMap((item) => item.writes)) {
        const { type, parentId, id, operation, fields, updatedAt } = write;
        const key = getWriteKey(write);
        const unsentRecord = recordsByKey.get(key);
        recordsByKey.set(
            key,
            operation === 'edit'
                ? { type, parentId, id, operation, ...unsentRecord, ...fields, updatedAt }
                : { type, parentId, operation, ...applyWrite(undefined, write) },
        );
    }
    return [...recordsByKey.values()];
}
