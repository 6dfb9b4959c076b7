import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeNetwork } from '../../dev/fakes/createFakeNetwork.js';
import { addDog, addTreadmill } from '../support/fixtures.js';
import { press, typeText, waitForRoute } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.jsx';

const NEW_SENSOR = { id: 'new-sensor', name: 'SPD-31958', rssi: -50, batteryPercent: 82 };

const renderOfflineApp = (options) =>
    renderApp({ ...options, adapters: { network: createFakeNetwork({ isOnline: false }) } });
const getTreadmills = (app) => app.services.store.getCollection('treadmill').getSnapshot().records;
const getPairings = (app) => app.services.store.preferences.getSnapshot().sensorIdByTreadmillId;

async function saveTreadmill(app) {
    await press('Save treadmill');
    await waitForRoute(app, 'Train');
}

async function openEditor(setUp) {
    const app = await renderOfflineApp({
        async setUp(context) {
            const fixtures = await addTreadmill(context);
            await setUp?.({ ...context, ...fixtures });
            return fixtures;
        },
    });
    await app.navigate('TreadmillEditor', { treadmillId: app.treadmill.id });
    return app;
}

/** Opens pairing for an unpaired treadmill, with `NEW_SENSOR` nearby. */
async function openPairing({ setUp, sensorName = null } = {}) {
    const app = await renderOfflineApp({
        async setUp(context) {
            const fields = { nickname: 'Hall mill', rollerDiameterMm: 50, sensorName };
            await context.store.saveRecord('treadmill', { id: 'hall' }, fields);
            const newSensor = context.adapters.sensor.addSensor(NEW_SENSOR);
            return { newSensor, ...(await setUp?.(context)) };
        },
    });
    await app.navigate('SensorPairing', { treadmillId: 'hall' });
    await app.advanceClock(1000);
    return app;
}

async function connectSensor(app, name) {
    await press(name, 'radio');
    await app.advanceClock(4000);
}

describe('pairing', () => {
    test.each(['denied', 'blocked'])(
        'acceptance 11: with Bluetooth permission %s, pairing shows the message and Open settings',
        async (status) => {
            const app = await openPairing({ setUp: ({ adapters }) => adapters.sensor.setBluetoothStatus(status) });

            expect(screen.getByText('Bluetooth access is off')).toBeVisible();
            await press('Open settings');

            expect(app.adapters.systemSettings.openedPages).toEqual(['app']);
        },
    );

    test.each([
        ['off', 'Bluetooth is off'],
        ['blocked', 'Bluetooth access is off'],
    ])('fills the list without a tap once Bluetooth is no longer %s', async (status, title) => {
        const app = await openPairing({ setUp: ({ adapters }) => adapters.sensor.setBluetoothStatus(status) });
        expect(screen.getByText(title)).toBeVisible();

        await act(async () => app.adapters.sensor.setBluetoothStatus('ready'));
        await app.advanceClock(1000);

        expect(screen.getByRole('radio', { name: 'SPD-31958, Tap to connect, Strong signal' })).toBeVisible();
    });

    test('leads to the location settings when location services hide the sensors', async () => {
        const app = await openPairing({ setUp: ({ adapters }) => adapters.sensor.setLocationAccess('off') });

        await press('Open settings');

        expect(app.adapters.systemSettings.openedPages).toEqual(['location']);
    });

    test('shows the live speed and battery of the selected sensor', async () => {
        const app = await openPairing();
        app.newSensor.setRevolutionsPerSec(10);

        await connectSensor(app, /SPD-31958/);

        expect(screen.getByLabelText('5.65 km/h')).toBeVisible();
        expect(screen.getByText('Connected · battery 82%')).toBeVisible();
    });

    test('names cadence mode and does not offer that sensor', async () => {
        const app = await openPairing();
        app.newSensor.setCadenceMode(true);

        await connectSensor(app, /SPD-31958/);

        expect(screen.getByText('This sensor is in cadence mode')).toBeVisible();
        expect(screen.getByRole('button', { name: 'Use this sensor' })).toBeDisabled();
    });

    test('releases the sensor when the screen closes', async () => {
        const app = await openPairing();
        await connectSensor(app, /SPD-31958/);

        await press('Use this sensor');

        await waitFor(() => expect(app.adapters.sensor.isConnected(NEW_SENSOR.id)).toBe(false));
    });

    test('pairs again on a new phone, with the sensor name as the hint', async () => {
        const app = await openPairing({ sensorName: NEW_SENSOR.name });

        await connectSensor(app, /SPD-31958, Used with this treadmill before/);
        await press('Use this sensor');

        await waitFor(() => expect(getPairings(app)).toEqual({ hall: NEW_SENSOR.id }));
    });

    test("moves another treadmill's sensor after asking", async () => {
        const app = await openPairing({ setUp: addTreadmill });
        await connectSensor(app, /Garage slatmill, Already paired/);

        await press('Use this sensor');
        await press('Move it');

        await waitFor(() => expect(getPairings(app)).toEqual({ hall: app.sensor.id }));
    });

    test("pairs another account's treadmill without creating a record", async () => {
        const app = await renderOfflineApp();
        app.adapters.sensor.addSensor(NEW_SENSOR);
        await app.navigate('SensorPairing', { treadmillId: 'event', nickname: 'Spring race', rollerDiameterMm: 60 });
        await app.advanceClock(1000);
        await connectSensor(app, /SPD-31958/);

        await press('Use this sensor');

        await waitFor(() => expect(getPairings(app)).toEqual({ event: NEW_SENSOR.id }));
        expect(getTreadmills(app)).toEqual([]);
    });
});

test("the picker's last row leads to the list", async () => {
    await renderOfflineApp({
        async setUp(context) {
            await addDog(context);
            await addTreadmill(context);
        },
    });

    await press(/^Treadmill:/);
    await press('All treadmills');

    expect(await screen.findByRole('button', { name: 'Garage slatmill, 50 mm roller, SPD-20417' })).toBeVisible();
});

describe('editor', () => {
    test('saves a new treadmill with the sensor chosen on the way', async () => {
        const app = await renderOfflineApp();
        app.adapters.sensor.addSensor(NEW_SENSOR);
        await app.navigate('TreadmillEditor');
        await typeText('Nickname', ' Garage slatmill ');
        await typeText('Roller diameter', '50,5');
        await press(/Pair a sensor/);
        await app.advanceClock(1000);
        await connectSensor(app, /SPD-31958/);
        await press('Use this sensor');

        await saveTreadmill(app);

        const [treadmill] = getTreadmills(app);
        expect(treadmill).toMatchObject({
            nickname: 'Garage slatmill',
            rollerDiameterMm: 50.5,
            sensorName: 'SPD-31958',
        });
        expect(getPairings(app)).toEqual({ [treadmill.id]: NEW_SENSOR.id });
    });

    test('shows an inline message for a size out of range and keeps the text', async () => {
        await openEditor();
        await typeText('Roller diameter', '5');

        await press('Save treadmill');

        expect(await screen.findByText('Enter a number from 20 to 200 mm.')).toBeVisible();
        expect(screen.getByLabelText('Roller diameter')).toHaveDisplayValue('5');
    });

    test('shows a circumference typed in inches as typed when reopened', async () => {
        const app = await openEditor();
        await press('Circumference', 'radio');
        await press('Inches', 'radio');
        await typeText('Roller circumference', '6.25');
        await saveTreadmill(app);

        await app.navigate('TreadmillEditor', { treadmillId: app.treadmill.id });

        expect(getTreadmills(app)[0].rollerDiameterMm).toBeCloseTo(50.53);
        expect(screen.getByLabelText('Roller circumference')).toHaveDisplayValue('6.25');
    });

    test('leaves the stored diameter exact when only its unit is switched', async () => {
        const app = await openEditor();
        await press('Inches', 'radio');
        expect(screen.getByLabelText('Roller diameter')).toHaveDisplayValue('1.969');

        await saveTreadmill(app);

        expect(getTreadmills(app)[0].rollerDiameterMm).toBe(50);
    });

    test('keeps the edits when saving fails, and saves them on a retry', async () => {
        const app = await openEditor();
        await typeText('Nickname', 'Van mill');
        app.adapters.storage.setFailingWrites(true);
        await press('Save treadmill');
        expect(await screen.findByText(/This phone couldn’t save that/)).toBeOnTheScreen();
        app.adapters.storage.setFailingWrites(false);

        await saveTreadmill(app);

        expect(getTreadmills(app)[0].nickname).toBe('Van mill');
    });

    test('unpairs the sensor', async () => {
        const app = await openEditor();

        await press('Remove sensor');
        await saveTreadmill(app);

        expect(getPairings(app)).toEqual({});
        expect(getTreadmills(app)[0].sensorName).toBeNull();
    });

    test('deletes the treadmill after asking', async () => {
        const app = await openEditor();

        await press('Delete treadmill');
        await press('Delete');

        await waitForRoute(app, 'Train');
        expect(getTreadmills(app)).toEqual([]);
    });

    test.each([
        ['Cancel', 50],
        ['Change size', 60],
    ])('asks before a mid-event diameter change, where %s stores %i mm', async (answer, expectedMm) => {
        const app = await openEditor(({ store, treadmill }) =>
            store.saveRecord(
                'competition',
                { id: 'race' },
                {
                    name: 'Spring race',
                    date: '2026-04-11',
                    runSec: 60,
                    metric: 'distance',
                    status: 'running',
                    treadmillId: treadmill.id,
                    rollerDiameterMm: 50,
                },
            ),
        );
        await typeText('Roller diameter', '60');

        await press('Save treadmill');
        await press(answer);

        await waitFor(() => expect(getTreadmills(app)[0].rollerDiameterMm).toBe(expectedMm));
    });
});

describe('calibration', () => {
    /** Starts counting on a 50 mm roller whose stored diameter is wrong. */
    async function startCounting() {
        const app = await openEditor(({ store, treadmill }) =>
            store.saveRecord('treadmill', { id: treadmill.id }, { rollerDiameterMm: 70 }),
        );
        await press(/^Calibrate,/);
        await app.advanceClock(2000);
        await typeText('Belt length', '3.00');
        await press('Start counting');
        await screen.findByText('Push the belt 5 laps');
        app.sensor.playProfile([{ durationSec: 15, speedMs: 1 }]);
        return app;
    }

    test('stores a diameter within 1.5% after five laps of a 3.00 m belt', async () => {
        const app = await startCounting();
        await app.advanceClock(20_000);

        await press('Done');
        expect(screen.getByText('Precise to ±0.6 mm (1.2%)')).toBeVisible();
        await press('Use this size');
        await saveTreadmill(app);

        expect(Math.abs(getTreadmills(app)[0].rollerDiameterMm / 50 - 1)).toBeLessThanOrEqual(0.015);
    });

    test('cannot finish while the belt is moving', async () => {
        const app = await startCounting();

        await app.advanceClock(8000);

        expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
    });

    test('gives no result when the link dropped during the count', async () => {
        const app = await startCounting();

        await act(async () => app.sensor.dropLink());

        expect(screen.getByText('The sensor dropped out')).toBeVisible();
    });
});
