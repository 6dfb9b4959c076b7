import { getHolderKey } from '../../functions/shared/competitionLock.js';
import { closeConnections, createCaller, getOutcome, passLock, takeLockByCode } from './support/accounts.js';
import { database, readDocument, seedCompetition, seedDocuments } from './support/serverData.js';

let owner;
let coOrganizer;
let competitionId;

beforeAll(async () => {
    [owner, coOrganizer] = await Promise.all([createCaller(), createCaller()]);
});

beforeEach(async () => {
    competitionId = await seedCompetition(owner);
});

afterAll(closeConnections);

const readLock = () => readDocument(`competitionLocks/${competitionId}`);
const createCode = async () => (await owner.call('createContinueCode', { competitionId })).code;
const takeLockAsMember = (caller, deviceId = caller.deviceId) =>
    caller.call('takeCompetitionLock', { competitionId, deviceId });

function sendChanges(caller, name, { changes, updatedAt = Date.now(), ...ids }) {
    return caller.call(name, { competitionId, ...ids, changes: { ...changes, deviceId: caller.deviceId }, updatedAt });
}

describe('createContinueCode', () => {
    test('leaves the lock with the creating phone', async () => {
        const code = await createCode();

        expect(await readLock()).toMatchObject({
            holderUserId: owner.userId,
            holderDeviceId: owner.deviceId,
            continueCode: code,
        });
    });

    test('returns the same code on a retry', async () => {
        expect(await createCode()).toBe(await createCode());
    });

    test('issues a new code after the last one was used', async () => {
        const usedCode = await createCode();
        await takeLockByCode(coOrganizer, usedCode);

        expect(await createCode()).not.toBe(usedCode);
    });

    test('refuses a competition that has not uploaded', async () => {
        expect(await getOutcome(owner.call('createContinueCode', { competitionId: 'local' }))).toBe('not-found');
    });
});

describe('takeCompetitionLock', () => {
    test('makes the account with the code a member and the holder', async () => {
        const lock = await passLock(competitionId, owner, coOrganizer);

        expect(lock).toMatchObject({
            holderUserId: coOrganizer.userId,
            holderDeviceId: coOrganizer.deviceId,
            memberIds: [owner.userId, coOrganizer.userId],
            continueCode: null,
            lockHistory: { [getHolderKey(owner.userId, owner.deviceId)]: lock.takenAt },
        });
    });

    test("moves the lock to the owner's second phone without a code", async () => {
        const { lock } = await takeLockAsMember(owner, 'second-phone');

        expect(lock).toMatchObject({
            holderDeviceId: 'second-phone',
            lockHistory: { [getHolderKey(owner.userId, owner.deviceId)]: lock.takenAt },
        });
    });

    test('changes nothing when the holder takes it again', async () => {
        const first = await takeLockAsMember(owner, 'second-phone');

        expect(await takeLockAsMember(owner, 'second-phone')).toEqual(first);
    });

    test('a retry with a code does not take back a lock that has moved on', async () => {
        const code = await createCode();
        await takeLockByCode(coOrganizer, code, 'request');
        await takeLockAsMember(owner);

        expect((await takeLockByCode(coOrganizer, code, 'request')).lock.holderUserId).toBe(owner.userId);
    });

    test('lets one of two phones use a code at the same time', async () => {
        const code = await createCode();
        const phones = [coOrganizer, { ...owner, deviceId: 'second-phone' }];
        const outcomes = await Promise.all(phones.map((phone) => getOutcome(takeLockByCode(phone, code))));

        expect(outcomes.sort()).toEqual(['ok', 'used']);
    });

    test('leaves one holder when two phones of members take it at the same time', async () => {
        await Promise.all(['second-phone', 'third-phone'].map((deviceId) => takeLockAsMember(owner, deviceId)));
        const { holderDeviceId, lockHistory } = await readLock();
        const formerDeviceIds = [owner.deviceId, 'second-phone', 'third-phone'].filter((id) => id !== holderDeviceId);

        expect(Object.keys(lockHistory).sort()).toEqual(
            formerDeviceIds.map((id) => getHolderKey(owner.userId, id)).sort(),
        );
    });

    test('refuses an expired code', async () => {
        const code = await createCode();
        await seedDocuments({ [`continueCodes/${code}`]: { expiresAt: Date.now() - 1 } });

        expect(await getOutcome(takeLockByCode(coOrganizer, code))).toBe('expired');
    });

    test.each([[{}], [{ code: 'ABC234' }], [{ code: 'ABC234', requestId: 'request', competitionId: 'other' }]])(
        'refuses %j',
        async (request) => {
            expect(await getOutcome(owner.call('takeCompetitionLock', { deviceId: 'phone', ...request }))).toBe(
                'invalid',
            );
        },
    );
});

describe.each([
    ['updateCompetition', '', { changes: { status: 'running' } }],
    ['saveEntrant', '/entrants/first', { entrantId: 'first', changes: { isWithdrawn: true } }],
    ['voidRun', '/runs/first', { runId: 'first', changes: { voidReason: 'Lured' } }],
])("a co-organizer's %s", (name, subpath, request) => {
    beforeEach(() => passLock(competitionId, owner, coOrganizer));

    test('changes the record', async () => {
        await sendChanges(coOrganizer, name, request);

        expect(await readDocument(`competitions/${competitionId}${subpath}`)).toMatchObject(request.changes);
    });

    test('accepts a retry', async () => {
        const retriedRequest = { ...request, updatedAt: Date.now() };
        await sendChanges(coOrganizer, name, retriedRequest);

        expect(await getOutcome(sendChanges(coOrganizer, name, retriedRequest))).toBe('ok');
    });

    test('is accepted after a takeover if it was saved before', async () => {
        const { lock } = await takeLockAsMember(owner);

        expect(await getOutcome(sendChanges(coOrganizer, name, { ...request, updatedAt: lock.takenAt - 1 }))).toBe(
            'ok',
        );
    });

    test('is accepted once the lock is taken back if it was saved after a takeover', async () => {
        const { lock } = await takeLockAsMember(owner);
        const send = () => getOutcome(sendChanges(coOrganizer, name, { ...request, updatedAt: lock.takenAt + 1 }));
        const firstOutcome = await send();
        await takeLockAsMember(coOrganizer);

        expect([firstOutcome, await send()]).toEqual(['locked', 'ok']);
    });
});

describe('saveEntrant', () => {
    const createEntrant = (updatedAt) =>
        sendChanges(owner, 'saveEntrant', {
            entrantId: 'late',
            changes: { competitionId, name: 'Zoë', entryNumber: 2, queuePos: 2 },
            updatedAt,
        });

    test('creates a complete entrant', async () => {
        await createEntrant();

        expect(await readDocument(`competitions/${competitionId}/entrants/late`)).toMatchObject({
            competitionId,
            name: 'Zoë',
            className: null,
            isWithdrawn: false,
            deletedAt: null,
        });
    });

    test('accepts the retry of a create', async () => {
        const updatedAt = Date.now();
        await createEntrant(updatedAt);

        expect(await getOutcome(createEntrant(updatedAt))).toBe('ok');
    });

    test('deletes an entrant with a tombstone', async () => {
        const deletedAt = Date.now();
        await sendChanges(owner, 'saveEntrant', { entrantId: 'first', changes: { deletedAt } });

        expect(await readDocument(`competitions/${competitionId}/entrants/first`)).toEqual({
            competitionId,
            deviceId: owner.deviceId,
            updatedAt: deletedAt,
            deletedAt,
        });
    });
});

test.each([
    ['updateCompetition', { changes: { runSec: 30 } }],
    ['updateCompetition', { changes: { metric: 'topSpeed' } }],
    ['updateCompetition', { changes: { status: 'draft' } }],
    ['updateCompetition', { changes: { ownerId: 'other' } }],
    ['saveEntrant', { entrantId: 'incomplete', changes: { queuePos: 2 } }],
    ['voidRun', { runId: 'first', changes: { distanceM: 500 } }],
    ['voidRun', { runId: 'first', changes: { deletedAt: 1 } }],
])('in a running competition, %s refuses %j', async (name, request) => {
    await seedDocuments({ [`competitions/${competitionId}`]: { status: 'running' } });

    expect(await getOutcome(sendChanges(owner, name, request))).toBe('invalid');
});

describe('deleteCompetition', () => {
    test('leaves only a tombstone', async () => {
        const code = await createCode();
        await owner.call('deleteCompetition', { competitionId });

        expect({
            competition: await readDocument(`competitions/${competitionId}`),
            subcollections: await database.doc(`competitions/${competitionId}`).listCollections(),
            lock: await readLock(),
            code: await readDocument(`continueCodes/${code}`),
        }).toEqual({
            competition: { ownerId: owner.userId, updatedAt: expect.any(Number), deletedAt: expect.any(Number) },
            subcollections: [],
            lock: null,
            code: null,
        });
    });

    test('accepts a retry', async () => {
        await owner.call('deleteCompetition', { competitionId });

        expect(await getOutcome(owner.call('deleteCompetition', { competitionId }))).toBe('ok');
    });
});
