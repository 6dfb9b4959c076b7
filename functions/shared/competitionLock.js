export function getHolderKey(userId, deviceId) {
    return `${userId}_${deviceId}`;
}

/** Without a lock document, the device that created the competition is the holder. */
export function isLockHolder(competition, lock, { userId, deviceId }) {
    return lock
        ? lock.holderUserId === userId && lock.holderDeviceId === deviceId
        : competition.ownerId === userId && competition.deviceId === deviceId;
}

/** True for the current holder, and for a former holder that lost the lock after `updatedAt`. */
export function heldLockAt(competition, lock, writer, updatedAt) {
    const lostAt = lock?.lockHistory[getHolderKey(writer.userId, writer.deviceId)];
    return isLockHolder(competition, lock, writer) || (lostAt !== undefined && updatedAt < lostAt);
}
