import { useCallback } from 'react';

import { useSessionQuery } from './useSessionQuery.js';

const RECENT_SESSION_COUNT = 3;

/** Returns `{ status, data, retry }` for the dog's latest sessions, newest first. */
export function useRecentSessions(dogId) {
    const loadSessions = useCallback((store) => store.loadRecentSessions(dogId, RECENT_SESSION_COUNT), [dogId]);
    return useSessionQuery(dogId, loadSessions);
}
