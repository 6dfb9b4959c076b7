/** Settles as `promise` does, or rejects after `timeoutMillis` with an error whose `reason` is 'timeout'. */
export function runWithTimeout(promise, { clock, timeoutMillis }) {
    return new Promise((resolve, reject) => {
        const cancelTimer = clock.setTimer(() => {
            reject(Object.assign(new Error(`No result within timeoutMillis=${timeoutMillis}`), { reason: 'timeout' }));
        }, timeoutMillis);
        promise.then(resolve, reject).finally(cancelTimer);
    });
}
