import { screen, waitFor } from '@testing-library/react-native';

import { addDog, addSession, addTreadmill } from '../support/fixtures.js';
import { press, setOnline, waitForRoute } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.jsx';

const THREE_DAYS_MILLIS = 3 * 86_400_000;

const findSessionRow = (labelPattern) => screen.findByRole('button', { name: labelPattern });

async function addSyncedDog(context) {
    const dog = await addDog(context);
    await context.sync.waitForUpload('dog', dog.id);
    return { dog, ...(await addTreadmill(context)) };
}

/** The server refuses a session from a phone whose clock is days ahead. The clock is right again afterwards. */
async function addRefusedSession(context) {
    const { clock } = context.adapters;
    const { dog } = await addSyncedDog(context);
    const startedAt = clock.now();
    clock.jump(THREE_DAYS_MILLIS);
    const session = await addSession(context, dog, { startedAt });
    await expect(context.sync.waitForUpload('session', session.id)).rejects.toMatchObject({ reason: 'upload-failed' });
    clock.jump(-THREE_DAYS_MILLIS);
}

test('acceptance 7: a session finished offline is marked not synced until the connection returns', async () => {
    const app = await renderApp({ setUp: addSyncedDog });
    await setOnline(app, false);
    await press('Start session');
    await waitForRoute(app, 'LiveSession');
    await app.advanceClock(2000);
    app.sensor.setSpeed(2);
    await app.advanceClock(30_000);
    await press('Stop');
    await press('Finish');
    await screen.findByText('Finish this session?');
    await press('Finish');
    await waitForRoute(app, 'SessionSummary');

    await app.navigate('Tabs', { screen: 'Train' });
    expect(await findSessionRow(/^Today.*km.*Not synced$/)).toBeOnTheScreen();
    await press('History');
    expect(await findSessionRow(/^Juno.*km.*Not synced$/)).toBeOnTheScreen();

    await setOnline(app, true);

    await waitFor(() => expect(screen.queryByText('Not synced')).toBeNull());
    expect(await findSessionRow(/^Juno.*km/)).toBeOnTheScreen();
    expect(app.services.store.getUnsentCount()).toBe(0);
});

describe('offline with an unsent session', () => {
    async function renderOffline() {
        return renderApp({
            async setUp(context) {
                const { dog, treadmill } = await addSyncedDog(context);
                await context.sync.waitForUpload('treadmill', treadmill.id);
                context.adapters.network.setOnline(false);
                await addSession(context, dog);
            },
        });
    }

    test('the banner says that it is saved', async () => {
        await renderOffline();

        const message = 'You’re offline. 1 session is saved on this phone and will upload later.';
        expect(await screen.findByText(message)).toBeOnTheScreen();
    });

    test('the sync screen lists it, and reports the last sync once it has uploaded', async () => {
        const app = await renderOffline();
        await app.navigate('SyncStatus');
        await screen.findByText(/^Juno · 1\.50 km · /);

        await setOnline(app, true);

        await screen.findByText('Everything is synced');
        expect([screen.queryByText('Waiting to upload'), screen.queryByText('Not yet')]).toEqual([null, null]);
    });
});

describe('a session that the server refuses', () => {
    async function openFailure() {
        const app = await renderApp({ setUp: addRefusedSession });
        await press('See why');
        await screen.findByText('The server didn’t accept this');
        return app;
    }

    test('is marked in the session list', async () => {
        await renderApp({ setUp: addRefusedSession });

        expect(await findSessionRow(/Upload failed$/)).toBeOnTheScreen();
    });

    test('uploads on Retry', async () => {
        await openFailure();

        await press('Retry');

        expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    });

    test('can be exported', async () => {
        const app = await openFailure();

        await press('Export');

        expect(JSON.parse(app.adapters.files.outputs[0].content).records).toMatchObject([{ distanceM: 1500 }]);
    });

    test('is kept when the question about discarding it is cancelled', async () => {
        const app = await openFailure();
        await press('Discard');
        await screen.findByText('Discard 1 session?');

        await press('Cancel');

        expect(app.services.store.getUnsentCount()).toBe(1);
    });

    test('is discarded after confirmation', async () => {
        const app = await openFailure();
        await press('Discard');
        await screen.findByText('Discard 1 session?');

        await press('Discard');

        await waitFor(() => expect(app.services.store.getUnsentCount()).toBe(0));
    });
});
