import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { createObservable } from '../utils/createObservable.js';

/** Reports online until the system says otherwise, so that an unknown state never blocks an upload. */
export function createNetwork() {
    const { subscribe, getSnapshot, setSnapshot } = createObservable({ isOnline: true });
    let hasReceivedEvent = false;

    function applyNetworkState({ isConnected, isInternetReachable }) {
        const isOnline = isConnected !== false && isInternetReachable !== false;
        if (isOnline !== getSnapshot().isOnline) {
            setSnapshot({ isOnline });
        }
    }

    addNetworkStateListener((networkState) => {
        hasReceivedEvent = true;
        applyNetworkState(networkState);
    });
    getNetworkStateAsync().then(
        (networkState) => {
            if (!hasReceivedEvent) {
                applyNetworkState(networkState);
            }
        },
        // If the initial query fails, the listener still reports the next change.
        () => {},
    );

    return { subscribe, getSnapshot };
}
