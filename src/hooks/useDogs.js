import { useMemo } from 'react';

import { useAdapters } from '../context/AdaptersContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { listReadableDogs } from '../domain/dog/listReadableDogs.js';
import { useRecords } from './useRecords.js';

/** Returns the dogs that the user may read, ordered by name, each with the user's `role`. */
export function useDogs() {
    const { clock } = useAdapters();
    const { userId } = useServices();
    const { records: dogs } = useRecords('dog');
    const { records: shares } = useRecords('share');

    return useMemo(
        () => listReadableDogs({ dogs, shares, userId, nowMillis: clock.now() }),
        [dogs, shares, userId, clock],
    );
}
