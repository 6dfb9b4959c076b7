import { competitionChangeShape, getCompetitionReference, requireLock } from './support/competitionAccess.js';
import { createRefusal } from './support/createRefusal.js';
import { database } from './support/database.js';
import { defineCallable } from './support/defineCallable.js';
import { writeEdit } from './support/recordChanges.js';

function requireUnchangedFormat(competition, changes) {
    const { status, runSec, metric } = { ...competition, ...changes };
    if (status === 'draft' || runSec !== competition.runSec || metric !== competition.metric) {
        throw createRefusal(
            'invalid',
            "runSec and metric are fixed, and status cannot be 'draft', after the first run",
        );
    }
}

export const updateCompetition = defineCallable({ requestShape: competitionChangeShape }, (request, { userId }) =>
    database.runTransaction(async (transaction) => {
        const competition = await requireLock(transaction, request, userId);
        const reference = getCompetitionReference(request.competitionId);
        writeEdit(transaction, { type: 'competition', reference, stored: competition }, request);
        if (competition.status !== 'draft') {
            requireUnchangedFormat(competition, request.changes);
        }
    }),
);
