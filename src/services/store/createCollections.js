import { createObservable } from '../../utils/createObservable.js';
import { isDeepEqual } from '../../utils/isDeepEqual.js';
import { listPendingWrites, overlayPendingWrites } from './applyWrites.js';
import { openRecordTable } from './openRecordTable.js';
import { isLiveRecord, supersedesRecord } from './recordTypes.js';
import { getTableKey } from './storeKeys.js';

const NO_RECORDS = Object.freeze([]);

/** Holds every record type except sessions. A collection stays in memory from its first use on. */
export function createCollections({ accountStorage, getOutboxSnapshot }) {
    const entriesByKey = new Map();

    function getEntry(type, parentId) {
        const key = getTableKey(type, parentId);
        if (!entriesByKey.has(key)) {
            const observable = createObservable({ status: 'loading', records: NO_RECORDS });
            entriesByKey.set(key, { key, observable, table: null, recordsById: new Map() });
        }
        return entriesByKey.get(key);
    }

    const findLoadedTable = (type, parentId) => entriesByKey.get(getTableKey(type, parentId))?.table;

    /** Recomputes a loaded collection, and notifies its subscribers if what they see has changed. */
    function publishCollection(type, parentId) {
        const table = findLoadedTable(type, parentId);
        if (!table) {
            return;
        }
        const entry = getEntry(type, parentId);
        const pendingWrites = listPendingWrites(
            getOutboxSnapshot(),
            (write) => write.type === type && write.parentId === parentId,
        );
        // An unchanged record keeps its identity, so memoized rows and forms do not render again.
        const allRecords = overlayPendingWrites(type, table.getRecords(), pendingWrites).map((record) => {
            const previousRecord = entry.recordsById.get(record.id);
            return record === previousRecord || isDeepEqual(record, previousRecord) ? previousRecord : record;
        });
        entry.recordsById = new Map(allRecords.map((record) => [record.id, record]));

        const records = allRecords.filter(isLiveRecord);
        const { status, records: previousRecords } = entry.observable.getSnapshot();
        const isUnchanged =
            records.length === previousRecords.length &&
            records.every((record, index) => record === previousRecords[index]);
        if (status !== 'ready' || !isUnchanged) {
            entry.observable.setSnapshot({ status: 'ready', records });
        }
    }

    async function openTable(type, parentId) {
        return findLoadedTable(type, parentId) ?? openRecordTable(accountStorage, getTableKey(type, parentId));
    }

    async function updateTable(type, parentId, update) {
        const table = await openTable(type, parentId);
        if (await update(table)) {
            publishCollection(type, parentId);
        }
    }

    return {
        publishCollection,
        hasEntry: (type, parentId) => entriesByKey.has(getTableKey(type, parentId)),
        getObservable: (type, parentId) => getEntry(type, parentId).observable,

        /** Returns the record or its tombstone, with pending writes applied. The collection must be loaded. */
        findRecord: ({ type, id, parentId }) => getEntry(type, parentId).recordsById.get(id),

        async loadCollection(type, parentId) {
            const entry = getEntry(type, parentId);
            if (!entry.table) {
                try {
                    entry.table = await openRecordTable(accountStorage, entry.key);
                } catch (error) {
                    entry.observable.setSnapshot({ status: 'error', records: NO_RECORDS });
                    throw error;
                }
                publishCollection(type, parentId);
            }
            return entry.observable.getSnapshot().records;
        },

        /** Resolves to the records and tombstones as the server last confirmed them. */
        async readServerRecords(type, parentId) {
            return (await openTable(type, parentId)).getRecords();
        },

        putServerRecords(type, parentId, records) {
            return updateTable(type, parentId, (table) => {
                const storedById = table.getRecordsById();
                return table.putRecords(
                    records.filter((record) => supersedesRecord(type, record, storedById.get(record.id))),
                );
            });
        },

        removeServerRecords(type, parentId, isRemoved) {
            return updateTable(type, parentId, (table) => table.removeRecords(isRemoved));
        },

        /** Reads a loaded collection again, after its keys have been removed. */
        async reloadCollection(type, parentId) {
            if (findLoadedTable(type, parentId)) {
                const entry = getEntry(type, parentId);
                entry.table = await openRecordTable(accountStorage, entry.key);
                publishCollection(type, parentId);
            }
        },
    };
}
