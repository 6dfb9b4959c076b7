import { getHolderKey, isLockHolder } from '../../../functions/shared/competitionLock.js';

/**
 * Describes the lock from the view of one `device` (`{ userId, deviceId }`). `lock` is null until the competition is
 * first handed on. `lostAt` is when this device lost the lock, or null if it holds it or never did.
 */
export function getLockState(competition, lock, device) {
    const isHolder = isLockHolder(competition, lock, device);
    return {
        isHolder,
        isHeldByOwnAccount: (lock?.holderUserId ?? competition.ownerId) === device.userId,
        lostAt: isHolder ? null : (lock?.lockHistory[getHolderKey(device.userId, device.deviceId)] ?? null),
    };
}

/** True for a run saved on this device after `lostAt`. The server refuses it until the device has the lock again. */
export function isRunWithheld(run, lostAt) {
    return lostAt !== null && run.syncState !== 'synced' && run.updatedAt >= lostAt;
}
