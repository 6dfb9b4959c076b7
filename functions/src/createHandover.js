import { idSchema } from '../shared/schemas/fields.js';
import { database, queryByField, toRecord } from './support/database.js';
import { defineCallable } from './support/defineCallable.js';
import { requireDogPermission } from './support/dogAccess.js';
import { isCodeRedeemable, issueCode, typedCodeSchema, voidCode } from './support/singleUseCodes.js';

const requestShape = { dogId: idSchema, replacedCode: typedCodeSchema.optional() };

/** Returns the dog's current handover code. Issues a new one if there is none, or if it equals `replacedCode`. */
export const createHandover = defineCallable({ requestShape }, ({ dogId, replacedCode }, { userId, email }) =>
    database.runTransaction(async (transaction) => {
        await requireDogPermission(transaction, dogId, userId, 'manage');
        const { docs } = await transaction.get(queryByField('handoverCodes', 'dogId', dogId));
        const currentSnapshot = docs.find((snapshot) => isCodeRedeemable(toRecord(snapshot)));
        if (currentSnapshot && currentSnapshot.id !== replacedCode) {
            const { code, expiresAt } = toRecord(currentSnapshot);
            return { code, expiresAt };
        }

        const handover = await issueCode(transaction, 'handoverCodes', {
            dogId,
            createdBy: userId,
            createdByEmail: email,
        });
        if (currentSnapshot) {
            voidCode(transaction, currentSnapshot.ref);
        }
        return handover;
    }),
);
