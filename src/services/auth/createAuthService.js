import {
    createUserWithEmailAndPassword,
    deleteUser,
    EmailAuthProvider,
    onIdTokenChanged,
    reauthenticateWithCredential,
    sendEmailVerification,
    sendPasswordResetEmail,
    signInWithEmailAndPassword,
    signOut as signOutOfFirebase,
} from 'firebase/auth';
import { createObservable } from '../../utils/createObservable.js';
import { createReasonError } from '../../utils/createReasonError.js';
import { runAuthRequest } from './runAuthRequest.js';

/**
 * An observable of `{ status, user }`, where `user` is `{ id, email, isEmailVerified }` and `status` is one of:
 * - 'starting', before `start`;
 * - 'restoring', with the phone's last user, while Firebase checks the token, which takes long on a poor connection;
 * - 'signedIn';
 * - 'expired', with the last user, whose token is gone although they did not sign out;
 * - 'signedOut'.
 */
export function createAuthService({ firebaseAuth, devicePreferences, clock, crashReporter }) {
    const state = createObservable({ status: 'starting', user: null });
    const runRequest = (request) => runAuthRequest(request, clock);
    let unsubscribe = null;

    function setState(status, user) {
        if (JSON.stringify({ status, user }) === JSON.stringify(state.getSnapshot())) {
            return;
        }
        devicePreferences
            .update({ lastUser: user, ...(user && { hasSignedIn: true }) })
            .catch(crashReporter.reportError);
        state.setSnapshot({ status, user });
    }

    /** The rules read verification from the token, which stays unverified for up to an hour unless it is renewed. */
    async function checkEmailVerified(firebaseUser) {
        const { user } = state.getSnapshot();
        const isKnownVerified = user?.id === firebaseUser.uid && user.isEmailVerified;
        if (!firebaseUser.emailVerified || isKnownVerified) {
            return firebaseUser.emailVerified;
        }
        const { claims } = await firebaseUser.getIdTokenResult();
        if (!claims.email_verified) {
            await firebaseUser.getIdToken(true);
        }
        return true;
    }

    async function applyFirebaseUser(firebaseUser) {
        if (!firebaseUser) {
            const { user } = state.getSnapshot();
            setState(user ? 'expired' : 'signedOut', user);
            return;
        }
        const isEmailVerified = await checkEmailVerified(firebaseUser).catch(() => false);
        if (firebaseUser === firebaseAuth.currentUser) {
            setState('signedIn', { id: firebaseUser.uid, email: firebaseUser.email, isEmailVerified });
        }
    }

    function start() {
        const { lastUser } = devicePreferences.getSnapshot();
        if (lastUser) {
            state.setSnapshot({ status: 'restoring', user: lastUser });
        }
        unsubscribe = onIdTokenChanged(firebaseAuth, applyFirebaseUser);
    }

    function getFirebaseUser() {
        if (!firebaseAuth.currentUser) {
            const { status } = state.getSnapshot();
            throw createReasonError(
                status === 'restoring' ? 'offline' : 'unauthenticated',
                `No Firebase user in status ${status}`,
            );
        }
        return firebaseAuth.currentUser;
    }

    async function signUp({ email, password }) {
        const { user } = await runRequest(createUserWithEmailAndPassword(firebaseAuth, email, password));
        // The account works without this mail, and the Account tab offers to send it again.
        sendEmailVerification(user).catch(() => {});
    }

    async function sendPasswordReset(email) {
        try {
            await runRequest(sendPasswordResetEmail(firebaseAuth, email));
        } catch (error) {
            // The answer must not reveal whether the address has an account.
            if (error.reason !== 'wrong-credentials') {
                throw error;
            }
        }
    }

    /** Resolves the user as the server has it now. */
    async function refreshUser() {
        await runRequest(getFirebaseUser().reload());
        await applyFirebaseUser(firebaseAuth.currentUser);
        return state.getSnapshot().user;
    }

    /** A slow request can outlast a change of account, and the step after it would then act on the wrong one. */
    function assertCurrentUser(userId) {
        if (getFirebaseUser().uid !== userId) {
            throw createReasonError('unauthenticated', `User ${userId} is no longer the signed-in user`);
        }
    }

    async function reauthenticate(password) {
        const firebaseUser = getFirebaseUser();
        await runRequest(
            reauthenticateWithCredential(firebaseUser, EmailAuthProvider.credential(firebaseUser.email, password)),
        );
    }

    async function deleteFirebaseUser(userId) {
        assertCurrentUser(userId);
        await runRequest(deleteUser(getFirebaseUser()));
    }

    async function signOut() {
        setState('signedOut', null);
        await signOutOfFirebase(firebaseAuth);
    }

    return {
        subscribe: state.subscribe,
        getSnapshot: state.getSnapshot,
        start,
        signUp,
        signIn: ({ email, password }) => runRequest(signInWithEmailAndPassword(firebaseAuth, email, password)),
        sendPasswordReset,
        sendVerificationEmail: async () => runRequest(sendEmailVerification(getFirebaseUser())),
        refreshUser,
        reauthenticate,
        assertCurrentUser,
        deleteFirebaseUser,
        signOut,
        dispose: () => unsubscribe?.(),
    };
}
