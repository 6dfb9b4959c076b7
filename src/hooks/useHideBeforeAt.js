import { useRecords } from './useRecords.js';

/** Returns the instant before which the dog's sessions are hidden from the user, or null if all are visible. */
export function useHideBeforeAt(dog) {
    const { records: shares } = useRecords('share');
    return dog.role === 'owner' ? null : (shares.find((share) => share.dogId === dog.id)?.hideBeforeAt ?? null);
}
