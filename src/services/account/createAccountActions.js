import { eraseAccountData } from '../store/eraseAccountData.js';
import { exportAccountData } from './exportAccountData.js';

const DELETION_TIMEOUT_MILLIS = 540_000;

/** Sign-out, data export and deletion of the open account. */
export function createAccountActions({ userId, auth, activeAccount, store, sync, recording, callFunction, adapters }) {
    const { clock, crashReporter, files, storage } = adapters;
    const eraseLocalData = () => eraseAccountData({ storage, userId });
    let deletion = null;

    /** Saves the live sessions. The account's data stays on the phone if any of it has not reached the server. */
    async function signOut() {
        await recording.finishAll();
        const hasUnsavedRecording = recording.hasLiveRecording() || recording.getSnapshot().hasRestoreError;
        await activeAccount.closeAndSignOut(userId, async () => {
            if (!hasUnsavedRecording && store.getUnsentCount() === 0) {
                await eraseLocalData();
            }
        });
    }

    async function runDeletion() {
        auth.assertCurrentUser(userId);
        await callFunction('deleteAccount', {}, { timeoutMillis: DELETION_TIMEOUT_MILLIS });
        await removeSignIn();
    }

    function removeSignIn() {
        return activeAccount.closeAndSignOut(userId, async () => {
            await eraseLocalData();
            // Firebase refuses this without a recent sign-in; the server's marker then repeats it at the next one.
            await auth.deleteFirebaseUser(userId).catch(() => {});
        });
    }

    async function deleteAccount(password) {
        await auth.reauthenticate(password);
        deletion = runDeletion();
        try {
            await deletion;
        } catch (error) {
            deletion = null;
            throw error;
        }
    }

    /** The marker means that another phone deleted the account, or that this one was interrupted while doing so. */
    function completeMarkedDeletion() {
        if (sync.getSnapshot().isAccountDeleted && !deletion) {
            deletion = runDeletion().catch(() => activeAccount.closeAndSignOut(userId, eraseLocalData));
            deletion.catch(crashReporter.reportError);
        }
    }

    return {
        signOut,
        deleteAccount,
        exportData: (onProgress) =>
            exportAccountData({ user: auth.getSnapshot().user, store, callFunction, files, clock, onProgress }),
        dispose: sync.subscribe(completeMarkedDeletion),
    };
}
