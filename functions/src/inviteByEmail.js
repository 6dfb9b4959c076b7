import { millisecondsInDay } from 'date-fns/constants';
import { string } from 'yup';

import { isShareActive } from '../shared/roles.js';
import { emailSchema, idSchema } from '../shared/schemas/fields.js';
import { createInvitationMail } from './mail/createInvitationMail.js';
import { mailSecrets, sendMail } from './mail/sendMail.js';
import { createRefusal } from './support/createRefusal.js';
import { database, queryByField, readRecord, toDocument, toRecord } from './support/database.js';
import { defineCallable, requireVerifiedEmail } from './support/defineCallable.js';
import { getInvitationReference, requireDogPermission } from './support/dogAccess.js';
import { checkRateLimit } from './support/rateLimits.js';
import { resolveShareTerms, shareTermsShape } from './support/shareTerms.js';

const INVITATIONS_PER_DAY = 50;

const requestShape = { dogId: idSchema, email: string().required(), ...shareTermsShape };

async function requireNewMember(dogId, invitedEmail, owner) {
    if (invitedEmail === owner.email) {
        throw createRefusal('already-owner', "email is the owner's own address");
    }
    const shares = await queryByField('shares', 'dogId', dogId).where('invitedEmail', '==', invitedEmail).get();
    if (shares.docs.some((snapshot) => isShareActive(toRecord(snapshot), Date.now()))) {
        throw createRefusal('already-member', `email already has an active share of dog ${dogId}`);
    }
}

function saveInvitation(reference, { dogId, invitedEmail, ...terms }, owner) {
    return database.runTransaction(async (transaction) => {
        const { dog } = await requireDogPermission(transaction, dogId, owner.userId, 'manage');
        await requireNewMember(dogId, invitedEmail, owner);
        const countUse = await checkRateLimit(transaction, {
            id: `invitations_${owner.userId}`,
            userId: owner.userId,
            maxCount: INVITATIONS_PER_DAY,
            windowMillis: millisecondsInDay,
        });
        const invitation = {
            dogId,
            dogName: dog.name,
            ownerId: owner.userId,
            ownerEmail: owner.email,
            invitedEmail,
            ...resolveShareTerms(terms, await readRecord(transaction, reference)),
            status: 'pending',
            mailStatus: 'sending',
            updatedAt: Date.now(),
        };
        countUse();
        transaction.set(reference, toDocument(invitation));
        return invitation;
    });
}

function saveMailStatus(reference, mailStatus) {
    return database.runTransaction(async (transaction) => {
        // The invitation can be accepted or withdrawn while its mail is being sent.
        if ((await transaction.get(reference)).exists) {
            transaction.update(reference, toDocument({ mailStatus }));
        }
    });
}

export const inviteByEmail = defineCallable(
    { requestShape, secrets: mailSecrets },
    async ({ email, ...request }, caller) => {
        requireVerifiedEmail(caller);
        const invitedEmail = emailSchema.validateSync(email);
        const reference = getInvitationReference(request.dogId, invitedEmail);

        const invitation = await saveInvitation(reference, { ...request, invitedEmail }, caller);
        const isMailSent = await sendMail(createInvitationMail(invitation));
        await saveMailStatus(reference, isMailSent ? 'sent' : 'failed');
        return { invitationId: reference.id, isMailSent };
    },
);
