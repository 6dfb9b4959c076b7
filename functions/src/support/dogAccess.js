import { createHash } from 'node:crypto';

import { getDogRole, getShareId, hasPermission } from '../../shared/roles.js';
import { createRefusal } from './createRefusal.js';
import { database, readRecord } from './database.js';
import { requireLiveRecord, writeEditOrTombstone } from './recordChanges.js';

export function getDogReference(dogId) {
    return database.doc(`dogs/${dogId}`);
}

export function getShareReference(dogId, userId) {
    return database.doc(`shares/${getShareId(dogId, userId)}`);
}

/** The id is deterministic, so a dog has at most one invitation for an address. */
export function getInvitationReference(dogId, invitedEmail) {
    const id = createHash('sha256').update(`${dogId} ${invitedEmail}`).digest('hex');
    return database.doc(`invitations/${id}`);
}

/** Resolves `{ dog, hideBeforeAt }` if the role of `userId` has `permission`, and throws a refusal otherwise. */
export async function requireDogPermission(transaction, dogId, userId, permission) {
    const dogReference = getDogReference(dogId);
    const dog = await readRecord(transaction, dogReference);
    requireLiveRecord(dog, dogReference);

    const share = dog.ownerId === userId ? null : await readRecord(transaction, getShareReference(dogId, userId));
    if (!hasPermission(getDogRole(dog, share, userId, Date.now()), permission)) {
        throw createRefusal('forbidden', `User ${userId} lacks the permission '${permission}' on dog ${dogId}`);
    }
    return { dog, hideBeforeAt: share?.hideBeforeAt ?? null };
}

export function isSessionHidden(session, hideBeforeAt) {
    return hideBeforeAt !== null && session.startedAt < hideBeforeAt;
}

/** Edits or deletes the record at `path` under a dog, for the dog's owner or a co-owner. */
export function changeDogRecord({ type, dogId, path, userId }, change) {
    return database.runTransaction(async (transaction) => {
        const { hideBeforeAt } = await requireDogPermission(transaction, dogId, userId, 'edit');
        const reference = database.doc(`dogs/${dogId}/${path}`);
        const record = await readRecord(transaction, reference);
        const isHidden = type === 'session' && record !== null && isSessionHidden(record, hideBeforeAt);
        writeEditOrTombstone(transaction, { type, reference, stored: isHidden ? null : record }, change);
    });
}
