import { FieldPath } from 'firebase-admin/firestore';

import { isShareActive } from '../../shared/roles.js';
import { getCompetitionReference, getLockReference } from '../support/competitionAccess.js';
import { database, queryByField, toRecord } from '../support/database.js';
import { getDogReference, isSessionHidden } from '../support/dogAccess.js';
import { getPersonalQueries } from '../support/getPersonalQueries.js';

const BATCH_SIZE = 200;

// A source is { key, type, parentId, readSnapshots(afterId), redactRecord(record) }. It yields snapshots in id order.
// redactRecord returns what the caller may see of a record, or null.

function createQuerySource({ query, ...source }) {
    async function* readSnapshots(afterId) {
        const orderedQuery = query.orderBy(FieldPath.documentId()).limit(BATCH_SIZE);
        let lastId = afterId;
        let snapshots;
        do {
            snapshots = (await (lastId ? orderedQuery.startAfter(lastId) : orderedQuery).get()).docs;
            yield* snapshots;
            lastId = snapshots.at(-1)?.id;
        } while (snapshots.length === BATCH_SIZE);
    }
    return { parentId: null, redactRecord: (record) => record, ...source, readSnapshots };
}

function createDocumentSource(type, reference) {
    async function* readSnapshots(afterId) {
        if (!afterId) {
            yield await reference.get();
        }
    }
    return { key: reference.path, type, parentId: null, redactRecord: (record) => record, readSnapshots };
}

function createChildSource(type, parentReference, collectionName, { filter, ...source } = {}) {
    const collection = parentReference.collection(collectionName);
    const query = filter ? collection.where(filter.field, '==', filter.value) : collection;
    return createQuerySource({ key: collection.path, type, parentId: parentReference.id, query, ...source });
}

function listDogSources({ dogId, hideBeforeAt }) {
    const reference = getDogReference(dogId);
    return [
        createDocumentSource('dog', reference),
        createChildSource('photo', reference, 'photos'),
        createChildSource('weightEntry', reference, 'weightEntries'),
        createChildSource('dogWorkout', reference, 'workouts'),
        createChildSource('session', reference, 'sessions', {
            redactRecord: (session) => (isSessionHidden(session, hideBeforeAt) ? null : session),
        }),
    ];
}

// A former member gets only the records that they created. Others can have rewritten a session's notes since.
function listFormerDogSources({ dogId, userId, hideBeforeAt }) {
    const reference = getDogReference(dogId);
    return [
        createChildSource('weightEntry', reference, 'weightEntries', { filter: { field: 'createdBy', value: userId } }),
        createChildSource('dogWorkout', reference, 'workouts', { filter: { field: 'createdBy', value: userId } }),
        createChildSource('session', reference, 'sessions', {
            filter: { field: 'recordedBy', value: userId },
            redactRecord: (session) => (isSessionHidden(session, hideBeforeAt) ? null : { ...session, notes: null }),
        }),
    ];
}

function listCompetitionSources(competitionId) {
    const reference = getCompetitionReference(competitionId);
    return [
        createDocumentSource('competition', reference),
        createDocumentSource('competitionLock', getLockReference(competitionId)),
        createChildSource('entrant', reference, 'entrants'),
        createChildSource('run', reference, 'runs'),
    ];
}

// A continue code that one account both issued and used matches two queries.
function skipOwnUsedCodes(source, userId) {
    const redactRecord = (record) => (record.createdBy === userId ? null : record);
    return source.key === 'continueCodes/usedBy' ? { ...source, redactRecord } : source;
}

async function listIds(query) {
    return (await query.select().get()).docs.map(({ id }) => id);
}

/** Resolves every source that the caller may export, in key order. Access is evaluated again for each page. */
export async function listExportSources(caller) {
    const { userId } = caller;
    const [ownDogIds, shareSnapshots, ownCompetitionIds, joinedCompetitionIds] = await Promise.all([
        listIds(queryByField('dogs', 'ownerId', userId).where('deletedAt', '==', null)),
        queryByField('shares', 'userId', userId).get(),
        listIds(queryByField('competitions', 'ownerId', userId).where('deletedAt', '==', null)),
        listIds(database.collection('competitionLocks').where('memberIds', 'array-contains', userId)),
    ]);
    const shares = shareSnapshots.docs.map(toRecord).filter(({ dogId }) => !ownDogIds.includes(dogId));

    const sources = [
        createDocumentSource('user', database.doc(`users/${userId}`)),
        ...getPersonalQueries(caller).map((source) => createQuerySource(skipOwnUsedCodes(source, userId))),
        ...ownDogIds.flatMap((dogId) => listDogSources({ dogId, hideBeforeAt: null })),
        ...shares.flatMap((share) =>
            isShareActive(share, Date.now()) ? listDogSources(share) : listFormerDogSources(share),
        ),
        ...[...new Set([...ownCompetitionIds, ...joinedCompetitionIds])].flatMap(listCompetitionSources),
    ];
    return sources.sort((first, second) => (first.key < second.key ? -1 : 1));
}
