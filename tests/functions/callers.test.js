import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { basename } from 'node:path';

import { SHARE_TERMS_BY_MEMBER } from '../support/buildStoredRecord.js';
import { createUniqueEmail } from '../support/emulators.js';
import { closeConnections, createCaller, createSignedOutCaller, getOutcome, passLock } from './support/accounts.js';
import { seedCompetition, seedDocuments, seedDog } from './support/serverData.js';

const MEMBER_NAMES = Object.keys(SHARE_TERMS_BY_MEMBER);
const DOG_ACTORS = [...MEMBER_NAMES, 'nonMember', 'owner'];
const COMPETITION_ACTORS = ['nonMember', 'formerHolder', 'coOrganizer', 'owner'];
const EDITORS = { owner: 'ok', coowner: 'ok' };
const OWNER = { owner: 'ok' };
const HOLDER = { coOrganizer: 'ok', owner: 'locked', formerHolder: 'locked' };

const accounts = {};

const edit = (changes) => ({ changes, updatedAt: Date.now() });
const terms = { role: 'trainer', expiresOn: null, hideBefore: null, timeZone: 'Europe/Berlin' };

// [callable, request builder, outcomes other than 'forbidden']
const DOG_CALLABLES = [
    ['updateDog', ({ dogId }) => ({ dogId, ...edit({ name: 'Pip' }) }), EDITORS],
    ['updateSession', ({ dogId }) => ({ dogId, sessionId: 'first', ...edit({ notes: 'Keen' }) }), EDITORS],
    ['updateWeightEntry', ({ dogId }) => ({ dogId, weightEntryId: 'first', ...edit({ kg: 21 }) }), EDITORS],
    ['updateDogWorkout', ({ dogId }) => ({ dogId, workoutId: 'first', ...edit({ name: 'Hills' }) }), EDITORS],
    ['deleteDog', ({ dogId }) => ({ dogId }), OWNER],
    ['createHandover', ({ dogId }) => ({ dogId }), OWNER],
    ['inviteByEmail', ({ dogId }) => ({ dogId, email: createUniqueEmail(), ...terms }), OWNER],
    ['deleteInvitation', ({ invitationId }) => ({ invitationId }), OWNER],
    ['updateShare', ({ dogId }) => ({ dogId, userId: accounts.viewer.userId, ...terms }), OWNER],
    ['revokeShare', ({ dogId }) => ({ dogId, userId: accounts.viewer.userId }), { ...OWNER, viewer: 'ok' }],
];

const COMPETITION_CALLABLES = [
    [
        'updateCompetition',
        ({ competitionId, deviceId }) => ({ competitionId, ...edit({ name: 'Final', deviceId }) }),
        HOLDER,
    ],
    [
        'saveEntrant',
        ({ competitionId, deviceId }) => ({ competitionId, entrantId: 'first', ...edit({ queuePos: 2, deviceId }) }),
        HOLDER,
    ],
    [
        'voidRun',
        ({ competitionId, deviceId }) => ({
            competitionId,
            runId: 'first',
            ...edit({ voidReason: 'Lured', deviceId }),
        }),
        HOLDER,
    ],
    ['createContinueCode', ({ competitionId }) => ({ competitionId }), { ...OWNER, coOrganizer: 'ok' }],
    [
        'takeCompetitionLock',
        ({ competitionId, deviceId }) => ({ competitionId, deviceId }),
        { ...OWNER, coOrganizer: 'ok', formerHolder: 'ok' },
    ],
    ['deleteCompetition', ({ competitionId }) => ({ competitionId }), OWNER],
];

const ALL_CALLABLES = [
    ...DOG_CALLABLES,
    ...COMPETITION_CALLABLES,
    ['acceptInvitation', ({ invitationId }) => ({ invitationId })],
    ['claimHandover', () => ({ code: 'ABC234', requestId: 'request' })],
    ['exportMyData', () => ({ cursor: 'dogs/first' })],
    ['deleteAccount', () => ({})],
].map(([name, buildRequest]) => [name, buildRequest]);

const PLACEHOLDER_IDS = { dogId: 'dog', invitationId: 'invitation', competitionId: 'competition', deviceId: 'phone' };

beforeAll(async () => {
    for (const name of new Set([...DOG_ACTORS, ...COMPETITION_ACTORS, 'deleted'])) {
        accounts[name] = await createCaller();
    }
    await seedDocuments({ [`deletedAccounts/${accounts.deleted.userId}`]: {} });
});

afterAll(closeConnections);

async function seedSharedDog() {
    const members = MEMBER_NAMES.map((name) => [accounts[name], SHARE_TERMS_BY_MEMBER[name]]);
    const dogId = await seedDog(accounts.owner, { members, author: accounts.trainer });
    const invitationId = randomUUID();
    await seedDocuments({
        [`invitations/${invitationId}`]: { dogId, ownerId: accounts.owner.userId, invitedEmail: 'vet@example.com' },
    });
    return { dogId, invitationId };
}

async function seedContinuedCompetition() {
    const competitionId = await seedCompetition(accounts.owner);
    await passLock(competitionId, accounts.owner, accounts.formerHolder);
    await passLock(competitionId, accounts.formerHolder, accounts.coOrganizer);
    return { competitionId };
}

// The owner calls last, because a deletion changes the outcome for everybody after it.
async function collectOutcomes(name, buildRequest, actorNames, ids) {
    const outcomes = {};
    for (const actorName of actorNames) {
        const { call, deviceId } = accounts[actorName];
        outcomes[actorName] = await getOutcome(call(name, buildRequest({ ...ids, deviceId })));
    }
    return outcomes;
}

function forbidOthers(actorNames, outcomes) {
    return Object.fromEntries(actorNames.map((name) => [name, outcomes[name] ?? 'forbidden']));
}

test('the tables cover every callable', () => {
    const fileNames = readdirSync('functions/src').filter((fileName) => fileName.endsWith('.js'));

    expect(ALL_CALLABLES.map(([name]) => name).sort()).toEqual(
        fileNames.map((fileName) => basename(fileName, '.js')).sort(),
    );
});

test.each(DOG_CALLABLES)('%s answers each role of a dog', async (name, buildRequest, expectedOutcomes) => {
    const outcomes = await collectOutcomes(name, buildRequest, DOG_ACTORS, await seedSharedDog());

    expect(outcomes).toEqual(forbidOthers(DOG_ACTORS, expectedOutcomes));
});

test.each(COMPETITION_CALLABLES)(
    '%s answers each role of a competition',
    async (name, buildRequest, expectedOutcomes) => {
        const outcomes = await collectOutcomes(
            name,
            buildRequest,
            COMPETITION_ACTORS,
            await seedContinuedCompetition(),
        );

        expect(outcomes).toEqual(forbidOthers(COMPETITION_ACTORS, expectedOutcomes));
    },
);

describe.each(ALL_CALLABLES)('%s', (name, buildRequest) => {
    test('refuses a signed-out caller', async () => {
        expect(await getOutcome(createSignedOutCaller().call(name, buildRequest(PLACEHOLDER_IDS)))).toBe(
            'unauthenticated',
        );
    });

    test('refuses malformed input', async () => {
        const request = buildRequest(PLACEHOLDER_IDS);
        const malformedRequests = [
            'text',
            [request],
            { ...request, plan: 'pro' },
            ...Object.keys(request).map((field) => ({ ...request, [field]: true })),
            ...Object.keys(request)
                .filter((field) => field.endsWith('Id'))
                .map((field) => ({ ...request, [field]: 'a/b/c' })),
        ];
        const outcomes = [];
        for (const malformedRequest of malformedRequests) {
            outcomes.push(await getOutcome(accounts.nonMember.call(name, malformedRequest)));
        }

        expect(outcomes).toEqual(malformedRequests.map(() => 'invalid'));
    });
});

test.each(ALL_CALLABLES.filter(([name]) => name !== 'deleteAccount'))(
    '%s refuses a deleted account',
    async (name, buildRequest) => {
        expect(await getOutcome(accounts.deleted.call(name, buildRequest(PLACEHOLDER_IDS)))).toBe('account-deleted');
    },
);
