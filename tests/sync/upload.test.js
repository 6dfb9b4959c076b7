import { millisecondsInDay } from 'date-fns/constants';
import { signOut } from 'firebase/auth';

import { createRandom } from '../../dev/simulator/createRandom.js';
import { createSyncService } from '../../src/services/sync/createSyncService.js';
import { createObservable } from '../../src/utils/createObservable.js';
import { database, listDocuments, readDocument } from '../functions/support/serverData.js';
import { createAccount, createEmulatorClient, closeEmulatorClient } from '../support/emulators.js';
import { addDog, addSession } from '../support/fixtures.js';
import { closePhones, startPhone, startSyncedPhone } from './support/phones.js';
import { addWeight, loadSessions, startPhoneWithDog, startSharedDog } from './support/scenarios.js';
import { listServerIds } from './support/server.js';
import { waitUntil } from './support/waitUntil.js';

afterEach(closePhones);

const listServerSessionIds = (dog) => listServerIds(`dogs/${dog.id}/sessions`);

/** The rules refuse an updatedAt more than a day ahead of the server. */
async function runWithClockAhead(phone, action) {
    phone.goOffline();
    phone.clock.jump(3 * millisecondsInDay);
    const result = await action();
    phone.clock.jump(-3 * millisecondsInDay);
    await phone.goOnline();
    return result;
}

test('a session saved offline is local, and synced after the connection returns', async () => {
    const { phone, dog } = await startPhoneWithDog();
    phone.goOffline();
    const session = await addSession(phone, dog);
    const offlineState = (await phone.store.findSession(session)).syncState;

    await phone.goOnline();
    await phone.waitForUploads();

    expect([offlineState, (await phone.store.findSession(session)).syncState]).toEqual(['local', 'synced']);
    expect(await listServerSessionIds(dog)).toContain(session.id);
});

test('200 items arrive once and in order, although the connection is cut and the app killed at random', async () => {
    const getRandom = createRandom(20_270_110);
    let phone = await startPhone({ isOnline: false });
    const dog = await addDog(phone);
    const expectedIds = [];
    while (phone.store.getUnsentCount() < 200) {
        expectedIds.push((await addSession(phone, dog, { samples: [1000, 2000] })).id);
    }
    const interruptions = [
        async function cutConnection() {
            phone.goOffline();
            await phone.goOnline();
        },
        async function killProcess() {
            phone = await phone.restart();
        },
        async function killAtStorageWrite() {
            phone.adapters.storage.killAtWrite(1 + Math.floor(getRandom() * 5));
            await waitUntil(() => phone.adapters.storage.isKilled());
            phone = await phone.restart();
        },
    ];

    await phone.goOnline();
    for (let index = 0; index < 6; index += 1) {
        const remainingCount = 190 - index * 25 - Math.floor(getRandom() * 25);
        await waitUntil(() => phone.store.getUnsentCount() <= remainingCount);
        await interruptions[index % interruptions.length]();
    }
    await phone.waitForUploads();

    expect(await listServerSessionIds(dog)).toEqual(expectedIds);
    expect([phone.store.getUnsentCount(), (await loadSessions(phone, dog)).length]).toEqual([0, 199]);
});

describe('a write whose acknowledgement is lost is replayed without failing', () => {
    test.each([
        ['a new session', ({ phone, dog }) => addSession(phone, dog)],
        ['a note', ({ phone, session }) => phone.store.updateSessionNotes(session, 'Good pace')],
        ['a tombstone', ({ phone, session }) => phone.store.deleteSession(session)],
        ['a correction', ({ phone, session }) => phone.store.replaceSession(session, { ...session, id: 'new' }, [900])],
    ])('%s', async (_, makeChange) => {
        const scenario = await startPhoneWithDog();
        const sessions = database.collection(`dogs/${scenario.dog.id}/sessions`);
        const readSessions = async () => JSON.stringify(await listDocuments(sessions));
        const initialSessions = await readSessions();
        scenario.phone.dropResponses();
        await makeChange(scenario);
        await waitUntil(async () => (await readSessions()) !== initialSessions);
        const writtenSessions = await readSessions();

        const phone = await scenario.phone.restart();
        await phone.waitForUploads();

        expect([phone.getItems(), await readSessions()]).toEqual([[], writtenSessions]);
    });
});

test('a write that times out is awaited again and not resent', async () => {
    const { phone, dog } = await startPhoneWithDog();
    phone.cutConnection();
    const weight = await addWeight(phone, dog);
    await waitUntil(() => phone.store.outbox.getSnapshot().uploadingSequence);
    await phone.clock.advanceAsync(10 * 60_000);
    const wasStalled = phone.sync.getSnapshot().isUploadStalled;

    await phone.goOnline();
    await addWeight(phone, dog);
    await phone.waitForUploads();

    // A second attempt would have stamped a new serverUpdatedAt.
    const { createTime, updateTime } = await database.doc(`dogs/${dog.id}/weightEntries/${weight.id}`).get();
    expect([wasStalled, updateTime]).toEqual([true, createTime]);
});

test('a callable that cannot be reached is retried after the backoff', async () => {
    const { member, dog } = await startSharedDog({ role: 'coowner' });
    member.cutConnection();
    await member.store.saveRecord('dog', dog, { breed: 'Whippet' });
    await waitUntil(() => member.sync.getSnapshot().isUploadStalled);
    member.restoreConnection();

    member.clock.advance(5_000);
    await member.waitForUploads();

    expect(await readDocument(`dogs/${dog.id}`)).toMatchObject({ breed: 'Whippet' });
});

describe('an item that is refused permanently', () => {
    test('is kept as failed, and later items upload', async () => {
        const { phone, dog, session } = await startPhoneWithDog();
        const refusedSession = await runWithClockAhead(phone, () => addSession(phone, dog));
        const laterSession = await addSession(phone, dog);

        await phone.waitForUploads();

        expect(await phone.store.findSession(refusedSession)).toMatchObject({ syncState: 'failed' });
        expect(await listServerSessionIds(dog)).toEqual([session.id, laterSession.id]);
    });

    test('holds the items that need it until a retry succeeds', async () => {
        const phone = await startSyncedPhone();
        const dog = await runWithClockAhead(phone, () => addDog(phone));
        const session = await addSession(phone, dog);
        await phone.waitForUploads();
        const failureReasons = phone.getItems().map((item) => item.failureReason);

        await phone.store.outbox.retryFailedItems();
        await phone.waitForUploads();

        expect([failureReasons, await listServerSessionIds(dog)]).toEqual([['refused', null], [session.id]]);
    });

    test('uploads with all its later edits on one retry, once the clock is right', async () => {
        const phone = await startSyncedPhone();
        const dog = await runWithClockAhead(phone, () => addDog(phone));
        await phone.store.saveRecord('dog', dog, { name: 'Pip' });
        await phone.store.saveRecord('dog', dog, { name: 'Rex' });
        await phone.waitForUploads();

        await phone.store.outbox.retryFailedItems();
        await phone.waitForUploads();

        expect([phone.getItems(), await readDocument(`dogs/${dog.id}`)]).toMatchObject([[], { name: 'Rex' }]);
    });

    test('leaves the outbox when its dog is deleted', async () => {
        const phone = await startSyncedPhone();
        const dog = await runWithClockAhead(phone, () => addDog(phone));
        await addSession(phone, dog);

        await phone.store.deleteRecord('dog', dog);
        await phone.waitForUploads();

        expect([phone.getItems(), await phone.store.loadRecords('dog')]).toEqual([[], []]);
    });

    test('makes waitForUpload reject', async () => {
        const phone = await startSyncedPhone();
        const dog = await runWithClockAhead(phone, () => addDog(phone));
        await phone.waitForUploads();

        await expect(phone.sync.waitForUpload('dog', dog.id)).rejects.toMatchObject({ reason: 'upload-failed' });
    });
});

describe('waitForUpload', () => {
    test('resolves once the record is on the server', async () => {
        const phone = await startPhone();
        const dog = await addDog(phone);

        await phone.sync.waitForUpload('dog', dog.id);

        expect(await readDocument(`dogs/${dog.id}`)).toMatchObject({ name: 'Juno' });
    });

    test('rejects while the phone is offline', async () => {
        const phone = await startPhone({ isOnline: false });
        const dog = await addDog(phone);

        await expect(phone.sync.waitForUpload('dog', dog.id)).rejects.toMatchObject({ reason: 'offline' });
    });
});

test.each([
    ['has not loaded', { isLoaded: false, uploadsEnabled: true }],
    ['disables them', { isLoaded: true, uploadsEnabled: false }],
])('uploads wait while config/app %s', async (_, config) => {
    const phone = await startPhone();
    phone.sync.dispose();
    const appConfig = createObservable(config);
    const { store, adapters, services } = phone;
    const sync = createSyncService({ ...adapters, ...services, ...adapters.crashReporter, store, appConfig });
    const dog = await addDog(phone);
    await sync.syncNow();
    const waitingDog = await readDocument(`dogs/${dog.id}`);

    appConfig.setSnapshot({ isLoaded: true, uploadsEnabled: true });
    await phone.waitForUploads();
    sync.dispose();

    expect([waitingDog, await readDocument(`dogs/${dog.id}`)]).toMatchObject([null, { name: 'Juno' }]);
});

describe('when the sign-in expires with three unsent sessions', () => {
    async function expireSignIn() {
        const { phone, dog, session } = await startPhoneWithDog();
        phone.cutConnection();
        const sessionIds = [session.id];
        for (let index = 0; index < 3; index += 1) {
            sessionIds.push((await addSession(phone, dog)).id);
        }
        // The SDK signs out by itself when the server rejects its refresh token.
        await signOut(phone.adapters.firebase.auth);
        await waitUntil(() => !phone.store);
        await phone.goOnline();
        return { phone, dog, sessionIds };
    }

    async function signInTo(phone, account) {
        await phone.services.auth.signIn(account);
        await waitUntil(() => phone.store?.userId === account.userId);
        await phone.synchronize();
    }

    async function createOtherAccount() {
        const client = createEmulatorClient();
        const account = await createAccount(client);
        await closeEmulatorClient(client);
        return account;
    }

    test('all of them upload after signing in again', async () => {
        const { phone, dog, sessionIds } = await expireSignIn();

        await signInTo(phone, phone.account);

        expect([await listServerSessionIds(dog), phone.getItems()]).toEqual([sessionIds, []]);
    });

    test('another account on the phone neither sees nor uploads them', async () => {
        const { phone, dog, sessionIds } = await expireSignIn();

        await signInTo(phone, await createOtherAccount());

        expect({
            dogs: await phone.store.loadRecords('dog'),
            sessions: await loadSessions(phone, dog),
            items: phone.getItems(),
            serverSessionIds: await listServerSessionIds(dog),
        }).toEqual({ dogs: [], sessions: [], items: [], serverSessionIds: sessionIds.slice(0, 1) });
    });
});

test('a launch at which secure storage yields no token erases nothing', async () => {
    const { phone, dog } = await startPhoneWithDog();
    phone.goOffline();
    await addSession(phone, dog);
    const listAccountEntries = ({ adapters }) =>
        adapters.storage.getEntries().filter(([key]) => key.includes(phone.userId));
    const expectedEntries = listAccountEntries(phone);

    const restartedPhone = await phone.restart({ hasToken: false });

    expect(listAccountEntries(restartedPhone)).toEqual(expectedEntries);
});
