const LONG_NICKNAME = 'The big carpet mill at the back of the rehabilitation clinic';
const WALK_MS = Math.PI / 2;

const TREADMILLS = [
    { id: 'garage', nickname: 'Garage slatmill', rollerDiameterMm: 50, sensorName: 'SPD-20417' },
    { id: 'van', nickname: 'Van mill 2', rollerDiameterMm: 63.5, sensorName: 'SPD-31958' },
    { id: 'clinic', nickname: 'Clinic carpet mill', rollerDiameterMm: 80, sensorName: 'SPD-08842' },
];

function addTreadmills({ evaluate }, sensorIdByTreadmillId, treadmills = TREADMILLS) {
    return evaluate(
        async ({ services: { store } }, data) => {
            await store.saveRecords('treadmill', null, data.treadmills);
            await store.preferences.update({ sensorIdByTreadmillId: data.sensorIdByTreadmillId });
        },
        { treadmills, sensorIdByTreadmillId },
    );
}

/** Calls a method of the simulated sensor `simulated-${number}`. */
function controlSensor({ evaluate }, number, method, value) {
    return evaluate(({ simulator }, call) => simulator.getSensor(`simulated-${call.number}`)[call.method](call.value), {
        number,
        method,
        value,
    });
}

function controlPhone({ evaluate }, method, value) {
    return evaluate(({ simulator }, call) => simulator[call.method](call.value), { method, value });
}

async function connectFirstSensor(driver) {
    await driver.setSpeed('simulated-1', WALK_MS);
    await driver.press(/^(SPD-20417|The big).* signal$/);
    await driver.waitForText('It’s working');
}

async function countLaps(driver, beltLength) {
    await driver.fill('Belt length', beltLength);
    await driver.press('Start counting');
    await controlSensor(driver, 1, 'playProfile', [{ durationSec: 6, speedMs: 2.5 }]);
    await driver.waitForText('Belt moving');
}

export const scenarios = [
    {
        name: 'editor',
        account: 'empty',
        async run(driver) {
            const { navigate, press, fill, capture } = driver;
            await navigate('TreadmillList');
            await capture('treadmill-list-empty');
            await press('Add a treadmill');
            await capture('treadmill-editor-new');
            await fill('Roller diameter', '5');
            await press('Save treadmill');
            await capture('treadmill-editor-errors');
            await press('Back');
            await press('Discard');

            await addTreadmills(driver, { garage: 'simulated-1', van: 'simulated-2' });
            await capture('treadmill-list');
            await navigate('TreadmillEditor', { treadmillId: 'garage' });
            await press('Circumference');
            await press('Inches');
            await capture('treadmill-editor', { height: 1060 });
        },
    },
    {
        name: 'picker',
        async run({ press, capture }) {
            await press(/^Treadmill/);
            await capture('treadmill-picker');
        },
    },
    {
        name: 'pairing',
        account: 'empty',
        async run(driver) {
            const { navigate, press, waitForText, capture } = driver;
            await addTreadmills(driver, { van: 'simulated-2' });
            await controlSensor(driver, 3, 'setReachable', false);
            await controlSensor(driver, 4, 'setReachable', false);
            await controlPhone(driver, 'setBluetoothStatus', 'denied');
            await navigate('SensorPairing', { treadmillId: 'garage' });
            await capture('pairing-bluetooth-denied');
            await controlPhone(driver, 'setBluetoothStatus', 'off');
            await capture('pairing-bluetooth-off');

            await controlPhone(driver, 'setBluetoothStatus', 'ready');
            await waitForText('Already paired');
            await capture('pairing-list');
            await connectFirstSensor(driver);
            await capture('pairing');
            await controlSensor(driver, 1, 'setBatteryPercent', 8);
            await capture('pairing-low-battery');

            await controlSensor(driver, 2, 'setCadenceMode', true);
            await press(/^Van mill 2/);
            await waitForText('This sensor is in cadence mode');
            await capture('pairing-cadence-mode');
        },
    },
    {
        name: 'location off',
        account: 'empty',
        async run(driver) {
            await addTreadmills(driver, {});
            await controlPhone(driver, 'setLocationAccess', 'off');
            await driver.navigate('SensorPairing', { treadmillId: 'garage' });
            await driver.capture('pairing-location-off');
        },
    },
    {
        name: 'calibration',
        account: 'empty',
        async run(driver) {
            const { navigate, press, fill, capture } = driver;
            await addTreadmills(driver, { garage: 'simulated-1' });
            await navigate('TreadmillEditor', { treadmillId: 'garage' });
            await press(/^Calibrate,/);
            await fill('Belt length', '3.00');
            await capture('calibration-setup');
            await countLaps(driver, '3.00');
            await capture('calibration-counting');
            await press('Done');
            await capture('calibration-result');

            await press('Count again');
            await countLaps(driver, '13');
            await press('Done');
            await capture('calibration-out-of-range');
        },
    },
    {
        name: 'small phone with large text',
        account: 'empty',
        width: 320,
        height: 640,
        textScale: 2,
        async run(driver) {
            const { navigate, press, capture } = driver;
            const treadmills = [{ ...TREADMILLS[0], nickname: LONG_NICKNAME }, TREADMILLS[1]];
            await addTreadmills(driver, { garage: 'simulated-1' }, treadmills);
            await navigate('TreadmillList');
            await capture('treadmill-list-large-text', { height: 800 });
            await navigate('TreadmillEditor', { treadmillId: 'garage' });
            await capture('treadmill-editor-large-text', { height: 1500 });
            await press(/^Change sensor/);
            await connectFirstSensor(driver);
            await capture('pairing-large-text');
            await press('Use this sensor');
            await driver.setSpeed('simulated-1', 0);
            await press(/^Calibrate,/);
            await countLaps(driver, '3');
            await press('Done');
            await capture('calibration-large-text', { height: 900 });
        },
    },
];
