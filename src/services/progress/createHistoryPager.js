import { startOfDay } from 'date-fns/startOfDay';

import { getWeekRange } from '../../domain/progress/weeks.js';
import { sumField } from '../../utils/sumField.js';

const FIRST_PAGE_SESSION_COUNT = 20;

async function loadSessionsOfDogs(store, dogIds, range) {
    const sessionsByDog = await Promise.all(dogIds.map((dogId) => store.loadSessions({ dogId, ...range })));
    return sessionsByDog.flat().sort((first, second) => second.startedAt - first.startedAt);
}

/** Returns the start of the newest run of `months` that holds `sessionCount` sessions, or all of them if fewer. */
function findPageStartMillis(months, sessionCount) {
    let remainingCount = sessionCount;
    const lastMonth = months.find((month) => {
        remainingCount -= month.count;
        return remainingCount <= 0;
    });
    return lastMonth?.fromMillis ?? -Infinity;
}

async function loadNewestSessions(store, dogIds, sessionCount) {
    const monthsByDog = await Promise.all(dogIds.map((dogId) => store.getSessionMonths(dogId)));
    const months = monthsByDog.flat().sort((first, second) => second.fromMillis - first.fromMillis);
    const fromMillis = findPageStartMillis(months, sessionCount);
    const sessions = await loadSessionsOfDogs(store, dogIds, { fromMillis });

    // Stored months are UTC months, so the oldest local day can begin in the previous one. Its total needs all of it.
    const oldestDayMillis = sessions.length > 0 ? startOfDay(sessions.at(-1).startedAt).getTime() : Infinity;
    if (oldestDayMillis < fromMillis) {
        const dayRemainder = { fromMillis: oldestDayMillis, toMillis: fromMillis };
        sessions.push(...(await loadSessionsOfDogs(store, dogIds, dayRemainder)));
    }
    return { sessions, totalCount: sumField(months, 'count') };
}

/**
 * Pages through the sessions of `dogIds`, newest first, or holds those of one week when `weekStartDate` is given.
 * `loadHistory(store)` resolves to `{ sessions, totalCount }`; after `requestNextPage()` it resolves to more.
 */
export function createHistoryPager({ dogIds, weekStartDate }) {
    let requestedCount = FIRST_PAGE_SESSION_COUNT;
    let loadedCount = 0;

    return {
        async loadHistory(store) {
            if (weekStartDate) {
                const sessions = await loadSessionsOfDogs(store, dogIds, getWeekRange(weekStartDate));
                return { sessions, totalCount: sessions.length };
            }
            const history = await loadNewestSessions(store, dogIds, requestedCount);
            loadedCount = history.sessions.length;
            return history;
        },

        // Each load reads every page again, so doubling keeps the total work linear in the sessions shown.
        requestNextPage() {
            requestedCount = Math.max(requestedCount, loadedCount * 2);
        },
    };
}
