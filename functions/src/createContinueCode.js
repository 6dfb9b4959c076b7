import { idSchema } from '../shared/schemas/fields.js';
import { getLockReference, readCompetition } from './support/competitionAccess.js';
import { createRefusal } from './support/createRefusal.js';
import { database, toDocument } from './support/database.js';
import { defineCallable } from './support/defineCallable.js';
import { issueCode } from './support/singleUseCodes.js';

const requestShape = { competitionId: idSchema };

/** Returns the competition's current continue code, and issues one if there is none. */
export const createContinueCode = defineCallable({ requestShape }, ({ competitionId }, { userId }) =>
    database.runTransaction(async (transaction) => {
        const { competition, lock } = await readCompetition(transaction, competitionId);
        if (userId !== competition.ownerId && userId !== lock.holderUserId) {
            throw createRefusal('forbidden', `User ${userId} neither owns nor holds competition ${competitionId}`);
        }
        if (lock.continueCode !== null && Date.now() < lock.continueCodeExpiresAt) {
            return { code: lock.continueCode, expiresAt: lock.continueCodeExpiresAt };
        }

        const { code, expiresAt } = await issueCode(transaction, 'continueCodes', { competitionId, createdBy: userId });
        transaction.set(
            getLockReference(competitionId),
            toDocument({ ...lock, continueCode: code, continueCodeExpiresAt: expiresAt, updatedAt: Date.now() }),
        );
        return { code, expiresAt };
    }),
);
