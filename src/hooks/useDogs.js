import { useMemo } from 'react';

import { getDogRole } from '../../functions/shared/roles.js';
import { useAdapters } from '../context/AdaptersContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { useRecords } from './useRecords.js';

const nameCollator = new Intl.Collator(undefined, { numeric: true });

/** Returns the dogs that the user may read, ordered by name, each with the user's `role`. */
export function useDogs() {
    const { clock } = useAdapters();
    const { userId } = useServices();
    const { records: dogs } = useRecords('dog');
    const { records: shares } = useRecords('share');

    return useMemo(() => {
        const sharesByDogId = new Map(shares.map((share) => [share.dogId, share]));
        return dogs
            .map((dog) => ({ ...dog, role: getDogRole(dog, sharesByDogId.get(dog.id), userId, clock.now()) }))
            .filter((dog) => dog.role !== null)
            .sort((left, right) => nameCollator.compare(left.name, right.name));
    }, [dogs, shares, userId, clock]);
}
