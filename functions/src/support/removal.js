import { createTombstone } from '../../shared/records.js';
import { getCompetitionReference } from './competitionAccess.js';
import { createRefusal } from './createRefusal.js';
import { database, deleteDocuments, queryByField, readRecord, toDocument } from './database.js';
import { getDogReference } from './dogAccess.js';

// The tombstone is permanent: without it, another account could create the same id and read anything left under it.
// It is written first, which ends all access; a retry then repeats the rest of the removal.
async function removeOwnedRecord({ type, reference, subcollectionNames, dependentQueries }, userId) {
    const isStored = await database.runTransaction(async (transaction) => {
        const record = await readRecord(transaction, reference);
        if (record && record.ownerId !== userId) {
            throw createRefusal('forbidden', `User ${userId} does not own ${reference.path}`);
        }
        if (record?.deletedAt === null) {
            const deletedAt = Math.max(Date.now(), record.updatedAt + 1);
            transaction.set(reference, toDocument(createTombstone(type, record, deletedAt)));
        }
        return record !== null;
    });

    if (isStored) {
        const subcollections = subcollectionNames.map((name) => reference.collection(name));
        await Promise.all([...dependentQueries, ...subcollections].map(deleteDocuments));
    }
}

export function removeDog(dogId, userId) {
    return removeOwnedRecord(
        {
            type: 'dog',
            reference: getDogReference(dogId),
            subcollectionNames: ['photos', 'weightEntries', 'workouts', 'sessions'],
            dependentQueries: ['shares', 'invitations', 'handoverCodes'].map((name) =>
                queryByField(name, 'dogId', dogId),
            ),
        },
        userId,
    );
}

export function removeCompetition(competitionId, userId) {
    return removeOwnedRecord(
        {
            type: 'competition',
            reference: getCompetitionReference(competitionId),
            subcollectionNames: ['entrants', 'runs'],
            dependentQueries: ['competitionLocks', 'continueCodes'].map((name) =>
                queryByField(name, 'competitionId', competitionId),
            ),
        },
        userId,
    );
}
