import { decodeSamples } from '../../domain/session/sampleCodec.js';
import { omitFields } from '../../utils/objectFields.js';
import { listPendingWrites, overlayPendingWrites } from './applyWrites.js';
import { isLiveRecord } from './recordTypes.js';
import { getMonthKey, getMonthRange } from './sessionMonths.js';

const compareNewestFirst = (left, right) => right.startedAt - left.startedAt || (left.id < right.id ? -1 : 1);
const withoutSamples = (session) => ('samples' in session ? omitFields(session, ['samples']) : session);

/** Reads sessions as the user sees them. Each query reads only the months that it needs. */
export function createSessionQueries({ sessionTables, getOutboxSnapshot }) {
    /** Resolves to `{ monthKey, serverCount, pendingWrites }` for each of the dog's months, newest first. */
    async function listMonths(dogId) {
        const { countsByMonth } = await sessionTables.readIndex(dogId);
        const months = new Map(
            Object.entries(countsByMonth).map(([monthKey, serverCount]) => [
                monthKey,
                { monthKey, serverCount, pendingWrites: [] },
            ]),
        );
        const isDogSessionWrite = (write) => write.type === 'session' && write.parentId === dogId;
        for (const pendingWrite of listPendingWrites(getOutboxSnapshot(), isDogSessionWrite)) {
            const monthKey = getMonthKey(pendingWrite.write.subject.startedAt);
            if (!months.has(monthKey)) {
                months.set(monthKey, { monthKey, serverCount: 0, pendingWrites: [] });
            }
            months.get(monthKey).pendingWrites.push(pendingWrite);
        }
        return [...months.values()].sort((left, right) => (left.monthKey < right.monthKey ? 1 : -1));
    }

    async function readMonthRecords(dogId, { monthKey, pendingWrites }) {
        return overlayPendingWrites('session', await sessionTables.readMonth(dogId, monthKey), pendingWrites);
    }

    async function readMonthSessions(dogId, month) {
        const records = await readMonthRecords(dogId, month);
        return records.filter(isLiveRecord).map(withoutSamples).sort(compareNewestFirst);
    }

    return {
        /** Resolves to the session or its tombstone, or undefined. */
        async findSession({ id, dogId, startedAt }) {
            const month = (await listMonths(dogId)).find(({ monthKey }) => monthKey === getMonthKey(startedAt));
            return month && (await readMonthRecords(dogId, month)).find((record) => record.id === id);
        },

        /** Resolves to `{ monthKey, count, fromMillis, toMillis }` for each UTC month with sessions, newest first. */
        async getSessionMonths(dogId) {
            const months = [];
            for (const month of await listMonths(dogId)) {
                const { monthKey, serverCount, pendingWrites } = month;
                const count = pendingWrites.length > 0 ? (await readMonthSessions(dogId, month)).length : serverCount;
                if (count > 0) {
                    months.push({ monthKey, count, ...getMonthRange(monthKey) });
                }
            }
            return months;
        },

        /** Resolves to the summaries with `fromMillis <= startedAt < toMillis`, newest first. */
        async loadSessions({ dogId, fromMillis = -Infinity, toMillis = Infinity }) {
            const sessions = [];
            for (const month of await listMonths(dogId)) {
                const monthRange = getMonthRange(month.monthKey);
                if (monthRange.fromMillis < toMillis && monthRange.toMillis > fromMillis) {
                    sessions.push(...(await readMonthSessions(dogId, month)));
                }
            }
            return sessions.filter(({ startedAt }) => startedAt >= fromMillis && startedAt < toMillis);
        },

        async loadRecentSessions(dogId, count) {
            const sessions = [];
            for (const month of await listMonths(dogId)) {
                if (sessions.length >= count) {
                    break;
                }
                sessions.push(...(await readMonthSessions(dogId, month)));
            }
            return sessions.slice(0, count);
        },

        /** Resolves to null if the phone does not hold the session. */
        async loadSamples(sessionId) {
            const [pendingCreate] = listPendingWrites(
                getOutboxSnapshot(),
                (write) => write.type === 'session' && write.id === sessionId && write.operation === 'create',
            );
            const encodedSamples =
                pendingCreate?.write.fields.samples ?? (await sessionTables.readEncodedSamples(sessionId));
            return encodedSamples === null ? null : decodeSamples(encodedSamples);
        },
    };
}
