import { useRecords } from './useRecords.js';

/** Returns the share through which the user has `dog`, or null for its owner. */
export function useDogShare(dog) {
    const { records } = useRecords('share');
    return dog.role === 'owner' ? null : (records.find((share) => share.dogId === dog.id) ?? null);
}
