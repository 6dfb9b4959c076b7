import { useState } from 'react';
import { useServices } from '../context/ServicesContext.jsx';
import { useObservable } from './useObservable.js';

/** Returns the ids of the live sessions. The last one stays after it ends, so that its screen can slide away intact. */
export function useLiveSessionIds() {
    const { sessionIds } = useObservable(useServices().recording);
    const [shownIds, setShownIds] = useState(sessionIds);

    if (sessionIds.length > 0 && sessionIds !== shownIds) {
        setShownIds(sessionIds);
    }
    return sessionIds.length > 0 ? sessionIds : shownIds;
}
