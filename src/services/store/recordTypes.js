const DOG_CHILD = { parentType: 'dog', parentField: 'dogId' };
const COMPETITION_CHILD = { parentType: 'competition', parentField: 'competitionId', hasDeviceId: true };

/**
 * `ownerField` names the only user who may write the document directly. Without one, the parent's owner or the
 * account may. `isReplacedWhole` marks a type whose id is fixed, so a new value may follow a tombstone.
 */
export const RECORD_TYPES = {
    user: {},
    treadmill: { ownerField: 'userId' },
    workout: {},
    dog: { ownerField: 'ownerId' },
    photo: { parentType: 'dog', isReplacedWhole: true },
    weightEntry: { ...DOG_CHILD, ownerField: 'createdBy' },
    dogWorkout: { ...DOG_CHILD, ownerField: 'createdBy' },
    session: { ...DOG_CHILD, ownerField: 'recordedBy', hasSyncState: true },
    share: { isServerWritten: true },
    competition: { ownerField: 'ownerId', hasDeviceId: true },
    entrant: COMPETITION_CHILD,
    run: { ...COMPETITION_CHILD, ownerField: 'recordedBy', hasSyncState: true },
    competitionLock: { isServerWritten: true },
};

export function getChildTypes(parentType) {
    return Object.keys(RECORD_TYPES).filter((type) => RECORD_TYPES[type].parentType === parentType);
}

/** Returns `{ type, id }` of the dog or competition whose access rules govern a record, or null. */
export function getRootReference({ type, id, parentId }) {
    const { parentType } = RECORD_TYPES[type];
    if (parentType) {
        return { type: parentType, id: parentId };
    }
    return getChildTypes(type).length > 0 ? { type, id } : null;
}

export function isLiveRecord(record) {
    return Boolean(record) && !record.deletedAt;
}

/** Returns whether `incomingRecord` replaces `storedRecord`. Server answers can arrive out of order. */
export function supersedesRecord(type, incomingRecord, storedRecord) {
    const { isServerWritten, isReplacedWhole } = RECORD_TYPES[type];
    if (!storedRecord || isServerWritten) {
        return true;
    }
    if (!isReplacedWhole && (incomingRecord.deletedAt || storedRecord.deletedAt)) {
        return Boolean(incomingRecord.deletedAt);
    }
    return incomingRecord.updatedAt >= storedRecord.updatedAt;
}
