import { useCallback, useEffect } from 'react';

import { useAdapters } from '../context/AdaptersContext.jsx';
import { loadNewBests } from '../services/progress/loadNewBests.js';
import { useSessionQuery } from './useSessionQuery.js';

/** Returns the kinds of best that `session` broke. With `isJustFinished`, a new best also plays a haptic, once. */
export function useNewBests({ dogId, startedAt, distanceM, activeSec, best60Ms }, isJustFinished) {
    const { haptics } = useAdapters();
    const loadBests = useCallback(
        (store) => loadNewBests(store, { dogId, startedAt, distanceM, activeSec, best60Ms }),
        [dogId, startedAt, distanceM, activeSec, best60Ms],
    );
    const newBests = useSessionQuery(dogId, loadBests).data ?? [];
    const isAnnounced = isJustFinished && newBests.length > 0;

    useEffect(() => {
        if (isAnnounced) {
            haptics.play('success');
        }
    }, [haptics, isAnnounced]);

    return newBests;
}
