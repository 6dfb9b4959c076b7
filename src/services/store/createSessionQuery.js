import { createObservable } from '../../utils/createObservable.js';

/** Creates an observable of `{ status, data }` that runs `load(store)` again when the dog's sessions change. */
export function createSessionQuery({ store, dogId, load }) {
    const observable = createObservable({ status: 'loading', data: null });
    let isRunning = false;
    let isStale = false;

    /** Changes that arrive during a load share one further load, however many they are. */
    async function refresh() {
        isStale = true;
        if (isRunning) {
            return;
        }
        isRunning = true;
        while (isStale) {
            isStale = false;
            try {
                observable.setSnapshot({ status: 'ready', data: await load(store) });
            } catch {
                observable.setSnapshot({ status: 'error', data: null });
            }
        }
        isRunning = false;
    }

    return {
        subscribe: observable.subscribe,
        getSnapshot: observable.getSnapshot,
        refresh,

        /** Starts loading, and returns the function that stops following changes. */
        start() {
            refresh();
            return store.subscribeToSessions((changedDogId) => {
                if (!dogId || changedDogId === dogId) {
                    refresh();
                }
            });
        },
    };
}
