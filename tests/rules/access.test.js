import { collection, collectionGroup, deleteDoc, doc, getDoc, getDocs, query, where } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { getHolderKey } from '../../functions/shared/competitionLock.js';
import { createTombstone } from '../../functions/shared/records.js';
import { buildShare, buildStoredRecord, SHARE_TERMS_BY_MEMBER, STORED_AT } from '../support/buildStoredRecord.js';
import {
    buildLock,
    getActor,
    isAllowed,
    mergeChanges,
    putRecord,
    seedDocuments,
    setUpRulesEnvironment,
} from './support/rulesEnvironment.js';

const ACTOR_NAMES = [
    'owner',
    ...Object.keys(SHARE_TERMS_BY_MEMBER),
    'coOrganizer',
    'formerHolder',
    'invitee',
    'nonMember',
    'signedOut',
];
const NOBODY = [];
const OWNER = ['owner'];
const EDITORS = ['owner', 'coowner'];
const RECORDERS = [...EDITORS, 'trainer'];
const READERS = [...RECORDERS, 'viewer'];
const ORGANIZERS = ['owner', 'coOrganizer', 'formerHolder'];
const SIGNED_IN = ACTOR_NAMES.filter((name) => name !== 'signedOut');

setUpRulesEnvironment();

/**
 * Seeds one document of every collection, all created by the owner. The owner holds the lock of `heldCompetitionId`,
 * and the co-organizer that of `competitionId`. Resolves a function that expands the placeholders in a path.
 */
async function seedScenario(userIdPrefix) {
    const getUser = (name) => getActor(`${userIdPrefix}${name}`);
    const [owner, coOrganizer, formerHolder] = ORGANIZERS.map(getUser);
    const [dogId, competitionId, heldCompetitionId, id] = Array.from({ length: 4 }, () => randomUUID());
    const build = (type, context) => buildStoredRecord(type, { ...owner, dogId, competitionId, ...context });
    const buildCompetition = (competitionId, holder) => ({
        [`competitions/${competitionId}`]: build('competition'),
        [`competitions/${competitionId}/entrants/${id}`]: build('entrant', { competitionId }),
        [`competitions/${competitionId}/runs/${id}`]: build('run', { competitionId }),
        [`competitionLocks/${competitionId}`]: buildLock({
            competitionId,
            holder,
            memberIds: [owner.userId, coOrganizer.userId, formerHolder.userId],
            lostAtByHolderKey: { [getHolderKey(formerHolder.userId, formerHolder.deviceId)]: STORED_AT },
        }),
    });
    const shareEntries = Object.entries(SHARE_TERMS_BY_MEMBER).map(([name, terms]) => [
        `shares/${dogId}_${getUser(name).userId}`,
        buildShare({ dogId, owner, member: getUser(name) }, terms),
    ]);

    await seedDocuments({
        [`users/${owner.userId}`]: build('user'),
        [`users/${owner.userId}/treadmills/${id}`]: build('treadmill'),
        [`users/${owner.userId}/workouts/${id}`]: build('workout'),
        [`dogs/${dogId}`]: build('dog'),
        [`dogs/${dogId}/photos/profile`]: build('photo'),
        [`dogs/${dogId}/weightEntries/${id}`]: build('weightEntry'),
        [`dogs/${dogId}/workouts/${id}`]: build('dogWorkout'),
        [`dogs/${dogId}/sessions/${id}`]: build('session'),
        ...Object.fromEntries(shareEntries),
        [`invitations/${id}`]: { dogId, ownerId: owner.userId, invitedEmail: getUser('invitee').email },
        ...buildCompetition(competitionId, coOrganizer),
        ...buildCompetition(heldCompetitionId, owner),
        [`handoverCodes/${id}`]: { dogId, createdBy: owner.userId },
        [`continueCodes/${id}`]: { competitionId, createdBy: owner.userId },
        [`rateLimits/${id}`]: { userId: owner.userId },
    });

    const values = {
        dogId,
        competitionId,
        heldCompetitionId,
        id,
        ownerId: owner.userId,
        viewerId: getUser('viewer').userId,
        inviteeEmail: getUser('invitee').email,
    };
    const expand = (text) => text.replace(/:(\w+Id|id|inviteeEmail)/g, (match, name) => values[name] ?? randomUUID());
    return { owner, dogId, expand };
}

function buildAt(path, type, writer, { dogId }) {
    return buildStoredRecord(type, { ...writer, dogId, competitionId: path.split('/')[1] }, { updatedAt: Date.now() });
}

// Each operation is (actor, path, scenario) => the request's promise.
const get = ({ firestore }, path) => getDoc(doc(firestore, path));
const list = ({ firestore }, path) => getDocs(collection(firestore, path));
const listGroup = ({ firestore }, name) => getDocs(collectionGroup(firestore, name));
const hardDelete = ({ firestore }, path) => deleteDoc(doc(firestore, path));
const listWhere =
    (field, operator, value) =>
    ({ firestore }, path, { expand }) =>
        getDocs(query(collection(firestore, path), where(field, operator, expand(value))));
const create = (type) => (actor, path, scenario) => putRecord(actor, path, buildAt(path, type, actor, scenario));
const createAsOwner = (type) => (actor, path, scenario) =>
    putRecord(actor, path, buildAt(path, type, scenario.owner, scenario));
const edit = (changes) => (actor, path) => mergeChanges(actor, path, changes);
const editOnDevice = (changes) => (actor, path) => mergeChanges(actor, path, { ...changes, deviceId: actor.deviceId });
const claimField = (field) => (actor, path) => mergeChanges(actor, path, { [field]: actor.userId });
const tombstone = (type) => (actor, path, scenario) => {
    const record = buildAt(path, type, { ...scenario.owner, deviceId: actor.deviceId }, scenario);
    return putRecord(actor, path, createTombstone(type, record, Date.now()));
};

// [description, path, operation, the actors that are allowed]. `:newId` is an id without a document.
const OPERATIONS = [
    ['get', 'users/:ownerId', get, OWNER],
    ['list', 'users', list, NOBODY],
    ['edit', 'users/:ownerId', edit({ unitsDistance: 'mi' }), OWNER],
    ['list', 'users/:ownerId/treadmills', list, OWNER],
    ['create', 'users/:ownerId/treadmills/:newId', createAsOwner('treadmill'), OWNER],
    ['edit', 'users/:ownerId/treadmills/:id', edit({ nickname: 'Van' }), OWNER],
    ['tombstone', 'users/:ownerId/treadmills/:id', tombstone('treadmill'), OWNER],
    ['list', 'users/:ownerId/workouts', list, OWNER],
    ['create', 'users/:ownerId/workouts/:newId', create('workout'), OWNER],
    ['edit', 'users/:ownerId/workouts/:id', edit({ name: 'Hills' }), OWNER],
    ['tombstone', 'users/:ownerId/workouts/:id', tombstone('workout'), OWNER],

    ['get', 'dogs/:dogId', get, READERS],
    ['list', 'dogs', list, NOBODY],
    ['list by ownerId', 'dogs', listWhere('ownerId', '==', ':ownerId'), OWNER],
    ['create', 'dogs/:newId', create('dog'), SIGNED_IN],
    ["create in the owner's name", 'dogs/:newId', createAsOwner('dog'), OWNER],
    ['edit', 'dogs/:dogId', edit({ name: 'Pip' }), OWNER],
    ['set ownerId to oneself', 'dogs/:dogId', claimField('ownerId'), OWNER],
    ['give away', 'dogs/:dogId', edit({ ownerId: 'somebody' }), NOBODY],
    ['tombstone', 'dogs/:dogId', tombstone('dog'), NOBODY],

    ['get', 'dogs/:dogId/photos/profile', get, READERS],
    ['replace', 'dogs/:dogId/photos/profile', create('photo'), OWNER],
    ['create under another id', 'dogs/:dogId/photos/:newId', create('photo'), NOBODY],
    ['tombstone', 'dogs/:dogId/photos/profile', tombstone('photo'), OWNER],

    ['list', 'dogs/:dogId/weightEntries', list, READERS],
    ['create', 'dogs/:dogId/weightEntries/:newId', create('weightEntry'), EDITORS],
    ["create in the owner's name", 'dogs/:dogId/weightEntries/:newId', createAsOwner('weightEntry'), OWNER],
    ['edit', 'dogs/:dogId/weightEntries/:id', edit({ kg: 21 }), OWNER],
    ['set createdBy to oneself', 'dogs/:dogId/weightEntries/:id', claimField('createdBy'), OWNER],
    ['tombstone', 'dogs/:dogId/weightEntries/:id', tombstone('weightEntry'), OWNER],

    ['list', 'dogs/:dogId/workouts', list, READERS],
    ['create', 'dogs/:dogId/workouts/:newId', create('dogWorkout'), RECORDERS],
    ['edit', 'dogs/:dogId/workouts/:id', edit({ name: 'Hills' }), OWNER],
    ['set createdBy to oneself', 'dogs/:dogId/workouts/:id', claimField('createdBy'), OWNER],
    ['tombstone', 'dogs/:dogId/workouts/:id', tombstone('dogWorkout'), OWNER],

    ['get', 'dogs/:dogId/sessions/:id', get, READERS],
    ['get', 'dogs/:dogId/sessions/:newId', get, READERS],
    ['list', 'dogs/:dogId/sessions', list, READERS],
    ['list the collection group', 'sessions', listGroup, NOBODY],
    ['create', 'dogs/:dogId/sessions/:newId', create('session'), RECORDERS],
    ["create in the owner's name", 'dogs/:dogId/sessions/:newId', createAsOwner('session'), OWNER],
    ['edit notes', 'dogs/:dogId/sessions/:id', edit({ notes: 'Keen' }), OWNER],
    ['tombstone', 'dogs/:dogId/sessions/:id', tombstone('session'), OWNER],

    ['get', 'shares/:dogId_:viewerId', get, ['owner', 'viewer']],
    ['list', 'shares', list, NOBODY],
    ['list by ownerId', 'shares', listWhere('ownerId', '==', ':ownerId'), OWNER],
    ['list by userId', 'shares', listWhere('userId', '==', ':viewerId'), ['viewer']],
    ['edit', 'shares/:dogId_:viewerId', edit({ role: 'coowner' }), NOBODY],
    ['create', 'shares/:newId', claimField('userId'), NOBODY],

    ['get', 'invitations/:id', get, ['owner', 'invitee']],
    ['list by ownerId', 'invitations', listWhere('ownerId', '==', ':ownerId'), OWNER],
    ['list by invitedEmail', 'invitations', listWhere('invitedEmail', '==', ':inviteeEmail'), ['invitee']],
    ['edit', 'invitations/:id', edit({ role: 'coowner' }), NOBODY],
    ['create', 'invitations/:newId', claimField('ownerId'), NOBODY],

    ['get', 'competitions/:competitionId', get, ORGANIZERS],
    ['list', 'competitions', list, NOBODY],
    ['list by ownerId', 'competitions', listWhere('ownerId', '==', ':ownerId'), OWNER],
    ['create', 'competitions/:newId', create('competition'), SIGNED_IN],
    ["create in the owner's name", 'competitions/:newId', createAsOwner('competition'), OWNER],
    ['edit', 'competitions/:heldCompetitionId', editOnDevice({ name: 'Final' }), OWNER],
    ['edit', 'competitions/:competitionId', editOnDevice({ name: 'Final' }), NOBODY],
    ['give away', 'competitions/:heldCompetitionId', editOnDevice({ ownerId: 'somebody' }), NOBODY],
    ['tombstone', 'competitions/:heldCompetitionId', tombstone('competition'), NOBODY],

    ['list', 'competitions/:competitionId/entrants', list, ORGANIZERS],
    ['create', 'competitions/:heldCompetitionId/entrants/:newId', create('entrant'), OWNER],
    ['create', 'competitions/:competitionId/entrants/:newId', create('entrant'), NOBODY],
    ['edit', 'competitions/:heldCompetitionId/entrants/:id', editOnDevice({ queuePos: 2 }), OWNER],
    ['edit', 'competitions/:competitionId/entrants/:id', editOnDevice({ queuePos: 2 }), NOBODY],
    ['tombstone', 'competitions/:heldCompetitionId/entrants/:id', tombstone('entrant'), OWNER],

    ['list', 'competitions/:competitionId/runs', list, ORGANIZERS],
    ['create', 'competitions/:heldCompetitionId/runs/:newId', create('run'), OWNER],
    ['create', 'competitions/:competitionId/runs/:newId', create('run'), ['coOrganizer']],
    ['void', 'competitions/:heldCompetitionId/runs/:id', editOnDevice({ voidReason: 'Lured' }), OWNER],
    ['void', 'competitions/:competitionId/runs/:id', editOnDevice({ voidReason: 'Lured' }), NOBODY],
    ['tombstone', 'competitions/:heldCompetitionId/runs/:id', tombstone('run'), NOBODY],

    ['get', 'competitionLocks/:competitionId', get, ORGANIZERS],
    ['list by memberIds', 'competitionLocks', listWhere('memberIds', 'array-contains', ':ownerId'), OWNER],
    ['edit', 'competitionLocks/:competitionId', claimField('holderUserId'), NOBODY],
    ['create', 'competitionLocks/:newId', claimField('holderUserId'), NOBODY],

    ...['handoverCodes', 'continueCodes', 'rateLimits'].flatMap((collectionName) => [
        ['get', `${collectionName}/:id`, get, NOBODY],
        ['list', collectionName, list, NOBODY],
        ['edit', `${collectionName}/:id`, claimField('usedBy'), NOBODY],
    ]),
    ['create', 'deletedAccounts/:ownerId', edit({}), NOBODY],
    ['edit', 'config/app', edit({ uploadsEnabled: false }), NOBODY],

    ...[
        'users/:ownerId',
        'users/:ownerId/treadmills/:id',
        'users/:ownerId/workouts/:id',
        'dogs/:dogId',
        'dogs/:dogId/photos/profile',
        'dogs/:dogId/weightEntries/:id',
        'dogs/:dogId/workouts/:id',
        'dogs/:dogId/sessions/:id',
        'shares/:dogId_:viewerId',
        'invitations/:id',
        'competitions/:heldCompetitionId',
        'competitions/:heldCompetitionId/entrants/:id',
        'competitions/:heldCompetitionId/runs/:id',
        'competitionLocks/:heldCompetitionId',
    ].map((path) => ['hard delete', path, hardDelete, NOBODY]),
];

// Resolves the allowed actors. It tries the owner last, because the owner's write can change the others' outcome.
async function listAllowedActors(path, operation, actorNames, userIdPrefix = '') {
    const scenario = await seedScenario(userIdPrefix);
    const allowedNames = [];
    for (const name of actorNames.toReversed()) {
        if (await isAllowed(operation(getActor(`${userIdPrefix}${name}`), scenario.expand(path), scenario))) {
            allowedNames.unshift(name);
        }
    }
    return allowedNames;
}

describe('allowed actors', () => {
    test.each([
        ...OPERATIONS,
        ['get', 'config/app', get, ACTOR_NAMES],
        ['get', 'deletedAccounts/:ownerId', get, OWNER],
    ])('%s %s', async (description, path, operation, expectedNames) => {
        expect(await listAllowedActors(path, operation, ACTOR_NAMES)).toEqual(expectedNames);
    });

    test('an unverified account with the invited address cannot list its invitations', async () => {
        const scenario = await seedScenario('');
        const impostor = getActor('impostor', { email: getActor('invitee').email, email_verified: false });

        expect(
            await isAllowed(listWhere('invitedEmail', '==', ':inviteeEmail')(impostor, 'invitations', scenario)),
        ).toBe(false);
    });

    test("the token's email is compared in lower case", async () => {
        const scenario = await seedScenario('');
        const invitee = getActor('upperCaseInvitee', { email: getActor('invitee').email.toUpperCase() });

        expect(await isAllowed(get(invitee, scenario.expand('invitations/:id')))).toBe(true);
    });
});

describe('a deleted account whose token is still valid', () => {
    const PREFIX = 'deleted-';

    beforeAll(() =>
        seedDocuments(Object.fromEntries(SIGNED_IN.map((name) => [`deletedAccounts/${PREFIX}${name}`, {}]))),
    );

    test.each(OPERATIONS.filter((row) => row.at(-1) !== NOBODY))(
        'cannot %s %s',
        async (description, path, operation, actorNames) => {
            expect(await listAllowedActors(path, operation, actorNames, PREFIX)).toEqual([]);
        },
    );

    test('can read its own deletion marker', async () => {
        expect(await listAllowedActors('deletedAccounts/:ownerId', get, OWNER, PREFIX)).toEqual(OWNER);
    });
});
