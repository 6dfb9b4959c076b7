import { database, queryByField } from './database.js';

/**
 * Returns `{ key, type, query }` for the caller's documents outside dogs and competitions.
 * exportMyData exports, and deleteAccount deletes, exactly these.
 */
export function getPersonalQueries({ userId, email, isEmailVerified }) {
    const matchField = (type, collectionName, field, value = userId) => ({
        key: `${collectionName}/${field}`,
        type,
        query: queryByField(collectionName, field, value),
    });
    const listSubcollection = (type, collectionName) => ({
        key: `users/${collectionName}`,
        type,
        query: database.collection(`users/${userId}/${collectionName}`),
    });

    return [
        listSubcollection('treadmill', 'treadmills'),
        listSubcollection('workout', 'workouts'),
        matchField('share', 'shares', 'userId'),
        matchField('share', 'shares', 'ownerId'),
        matchField('invitation', 'invitations', 'ownerId'),
        // Anybody can register an address, so only a verified one identifies the invitee.
        ...(isEmailVerified ? [matchField('invitation', 'invitations', 'invitedEmail', email)] : []),
        matchField('handoverCode', 'handoverCodes', 'createdBy'),
        matchField('handoverCode', 'handoverCodes', 'usedBy'),
        matchField('continueCode', 'continueCodes', 'createdBy'),
        matchField('continueCode', 'continueCodes', 'usedBy'),
        matchField('rateLimit', 'rateLimits', 'userId'),
    ];
}
