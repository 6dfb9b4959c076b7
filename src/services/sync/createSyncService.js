import { createObservable } from '../../utils/createObservable.js';
import { NO_PROGRESS } from './createAccountPuller.js';
import { createDownloader } from './createDownloader.js';
import { createItemSender } from './createItemSender.js';
import { createRefusalHandler } from './createRefusalHandler.js';
import { createRemoteDatabase } from './createRemoteDatabase.js';
import { createUploader } from './createUploader.js';
import { createUploadWaiter } from './createUploadWaiter.js';
import { monitorRetakenLocks } from './monitorRetakenLocks.js';
import { monitorShareExpiry } from './monitorShareExpiry.js';

const INITIAL_STATUS = {
    isOnline: false,
    areUploadsPaused: false,
    isUploadStalled: false,
    isDownloading: false,
    isDownloadStalled: false,
    isAccountDeleted: false,
    lastSyncedAt: null,
    // { dogCount, completedDogCount, sessionCount } until this phone has completed one download.
    firstSync: null,
};

/** Keeps the account's local store and the server in step, from now until `dispose()`. */
export function createSyncService({
    store,
    firebase,
    auth,
    callFunction,
    network,
    appState,
    appConfig,
    clock,
    reportError,
}) {
    const status = createObservable(INITIAL_STATUS);
    let isDisposed = false;
    let wasConnected = false;

    function isSignedIn() {
        const { status: authStatus, user } = auth.getSnapshot();
        return !isDisposed && authStatus === 'signedIn' && user.id === store.userId;
    }

    function canUpload() {
        const { isLoaded, uploadsEnabled } = appConfig.getSnapshot();
        return isConnected() && isLoaded && uploadsEnabled;
    }

    const isConnected = () => isSignedIn() && network.getSnapshot().isOnline && !status.getSnapshot().isAccountDeleted;

    /** An error with a `reason` is a state of the network, the server or the storage. Any other is a defect. */
    function onError(error) {
        if (!isDisposed && !error.reason) {
            reportError(error);
        }
    }

    const remoteDatabase = createRemoteDatabase({
        firestore: firebase.firestore,
        clock,
        userId: store.userId,
        isSignedIn,
    });
    const downloader = createDownloader({ store, remoteDatabase, status, clock, isConnected, onError });
    const itemSender = createItemSender({ store, remoteDatabase, callFunction });
    const { refreshAccess } = downloader;
    const uploader = createUploader({
        store,
        itemSender,
        handleRefusal: createRefusalHandler({ store, remoteDatabase, itemSender, refreshAccess, clock }),
        clock,
        canUpload,
        onStallChanged: (isUploadStalled) => status.updateSnapshot({ isUploadStalled }),
        onError,
    });

    /** Resolves when the download has ended. The upload can take as long as the connection is down. */
    async function syncNow() {
        const { isUploadStalled, isDownloadStalled } = status.getSnapshot();
        if (isUploadStalled || isDownloadStalled) {
            await remoteDatabase.reconnect().catch(onError);
        }
        uploader.uploadNow();
        return downloader.downloadNow();
    }

    function updateConnection() {
        const isResumed = isConnected() && !wasConnected;
        wasConnected = isConnected();
        downloader.updateListeners();
        if (isResumed) {
            syncNow();
        }
    }

    async function handleNetworkChange({ isOnline }) {
        if (isOnline !== status.getSnapshot().isOnline) {
            status.updateSnapshot({ isOnline, isUploadStalled: false, isDownloadStalled: false });
            if (isOnline) {
                await remoteDatabase.reconnect().catch(onError);
            } else {
                store.outbox.setUploadingSequence(null);
            }
            updateConnection();
        }
    }

    function handleConfigChange({ uploadsEnabled }) {
        status.updateSnapshot({ areUploadsPaused: !uploadsEnabled });
        uploader.uploadNow();
    }

    async function loadLastSync() {
        const lastSyncedAt = await store.serverCopy.readLastSyncedAt();
        status.updateSnapshot({ lastSyncedAt, firstSync: lastSyncedAt === null ? NO_PROGRESS : null });
    }

    const stopFunctions = [
        auth.subscribe(updateConnection),
        network.subscribe(handleNetworkChange),
        appConfig.subscribe(handleConfigChange),
        appState.subscribe(({ isActive }) => isActive && syncNow()),
        monitorShareExpiry({ store, clock, appState, onError }),
        monitorRetakenLocks({ store, onError }),
        uploader.dispose,
        downloader.dispose,
    ];
    status.updateSnapshot({
        isOnline: network.getSnapshot().isOnline,
        areUploadsPaused: !appConfig.getSnapshot().uploadsEnabled,
    });
    loadLastSync().catch(onError);
    updateConnection();

    return {
        subscribe: status.subscribe,
        getSnapshot: status.getSnapshot,
        download: downloader.downloadNow,
        downloadDogs: downloader.downloadDogs,
        downloadCompetition: downloader.downloadCompetition,
        subscribeToDog: downloader.subscribeToDog,
        subscribeToCompetition: downloader.subscribeToCompetition,
        waitForUpload: createUploadWaiter({ outbox: store.outbox, status, uploadNow: uploader.uploadNow, clock }),
        syncNow,
        dispose() {
            isDisposed = true;
            stopFunctions.forEach((stop) => stop());
        },
    };
}
