import { sumDistanceByWeek } from './weeklyTotals.js';
import { getWeekStartDate } from './weeks.js';

function findBestSession(sessions, field) {
    let best = null;
    for (const session of sessions) {
        const value = session[field] ?? 0;
        const bestValue = best?.[field] ?? 0;
        const isEarlierTie = best !== null && value === bestValue && session.startedAt < best.startedAt;
        if (value > bestValue || isEarlierTie) {
            best = session;
        }
    }
    return best && { value: best[field], session: best };
}

function findBiggestWeek(distanceByWeek) {
    let best = null;
    for (const weekStartDate of [...distanceByWeek.keys()].sort()) {
        const value = distanceByWeek.get(weekStartDate);
        if (value > (best?.value ?? 0)) {
            best = { value, weekStartDate };
        }
    }
    return best;
}

/**
 * Returns the four bests: `{ value, session }` for the first three and `{ value, weekStartDate }` for biggestWeek.
 * A best is null while nothing qualifies. A tie goes to the earlier holder.
 */
export function findPersonalBests(sessions, distanceByWeek = sumDistanceByWeek(sessions)) {
    return {
        longestDistance: findBestSession(sessions, 'distanceM'),
        longestSession: findBestSession(sessions, 'activeSec'),
        fastestMinute: findBestSession(sessions, 'best60Ms'),
        biggestWeek: findBiggestWeek(distanceByWeek),
    };
}

/**
 * Returns `{ kind, previousValue }` for each kind of best in which `session` exceeds everything in `sessions`
 * that started before it. `previousValue` is null when nothing earlier qualifies.
 */
export function findUnbeatenBests(session, sessions) {
    const earlierSessions = sessions.filter(({ startedAt }) => startedAt < session.startedAt);
    const weekStartDate = getWeekStartDate(session.startedAt);
    const distanceByEarlierWeek = sumDistanceByWeek(earlierSessions);
    const weekDistanceM = (distanceByEarlierWeek.get(weekStartDate) ?? 0) + session.distanceM;
    distanceByEarlierWeek.delete(weekStartDate);

    const previousBests = findPersonalBests(earlierSessions, distanceByEarlierWeek);
    const valueByKind = {
        longestDistance: session.distanceM,
        longestSession: session.activeSec,
        fastestMinute: session.best60Ms ?? 0,
        biggestWeek: weekDistanceM,
    };
    return Object.keys(valueByKind)
        .map((kind) => ({ kind, previousValue: previousBests[kind]?.value ?? null }))
        .filter(({ kind, previousValue }) => valueByKind[kind] > (previousValue ?? 0));
}

/** Returns the kinds of best that `session` broke. A first value breaks nothing, so it is not announced. */
export function findNewBests(session, sessions) {
    return findUnbeatenBests(session, sessions)
        .filter(({ previousValue }) => previousValue !== null)
        .map(({ kind }) => kind);
}
