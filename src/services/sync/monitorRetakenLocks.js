import { isLockHolder } from '../../../functions/shared/competitionLock.js';
import { getRootReference } from '../store/recordTypes.js';

/** Retries the items refused for a lost lock once this phone holds it again. Returns the function that stops it. */
export function monitorRetakenLocks({ store, onError }) {
    const locks = store.getCollection('competitionLock');

    function isUnlocked({ failureReason, writes }) {
        const lock =
            failureReason === 'locked' && store.findLoadedRecord('competitionLock', getRootReference(writes[0]).id);
        return Boolean(lock) && isLockHolder(null, lock, store);
    }

    function retryUnlockedItems() {
        if (store.outbox.getSnapshot().items.some(isUnlocked)) {
            store.outbox.retryFailedItems(isUnlocked).catch(onError);
        }
    }

    const unsubscribes = [locks.subscribe(retryUnlockedItems), store.outbox.subscribe(retryUnlockedItems)];
    retryUnlockedItems();

    return function stopMonitoring() {
        unsubscribes.forEach((unsubscribe) => unsubscribe());
    };
}
