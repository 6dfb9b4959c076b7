import { getDogRole } from '../../../functions/shared/roles.js';

const nameCollator = new Intl.Collator(undefined, { numeric: true });

/** Returns the dogs that the user may read at `nowMillis`, ordered by name, each with the user's `role`. */
export function listReadableDogs({ dogs, shares, userId, nowMillis }) {
    const sharesByDogId = new Map(shares.map((share) => [share.dogId, share]));
    return dogs
        .map((dog) => ({ ...dog, role: getDogRole(dog, sharesByDogId.get(dog.id), userId, nowMillis) }))
        .filter((dog) => dog.role !== null)
        .sort((left, right) => nameCollator.compare(left.name, right.name));
}
