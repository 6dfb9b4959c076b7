import { useCallback } from 'react';

import { loadStreakWeekCount } from '../services/progress/loadStreakWeekCount.js';
import { useSessionQuery } from './useSessionQuery.js';

/** Returns the dog's current streak in weeks, or null until it is known. */
export function useStreakWeekCount({ id, weeklyGoalM, weeklyGoalHistory }, currentWeekStartDate) {
    const loadStreak = useCallback(
        (store) => loadStreakWeekCount(store, { id, weeklyGoalM, weeklyGoalHistory }, currentWeekStartDate),
        [id, weeklyGoalM, weeklyGoalHistory, currentWeekStartDate],
    );
    return useSessionQuery(id, loadStreak).data;
}
