import { collection, getDocs, onSnapshot, query, where } from 'firebase/firestore';

import { readInbox } from '../../dev/mail/readInbox.js';
import { STORED_AT } from '../support/buildStoredRecord.js';
import { createUniqueEmail, markEmailVerified } from '../support/emulators.js';
import { closeConnections, createCaller, getOutcome, inviteToDog } from './support/accounts.js';
import { database, listDocuments, readDocument, seedDocuments, seedDog } from './support/serverData.js';

let owner;
let invitee;
let dogId;

beforeEach(async () => {
    [owner, invitee] = await Promise.all([createCaller(), createCaller()]);
    dogId = await seedDog(owner);
});

afterAll(closeConnections);

const readShare = () => readDocument(`shares/${dogId}_${invitee.userId}`);
const listInvitations = () => listDocuments(database.collection('invitations').where('dogId', '==', dogId));

async function shareDog(terms) {
    const { invitationId } = await inviteToDog(owner, dogId, invitee.email, terms);
    await invitee.call('acceptInvitation', { invitationId });
    return invitationId;
}

describe('inviteByEmail', () => {
    test('delivers a text and HTML mail with a link into the app', async () => {
        await inviteToDog(owner, dogId, invitee.email);

        expect(await readInbox(invitee.email)).toEqual([
            expect.objectContaining({
                subject: 'You’re invited to Juno’s profile on Trotwell',
                replyTo: owner.email,
                text: expect.stringContaining('trotwell://dogs'),
                html: expect.stringContaining('href="trotwell://dogs"'),
            }),
        ]);
    });

    test("delivers a dog's name with a line break and markup as plain text", async () => {
        const markupDogId = await seedDog(owner, { name: '<b>Zoë</b>\r\nBcc: other@example.com' });
        await inviteToDog(owner, markupDogId, invitee.email);
        const [mail] = await readInbox(invitee.email);

        expect(mail).toMatchObject({
            recipients: [invitee.email],
            subject: 'You’re invited to <b>Zoë</b> Bcc: other@example.com’s profile on Trotwell',
            text: expect.stringContaining('<b>Zoë</b> Bcc: other@example.com’s'),
            html: expect.not.stringContaining('<b>'),
        });
    });

    test('answers the same for an address with and without an account', async () => {
        const expected = { invitationId: expect.stringMatching(/^[0-9a-f]{64}$/), isMailSent: true };

        expect([
            await inviteToDog(owner, dogId, invitee.email),
            await inviteToDog(owner, dogId, createUniqueEmail()),
        ]).toEqual([expected, expected]);
    });

    test('reports a failed delivery', async () => {
        expect((await inviteToDog(owner, dogId, 'vet@clinic.invalid')).isMailSent).toBe(false);
    });

    test('keeps the invitation after a failed delivery', async () => {
        await inviteToDog(owner, dogId, 'vet@clinic.invalid');

        expect(await listInvitations()).toEqual([expect.objectContaining({ mailStatus: 'failed' })]);
    });

    test('replaces the invitation when the same address is invited in another spelling', async () => {
        await inviteToDog(owner, dogId, invitee.email);
        await inviteToDog(owner, dogId, ` ${invitee.email.toUpperCase()} `, { role: 'trainer' });

        expect(await listInvitations()).toEqual([
            expect.objectContaining({ invitedEmail: invitee.email, role: 'trainer', mailStatus: 'sent' }),
        ]);
    });

    test.each([
        [{ role: 'owner' }, 'invalid'],
        [{ email: 'one@example.com, two@example.com' }, 'invalid'],
        [{ expiresOn: '2099-02-30' }, 'invalid'],
        [{ timeZone: 'Mars/Olympus' }, 'invalid'],
        [{ expiresOn: '2020-01-01' }, 'expired'],
    ])('refuses %j', async (terms, expected) => {
        expect(await getOutcome(inviteToDog(owner, dogId, invitee.email, terms))).toBe(expected);
    });

    test("refuses the owner's own address", async () => {
        expect(await getOutcome(inviteToDog(owner, dogId, owner.email))).toBe('already-owner');
    });

    test('refuses a current member', async () => {
        await shareDog();

        expect(await getOutcome(inviteToDog(owner, dogId, invitee.email))).toBe('already-member');
    });

    test('refuses an owner whose email is not verified', async () => {
        const unverifiedOwner = await createCaller({ isEmailVerified: false });

        expect(await getOutcome(inviteToDog(unverifiedOwner, await seedDog(unverifiedOwner), invitee.email))).toBe(
            'unverified-email',
        );
    });

    test('allows the 50th invitation of a day and refuses the 51st', async () => {
        await inviteToDog(owner, dogId, createUniqueEmail());
        await seedDocuments({ [`rateLimits/invitations_${owner.userId}`]: { count: 49 } });
        const invite = () => getOutcome(inviteToDog(owner, dogId, createUniqueEmail()));

        expect([await invite(), await invite()]).toEqual(['ok', 'rate-limited']);
    });
});

describe('acceptInvitation', () => {
    test("creates a share whose instants are midnights in the owner's time zone", async () => {
        await shareDog({
            role: 'trainer',
            hideBefore: '2026-06-01',
            expiresOn: '2099-01-15',
            timeZone: 'Australia/Brisbane',
        });

        expect(await readShare()).toMatchObject({
            status: 'active',
            role: 'trainer',
            dogName: 'Juno',
            invitedEmail: invitee.email,
            ownerId: owner.userId,
            hideBeforeAt: Date.parse('2026-06-01T00:00+10:00'),
            expiresAt: Date.parse('2099-01-16T00:00+10:00'),
        });
    });

    test('includes the whole expiry day when the clocks go back on it', async () => {
        await shareDog({ expiresOn: '2099-10-25', timeZone: 'Europe/Berlin' });

        expect((await readShare()).expiresAt).toBe(Date.parse('2099-10-26T00:00+01:00'));
    });

    test('consumes the invitation', async () => {
        await shareDog();

        expect(await listInvitations()).toEqual([]);
    });

    test('accepts a retry', async () => {
        expect(await invitee.call('acceptInvitation', { invitationId: await shareDog() })).toEqual({ dogId });
    });

    test('does not restore a revoked share', async () => {
        const invitationId = await shareDog();
        await owner.call('revokeShare', { dogId, userId: invitee.userId });

        expect(await getOutcome(invitee.call('acceptInvitation', { invitationId }))).toBe('not-found');
    });

    test('refuses the owner and other accounts', async () => {
        const { invitationId } = await inviteToDog(owner, dogId, createUniqueEmail());
        const accept = (caller) => getOutcome(caller.call('acceptInvitation', { invitationId }));

        expect([await accept(owner), await accept(invitee)]).toEqual(['not-found', 'not-found']);
    });

    test('refuses an invitation whose last day has passed', async () => {
        const { invitationId } = await inviteToDog(owner, dogId, invitee.email);
        await seedDocuments({ [`invitations/${invitationId}`]: { expiresAt: STORED_AT } });

        expect(await getOutcome(invitee.call('acceptInvitation', { invitationId }))).toBe('expired');
    });
});

describe('an unverified account that registered the invited address', () => {
    let unverified;
    let invitationId;

    beforeEach(async () => {
        const email = createUniqueEmail();
        ({ invitationId } = await inviteToDog(owner, dogId, email));
        unverified = await createCaller({ email, isEmailVerified: false });
    });

    const accept = () => getOutcome(unverified.call('acceptInvitation', { invitationId }));

    test('cannot accept', async () => {
        expect(await accept()).toBe('unverified-email');
    });

    test('cannot decline', async () => {
        expect(await getOutcome(unverified.call('deleteInvitation', { invitationId }))).toBe('forbidden');
    });

    test('does not find the invitation in its export', async () => {
        expect((await unverified.call('exportMyData')).records).toEqual([]);
    });

    test('does not remove the invitation by deleting itself', async () => {
        await unverified.call('deleteAccount');

        expect(await listInvitations()).toHaveLength(1);
    });

    test('can accept after verification only with a renewed token', async () => {
        const { currentUser } = unverified.firebase.auth;
        await markEmailVerified(unverified.userId);
        await currentUser.reload();
        const outcomeAfterReload = await accept();
        await currentUser.getIdToken(true);

        expect([outcomeAfterReload, await accept()]).toEqual(['unverified-email', 'ok']);
    });
});

describe('deleteInvitation', () => {
    test('lets the invitee decline', async () => {
        await invitee.call('deleteInvitation', {
            invitationId: (await inviteToDog(owner, dogId, invitee.email)).invitationId,
        });

        expect(await listInvitations()).toEqual([]);
    });

    test('accepts a retry', async () => {
        const { invitationId } = await inviteToDog(owner, dogId, invitee.email);
        await owner.call('deleteInvitation', { invitationId });

        expect(await getOutcome(owner.call('deleteInvitation', { invitationId }))).toBe('ok');
    });
});

describe('updateShare', () => {
    const updateShare = (terms) =>
        owner.call('updateShare', { dogId, userId: invitee.userId, role: 'viewer', timeZone: 'UTC', ...terms });

    test('replaces the terms', async () => {
        await shareDog({ hideBefore: '2026-06-01' });
        await updateShare({ role: 'coowner', hideBefore: null, expiresOn: '2099-01-15' });

        expect(await readShare()).toMatchObject({
            role: 'coowner',
            hideBeforeAt: null,
            expiresAt: Date.parse('2099-01-16T00:00Z'),
        });
    });

    test('keeps the instant of an unchanged date when the owner is in another time zone', async () => {
        await shareDog({ hideBefore: '2026-06-01' });
        await updateShare({ hideBefore: '2026-06-01', timeZone: 'Asia/Tokyo' });

        expect((await readShare()).hideBeforeAt).toBe(Date.parse('2026-06-01T00:00Z'));
    });

    test('withdraws an invitation that was sent after the share expired', async () => {
        await shareDog();
        await seedDocuments({
            [`shares/${dogId}_${invitee.userId}`]: { expiresOn: '2026-05-31', expiresAt: STORED_AT },
        });
        await inviteToDog(owner, dogId, invitee.email, { role: 'coowner' });
        await updateShare({ expiresOn: null });

        expect(await listInvitations()).toEqual([]);
    });

    test('renews an expired share', async () => {
        await shareDog();
        await seedDocuments({
            [`shares/${dogId}_${invitee.userId}`]: { expiresOn: '2026-05-31', expiresAt: STORED_AT },
        });
        await updateShare({ expiresOn: null });

        expect((await readShare()).expiresAt).toBeNull();
    });

    test('does not restore a revoked share', async () => {
        await shareDog();
        await invitee.call('revokeShare', { dogId, userId: invitee.userId });

        expect(await getOutcome(updateShare({}))).toBe('not-found');
    });
});

describe('revokeShare', () => {
    const revokeShare = () => owner.call('revokeShare', { dogId, userId: invitee.userId });

    test("ends the member's access", async () => {
        await shareDog();
        await revokeShare();

        await expect(getDocs(collection(invitee.firebase.firestore, `dogs/${dogId}/sessions`))).rejects.toMatchObject({
            code: 'permission-denied',
        });
    });

    test("is reported to the member's listener on the share", async () => {
        await shareDog();
        const ownShares = query(
            collection(invitee.firebase.firestore, 'shares'),
            where('userId', '==', invitee.userId),
        );
        const revokedShare = new Promise((resolve, reject) => {
            onSnapshot(
                ownShares,
                ({ docs: [share] }) =>
                    share.get('status') === 'active' ? revokeShare().catch(reject) : resolve(share.data()),
                reject,
            );
        });

        expect(await revokedShare).toMatchObject({ dogId, status: 'revoked' });
    });

    test('accepts a retry', async () => {
        await shareDog();
        await revokeShare();

        expect(await getOutcome(revokeShare())).toBe('ok');
    });

    test("withdraws an expired member's new invitation", async () => {
        await shareDog();
        await seedDocuments({ [`shares/${dogId}_${invitee.userId}`]: { expiresAt: STORED_AT } });
        await inviteToDog(owner, dogId, invitee.email);
        await revokeShare();

        expect(await listInvitations()).toEqual([]);
    });

    test('allows a new invitation afterwards', async () => {
        await shareDog();
        await revokeShare();
        await shareDog({ role: 'trainer' });

        expect(await readShare()).toMatchObject({ status: 'active', role: 'trainer' });
    });
});
