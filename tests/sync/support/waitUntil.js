const POLL_INTERVAL_MILLIS = 20;

/** Resolves to the first truthy result of `getResult`, which may be async. */
export async function waitUntil(getResult, { timeoutMillis = 60_000 } = {}) {
    const deadlineMillis = Date.now() + timeoutMillis;
    while (Date.now() < deadlineMillis) {
        const result = await getResult();
        if (result) {
            return result;
        }
        await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MILLIS));
    }
    throw new Error(`No truthy result within ${timeoutMillis} ms from ${getResult}`);
}
