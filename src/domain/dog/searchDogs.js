import Fuse from 'fuse.js';

const SEARCH_OPTIONS = {
    keys: [
        { name: 'name', weight: 3 },
        { name: 'breed', weight: 1 },
    ],
    threshold: 0.3,
    ignoreLocation: true,
    ignoreDiacritics: true,
};

/** From this many dogs on, a list no longer fits one screen and offers search. */
export const MIN_SEARCHABLE_DOG_COUNT = 8;

/** Returns the dogs whose name or breed resembles `query`, best match first; all of them for a blank query. */
export function searchDogs(dogs, query) {
    const pattern = query.trim();
    return pattern ? new Fuse(dogs, SEARCH_OPTIONS).search(pattern).map((result) => result.item) : dogs;
}
