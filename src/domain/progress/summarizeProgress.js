import { findPersonalBests } from './personalBests.js';
import { countLongestStreakWeeks, getCurrentStreak } from './streaks.js';
import { getTrendPercent } from './trend.js';
import { listWeeklyTotals, sumDistanceByWeek } from './weeklyTotals.js';
import { getWeekRange, shiftWeek } from './weeks.js';

export const PROGRESS_WEEK_COUNT = 12;

/**
 * Computes every figure of the Progress screen from the dog's sessions. The last of `weeks` is the current one.
 * `hideBeforeAt` is the instant before which the user's share hides sessions.
 */
export function summarizeProgress(dog, sessions, currentWeekStartDate, hideBeforeAt = null) {
    const distanceByWeek = sumDistanceByWeek(sessions);
    const firstWeekStartDate = shiftWeek(currentWeekStartDate, 1 - PROGRESS_WEEK_COUNT);
    return {
        sessionCount: sessions.length,
        weeks: listWeeklyTotals(dog, distanceByWeek, firstWeekStartDate, currentWeekStartDate).map((week) => ({
            ...week,
            isHidden: hideBeforeAt !== null && getWeekRange(week.weekStartDate).toMillis <= hideBeforeAt,
        })),
        trendPercent: getTrendPercent(distanceByWeek, currentWeekStartDate, hideBeforeAt),
        streakWeekCount: getCurrentStreak(dog, distanceByWeek, currentWeekStartDate).weekCount,
        longestStreakWeekCount: countLongestStreakWeeks(dog, distanceByWeek),
        bests: findPersonalBests(sessions, distanceByWeek),
    };
}
