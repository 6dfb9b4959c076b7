import { getCurrentStreak } from '../../domain/progress/streaks.js';
import { sumDistanceByWeek } from '../../domain/progress/weeklyTotals.js';
import { getWeekRange, shiftWeek } from '../../domain/progress/weeks.js';

/** Resolves to the current streak. It reads backwards in growing steps, and stops at the week that ends the streak. */
export async function loadStreakWeekCount(store, dog, currentWeekStartDate) {
    let sessions = [];
    let { toMillis } = getWeekRange(currentWeekStartDate);

    for (let weekCount = 1; ; weekCount *= 2) {
        const oldestWeekStartDate = shiftWeek(currentWeekStartDate, -weekCount);
        const { fromMillis } = getWeekRange(oldestWeekStartDate);
        sessions = sessions.concat(await store.loadSessions({ dogId: dog.id, fromMillis, toMillis }));

        const streak = getCurrentStreak(dog, sumDistanceByWeek(sessions), currentWeekStartDate);
        if (streak.missedWeekStartDate >= oldestWeekStartDate) {
            return streak.weekCount;
        }
        toMillis = fromMillis;
    }
}
