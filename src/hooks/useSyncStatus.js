import { useServices } from '../context/ServicesContext.jsx';
import { useObservable } from './useObservable.js';

/** Returns the sync service's state with the outbox's `items`, `uploadingSequence` and counts. */
export function useSyncStatus() {
    const { store, sync } = useServices();
    const status = useObservable(sync);
    const { items, uploadingSequence } = useObservable(store.outbox);
    const failedCount = items.filter((item) => item.failureReason).length;

    return { ...status, items, uploadingSequence, failedCount, waitingCount: items.length - failedCount };
}
