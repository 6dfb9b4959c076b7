import { useDogShare } from './useDogShare.js';

/** Returns the instant before which the dog's sessions are hidden from the user, or null if all are visible. */
export function useHideBeforeAt(dog) {
    return useDogShare(dog)?.hideBeforeAt ?? null;
}
