import { createObservable } from '../src/utils/createObservable.js';

/** Wraps a `network` adapter with `setOnline`, which can force it offline. */
export function createSwitchableNetwork(network) {
    const { subscribe, getSnapshot, setSnapshot } = createObservable(network.getSnapshot());
    let isSwitchedOn = true;

    const updateSnapshot = () => setSnapshot({ isOnline: isSwitchedOn && network.getSnapshot().isOnline });
    network.subscribe(updateSnapshot);

    return {
        subscribe,
        getSnapshot,
        setOnline(isOnline) {
            isSwitchedOn = isOnline;
            updateSnapshot();
        },
    };
}
