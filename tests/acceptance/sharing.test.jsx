import { act, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { collection, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { randomUUID } from 'node:crypto';

import { readInbox } from '../../dev/mail/readInbox.js';
import { formatCode } from '../../functions/shared/codes.js';
import { encodeDocument } from '../../src/services/sync/firestoreDocuments.js';
import { toCalendarDate } from '../../src/utils/calendarDate.js';
import { buildStoredRecord } from '../support/buildStoredRecord.js';
import { createSignedInClient, createUniqueEmail, markEmailVerified } from '../support/emulators.js';
import { addDog, addSession, addTreadmill } from '../support/fixtures.js';
import { press, queryButton, setOnline, typeText, waitForRoute } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.jsx';

const TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;
const CODE_PATTERN = /^\w{3}-\w{3}$/;

const callAs = async ({ firebase }, name, data) => (await httpsCallable(firebase.functions, name)(data)).data;
const getAccount = ({ adapters, userId, email }) => ({ firebase: adapters.firebase, userId, email });
const openDogList = (app) => app.navigate('Tabs', { screen: 'Dogs' });
const findButton = (name) => screen.findByRole('button', { name });

function writeRecord({ firebase }, path, record) {
    return setDoc(doc(firebase.firestore, path), encodeDocument(record));
}

/** Resolves an account without a rendered app, and its dog Juno. */
async function createRemoteOwner() {
    const owner = await createSignedInClient();
    const dogId = randomUUID();
    await writeRecord(owner, `dogs/${dogId}`, buildStoredRecord('dog', owner));
    return { owner, dogId };
}

function invite(owner, dogId, email, terms = {}) {
    return callAs(owner, 'inviteByEmail', { dogId, email, role: 'viewer', timeZone: TIME_ZONE, ...terms });
}

async function renderOwner(routeName) {
    const app = await renderApp({ setUp: async (context) => ({ dog: await addDog(context) }) });
    await act(() => app.services.sync.waitForUpload('dog', app.dog.id));
    await app.navigate(routeName, { dogId: app.dog.id });
    return app;
}

/** Renders the app of a member who has just accepted the invitation to Juno. */
async function renderMember(terms) {
    const { owner, dogId } = await createRemoteOwner();
    const app = await renderApp({ setUp: addTreadmill });
    await invite(owner, dogId, app.email, terms);
    await openDogList(app);
    await press('Accept invitation to Juno');
    await findButton(/^Juno, /);
    return { app, owner, dogId };
}

async function chooseDate(label, date) {
    await press(new RegExp(`^${label},`));
    await typeText('Date (YYYY-MM-DD)', toCalendarDate(date));
    await press('Done');
}

async function readNextOutput(app, buttonName) {
    const { outputs } = app.adapters.files;
    const index = outputs.length;
    await press(buttonName);
    await waitFor(() => expect(outputs).toHaveLength(index + 1));
    return outputs[index].content;
}

async function enterCode(app, code) {
    await app.navigate('ClaimDog');
    await typeText('Handover code', code);
    await press('Claim dog');
}

/** The owner has run 1.50 km today and 7.77 km yesterday, and invites a viewer from today on, who accepts. */
async function shareFromToday() {
    const viewer = await createSignedInClient();
    const today = startOfDay(Date.now()).getTime();
    const ownerApp = await renderApp({
        async setUp(context) {
            const dog = await addDog(context);
            await addSession(context, dog, {
                startedAt: today - 1,
                samples: Array(1110).fill(7000),
                notes: 'Older note',
            });
            return { dog, session: await addSession(context, dog, { startedAt: today, notes: 'Newer note' }) };
        },
    });
    const { dog, session } = ownerApp;
    await ownerApp.navigate('Sharing', { dogId: dog.id });
    await press('Invite someone');
    await typeText('Their email', viewer.email);
    await chooseDate('Hide sessions before', today);
    await press('Send invitation');
    await waitForRoute(ownerApp, 'Sharing');
    await act(() => ownerApp.services.sync.waitForUpload('session', session.id));
    await ownerApp.close();

    const app = await renderApp({ adapters: { firebase: viewer.firebase }, setUp: addTreadmill });
    await openDogList(app);
    await press('Accept invitation to Juno');
    await findButton(/^Juno, Viewer/);
    await act(() => app.services.sync.download());
    return { app, dogId: dog.id };
}

describe('a viewer with hideBefore = today', () => {
    test('acceptance 8: sees only today’s sessions and cannot edit', async () => {
        const { app, dogId } = await shareFromToday();

        await press('Train', 'tab');
        expect(queryButton(/^Start/)).not.toBeOnTheScreen();

        await app.navigate('DogProfile', { dogId });
        await findButton('Leave');
        expect(queryButton('Edit dog')).not.toBeOnTheScreen();

        await app.navigate('History', { dogId });
        expect(await screen.findByText('Juno · 1 session')).toBeOnTheScreen();

        await press(/1\.50 km/);
        expect(await screen.findByText('Newer note')).toBeOnTheScreen();
        expect(queryButton(/Delete|Correct|note/i)).not.toBeOnTheScreen();
    });

    test('finds nothing older in the bests, the PDF, the data export or a direct query', async () => {
        const { app, dogId } = await shareFromToday();

        await app.navigate('Progress', { dogId });
        await findButton(/^Longest distance: 1\.50 km/);
        expect(screen.queryAllByLabelText(/7\.77|7\.8 k|9\.27|9\.3 k/)).toHaveLength(0);

        await app.navigate('DogReport', { dogId });
        expect((await readNextOutput(app, 'Share PDF')).match(/(Older|Newer) note/g)).toEqual(['Newer note']);

        await app.navigate('Tabs', { screen: 'Account' });
        expect((await readNextOutput(app, /^Download my data/)).match(/(Older|Newer) note/g)).toEqual(['Newer note']);

        await expect(
            getDocs(collection(app.adapters.firebase.firestore, `dogs/${dogId}/sessions`)),
        ).rejects.toMatchObject({
            code: 'permission-denied',
        });
    });
});

describe('handover', () => {
    test('acceptance 9: a second account claims the dog, and the code cannot be used again', async () => {
        const formerOwnerApp = await renderOwner('Handover');
        await press('Get a code');
        const code = (await screen.findByText(CODE_PATTERN)).props.children;
        await formerOwnerApp.close();

        const app = await renderApp();
        await enterCode(app, ` ${code.toLowerCase()} `);
        await waitForRoute(app, 'DogProfile');
        expect(screen.getByText('Owner')).toBeOnTheScreen();

        await press('Sharing');
        expect(await findButton(`${formerOwnerApp.email}, Co-owner, All sessions`)).toBeOnTheScreen();

        await enterCode(app, code);
        expect(await screen.findByText(/already been used/)).toBeOnTheScreen();
    });

    test('the former owner is told when the copied code is claimed', async () => {
        const app = await renderOwner('Handover');
        await press('Get a code');
        await press('Copy code');

        await callAs(await createSignedInClient(), 'claimHandover', {
            code: await app.adapters.clipboard.read(),
            requestId: 'request',
        });

        expect(await screen.findByText('Juno has a new owner')).toBeOnTheScreen();
    });

    test('the whole shared message can be pasted as the code', async () => {
        const formerOwnerApp = await renderOwner('Handover');
        await press('Get a code');
        const message = await readNextOutput(formerOwnerApp, 'Share code');
        await formerOwnerApp.close();

        const app = await renderApp();
        await app.adapters.clipboard.copy(message);
        await app.navigate('ClaimDog');
        await press('Paste code');
        await press('Claim dog');

        expect(await screen.findByText('You’re now Juno’s owner.')).toBeOnTheScreen();
    });

    test('a replaced code gives way to a new one', async () => {
        const app = await renderOwner('Handover');
        const { code } = await callAs(getAccount(app), 'createHandover', { dogId: app.dog.id });
        await press('Get a code');
        await screen.findByText(formatCode(code));

        await press('Replace this code');
        await press('Replace');

        await waitFor(() => expect(screen.getByText(CODE_PATTERN)).not.toHaveTextContent(formatCode(code)));
    });

    test('a wrong code is explained at the field', async () => {
        await enterCode(await renderApp(), 'ABC-234');

        expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
    });
});

describe('the owner', () => {
    async function renderWithMember() {
        const member = await createSignedInClient();
        const app = await renderOwner('Sharing');
        const { invitationId } = await invite(getAccount(app), app.dog.id, member.email);
        await callAs(member, 'acceptInvitation', { invitationId });
        await screen.findByText('Members');
        await waitFor(() => expect(screen.queryByText('Invited')).not.toBeOnTheScreen());
        await press(new RegExp(`^${member.email}`));
        return { app, member };
    }

    async function sendInvitation(email) {
        const app = await renderOwner('Sharing');
        await press('Invite someone');
        await typeText('Their email', email);
        await press('Send invitation');
        return app;
    }

    test('invites an address typed in capitals and with spaces', async () => {
        const email = createUniqueEmail();
        await sendInvitation(` ${email.toUpperCase()} `);
        await screen.findByText(`Invitation sent to ${email}.`);

        expect(await readInbox(email)).toHaveLength(1);
    });

    test('is offered Resend when the mail could not be sent', async () => {
        await waitForRoute(await sendInvitation('vet@clinic.invalid'), 'Sharing');

        expect(await findButton('Resend')).toBeOnTheScreen();
    });

    test('resends an invitation with changed terms', async () => {
        const email = createUniqueEmail();
        const app = await sendInvitation(email);
        await waitForRoute(app, 'Sharing');

        await press(new RegExp(`^${email}`));
        await press(/^Trainer/, 'radio');
        await press('Save and resend');
        await waitForRoute(app, 'Sharing');

        expect((await readInbox(email)).map(({ text }) => text.match(/Your role: (\w+)/)[1])).toEqual([
            'Viewer',
            'Trainer',
        ]);
    });

    test('withdraws an invitation', async () => {
        const email = createUniqueEmail();
        await waitForRoute(await sendInvitation(email), 'Sharing');

        await press(new RegExp(`^${email}`));
        await press('Withdraw invitation');
        await press('Withdraw');

        expect(await screen.findByText('Only you can see Juno')).toBeOnTheScreen();
    });

    test('changes a member’s role', async () => {
        const { member } = await renderWithMember();

        await press(/^Co-owner/, 'radio');
        await press('Save changes');

        expect(await findButton(`${member.email}, Co-owner, All sessions`)).toBeOnTheScreen();
    });

    test('revokes a member’s access', async () => {
        const { app, member } = await renderWithMember();

        await press('Revoke access');
        await press('Revoke');
        await screen.findByText('Only you can see Juno');

        await expect(getDoc(doc(member.firebase.firestore, 'dogs', app.dog.id))).rejects.toMatchObject({
            code: 'permission-denied',
        });
    });

    test('is asked to verify their email before inviting', async () => {
        const app = await renderApp({
            isEmailVerified: false,
            setUp: async (context) => ({ dog: await addDog(context) }),
        });
        await app.navigate('Sharing', { dogId: app.dog.id });
        await screen.findByText('Verify your email to invite');

        expect(queryButton('Invite someone')).not.toBeOnTheScreen();
    });

    test.each([
        ['Sharing', 'Invite someone'],
        ['ShareEditor', 'Send invitation'],
        ['Handover', 'Get a code'],
        ['ClaimDog', 'Claim dog'],
    ])('is told on %s that it needs a connection', async (routeName, buttonName) => {
        await setOnline(await renderOwner(routeName), false);

        expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
        expect(queryButton(buttonName)).toBeDisabled();
    });
});

describe('the invitee', () => {
    test('sees the invitation only after verifying the address', async () => {
        const { owner, dogId } = await createRemoteOwner();
        const app = await renderApp({ isEmailVerified: false });
        await invite(owner, dogId, app.email);
        await openDogList(app);
        await press(/^Expecting an invitation/);
        expect(screen.queryByText('Juno')).not.toBeOnTheScreen();

        await markEmailVerified(app.userId);
        await act(() => app.services.auth.refreshUser());
        await press('Accept invitation to Juno');

        expect(await findButton(/^Juno, Viewer/)).toBeOnTheScreen();
    });

    test('reaches the invitation through the link in the mail', async () => {
        const { owner, dogId } = await createRemoteOwner();
        const app = await renderApp();
        await invite(owner, dogId, app.email);
        const [{ text }] = await readInbox(app.email);

        await act(async () => app.adapters.links.emitUrl(text.match(/trotwell:\S+/)[0]));

        expect(await findButton('Accept invitation to Juno')).toBeOnTheScreen();
    });

    test('declines', async () => {
        const { owner, dogId } = await createRemoteOwner();
        const app = await renderApp();
        await invite(owner, dogId, app.email);
        await openDogList(app);

        await press('Decline invitation to Juno');
        await press('Decline');

        await waitFor(() => expect(screen.queryByText('Juno')).not.toBeOnTheScreen());
    });
});

describe('a member', () => {
    test('sees a new session appear, with who recorded it', async () => {
        const { app, owner, dogId } = await renderMember();
        await app.navigate('DogProfile', { dogId });

        await writeRecord(owner, `dogs/${dogId}/sessions/first`, buildStoredRecord('session', { ...owner, dogId }));
        await press(/0\.12 km/);

        expect(await screen.findByText(new RegExp(owner.email))).toBeOnTheScreen();
    });

    test('can start a session as a trainer', async () => {
        await renderMember({ role: 'trainer' });
        await press('Train', 'tab');

        expect(await findButton(/^Start session/)).toBeOnTheScreen();
    });

    test('leaves after a confirmation', async () => {
        const { app, dogId } = await renderMember();
        await app.navigate('DogProfile', { dogId });

        await press('Leave');
        await screen.findByText('Leave Juno?');
        await press('Leave');
        await screen.findByText('You left Juno.');

        await waitFor(async () => expect(await app.services.store.loadRecords('dog')).toEqual([]));
    });

    test('loses the dog when the share expires while the phone is offline', async () => {
        const { app } = await renderMember({ expiresOn: toCalendarDate(addDays(Date.now(), 1)) });
        await setOnline(app, false);

        await app.advanceClock(startOfDay(addDays(Date.now(), 2)) - app.adapters.clock.now());

        await waitFor(() => expect(queryButton(/^Juno, /)).not.toBeOnTheScreen());
    });

    test('keeps a session that was recorded offline before a revocation, and can export it', async () => {
        const { app, owner, dogId } = await renderMember({ role: 'trainer' });
        const [dog] = await app.services.store.loadRecords('dog');
        await setOnline(app, false);
        await act(() => addSession({ ...app.services, adapters: app.adapters }, dog, { notes: 'Offline note' }));
        await callAs(owner, 'revokeShare', { dogId, userId: app.userId });

        await setOnline(app, true);
        await app.navigate('SyncStatus');
        await screen.findByText('Your access changed');

        expect(await readNextOutput(app, 'Export')).toContain('Offline note');
    });
});
