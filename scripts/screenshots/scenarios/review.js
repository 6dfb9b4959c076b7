import { DEFAULT_THRESHOLDS } from '../../../functions/shared/schemas/dog.js';
import { summarizeSamples } from '../../../src/domain/session/summarizeSamples.js';

const SHORT_SAMPLES = Array.from({ length: 48 }, (_, index) => Math.round(1500 * (1 - 0.7 ** (index + 1))));
const LONG_NAME = 'Champion Silverbrook Midnight Serenade of the Northern Light';

const toSessionParams = ({ id, dogId, startedAt }) => ({ dogId, sessionId: id, startedAt });
const toSessionReference = ({ id, dogId, startedAt }) => ({ id, dogId, startedAt });
const findPlainSession = (dog) => dog.sessions.find((session) => !session.workout && session.runSec > 0);

function buildShortSession(dogId) {
    const endedAt = Date.now();
    return {
        id: `session-${dogId}`,
        dogId,
        startedAt: endedAt - SHORT_SAMPLES.length * 1000,
        endedAt,
        rollerDiameterMm: 50,
        ...DEFAULT_THRESHOLDS,
        ...summarizeSamples(SHORT_SAMPLES, DEFAULT_THRESHOLDS),
    };
}

function saveDog(evaluate, id, changes) {
    return evaluate(({ services }, dog) => services.store.saveRecord('dog', { id: dog.id }, dog.changes), {
        id,
        changes,
    });
}

async function touchChart(page, xRatio) {
    const readout = page.getByTestId('chart-readout').filter({ visible: true }).last();
    const { width, height } = await readout.boundingBox();
    await readout.hover({ position: { x: width * xRatio, y: height / 2 } });
    await page.mouse.down();
}

async function dragHandle({ page, findByLabel }, label, offsetX) {
    const { x, y, width, height } = await findByLabel(label).boundingBox();
    await page.mouse.move(x + width / 2, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + width / 2 + offsetX, y + height / 2, { steps: 10 });
    await page.mouse.up();
}

export const scenarios = [
    {
        name: 'train',
        async run({ page, seed, navigate, goBack, press, capture, waitForText, setOnline, evaluate }) {
            await waitForText('Recent sessions');
            await capture('train');
            await press('Progress');
            await waitForText('Personal bests');
            await capture('progress');
            await touchChart(page, 0.7);
            await capture('progress-readout');
            await page.mouse.up();
            await press('Share as image');
            await capture('progress-share');
            await press('Close');
            await navigate('WeeklyGoal', { dogId: seed.dogs.juno.id });
            await capture('weekly-goal');
            await goBack();

            await setOnline(false);
            await evaluate(
                ({ services }, session) => services.store.updateSessionNotes(session, 'Keen from the first step.'),
                toSessionReference(seed.dogs.juno.sessions[0]),
            );
            await navigate('History');
            await waitForText(/\d+ sessions/);
            await capture('history');
        },
    },
    {
        name: 'summary',
        async run(driver) {
            const { page, seed, navigate, press, fill, capture, waitForText } = driver;
            await navigate('SessionSummary', toSessionParams(findPlainSession(seed.dogs.juno)));
            await waitForText('Longest stretch');
            await capture('summary');
            await press('Correct this session, Wrong dog, start, end or roller size');
            await waitForText('Trim');
            await dragHandle(driver, 'Session start', 30);
            await dragHandle(driver, 'Session end', -45);
            await fill('Roller diameter', '55');
            await capture('correction-editor');
            await press('Save correction');
            await press('Cut and save');
            await waitForText('Corrected');
            await touchChart(page, 0.45);
            await capture('correction-result', { height: 1240 });
        },
    },
    {
        name: 'first-run',
        account: 'empty',
        async run({ userId, navigate, goBack, capture, waitForText, evaluate }) {
            const dogId = `dog-${userId}`;
            await waitForText('Get set up');
            await capture('train-setup');
            await saveDog(evaluate, dogId, { name: 'Juno' });
            await waitForText('Add Juno’s treadmill');
            await capture('train-no-treadmill');
            await navigate('Progress', { dogId });
            await waitForText('Nothing to chart yet');
            await capture('progress-empty');
            await navigate('History');
            await waitForText('No sessions yet');
            await capture('history-empty');
            await goBack();

            const session = buildShortSession(dogId);
            await evaluate(({ services }, fields) => services.store.saveSession(fields.session, fields.samples), {
                session,
                samples: SHORT_SAMPLES,
            });
            await waitForText('Personal bests');
            await capture('progress-one-session');
            await navigate('SessionSummary', toSessionParams(session));
            await waitForText('Add weight to see energy');
            await capture('summary-no-weight');
        },
    },
    {
        name: 'viewer',
        account: 'vet',
        async run({ seed, navigate, capture, waitForText, evaluate }) {
            await waitForText('View only');
            await capture('train-read-only');
            await navigate('Progress', { dogId: seed.dogs.juno.id });
            await waitForText('Personal bests');
            await capture('progress-read-only');
            await navigate('SessionSummary', toSessionParams(seed.dogs.juno.sessions[0]));
            await waitForText(/Recorded by/);
            await capture('summary-read-only-workout', { height: 1400 });
            await evaluate(({ services }) => {
                services.store.loadSessions = () => Promise.reject(new Error('Simulated read failure'));
            });
            await navigate('History');
            await waitForText('That didn’t load');
            await capture('history-error');
            await evaluate(({ services }) => {
                services.store.loadSessions = () => new Promise(() => {});
            });
            await navigate('Progress', { dogId: seed.dogs.bruno.id });
            await waitForText('Loading…');
            await capture('progress-loading');
        },
    },
    {
        name: 'large-text',
        width: 320,
        height: 568,
        textScale: 2,
        async run({ seed, navigate, capture, waitForText, evaluate }) {
            const { juno } = seed.dogs;
            await saveDog(evaluate, juno.id, { name: LONG_NAME });
            await capture('train-large-text', { height: 1300 });
            await navigate('Progress', { dogId: juno.id });
            await waitForText('Personal bests');
            await capture('progress-large-text', { height: 1100 });
            await navigate('History');
            await waitForText(/\d+ sessions/);
            await capture('history-large-text');
            await navigate('SessionSummary', toSessionParams(findPlainSession(juno)));
            await waitForText('Longest stretch');
            await capture('summary-large-text', { height: 1500 });
            await navigate('SessionCorrection', toSessionParams(findPlainSession(juno)));
            await waitForText('Trim');
            await capture('correction-large-text', { height: 1150 });
        },
    },
];
