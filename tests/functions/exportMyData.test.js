import { LIMITS } from '../../functions/shared/limits.js';
import { buildStoredRecord, STORED_AT } from '../support/buildStoredRecord.js';
import { closeConnections, createCaller } from './support/accounts.js';
import { seedFullAccount } from './support/seedFullAccount.js';
import { seedDocuments, seedDog } from './support/serverData.js';

const RESPONSE_LIMIT_BYTES = 10_000_000;

afterAll(closeConnections);

async function exportPages(caller) {
    const pages = [];
    let cursor = null;
    do {
        const page = await caller.call('exportMyData', { cursor });
        pages.push(page.records);
        cursor = page.nextCursor;
    } while (cursor !== null);
    return pages;
}

async function exportRecords(caller, type) {
    return (await exportPages(caller)).flat().filter((record) => !type || record.type === type);
}

test('exports every kind of document, each once', async () => {
    const { user } = await seedFullAccount();
    const countsByType = {};
    for (const { type } of await exportRecords(user)) {
        countsByType[type] = (countsByType[type] ?? 0) + 1;
    }

    expect(countsByType).toEqual({
        user: 1,
        treadmill: 1,
        workout: 1,
        dog: 2,
        photo: 2,
        weightEntry: 2,
        dogWorkout: 2,
        session: 2,
        share: 2,
        invitation: 2,
        handoverCode: 1,
        competition: 2,
        competitionLock: 2,
        entrant: 2,
        run: 3,
        continueCode: 4,
        rateLimit: 2,
    });
});

describe('sessions', () => {
    let owner;
    let member;

    beforeEach(async () => {
        [owner, member] = await Promise.all([createCaller(), createCaller()]);
    });

    test('are exported in the format of the phone, with their samples', async () => {
        const dogId = await seedDog(owner);

        expect(await exportRecords(owner, 'session')).toEqual([
            { type: 'session', parentId: dogId, id: 'first', ...buildStoredRecord('session', { ...owner, dogId }) },
        ]);
    });

    test('are left out once deleted', async () => {
        const dogId = await seedDog(owner);
        await seedDocuments({ [`dogs/${dogId}/sessions/first`]: { deletedAt: STORED_AT } });

        expect(await exportRecords(owner, 'session')).toEqual([]);
    });

    test("are left out before the member's hideBeforeAt", async () => {
        const dogId = await seedDog(owner, { members: [[member, { hideBeforeAt: STORED_AT + 1 }]] });
        await seedDocuments({
            [`dogs/${dogId}/sessions/newer`]: buildStoredRecord(
                'session',
                { ...owner, dogId },
                { startedAt: STORED_AT + 1 },
            ),
        });

        expect((await exportRecords(member, 'session')).map(({ id }) => id)).toEqual(['newer']);
    });

    test.each([
        ['revoked', { status: 'revoked' }],
        ['expired', { expiresAt: STORED_AT }],
    ])('and the dog are left out when the share is %s', async (description, terms) => {
        await seedDog(owner, { members: [[member, terms]] });

        expect((await exportRecords(member)).map(({ type }) => type)).toEqual(['share']);
    });

    test('that a former member recorded are exported without their notes', async () => {
        const dogId = await seedDog(owner, { members: [[member, { status: 'revoked' }]], author: member });
        await seedDocuments({ [`dogs/${dogId}/sessions/first`]: { notes: 'Written after the revocation' } });

        expect(await exportRecords(member, 'session')).toEqual([expect.objectContaining({ id: 'first', notes: null })]);
    });

    test("of another account's dog are not reached through the cursor", async () => {
        const dogId = await seedDog(owner);

        expect((await member.call('exportMyData', { cursor: `dogs/${dogId}/sessions/a` })).records).toEqual([]);
    });
});

describe('an export larger than one response', () => {
    const sessionIds = Array.from({ length: 210 }, (unused, index) => `session-${String(index).padStart(3, '0')}`);
    let pages;

    beforeAll(async () => {
        const owner = await createCaller();
        const dogId = await seedDog(owner);
        const samples = Buffer.alloc(LIMITS.activeSec.max * 2).toString('base64');
        const session = buildStoredRecord('session', { ...owner, dogId }, { samples });
        // One batch would exceed the emulator's 4 MB message size.
        await Promise.all(sessionIds.map((id) => seedDocuments({ [`dogs/${dogId}/sessions/${id}`]: session })));
        pages = await exportPages(owner);
    });

    test('keeps each page under the limit', () => {
        expect(Math.max(...pages.map((page) => JSON.stringify(page).length))).toBeLessThan(RESPONSE_LIMIT_BYTES);
    });

    test('holds every record exactly once', () => {
        expect(pages.flat().map(({ type, id }) => (type === 'session' ? id : type))).toEqual([
            'dog',
            'photo',
            'first',
            ...sessionIds,
            'weightEntry',
            'dogWorkout',
        ]);
    });
});
