import { useRecords } from './useRecords.js';

/** Returns `{ status, record, retry }`. `record` is null while it loads, and if it does not exist. */
export function useRecord(type, id, parentId = null) {
    const { status, records, retry } = useRecords(type, parentId);
    return { status, record: records.find((record) => record.id === id) ?? null, retry };
}
