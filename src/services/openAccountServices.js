import { createAccountActions } from './account/createAccountActions.js';
import { createCompetitionService } from './competitions/createCompetitionService.js';
import { createPushService } from './createPushService.js';
import { createCueService } from './cues/createCueService.js';
import { createRecordingService } from './recording/createRecordingService.js';
import { createSharingService } from './sharing/createSharingService.js';
import { openLocalStore } from './store/openLocalStore.js';
import { createSyncService } from './sync/createSyncService.js';

/** Opens one account's local store and creates the services on it. They live until `close`. */
export async function openAccountServices({ userId, adapters, appServices }) {
    const { appState, clock, crashReporter, createId, firebase, haptics, locale, network, storage } = adapters;
    const { activeAccount, appConfig, auth, callFunction, devicePreferences, sensors } = appServices;
    const { email } = auth.getSnapshot().user;

    const store = await openLocalStore({ storage, clock, userId, deviceId: devicePreferences.getSnapshot().deviceId });
    const sync = createSyncService({
        store,
        firebase,
        auth,
        callFunction,
        network,
        appState,
        appConfig,
        clock,
        reportError: crashReporter.reportError,
    });
    const recording = createRecordingService({
        userId,
        store,
        sensors,
        appConfig,
        storage,
        clock,
        createId,
        keepAlive: adapters.keepAlive,
        keepAwake: adapters.keepAwake,
        haptics,
        appState,
        crashReporter,
        getUserEmail: () => email,
    });
    const competitions = createCompetitionService({ store, sync, recording, callFunction, clock, createId });
    const cues = createCueService({ recording, store, locale, speech: adapters.speech, haptics });
    const sharing = createSharingService({
        userId,
        firestore: firebase.firestore,
        callFunction,
        sync,
        locale,
        createId,
    });
    const push = createPushService({ pushGateway: adapters.pushGateway, sync, crashReporter });
    const account = createAccountActions({
        userId,
        auth,
        activeAccount,
        store,
        sync,
        recording,
        callFunction,
        adapters,
    });

    async function close() {
        [account, push, cues, sync].forEach((service) => service.dispose());
        // The recordings write their last checkpoint before the store refuses writes.
        await recording.dispose();
        await store.dispose();
    }

    await recording.whenRestored;
    return { userId, store, sync, recording, competitions, cues, sharing, push, account, close };
}
