import { mapFields } from '../../src/utils/objectFields.js';
import { DEMO_SENSORS } from '../simulator/demoSensors.js';
import { TEST_PASSWORD } from '../emulatorProject.js';
import { addCompetition, DEMO_COMPETITIONS } from './addCompetition.js';
import { addDog } from './addDog.js';
import { DEMO_DOGS } from './demoDogs.js';
import { openSeedBackend } from './openSeedBackend.js';
import { recordHistory } from './recordHistory.js';
import { ROLLER_DIAMETER_MM } from './recordPhases.js';

export const TEST_LOGINS = {
    owner: 'two dogs, a co-owned dog, treadmills and competitions',
    trainer: 'owns Pip, and records for Juno',
    vet: 'views Juno’s last four weeks, and Bruno for 30 days',
    empty: 'a new account',
};

const DEMO_TREADMILLS = {
    garage: { login: 'owner', nickname: 'Garage slatmill', sensor: DEMO_SENSORS[0] },
    van: { login: 'owner', nickname: 'Van mill', sensor: DEMO_SENSORS[1] },
    carpet: { login: 'owner', nickname: 'Carpet mill', sensor: DEMO_SENSORS[2] },
    studio: { login: 'trainer', nickname: 'Studio mill', sensor: DEMO_SENSORS[3] },
};

let historiesByDog = null;

export const getLoginEmail = (login, emailTag = '') => `${login}${emailTag}@example.com`;

async function createLogins(auth, emailTag) {
    const logins = {};
    for (const login of Object.keys(TEST_LOGINS)) {
        const email = getLoginEmail(login, emailTag);
        const { uid } = await auth.createUser({ email, password: TEST_PASSWORD, emailVerified: true });
        logins[login] = { userId: uid, email, password: TEST_PASSWORD };
    }
    return logins;
}

export async function hasDemoData() {
    const { auth } = await openSeedBackend();
    const { users } = await auth.getUsers(Object.keys(TEST_LOGINS).map((login) => ({ email: getLoginEmail(login) })));
    return users.length > 0;
}

/**
 * Creates the test logins and their data on the emulators, and returns `{ logins, treadmills, dogs, competitions }`.
 * A distinct `emailTag` gives an independent copy. The phone with `deviceId` holds the competitions' locks.
 */
export async function seedDemoData({ emailTag = '', deviceId = 'demo-phone' } = {}) {
    const nowMillis = Date.now();
    const { auth, writer } = await openSeedBackend();
    const logins = await createLogins(auth, emailTag);
    historiesByDog ??= mapFields(DEMO_DOGS, (demoDog) => recordHistory(demoDog, nowMillis));

    for (const { userId, email } of [logins.owner, logins.trainer, logins.vet]) {
        writer.addRecord('user', 'users', {
            id: userId,
            email,
            unitsDistance: 'km',
            unitsWeight: 'kg',
            createdAt: nowMillis,
        });
    }

    const treadmills = mapFields(DEMO_TREADMILLS, ({ login, nickname, sensor }) => {
        const { userId } = logins[login];
        const fields = { userId, nickname, rollerDiameterMm: ROLLER_DIAMETER_MM, sensorName: sensor.name };
        return { ...writer.addRecord('treadmill', `users/${userId}/treadmills`, fields), sensorId: sensor.id };
    });

    const dogs = mapFields(DEMO_DOGS, (demoDog, key) => {
        const treadmill = Object.values(treadmills).find(({ userId }) => userId === logins[demoDog.ownerLogin].userId);
        return addDog(writer, { demoDog, history: historiesByDog[key], logins, treadmillId: treadmill.id, nowMillis });
    });

    const competitions = mapFields(DEMO_COMPETITIONS, (demoCompetition) =>
        addCompetition(writer, {
            demoCompetition,
            ownerId: logins.owner.userId,
            treadmill: treadmills.garage,
            deviceId,
            nowMillis,
        }),
    );

    await writer.commit();
    return { logins, treadmills, dogs, competitions };
}
