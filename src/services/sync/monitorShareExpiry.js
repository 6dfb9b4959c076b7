import { getShareId, isShareActive } from '../../../functions/shared/roles.js';

// Timers do not count device sleep or a clock change, so a distant expiry is checked at intervals.
const MAX_CHECK_INTERVAL_MILLIS = 60_000;

/**
 * Purges a shared dog once its share is revoked or expired. It goes by the phone's clock, so it also works offline.
 * Returns the function that stops it.
 */
export function monitorShareExpiry({ store, clock, appState, onError }) {
    const shares = store.getCollection('share');
    let cancelTimer = null;

    async function purgeIfAccessEnded(dogId) {
        const dog = await store.serverCopy.readServerRecord({ type: 'dog', id: dogId });
        const share = store.findLoadedRecord('share', getShareId(dogId, store.userId));
        if (dog && dog.ownerId !== store.userId && !isShareActive(share, clock.now())) {
            await store.serverCopy.purgeRecord('dog', dogId);
        }
    }

    function checkShares() {
        cancelTimer?.();
        const nowMillis = clock.now();
        const remainingDurations = [];
        for (const share of shares.getSnapshot().records) {
            if (!isShareActive(share, nowMillis)) {
                purgeIfAccessEnded(share.dogId).catch(onError);
            } else if (share.expiresAt !== null) {
                remainingDurations.push(share.expiresAt - nowMillis);
            }
        }
        if (remainingDurations.length > 0) {
            cancelTimer = clock.setTimer(checkShares, Math.min(...remainingDurations, MAX_CHECK_INTERVAL_MILLIS));
        }
    }

    const unsubscribes = [shares.subscribe(checkShares), appState.subscribe(checkShares)];
    checkShares();

    return function stopMonitoring() {
        cancelTimer?.();
        unsubscribes.forEach((unsubscribe) => unsubscribe());
    };
}
