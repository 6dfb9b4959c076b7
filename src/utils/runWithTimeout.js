import { createReasonError } from './createReasonError.js';

/** Settles as `promise` does, or rejects after `timeoutMillis` with an error whose `reason` is 'timeout'. */
export function runWithTimeout(promise, { clock, timeoutMillis }) {
    return new Promise((resolve, reject) => {
        const cancelTimer = clock.setTimer(() => {
            reject(createReasonError('timeout', `No result within timeoutMillis=${timeoutMillis}`));
        }, timeoutMillis);
        promise.then(resolve, reject).finally(cancelTimer);
    });
}
