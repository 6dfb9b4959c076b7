// These calls run in this process and in a project of their own: they need a token that the Auth emulator does not
// issue, or they exhaust a counter that all accounts of a project share.
import './support/isolatedProject.js';

import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';

import { claimHandover } from '../../functions/src/claimHandover.js';
import { deleteAccount } from '../../functions/src/deleteAccount.js';
import { closeConnections, getOutcome } from './support/accounts.js';
import { readDocument, seedDocuments } from './support/serverData.js';

afterAll(closeConnections);

function runCallable(callable, data, { uid = randomUUID(), isEmailVerified = true, signedInAt = Date.now() } = {}) {
    const token = { email: `${uid}@example.com`, email_verified: isEmailVerified, auth_time: signedInAt / 1000 };
    return getOutcome(callable.run({ data, auth: { uid, token } }));
}

describe('after 199 wrong codes from unverified accounts', () => {
    const enterWrongCode = (isEmailVerified) =>
        runCallable(claimHandover, { code: 'ABC234', requestId: 'request' }, { isEmailVerified });

    beforeEach(() =>
        seedDocuments({
            'rateLimits/wrongCodes_unverified': { count: 199, resetsAt: Date.now() + millisecondsInHour },
        }),
    );

    test('one more unverified account may try', async () => {
        expect([await enterWrongCode(false), await enterWrongCode(false)]).toEqual(['not-found', 'rate-limited']);
    });

    test('a verified account is not affected', async () => {
        await enterWrongCode(false);

        expect(await enterWrongCode(true)).toBe('not-found');
    });
});

describe('deleteAccount six minutes after the sign-in', () => {
    const deleteAfterOldSignIn = (uid) =>
        runCallable(deleteAccount, {}, { uid, signedInAt: Date.now() - 6 * millisecondsInMinute });

    test('is refused', async () => {
        expect(await deleteAfterOldSignIn('user-1')).toBe('recent-login-required');
    });

    test('finishes a deletion that has begun', async () => {
        await seedDocuments({ 'deletedAccounts/user-2': {}, 'users/user-2': {} });
        await deleteAfterOldSignIn('user-2');

        expect(await readDocument('users/user-2')).toBeNull();
    });
});
