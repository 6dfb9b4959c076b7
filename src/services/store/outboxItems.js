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

/** Returns the items with `sequences`, and every later item that needs a record which one of the returned creates. */
export function listItemsLostWith(items, sequences) {
    const lostItems = [];
    const lostCreates = [];
    const needsLostRecord = (write) => lostCreates.some((create) => dependsOnRecord(write, create));
    const isNewRecord = (write) => write.operation === 'create' && !RECORD_TYPES[write.type].isReplacedWhole;
    for (const item of items) {
        if (sequences.includes(item.sequence) || item.writes.some(needsLostRecord)) {
            lostItems.push(item);
            lostCreates.push(...item.writes.filter(isNewRecord));
        }
    }
    return lostItems;
}

/** Returns the oldest item that has not failed and does not wait behind a failed one. */
export function findNextItem(items) {
    const heldSequences = findHeldSequences(items);
    return items.find((item) => !item.failureReason && !heldSequences.has(item.sequence));
}

/**
 * Returns `{ type, parentId, parentName, id, operation, ...fields }` for each record that `items` change. A record that they
 * create is whole, and an edited one holds only its edited fields.
 */
export function listUnsentRecords(items) {
    const recordsByKey = new Map();
    for (const write of items.flatMap((item) => item.writes)) {
        const { type, parentId, parentName, id, operation, fields, updatedAt } = write;
        const key = getWriteKey(write);
        const unsentRecord = recordsByKey.get(key);
        recordsByKey.set(
            key,
            operation === 'edit'
                ? { type, parentId, parentName, id, operation, ...unsentRecord, ...fields, updatedAt }
                : { type, parentId, parentName, operation, ...applyWrite(undefined, write) },
        );
    }
    return [...recordsByKey.values()];
}
