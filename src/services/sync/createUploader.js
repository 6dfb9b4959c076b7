import { findNextItem } from '../store/outboxItems.js';
import { createRetryingTask } from './createRetryingTask.js';

const STALL_TIMEOUT_MILLIS = 20_000;

// These reasons are definitive answers of the server, so a retry of the same request fails too.
const REFUSAL_REASONS = ['forbidden', 'invalid', 'locked', 'not-found', 'stale'];

/** Sends the outbox in order, one item at a time, while `canUpload()`. */
export function createUploader({ store, itemSender, handleRefusal, clock, canUpload, onStallChanged, onError }) {
    const { outbox } = store;
    const getNextItem = () => findNextItem(outbox.getSnapshot().items);
    let cancelStallTimer = null;

    function reportStall() {
        outbox.setUploadingSequence(null);
        onStallChanged(true);
    }

    /**
     * An offline Firestore write never settles, and the SDK keeps every attempt queued. So the timeout only reports
     * the stall, and the same promise is awaited until the server answers.
     */
    async function uploadItem(item, isDirect) {
        outbox.setUploadingSequence(item.sequence);
        cancelStallTimer = clock.setTimer(reportStall, STALL_TIMEOUT_MILLIS);
        try {
            await itemSender.sendItem(item, isDirect);
            await outbox.acknowledgeItem(item.sequence);
        } catch (error) {
            if (!REFUSAL_REASONS.includes(error.reason)) {
                throw error;
            }
            await handleRefusal(item, isDirect);
        } finally {
            cancelStallTimer();
            outbox.setUploadingSequence(null);
        }
    }

    async function uploadItems(resetBackoff) {
        for (let item = getNextItem(); item; item = getNextItem()) {
            const isDirect = await itemSender.isSentDirectly(item);
            if (!canUpload()) {
                return;
            }
            await uploadItem(item, isDirect);
            resetBackoff();
            onStallChanged(false);
        }
    }

    const uploadTask = createRetryingTask({
        clock,
        task: uploadItems,
        canRun: canUpload,
        onError(error) {
            onStallChanged(true);
            onError(error);
        },
    });
    const unsubscribe = outbox.subscribe(uploadTask.requestRun);

    return {
        uploadNow: uploadTask.runNow,
        dispose() {
            unsubscribe();
            uploadTask.cancelRetry();
            cancelStallTimer?.();
        },
    };
}
