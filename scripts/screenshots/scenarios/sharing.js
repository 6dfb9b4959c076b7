import { addDays } from 'date-fns/addDays';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { randomUUID } from 'node:crypto';

import { seedDemoData } from '../../../dev/seed/seedDemoData.js';
import { toCalendarDate } from '../../../src/utils/calendarDate.js';
import { closeEmulatorClient, createEmulatorClient } from '../../../tests/support/emulators.js';

const LONG_EMAIL = 'dr.wilhelmina.featherstonehaugh@canine-rehabilitation.invalid';

async function callAs({ email, password }, name, data) {
    const client = createEmulatorClient();
    await signInWithEmailAndPassword(client.auth, email, password);
    await httpsCallable(client.functions, name)(data);
    await closeEmulatorClient(client);
}

function sendInvitation(evaluate, dogId, email, terms) {
    return evaluate(
        ({ services }, request) => services.sharing.sendInvitation(...request),
        [dogId, email, { role: 'viewer', expiresOn: null, hideBefore: null, ...terms }],
    );
}

export const scenarios = [
    {
        name: 'members',
        async run({ seed, navigate, press, fill, capture, waitForText, findByText, evaluate, goBack, setOnline }) {
            const dogId = seed.dogs.juno.id;
            await sendInvitation(evaluate, dogId, 'sam@example.com', { role: 'coowner' });
            await sendInvitation(evaluate, dogId, 'physio@clinic.invalid');
            await navigate('Sharing', { dogId });
            await waitForText('physio@clinic.invalid');
            await capture('sharing-members');
            await findByText(seed.logins.vet.email).click();
            await capture('sharing-change-access');
            await press('Revoke access');
            await capture('sharing-revoke');
            await press('Cancel');
            await goBack();
            await press('Invite someone');
            await fill('Their email', 'vet@example');
            await press('Send invitation');
            await capture('sharing-invite');
            await setOnline(false);
            await capture('sharing-invite-offline');
        },
    },
    {
        name: 'leave',
        async run({ seed, navigate, press, capture }) {
            await navigate('DogProfile', { dogId: seed.dogs.pip.id });
            await press('Leave');
            await capture('sharing-leave');
        },
    },
    {
        name: 'unreachable',
        async run({ seed, navigate, capture, waitForText, evaluate, setOnline }) {
            await evaluate(({ services }) => {
                services.sharing.subscribeToMembers = (dogId, { onError }) => onError();
            });
            await navigate('Sharing', { dogId: seed.dogs.juno.id });
            await waitForText('couldn’t be reached');
            await capture('sharing-error');
            await setOnline(false);
            await capture('sharing-offline');
        },
    },
    {
        name: 'handover',
        async run({ seed, navigate, press, fill, capture, waitForText, goBack, evaluate }) {
            const dogId = seed.dogs.bruno.id;
            await navigate('Handover', { dogId });
            await capture('handover');
            await press('Get a code');
            await waitForText('Handover code');
            await capture('handover-code');

            const { code } = await evaluate(({ services }, id) => services.sharing.createHandover(id), dogId);
            await callAs(seed.logins.empty, 'claimHandover', { code, requestId: randomUUID() });
            await waitForText('has a new owner');
            await capture('handover-done');

            await goBack();
            await navigate('ClaimDog');
            await fill('Handover code', code);
            await press('Claim dog');
            await waitForText('already been used');
            await capture('claim-used');
        },
    },
    {
        name: 'invitation',
        account: 'empty',
        async run({ email, navigate, capture, waitForText }) {
            const { logins, dogs } = await seedDemoData({ emailTag: `-${randomUUID().slice(0, 5)}` });
            await callAs(logins.owner, 'inviteByEmail', {
                dogId: dogs.juno.id,
                email,
                role: 'trainer',
                expiresOn: toCalendarDate(addDays(Date.now(), 14)),
                timeZone: 'UTC',
            });
            await navigate('Tabs', { screen: 'Dogs' });
            await waitForText(logins.owner.email);
            await capture('invitation-received');
        },
    },
    {
        name: 'unverified',
        account: 'unverified',
        async run({ navigate, press, capture, waitForText, evaluate }) {
            await navigate('Tabs', { screen: 'Dogs' });
            await press('Expecting an invitation?, Verify your email to see it');
            await capture('invitation-unverified');
            const dog = await evaluate(({ services, adapters }) =>
                services.store.saveRecord('dog', { id: adapters.createId() }, { name: 'Juno' }),
            );
            await navigate('Sharing', { dogId: dog.id });
            await waitForText('Only you can see');
            await capture('sharing-empty-unverified');
        },
    },
    {
        name: 'large-text',
        width: 320,
        height: 568,
        textScale: 2,
        async run({ seed, navigate, press, capture, waitForText, evaluate }) {
            const dogId = seed.dogs.juno.id;
            await sendInvitation(evaluate, dogId, LONG_EMAIL);
            await navigate('Sharing', { dogId });
            await waitForText(LONG_EMAIL);
            await capture('sharing-large-text', { height: 1500 });
            await navigate('Handover', { dogId });
            await press('Get a code');
            await waitForText('Handover code');
            await capture('handover-large-text', { height: 800 });
            await navigate('ClaimDog');
            await capture('claim-large-text');
        },
    },
];
