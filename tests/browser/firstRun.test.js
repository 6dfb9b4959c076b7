import { DEMO_SENSORS } from '../../dev/simulator/demoSensors.js';
import { createDriver } from '../support/browser/createDriver.js';
import { closePreview, launchBrowser, openPreview } from '../support/browser/openPreview.js';
import { createUniqueEmail, TEST_PASSWORD } from '../support/emulators.js';

const FLOW_TIMEOUT_MILLIS = 300_000;
const [SENSOR] = DEMO_SENSORS;
const TEN_REVOLUTIONS_PER_SEC_MS = 10 * Math.PI * 0.05;

let browser;

beforeAll(async () => {
    browser = await launchBrowser();
});

afterAll(() => browser.close());

async function signUp({ fill, press }) {
    await fill('Email', createUniqueEmail());
    await fill('Password', TEST_PASSWORD);
    await fill('Confirm password', TEST_PASSWORD);
    await press('Create account');
}

async function addDog({ fill, press }) {
    await press('Add a dog, not done');
    await fill('Name', 'Juno');
    await press('Save dog');
}

async function addTreadmill({ fill, press }) {
    await press('Add a treadmill, not done');
    await fill('Nickname', 'Garage slatmill');
    await fill('Roller diameter', '50');
    await press(/^Pair a sensor/);
    await press(new RegExp(`^${SENSOR.name}`));
    await press('Use this sensor');
    await press('Save treadmill');
}

async function recordWalk({ advanceClock, press, setSpeed, waitForText }) {
    await press('Start session');
    await waitForText('Waiting for first step');
    await setSpeed(SENSOR.id, TEN_REVOLUTIONS_PER_SEC_MS);
    await waitForText('5.65');
    await advanceClock(600);
    await press('Stop');
    await press('Finish');
    await waitForText('Finish this session?');
    await press('Finish');
}

test(
    'a new user signs up, records a run, and finds its summary after a restart',
    async () => {
        const { page, consoleProblems } = await openPreview(browser);
        const driver = createDriver(page);

        await signUp(driver);
        await addDog(driver);
        await addTreadmill(driver);
        await recordWalk(driver);
        const paragraph = await driver.findByText(/^Juno walked/).textContent();

        await driver.restartApp();
        await driver.press(/^(Today|Yesterday), /);

        expect(paragraph).toMatch(/1\d minutes/);
        expect(await driver.findByText(/^Juno walked/).textContent()).toBe(paragraph);
        expect(consoleProblems).toEqual([]);
        await closePreview(page);
    },
    FLOW_TIMEOUT_MILLIS,
);
