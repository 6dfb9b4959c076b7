export function createFakeCrashReporter({ onReport } = {}) {
    const reportedErrors = [];

    return {
        reportedErrors,
        reportError(error) {
            reportedErrors.push(error);
            onReport?.(error);
        },
    };
}
