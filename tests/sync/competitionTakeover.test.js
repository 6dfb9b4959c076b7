import { signInWithEmailAndPassword } from 'firebase/auth';

import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters.js';
import { createFakeClock } from '../../dev/fakes/createFakeClock.js';
import { createAppServices } from '../../src/services/createAppServices.js';
import {
    addCompetition,
    completeNextRun,
    listQueuedNames,
    listRankedNames,
    loadEvent,
} from '../support/competitionFixtures.js';
import { closeEmulatorClients, createAccount, createEmulatorClient } from '../support/emulators.js';

const HOUR_MILLIS = 3_600_000;
const runningServices = [];

afterEach(async () => {
    await Promise.all(runningServices.splice(0).map((services) => services.dispose()));
    await closeEmulatorClients();
});

function waitUntil(observable, isExpected) {
    return new Promise((resolve) => {
        const checkSnapshot = () => isExpected(observable.getSnapshot()) && resolve();
        observable.subscribe(checkSnapshot);
        checkSnapshot();
    });
}

const waitForEmptyOutbox = ({ store }) => waitUntil(store.outbox, ({ items }) => items.length === 0);

/** Launches the services of one phone, on `account` or on a new one. */
async function launchPhone({ account, startMillis = Date.now() } = {}) {
    const firebase = createEmulatorClient();
    if (account) {
        await signInWithEmailAndPassword(firebase.auth, account.email, account.password);
    }
    const phoneAccount = account ?? (await createAccount(firebase));
    const adapters = { ...createFakeAdapters({ clock: createFakeClock({ startMillis }) }), firebase };
    const services = createAppServices(adapters);
    runningServices.push(services);
    await waitUntil(services.activeAccount, ({ status }) => status === 'open');
    return { ...services.activeAccount.getSnapshot().accountServices, adapters, login: phoneAccount };
}

// The clock starts in the past, so that simulated runs end before a takeover, which the server stamps with real time.
async function launchOrganizer() {
    const phone = await launchPhone({ startMillis: Date.now() - HOUR_MILLIS });
    return { ...phone, ...(await addCompetition(phone, { runSec: 10 })) };
}

/** Takes over on a new account with a continue code, and pairs a sensor with that phone. */
async function launchCoOrganizer(organizer, code) {
    const phone = await launchPhone();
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
    const phone = await launchPhone({ startMillis: Date.now() - HOUR_MILLIS });
    phone.adapters.network.setOnline(false);
    const organizer = { ...phone, ...(await addCompetition(phone, { runSec: 10 })) };
    await completeRuns(organizer, [5, 7, 6]);
    await organizer.competitions.finishCompetition(organizer.competitionId);
    expect(await listRankedNames(organizer)).toEqual(['Bruno', 'Pip', 'Juno']);

    organizer.adapters.network.setOnline(true);
    await waitForEmptyOutbox(organizer);

    const secondPhone = {
        ...(await launchPhone({ account: organizer.login })),
        competitionId: organizer.competitionId,
    };
    await secondPhone.sync.downloadCompetition(organizer.competitionId);
    expect((await loadEvent(secondPhone)).competition.status).toBe('done');
    expect(await listRankedNames(secondPhone)).toEqual(['Bruno', 'Pip', 'Juno']);
});

describe('phone A has three runs waiting offline when phone B takes over', () => {
    async function takeOverAndReconnect() {
        const phoneA = await launchOrganizer();
        const code = await createCode(phoneA);
        await waitForEmptyOutbox(phoneA);
        phoneA.adapters.network.setOnline(false);
        await completeRuns(phoneA, [5, 7, 6]);
        const phoneB = await launchCoOrganizer(phoneA, code);

        phoneA.adapters.network.setOnline(true);
        await waitForEmptyOutbox(phoneA);
        await waitUntil(
            phoneA.store.getCollection('competitionLock'),
            ({ records }) => records[0]?.holderUserId === phoneB.userId,
        );
        await phoneB.sync.downloadCompetition(phoneB.competitionId);
        return { phoneA, phoneB };
    }

    test('ranks all three on both phones', async () => {
        const { phoneA, phoneB } = await takeOverAndReconnect();

        expect(await listRankedNames(phoneA)).toEqual(['Bruno', 'Pip', 'Juno']);
        expect(await listRankedNames(phoneB)).toEqual(['Bruno', 'Pip', 'Juno']);
    });

    test('makes phone A read-only', async () => {
        const { phoneA } = await takeOverAndReconnect();

        expect(await loadEvent(phoneA)).toMatchObject({ isEditable: false, lostAt: expect.any(Number) });
    });
});

test('leaves one holder when two phones take the lock at once', async () => {
    const organizer = await launchOrganizer();
    const { competitionId } = organizer;
    await waitForEmptyOutbox(organizer);
    const newPhones = await Promise.all([1, 2].map(() => launchPhone({ account: organizer.login })));

    await Promise.allSettled(newPhones.map((phone) => phone.competitions.takeLockById(competitionId)));

    const phones = [organizer, ...newPhones];
    await Promise.all(phones.map((phone) => phone.sync.downloadCompetition(competitionId)));
    const events = await Promise.all(phones.map(({ store }) => loadEvent({ store, competitionId })));
    expect(events.filter((event) => event.isHolder)).toHaveLength(1);
});

test('uploads the entrants of a draft before it offers a continue code', async () => {
    const organizer = await launchOrganizer();

    const coOrganizer = await launchCoOrganizer(organizer, await createCode(organizer));

    expect(await listQueuedNames(coOrganizer)).toEqual(['Juno', 'Bruno', 'Pip']);
});

test("measures a co-organizer's run with the event's calibration", async () => {
    const organizer = await launchOrganizer();
    await organizer.store.saveRecord('treadmill', organizer.treadmill, { rollerDiameterMm: 60 });
    const coOrganizer = await launchCoOrganizer(organizer, await createCode(organizer));

    await completeNextRun(coOrganizer);

    expect((await loadEvent(coOrganizer)).runs).toMatchObject([
        { rollerDiameterMm: 60, recordedBy: coOrganizer.userId },
    ]);
});

test("shows a co-organizer's runs, voids and queue changes live on the former holder", async () => {
    const organizer = await launchOrganizer();
    const { competitionId } = organizer;
    await completeNextRun(organizer);
    organizer.sync.subscribeToCompetition(competitionId);
    const coOrganizer = await launchCoOrganizer(organizer, await createCode(organizer));
    const [organizerRun] = (await loadEvent(coOrganizer)).runs;

    await completeNextRun(coOrganizer);
    await coOrganizer.competitions.setVoidReason(competitionId, organizerRun.id, 'Pushed');
    await coOrganizer.competitions.addEntrants(competitionId, [{ name: 'Rex' }]);

    await waitUntil(organizer.store.getCollection('entrant', competitionId), ({ records }) => records.length === 4);
    await waitUntil(organizer.store.getCollection('run', competitionId), ({ records }) =>
        records.some((run) => run.voidReason),
    );
    expect(await listRankedNames(organizer)).toEqual(['Bruno']);
    expect(await listQueuedNames(organizer)).toEqual(['Pip', 'Rex']);
});

test('uploads a run recorded after a takeover once its phone takes the lock back', async () => {
    const organizer = await launchOrganizer();
    const code = await createCode(organizer);
    organizer.adapters.network.setOnline(false);
    const coOrganizer = await launchCoOrganizer(organizer, code);
    organizer.adapters.clock.jump(2 * HOUR_MILLIS);
    await completeNextRun(organizer);
    organizer.adapters.network.setOnline(true);
    await waitUntil(organizer.store.outbox, ({ items }) => items.every((item) => item.failureReason));

    await organizer.competitions.takeLockById(organizer.competitionId);
    await waitForEmptyOutbox(organizer);

    await coOrganizer.sync.downloadCompetition(organizer.competitionId);
    expect(await listRankedNames(coOrganizer)).toEqual(['Juno']);
});
