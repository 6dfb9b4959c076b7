import { millisecondsInHour } from 'date-fns/constants';

import { STORED_AT } from '../support/buildStoredRecord.js';
import { createUniqueEmail } from '../support/emulators.js';
import { closeConnections, createCaller, getOutcome, inviteToDog } from './support/accounts.js';
import { database, listDocuments, readDocument, seedDocuments, seedDog } from './support/serverData.js';

const LATER = STORED_AT + 1000;

let owner;
let coowner;
let dogId;

beforeAll(async () => {
    [owner, coowner] = await Promise.all([createCaller(), createCaller()]);
});

beforeEach(async () => {
    dogId = await seedDog(owner, { members: [[coowner, { role: 'coowner' }]] });
});

afterAll(closeConnections);

describe.each([
    ['updateDog', '', {}, { name: 'Pip' }],
    ['updateSession', '/sessions/first', { sessionId: 'first' }, { notes: 'Keen' }],
    ['updateWeightEntry', '/weightEntries/first', { weightEntryId: 'first' }, { kg: 21 }],
    ['updateDogWorkout', '/workouts/first', { workoutId: 'first' }, { name: 'Hills' }],
])('%s', (name, subpath, ids, changes) => {
    const sendEdit = (updatedAt) => coowner.call(name, { dogId, ...ids, changes, updatedAt });

    test('changes only the given fields', async () => {
        const before = await readDocument(`dogs/${dogId}${subpath}`);
        await sendEdit(LATER);

        expect(await readDocument(`dogs/${dogId}${subpath}`)).toEqual({ ...before, ...changes, updatedAt: LATER });
    });

    test('advances serverUpdatedAt', async () => {
        const readServerTime = async () =>
            (await database.doc(`dogs/${dogId}${subpath}`).get()).get('serverUpdatedAt').toMillis();
        const before = await readServerTime();
        await sendEdit(LATER);

        expect(await readServerTime()).toBeGreaterThan(before);
    });

    test('accepts a retry', async () => {
        await sendEdit(LATER);

        expect(await getOutcome(sendEdit(LATER))).toBe('ok');
    });

    test.each([
        ['an older', STORED_AT - 1, 'stale'],
        ['an equal', STORED_AT, 'stale'],
        ['a far-future', Date.now() + 25 * millisecondsInHour, 'invalid'],
    ])('refuses %s updatedAt', async (description, updatedAt, expected) => {
        expect(await getOutcome(sendEdit(updatedAt))).toBe(expected);
    });
});

test.each([
    ['updateDog', { changes: { ownerId: 'other' } }],
    ['updateDog', { changes: { plan: 'pro' } }],
    ['updateDog', { changes: { deletedAt: LATER } }],
    ['updateDog', { changes: { name: '' } }],
    ['updateDog', { changes: { walkMaxMs: 5 } }],
    ['updateDog', { changes: { photoPath: 'dogs/other/photos/profile' } }],
    ['updateDog', { photo: { jpeg: 'not base64' } }],
    ['updateDog', { photo: { jpeg: 'AAAA', plan: 'pro' } }],
    ['updateDog', {}],
    ['updateSession', { sessionId: 'first', changes: { distanceM: 500 } }],
    ['updateSession', { sessionId: 'first', changes: { deletedAt: LATER, notes: 'Keen' } }],
    ['updateWeightEntry', { weightEntryId: 'first', changes: { kg: 121 } }],
    ['updateWeightEntry', { weightEntryId: 'first', changes: { createdBy: 'other' } }],
    [
        'updateDogWorkout',
        { workoutId: 'first', changes: { blocks: [{ repeatCount: 1, steps: [{ gait: 'gallop' }] }] } },
    ],
])('%s refuses %j', async (name, request) => {
    expect(await getOutcome(coowner.call(name, { dogId, updatedAt: LATER, ...request }))).toBe('invalid');
});

test('a refused edit of the thresholds is rolled back', async () => {
    await getOutcome(coowner.call('updateDog', { dogId, changes: { walkMaxMs: 5 }, updatedAt: LATER }));

    expect((await readDocument(`dogs/${dogId}`)).walkMaxMs).toBe(1.8);
});

describe('the photo', () => {
    const sendPhoto = (photo, updatedAt) => coowner.call('updateDog', { dogId, photo, updatedAt });

    test('is stored as bytes', async () => {
        await sendPhoto({ jpeg: 'AQID' }, LATER);

        expect([...(await database.doc(`dogs/${dogId}/photos/profile`).get()).get('jpeg')]).toEqual([1, 2, 3]);
    });

    test('is removed by a tombstone', async () => {
        await sendPhoto({ deletedAt: LATER }, LATER);

        expect(await readDocument(`dogs/${dogId}/photos/profile`)).toEqual({ deletedAt: LATER, updatedAt: LATER });
    });

    test('can be set again after its removal', async () => {
        await sendPhoto({ deletedAt: LATER }, LATER);
        await sendPhoto({ jpeg: 'AQID' }, LATER + 1);

        expect(await readDocument(`dogs/${dogId}/photos/profile`)).toEqual({
            jpeg: 'AQID',
            deletedAt: null,
            updatedAt: LATER + 1,
        });
    });

    test('is not replaced by an older one', async () => {
        expect(await getOutcome(sendPhoto({ jpeg: 'AQID' }, STORED_AT - 1))).toBe('stale');
    });
});

describe("deleting another account's session", () => {
    const sendChanges = (changes) =>
        coowner.call('updateSession', { dogId, sessionId: 'first', changes, updatedAt: LATER });

    test('leaves a tombstone with startedAt', async () => {
        await sendChanges({ deletedAt: LATER });

        expect(await readDocument(`dogs/${dogId}/sessions/first`)).toEqual({
            dogId,
            recordedBy: owner.userId,
            startedAt: STORED_AT,
            updatedAt: LATER,
            deletedAt: LATER,
        });
    });

    test('accepts a retry', async () => {
        await sendChanges({ deletedAt: LATER });

        expect(await getOutcome(sendChanges({ deletedAt: LATER }))).toBe('ok');
    });

    test('is not undone by a later edit', async () => {
        await sendChanges({ deletedAt: STORED_AT + 1 });

        expect(await getOutcome(sendChanges({ notes: 'Keen' }))).toBe('not-found');
    });

    test("is refused for a session before the co-owner's hideBeforeAt", async () => {
        await seedDocuments({ [`shares/${dogId}_${coowner.userId}`]: { hideBeforeAt: LATER } });

        expect(await getOutcome(sendChanges({ deletedAt: LATER }))).toBe('not-found');
    });
});

describe('deleteDog', () => {
    test('leaves a tombstone without content', async () => {
        await owner.call('deleteDog', { dogId });

        expect(await readDocument(`dogs/${dogId}`)).toEqual({
            ownerId: owner.userId,
            updatedAt: expect.any(Number),
            deletedAt: expect.any(Number),
        });
    });

    test('removes everything under the dog, in several batches', async () => {
        const sessionEntries = Array.from({ length: 101 }, (unused, index) => [`dogs/${dogId}/sessions/${index}`, {}]);
        await seedDocuments(Object.fromEntries(sessionEntries));
        await owner.call('deleteDog', { dogId });

        expect(await database.doc(`dogs/${dogId}`).listCollections()).toEqual([]);
    });

    test('removes its shares, invitations and codes', async () => {
        await inviteToDog(owner, dogId, createUniqueEmail());
        await owner.call('createHandover', { dogId });
        await owner.call('deleteDog', { dogId });
        const remaining = await Promise.all(
            ['shares', 'invitations', 'handoverCodes'].map((name) =>
                listDocuments(database.collection(name).where('dogId', '==', dogId)),
            ),
        );

        expect(remaining.flat()).toEqual([]);
    });

    test('finishes an interrupted removal on a retry', async () => {
        await seedDocuments({ [`dogs/${dogId}`]: { deletedAt: LATER } });
        await owner.call('deleteDog', { dogId });

        expect(await readDocument(`dogs/${dogId}/sessions/first`)).toBeNull();
    });

    test('succeeds for a dog that never uploaded', async () => {
        expect(await getOutcome(owner.call('deleteDog', { dogId: `${dogId}-local` }))).toBe('ok');
    });
});
