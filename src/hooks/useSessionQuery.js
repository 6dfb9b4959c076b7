import { useEffect, useMemo } from 'react';

import { useServices } from '../context/ServicesContext.jsx';
import { createSessionQuery } from '../services/store/createSessionQuery.js';
import { useObservable } from './useObservable.js';

/**
 * Runs the memoized `load(store)`, and again whenever the sessions of `dogId` (of any dog, if null) change.
 * Returns `{ status: 'loading' | 'ready' | 'error', data, retry }`. A new `load` starts at 'loading' with null data.
 */
export function useSessionQuery(dogId, load) {
    const { store } = useServices();
    const query = useMemo(() => createSessionQuery({ store, dogId, load }), [store, dogId, load]);
    useEffect(() => query.start(), [query]);

    return { ...useObservable(query), retry: query.refresh };
}
