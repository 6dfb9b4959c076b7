import { millisecondsInHour } from 'date-fns/constants';

import { isWellFormedCode } from '../../functions/shared/codes.js';
import { STORED_AT } from '../support/buildStoredRecord.js';
import { createUniqueEmail } from '../support/emulators.js';
import {
    claimDog,
    closeConnections,
    createCaller,
    getOutcome,
    inviteToDog,
    takeLockByCode,
} from './support/accounts.js';
import { readDocument, seedDocuments, seedDog } from './support/serverData.js';

// It contains a character outside the alphabet, so it is never issued.
const WRONG_CODE = 'WRONG2';

let owner;
let member;
let claimer;
let dogId;
let code;

beforeAll(async () => {
    [owner, member] = await Promise.all([createCaller(), createCaller()]);
});

beforeEach(async () => {
    claimer = await createCaller();
    dogId = await seedDog(owner, { members: [[member, { role: 'trainer' }]] });
    ({ code } = await owner.call('createHandover', { dogId }));
});

afterAll(closeConnections);

const readShare = ({ userId }) => readDocument(`shares/${dogId}_${userId}`);

async function enterWrongCodes(count) {
    for (let index = 0; index < count; index += 1) {
        await getOutcome(claimDog(claimer, WRONG_CODE));
    }
}

describe('createHandover', () => {
    test('returns a code of the unambiguous alphabet', () => {
        expect(isWellFormedCode(code)).toBe(true);
    });

    test('returns a code that expires in 72 hours', async () => {
        const { expiresAt } = await owner.call('createHandover', { dogId });

        expect((expiresAt - Date.now()) / millisecondsInHour).toBeCloseTo(72, 1);
    });

    test('returns the same code on a retry', async () => {
        expect((await owner.call('createHandover', { dogId })).code).toBe(code);
    });

    test('voids a replaced code', async () => {
        const replacement = await owner.call('createHandover', { dogId, replacedCode: code });

        expect([
            await getOutcome(claimDog(claimer, code)),
            await getOutcome(claimDog(claimer, replacement.code)),
        ]).toEqual(['expired', 'ok']);
    });
});

describe('claimHandover', () => {
    test('makes the claimer the owner', async () => {
        await claimDog(claimer, code);

        expect((await readDocument(`dogs/${dogId}`)).ownerId).toBe(claimer.userId);
    });

    test('makes the former owner a co-owner', async () => {
        await claimDog(claimer, code);

        expect(await readShare(owner)).toMatchObject({
            status: 'active',
            role: 'coowner',
            ownerId: claimer.userId,
            invitedEmail: owner.email,
            expiresAt: null,
            hideBeforeAt: null,
        });
    });

    test('keeps the other members, under the new owner', async () => {
        await claimDog(claimer, code);

        expect(await readShare(member)).toMatchObject({
            status: 'active',
            role: 'trainer',
            ownerId: claimer.userId,
            ownerEmail: claimer.email,
        });
    });

    test("withholds the new owner's address from a member whose share has expired", async () => {
        await seedDocuments({ [`shares/${dogId}_${member.userId}`]: { expiresAt: STORED_AT } });
        await claimDog(claimer, code);

        expect((await readShare(member)).ownerEmail).toBeNull();
    });

    test("deletes the claimer's old share", async () => {
        await claimDog(member, code);

        expect(await readShare(member)).toBeNull();
    });

    test('voids the pending invitations', async () => {
        const { invitationId } = await inviteToDog(owner, dogId, createUniqueEmail());
        await claimDog(claimer, code);

        expect(await readDocument(`invitations/${invitationId}`)).toBeNull();
    });

    test("accepts the former owner's edit from before the claim as a co-owner's", async () => {
        await claimDog(claimer, code);
        await owner.call('updateDog', { dogId, changes: { breed: 'Collie' }, updatedAt: STORED_AT + 1 });

        expect(await readDocument(`dogs/${dogId}`)).toMatchObject({ breed: 'Collie', ownerId: claimer.userId });
    });

    test('accepts the code in lower case, with spaces and a dash', async () => {
        expect(await claimDog(claimer, ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase())).toEqual({ dogId });
    });

    test('recognizes a retry by its requestId', async () => {
        await claimDog(claimer, code, 'request');

        expect(await claimDog(claimer, code, 'request')).toEqual({ dogId });
    });

    test('refuses the code when the claimer types it again', async () => {
        await claimDog(claimer, code);

        expect(await getOutcome(claimDog(claimer, code))).toBe('used');
    });

    test('refuses another account that sends the same requestId', async () => {
        await claimDog(claimer, code, 'request');

        expect(await getOutcome(claimDog(member, code, 'request'))).toBe('used');
    });

    test('lets exactly one of three simultaneous claims succeed', async () => {
        const claimers = [claimer, member, await createCaller()];
        const outcomes = await Promise.all(claimers.map((caller) => getOutcome(claimDog(caller, code))));

        expect(outcomes.sort()).toEqual(['ok', 'used', 'used']);
    });

    test('refuses the current owner without using up the code', async () => {
        expect([await getOutcome(claimDog(owner, code)), await getOutcome(claimDog(claimer, code))]).toEqual([
            'already-owner',
            'ok',
        ]);
    });

    test('refuses an expired code', async () => {
        await seedDocuments({ [`handoverCodes/${code}`]: { expiresAt: Date.now() - 1 } });

        expect(await getOutcome(claimDog(claimer, code))).toBe('expired');
    });

    test('refuses the code of a deleted dog', async () => {
        await owner.call('deleteDog', { dogId });

        expect(await getOutcome(claimDog(claimer, code))).toBe('not-found');
    });

    test('a handover code does not take a competition lock', async () => {
        expect(await getOutcome(takeLockByCode(claimer, code))).toBe('not-found');
    });
});

describe('wrong codes', () => {
    test('the right code is accepted after four', async () => {
        await enterWrongCodes(4);

        expect(await getOutcome(claimDog(claimer, code))).toBe('ok');
    });

    test('the right code is refused after five', async () => {
        await enterWrongCodes(5);

        expect(await getOutcome(claimDog(claimer, code))).toBe('rate-limited');
    });

    test('the refusal lasts an hour from the fifth', async () => {
        const counterPath = `rateLimits/wrongCodes_${claimer.userId}`;
        await enterWrongCodes(4);
        await seedDocuments({ [counterPath]: { resetsAt: Date.now() + millisecondsInHour / 10 } });
        await enterWrongCodes(1);

        expect(((await readDocument(counterPath)).resetsAt - Date.now()) / millisecondsInHour).toBeCloseTo(1, 1);
    });

    test('the right code is accepted once the hour has passed', async () => {
        await enterWrongCodes(5);
        await seedDocuments({ [`rateLimits/wrongCodes_${claimer.userId}`]: { resetsAt: Date.now() - 1 } });

        expect(await getOutcome(claimDog(claimer, code))).toBe('ok');
    });

    test('simultaneous attempts cannot exceed the limit', async () => {
        await enterWrongCodes(4);
        const outcomes = await Promise.all([1, 2, 3].map(() => getOutcome(claimDog(claimer, WRONG_CODE))));

        expect(outcomes.sort()).toEqual(['not-found', 'rate-limited', 'rate-limited']);
    });

    test('handover and continue codes share the limit', async () => {
        await enterWrongCodes(5);

        expect(await getOutcome(takeLockByCode(claimer, WRONG_CODE))).toBe('rate-limited');
    });
});
