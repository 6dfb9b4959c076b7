import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { addDog, addSession } from '../support/fixtures.js';
import { press, queryButton, typeText, waitForRoute } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.jsx';
import { buildSteadySession, renderSharedTraining, renderTraining, toMillis } from '../support/renderTraining.js';
import { listRegularSessions, storeDogHistory } from '../support/sessionHistory.js';

const TODAY_SESSION = buildSteadySession('2025-08-27T07:00');
const LAST_WEEK_SESSION = buildSteadySession('2025-08-20T07:00', 2400);

const loadDog = async (app) => (await app.services.store.loadRecords('dog')).find(({ id }) => id === app.dog.id);
const addPip = async (context) => ({ pip: await addDog(context, { name: 'Pip' }) });

async function expectLabel(label) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
}

async function expectText(text) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
}

async function touchChart(x) {
    const readout = await screen.findByTestId('chart-readout');
    await act(async () => fireEvent(readout, 'responderGrant', { nativeEvent: { locationX: x, pageX: x } }));
    await act(async () => fireEvent(readout, 'responderRelease'));
}

async function openSummary({ sessions = [TODAY_SESSION], params, ...options } = {}) {
    const app = await renderTraining({ sessions, ...options });
    await app.openSession(app.sessions[0], params);
    await screen.findByText('Longest stretch');
    return app;
}

async function openScreen(routeName, options) {
    const app = await renderTraining(options);
    await app.navigate(routeName, { dogId: app.dog.id });
    return app;
}

describe('Train', () => {
    test('Start opens a live session', async () => {
        const app = await renderTraining();

        await press('Start session');

        await waitForRoute(app, 'LiveSession');
    });

    test('shows the week against the goal', async () => {
        await renderTraining({ dogFields: { weeklyGoalM: 2000 }, sessions: [TODAY_SESSION, LAST_WEEK_SESSION] });

        await expectLabel('1.5 of 2 km');
        await expectLabel('75% of the weekly goal');
        await expectLabel('Distance by day: Wed 1.5 km');
        await expectText('1-week streak');
    });

    test('shows the new week when the app returns on Monday', async () => {
        const app = await renderTraining({ sessions: [TODAY_SESSION] });
        await expectLabel('Distance by day: Wed 1.5 km');

        await act(async () => {
            app.adapters.appState.setActive(false);
            app.adapters.clock.jump(toMillis('2025-09-01T00:00') - app.adapters.clock.now());
            app.adapters.appState.setActive(true);
        });

        await expectText('No runs yet this week');
    });

    test('keeps the picked dog across a restart', async () => {
        const app = await renderTraining({ setUp: addPip });
        await press('Dog: Juno');
        await press('Pip', 'radio');
        await expectLabel('Dog: Pip');

        await app.restart();

        await expectLabel('Dog: Pip');
    });

    test('prompts for a treadmill once there is a dog', async () => {
        await renderApp({ setUp: addDog });

        await expectText('Add Juno’s treadmill');
        expect(queryButton('Start session')).toBeNull();
    });

    test('removes the checklist when its last step is done', async () => {
        const app = await renderTraining({ dogFields: { weeklyGoalM: 2000 } });

        await press('Choose units, not done');
        await press('Use these units');

        await waitForRoute(app, 'Train');
        expect(screen.queryByText('Get set up')).toBeNull();
    });

    test('offers a viewer no Start', async () => {
        await renderSharedTraining({ terms: { role: 'viewer' }, sessions: [TODAY_SESSION] });

        await expectText('View only');
        expect(queryButton('Start session')).toBeNull();
    });
});

describe('Summary', () => {
    test('acceptance 6: energy is hidden behind Add weight until a weight of 20 kg is added', async () => {
        await openSummary({ sessions: [LAST_WEEK_SESSION] });
        await screen.findByRole('button', { name: 'Add weight to see energy' });
        expect(screen.queryByText('kcal')).toBeNull();

        await press('Add weight to see energy');
        await typeText('Weight', '20');
        await press('Save weight');

        await expectLabel('Energy estimate: ≈48 kcal');
        expect(queryButton('Add weight to see energy')).toBeNull();
    });

    test('shows the dog, the day, the app name, the paragraph and every figure', async () => {
        await openSummary();

        await expectText(/^Wednesday,? 27 August, 7:00$/);
        await expectText('Trotwell');
        await expectText('Juno trotted for 10 minutes without stopping.');
        for (const label of [
            'Distance: 1.50 km',
            'Time: 10:00',
            'Top speed: 9.0 km/h',
            'Average: 9.0 km/h',
            'Best 60 s: 9.0 km/h',
            'Longest stretch: 10:00',
            'Stops: 0',
            'Speed over 10 min: top 9.0 km/h, average 9.0 km/h',
        ]) {
            await expectLabel(label);
        }
    });

    test('shows the speed at the touched position of the chart', async () => {
        await openSummary({ sessions: [{ ...TODAY_SESSION, samples: [1000, 1000, 5000] }] });

        await touchChart(0);

        await expectText('3.6 km/h');
        await expectText('Walking at 0:00');
    });

    test('announces a new best, with a haptic, when the session has just finished', async () => {
        const app = await openSummary({
            sessions: [{ ...TODAY_SESSION, samples: Array(900).fill(1000) }, LAST_WEEK_SESSION],
            params: { isJustFinished: true },
        });

        await expectText('New best: longest session');
        await waitFor(() => expect(app.adapters.haptics.playedPatterns).toEqual(['success']));
    });

    test('announces no best to a member from whom earlier sessions are hidden', async () => {
        const terms = { role: 'viewer', hideBefore: '2025-08-18', hideBeforeAt: toMillis('2025-08-18T00:00') };
        const longestVisible = { ...TODAY_SESSION, samples: Array(900).fill(1000) };
        const app = await renderSharedTraining({ terms, sessions: [longestVisible, LAST_WEEK_SESSION] });

        await app.openSession(app.sessions[0]);

        await expectText('Longest stretch');
        await act(() => app.loadSessions());
        expect(screen.queryByText(/^New best/)).toBeNull();
    });

    test('saves a note', async () => {
        const app = await openSummary();

        await press('Add a note');
        await typeText('Note', ' Keen today ');
        await press('Save note');

        await screen.findByRole('button', { name: 'Edit note' });
        expect((await app.loadSessions())[0].notes).toBe('Keen today');
    });

    test('keeps the typed note when its save fails', async () => {
        const app = await openSummary();
        await press('Add a note');
        await typeText('Note', 'Keen today');
        app.adapters.storage.setFailingWrites(true);

        await press('Save note');

        await expectText(/couldn’t save/);
        expect(screen.getByDisplayValue('Keen today')).toBeOnTheScreen();
    });

    test('keeps the session when Delete is cancelled', async () => {
        const app = await openSummary();

        await press('Delete session');
        await press('Cancel');

        expect(await app.loadSessions()).toHaveLength(1);
    });

    test('exports the samples as CSV', async () => {
        const app = await openSummary();

        await press(/^Export as CSV/);

        await waitFor(() =>
            expect(app.adapters.files.outputs[0]?.fileName).toBe('Trotwell-Juno-session-2025-08-27.csv'),
        );
    });

    test('is shared as an image', async () => {
        const app = await openSummary();

        await press('Share as image');
        await press('Share image');

        await waitFor(() => expect(app.adapters.files.outputs[0]?.action).toBe('shareImage'));
    });

    test.each([
        ['coowner', ['Add a note', 'Add weight to see energy', 'Delete session']],
        ['trainer', []],
        ['viewer', []],
    ])('offers a %s %j on the owner’s session', async (role, expectedNames) => {
        const app = await renderSharedTraining({ terms: { role }, sessions: [TODAY_SESSION] });

        await app.openSession(app.sessions[0]);

        await expectText('Recorded by owner@example.com');
        const names = ['Add a note', 'Add weight to see energy', 'Delete session', /^Correct this session/];
        await waitFor(() => expect(names.filter(queryButton)).toEqual(expectedNames));
    });
});

describe('History', () => {
    const addPipWithSession = async (context) => {
        const { pip } = await addPip(context);
        await addSession(context, pip, buildSteadySession('2025-08-27T09:00', 600));
    };

    test('totals each day over all dogs', async () => {
        await renderTraining({ sessions: [TODAY_SESSION, LAST_WEEK_SESSION], setUp: addPipWithSession });

        await press('History');

        await expectLabel('Day total: 2.10 km');
        await expectLabel('Day total: 2.40 km');
    });

    test('filters by dog', async () => {
        await renderTraining({ sessions: [TODAY_SESSION], setUp: addPipWithSession });
        await press('History');

        await press('Pip', 'radio');

        await expectLabel('Day total: 0.60 km');
        expect(queryButton(/^Juno, 1.50 km/)).toBeNull();
    });

    test('opens a session’s Summary', async () => {
        await openScreen('History', { sessions: [TODAY_SESSION] });

        await press('Juno, 1.50 km, 7:00, 10 min, Not synced');

        await expectLabel('Distance: 1.50 km');
    });

    // Without a layout every row fits, so FlashList reports the end of the list after each page.
    test('loads older months each time the end of the list is reached', async () => {
        const sessionFields = listRegularSessions({ count: 100, latestMillis: TODAY_SESSION.startedAt });
        await renderTraining({ setUp: ({ store }) => storeDogHistory(store, { name: 'Pip' }, sessionFields) });

        await press('History');

        const countSessions = () => screen.UNSAFE_getByType(FlashList).props.data.filter((item) => item.session).length;
        await waitFor(() => expect(countSessions()).toBe(100));
    });

    test('offers a retry when the sessions cannot be read', async () => {
        const app = await renderTraining({ sessions: [TODAY_SESSION] });
        await expectLabel('Distance by day: Wed 1.5 km');
        app.adapters.storage.setFailingReads(true);
        await press('History');
        await expectText('That didn’t load');
        app.adapters.storage.setFailingReads(false);

        await press('Try again');

        await expectLabel('Day total: 1.50 km');
    });
});

describe('Progress', () => {
    const sessions = [TODAY_SESSION, LAST_WEEK_SESSION];

    test('acceptance 12: in miles, the weekly chart and the goal show miles and stored values are unchanged', async () => {
        const app = await openScreen('Progress', { dogFields: { weeklyGoalM: 10_000 }, sessions });
        await expectLabel(/18 Aug 2.4 km, 25 Aug 1.5 km. Goal 10 km$/);
        const storedBefore = [await loadDog(app), await app.loadSessions()];

        await app.navigate('Units');
        await press('Miles', 'radio');
        await press('Use these units');

        await expectLabel(/18 Aug 1.5 mi, 25 Aug 0.9 mi. Goal 6.21 mi$/);
        await expectText('mi per week');
        await expectLabel('Weekly goal, 6.21 mi');
        expect([await loadDog(app), await app.loadSessions()]).toEqual(storedBefore);
    });

    test('shows the touched week’s distance', async () => {
        await openScreen('Progress', { sessions });

        await touchChart(10_000);

        await expectText('25 Aug – 31 Aug');
    });

    test('recomputes a best when its session is deleted', async () => {
        await openScreen('Progress', { sessions });

        await press('Longest distance: 2.40 km, 20 Aug');
        await press('Delete session');
        await press('Delete');

        await expectLabel('Longest distance: 1.50 km, Today');
    });

    test('opens the biggest week in History', async () => {
        await openScreen('Progress', { sessions });

        await press('Biggest week: 2.4 km, 18 Aug');

        await expectText('Juno · 18 Aug – 24 Aug · 1 session');
    });

    test('has an empty state without sessions', async () => {
        await openScreen('Progress');

        await expectText('Nothing to chart yet');
    });

    test('offers a trainer no goal editor', async () => {
        const app = await renderSharedTraining({ terms: { role: 'trainer' }, sessions });

        await app.navigate('Progress', { dogId: app.dog.id });

        await expectText('Weekly goal');
        expect(queryButton(/^Weekly goal/)).toBeNull();
    });
});

describe('weekly goal', () => {
    const dogFields = { weeklyGoalM: 2000, weeklyGoalHistory: [{ weekStartDate: '2025-08-04', goalM: 2000 }] };

    test('raising it keeps the streak', async () => {
        await openScreen('WeeklyGoal', { dogFields, sessions: [LAST_WEEK_SESSION] });

        await typeText('Distance per week', '12,5');
        await press('Save goal');

        await expectLabel('0.0 of 12.5 km');
        await expectText('1-week streak');
    });

    test('an ambiguous number gets an inline message and is not saved', async () => {
        const app = await openScreen('WeeklyGoal', { dogFields });

        await typeText('Distance per week', '1,200');
        await press('Save goal');

        await expectText(/1200/);
        expect((await loadDog(app)).weeklyGoalM).toBe(2000);
    });

    test('saving it untouched does not alter it', async () => {
        const app = await openScreen('WeeklyGoal', { dogFields: { weeklyGoalM: 8047 } });

        await press('Save goal');

        await waitForRoute(app, 'Train');
        expect((await loadDog(app)).weeklyGoalM).toBe(8047);
    });

    test('is removed after a confirmation', async () => {
        await openScreen('WeeklyGoal', { dogFields });

        await press('Remove goal');
        await press('Remove');

        await expectLabel('No weekly goal');
    });
});

describe('correction', () => {
    async function openCorrection(options) {
        const app = await openSummary(options);
        await press(/^Correct this session/);
        await screen.findByText('Trim');
        return app;
    }

    test('replaces the session with a rescaled one that is marked as corrected', async () => {
        const app = await openCorrection();

        await typeText('Roller diameter', '60');
        await press('Save correction');

        await expectText('Corrected');
        expect(await app.loadSessions()).toMatchObject([{ distanceM: 1800, correctedFromId: app.sessions[0].id }]);
    });

    test('moves the session to another dog', async () => {
        const app = await openCorrection({ setUp: addPip });

        await press('Dog, Juno');
        await press('Pip', 'radio');
        await press('Save correction');

        await expectText('Pip trotted for 10 minutes without stopping.');
        expect(await app.loadSessions()).toEqual([]);
    });

    test('trims both ends after a confirmation', async () => {
        const app = await openCorrection();

        await press('Start later');
        await press('End earlier');
        await press('Save correction');
        await press('Cut and save');

        await expectText('Corrected');
        expect((await app.loadSessions())[0].activeSec).toBe(590);
    });

    test('stops a dragged handle 10 s before the other one', async () => {
        await openCorrection();

        await act(async () =>
            fireGestureHandler(getByGestureTestId('trim-start'), [
                { translationX: 0 },
                { translationX: 1 },
                { translationX: 5000 },
            ]),
        );

        await expectLabel('Time: 0:10');
    });

    test('asks before dropping an unsaved correction', async () => {
        await openCorrection();
        await press('Start later');

        await press('Back');

        await expectText('Discard your changes?');
    });

    test('is not offered for a competition run', async () => {
        await openSummary({ sessions: [{ ...TODAY_SESSION, competitionRunId: 'run-1' }] });

        await expectText('Competition run');
        expect(queryButton(/^Correct this session/)).toBeNull();
    });
});
