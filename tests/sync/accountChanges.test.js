import { signInWithEmailAndPassword } from 'firebase/auth';

import { getAccountKey } from '../../src/constants/storageKeys.js';
import { closeEmulatorClients, createAccount, createEmulatorClient } from '../support/emulators.js';
import { addTreadmill } from '../support/fixtures.js';
import { closePhones, startPhone } from './support/phones.js';
import { startPhoneWithDog } from './support/scenarios.js';
import { waitUntil } from './support/waitUntil.js';

afterEach(async () => {
    jest.restoreAllMocks();
    await closePhones();
    await closeEmulatorClients();
});

const getAccountServices = (phone) => phone.services.activeAccount.getSnapshot().accountServices;

async function switchAccount(phone, account) {
    await getAccountServices(phone).account.signOut();
    await phone.services.auth.signIn(account);
    await waitUntil(() => phone.store?.userId === account.userId);
}

/** Delays the result of the next call of `object[methodName]` until `releaseResult()`. */
function holdResult(object, methodName, isHeldCall = () => true) {
    const callMethod = object[methodName];
    const heldCall = { releaseResult: null };
    jest.spyOn(object, methodName).mockImplementation(async (...callArguments) => {
        const result = await callMethod(...callArguments);
        if (!heldCall.releaseResult && isHeldCall(...callArguments)) {
            await new Promise((resolve) => {
                heldCall.releaseResult = resolve;
            });
        }
        return result;
    });
    return heldCall;
}

describe.each([
    ['the password check', (phone) => holdResult(phone.services.auth, 'reauthenticate')],
    ['the callable', () => holdResult(globalThis, 'fetch', (url) => String(url).endsWith('/deleteAccount'))],
])('an account that signs in while an earlier one’s deletion awaits %s', (_, holdCall) => {
    let phone;
    let nextAccount;

    beforeEach(async () => {
        [phone, nextAccount] = await Promise.all([startPhone(), createAccount(createEmulatorClient())]);
        const heldCall = holdCall(phone);
        const deletion = getAccountServices(phone).account.deleteAccount(phone.account.password);
        await waitUntil(() => heldCall.releaseResult);
        await switchAccount(phone, nextAccount);

        heldCall.releaseResult();
        await Promise.allSettled([deletion]);
    });

    test('keeps its login', async () => {
        const { auth } = createEmulatorClient();

        const { user } = await signInWithEmailAndPassword(auth, nextAccount.email, nextAccount.password);

        expect(user.uid).toBe(nextAccount.userId);
    });

    test('stays open and is not marked as deleted', async () => {
        await phone.synchronize();

        expect(phone.sync.getSnapshot().isAccountDeleted).toBe(false);
    });
});

describe('signing out with an empty outbox', () => {
    let phone;
    let dog;
    let recordingId;

    async function signOutAndIn() {
        await switchAccount(phone, phone.account);
        return getAccountServices(phone).recording;
    }

    beforeEach(async () => {
        ({ phone, dog } = await startPhoneWithDog());
        const { treadmill, sensor } = await addTreadmill(phone);
        await phone.waitForUploads();
        recordingId = getAccountServices(phone).recording.startSession({ dog, treadmill });
        await phone.clock.advanceAsync(3000);
        sensor.setSpeed(2);
        await phone.clock.advanceAsync(20_000);
    });

    test('keeps a live session whose dog is no longer available', async () => {
        await phone.store.deleteRecord('dog', dog);
        await phone.waitForUploads();

        const recording = await signOutAndIn();

        expect(recording.getSnapshot().sessionIds).toEqual([recordingId]);
    });

    test('keeps a session whose checkpoint could not be read at launch', async () => {
        const storage = phone.adapters.storage.restart();
        const { getItem } = storage;
        const headersKey = getAccountKey(phone.userId, 'recording/headers');
        storage.getItem = (key) => (key === headersKey ? Promise.reject(new Error('Read failed')) : getItem(key));
        phone = await phone.restart({ storage });
        expect(phone.adapters.crashReporter.reportedErrors.splice(0)).toMatchObject([{ message: 'Read failed' }]);
        storage.getItem = getItem;

        const recording = await signOutAndIn();

        expect(recording.getSnapshot().sessionIds).toEqual([recordingId]);
    });
});
