import { findPersonalBests } from './personalBests.js';
import { countLongestStreakWeeks, getCurrentStreak } from './streaks.js';
import { getTrendPercent } from './trend.js';
import { listWeeklyTotals, sumDistanceByWeek } from './weeklyTotals.js';
import { shiftWeek } from './weeks.js';

export const PROGRESS_WEEK_COUNT = 12;

/** Computes every figure of the Progress screen from all of the dog's sessions. The last of `weeks` is the current one. */
export function summarizeProgress(dog, sessions, currentWeekStartDate, hideBeforeAt = null) {
    const distanceByWeek = sumDistanceByWeek(sessions);
    const firstWeekStartDate = shiftWeek(currentWeekStartDate, 1 - PROGRESS_WEEK_COUNT);
    return {
        sessionCount: sessions.length,
        weeks: listWeeklyTotals(dog, distanceByWeek, firstWeekStartDate, currentWeekStartDate),
        trendPercent: getTrendPercent(distanceByWeek, currentWeekStartDate, hideBeforeAt),
        streakWeekCount: getCurrentStreak(dog, distanceByWeek, currentWeekStartDate).weekCount,
        longestStreakWeekCount: countLongestStreakWeeks(dog, distanceByWeek),
        bests: findPersonalBests(sessions, distanceByWeek),
    };
}
