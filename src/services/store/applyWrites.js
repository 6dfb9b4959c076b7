import { createTombstone } from '../../../functions/shared/records.js';
import { isDeepEqual } from '../../utils/isDeepEqual.js';
import { filterFields } from '../../utils/objectFields.js';
import { isLiveRecord, RECORD_TYPES, supersedesRecord } from './recordTypes.js';

/** Returns the fields of an edit that the newer `record` left at the values that the edit started from. */
export function getUncontestedFields(write, record) {
    return filterFields(write.fields, (name) => isDeepEqual(record[name], write.previousFields[name]));
}

function getWrittenRecord(record, write) {
    const { operation, type, id, subject, fields, updatedAt } = write;
    if (operation === 'create') {
        return { id, ...fields, updatedAt, deletedAt: null };
    }
    if (operation === 'delete') {
        return { id, ...createTombstone(type, subject, updatedAt) };
    }
    if (!isLiveRecord(record)) {
        return undefined;
    }
    return record.updatedAt < updatedAt
        ? { ...record, ...fields, updatedAt }
        : { ...record, ...getUncontestedFields(write, record) };
}

/** Returns what `record`, which may be undefined, becomes once the server has resolved `write`. */
export function applyWrite(record, write) {
    const writtenRecord = getWrittenRecord(record, write);
    return writtenRecord && supersedesRecord(write.type, writtenRecord, record) ? writtenRecord : record;
}

/** Returns `{ write, syncState }` for each unacknowledged write that `isIncluded` accepts, oldest first. */
export function listPendingWrites({ items, uploadingSequence }, isIncluded) {
    return items.flatMap(({ sequence, writes, failureReason }) => {
        const waitingState = sequence === uploadingSequence ? 'uploading' : 'local';
        return writes
            .filter(isIncluded)
            .map((write) => ({ write, syncState: failureReason ? 'failed' : waitingState }));
    });
}

/** Returns the records that the user sees, tombstones included: the server's, with the pending writes applied. */
export function overlayPendingWrites(type, serverRecords, pendingWrites) {
    const recordsById = new Map(serverRecords.map((record) => [record.id, record]));
    const syncStatesById = new Map();
    for (const { write, syncState } of pendingWrites) {
        const record = applyWrite(recordsById.get(write.id), write);
        if (record) {
            recordsById.set(write.id, record);
            // The oldest write decides the state, because later writes to a record wait for it.
            syncStatesById.set(write.id, syncStatesById.get(write.id) ?? syncState);
        }
    }
    const records = [...recordsById.values()];
    return RECORD_TYPES[type].hasSyncState
        ? records.map((record) => ({ ...record, syncState: syncStatesById.get(record.id) ?? 'synced' }))
        : records;
}
