import { toCalendarDate } from '../../utils/calendarDate.js';
import { sumField } from '../../utils/sumField.js';
import { getGoalForWeek, isGoalMet } from './weeklyGoal.js';
import { getWeekRange, getWeekStartDate, listWeekDates, listWeekStartDates } from './weeks.js';

/** Returns a Map from weekStartDate to metres, with an entry for each week that has a session. */
export function sumDistanceByWeek(sessions) {
    const distanceByWeek = new Map();
    let weekStartDate = null;
    let range = null;
    for (const { startedAt, distanceM } of sessions) {
        // Sessions normally arrive sorted, so the calendar arithmetic runs once per week instead of once per session.
        if (range === null || startedAt < range.fromMillis || startedAt >= range.toMillis) {
            weekStartDate = getWeekStartDate(startedAt);
            range = getWeekRange(weekStartDate);
        }
        distanceByWeek.set(weekStartDate, (distanceByWeek.get(weekStartDate) ?? 0) + distanceM);
    }
    return distanceByWeek;
}

/** Returns `{ weekStartDate, distanceM, goalM, isGoalMet }` for one week. */
export function getWeeklyTotal(dog, distanceByWeek, weekStartDate) {
    const distanceM = distanceByWeek.get(weekStartDate) ?? 0;
    const goalM = getGoalForWeek(dog, weekStartDate);
    return { weekStartDate, distanceM, goalM, isGoalMet: isGoalMet(distanceM, goalM) };
}

/** Returns the weekly total of every week from the first to the last, empty weeks included, oldest first. */
export function listWeeklyTotals(dog, distanceByWeek, firstWeekStartDate, lastWeekStartDate) {
    return listWeekStartDates(firstWeekStartDate, lastWeekStartDate).map((weekStartDate) =>
        getWeeklyTotal(dog, distanceByWeek, weekStartDate),
    );
}

/** Returns `{ date, distanceM }` for each day of the week, Monday first. */
export function listDailyTotals(sessions, weekStartDate) {
    const { fromMillis, toMillis } = getWeekRange(weekStartDate);
    const weekSessions = sessions.filter(({ startedAt }) => startedAt >= fromMillis && startedAt < toMillis);
    return listWeekDates(weekStartDate).map((date) => ({
        date,
        distanceM: sumField(
            weekSessions.filter(({ startedAt }) => toCalendarDate(startedAt) === date),
            'distanceM',
        ),
    }));
}
