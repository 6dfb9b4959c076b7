import { randomUUID } from 'node:crypto';

import { isLockHolder } from '../../functions/shared/competitionLock.js';
import { buildStoredRecord } from '../support/buildStoredRecord.js';
import { closePhones, startPhone, startSyncedPhone } from './support/phones.js';
import { listServerIds } from './support/server.js';
import { waitUntil } from './support/waitUntil.js';
import { settleCursors, watchDownloadedPages } from './support/watchDownloads.js';

afterEach(closePhones);

function saveChild({ store, userId }, type, competitionId, id, overrides) {
    const fields = buildStoredRecord(type, { userId, competitionId, deviceId: store.deviceId }, overrides);
    return store.saveRecord(type, { id, parentId: competitionId }, fields);
}

const saveRun = (phone, competitionId, id) => saveChild(phone, 'run', competitionId, id);
const saveStatus = ({ store }, id, status) => store.saveRecord('competition', { id }, { status });
const listServerRunIds = (id) => listServerIds(`competitions/${id}/runs`);
const loadRunIds = async ({ store }, id) => (await store.loadRecords('run', id)).map((run) => run.id).sort();
const loadCompetition = async ({ store }) => (await store.loadRecords('competition'))[0];

async function holdsLock(phone) {
    const [lock] = await phone.store.loadRecords('competitionLock');
    return isLockHolder(await loadCompetition(phone), lock, phone.store);
}

async function addCompetition(phone) {
    const id = randomUUID();
    await phone.store.saveRecord('competition', { id }, buildStoredRecord('competition', phone.store));
    await saveChild(phone, 'entrant', id, 'entrant-1');
    return id;
}

async function takeLock(phone, request) {
    const { competitionId } = await phone.callFunction('takeCompetitionLock', {
        deviceId: phone.store.deviceId,
        ...request,
    });
    await phone.sync.downloadCompetition(competitionId);
}

/** Starts an organizer with a synced competition, and a helper on another account who holds its continue code. */
async function startEvent() {
    const [organizer, helper] = await Promise.all([startPhone(), startSyncedPhone()]);
    const id = await addCompetition(organizer);
    await organizer.synchronize();
    const { code } = await organizer.callFunction('createContinueCode', { competitionId: id });
    return { organizer, helper, id, takeOver: () => takeLock(helper, { code, requestId: randomUUID() }) };
}

test('a competition that is deleted before it has uploaded leaves nothing unsent', async () => {
    const phone = await startPhone({ isOnline: false });
    const id = await addCompetition(phone);
    await phone.store.deleteRecord('competition', { id });

    await phone.goOnline();
    await phone.synchronize();

    expect([phone.getItems(), await loadCompetition(phone)]).toEqual([[], undefined]);
});

test('three runs saved offline before a takeover still upload, and their phone loses the lock', async () => {
    const { organizer, helper, id, takeOver } = await startEvent();
    organizer.goOffline();
    await saveStatus(organizer, id, 'running');
    for (const runId of ['run-1', 'run-2', 'run-3']) {
        await saveRun(organizer, id, runId);
    }
    await takeOver();
    await saveStatus(helper, id, 'running');
    await helper.waitForUploads();

    await organizer.goOnline();
    await organizer.synchronize();
    await helper.synchronize();

    expect(await loadRunIds(helper, id)).toEqual(['run-1', 'run-2', 'run-3']);
    expect([organizer.getItems(), await holdsLock(organizer)]).toEqual([[], false]);
});

describe('a run saved after the lock was lost', () => {
    async function saveRunAfterTakeover() {
        const { organizer, id, takeOver } = await startEvent();
        organizer.goOffline();
        await takeOver();
        await saveRun(organizer, id, 'late-run');
        await organizer.goOnline();
        await organizer.waitForUploads();
        return { organizer, id };
    }

    test('is refused and stays on its phone', async () => {
        const { organizer, id } = await saveRunAfterTakeover();

        expect([organizer.getItems(), await listServerRunIds(id)]).toMatchObject([[{ failureReason: 'locked' }], []]);
    });

    test('uploads by itself when its phone takes the lock again', async () => {
        const { organizer, id } = await saveRunAfterTakeover();

        await takeLock(organizer, { competitionId: id });
        await waitUntil(() => organizer.getItems().length === 0);

        expect(await listServerRunIds(id)).toEqual(['late-run']);
    });
});

test('a co-organizer changes the owner’s records through the callables', async () => {
    const { organizer, helper, id, takeOver } = await startEvent();
    await saveRun(organizer, id, 'run-1');
    await organizer.waitForUploads();
    await takeOver();

    await saveStatus(helper, id, 'running');
    await saveChild(helper, 'entrant', id, 'entrant-2', { name: 'Late entry' });
    await helper.store.saveRecord('entrant', { id: 'entrant-2', parentId: id }, { queuePos: 0 });
    await helper.store.deleteRecord('entrant', { id: 'entrant-1', parentId: id });
    await helper.store.saveRecord('run', { id: 'run-1', parentId: id }, { voidReason: 'False start' });
    await helper.waitForUploads();
    await organizer.synchronize();

    const { store } = organizer;
    expect([
        await loadCompetition(organizer),
        await store.loadRecords('entrant', id),
        await store.loadRecords('run', id),
    ]).toMatchObject([{ status: 'running' }, [{ name: 'Late entry', queuePos: 0 }], [{ voidReason: 'False start' }]]);
});

test('an open competition follows the lock and the runs live', async () => {
    const { organizer, helper, id, takeOver } = await startEvent();
    organizer.sync.subscribeToCompetition(id);

    await takeOver();
    await waitUntil(async () => !(await holdsLock(organizer)));
    await saveRun(helper, id, 'run-1');

    const loadRun = async () => (await organizer.store.loadRecords('run', id))[0];
    expect(await waitUntil(loadRun)).toMatchObject({ recordedBy: helper.userId });
});

test('a co-organizer’s new phone receives the competition through its lock', async () => {
    const { helper, id, takeOver } = await startEvent();
    await takeOver();

    const newPhone = await startSyncedPhone({ account: helper.account });

    expect(await newPhone.store.loadRecords('entrant', id)).toMatchObject([{ name: 'Max' }]);
});

test('a finished competition that its owner deletes is purged from a co-organizer’s phone', async () => {
    const { organizer, helper, id, takeOver } = await startEvent();
    await takeOver();
    await saveStatus(helper, id, 'done');
    await helper.synchronize();

    await organizer.store.deleteRecord('competition', { id });
    await organizer.waitForUploads();
    await helper.synchronize();

    expect(JSON.stringify(helper.adapters.storage.getEntries())).not.toContain(id);
});

test('an idle sync makes no request for a finished competition', async () => {
    const phone = await startPhone();
    await saveStatus(phone, await addCompetition(phone), 'done');
    await phone.synchronize();
    await settleCursors(phone);
    const pages = watchDownloadedPages(phone, 'run');

    await phone.synchronize();

    expect(pages).toEqual([]);
});
