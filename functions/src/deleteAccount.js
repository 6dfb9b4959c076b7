import { millisecondsInMinute } from 'date-fns/constants';

import { getHolderKey } from '../shared/competitionLock.js';
import { createRefusal } from './support/createRefusal.js';
import { clearFields, database, deleteDocuments, queryByField, readRecord, toDocument } from './support/database.js';
import { defineCallable, isAccountDeleted } from './support/defineCallable.js';
import { getPersonalQueries } from './support/getPersonalQueries.js';
import { removeCompetition, removeDog } from './support/removal.js';

const MAX_SIGN_IN_AGE_MILLIS = 5 * millisecondsInMinute;

// The first field of each list holds the user's id.
const AUTHOR_FIELDS_BY_COLLECTION = {
    sessions: ['recordedBy', 'recordedByEmail'],
    weightEntries: ['createdBy'],
    workouts: ['createdBy'],
    runs: ['recordedBy'],
};

async function markAccountDeleted({ userId, signedInAt }) {
    const isRecentSignIn = Date.now() - signedInAt <= MAX_SIGN_IN_AGE_MILLIS;
    if (!isRecentSignIn) {
        throw createRefusal('recent-login-required', `auth_time is more than ${MAX_SIGN_IN_AGE_MILLIS} ms old`);
    }
    await database.doc(`deletedAccounts/${userId}`).set(toDocument({ deletedAt: Date.now() }));
}

async function removeOwnedRecords(collectionName, removeRecord, userId) {
    const query = queryByField(collectionName, 'ownerId', userId);
    for (const { id } of (await query.select().get()).docs) {
        await removeRecord(id, userId);
    }
    // Last, because a retry finds the unfinished removals by ownerId.
    await clearFields(query, ['ownerId']);
}

function leaveCompetition(lockReference, userId) {
    return database.runTransaction(async (transaction) => {
        const lock = await readRecord(transaction, lockReference);
        if (!lock) {
            return;
        }
        const codes = await queryByField('continueCodes', 'createdBy', userId).get();
        const issuedCurrentCode = codes.docs.some(({ id }) => id === lock.continueCode);
        const keyPrefix = getHolderKey(userId, '');
        const changes = {
            memberIds: lock.memberIds.filter((memberId) => memberId !== userId),
            lockHistory: Object.fromEntries(
                Object.entries(lock.lockHistory).filter(([key]) => !key.startsWith(keyPrefix)),
            ),
            ...(lock.holderUserId === userId && { holderUserId: null, holderDeviceId: null }),
            ...(issuedCurrentCode && { continueCode: null, continueCodeExpiresAt: null }),
            updatedAt: Date.now(),
        };
        transaction.update(lockReference, toDocument(changes));
    });
}

async function leaveCompetitions(userId) {
    const locks = await database.collection('competitionLocks').where('memberIds', 'array-contains', userId).get();
    await Promise.all(locks.docs.map(({ ref }) => leaveCompetition(ref, userId)));
}

function anonymizeRecords(userId) {
    return Promise.all(
        Object.entries(AUTHOR_FIELDS_BY_COLLECTION).map(([collectionName, fields]) =>
            clearFields(database.collectionGroup(collectionName).where(fields[0], '==', userId), fields),
        ),
    );
}

/** Removes the caller's data. The marker comes first and blocks every write, so a retry can finish the removal. */
export const deleteAccount = defineCallable(
    { requestShape: {}, allowsDeletedAccount: true, timeoutSeconds: 540 },
    async (request, caller) => {
        const { userId } = caller;
        if (!(await isAccountDeleted(userId))) {
            await markAccountDeleted(caller);
        }
        await removeOwnedRecords('dogs', removeDog, userId);
        await removeOwnedRecords('competitions', removeCompetition, userId);
        await leaveCompetitions(userId);
        await anonymizeRecords(userId);
        await Promise.all(getPersonalQueries(caller).map(({ query }) => deleteDocuments(query)));
        await database.doc(`users/${userId}`).delete();
    },
);
