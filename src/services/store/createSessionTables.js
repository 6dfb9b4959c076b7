import { omitFields } from '../../utils/objectFields.js';
import { isPlainObject } from './createAccountStorage.js';
import { openRecordTable } from './openRecordTable.js';
import { isLiveRecord, supersedesRecord } from './recordTypes.js';
import { getMonthKey, getMonthRange } from './sessionMonths.js';
import { getSamplesKey, getSessionIndexKey, getSessionMonthKey } from './storeKeys.js';

const EMPTY_INDEX = { hideBeforeAt: null, countsByMonth: {} };

const isIndex = (value) => Boolean(value.countsByMonth) && isPlainObject(value.countsByMonth);
const toSamplesKey = (session) => getSamplesKey(session.id);

/**
 * Stores the sessions that the server has confirmed: summaries per dog and month, samples per session, and per dog
 * an index of its months. Nothing is cached, so memory does not grow with the history. Each operation is
 * idempotent, and its caller repeats it after a kill.
 */
export function createSessionTables({ accountStorage, onSessionsChanged }) {
    const openMonth = (dogId, monthKey) => openRecordTable(accountStorage, getSessionMonthKey(dogId, monthKey));
    const countSessions = (table) => table.getRecords().filter(isLiveRecord).length;

    async function readIndex(dogId) {
        return (await accountStorage.readValue(getSessionIndexKey(dogId), isIndex)) ?? EMPTY_INDEX;
    }

    async function putMonthSessions(table, sessions) {
        const storedById = table.getRecordsById();
        const newerSessions = sessions.filter((session) =>
            supersedesRecord('session', session, storedById.get(session.id)),
        );
        // Samples are written first, so that no summary exists without them. An acknowledged note carries none.
        const sessionsWithSamples = newerSessions.filter((session) => 'samples' in session);
        await accountStorage.writeValues(
            sessionsWithSamples.map((session) => [toSamplesKey(session), session.samples]),
        );
        const hasChanged = await table.putRecords(newerSessions.map((session) => omitFields(session, ['samples'])));
        await accountStorage.removeValues(newerSessions.filter((session) => session.deletedAt).map(toSamplesKey));
        return hasChanged;
    }

    async function removeMonthSessions(dogId, monthKey, beforeMillis) {
        const table = await openMonth(dogId, monthKey);
        const isRemoved = (session) => session.startedAt < beforeMillis;
        await accountStorage.removeValues(table.getRecords().filter(isRemoved).map(toSamplesKey));
        await table.removeRecords(isRemoved);
        return countSessions(table);
    }

    /** Removes the sessions that started before `hideBeforeAt`, and ignores such sessions from then on. */
    async function setHideBeforeAt(dogId, hideBeforeAt) {
        const countsByMonth = { ...(await readIndex(dogId)).countsByMonth };
        for (const monthKey of Object.keys(countsByMonth)) {
            if (hideBeforeAt !== null && getMonthRange(monthKey).fromMillis < hideBeforeAt) {
                countsByMonth[monthKey] = await removeMonthSessions(dogId, monthKey, hideBeforeAt);
            }
        }
        await accountStorage.writeValue(getSessionIndexKey(dogId), { hideBeforeAt, countsByMonth });
        onSessionsChanged(dogId);
    }

    return {
        readIndex,
        setHideBeforeAt,

        /** Resolves to the month's summaries and tombstones. */
        readMonth: async (dogId, monthKey) => (await openMonth(dogId, monthKey)).getRecords(),

        readEncodedSamples: (sessionId) =>
            accountStorage.readValue(getSamplesKey(sessionId), (value) => typeof value === 'string'),

        async putServerSessions(dogId, sessions) {
            let index = await readIndex(dogId);
            const visibleSessions = sessions.filter((session) => session.startedAt >= (index.hideBeforeAt ?? 0));
            const monthKeys = visibleSessions.map((session) => getMonthKey(session.startedAt));
            let hasChanged = false;
            for (const monthKey of new Set(monthKeys)) {
                const table = await openMonth(dogId, monthKey);
                const monthSessions = visibleSessions.filter((_, position) => monthKeys[position] === monthKey);
                hasChanged = (await putMonthSessions(table, monthSessions)) || hasChanged;
                const sessionCount = countSessions(table);
                if (index.countsByMonth[monthKey] !== sessionCount) {
                    index = { ...index, countsByMonth: { ...index.countsByMonth, [monthKey]: sessionCount } };
                    await accountStorage.writeValue(getSessionIndexKey(dogId), index);
                    hasChanged = true;
                }
            }
            if (hasChanged) {
                onSessionsChanged(dogId);
            }
        },

        /** Resolves to the samples keys of all the dog's sessions, which lie outside the dog's key prefix. */
        async listSamplesKeys(dogId) {
            const samplesKeys = [];
            for (const monthKey of Object.keys((await readIndex(dogId)).countsByMonth)) {
                samplesKeys.push(...(await openMonth(dogId, monthKey)).getRecords().map(toSamplesKey));
            }
            return samplesKeys;
        },
    };
}
