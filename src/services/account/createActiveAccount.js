import { createObservable } from '../../utils/createObservable.js';
import { createSerialQueue } from '../../utils/createSerialQueue.js';

const CLOSED = { status: 'closed', accountServices: null };

/**
 * Opens and closes the services of the account that `auth` names. An observable of `{ status, accountServices }`,
 * where `status` is 'opening', 'open', 'closed', or 'error' when the phone's storage cannot be read.
 */
export function createActiveAccount({ auth, prepareDevice, openAccountServices, crashReporter }) {
    const state = createObservable({ status: 'opening', accountServices: null });
    const enqueue = createSerialQueue();
    const getServices = () => state.getSnapshot().accountServices;
    let isDevicePrepared = false;
    let isDisposed = false;

    function getRequiredUserId() {
        const { status, user } = auth.getSnapshot();
        // An expired sign-in must not end a recording, so the account stays open until the last one is finished.
        const isUsable =
            status === 'restoring' ||
            status === 'signedIn' ||
            (status === 'expired' && getServices()?.recording.hasLiveRecording());
        return isUsable && !isDisposed ? user.id : null;
    }

    async function closeAccount() {
        const accountServices = getServices();
        state.setSnapshot(CLOSED);
        await accountServices?.close();
    }

    async function applyAuthState() {
        if (!isDevicePrepared) {
            await prepareDevice();
            isDevicePrepared = true;
        }
        const userId = getRequiredUserId();
        if (auth.getSnapshot().status === 'starting' || userId === getServices()?.userId) {
            return;
        }
        if (userId === null || getServices()) {
            await closeAccount();
        }
        if (userId !== null) {
            state.setSnapshot({ status: 'opening', accountServices: null });
            const accountServices = await openAccountServices(userId);
            accountServices.recording.subscribe(refresh);
            state.setSnapshot({ status: 'open', accountServices });
        }
    }

    function refresh() {
        return enqueue(applyAuthState).catch((error) => {
            crashReporter.reportError(error);
            state.setSnapshot({ status: 'error', accountServices: null });
        });
    }

    /**
     * Closes the account of `userId`, runs `onClosed` while nothing can write its data, and signs it out.
     * Another account that has signed in meanwhile stays open.
     */
    function closeAndSignOut(userId, onClosed) {
        return enqueue(async () => {
            if (getServices()?.userId === userId) {
                await closeAccount();
            }
            try {
                await onClosed();
            } finally {
                if (auth.getSnapshot().user?.id === userId) {
                    await auth.signOut();
                }
            }
        });
    }

    const unsubscribe = auth.subscribe(refresh);
    refresh();

    return {
        subscribe: state.subscribe,
        getSnapshot: state.getSnapshot,
        refresh,
        closeAndSignOut,
        dispose() {
            isDisposed = true;
            unsubscribe();
            return enqueue(closeAccount);
        },
    };
}
