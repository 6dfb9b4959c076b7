import { idSchema } from '../shared/schemas/fields.js';
import { competitionChangeShape, getCompetitionReference, requireLock } from './support/competitionAccess.js';
import { database, readRecord } from './support/database.js';
import { defineCallable } from './support/defineCallable.js';
import { writeEdit } from './support/recordChanges.js';

const requestShape = { ...competitionChangeShape, runId: idSchema };

/** Sets a run's `voidReason`. Null restores the run. */
export const voidRun = defineCallable({ requestShape }, (request, { userId }) =>
    database.runTransaction(async (transaction) => {
        await requireLock(transaction, request, userId);
        const reference = getCompetitionReference(request.competitionId).collection('runs').doc(request.runId);
        writeEdit(transaction, { type: 'run', reference, stored: await readRecord(transaction, reference) }, request);
    }),
);
