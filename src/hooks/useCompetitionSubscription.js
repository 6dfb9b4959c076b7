import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext.jsx';

/** Receives the competition, its lock, entrants and runs live while the component is mounted. */
export function useCompetitionSubscription(competitionId) {
    const { sync } = useServices();
    useEffect(() => (competitionId ? sync.subscribeToCompetition(competitionId) : undefined), [sync, competitionId]);
}
