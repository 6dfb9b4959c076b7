import { saveDogPhoto } from '../../src/services/dogs/dogPhoto.js';
import { readDocument } from '../functions/support/serverData.js';
import { addDog } from '../support/fixtures.js';
import { closePhones, startPhone, startSyncedPhone } from './support/phones.js';
import { loadDog, loadSessionIds, loadSessions, startSharedDog, startTwoPhonesWithDog } from './support/scenarios.js';

afterEach(closePhones);

/** Takes the phones offline, and makes the second one's changes the later ones. */
function disconnectPhones(earlierPhone, laterPhone) {
    earlierPhone.goOffline();
    laterPhone.goOffline();
    laterPhone.clock.jump(10_000);
}

async function reconnectInOrder(phones) {
    for (const phone of phones) {
        await phone.goOnline();
        await phone.waitForUploads();
    }
    await Promise.all(phones.map((phone) => phone.synchronize()));
    expect(phones.flatMap((phone) => phone.getItems())).toEqual([]);
}

describe.each([
    ['the earlier change uploads first', (phones) => phones],
    ['the later change uploads first', (phones) => [...phones].reverse()],
])('when %s', (_, orderPhones) => {
    async function expectMergedEdits(earlierPhone, laterPhone, dog) {
        disconnectPhones(earlierPhone, laterPhone);
        await earlierPhone.store.saveRecord('dog', dog, { name: 'Earlier', healthNotes: 'Stiff left hip' });
        await laterPhone.store.saveRecord('dog', dog, { name: 'Later', breed: 'Whippet' });

        await reconnectInOrder(orderPhones([earlierPhone, laterPhone]));

        const expectedDog = { name: 'Later', healthNotes: 'Stiff left hip', breed: 'Whippet' };
        expect([await loadDog(earlierPhone, dog), await loadDog(laterPhone, dog)]).toMatchObject([
            expectedDog,
            expectedDog,
        ]);
    }

    test('two phones end on the later edit, and a field that only one touched survives', async () => {
        const { first, second, dog } = await startTwoPhonesWithDog();

        await expectMergedEdits(first, second, dog);
    });

    test('a co-owner’s health notes survive the owner’s edit of a stale copy', async () => {
        const { owner, member, dog } = await startSharedDog({ role: 'coowner' });

        await expectMergedEdits(member, owner, dog);
    });

    test('a session deleted on one phone is deleted on both, although the other edited its note later', async () => {
        const { first, second, dog, session } = await startTwoPhonesWithDog();
        disconnectPhones(first, second);
        await first.store.deleteSession(session);
        await second.store.updateSessionNotes(session, 'Good pace');

        await reconnectInOrder(orderPhones([first, second]));

        expect([await loadSessions(first, dog), await loadSessions(second, dog)]).toEqual([[], []]);
    });

    test('a later photo replaces an earlier removal', async () => {
        const { first, second, dog } = await startTwoPhonesWithDog();
        await saveDogPhoto(first.store, dog.id, 'AAAA');
        await first.synchronize();
        await second.synchronize();
        disconnectPhones(first, second);
        await saveDogPhoto(first.store, dog.id, null);
        await saveDogPhoto(second.store, dog.id, 'BBBB');

        await reconnectInOrder(orderPhones([first, second]));

        expect(await first.store.loadRecords('photo', dog.id)).toMatchObject([{ jpeg: 'BBBB' }]);
        expect((await loadDog(first, dog)).photoPath).toBe(`dogs/${dog.id}/photos/profile`);
    });
});

test('a session that two phones correct offline exists once', async () => {
    const { first, second, dog, session } = await startTwoPhonesWithDog();
    disconnectPhones(first, second);
    await first.store.replaceSession(session, { ...session, id: 'first' }, [1000]);
    await second.store.replaceSession(session, { ...session, id: 'second' }, [2000]);
    await second.store.replaceSession({ ...session, id: 'second' }, { ...session, id: 'third' }, [3000]);

    await reconnectInOrder([first, second]);

    expect([await loadSessionIds(first, dog), await loadSessionIds(second, dog)]).toEqual([['first'], ['first']]);
});

test('a refused correction leaves the old session on the server', async () => {
    const { member, dog, changeShare } = await startSharedDog({ role: 'trainer' });
    const ownDog = await addDog(member, { name: 'Pip' });
    const [ownersSession] = await loadSessions(member, dog);
    const session = { ...ownersSession, id: 'original', dogId: ownDog.id };
    await member.store.saveSession(session, [1000]);
    await member.synchronize();
    member.goOffline();
    await member.store.replaceSession(session, { ...session, id: 'moved', dogId: dog.id }, [1000]);
    await changeShare({ role: 'viewer' });

    await member.goOnline();
    await member.waitForUploads();

    expect(member.getItems()).toMatchObject([{ failureReason: 'no-access' }]);
    expect(await readDocument(`dogs/${ownDog.id}/sessions/original`)).toMatchObject({ deletedAt: null });
});

test('an offline edit does not restore a dog that another phone deleted', async () => {
    const { first, second, dog } = await startTwoPhonesWithDog();
    disconnectPhones(first, second);
    await first.store.deleteRecord('dog', dog);
    await second.store.saveRecord('dog', dog, { name: 'Pip' });

    await reconnectInOrder([first, second]);

    expect([await loadDog(second, dog), await loadSessions(second, dog)]).toEqual([undefined, []]);
});

test('units chosen on a new phone before its first sync replace the older ones', async () => {
    const first = await startSyncedPhone();
    const saveUnits = ({ store, userId, email }, unitsDistance) =>
        store.saveRecord('user', { id: userId }, { email, unitsDistance, unitsWeight: 'kg' });
    await saveUnits(first, 'km');
    const second = await startPhone({ account: first.account, isOnline: false });
    await saveUnits(second, 'mi');

    await reconnectInOrder([first, second]);

    expect(await first.store.loadRecords('user')).toMatchObject([{ unitsDistance: 'mi' }]);
});
