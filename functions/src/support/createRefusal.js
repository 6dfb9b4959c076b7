import { HttpsError } from 'firebase-functions/https';

const STATUS_BY_REASON = {
    'account-deleted': 'permission-denied',
    'already-member': 'already-exists',
    'already-owner': 'already-exists',
    expired: 'failed-precondition',
    forbidden: 'permission-denied',
    invalid: 'invalid-argument',
    locked: 'failed-precondition',
    'not-found': 'not-found',
    'rate-limited': 'resource-exhausted',
    'recent-login-required': 'failed-precondition',
    stale: 'failed-precondition',
    unauthenticated: 'unauthenticated',
    'unverified-email': 'failed-precondition',
    used: 'failed-precondition',
};

/** The app selects its message by `details.reason`; `message` is for logs. */
export function createRefusal(reason, message) {
    return new HttpsError(STATUS_BY_REASON[reason], message, { reason });
}
