import { object } from 'yup';

import { validateChanges } from '../shared/records.js';
import { photoSchema } from '../shared/schemas/dog.js';
import { idSchema } from '../shared/schemas/fields.js';
import { createRefusal } from './support/createRefusal.js';
import { database, readRecord, toDocument } from './support/database.js';
import { defineCallable } from './support/defineCallable.js';
import { getDogReference, requireDogPermission } from './support/dogAccess.js';
import { deletionSchema, isDeletion, requireLatestWrite, updatedAtSchema, writeEdit } from './support/recordChanges.js';

const requestShape = { dogId: idSchema, changes: object(), photo: object(), updatedAt: updatedAtSchema };

function getPhotoPath(dogId) {
    return `dogs/${dogId}/photos/profile`;
}

async function writePhoto(transaction, { dogId, photo, updatedAt }) {
    (isDeletion(photo) ? deletionSchema : photoSchema.exact()).validateSync(photo, { strict: true });
    const reference = database.doc(getPhotoPath(dogId));
    const stored = await readRecord(transaction, reference);
    if (stored) {
        requireLatestWrite(stored, { changes: photo, updatedAt });
    }
    transaction.set(reference, toDocument({ deletedAt: null, ...photo, updatedAt }));
}

function writeFields(transaction, dog, { dogId, changes, updatedAt }) {
    writeEdit(transaction, { type: 'dog', reference: getDogReference(dogId), stored: dog }, { changes, updatedAt });

    // These constraints depend on stored values. A refusal rolls the edit back.
    const { walkMaxMs, trotMaxMs, photoPath } = { ...dog, ...changes };
    validateChanges('dog', { walkMaxMs, trotMaxMs });
    if (photoPath !== null && photoPath !== getPhotoPath(dogId)) {
        throw createRefusal('invalid', `photoPath must be null or ${getPhotoPath(dogId)}`);
    }
}

export const updateDog = defineCallable({ requestShape }, async (request, { userId }) => {
    if (!request.changes && !request.photo) {
        throw createRefusal('invalid', 'Either changes or photo is required');
    }
    await database.runTransaction(async (transaction) => {
        const { dog } = await requireDogPermission(transaction, request.dogId, userId, 'edit');
        if (request.photo) {
            await writePhoto(transaction, request);
        }
        if (request.changes) {
            writeFields(transaction, dog, request);
        }
    });
});
