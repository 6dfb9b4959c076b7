import { runWithTimeout } from '../../utils/runWithTimeout.js';

const TIMEOUT_MILLIS = 5000;

/**
 * Resolves the dog once the store holds it as the user's own, or null after TIMEOUT_MILLIS.
 * A download right after a claim can still return the previous list; the listener then delivers the dog.
 */
export function waitForOwnedDog({ store, clock }, dogId) {
    const dogs = store.getCollection('dog');
    let unsubscribe;
    const arrival = new Promise((resolve) => {
        function checkDogs() {
            const dog = dogs.getSnapshot().records.find(({ id, ownerId }) => id === dogId && ownerId === store.userId);
            if (dog) {
                resolve(dog);
            }
        }
        unsubscribe = dogs.subscribe(checkDogs);
        checkDogs();
    });
    return runWithTimeout(arrival, { clock, timeoutMillis: TIMEOUT_MILLIS })
        .catch(() => null)
        .finally(unsubscribe);
}
