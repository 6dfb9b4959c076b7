import { millisecondsInHour } from 'date-fns/constants';
import { doc, getDoc, writeBatch } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { createTombstone } from '../../functions/shared/records.js';
import { encodeDocument } from '../../src/services/sync/firestoreDocuments.js';
import { omitFields } from '../../src/utils/objectFields.js';
import { buildShare, buildStoredRecord, STORED_AT } from '../support/buildStoredRecord.js';
import {
    getActor,
    isAllowed,
    mergeChanges,
    putRecord,
    seedDocuments,
    setUpRulesEnvironment,
} from './support/rulesEnvironment.js';
import { seedParents } from './support/seedParents.js';

const CHANGES_BY_TYPE = {
    user: { unitsDistance: 'mi' },
    treadmill: { nickname: 'Van' },
    workout: { name: 'Hills' },
    dog: { name: 'Pip' },
    photo: { jpeg: 'AAAA' },
    weightEntry: { kg: 21 },
    dogWorkout: { name: 'Hills' },
    session: { notes: 'Keen' },
    competition: { name: 'Final' },
    entrant: { queuePos: 2 },
    run: { voidReason: 'Lured' },
};

setUpRulesEnvironment();

async function createRecord(type, overrides = {}) {
    const { owner, path, record } = await seedParents(type);
    await putRecord(owner, path, { ...record, ...overrides });
    return { owner, path, record };
}

describe.each(Object.entries(CHANGES_BY_TYPE))('last write wins on a %s', (type, changes) => {
    test.each([
        ['accepts a newer', STORED_AT + 1, true],
        ['refuses an equal', STORED_AT, false],
        ['refuses an older', STORED_AT - 1, false],
        ['refuses a far-future', Date.now() + 25 * millisecondsInHour, false],
    ])('%s updatedAt', async (description, updatedAt, expected) => {
        const { owner, path } = await createRecord(type);

        expect(await isAllowed(mergeChanges(owner, path, { ...changes, updatedAt }))).toBe(expected);
    });

    test('accepts the replay of a create', async () => {
        const { owner, path, record } = await createRecord(type);

        expect(await isAllowed(putRecord(owner, path, record))).toBe(true);
    });
});

describe.each(['treadmill', 'workout', 'weightEntry', 'dogWorkout', 'session', 'entrant'])(
    'the tombstone of a %s',
    (type) => {
        async function deleteRecord() {
            const { owner, path, record } = await createRecord(type);
            const tombstone = createTombstone(type, record, STORED_AT + 1);
            await putRecord(owner, path, tombstone);
            return { owner, path, record, tombstone };
        }

        test('wins over a later edit', async () => {
            const { owner, path, record } = await createRecord(type);

            expect(await isAllowed(putRecord(owner, path, createTombstone(type, record, STORED_AT - 1)))).toBe(true);
        });

        test('can be replayed', async () => {
            const { owner, path, tombstone } = await deleteRecord();

            expect(await isAllowed(putRecord(owner, path, tombstone))).toBe(true);
        });

        test('cannot be replaced by the record', async () => {
            const { owner, path, record } = await deleteRecord();

            expect(await isAllowed(putRecord(owner, path, { ...record, updatedAt: Date.now() }))).toBe(false);
        });

        test('cannot keep the content', async () => {
            const { owner, path } = await createRecord(type);

            expect(await isAllowed(mergeChanges(owner, path, { deletedAt: Date.now() }))).toBe(false);
        });
    },
);

test("a newer photo replaces the photo's tombstone", async () => {
    const { owner, path, record } = await createRecord('photo');
    await putRecord(owner, path, createTombstone('photo', record, STORED_AT + 1));

    expect(await isAllowed(putRecord(owner, path, { ...record, updatedAt: STORED_AT + 2 }))).toBe(true);
});

test('a merged edit keeps the fields that another writer changed', async () => {
    const { owner, path } = await createRecord('dog', { healthNotes: 'Stiff left hip' });
    await mergeChanges(owner, path, { name: 'Pip' });

    expect((await getDoc(doc(owner.firestore, path))).data()).toMatchObject({
        name: 'Pip',
        healthNotes: 'Stiff left hip',
    });
});

test.each([
    ['session', { distanceM: 500 }],
    ['session', { samples: 'AAAA' }],
    ['session', { startedAt: 0 }],
    ['run', { distanceM: 500 }],
    ['run', { entrantId: 'other' }],
])('a saved %s refuses the change %j', async (type, changes) => {
    const { owner, path } = await createRecord(type);

    expect(await isAllowed(mergeChanges(owner, path, changes))).toBe(false);
});

describe.each([
    ['dog', 'sessions'],
    ['competition', 'runs'],
])('a deleted %s', (type, subcollectionName) => {
    async function seedTombstone() {
        const { owner, path, record } = await seedParents(type);
        await seedDocuments({
            [path]: createTombstone(type, record, STORED_AT),
            [`${path}/${subcollectionName}/left`]: {},
        });
        return { owner, path };
    }

    test.each(['owner', 'nonMember'])('cannot be created again by the %s', async (name) => {
        const { path } = await seedTombstone();
        const record = buildStoredRecord(type, getActor(name), { updatedAt: Date.now() });

        expect(await isAllowed(putRecord(getActor(name), path, record))).toBe(false);
    });

    test('hides what is left under it', async () => {
        const { owner, path } = await seedTombstone();

        expect(await isAllowed(getDoc(doc(owner.firestore, `${path}/${subcollectionName}/left`)))).toBe(false);
    });

    test('is readable by its owner', async () => {
        const { owner, path } = await seedTombstone();

        expect(await isAllowed(getDoc(doc(owner.firestore, path)))).toBe(true);
    });
});

describe('a correction that moves a session to another shared dog', () => {
    async function seedSession(targetRole = 'trainer') {
        const [owner, trainer] = [getActor('owner'), getActor('trainer')];
        const [dogId, targetDogId] = [randomUUID(), randomUUID()];
        const session = buildStoredRecord('session', { ...trainer, dogId });
        const oldPath = `dogs/${dogId}/sessions/old`;
        await seedDocuments({
            [`dogs/${dogId}`]: buildStoredRecord('dog', owner),
            [`dogs/${targetDogId}`]: buildStoredRecord('dog', owner),
            [`shares/${dogId}_trainer`]: buildShare({ dogId, owner, member: trainer }, { role: 'trainer' }),
            [`shares/${targetDogId}_trainer`]: buildShare(
                { dogId: targetDogId, owner, member: trainer },
                { role: targetRole },
            ),
            [oldPath]: session,
        });

        function commitCorrection(newId, updatedAt) {
            const workout = { ...buildStoredRecord('workout', {}), startOffsetSec: 0 };
            const newSession = {
                ...session,
                dogId: targetDogId,
                correctedFromId: 'old',
                updatedAt,
                workout: omitFields(workout, ['updatedAt', 'deletedAt']),
            };
            return writeBatch(trainer.firestore)
                .set(doc(trainer.firestore, `dogs/${targetDogId}/sessions/${newId}`), encodeDocument(newSession))
                .set(doc(trainer.firestore, oldPath), encodeDocument(createTombstone('session', session, updatedAt)))
                .commit();
        }
        return commitCorrection;
    }

    test('can be replayed', async () => {
        const commitCorrection = await seedSession();
        await commitCorrection('new', STORED_AT + 1);

        expect(await isAllowed(commitCorrection('new', STORED_AT + 1))).toBe(true);
    });

    test('is refused after another correction of the same session', async () => {
        const commitCorrection = await seedSession();
        await commitCorrection('first', STORED_AT + 1);

        expect(await isAllowed(commitCorrection('second', STORED_AT + 2))).toBe(false);
    });

    test('is refused without the right to record the other dog', async () => {
        const commitCorrection = await seedSession('viewer');

        expect(await isAllowed(commitCorrection('new', STORED_AT + 1))).toBe(false);
    });
});
