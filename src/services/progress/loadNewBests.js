import { findNewBests, findUnbeatenBests } from '../../domain/progress/personalBests.js';
import { getWeekRange, getWeekStartDate, shiftWeek } from '../../domain/progress/weeks.js';

const RECENT_WEEK_COUNT = 8;

/** Resolves to the kinds of best that `session` broke. Older months are read only if the recent weeks leave one open. */
export async function loadNewBests(store, session) {
    const { dogId, startedAt } = session;
    const { fromMillis } = getWeekRange(shiftWeek(getWeekStartDate(startedAt), -RECENT_WEEK_COUNT));
    const recentSessions = await store.loadSessions({ dogId, fromMillis, toMillis: startedAt });
    if (findUnbeatenBests(session, recentSessions).length === 0) {
        return [];
    }
    const olderSessions = await store.loadSessions({ dogId, toMillis: fromMillis });
    return findNewBests(session, recentSessions.concat(olderSessions));
}
