import { useCallback, useEffect } from 'react';

import { useAdapters } from '../context/AdaptersContext.jsx';
import { loadNewBests } from '../services/progress/loadNewBests.js';
import { useHideBeforeAt } from './useHideBeforeAt.js';
import { useSessionQuery } from './useSessionQuery.js';

/**
 * Returns the kinds of best that `session` broke: none if earlier sessions are hidden from the user, since one of them
 * may hold the best. With `isJustFinished`, a new best also plays a haptic, once.
 */
export function useNewBests(dog, { dogId, startedAt, distanceM, activeSec, best60Ms }, isJustFinished) {
    const { haptics } = useAdapters();
    const isHistoryComplete = useHideBeforeAt(dog) === null;
    const loadBests = useCallback(
        (store) => (isHistoryComplete ? loadNewBests(store, { dogId, startedAt, distanceM, activeSec, best60Ms }) : []),
        [isHistoryComplete, dogId, startedAt, distanceM, activeSec, best60Ms],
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
