import { httpsCallable } from 'firebase/functions';
import { createReasonError } from '../utils/createReasonError.js';

const DEFAULT_TIMEOUT_MILLIS = 30_000;

const REASON_BY_CODE = {
    'functions/deadline-exceeded': 'timeout',
    'functions/unauthenticated': 'unauthenticated',
};

/**
 * Returns `callFunction(name, data, { timeoutMillis })`, which resolves a callable's result. It rejects with an error
 * whose `reason` is the server's typed reason, or 'offline', 'timeout', 'unauthenticated' or 'internal'.
 */
export function createFunctionCaller({ functions, network }) {
    return async function callFunction(name, data = {}, { timeoutMillis = DEFAULT_TIMEOUT_MILLIS } = {}) {
        if (!network.getSnapshot().isOnline) {
            throw createReasonError('offline', `Callable ${name} was not sent: the network is down`);
        }
        try {
            const response = await httpsCallable(functions, name, { timeout: timeoutMillis })(data);
            return response.data;
        } catch (error) {
            // The SDK reports a failed request as functions/internal, the same as a server fault.
            const transportReason = network.getSnapshot().isOnline ? 'internal' : 'offline';
            const reason = error.details?.reason ?? REASON_BY_CODE[error.code] ?? transportReason;
            throw createReasonError(reason, `Callable ${name} failed with reason ${reason}`, error);
        }
    };
}
