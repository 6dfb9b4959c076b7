import { idSchema } from '../shared/schemas/fields.js';
import { createRefusal } from './support/createRefusal.js';
import { database, readRecord } from './support/database.js';
import { defineCallable } from './support/defineCallable.js';

/** Withdraws an invitation for the dog's owner, or declines it for the invitee. */
export const deleteInvitation = defineCallable(
    { requestShape: { invitationId: idSchema } },
    ({ invitationId }, caller) =>
        database.runTransaction(async (transaction) => {
            const reference = database.doc(`invitations/${invitationId}`);
            const invitation = await readRecord(transaction, reference);
            if (!invitation) {
                return;
            }
            const isInvitee = caller.isEmailVerified && invitation.invitedEmail === caller.email;
            if (!isInvitee && invitation.ownerId !== caller.userId) {
                throw createRefusal(
                    'forbidden',
                    `User ${caller.userId} neither sent nor received invitation ${invitationId}`,
                );
            }
            transaction.delete(reference);
        }),
);
