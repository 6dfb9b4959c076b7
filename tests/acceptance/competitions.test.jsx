import { act, screen, waitFor } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getEntrantRowHeight } from '../../src/components/competitions/EntrantRow.jsx';
import {
    addCompetition,
    completeNextRun,
    listQueuedNames,
    listRankedNames,
    loadEvent,
} from '../support/competitionFixtures.js';
import { addDog, addTreadmill } from '../support/fixtures.js';
import { press, typeText, waitForRoute } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.jsx';

const getContext = (app) => ({ ...app.services, ...app });

/** Opens `routeName` of a competition in which the first entrants have already run at `speedsMs`. */
async function renderCompetition(routeName, { speedsMs = [], ...options } = {}) {
    const app = await renderApp({
        async setUp(context) {
            const fixtures = await addCompetition(context, options);
            for (const speedMs of speedsMs) {
                await completeNextRun({ ...context, ...fixtures }, speedMs);
            }
            return fixtures;
        },
    });
    await app.navigate(routeName, { competitionId: app.competitionId });
    return app;
}

async function startRun(app, buttonLabel, speedMs = 5) {
    app.sensor.setSpeed(0);
    await press(buttonLabel);
    await screen.findByRole('button', { name: 'Cancel this run' });
    await app.advanceClock(5000);
    await screen.findByText('Ready. Waiting for first step');
    app.sensor.setSpeed(speedMs);
}

async function expectQueue(app, expectedNames) {
    await waitFor(async () => expect(await listQueuedNames(getContext(app))).toEqual(expectedNames));
}

async function moveLockToAnotherPhone(app) {
    const { competitionId, services } = app;
    await act(async () => {
        await services.sync.waitForUpload('competition', competitionId);
        await services.callFunction('takeCompetitionLock', { competitionId, deviceId: 'another-phone' });
        await services.sync.downloadCompetition(competitionId);
    });
}

test('acceptance 10: each 60 s run stops by itself, the next entrant is shown, and the best runs are ranked', async () => {
    const app = await renderApp({ setUp: (context) => addTreadmill(context) });
    await press('Competitions', 'tab');
    await press('Create a competition');
    await typeText('Name', 'Winter Mill Sprint');
    await press('Create competition');
    await press('Add entrants');
    await press('Paste list');
    await typeText('Entry list', 'Juno\nBruno\nPip');
    await press('Check the list');
    await press('Enter 3 dogs');
    await waitForRoute(app, 'EntrantList');
    await press('Back');
    await press('Start the runs');

    for (const [name, speedMs, expectedText] of [
        ['Juno', 5, 'Up next: Bruno'],
        ['Bruno', 7, 'Up next: Pip'],
        ['Pip', 6, 'Nobody else is waiting'],
    ]) {
        await startRun(app, `Start ${name}`, speedMs);
        await app.advanceClock(59_500);
        expect(screen.getByText('0:01')).toBeOnTheScreen();
        await app.advanceClock(3000);
        expect(await screen.findByRole('button', { name: `Run ${name} again` })).toBeOnTheScreen();
        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
    await press('Run Pip again');
    await startRun(app, 'Start Pip', 4);
    await app.advanceClock(63_000);
    await screen.findByText(/An earlier run counts/);
    await press('Leaderboard');

    expect(await screen.findByRole('button', { name: /^1st place, Bruno, 4[12]\d\.\d m/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^2nd place, Pip, 3[56]\d\.\d m/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^3rd place, Juno, (29|30)\d\.\d m/ })).toBeOnTheScreen();
    const { competitionId } = app.navigationRef.getCurrentRoute().params;
    const runs = await app.services.store.loadRecords('run', competitionId);
    expect(runs.map((run) => run.activeSec)).toEqual([60, 60, 60, 60]);
});

describe('entrants', () => {
    test('shows a pasted list for confirmation before it enters every dog once', async () => {
        const app = await renderCompetition('EntrantImport', { entries: [] });
        await app.adapters.clipboard.copy('Max, Large\r\n\r\nZoë\r\n\r\nMax; Small\r\n');
        await press('Paste from the clipboard');
        await press('Check the list');
        expect(await screen.findByText('Max #3')).toBeOnTheScreen();
        await expectQueue(app, []);

        await press('Enter 3 dogs');

        await expectQueue(app, ['Max #1', 'Zoë', 'Max #3']);
    });

    test("enters a linked dog under the dog's name", async () => {
        const app = await renderCompetition('EntrantEditor', { entries: [] });
        const dog = await act(() => addDog(getContext(app), { name: 'Scout' }));
        await press('Linked dog, None');
        await press('Scout', 'radio');

        await press('Add to the queue');

        await waitFor(async () =>
            expect((await loadEvent(getContext(app))).entrants).toMatchObject([
                { name: 'Scout', className: null, dogId: dog.id },
            ]),
        );
    });

    test('reorders the queue by dragging', async () => {
        const app = await renderCompetition('EntrantList');
        await screen.findByText('Pip');
        const rowHeight = getEntrantRowHeight(PixelRatio.getFontScale());

        await act(async () =>
            fireGestureHandler(getByGestureTestId('reorder'), [
                { state: State.BEGAN, y: 10 },
                { state: State.ACTIVE, y: 10 },
                { state: State.ACTIVE, y: 10 + 2 * rowHeight },
                { state: State.END, y: 10 + 2 * rowHeight },
            ]),
        );

        await expectQueue(app, ['Bruno', 'Pip', 'Juno']);
    });

    test('reorders the queue without dragging', async () => {
        const app = await renderCompetition('EntrantList');
        await press('3, Pip');

        await press('Move up');

        await expectQueue(app, ['Juno', 'Pip', 'Bruno']);
    });

    test('skips the next entrant', async () => {
        const app = await renderCompetition('CompetitionRun');

        await press('Skip Juno');

        await expectQueue(app, ['Bruno', 'Pip', 'Juno']);
    });

    test('withdraws the next entrant', async () => {
        const app = await renderCompetition('CompetitionRun');
        await press('Withdraw Juno');

        await press('Withdraw');

        await expectQueue(app, ['Bruno', 'Pip']);
    });
});

describe('runs', () => {
    test('tells the organizer to hold the dog while the belt coasts', async () => {
        const app = await renderCompetition('CompetitionRun', { speedsMs: [5] });

        await press('Start Bruno');
        await screen.findByRole('button', { name: 'Cancel this run' });
        await app.advanceClock(4000);

        expect(screen.getByText('Waiting for the belt to stop')).toBeOnTheScreen();
    });

    test('does not cancel a waiting run without a confirmation', async () => {
        const app = await renderCompetition('CompetitionRun');
        await press('Start Juno');

        await press('Cancel this run');

        expect(await screen.findByText('Cancel this run?')).toBeOnTheScreen();
        expect(app.services.recording.getSnapshot().timedRunIds).toHaveLength(1);
    });

    test('saves nothing of a cancelled run', async () => {
        const app = await renderCompetition('CompetitionRun');
        await startRun(app, 'Start Juno');
        await app.advanceClock(20_000);
        await press('Cancel this run');

        await press('Cancel run');

        await screen.findByRole('button', { name: 'Start Juno' });
        expect((await loadEvent(getContext(app))).runs).toEqual([]);
    });

    test('plays a haptic when the time is up', async () => {
        const app = await renderCompetition('CompetitionRun');
        await startRun(app, 'Start Juno');
        await app.advanceClock(58_000);
        const playedCount = app.adapters.haptics.playedPatterns.length;

        await app.advanceClock(5000);

        expect(app.adapters.haptics.playedPatterns.length).toBeGreaterThan(playedCount);
    });

    test('offers a run that a kill interrupted as a re-run', async () => {
        const killedApp = await renderCompetition('CompetitionRun');
        await startRun(killedApp, 'Start Juno');
        await killedApp.advanceClock(30_000);
        const app = await killedApp.restart();
        await app.navigate('CompetitionRun', { competitionId: app.competitionId });

        await startRun(app, 'Re-run Juno');
        await app.advanceClock(63_000);

        await screen.findByText('1st place');
        expect((await loadEvent(getContext(app))).runs).toMatchObject([{ activeSec: 60 }]);
    });

    test('ranks the measured part when the organizer keeps a run whose sensor did not return', async () => {
        const app = await renderCompetition('CompetitionRun');
        await startRun(app, 'Start Juno');
        await app.advanceClock(40_000);
        await act(async () => app.sensor.setReachable(false));
        await app.advanceClock(40_000);

        await press('Keep the measured part');

        await screen.findByText('1st place');
        expect((await loadEvent(getContext(app))).runs).toMatchObject([
            { activeSec: expect.closeTo(40, -0.7), distanceM: expect.closeTo(200, -1.3) },
        ]);
    });

    test('keeps a result that could not be stored, and saves it on retry', async () => {
        const app = await renderCompetition('CompetitionRun');
        await startRun(app, 'Start Juno');
        app.adapters.storage.setFailingWrites(true);
        await app.advanceClock(63_000);
        await screen.findByText('Juno’s run isn’t saved yet');
        app.adapters.storage.setFailingWrites(false);

        await press('Try again');

        expect(await screen.findByText('1st place')).toBeOnTheScreen();
    });

    test('voids a run only with a reason', async () => {
        const app = await renderCompetition('CompetitionRun', { speedsMs: [5, 7] });
        await press('Void this run');
        await press('Void run');
        await screen.findByText('Enter a reason.');

        await typeText('Reason', 'Handler pushed the belt');
        await press('Void run');

        await screen.findByText('Voided');
        expect(await listRankedNames(getContext(app))).toEqual(['Juno']);
    });
});

describe('competition', () => {
    test('selects the first treadmill when it is added while the editor is open', async () => {
        const app = await renderApp();
        await app.navigate('CompetitionEditor');
        await screen.findByRole('button', { name: 'Treadmill, Choose a treadmill' });

        await act(() => addTreadmill(getContext(app)));

        expect(await screen.findByRole('button', { name: 'Treadmill, Garage slatmill' })).toBeOnTheScreen();
    });

    test('asks before a running competition takes another roller diameter', async () => {
        const app = await renderCompetition('CompetitionEditor', { speedsMs: [5] });
        await act(() => addTreadmill(getContext(app), { nickname: 'Spare mill', rollerDiameterMm: 60 }));
        await press('Treadmill, Garage slatmill');

        await press(/^Spare mill/, 'radio');

        expect(await screen.findByText(/Later runs are measured with 60 mm/)).toBeOnTheScreen();
    });

    test('refuses a run time above 30 minutes', async () => {
        await renderCompetition('CompetitionEditor');
        await typeText('Time per run', '1801');

        await press('Save');

        expect(await screen.findByText('Enter a number from 10 to 1800.')).toBeOnTheScreen();
    });

    test('shares the leaderboard as a PDF', async () => {
        const app = await renderCompetition('Leaderboard', { speedsMs: [5] });

        await press('Share PDF');

        expect(app.adapters.files.outputs).toMatchObject([
            { action: 'sharePdf', fileName: 'Trotwell-Winter-Mill-Sprint-results-2027-01-09.pdf' },
        ]);
    });

    test('reopens a finished competition', async () => {
        await renderCompetition('Competition', { speedsMs: [5] });
        await press(/^Finish competition/);
        await press('Finish');
        await screen.findByText(/final results/);
        await press('Back');

        await press(/^Reopen competition/);

        expect(await screen.findByRole('button', { name: 'Continue the runs' })).toBeOnTheScreen();
    });

    test('deletes a competition', async () => {
        await renderCompetition('Competition');
        await press('Delete competition');

        await press('Delete');

        expect(await screen.findByText('Run your first competition')).toBeOnTheScreen();
    });
});

describe('another phone', () => {
    test('makes the old phone read-only and says why', async () => {
        const app = await renderCompetition('CompetitionRun');

        await moveLockToAnotherPhone(app);

        expect(await screen.findByText(/Another phone on your account took over/)).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Start Juno' })).toBeNull();
    });

    test('takes the lock back through the account link, after a warning', async () => {
        const app = await renderCompetition('Competition');
        await moveLockToAnotherPhone(app);
        await act(async () => app.adapters.links.emitUrl(`trotwell://competitions/${app.competitionId}/continue`));
        await press('Continue on this phone');
        await screen.findByText(/Runs that it hasn’t uploaded yet will arrive later/);

        await press('Take over');

        expect(await screen.findByRole('button', { name: 'Start the runs' })).toBeOnTheScreen();
    });

    test("asks a co-organizer who enters the code to pair that phone's sensor", async () => {
        const organizerApp = await renderCompetition('CompetitionHandoff');
        await press('Get a continue code');
        await press('Copy code');
        const code = await organizerApp.adapters.clipboard.read();
        await organizerApp.close();
        const app = await renderApp();
        await app.navigate('ContinueCode');
        await typeText('Continue code', code.toLowerCase());
        await press('Continue on this phone');
        await press('Take over');
        await press('Start the runs');

        await press('Pair the sensor with this phone');

        await waitForRoute(app, 'SensorPairing');
        expect(app.navigationRef.getCurrentRoute().params).toMatchObject({
            rollerDiameterMm: 50,
            sensorName: 'SPD-20417',
        });
    });
});
