import { useCallback } from 'react';

import { getWeeklyTotal, listDailyTotals, sumDistanceByWeek } from '../domain/progress/weeklyTotals.js';
import { getWeekRange, getWeekStartDate } from '../domain/progress/weeks.js';
import { useSessionQuery } from './useSessionQuery.js';
import { useToday } from './useToday.js';

/** Returns `{ status, retry, week, days }`: the dog's weekly total and daily totals, which are zero until 'ready'. */
export function useCurrentWeek(dog) {
    const weekStartDate = getWeekStartDate(useToday());
    const loadSessions = useCallback(
        (store) => store.loadSessions({ dogId: dog.id, ...getWeekRange(weekStartDate) }),
        [dog.id, weekStartDate],
    );
    const { status, data, retry } = useSessionQuery(dog.id, loadSessions);
    const sessions = data ?? [];

    return {
        status,
        retry,
        week: getWeeklyTotal(dog, sumDistanceByWeek(sessions), weekStartDate),
        days: listDailyTotals(sessions, weekStartDate),
    };
}
