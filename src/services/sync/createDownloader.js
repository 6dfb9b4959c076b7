import { createAccountPuller } from './createAccountPuller.js';
import { createCompetitionPuller } from './createCompetitionPuller.js';
import { createDogPuller } from './createDogPuller.js';
import { createListenerDefinitions } from './createListenerDefinitions.js';
import { createRetryingTask } from './createRetryingTask.js';
import { createScopePuller } from './createScopePuller.js';
import { createSubscriptionPool } from './createSubscriptionPool.js';
import { OVERLAP_MILLIS } from './downloadCursor.js';

const IDLE_INTERVAL_MILLIS = 15 * 60_000;
const DELETION_KEY = 'deletion';

/** Decides when to pull, and runs the live listeners, while `isConnected()`. */
export function createDownloader({ store, remoteDatabase, status, clock, isConnected, onError }) {
    let scheduledDownload = null;

    /** Keeps an earlier scheduled download. */
    function scheduleDownload(delayMillis) {
        const dueMillis = clock.getMonotonicMillis() + delayMillis;
        if (isConnected() && (!scheduledDownload || dueMillis < scheduledDownload.dueMillis)) {
            cancelScheduledDownload();
            scheduledDownload = { dueMillis, cancel: clock.setTimer(downloadTask.requestRun, delayMillis) };
        }
    }

    function cancelScheduledDownload() {
        scheduledDownload?.cancel();
        scheduledDownload = null;
    }

    const scheduleFollowUp = () => scheduleDownload(OVERLAP_MILLIS);
    const pullScope = createScopePuller({ store, remoteDatabase, clock, onUnsettledCursor: scheduleFollowUp });
    const dogs = createDogPuller({ store, remoteDatabase, pullScope, clock });
    const competitions = createCompetitionPuller({ store, remoteDatabase, pullScope });
    const pullAccount = createAccountPuller({ store, remoteDatabase, pullScope, dogs, competitions, status, clock });

    /**
     * A denial can mean that the account was deleted. While the marker has a listener, the SDK answers each read of it
     * from that listener, so only a new one asks the server.
     */
    function checkDeletionAfter(error) {
        if (error.reason === 'forbidden') {
            subscriptions.restart(DELETION_KEY);
        }
    }

    async function downloadAll() {
        cancelScheduledDownload();
        status.updateSnapshot({ isDownloading: true });
        try {
            await pullAccount();
        } catch (error) {
            status.updateSnapshot({ isDownloading: false, isDownloadStalled: true });
            checkDeletionAfter(error);
            throw error;
        }
        status.updateSnapshot({ isDownloading: false, isDownloadStalled: false });
        subscriptions.restartFailed();
        scheduleDownload(IDLE_INTERVAL_MILLIS);
    }

    async function downloadChangedDogs() {
        try {
            await dogs.pullDogList();
            // The first sync pulls one dog at a time, to bound its memory and count its progress.
            await (status.getSnapshot().firstSync ? downloadTask.requestRun() : dogs.pullContentOfChangedDogs());
        } catch (error) {
            // The full download takes over: it retries, shows in the status, and resumes a dog that is half pulled.
            onError(error);
            downloadTask.requestRun();
        }
    }

    const downloadTask = createRetryingTask({ clock, task: downloadAll, canRun: isConnected, onError });
    const changedDogsTask = createRetryingTask({ clock, task: downloadChangedDogs, canRun: isConnected, onError });

    const subscriptions = createSubscriptionPool({
        isConnected,
        onError(error, key) {
            onError(error);
            if (key !== DELETION_KEY) {
                checkDeletionAfter(error);
            }
            scheduleFollowUp();
        },
    });
    const definitions = createListenerDefinitions({
        store,
        remoteDatabase,
        dogs,
        competitions,
        onDogsChanged: changedDogsTask.requestRun,
        onDeleted: () => status.updateSnapshot({ isAccountDeleted: true }),
    });
    const unsubscribes = [
        subscriptions.subscribe(DELETION_KEY, definitions.defineDeletionListener()),
        subscriptions.subscribe('dogList', definitions.defineDogListListeners()),
        ...['dog', 'share', 'competition'].map((type) => store.getCollection(type).subscribe(subscriptions.updateAll)),
        store.outbox.subscribe(subscriptions.updateAll),
    ];

    return {
        downloadNow: downloadTask.runNow,
        updateListeners: subscriptions.updateAll,
        downloadCompetition: competitions.pullCompetition,
        refreshAccess: ({ type, id }) => (type === 'dog' ? dogs.refreshDog(id) : competitions.refreshCompetition(id)),
        subscribeToDog: (id) => subscriptions.subscribe(`dog/${id}`, definitions.defineDogListeners(id)),
        subscribeToCompetition: (id) =>
            subscriptions.subscribe(`competition/${id}`, definitions.defineCompetitionListeners(id)),

        /** Resolves once the dog list is current. The dogs' sessions follow. */
        async downloadDogs() {
            await dogs.pullDogList();
            changedDogsTask.requestRun();
        },

        /** `isConnected()` must be false already. */
        dispose() {
            unsubscribes.forEach((unsubscribe) => unsubscribe());
            subscriptions.updateAll();
            cancelScheduledDownload();
            downloadTask.cancelRetry();
        },
    };
}
