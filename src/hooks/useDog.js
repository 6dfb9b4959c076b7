import { useDogs } from './useDogs.js';

/** Returns the dog with the user's `role`, or null once it is deleted or access has ended. */
export function useDog(dogId) {
    return useDogs().find((dog) => dog.id === dogId) ?? null;
}
