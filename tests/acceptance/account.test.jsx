import { act, screen, waitFor } from '@testing-library/react-native';
import { signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { getAccountKey } from '../../src/constants/storageKeys.js';
import { createFirestoreProject, hasAuthUser, listAuthMails, setAppConfig } from '../support/adminRequests.js';
import {
    createEmulatorClient,
    createSignedInClient,
    createUniqueEmail,
    markEmailVerified,
    TEST_PASSWORD,
} from '../support/emulators.js';
import { addDog, addSession, addTreadmill } from '../support/fixtures.js';
import { press, setOnline, typeText, waitForRoute } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.jsx';

const waitForUploads = (app) => waitFor(() => expect(app.services.store.getUnsentCount()).toBe(0));

async function listAccountKeys(app) {
    const keys = await app.adapters.storage.getAllKeys();
    return keys.filter((key) => key.startsWith(getAccountKey(app.userId, '')));
}

async function submitSignUp({ email = createUniqueEmail(), password = TEST_PASSWORD, confirmation = password } = {}) {
    await typeText('Email', email);
    await typeText('Password', password);
    await typeText('Confirm password', confirmation);
    await press('Create account');
}

async function submitSignIn({ email, password = TEST_PASSWORD }) {
    await screen.findByText('Welcome back');
    await typeText('Email', email);
    await typeText('Password', password);
    await press('Sign in');
}

async function confirmSignOut() {
    await press('Account', 'tab');
    await press('Sign out');
    await press('Sign out');
    await screen.findByText('Welcome back');
}

const renderWithDog = (options) =>
    renderApp({ ...options, setUp: async (context) => ({ dog: await addDog(context) }) });

function renderWithUnsentSessions(sessionCount) {
    return renderApp({
        async setUp(context) {
            context.adapters.network.setOnline(false);
            const dog = await addDog(context);
            for (let index = 0; index < sessionCount; index += 1) {
                await addSession(context, dog);
            }
            return { dog };
        },
    });
}

async function renderWhileRecording(options) {
    const app = await renderApp({
        ...options,
        setUp: async (context) => ({ dog: await addDog(context), ...(await addTreadmill(context)) }),
    });
    await act(async () => app.services.recording.startSession({ dog: app.dog, treadmill: app.treadmill }));
    await app.advanceClock(3000);
    app.sensor.setSpeed(2);
    await app.advanceClock(30_000);
    return app;
}

describe('sign-up', () => {
    test('acceptance 1: a new account opens on Train with four unchecked setup items', async () => {
        await renderApp({ isSignedIn: false });

        await submitSignUp();

        expect(await screen.findAllByRole('button', { name: /, not done$/ })).toHaveLength(4);
    });

    test('ticks each password rule as it is met', async () => {
        await renderApp({ isSignedIn: false });

        await typeText('Password', 'onlyletters');

        expect(screen.getAllByLabelText(/: (not )?met$/).map((rule) => rule.props['aria-label'])).toEqual([
            '10+ characters: met',
            'A letter: met',
            'A digit: not met',
        ]);
    });

    test('keeps the typed text when the confirmation differs', async () => {
        await renderApp({ isSignedIn: false });

        await submitSignUp({ confirmation: 'different2026' });

        await screen.findByText('The two passwords don’t match.');
        expect(screen.getByLabelText('Password')).toHaveDisplayValue(TEST_PASSWORD);
    });

    test('says when the email already has an account', async () => {
        const { email } = await createSignedInClient();
        await renderApp({ isSignedIn: false });

        await submitSignUp({ email });

        expect(await screen.findByText('This email already has an account. Sign in instead.')).toBeVisible();
    });

    test('offers a retry when the server has not answered in 15 s', async () => {
        const app = await renderApp({ isSignedIn: false });
        // A hook that never settles leaves the request pending.
        app.adapters.firebase.auth.beforeAuthStateChanged(() => new Promise(() => {}));

        await submitSignUp();
        await screen.findByRole('button', { name: 'Create account', busy: true });
        await app.advanceClock(15_000);

        expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
    });
});

describe('sign-in', () => {
    test("ignores the email's case and surrounding spaces", async () => {
        const { email } = await createSignedInClient();
        await renderApp({ isSignedIn: false });

        await press('Sign in');
        await submitSignIn({ email: ` ${email.toUpperCase()} ` });

        expect(await screen.findByText('Get set up')).toBeVisible();
    });

    test('refuses wrong credentials inline', async () => {
        await renderApp({ isSignedIn: false });

        await press('Sign in');
        await submitSignIn({ email: createUniqueEmail() });

        expect(await screen.findByText('The email or password isn’t right.')).toBeVisible();
    });

    test('sends a password reset link', async () => {
        const { email } = await createSignedInClient();
        await renderApp({ isSignedIn: false });

        await press('Sign in');
        await typeText('Email', email);
        await press('Forgot your password?');
        await press('Send reset link');

        await screen.findByText('Check your inbox');
        expect(await listAuthMails(email)).toMatchObject([{ requestType: 'PASSWORD_RESET' }]);
    });

    test('opens a link that arrived before the sign-in', async () => {
        const { email } = await createSignedInClient();
        const app = await renderApp({ isSignedIn: false });

        app.adapters.links.emitUrl('trotwell://dogs');
        await press('Sign in');
        await submitSignIn({ email });

        await waitFor(() => expect(app.navigationRef.getCurrentRoute()?.name).toBe('Dogs'));
    });

    test('ignores a link to a screen without a declared path', async () => {
        const app = await renderApp();

        await act(async () => app.adapters.links.emitUrl('trotwell://DeleteAccount'));

        expect(app.navigationRef.getCurrentRoute().name).toBe('Train');
    });

    test('starts offline with the saved data', async () => {
        const app = await renderWithUnsentSessions(1);

        await app.restart();

        expect(await screen.findByRole('button', { name: /^Dog: Juno/ })).toBeVisible();
    });
});

describe('an expired sign-in', () => {
    const expireSignIn = (app) => act(() => signOut(app.adapters.firebase.auth));

    test('uploads the unsent sessions after the next sign-in', async () => {
        const app = await renderWithUnsentSessions(3);
        await expireSignIn(app);
        await screen.findByText('Your sign-in has expired');
        await setOnline(app, true);

        await submitSignIn(app);
        await screen.findByRole('button', { name: /^Dog: Juno/ });
        await waitForUploads(app);

        const sessions = await app.services.store.loadSessions({ dogId: app.dog.id });
        expect(sessions.map((session) => session.syncState)).toEqual(['synced', 'synced', 'synced']);
    });

    test('shows none of its data to another account', async () => {
        const otherAccount = await createSignedInClient();
        const app = await renderWithUnsentSessions(3);
        await expireSignIn(app);

        await submitSignIn(otherAccount);
        await screen.findByText('Get set up');

        expect([screen.queryByText('Juno'), app.services.store.getUnsentCount()]).toEqual([null, 0]);
    });

    test('lets a live session continue', async () => {
        const app = await renderWhileRecording();
        const { recording } = app.services;
        const session = recording.getRecording(recording.getSnapshot().sessionIds[0]);

        await expireSignIn(app);
        await app.advanceClock(30_000);

        expect(session.getSnapshot().elapsedSec).toBeGreaterThan(55);
    });

    test('removes its data from the phone on request', async () => {
        const app = await renderWithUnsentSessions(1);
        await expireSignIn(app);

        await press('Remove from this phone');
        await press('Remove');

        await waitFor(async () => expect(await listAccountKeys(app)).toEqual([]));
    });
});

describe('sign-out', () => {
    test("removes the account's data when everything has uploaded", async () => {
        const app = await renderWithDog();
        await waitForUploads(app);

        await confirmSignOut();

        await waitFor(async () => expect(await listAccountKeys(app)).toEqual([]));
    });

    test('asks first when changes are waiting', async () => {
        await renderWithUnsentSessions(1);

        await press('Account', 'tab');
        await press('Sign out');

        expect(await screen.findByText('2 changes not uploaded')).toBeVisible();
    });

    test('asks first during a live session', async () => {
        await renderWhileRecording();

        await press('Account', 'tab');
        await press('Sign out');

        expect(await screen.findByText('Sign out while recording?')).toBeVisible();
    });

    test('keeps a live session for the next sign-in', async () => {
        const app = await renderWhileRecording();
        await setOnline(app, false);

        await confirmSignOut();
        await submitSignIn(app);
        await screen.findByRole('button', { name: /^Dog: Juno/ });

        const [session] = await app.services.store.loadSessions({ dogId: app.dog.id });
        expect(session.distanceM).toBeGreaterThan(50);
    });
});

describe('settings', () => {
    test('checks the units item once the defaults are confirmed', async () => {
        const app = await renderApp();

        await press('Choose units, not done');
        await press('Use these units');
        await waitForRoute(app, 'Train');

        expect(await screen.findByLabelText('Choose units, done')).toBeVisible();
    });

    test('keeps the chosen theme across a restart', async () => {
        const app = await renderApp();
        await press('Account', 'tab');
        await press('Dark', 'radio');

        await app.restart();
        await press('Account', 'tab');

        expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
    });

    test('resends the verification mail', async () => {
        const app = await renderApp({ isEmailVerified: false });

        await press('Account', 'tab');
        await press('Resend');

        await screen.findByText(`We sent a new link to ${app.email}.`);
        expect(await listAuthMails(app.email)).toMatchObject([{ requestType: 'VERIFY_EMAIL' }]);
    });

    test('renews the token once the email is verified', async () => {
        const app = await renderApp({ isEmailVerified: false });
        await markEmailVerified(app.userId);

        await press('Account', 'tab');
        await press('I’ve verified');
        await screen.findByText('Email verified');

        const { claims } = await app.adapters.firebase.auth.currentUser.getIdTokenResult();
        expect(claims.email_verified).toBe(true);
    });
});

describe('data download', () => {
    test('shares the uploaded and the unsent records as one JSON file', async () => {
        const app = await renderWithDog();
        await waitForUploads(app);
        app.services.sync.dispose();
        await act(() => addDog({ ...app.services, adapters: app.adapters }, { name: 'Bruno' }));

        await press('Account', 'tab');
        await press(/^Download my data/);
        await waitFor(() => expect(app.adapters.files.outputs).toHaveLength(1));

        expect(JSON.parse(app.adapters.files.outputs[0].content)).toMatchObject({
            export: { account: { email: app.email } },
            records: [{ type: 'dog', name: 'Juno' }],
            unsentRecords: [{ type: 'dog', name: 'Bruno' }],
        });
    });

    test('says that it needs a connection', async () => {
        await renderWithUnsentSessions(0);

        await press('Account', 'tab');
        await press(/^Download my data/);

        expect(await screen.findByText(/This needs a connection/)).toBeVisible();
    });
});

describe('account deletion', () => {
    async function submitDeletion(app, password) {
        await app.navigate('DeleteAccount');
        await typeText('Your password', password);
        await press('Delete my account');
        await press('Delete');
    }

    test('removes the login and the data on the phone', async () => {
        const app = await renderWithDog();

        await submitDeletion(app, TEST_PASSWORD);
        await screen.findByText('Your account has been deleted.');

        expect([await hasAuthUser(app.userId), await listAccountKeys(app)]).toEqual([false, []]);
    });

    test('is refused with a wrong password', async () => {
        const app = await renderWithDog();

        await submitDeletion(app, 'incorrect2026');

        expect(await screen.findByText('That password isn’t right.')).toBeVisible();
    });

    test('erases the data on a second phone that is still signed in', async () => {
        const app = await renderWithDog();
        await waitForUploads(app);
        const firstPhone = createEmulatorClient();
        await signInWithEmailAndPassword(firstPhone.auth, app.email, TEST_PASSWORD);

        await act(() => httpsCallable(firstPhone.functions, 'deleteAccount')({}));

        await waitFor(() => expect(app.services.auth.getSnapshot().status).toBe('signedOut'));
        expect(await listAccountKeys(app)).toEqual([]);
    });

    test('removes the login at the next sign-in if it was interrupted', async () => {
        const account = await createSignedInClient();
        await httpsCallable(account.firebase.functions, 'deleteAccount')({});
        await renderApp({ isSignedIn: false });

        await press('Sign in');
        await submitSignIn(account);

        await waitFor(async () => expect(await hasAuthUser(account.userId)).toBe(false));
    });
});

describe('config/app', () => {
    let projectId;
    let adapters;

    beforeEach(async () => {
        projectId = await createFirestoreProject();
        await setAppConfig(projectId, {});
        adapters = { firebase: createEmulatorClient({ projectId }) };
    });

    async function requireUpdate(app) {
        await waitFor(() => expect(app.services.appConfig.getSnapshot().isLoaded).toBe(true));
        await act(() => setAppConfig(projectId, { minimumAppVersion: '1.1.0' }));
        await waitFor(() => expect(app.services.appConfig.getSnapshot().isUpdateRequired).toBe(true));
    }

    test('a required update turns Start into a link to the store', async () => {
        const app = await renderApp({
            adapters,
            setUp: async (context) => ({ dog: await addDog(context), ...(await addTreadmill(context)) }),
        });
        await requireUpdate(app);

        await press('Start session');
        await press('Update');
        await press(/^Open (the App Store|Google Play)$/);

        expect(app.adapters.links.openedUrls).toEqual([app.adapters.appInfo.storeUrl]);
    });

    test('a required update lets a live session finish and keeps it', async () => {
        const app = await renderWhileRecording({ adapters });
        await requireUpdate(app);

        await app.advanceClock(30_000);
        await act(() => app.services.recording.finishAll());

        const [session] = await app.services.store.loadSessions({ dogId: app.dog.id });
        expect(session.activeSec).toBeGreaterThan(55);
    });

    test('uploads wait until uploadsEnabled is true', async () => {
        await setAppConfig(projectId, { uploadsEnabled: false });
        const app = await renderWithDog({ adapters });
        await screen.findByText(/The server isn’t ready for uploads/);

        await act(() => setAppConfig(projectId, { uploadsEnabled: true }));

        await waitFor(() => expect(app.services.store.getUnsentCount()).toBe(0));
    });
});

describe('a push message', () => {
    const emitMessage = (app) =>
        act(async () => app.adapters.pushGateway.emitMessage({ body: 'Juno has a new session' }));

    test('shows a toast', async () => {
        const app = await renderApp();

        await emitMessage(app);

        expect(screen.getByRole('alert', { name: 'Juno has a new session' })).toBeVisible();
    });

    test('starts a download', async () => {
        const app = await renderApp();
        const download = jest.spyOn(app.services.sync, 'download');

        await emitMessage(app);

        expect(download).toHaveBeenCalledTimes(1);
    });
});

describe('a request that ends after the user has moved on', () => {
    /** Submits a continue code, and returns the app and a function that delivers the server's answer. */
    async function startSlowTakeover() {
        const app = await renderApp();
        let resolveTakeover;
        jest.spyOn(app.services.competitions, 'takeLockByCode').mockReturnValue(
            new Promise((resolve) => {
                resolveTakeover = resolve;
            }),
        );
        await app.navigate('ContinueCode');
        await typeText('Continue code', 'ABC-234');
        await press('Continue on this phone');
        await press('Take over');
        return { app, finishTakeover: () => act(async () => resolveTakeover('competition-id')) };
    }

    const listRouteNames = (app) => app.navigationRef.getRootState().routes.map(({ name }) => name);

    test('does not replace the tabs', async () => {
        const { app, finishTakeover } = await startSlowTakeover();
        await press('Back');

        await finishTakeover();

        expect(listRouteNames(app)).toEqual(['Tabs']);
    });

    test('does not replace a screen that was opened above its own', async () => {
        const { app, finishTakeover } = await startSlowTakeover();
        await app.navigate('Units');

        await finishTakeover();

        expect(listRouteNames(app)).toEqual(['Tabs', 'Competition', 'Units']);
    });
});

describe('an error in a screen', () => {
    async function crashScreen(app) {
        const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
        // The screen reads its route parameters while rendering, so it throws without them.
        await app.navigate('SessionSummary');
        await screen.findByText('This screen hit a problem');
        consoleError.mockRestore();
    }

    test('leaves the recording running', async () => {
        const app = await renderWhileRecording();
        const { recording } = app.services;

        await crashScreen(app);
        await app.advanceClock(30_000);

        expect(recording.getRecording(recording.getSnapshot().sessionIds[0]).getSnapshot().elapsedSec).toBeGreaterThan(
            55,
        );
    });

    test('shows a way back', async () => {
        const app = await renderApp();

        await crashScreen(app);
        await press('Go back');

        expect(app.navigationRef.getCurrentRoute().name).toBe('Train');
    });

    test('is reported', async () => {
        const app = await renderApp();

        await crashScreen(app);

        expect(app.adapters.crashReporter.reportedErrors).toEqual([expect.any(TypeError)]);
    });
});

test('offers a retry when the storage cannot be read at launch', async () => {
    const app = await renderWithDog();
    app.adapters.storage.setFailingReads(true);
    await act(() => signOut(app.adapters.firebase.auth));
    await submitSignIn(app);
    await screen.findByText('Trotwell couldn’t open your data');

    app.adapters.storage.setFailingReads(false);
    await press('Try again');

    expect(await screen.findByText('Add Juno’s treadmill')).toBeVisible();
});
