import { decodeSamples } from '../../domain/session/sampleCodec.js';
import { omitFields } from '../../utils/objectFields.js';
import { listPendingWrites, overlayPendingWrites } from './applyWrites.js';
import { isLiveRecord } from './recordTypes.js';
import { createMonthFilter, getMonthKey, getMonthRange } from './sessionMonths.js';

const compareNewestFirst = (left, right) => right.startedAt - left.startedAt || (left.id < right.id ? -1 : 1);
const omitSamples = (session) => ('samples' in session ? omitFields(session, ['samples']) : session);

/** Reads sessions as the user sees them. Each query reads only the months that it needs. */
export function createSessionQueries({ sessionTables, getOutboxSnapshot }) {
    /** Resolves to `{ monthKey, serverCount, pendingWrites }` for each month that `isIncluded` accepts, newest first. */
    async function listMonths(dogId, isIncluded = () => true) {
        const { countsByMonth } = await sessionTables.readIndex(dogId);
        const isDogSessionWrite = (write) => write.type === 'session' && write.parentId === dogId;
        const pendingWrites = listPendingWrites(getOutboxSnapshot(), isDogSessionWrite);
        const pendingMonthKeys = pendingWrites.map(({ write }) => getMonthKey(write.subject.startedAt));

        return [...new Set([...Object.keys(countsByMonth), ...pendingMonthKeys])]
            .filter(isIncluded)
            .sort()
            .reverse()
            .map((monthKey) => ({
                monthKey,
                serverCount: countsByMonth[monthKey] ?? 0,
                pendingWrites: pendingWrites.filter((_, index) => pendingMonthKeys[index] === monthKey),
            }));
    }

    async function readMonthRecords(dogId, { monthKey, pendingWrites }) {
        return overlayPendingWrites('session', await sessionTables.readMonth(dogId, monthKey), pendingWrites);
    }

    async function readMonthSessions(dogId, month) {
        const records = await readMonthRecords(dogId, month);
        return records.filter(isLiveRecord).map(omitSamples).sort(compareNewestFirst);
    }

    return {
        /** Resolves to the session or its tombstone, or undefined. */
        async findSession({ id, dogId, startedAt }) {
            const sessionMonthKey = getMonthKey(startedAt);
            const [month] = await listMonths(dogId, (monthKey) => monthKey === sessionMonthKey);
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
            for (const month of await listMonths(dogId, createMonthFilter(fromMillis, toMillis))) {
                sessions.push(...(await readMonthSessions(dogId, month)));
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
