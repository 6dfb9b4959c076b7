import { millisecondsInDay } from 'date-fns/constants';
import { isDeepStrictEqual } from 'node:util';
import { object } from 'yup';

import { createTombstone, validateChanges } from '../../shared/records.js';
import { instantSchema } from '../../shared/schemas/fields.js';
import { createRefusal } from './createRefusal.js';
import { toDocument } from './database.js';

// The conflict handling in this file matches that of firestore.rules for a document's owner.

export const updatedAtSchema = instantSchema.integer().test({
    name: 'clock-skew',
    message: 'updatedAt must be at most a day ahead of the server',
    skipAbsent: true,
    test: (updatedAt) => updatedAt <= Date.now() + millisecondsInDay,
});

export const changeRequestShape = { changes: object().required(), updatedAt: updatedAtSchema };

export const deletionSchema = object({ deletedAt: instantSchema }).exact();

export function isDeletion(changes) {
    return 'deletedAt' in changes;
}

export function requireLiveRecord(record, reference) {
    if (!record || record.deletedAt !== null) {
        throw createRefusal('not-found', `${reference.path} is missing or deleted`);
    }
}

export function requireLatestWrite(stored, { changes, updatedAt }) {
    const isReplay =
        updatedAt === stored.updatedAt &&
        Object.entries(changes).every(([field, value]) => isDeepStrictEqual(stored[field], value));
    if (updatedAt <= stored.updatedAt && !isReplay) {
        throw createRefusal('stale', `updatedAt ${updatedAt} is not after the stored ${stored.updatedAt}`);
    }
}

export function writeEdit(transaction, { type, reference, stored }, { changes, updatedAt }) {
    validateChanges(type, changes);
    requireLiveRecord(stored, reference);
    requireLatestWrite(stored, { changes, updatedAt });
    transaction.update(reference, toDocument({ ...changes, updatedAt }));
}

export function writeTombstone(transaction, { type, reference, stored }, changes) {
    const { deletedAt } = deletionSchema.validateSync(changes, { strict: true });
    if (stored?.deletedAt) {
        return;
    }
    requireLiveRecord(stored, reference);
    transaction.set(reference, toDocument(createTombstone(type, stored, deletedAt)));
}

export function writeEditOrTombstone(transaction, target, { changes, updatedAt }) {
    if (isDeletion(changes)) {
        writeTombstone(transaction, target, changes);
    } else {
        writeEdit(transaction, target, { changes, updatedAt });
    }
}
