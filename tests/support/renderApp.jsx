import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import TypedDatePicker from '../../dev/browser/TypedDatePicker.jsx';
import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters.js';
import { createFakeClock } from '../../dev/fakes/createFakeClock.js';
import App from '../../src/App.jsx';
import { createAppServices } from '../../src/services/createAppServices.js';
import { closeEmulatorClient, closeEmulatorClients, createAccount, createEmulatorClient } from './emulators.js';

const runningServices = new Set();

async function stopServices(services) {
    if (runningServices.delete(services)) {
        await act(() => services.dispose());
    }
}

// Emulator responses update the screen at any time, so an update outside act() is expected, not a fault to warn of.
beforeAll(() => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
    for (const services of runningServices) {
        await stopServices(services);
    }
    await closeEmulatorClients();
});

function waitForAccountStatus({ activeAccount }, expectedStatus) {
    return new Promise((resolve) => {
        const checkStatus = () => activeAccount.getSnapshot().status === expectedStatus && resolve();
        activeAccount.subscribe(checkStatus);
        checkStatus();
    });
}

async function launchApp({ adapters, account, setUp }) {
    const appServices = createAppServices(adapters);
    const navigationRef = createNavigationContainerRef();
    const getServices = () => ({ ...appServices, ...appServices.activeAccount.getSnapshot().accountServices });
    runningServices.add(appServices);

    await waitForAccountStatus(appServices, account ? 'open' : 'closed');
    const fixtures = await setUp?.({ ...getServices(), adapters });
    render(<App adapters={adapters} services={appServices} navigationRef={navigationRef} />);
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));

    const app = {
        adapters,
        navigationRef,
        get services() {
            return getServices();
        },
        navigate: (name, params) => act(async () => navigationRef.navigate(name, params)),
        advanceClock: (millis) => act(async () => adapters.clock.advance(millis)),
        /** Kills the process, so that nothing more is written, and launches the app on the same storage. */
        async restart(options) {
            const storage = adapters.storage.restart();
            screen.unmount();
            await stopServices(appServices);
            const relaunchedApp = await launchApp({ adapters: { ...adapters, storage, ...options }, account });
            return Object.assign(relaunchedApp, fixtures);
        },
        /** Unmounts the app and closes its Firebase client, so that a test can launch another phone. */
        async close() {
            screen.unmount();
            await stopServices(appServices);
            await closeEmulatorClient(adapters.firebase);
        },
    };
    return Object.assign(app, account, fixtures);
}

async function resolveAccount(firebase, { isSignedIn, isEmailVerified }) {
    if (!isSignedIn) {
        return null;
    }
    const user = firebase.auth.currentUser;
    return user ? { userId: user.uid, email: user.email } : createAccount(firebase, { isEmailVerified });
}

/**
 * Renders the real app on fake adapters and the emulators, signed in to a new account. Time stands still until
 * `advanceClock`. `adapters` overrides fakes; a signed-in `firebase` among them selects that account.
 * `setUp({ store, adapters, ...services })` runs before the first render, and its result is merged into the result.
 */
export async function renderApp({ isSignedIn = true, isEmailVerified = true, adapters: overrides, setUp } = {}) {
    const clock = overrides?.clock ?? createFakeClock({ startMillis: Date.now() });
    const adapters = {
        ...createFakeAdapters({ clock, platform: Platform.OS }),
        DatePicker: TypedDatePicker,
        firebase: overrides?.firebase ?? createEmulatorClient(),
        ...overrides,
    };
    const account = await resolveAccount(adapters.firebase, { isSignedIn, isEmailVerified });
    return launchApp({ adapters, account, setUp });
}
