import { getWeeklyTotal } from './weeklyTotals.js';
import { shiftWeek } from './weeks.js';

/**
 * Returns the consecutive weeks that met their goal up to now: their count, and the latest finished week that
 * missed its goal. The current week counts once its goal is met and never breaks the streak.
 */
export function getCurrentStreak(dog, distanceByWeek, currentWeekStartDate) {
    let weekCount = getWeeklyTotal(dog, distanceByWeek, currentWeekStartDate).isGoalMet ? 1 : 0;
    let weekStartDate = shiftWeek(currentWeekStartDate, -1);
    while (getWeeklyTotal(dog, distanceByWeek, weekStartDate).isGoalMet) {
        weekCount += 1;
        weekStartDate = shiftWeek(weekStartDate, -1);
    }
    return { weekCount, missedWeekStartDate: weekStartDate };
}

export function countLongestStreakWeeks(dog, distanceByWeek) {
    const successfulWeeks = [...distanceByWeek.keys()]
        .filter((weekStartDate) => getWeeklyTotal(dog, distanceByWeek, weekStartDate).isGoalMet)
        .sort();

    let longestWeekCount = 0;
    let weekCount = 0;
    let nextWeekStartDate = null;
    for (const weekStartDate of successfulWeeks) {
        weekCount = weekStartDate === nextWeekStartDate ? weekCount + 1 : 1;
        longestWeekCount = Math.max(longestWeekCount, weekCount);
        nextWeekStartDate = shiftWeek(weekStartDate, 1);
    }
    return longestWeekCount;
}
