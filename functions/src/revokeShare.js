import { idSchema } from '../shared/schemas/fields.js';
import { database, readRecord, toDocument } from './support/database.js';
import { defineCallable } from './support/defineCallable.js';
import { getInvitationReference, getShareReference, requireDogPermission } from './support/dogAccess.js';

const requestShape = { dogId: idSchema, userId: idSchema };

/** Ends the access of `userId`. The caller is the dog's owner, or that member leaving. */
export const revokeShare = defineCallable({ requestShape }, ({ dogId, userId }, caller) =>
    database.runTransaction(async (transaction) => {
        if (userId !== caller.userId) {
            await requireDogPermission(transaction, dogId, caller.userId, 'manage');
        }
        const reference = getShareReference(dogId, userId);
        const share = await readRecord(transaction, reference);
        if (share?.status !== 'active') {
            return;
        }
        // A member whose share expired can have a new invitation, which would restore the access.
        transaction.delete(getInvitationReference(dogId, share.invitedEmail));
        transaction.update(reference, toDocument({ status: 'revoked', ownerEmail: null, updatedAt: Date.now() }));
    }),
);
