import { signInWithEmailAndPassword } from 'firebase/auth';
import { disableNetwork, doc, enableNetwork, getDocFromServer, setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { createFakeAdapters } from '../../../dev/fakes/createFakeAdapters.js';
import { createFakeClock } from '../../../dev/fakes/createFakeClock.js';
import { createAppServices } from '../../../src/services/createAppServices.js';
import { findNextItem } from '../../../src/services/store/outboxItems.js';
import { closeEmulatorClient, createAccount, createEmulatorClient, getEmulatorHosts } from '../../support/emulators.js';
import { startLoopbackProxy } from './startLoopbackProxy.js';
import { waitUntil } from './waitUntil.js';

// The SDK logs every cut connection and refused write, and these tests cause both on purpose.
setLogLevel('silent');

const openPhones = new Set();

/** The time follows the server's, which the rules compare it with. Timers fire only when the test advances it. */
function createPhoneClock() {
    const clock = createFakeClock({ startMillis: 0 });
    return { ...clock, now: () => Date.now() + clock.now() };
}

async function canReachServer(firestore) {
    await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
    return getDocFromServer(doc(firestore, 'config/app')).catch(() => false);
}

async function signIn(firebase, account) {
    if (!account) {
        return createAccount(firebase, { isEmailVerified: false });
    }
    await signInWithEmailAndPassword(firebase.auth, account.email, account.password);
    return account;
}

/**
 * Starts the app's services, without screens, behind proxies to the Firestore and Functions emulators. The phone signs
 * in to `account`, or to a new one, unless `hasToken` is false.
 * The result is also a valid first argument for the functions of fixtures.js.
 */
export async function startPhone({ account: existingAccount, storage, isOnline = true, hasToken = true } = {}) {
    const emulatorHosts = getEmulatorHosts();
    const proxies = await Promise.all([emulatorHosts.firestore, emulatorHosts.functions].map(startLoopbackProxy));
    const firebase = createEmulatorClient({ hosts: { firestore: proxies[0].host, functions: proxies[1].host } });
    const account = hasToken ? await signIn(firebase, existingAccount) : existingAccount;
    const clock = createPhoneClock();
    const adapters = { ...createFakeAdapters({ clock }), ...(storage && { storage }), createId: randomUUID, firebase };
    const cutConnection = () => proxies.forEach((proxy) => proxy.cut());

    function goOffline() {
        cutConnection();
        adapters.network.setOnline(false);
    }

    if (!isOnline) {
        goOffline();
    }
    const services = createAppServices(adapters);
    const getAccountServices = () => services.activeAccount.getSnapshot().accountServices;

    const phone = {
        account,
        userId: account.userId,
        email: account.email,
        adapters,
        clock,
        services,
        callFunction: services.callFunction,
        get store() {
            return getAccountServices()?.store;
        },
        get sync() {
            return getAccountServices()?.sync;
        },
        getItems: () => phone.store.outbox.getSnapshot().items,

        /** These three leave the network adapter reporting a connection. */
        cutConnection,
        dropResponses: () => proxies.forEach((proxy) => proxy.dropResponses()),
        restoreConnection: () => proxies.forEach((proxy) => proxy.restore()),

        goOffline,
        async goOnline() {
            phone.restoreConnection();
            // Node's gRPC channel has a backoff of its own, which the phone's transport lacks.
            await waitUntil(() => canReachServer(firebase.firestore));
            adapters.network.setOnline(true);
        },

        /** Resolves when every item has uploaded, failed or is held. */
        waitForUploads: () => waitUntil(() => !findNextItem(phone.getItems())),

        /** Resolves when the uploads have ended and a download that began after them has succeeded. */
        async synchronize() {
            await phone.waitForUploads();
            await waitUntil(async () => {
                await phone.sync.download();
                return !phone.sync.getSnapshot().isDownloadStalled;
            });
        },

        /** Ends the process without warning, and launches the app again on the same storage. */
        async restart(options) {
            const nextStorage = adapters.storage.restart();
            await phone.close();
            return startPhone({ account, storage: nextStorage, ...options });
        },

        async close() {
            openPhones.delete(phone);
            cutConnection();
            await services.dispose();
            await closeEmulatorClient(firebase);
            await Promise.all(proxies.map((proxy) => proxy.close()));
        },
    };
    openPhones.add(phone);
    const getAuthStatus = () => services.auth.getSnapshot().status;
    await waitUntil(() =>
        hasToken ? phone.store && getAuthStatus() === 'signedIn' : !phone.store && getAuthStatus() === 'expired',
    );
    return phone;
}

export async function startSyncedPhone(options) {
    const phone = await startPhone(options);
    await phone.synchronize();
    return phone;
}

/** Closes every phone, and rejects if one of them reported a defect. */
export async function closePhones() {
    const reportedErrors = [...openPhones].flatMap((phone) => phone.adapters.crashReporter.reportedErrors);
    await Promise.all([...openPhones].map((phone) => phone.close()));
    if (reportedErrors.length > 0) {
        throw reportedErrors[0];
    }
}
