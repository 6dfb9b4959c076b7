import { heldLockAt } from '../../../functions/shared/competitionLock.js';
import { getDogRole, hasPermission } from '../../../functions/shared/roles.js';
import { getUncontestedFields } from '../store/applyWrites.js';
import { RECORD_TYPES } from '../store/recordTypes.js';

/**
 * Compares a refused write with the server's record and with its dog or competition (`root`).
 * Returns the writes to send instead, which are none if the server's state wins, or null if this is no conflict.
 */
export function rebaseWrite(write, serverRecord, root) {
    const { isReplacedWhole } = RECORD_TYPES[write.type];
    if ((serverRecord?.deletedAt && !isReplacedWhole) || (root?.deletedAt && write.operation !== 'create')) {
        return [];
    }
    if (!serverRecord || serverRecord.updatedAt < write.updatedAt) {
        return null;
    }
    if (write.operation !== 'edit') {
        // A deletion is never stale, except that of a record which is replaced whole.
        return write.operation === 'create' || isReplacedWhole ? [] : null;
    }
    const fields = getUncontestedFields(write, serverRecord);
    return Object.keys(fields).length > 0 ? [{ ...write, fields, updatedAt: serverRecord.updatedAt + 1 }] : [];
}

function getRequiredPermission({ type, operation, subject }, userId) {
    if (type === 'dog' && operation === 'delete') {
        return 'manage';
    }
    const isOwnRecord = subject[RECORD_TYPES[type].ownerField] === userId;
    return isOwnRecord && (type === 'session' || type === 'dogWorkout') ? 'record' : 'edit';
}

/**
 * Returns why the server refuses a write that is no conflict: 'deleted', 'no-access', 'locked' or 'refused'.
 * `access` is `{ type, root, share, lock }` as the server holds them, or null for the account's own records.
 */
export function diagnoseRefusal(write, access, { userId, deviceId, nowMillis }) {
    if (!access || (write.operation === 'create' && write.type === access.type)) {
        return 'refused';
    }
    const { type, root, share, lock } = access;
    if (!root || root.deletedAt) {
        return root ? 'deleted' : 'no-access';
    }
    if (type === 'competition') {
        return heldLockAt(root, lock, { userId, deviceId }, write.updatedAt) ? 'refused' : 'locked';
    }
    const role = getDogRole(root, share, userId, nowMillis);
    return hasPermission(role, getRequiredPermission(write, userId)) ? 'refused' : 'no-access';
}
