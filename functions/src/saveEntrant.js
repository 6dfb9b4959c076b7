import { validateChanges, validateRecord } from '../shared/records.js';
import { idSchema } from '../shared/schemas/fields.js';
import { competitionChangeShape, getCompetitionReference, requireLock } from './support/competitionAccess.js';
import { database, readRecord, toDocument } from './support/database.js';
import { defineCallable } from './support/defineCallable.js';
import { isDeletion, writeEdit, writeTombstone } from './support/recordChanges.js';

const requestShape = { ...competitionChangeShape, entrantId: idSchema };

export const saveEntrant = defineCallable({ requestShape }, (request, { userId }) =>
    database.runTransaction(async (transaction) => {
        const { competitionId, entrantId, updatedAt } = request;
        await requireLock(transaction, request, userId);
        const reference = getCompetitionReference(competitionId).collection('entrants').doc(entrantId);
        const target = { type: 'entrant', reference, stored: await readRecord(transaction, reference) };

        // A new entrant arrives with all its fields, but the path determines competitionId.
        const { competitionId: ignoredCompetitionId, ...changes } = request.changes;

        if (isDeletion(changes)) {
            const { deviceId, ...deletion } = changes;
            writeTombstone(transaction, target, deletion);
        } else if (target.stored) {
            writeEdit(transaction, target, { changes, updatedAt });
        } else {
            const entrant = validateRecord('entrant', { ...validateChanges('entrant', changes), competitionId });
            transaction.create(reference, toDocument({ ...entrant, updatedAt, deletedAt: null }));
        }
    }),
);
