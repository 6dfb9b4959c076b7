import { isShareActive } from '../shared/roles.js';
import { idSchema } from '../shared/schemas/fields.js';
import { createRefusal } from './support/createRefusal.js';
import { createShare } from './support/createShare.js';
import { queryByField, toDocument, toRecord } from './support/database.js';
import { defineCallable } from './support/defineCallable.js';
import { getDogReference, getShareReference, requireDogPermission } from './support/dogAccess.js';
import { isCodeRedeemable, redeemCode, typedCodeSchema, voidCode } from './support/singleUseCodes.js';

const requestShape = { code: typedCodeSchema, requestId: idSchema };

function transferShare(transaction, snapshot, claimer) {
    const share = toRecord(snapshot);
    if (share.userId === claimer.userId) {
        transaction.delete(snapshot.ref);
        return;
    }
    // A former member can still read their revoked or expired share, so it omits the new owner's address.
    const ownerEmail = isShareActive(share, Date.now()) ? claimer.email : null;
    transaction.update(snapshot.ref, toDocument({ ownerId: claimer.userId, ownerEmail, updatedAt: Date.now() }));
}

async function transferDog(transaction, { code, dogId, createdBy, createdByEmail }, claimer) {
    const { dog } = await requireDogPermission(transaction, dogId, createdBy, 'manage');
    if (dog.ownerId === claimer.userId) {
        throw createRefusal('already-owner', `User ${claimer.userId} already owns dog ${dogId}`);
    }
    const [shares, invitations, codes] = await Promise.all(
        ['shares', 'invitations', 'handoverCodes'].map((name) => transaction.get(queryByField(name, 'dogId', dogId))),
    );

    // updatedAt stays, so that edits which the former owner queued before the handover are not stale.
    transaction.update(getDogReference(dogId), toDocument({ ownerId: claimer.userId }));
    shares.docs.forEach((snapshot) => transferShare(transaction, snapshot, claimer));
    invitations.docs.forEach(({ ref }) => transaction.delete(ref));
    codes.docs
        .filter((snapshot) => snapshot.id !== code && isCodeRedeemable(toRecord(snapshot)))
        .forEach(({ ref }) => voidCode(transaction, ref));

    const formerOwnerShare = createShare({
        dogId,
        dogName: dog.name,
        userId: createdBy,
        invitedEmail: createdByEmail,
        ownerId: claimer.userId,
        ownerEmail: claimer.email,
        role: 'coowner',
    });
    transaction.set(getShareReference(dogId, createdBy), toDocument(formerOwnerShare));
}

export const claimHandover = defineCallable({ requestShape }, async (request, caller) => {
    const { dogId } = await redeemCode('handoverCodes', request, caller, (transaction, handover) =>
        transferDog(transaction, handover, caller),
    );
    return { dogId };
});
