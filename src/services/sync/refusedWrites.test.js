import { diagnoseRefusal, rebaseWrite } from './refusedWrites.js';

const EDIT = {
    operation: 'edit',
    type: 'dog',
    updatedAt: 100,
    subject: {},
    fields: { name: 'Mine', breed: 'Whippet' },
    previousFields: { name: 'Juno', breed: null },
};
const NEW_SESSION = { operation: 'create', type: 'session', updatedAt: 100, subject: { recordedBy: 'me' } };
const TOMBSTONE = { updatedAt: 50, deletedAt: 50 };

describe('rebaseWrite', () => {
    test.each([100, 200])('resends the fields that a write with updatedAt %i left alone', (updatedAt) => {
        const writes = rebaseWrite(EDIT, { name: 'Theirs', breed: null, updatedAt });

        expect(writes).toEqual([{ ...EDIT, fields: { breed: 'Whippet' }, updatedAt: updatedAt + 1 }]);
    });

    test('drops an edit whose every field was changed by a newer write', () => {
        expect(rebaseWrite(EDIT, { name: 'Theirs', breed: 'Saluki', updatedAt: 200 })).toEqual([]);
    });

    test('adopts an older tombstone', () => {
        expect(rebaseWrite(EDIT, TOMBSTONE)).toEqual([]);
    });

    test('drops a create that the server already holds', () => {
        expect(rebaseWrite(NEW_SESSION, { updatedAt: 200 })).toEqual([]);
    });

    test('finds no conflict with an older record', () => {
        expect(rebaseWrite(EDIT, { name: 'Juno', breed: null, updatedAt: 99 })).toBeNull();
    });

    test('keeps a new session whose dog was deleted', () => {
        expect(rebaseWrite(NEW_SESSION, null, TOMBSTONE)).toBeNull();
    });
});

describe('diagnoseRefusal', () => {
    const createDogAccess = (role) => ({ type: 'dog', root: { ownerId: 'owner' }, share: { status: 'active', role } });
    const createLockAccess = (lostAt) => ({
        type: 'competition',
        root: { ownerId: 'me' },
        lock: { holderUserId: 'other', holderDeviceId: 'other-phone', lockHistory: { me_phone: lostAt } },
    });
    const newRun = { ...NEW_SESSION, type: 'run' };

    test.each([
        ['a session on a deleted dog', 'deleted', NEW_SESSION, { type: 'dog', root: TOMBSTONE }],
        ['a session on an unreadable dog', 'no-access', NEW_SESSION, { type: 'dog', root: null }],
        ['a viewer’s session', 'no-access', NEW_SESSION, createDogAccess('viewer')],
        ['a trainer’s session', 'refused', NEW_SESSION, createDogAccess('trainer')],
        ['a trainer’s edit of the dog', 'no-access', EDIT, createDogAccess('trainer')],
        ['a co-owner’s deletion of the dog', 'no-access', { ...EDIT, operation: 'delete' }, createDogAccess('coowner')],
        ['a new dog', 'refused', { ...EDIT, operation: 'create' }, { type: 'dog', root: null }],
        ['a run saved after the lock was lost', 'locked', newRun, createLockAccess(99)],
        ['a run saved before the lock was lost', 'refused', newRun, createLockAccess(101)],
    ])('%s is %s', (_, expectedReason, write, access) => {
        expect(diagnoseRefusal(write, access, { userId: 'me', deviceId: 'phone', nowMillis: 0 })).toBe(expectedReason);
    });
});
