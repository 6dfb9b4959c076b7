import { idSchema } from '../shared/schemas/fields.js';
import { createRefusal } from './support/createRefusal.js';
import { database, readRecord, toDocument } from './support/database.js';
import { defineCallable } from './support/defineCallable.js';
import { getInvitationReference, getShareReference, requireDogPermission } from './support/dogAccess.js';
import { resolveShareTerms, shareTermsShape } from './support/shareTerms.js';

const requestShape = { dogId: idSchema, userId: idSchema, ...shareTermsShape };

/** Replaces a member's terms. An expired share can be extended; a revoked one needs a new invitation. */
export const updateShare = defineCallable({ requestShape }, ({ dogId, userId, ...terms }, caller) =>
    database.runTransaction(async (transaction) => {
        await requireDogPermission(transaction, dogId, caller.userId, 'manage');
        const reference = getShareReference(dogId, userId);
        const share = await readRecord(transaction, reference);
        if (share?.status !== 'active') {
            throw createRefusal('not-found', `${reference.path} is missing or revoked`);
        }
        // Accepting an invitation that was sent after the share expired would overwrite these terms.
        transaction.delete(getInvitationReference(dogId, share.invitedEmail));
        transaction.update(
            reference,
            toDocument({ ...resolveShareTerms(terms, share), ownerEmail: caller.email, updatedAt: Date.now() }),
        );
    }),
);
