import { doc, getDoc, setDoc, setLogLevel } from 'firebase/firestore';

import { encodeDocument } from '../../src/services/sync/firestoreDocuments.js';
import { buildStoredRecord } from '../support/buildStoredRecord.js';
import { closeConnections, getOutcome } from './support/accounts.js';
import { seedFullAccount } from './support/seedFullAccount.js';
import { database, readDocument } from './support/serverData.js';

const COLLECTION_NAMES = ['shares', 'invitations', 'handoverCodes', 'continueCodes', 'competitionLocks', 'rateLimits'];
const TOMBSTONE = { ownerId: null, updatedAt: expect.any(Number), deletedAt: expect.any(Number) };

let account;

beforeAll(async () => {
    // The SDK logs every refused write.
    setLogLevel('silent');
    account = await seedFullAccount();
    await account.user.call('deleteAccount');
});

afterAll(closeConnections);

async function readTree(path) {
    const reference = database.doc(path);
    const subcollections = await Promise.all((await reference.listCollections()).map((collection) => collection.get()));
    return [await reference.get(), ...subcollections.flatMap(({ docs }) => docs)].filter(({ exists }) => exists);
}

test("no document holds the user's id or email", async () => {
    const { user, ownDogId, friendDogId, ownCompetitionId, friendCompetitionId } = account;
    const treePaths = [
        `users/${user.userId}`,
        `dogs/${ownDogId}`,
        `dogs/${friendDogId}`,
        `competitions/${ownCompetitionId}`,
        `competitions/${friendCompetitionId}`,
    ];
    const snapshots = await Promise.all([
        ...treePaths.map(readTree),
        ...COLLECTION_NAMES.map(async (name) => (await database.collection(name).get()).docs),
    ]);
    const identifyingPaths = snapshots
        .flat()
        .filter((snapshot) =>
            [user.userId, user.email].some((text) =>
                JSON.stringify([snapshot.ref.path, snapshot.data()]).includes(text),
            ),
        )
        .map(({ ref }) => ref.path);

    expect(identifyingPaths).toEqual([]);
});

test('only tombstones remain of its own dog and competition', async () => {
    const trees = await Promise.all(
        [`dogs/${account.ownDogId}`, `competitions/${account.ownCompetitionId}`].map(readTree),
    );

    expect(await Promise.all(trees.flat().map(({ ref }) => readDocument(ref.path)))).toEqual([TOMBSTONE, TOMBSTONE]);
});

test("its records on another account's dog and competition stay", async () => {
    const { friendDogId, friendCompetitionId } = account;
    const paths = [
        ...['sessions', 'weightEntries', 'workouts'].map((name) => `dogs/${friendDogId}/${name}/first`),
        `competitions/${friendCompetitionId}/runs/second`,
    ];

    expect(await Promise.all(paths.map(readDocument))).toMatchObject([
        { distanceM: 120, recordedBy: null, recordedByEmail: null },
        { kg: 20, createdBy: null },
        { name: 'Intervals', createdBy: null },
        { distanceM: 120, recordedBy: null },
    ]);
});

test("the dog's owner can still edit a session that it recorded", async () => {
    const request = {
        dogId: account.friendDogId,
        sessionId: 'first',
        changes: { notes: 'Keen' },
        updatedAt: Date.now(),
    };

    expect(await getOutcome(account.friend.call('updateSession', request))).toBe('ok');
});

test('the owner can take a lock that it held', async () => {
    const { friend, friendCompetitionId } = account;
    const { lock } = await friend.call('takeCompetitionLock', {
        competitionId: friendCompetitionId,
        deviceId: friend.deviceId,
    });

    expect([lock.holderUserId, lock.memberIds, lock.lockHistory, lock.continueCode]).toEqual([
        friend.userId,
        [friend.userId],
        {},
        null,
    ]);
});

test('a phone that is still signed in can read the marker', async () => {
    const { firebase, userId } = account.user;

    expect((await getDoc(doc(firebase.firestore, `deletedAccounts/${userId}`))).exists()).toBe(true);
});

test('a phone that is still signed in cannot recreate data', async () => {
    const { user } = account;
    const write = setDoc(
        doc(user.firebase.firestore, `users/${user.userId}`),
        encodeDocument(buildStoredRecord('user', user)),
    );

    await expect(write).rejects.toMatchObject({ code: 'permission-denied' });
});

test('accepts a retry', async () => {
    expect(await getOutcome(account.user.call('deleteAccount'))).toBe('ok');
});
