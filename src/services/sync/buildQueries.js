import { collection, limit, orderBy, query, startAfter, Timestamp, where } from 'firebase/firestore';

import { getCollectionPath } from './firestoreDocuments.js';

export const PAGE_SIZE = 200;

// Rules are not filters: a query is refused unless its own constraints exclude everything that the user may not read.
function getAccessFilters({ type, hideBeforeAt }, userId) {
    switch (type) {
        case 'dog':
            return [where('ownerId', '==', userId), where('deletedAt', '==', null)];
        case 'share':
            return [where('userId', '==', userId)];
        case 'competition':
            return [where('ownerId', '==', userId)];
        case 'competitionLock':
            return [where('memberIds', 'array-contains', userId)];
        default:
            return hideBeforeAt ? [where('startedAt', '>=', Timestamp.fromMillis(hideBeforeAt))] : [];
    }
}

/** `scope` is `{ type, parentId, hideBeforeAt }`. For dogs and competitions it covers the user's own. */
export function buildScopeQuery(firestore, userId, scope) {
    return query(collection(firestore, getCollectionPath(scope, userId)), ...getAccessFilters(scope, userId));
}

/** Orders by write time. `after` is null, a document snapshot, or `{ seconds, nanoseconds }`. */
export function buildChangesQuery(firestore, userId, scope, after) {
    const start = after?.seconds === undefined ? after : new Timestamp(after.seconds, after.nanoseconds);
    return query(
        buildScopeQuery(firestore, userId, scope),
        orderBy('serverUpdatedAt'),
        ...(scope.type === 'session' ? [orderBy('startedAt')] : []),
        ...(start ? [startAfter(start)] : []),
    );
}

export function buildPageQuery(firestore, userId, scope, after) {
    return query(buildChangesQuery(firestore, userId, scope, after), limit(PAGE_SIZE));
}
