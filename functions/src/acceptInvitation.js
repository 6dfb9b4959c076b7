import { hasExpired } from '../shared/roles.js';
import { idSchema } from '../shared/schemas/fields.js';
import { createRefusal } from './support/createRefusal.js';
import { createShare } from './support/createShare.js';
import { database, queryByField, readRecord, toDocument } from './support/database.js';
import { defineCallable, requireVerifiedEmail } from './support/defineCallable.js';
import { getShareReference, requireDogPermission } from './support/dogAccess.js';
import { pickShareTerms } from './support/shareTerms.js';

const requestShape = { invitationId: idSchema };

// Accepting deletes the invitation, so a retry is recognized by the share that it created.
async function findAcceptedDogId(invitationId, userId) {
    const { docs } = await queryByField('shares', 'userId', userId)
        .where('invitationId', '==', invitationId)
        .where('status', '==', 'active')
        .get();
    if (docs.length === 0) {
        throw createRefusal('not-found', `Invitation ${invitationId} does not exist for the caller's email`);
    }
    return docs[0].get('dogId');
}

export const acceptInvitation = defineCallable({ requestShape }, ({ invitationId }, caller) => {
    requireVerifiedEmail(caller);
    const { userId } = caller;

    return database.runTransaction(async (transaction) => {
        const reference = database.doc(`invitations/${invitationId}`);
        const invitation = await readRecord(transaction, reference);
        if (!invitation || invitation.invitedEmail !== caller.email) {
            return { dogId: await findAcceptedDogId(invitationId, userId) };
        }
        if (hasExpired(invitation, Date.now())) {
            throw createRefusal('expired', `Invitation ${invitationId} expired on ${invitation.expiresOn}`);
        }

        const { dogId, ownerId, ownerEmail, invitedEmail } = invitation;
        const { dog } = await requireDogPermission(transaction, dogId, ownerId, 'manage');
        if (ownerId === userId) {
            throw createRefusal('already-owner', `User ${userId} already owns dog ${dogId}`);
        }
        const share = createShare({
            dogId,
            dogName: dog.name,
            userId,
            invitedEmail,
            ownerId,
            ownerEmail,
            invitationId,
            ...pickShareTerms(invitation),
        });
        transaction.set(getShareReference(dogId, userId), toDocument(share));
        transaction.delete(reference);
        return { dogId };
    });
});
