import { object } from 'yup';

import { heldLockAt } from '../../shared/competitionLock.js';
import { idSchema } from '../../shared/schemas/fields.js';
import { createRefusal } from './createRefusal.js';
import { database, readRecord } from './database.js';
import { requireLiveRecord, updatedAtSchema } from './recordChanges.js';

export const competitionChangeShape = {
    competitionId: idSchema,
    changes: object({ deviceId: idSchema }).required(),
    updatedAt: updatedAtSchema,
};

export function getCompetitionReference(competitionId) {
    return database.doc(`competitions/${competitionId}`);
}

export function getLockReference(competitionId) {
    return database.doc(`competitionLocks/${competitionId}`);
}

function createInitialLock(competitionId, competition) {
    const now = Date.now();
    return {
        competitionId,
        holderUserId: competition.ownerId,
        holderDeviceId: competition.deviceId,
        takenAt: now,
        memberIds: [competition.ownerId],
        continueCode: null,
        continueCodeExpiresAt: null,
        lockHistory: {},
        updatedAt: now,
        deletedAt: null,
    };
}

/** Resolves `{ competition, lock }`. Without a lock document, `lock` names the device that created the competition. */
export async function readCompetition(transaction, competitionId) {
    const reference = getCompetitionReference(competitionId);
    const competition = await readRecord(transaction, reference);
    requireLiveRecord(competition, reference);
    const lock = await readRecord(transaction, getLockReference(competitionId));
    return { competition, lock: lock ?? createInitialLock(competitionId, competition) };
}

export function requireMember(lock, userId) {
    if (!lock.memberIds.includes(userId)) {
        throw createRefusal('forbidden', `User ${userId} is not a member of competition ${lock.competitionId}`);
    }
}

/** Resolves the competition if the writer held its lock at `updatedAt`, and throws a refusal otherwise. */
export async function requireLock(transaction, { competitionId, changes, updatedAt }, userId) {
    const { competition, lock } = await readCompetition(transaction, competitionId);
    requireMember(lock, userId);
    if (!heldLockAt(competition, lock, { userId, deviceId: changes.deviceId }, updatedAt)) {
        throw createRefusal('locked', `Device ${changes.deviceId} did not hold the lock at ${updatedAt}`);
    }
    return competition;
}
