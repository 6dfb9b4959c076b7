import { string } from 'yup';

import { listExportSources } from './export/listExportSources.js';
import { toRecord } from './support/database.js';
import { defineCallable } from './support/defineCallable.js';

// A callable's response is capped at 10 MB, and the phone holds one page in memory.
const PAGE_BYTES = 4 * 1024 * 1024;

// The cursor is `sourceKey/lastId`. It only selects a position among the caller's own sources.
const requestShape = {
    cursor: string()
        .nullable()
        .matches(/^[^/]+(\/[^/]+)+$/)
        .max(4096),
};

function parseCursor(cursor) {
    if (!cursor) {
        return { sourceKey: '', lastId: null };
    }
    const separatorIndex = cursor.lastIndexOf('/');
    return { sourceKey: cursor.slice(0, separatorIndex), lastId: cursor.slice(separatorIndex + 1) };
}

async function* readRecords(sources, { sourceKey, lastId }) {
    for (const { key, type, parentId, readSnapshots, redactRecord } of sources.filter(({ key }) => key >= sourceKey)) {
        for await (const snapshot of readSnapshots(key === sourceKey ? lastId : null)) {
            const stored = toRecord(snapshot);
            const visibleFields = stored && !stored.deletedAt && redactRecord(stored);
            if (visibleFields) {
                yield {
                    record: { type, parentId, id: snapshot.id, ...visibleFields },
                    cursor: `${key}/${snapshot.id}`,
                };
            }
        }
    }
}

export const exportMyData = defineCallable(
    { requestShape, timeoutSeconds: 540, memory: '512MiB' },
    async (request, caller) => {
        const records = [];
        let byteCount = 0;
        for await (const { record, cursor } of readRecords(
            await listExportSources(caller),
            parseCursor(request.cursor),
        )) {
            records.push(record);
            byteCount += Buffer.byteLength(JSON.stringify(record));
            if (byteCount >= PAGE_BYTES) {
                return { records, nextCursor: cursor };
            }
        }
        return { records, nextCursor: null };
    },
);
