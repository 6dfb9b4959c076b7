import { millisecondsInDay } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';

import { exportOutboxItems } from '../../src/services/sync/exportOutboxItems.js';
import { readDocument } from '../functions/support/serverData.js';
import { buildStoredRecord } from '../support/buildStoredRecord.js';
import { addSession } from '../support/fixtures.js';
import { closePhones, startSyncedPhone } from './support/phones.js';
import {
    addWeight,
    loadDog,
    loadSessionIds,
    loadSessions,
    startPhoneWithDog,
    startSharedDog,
} from './support/scenarios.js';
import { listServerIds } from './support/server.js';
import { waitUntil } from './support/waitUntil.js';

afterEach(closePhones);

const listDogKeys = ({ adapters }, dog) => adapters.storage.getEntries().filter(([key]) => key.includes(dog.id));
const waitForPurge = (phone, dog) => waitUntil(async () => !(await loadDog(phone, dog)));
const waitForSession = (phone, session) => waitUntil(() => phone.store.findSession(session));
const revokeShare = (phone, dog, { userId }) => phone.callFunction('revokeShare', { dogId: dog.id, userId });

describe('an open shared dog', () => {
    async function openDog({ owner, member, dog }) {
        member.sync.subscribeToDog(dog.id);
        // The first session can arrive with the pull that precedes the listener.
        await waitForSession(member, await addSession(owner, dog));
    }

    test('receives new sessions live', async () => {
        const scenario = await startSharedDog({ role: 'viewer' });
        await openDog(scenario);

        const session = await addSession(scenario.owner, scenario.dog);

        expect(await waitForSession(scenario.member, session)).toMatchObject({ recordedBy: scenario.owner.userId });
    });

    test('still receives them after hideBeforeAt has moved', async () => {
        const scenario = await startSharedDog({ role: 'viewer' });
        const { owner, member, dog, changeShare } = scenario;
        await openDog(scenario);
        await changeShare({ role: 'viewer', hideBeforeAt: Date.now() });
        await waitUntil(async () => (await loadSessions(member, dog)).length === 0);

        const session = await addSession(owner, dog, { startedAt: Date.now() });
        await waitForSession(member, session);

        expect(await loadSessionIds(member, dog)).toEqual([session.id]);
    });

    test.each([
        ['the owner revokes the share', ({ owner, member, dog }) => revokeShare(owner, dog, member)],
        ['the member leaves', ({ member, dog }) => revokeShare(member, dog, member)],
        ['the owner deletes the dog', ({ owner, dog }) => owner.store.deleteRecord('dog', dog)],
    ])('is purged with its cursors when %s', async (_, endAccess) => {
        const scenario = await startSharedDog({ role: 'viewer' });
        const { member, dog, session } = scenario;
        await openDog(scenario);

        await endAccess(scenario);
        await waitForPurge(member, dog);

        expect([listDogKeys(member, dog), await member.store.loadSamples(session.id)]).toEqual([[], null]);
    });
});

describe('a share that expires while the phone is offline', () => {
    const startExpiringShare = () => startSharedDog({ role: 'viewer', expiresAt: Date.now() + millisecondsInDay });

    test('purges the dog while the app runs', async () => {
        const { member, dog } = await startExpiringShare();
        member.goOffline();

        member.clock.advance(millisecondsInDay);
        await waitForPurge(member, dog);

        expect(listDogKeys(member, dog)).toEqual([]);
    });

    test('purges the dog when the phone wakes from sleep', async () => {
        const { member, dog } = await startExpiringShare();
        member.goOffline();
        member.adapters.appState.setActive(false);
        member.clock.jump(millisecondsInDay);

        member.adapters.appState.setActive(true);
        await waitForPurge(member, dog);

        expect(listDogKeys(member, dog)).toEqual([]);
    });

    test('brings the dog back whole if the owner has extended it', async () => {
        const { member, dog, session, changeShare } = await startExpiringShare();
        member.goOffline();
        member.clock.advance(millisecondsInDay);
        await waitForPurge(member, dog);
        await changeShare({ role: 'viewer', expiresAt: null });

        await member.goOnline();
        await member.synchronize();

        expect(await loadSessionIds(member, dog)).toEqual([session.id]);
    });
});

describe('a member with hideBeforeAt', () => {
    async function startWithOlderSession() {
        const scenario = await startSharedDog({ role: 'viewer', hideBeforeAt: Date.now() - millisecondsInDay });
        const oldSession = await addSession(scenario.owner, scenario.dog, {
            startedAt: Date.now() - 2 * millisecondsInDay,
        });
        await scenario.owner.waitForUploads();
        await scenario.member.synchronize();
        return { ...scenario, oldSession };
    }

    test('receives no older session', async () => {
        const { member, dog, session } = await startWithOlderSession();

        expect(await loadSessionIds(member, dog)).toEqual([session.id]);
    });

    test('receives the older sessions when the bound is removed', async () => {
        const { member, dog, session, oldSession, changeShare } = await startWithOlderSession();

        await changeShare({ role: 'viewer', hideBeforeAt: null });
        await waitForSession(member, oldSession);

        expect(await loadSessionIds(member, dog)).toEqual([session.id, oldSession.id]);
    });

    test('receives a session’s tombstone', async () => {
        const { owner, member, dog, session } = await startWithOlderSession();

        await owner.store.deleteSession(session);
        await owner.waitForUploads();
        await member.synchronize();

        expect(await loadSessions(member, dog)).toEqual([]);
    });
});

describe('a trainer’s offline session, when the share is revoked before it uploads', () => {
    async function recordAndLoseAccess() {
        const scenario = await startSharedDog({ role: 'trainer' });
        const { owner, member, dog } = scenario;
        member.goOffline();
        const session = await addSession(member, dog, { samples: [1000, 2000], notes: 'Good pace' });
        await revokeShare(owner, dog, member);
        await member.goOnline();
        await member.synchronize();
        return { ...scenario, session };
    }

    test('stays on the phone as failed, with the reason, after the dog is purged', async () => {
        const { member, dog, session } = await recordAndLoseAccess();

        const phone = await member.restart();

        expect(phone.getItems()).toMatchObject([{ failureReason: 'no-access', writes: [{ id: session.id }] }]);
        expect([await loadDog(phone, dog), listDogKeys(phone, dog)]).toEqual([undefined, []]);
    });

    test('can be exported', async () => {
        const { member } = await recordAndLoseAccess();
        const { files, clock } = member.adapters;

        await exportOutboxItems({ items: member.getItems(), files, clock });

        const { records } = JSON.parse(files.outputs[0].content);
        expect(records).toMatchObject([
            { parentName: 'Juno', notes: 'Good pace', distanceM: 3, samples: [1000, 2000] },
        ]);
    });

    test('uploads on retry after the dog is shared again', async () => {
        const { member, dog, session, changeShare } = await recordAndLoseAccess();
        await changeShare({ role: 'trainer' });

        await member.store.outbox.retryFailedItems();
        await member.synchronize();

        expect(await member.store.findSession(session)).toMatchObject({ syncState: 'synced' });
        expect(await listServerIds(`dogs/${dog.id}/sessions`)).toHaveLength(2);
    });
});

test('a co-owner changes the owner’s records through the callables', async () => {
    const { owner, member, dog, session } = await startSharedDog({ role: 'coowner' });
    const weight = { ...(await addWeight(owner, dog)), parentId: dog.id };
    const workout = { id: 'workout-1', parentId: dog.id };
    await owner.store.saveRecord('dogWorkout', workout, buildStoredRecord('dogWorkout', { ...owner, dogId: dog.id }));
    await owner.waitForUploads();
    await member.synchronize();

    await member.store.saveRecord('photo', { id: 'profile', parentId: dog.id }, { jpeg: 'AAAA' });
    await member.store.updateSessionNotes(session, 'Good pace');
    await member.store.saveRecord('weightEntry', weight, { kg: 21 });
    await member.store.deleteRecord('dogWorkout', workout);
    await member.waitForUploads();
    await owner.synchronize();

    const loadRecords = (type) => owner.store.loadRecords(type, dog.id);
    expect([
        await loadSessions(owner, dog),
        ...(await Promise.all(['photo', 'weightEntry', 'dogWorkout'].map(loadRecords))),
    ]).toMatchObject([[{ notes: 'Good pace' }], [{ jpeg: 'AAAA' }], [{ kg: 21 }], []]);
});

describe('a handover', () => {
    async function startHandover() {
        const [{ phone: owner, dog, session }, claimer] = await Promise.all([startPhoneWithDog(), startSyncedPhone()]);
        const { code } = await owner.callFunction('createHandover', { dogId: dog.id });
        const claimDog = () => claimer.callFunction('claimHandover', { code, requestId: randomUUID() });
        return { owner, claimer, dog, session, claimDog };
    }

    test('delivers the former owner’s queued edits as a co-owner’s', async () => {
        const { owner, claimer, dog, claimDog } = await startHandover();
        owner.goOffline();
        await owner.store.saveRecord('dog', dog, { healthNotes: 'Stiff left hip' });
        await owner.store.saveRecord('photo', { id: 'profile', parentId: dog.id }, { jpeg: 'AAAA' });
        await claimDog();

        await owner.goOnline();
        await owner.waitForUploads();

        expect([owner.getItems(), await readDocument(`dogs/${dog.id}`)]).toMatchObject([
            [],
            { ownerId: claimer.userId, healthNotes: 'Stiff left hip' },
        ]);
    });

    test('never purges the dog from the former owner’s phone', async () => {
        const { owner, claimer, dog, claimDog } = await startHandover();
        const sessionListener = jest.fn();
        owner.store.subscribeToSessions(sessionListener);

        await claimDog();
        await waitUntil(async () => (await loadDog(owner, dog)).ownerId === claimer.userId);
        await owner.synchronize();

        expect(sessionListener).not.toHaveBeenCalled();
    });

    test('brings the dog’s history to the claimer', async () => {
        const { claimer, session, claimDog } = await startHandover();

        await claimDog();

        expect(await waitForSession(claimer, session)).toMatchObject({ distanceM: 1500 });
    });
});
