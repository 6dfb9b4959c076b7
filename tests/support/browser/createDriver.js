import { randomUUID } from 'node:crypto';

import { seedDemoData, TEST_LOGINS } from '../../../dev/seed/seedDemoData.js';
import { getPreviewUrl } from '../../../dev/stack/startPreview.js';
import { closeEmulatorClient, createSignedInClient } from '../emulators.js';

/** Returns the helpers with which a browser test or a screenshot scenario operates the preview in `page`. */
export function createDriver(page) {
    /** Runs `pageFunction({ adapters, services, simulator, navigationRef }, argument)` in the page. */
    async function evaluate(pageFunction, argument) {
        const devHandle = await page.evaluateHandle(() => globalThis.trotwellDev);
        return devHandle.evaluate(pageFunction, argument);
    }

    // Screens stay mounted under one another, so the last visible match is the one on top.
    const findByLabel = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
    const findByText = (text) => page.getByText(text).filter({ visible: true }).last();

    async function signIn({ email, password }) {
        await evaluate(({ services }, credentials) => services.auth.signIn(credentials), { email, password });
        await page.waitForFunction(
            () => globalThis.trotwellDev.services.store && globalThis.trotwellDev.navigationRef.isReady(),
        );
        await evaluate(({ services }) => services.sync.download());
        // download() also resolves after a failed attempt, which the sync service then retries.
        await page.waitForFunction(() => globalThis.trotwellDev.services.sync.getSnapshot().lastSyncedAt !== null);
    }

    async function signInAsNewUser({ isEmailVerified }) {
        const { firebase, ...account } = await createSignedInClient({ isEmailVerified });
        await closeEmulatorClient(firebase);
        await signIn(account);
        return account;
    }

    async function signInAsSeededUser(login) {
        const deviceId = await evaluate(({ services }) => services.devicePreferences.getSnapshot().deviceId);
        const seed = await seedDemoData({ emailTag: `-${randomUUID().slice(0, 5)}`, deviceId });
        const account = seed.logins[login];
        await signIn(account);

        const treadmills = Object.values(seed.treadmills).filter(({ userId }) => userId === account.userId);
        await evaluate(({ services }, preferences) => services.store.preferences.update(preferences), {
            selectedDogId: seed.dogs.juno.id,
            selectedTreadmillId: treadmills[0]?.id ?? null,
            sensorIdByTreadmillId: Object.fromEntries(treadmills.map(({ id, sensorId }) => [id, sensorId])),
        });
        return { ...account, seed };
    }

    return {
        evaluate,
        findByLabel,
        findByText,
        signIn,
        /** Signs in to a new account: 'empty', 'unverified', or a private copy of 'owner', 'trainer' or 'vet'. */
        async signInAs(login) {
            await page.waitForFunction(() => globalThis.trotwellDev.services.auth.getSnapshot().status === 'signedOut');
            if (login === 'empty' || login === 'unverified') {
                return signInAsNewUser({ isEmailVerified: login === 'empty' });
            }
            if (!(login in TEST_LOGINS)) {
                throw new Error(`Unknown login: ${login}`);
            }
            return signInAsSeededUser(login);
        },
        navigate: (...route) =>
            evaluate(({ navigationRef }, [name, params]) => navigationRef.navigate(name, params), route),
        async restartApp() {
            await evaluate(({ disconnect }) => disconnect());
            await page.goto(getPreviewUrl());
        },
        goBack: () => evaluate(({ navigationRef }) => navigationRef.goBack()),
        press: (label) => findByLabel(label).click(),
        fill: (label, text) => findByLabel(label).fill(text),
        waitForText: (text) => findByText(text).waitFor(),
        scrollToText: (text) => findByText(text).evaluate((element) => element.scrollIntoView({ block: 'center' })),
        setOnline: (isOnline) => evaluate(({ adapters }, value) => adapters.network.setOnline(value), isOnline),
        setSpeed: (...values) =>
            evaluate(({ simulator }, [sensorId, speedMs]) => simulator.getSensor(sensorId).setSpeed(speedMs), values),
        advanceClock: (durationSec) =>
            evaluate(({ adapters }, millis) => adapters.clock.advance(millis), durationSec * 1000),
    };
}
