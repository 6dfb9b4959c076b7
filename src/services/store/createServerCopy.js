import { isDeepEqual } from '../../utils/isDeepEqual.js';
import { applyWrite } from './applyWrites.js';
import { isPlainObject } from './createAccountStorage.js';
import { getChildTypes, isLiveRecord, RECORD_TYPES } from './recordTypes.js';
import { getMonthKey } from './sessionMonths.js';
import { getCursorKey, getParentPrefix, LAST_SYNC_KEY } from './storeKeys.js';

/** Maintains the phone's copy of what the server has confirmed. No operation here touches the outbox. */
export function createServerCopy({ accountStorage, collections, sessionTables, onSessionsChanged }) {
    async function readServerRecord({ type, id, parentId = null, subject }) {
        const records =
            type === 'session'
                ? await sessionTables.readMonth(parentId, getMonthKey(subject.startedAt))
                : await collections.readServerRecords(type, parentId);
        return records.find((record) => record.id === id);
    }

    /** An answer that was in flight during a purge must not bring the purged data back. */
    async function hasLiveParent(type, parentId) {
        const { parentType } = RECORD_TYPES[type];
        return !parentType || isLiveRecord(await readServerRecord({ type: parentType, id: parentId }));
    }

    /** Cursors go first: after a kill, a cursor without its records would skip them for good. */
    async function removeChildren(parentType, parentId) {
        const childTypes = getChildTypes(parentType);
        await accountStorage.removeValues(childTypes.map((type) => getCursorKey(type, parentId)));
        if (parentType === 'dog') {
            await accountStorage.removeValues(await sessionTables.listSamplesKeys(parentId));
        }
        await accountStorage.removeValues(await accountStorage.listKeys(getParentPrefix(parentType, parentId)));
        for (const type of childTypes) {
            await collections.reloadCollection(type, parentId);
        }
        if (parentType === 'dog') {
            onSessionsChanged(parentId);
        } else {
            await collections.removeServerRecords('competitionLock', null, (lock) => lock.id === parentId);
        }
    }

    /** Stores server records and tombstones. Live sessions carry base64 `samples`. */
    async function applyServerRecords(type, parentId, records) {
        if (records.length === 0 || !(await hasLiveParent(type, parentId))) {
            return;
        }
        for (const { id, deletedAt } of getChildTypes(type).length > 0 ? records : []) {
            if (deletedAt && isLiveRecord(await readServerRecord({ type, id }))) {
                await removeChildren(type, id);
            }
        }
        await (type === 'session'
            ? sessionTables.putServerSessions(parentId, records)
            : collections.putServerRecords(type, parentId, records));
    }

    const readCursor = (type, parentId) => accountStorage.readValue(getCursorKey(type, parentId), isPlainObject);

    return {
        applyServerRecords,
        readServerRecord,
        readCursor,

        /** Resolves to the live records of a top-level type, without pending writes. */
        async listServerRecords(type) {
            return (await collections.readServerRecords(type, null)).filter(isLiveRecord);
        },

        readLastSyncedAt: () => accountStorage.readValue(LAST_SYNC_KEY, Number.isFinite),
        writeLastSyncedAt: (millis) => accountStorage.writeValue(LAST_SYNC_KEY, millis),

        /** Stores a page, then its cursor. Resolves to false, storing nothing, if a purge has made the page obsolete. */
        async applyServerPage({ type, parentId = null, hideBeforeAt }, { records, previousCursor, cursor }) {
            const isCurrent =
                isDeepEqual(await readCursor(type, parentId), previousCursor) &&
                (type !== 'session' || (await sessionTables.readIndex(parentId)).hideBeforeAt === hideBeforeAt);
            if (!isCurrent || !(await hasLiveParent(type, parentId))) {
                return false;
            }
            await applyServerRecords(type, parentId, records);
            if (!isDeepEqual(cursor, previousCursor)) {
                await accountStorage.writeValue(getCursorKey(type, parentId), cursor);
            }
            return true;
        },

        async applyAcknowledgedWrite(write) {
            const record = applyWrite(await readServerRecord(write), write);
            await applyServerRecords(write.type, write.parentId, record ? [record] : []);
        },

        async replaceShares(shares) {
            const shareIds = new Set(shares.map((share) => share.id));
            await collections.putServerRecords('share', null, shares);
            await collections.removeServerRecords('share', null, (share) => !shareIds.has(share.id));
        },

        /** Removes a dog or competition with everything under it. The record goes last, so a kill repeats the purge. */
        async purgeRecord(type, id) {
            await removeChildren(type, id);
            await collections.removeServerRecords(type, null, (record) => record.id === id);
        },

        /** When the bound has moved, purges the hidden sessions and restarts the dog's session download. */
        async applyHideBeforeAt(dogId, hideBeforeAt) {
            const index = await sessionTables.readIndex(dogId);
            if (index.hideBeforeAt !== hideBeforeAt && (await hasLiveParent('session', dogId))) {
                await accountStorage.removeValues([getCursorKey('session', dogId)]);
                await sessionTables.setHideBeforeAt(dogId, hideBeforeAt);
            }
        },
    };
}
