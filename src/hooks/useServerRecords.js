import { useEffect, useState } from 'react';

const LOADING_RESULT = { status: 'loading', records: [] };

/**
 * Follows a server query while mounted, and returns `{ status, records, retry }`.
 * `subscribe(key, { onRecords, onError })` must be stable, and return its unsubscribe function.
 */
export function useServerRecords(subscribe, key) {
    const [result, setResult] = useState(LOADING_RESULT);
    const [attemptCount, setAttemptCount] = useState(0);

    useEffect(
        () =>
            subscribe(key, {
                onRecords: (records) => setResult({ key, status: 'ready', records }),
                onError: () => setResult({ key, status: 'error', records: [] }),
            }),
        [subscribe, key, attemptCount],
    );

    function retry() {
        setResult(LOADING_RESULT);
        setAttemptCount(attemptCount + 1);
    }

    const { status, records } = result.key === key ? result : LOADING_RESULT;
    return { status, records, retry };
}
