import { useMemo } from 'react';

import { useServices } from '../context/ServicesContext.jsx';
import { buildEvent } from '../domain/competition/buildEvent.js';
import { useRecord } from './useRecord.js';
import { useRecords } from './useRecords.js';

/** Returns `{ status, event, retry }` (see `buildEvent`). `event` is null until it is loaded, and if it does not exist. */
export function useCompetitionEvent(competitionId) {
    const { userId, deviceId } = useServices().store;
    const competitionQuery = useRecord('competition', competitionId);
    const lockQuery = useRecord('competitionLock', competitionId);
    const entrantQuery = useRecords('entrant', competitionId);
    const runQuery = useRecords('run', competitionId);

    const queries = [competitionQuery, lockQuery, entrantQuery, runQuery];
    const status = ['error', 'loading'].find((value) => queries.some((query) => query.status === value)) ?? 'ready';
    const competition = status === 'ready' ? competitionQuery.record : null;
    const lock = lockQuery.record;
    const entrants = entrantQuery.records;
    const runs = runQuery.records;

    const event = useMemo(
        () => competition && buildEvent({ competition, lock, entrants, runs, device: { userId, deviceId } }),
        [competition, lock, entrants, runs, userId, deviceId],
    );
    return { status, event, retry: () => queries.forEach((query) => query.retry()) };
}
