import { createReasonError } from '../../utils/createReasonError.js';
import { runWithTimeout } from '../../utils/runWithTimeout.js';

const TIMEOUT_MILLIS = 15_000;

const REASON_BY_CODE = {
    // Production answers with invalid-credential, and the emulator with the other two.
    'auth/invalid-credential': 'wrong-credentials',
    'auth/wrong-password': 'wrong-credentials',
    'auth/user-not-found': 'wrong-credentials',
    'auth/email-already-in-use': 'email-in-use',
    'auth/invalid-email': 'invalid-email',
    'auth/weak-password': 'weak-password',
    'auth/password-does-not-meet-requirements': 'weak-password',
    'auth/user-disabled': 'account-disabled',
    'auth/too-many-requests': 'rate-limited',
    'auth/network-request-failed': 'offline',
    'auth/user-token-expired': 'unauthenticated',
};

/** Resolves as the Firebase Auth `request` does, or rejects with an error that has a `reason`, at the latest after 15 s. */
export function runAuthRequest(request, clock) {
    const mappedRequest = request.catch((error) => {
        throw createReasonError(
            REASON_BY_CODE[error.code] ?? 'internal',
            `Firebase Auth failed with ${error.code}`,
            error,
        );
    });
    return runWithTimeout(mappedRequest, { clock, timeoutMillis: TIMEOUT_MILLIS });
}
