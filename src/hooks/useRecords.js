import { useMemo } from 'react';

import { useServices } from '../context/ServicesContext.jsx';
import { useObservable } from './useObservable.js';

/** Returns `{ status: 'loading' | 'ready' | 'error', records, retry }` for one collection of the local store. */
export function useRecords(type, parentId = null) {
    const { store } = useServices();
    const snapshot = useObservable(store.getCollection(type, parentId));

    return useMemo(() => {
        // A repeated failure keeps the status at 'error'.
        const retry = () => store.loadRecords(type, parentId).catch(() => {});
        return { ...snapshot, retry };
    }, [snapshot, store, type, parentId]);
}
