import { formatCount } from '../../utils/formatCount.js';

const isNewSession = ({ writes: [write] }) => write.type === 'session' && write.operation === 'create';

/** Returns '1 session' or '3 changes'. */
export function formatItemCount(items) {
    return formatCount(items.length, items.every(isNewSession) ? 'session' : 'change');
}

function describeWaitingItems({ items, firstSync }) {
    if (items.length > 0) {
        return `${formatItemCount(items)} ${items.length === 1 ? 'is' : 'are'} saved on this phone and will upload later.`;
    }
    // Without this, an account that has not downloaded yet looks empty.
    return firstSync
        ? 'Dogs and sessions in your account will appear once Trotwell reaches the server.'
        : 'Everything you do is saved on this phone and will upload later.';
}

function describeFirstSync({ dogCount, completedDogCount, sessionCount }) {
    const progress = `${completedDogCount} of ${formatCount(dogCount, 'dog')}, ${formatCount(sessionCount, 'session')}`;
    return `${dogCount > 0 ? `${progress} so far. ` : ''}You can keep using the app.`;
}

/**
 * Returns `{ name, title, message }` for the sync service's status with the outbox's `items`. `name` is the first that
 * applies of 'failed', 'offline', 'paused', 'stalled', 'firstSync', 'syncing' and 'synced'.
 */
export function describeSyncState(status) {
    const { items, isOnline, areUploadsPaused, isUploadStalled, isDownloadStalled, isDownloading, firstSync } = status;
    const failedItems = items.filter((item) => item.failureReason);
    const hasItems = items.length > 0;

    if (failedItems.length > 0) {
        const message = `${failedItems.length === 1 ? 'It is' : 'They are'} still saved on this phone.`;
        return { name: 'failed', title: `${formatItemCount(failedItems)} couldn’t upload`, message };
    }
    if (!isOnline) {
        return { name: 'offline', title: 'You’re offline', message: describeWaitingItems(status) };
    }
    if (hasItems && areUploadsPaused) {
        return { name: 'paused', title: 'The server isn’t ready for uploads', message: describeWaitingItems(status) };
    }
    if ((hasItems && isUploadStalled) || isDownloadStalled) {
        return { name: 'stalled', title: 'Can’t sync right now', message: describeWaitingItems(status) };
    }
    if (firstSync) {
        return { name: 'firstSync', title: 'Bringing your data to this phone', message: describeFirstSync(firstSync) };
    }
    if (hasItems || isDownloading) {
        const message = hasItems ? `Uploading ${formatItemCount(items)}.` : 'Checking for changes from other phones.';
        return { name: 'syncing', title: 'Syncing', message };
    }
    return { name: 'synced', title: 'Everything is synced', message: 'All your changes are safe in your account.' };
}
