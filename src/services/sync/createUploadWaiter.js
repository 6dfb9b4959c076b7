import { createReasonError } from '../../utils/createReasonError.js';
import { runWithTimeout } from '../../utils/runWithTimeout.js';

const UPLOAD_TIMEOUT_MILLIS = 30_000;

/**
 * Returns `waitForUpload(type, id)`, which resolves once the record has no change left to send. It rejects with the
 * reason 'offline', 'uploads-paused', 'upload-failed' (the server refused to create the record) or 'timeout'.
 */
export function createUploadWaiter({ outbox, status, uploadNow, clock }) {
    function getUploadState(type, id) {
        const findWrite = (item) => item.writes.find((write) => write.type === type && write.id === id);
        const items = outbox.getSnapshot().items.filter(findWrite);
        if (items.length === 0 || items[0].failureReason) {
            // A refused edit holds the later ones, but the record itself is on the server.
            return items.length > 0 && findWrite(items[0]).operation === 'create' ? 'upload-failed' : 'uploaded';
        }
        const { isOnline, areUploadsPaused } = status.getSnapshot();
        if (!isOnline) {
            return 'offline';
        }
        return areUploadsPaused ? 'uploads-paused' : 'waiting';
    }

    return async function waitForUpload(type, id) {
        let unsubscribes = [];
        const outcome = new Promise((resolve, reject) => {
            function checkUpload() {
                const state = getUploadState(type, id);
                if (state === 'uploaded') {
                    resolve();
                } else if (state !== 'waiting') {
                    reject(createReasonError(state, `Cannot upload ${type} ${id}: ${state}`));
                }
            }
            unsubscribes = [outbox.subscribe(checkUpload), status.subscribe(checkUpload)];
            checkUpload();
        });
        uploadNow();
        try {
            await runWithTimeout(outcome, { clock, timeoutMillis: UPLOAD_TIMEOUT_MILLIS });
        } finally {
            unsubscribes.forEach((unsubscribe) => unsubscribe());
        }
    };
}
