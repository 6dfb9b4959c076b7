import { useCallback, useMemo } from 'react';

import { summarizeProgress } from '../domain/progress/summarizeProgress.js';
import { getWeekStartDate } from '../domain/progress/weeks.js';
import { useSessionQuery } from './useSessionQuery.js';
import { useToday } from './useToday.js';

/** Returns `{ status, progress, retry }`; `progress` is null until the dog's sessions are loaded. */
export function useProgress(dog, hideBeforeAt) {
    const currentWeekStartDate = getWeekStartDate(useToday());
    const loadSessions = useCallback((store) => store.loadSessions({ dogId: dog.id }), [dog.id]);
    const { status, data: sessions, retry } = useSessionQuery(dog.id, loadSessions);
    const progress = useMemo(
        () => sessions && summarizeProgress(dog, sessions, currentWeekStartDate, hideBeforeAt),
        [dog, sessions, currentWeekStartDate, hideBeforeAt],
    );
    return { status, progress, retry };
}
