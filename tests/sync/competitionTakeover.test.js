import {
    addCompetition,
    completeNextRun,
    listQueuedNames,
    listRankedNames,
    loadEvent,
} from '../support/competitionFixtures.js';
import { closePhones, startPhone } from './support/phones.js';
import { waitUntil } from './support/waitUntil.js';

const HOUR_MILLIS = 3_600_000;

afterEach(closePhones);

async function startEventPhone(options) {
    const phone = await startPhone(options);
    return { ...phone, competitions: phone.services.activeAccount.getSnapshot().accountServices.competitions };
}

async function startOrganizer(options) {
    const phone = await startEventPhone(options);
    // Simulated runs advance this clock, and must end before a takeover, which the server stamps with real time.
    phone.clock.jump(-HOUR_MILLIS);
    return { ...phone, ...(await addCompetition(phone, { runSec: 10 })) };
}

/** Takes over on a new account with a continue code, and pairs a sensor with that phone. */
async function startCoOrganizer(organizer, code) {
    const phone = await startEventPhone();
    const competitionId = await phone.competitions.takeLockByCode(code);
    const sensor = phone.adapters.sensor.addSensor({ id: 'second-sensor', name: 'SPD-2', rollerDiameterMm: 50 });
    await phone.store.preferences.update({ sensorIdByTreadmillId: { [organizer.treadmill.id]: 'second-sensor' } });
    return { ...phone, competitionId, sensor };
}

async function createCode({ competitions, competitionId }) {
    return (await competitions.createContinueCode(competitionId)).code;
}

async function completeRuns(phone, speedsMs) {
    for (const speedMs of speedsMs) {
        await completeNextRun(phone, speedMs);
    }
}

test('uploads a whole event that was created and run offline', async () => {
    const organizer = await startOrganizer({ isOnline: false });
    const { competitionId } = organizer;
    await completeRuns(organizer, [5, 7, 6]);
    await organizer.competitions.finishCompetition(competitionId);
    expect(await listRankedNames(organizer)).toEqual(['Bruno', 'Pip', 'Juno']);

    await organizer.goOnline();
    await organizer.waitForUploads();

    const secondPhone = { ...(await startPhone({ account: organizer.account })), competitionId };
    await secondPhone.synchronize();
    expect((await loadEvent(secondPhone)).competition.status).toBe('done');
    expect(await listRankedNames(secondPhone)).toEqual(['Bruno', 'Pip', 'Juno']);
});

test('ranks three runs that waited offline during a takeover, and makes their phone read-only', async () => {
    const phoneA = await startOrganizer();
    const code = await createCode(phoneA);
    phoneA.goOffline();
    await completeRuns(phoneA, [5, 7, 6]);
    const phoneB = await startCoOrganizer(phoneA, code);

    await phoneA.goOnline();
    await phoneA.synchronize();
    await phoneB.synchronize();

    expect(await listRankedNames(phoneA)).toEqual(['Bruno', 'Pip', 'Juno']);
    expect(await listRankedNames(phoneB)).toEqual(['Bruno', 'Pip', 'Juno']);
    expect(await loadEvent(phoneA)).toMatchObject({ isEditable: false, lostAt: expect.any(Number) });
});

test('leaves one holder when two phones take the lock at once', async () => {
    const organizer = await startOrganizer();
    const { competitionId, account } = organizer;
    await organizer.waitForUploads();
    const newPhones = await Promise.all([startEventPhone({ account }), startEventPhone({ account })]);

    await Promise.all(newPhones.map((phone) => phone.competitions.takeLockById(competitionId)));

    const phones = [organizer, ...newPhones];
    await Promise.all(phones.map((phone) => phone.synchronize()));
    const events = await Promise.all(phones.map(({ store }) => loadEvent({ store, competitionId })));
    expect(events.filter((event) => event.isHolder)).toHaveLength(1);
});

test('uploads the entrants of a draft before it offers a continue code', async () => {
    const organizer = await startOrganizer();

    await createCode(organizer);

    expect(organizer.getItems()).toEqual([]);
});

test("measures a co-organizer's run with the event's calibration", async () => {
    const organizer = await startOrganizer();
    await organizer.store.saveRecord('treadmill', organizer.treadmill, { rollerDiameterMm: 60 });
    const coOrganizer = await startCoOrganizer(organizer, await createCode(organizer));

    await completeNextRun(coOrganizer);

    expect((await loadEvent(coOrganizer)).runs).toMatchObject([
        { rollerDiameterMm: 60, recordedBy: coOrganizer.userId },
    ]);
});

test("shows a co-organizer's runs, voids and queue changes live on the former holder", async () => {
    const organizer = await startOrganizer();
    const { competitionId } = organizer;
    await completeNextRun(organizer);
    organizer.sync.subscribeToCompetition(competitionId);
    const coOrganizer = await startCoOrganizer(organizer, await createCode(organizer));
    const [organizerRun] = (await loadEvent(coOrganizer)).runs;

    await completeNextRun(coOrganizer);
    await coOrganizer.competitions.setVoidReason(competitionId, organizerRun.id, 'Pushed');
    await coOrganizer.competitions.addEntrants(competitionId, [{ name: 'Rex' }]);
    await coOrganizer.waitForUploads();

    await waitUntil(async () => {
        const { entrants, runs } = await loadEvent(organizer);
        return entrants.length === 4 && runs.some((run) => run.voidReason);
    });
    expect(await listRankedNames(organizer)).toEqual(['Bruno']);
    expect(await listQueuedNames(organizer)).toEqual(['Pip', 'Rex']);
});

test("refuses another runSec after a takeover, although the former holder's runs have not arrived", async () => {
    const phoneA = await startOrganizer();
    const code = await createCode(phoneA);
    phoneA.goOffline();
    await completeRuns(phoneA, [5]);
    const phoneB = await startCoOrganizer(phoneA, code);

    const update = phoneB.competitions.updateCompetition(phoneB.competitionId, { runSec: 30 });

    await expect(update).rejects.toMatchObject({ reason: 'format-fixed' });
});
