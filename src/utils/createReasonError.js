/** Creates an error with the `reason` that `describeError` turns into the user's words. */
export function createReasonError(reason, message, cause) {
    return Object.assign(new Error(message, { cause }), { reason });
}
