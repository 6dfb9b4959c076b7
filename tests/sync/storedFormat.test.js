import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { createFakeStorage } from '../../dev/fakes/createFakeStorage.js';
import { RECORD_TYPES } from '../../src/services/store/recordTypes.js';
import { writeRawDocuments } from '../support/adminRequests.js';
import { closeEmulatorClient, createSignedInClient } from '../support/emulators.js';
import { closePhones, startPhone, startSyncedPhone } from './support/phones.js';

// The fixture is what version 1 of the format left on a phone and in Firestore. Installed apps hold such data, so the
// fixture never changes: a change that fails these tests needs a new version and a migration.
const FIXTURE_DIRECTORY = 'tests/fixtures/storedFormat/v1';

afterEach(closePhones);

/** Loads the fixture under a new account and new top-level ids, because the emulator's project is shared. */
async function installFixture() {
    const { firebase, ...account } = await createSignedInClient();
    await closeEmulatorClient(firebase);
    const idPrefix = `${randomUUID()}-`;
    const readFixture = (fileName) =>
        JSON.parse(
            readFileSync(`${FIXTURE_DIRECTORY}/${fileName}`, 'utf8')
                .replaceAll('fixture-user', account.userId)
                .replaceAll('fixture@example.com', account.email)
                .replaceAll('fixture-', idPrefix),
        );

    await writeRawDocuments(readFixture('firestore.json'));
    const entries = Object.entries(readFixture('phone.json')).map(([key, value]) => [key, JSON.stringify(value)]);
    const parentIds = { dog: `${idPrefix}dog`, competition: `${idPrefix}competition` };
    return { account, storage: createFakeStorage(entries), parentIds };
}

async function loadRecordsByType({ store }, parentIds) {
    const recordsByType = {};
    for (const [type, { parentType }] of Object.entries(RECORD_TYPES)) {
        const parentId = parentIds[parentType];
        recordsByType[type] = await (type === 'session'
            ? store.loadSessions({ dogId: parentId })
            : store.loadRecords(type, parentId));
    }
    return recordsByType;
}

const RECORDS_WITHOUT_UNSENT_CHANGES = {
    user: [{ unitsDistance: 'km' }],
    treadmill: [{ nickname: 'Garage', rollerDiameterMm: 50 }],
    workout: [{ blocks: [{ repeatCount: 4 }] }],
    dog: [{ name: 'Juno', birthDate: '2022-03-14', weeklyGoalHistory: [{ goalM: 10000 }] }, { name: 'Pip' }],
    photo: [{ jpeg: '/9j/2Q==' }],
    dogWorkout: [{ name: 'Intervals' }],
    share: [{ role: 'viewer', hideBeforeAt: Date.UTC(2026, 5, 1) }],
    competition: [{ name: 'Winter sprint' }],
    entrant: [{ name: 'Max' }],
    run: [{ distanceM: 120, at: Date.UTC(2026, 5, 1, 12) }],
    competitionLock: [{ holderDeviceId: 'device-1' }],
};

test('the phone’s data opens offline, with its unsent changes applied', async () => {
    const { account, storage, parentIds } = await installFixture();

    const phone = await startPhone({ account, storage, isOnline: false });

    expect(await loadRecordsByType(phone, parentIds)).toMatchObject({
        ...RECORDS_WITHOUT_UNSENT_CHANGES,
        weightEntry: [],
        session: [
            { id: 'session-unsent', syncState: 'local' },
            { id: 'session-corrected', correctedFromId: 'session-to-correct' },
            { id: 'session-1', notes: 'Good pace', distanceM: 7.7 },
        ],
    });
    expect([...(await phone.store.loadSamples('session-1'))]).toEqual([1000, 2500, 4200]);
    expect(phone.store.preferences.getSnapshot()).toMatchObject({ selectedDogId: parentIds.dog });
});

test('the phone’s outbox uploads, and its failed item stays', async () => {
    const { account, storage } = await installFixture();

    const phone = await startSyncedPhone({ account, storage });

    expect(phone.getItems()).toMatchObject([{ failureReason: 'no-access', writes: [{ id: 'session-refused' }] }]);
});

test('the Firestore documents download to a new phone', async () => {
    const { account, parentIds } = await installFixture();

    const phone = await startSyncedPhone({ account });

    expect(await loadRecordsByType(phone, parentIds)).toMatchObject({
        ...RECORDS_WITHOUT_UNSENT_CHANGES,
        weightEntry: [{ date: '2026-06-01', kg: 20 }],
        session: [{ id: 'session-to-correct' }, { id: 'session-1', workout: { name: 'Intervals' } }],
    });
    expect([...(await phone.store.loadSamples('session-1'))]).toEqual([1000, 2500, 4200]);
});
