import { getHolderKey } from '../shared/competitionLock.js';
import { idSchema } from '../shared/schemas/fields.js';
import { getLockReference, readCompetition, requireMember } from './support/competitionAccess.js';
import { createRefusal } from './support/createRefusal.js';
import { database, toDocument, toRecord } from './support/database.js';
import { defineCallable } from './support/defineCallable.js';
import { redeemCode, typedCodeSchema } from './support/singleUseCodes.js';

const requestShape = {
    deviceId: idSchema,
    competitionId: idSchema.optional(),
    code: typedCodeSchema.optional(),
    requestId: idSchema.when('code', ([code], schema) => (code === undefined ? schema.optional() : schema)),
};

function moveLock(lock, userId, deviceId) {
    if (lock.holderUserId === userId && lock.holderDeviceId === deviceId) {
        return lock;
    }
    const now = Date.now();
    const lockHistory = { ...lock.lockHistory };
    delete lockHistory[getHolderKey(userId, deviceId)];
    // holderUserId is null after the holder's account is deleted.
    if (lock.holderUserId !== null) {
        lockHistory[getHolderKey(lock.holderUserId, lock.holderDeviceId)] = now;
    }
    const memberIds = [...new Set([...lock.memberIds, userId])];
    return {
        ...lock,
        holderUserId: userId,
        holderDeviceId: deviceId,
        takenAt: now,
        updatedAt: now,
        memberIds,
        lockHistory,
    };
}

async function takeLockByCode(request, caller) {
    const codeRecord = await redeemCode('continueCodes', request, caller, async (transaction, { competitionId }) => {
        const { lock } = await readCompetition(transaction, competitionId);
        const movedLock = moveLock(lock, caller.userId, request.deviceId);
        transaction.set(
            getLockReference(competitionId),
            toDocument({ ...movedLock, continueCode: null, continueCodeExpiresAt: null }),
        );
    });
    return codeRecord.competitionId;
}

async function takeLockAsMember({ competitionId, deviceId }, { userId }) {
    await database.runTransaction(async (transaction) => {
        const { lock } = await readCompetition(transaction, competitionId);
        requireMember(lock, userId);
        transaction.set(getLockReference(competitionId), toDocument(moveLock(lock, userId, deviceId)));
    });
    return competitionId;
}

/** Returns the lock as it is after the move, so a caller that has already lost it again sees the actual holder. */
export const takeCompetitionLock = defineCallable({ requestShape }, async (request, caller) => {
    const hasCode = request.code !== undefined;
    if (hasCode === (request.competitionId !== undefined)) {
        throw createRefusal('invalid', 'Exactly one of code and competitionId is required');
    }
    const competitionId = await (hasCode ? takeLockByCode(request, caller) : takeLockAsMember(request, caller));
    const lock = toRecord(await getLockReference(competitionId).get());
    return { competitionId, lock: { id: competitionId, ...lock } };
});
