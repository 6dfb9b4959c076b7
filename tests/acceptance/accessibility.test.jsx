import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { Pressable, Text, TextInput, View } from 'react-native';

import { createFakeNetwork } from '../../dev/fakes/createFakeNetwork.js';
import { stackRoutes } from '../../src/navigation/stackRoutes.js';
import { tabRoutes } from '../../src/navigation/tabRoutes.js';
import { toCalendarDate } from '../../src/utils/calendarDate.js';
import { addCompetition, completeNextRun, loadEvent } from '../support/competitionFixtures.js';
import { findAccessibilityFaults, findControls } from '../support/findAccessibilityFaults.js';
import { addDog, addSession, addTreadmill } from '../support/fixtures.js';
import { press, waitForRoute } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.jsx';

const getDogParams = ({ dog }) => ({ dogId: dog.id });
const getSessionParams = ({ dog, session }) => ({ dogId: dog.id, sessionId: session.id, startedAt: session.startedAt });
const getTreadmillParams = ({ treadmill }) => ({ treadmillId: treadmill.id });
const getCompetitionParams = ({ competitionId }) => ({ competitionId });
const getEntrantParams = ({ competitionId, entrantId }) => ({ competitionId, entrantId });

// A visit is [routeName, getParams, ...buttons], where each button opens a sheet, a dialog or a later step.
const VISITS_BY_AREA = {
    tabs: [
        ['Train', null, /^Dog:/],
        ['Train', null, /^Treadmill:/],
        ['Train', null, 'Start a workout'],
        ['Dogs'],
        ['Competitions'],
        ['Account', null, 'Sign out'],
    ],
    review: [
        ['SessionSummary', getSessionParams],
        ['SessionCorrection', getSessionParams],
        ['History'],
        ['Progress', getDogParams],
        ['WeeklyGoal', getDogParams],
    ],
    setup: [
        ['TreadmillList'],
        ['TreadmillEditor', getTreadmillParams, 'Delete treadmill'],
        ['SensorPairing', getTreadmillParams],
        ['BeltCalibration', ({ sensor }) => ({ sensorId: sensor.id })],
        ['WorkoutList', getDogParams],
        ['WorkoutEditor', () => ({ templateId: 'intervals' }), 'Run 30 s'],
        ['CueSettings'],
        ['BackgroundPermission'],
    ],
    dogs: [
        ['DogProfile', getDogParams],
        ['DogEditor', getDogParams, 'Add a photo', 'Choose a photo'],
        ['DogReport', getDogParams],
        ['WeightList', getDogParams],
        ['WeightEditor', getDogParams],
    ],
    competitions: [
        ['Competition', getCompetitionParams],
        ['CompetitionEditor', getCompetitionParams],
        ['EntrantList', getCompetitionParams, /^\d+, Bruno/],
        ['EntrantEditor', getEntrantParams],
        ['EntrantImport', getCompetitionParams],
        ['Leaderboard', getCompetitionParams],
        ['EntrantRuns', getEntrantParams, 'Void run 1'],
        ['CompetitionHandoff', getCompetitionParams],
        ['ContinueCode'],
        ['ContinueLink', getCompetitionParams],
        ['CompetitionRun', getCompetitionParams, 'Start Bruno'],
    ],
    account: [['SyncStatus'], ['Units'], ['DeleteAccount'], ['UpdateRequired']],
};
const LIVE_VISITS = [['Train'], ['LiveOverview'], ['LiveSession', null, 'Stop', 'Finish']];
const SHARING_VISITS = [
    ['Sharing', getDogParams, /vet@example\.com/],
    ['ShareEditor', getDogParams],
    ['Handover', getDogParams, 'Get a code'],
    ['ClaimDog'],
];

async function addHistory(context) {
    const { store, adapters } = context;
    const dog = await addDog(context, { breed: 'Border Collie', weeklyGoalM: 8000 });
    const sessions = [];
    for (const daysAgo of [1, 2, 9]) {
        const startedAt = adapters.clock.now() - daysAgo * millisecondsInDay;
        const weight = { date: toCalendarDate(startedAt), kg: 18 + daysAgo / 10 };
        sessions.push(await addSession(context, dog, { startedAt }));
        await store.saveRecord('weightEntry', { id: adapters.createId(), parentId: dog.id }, weight);
    }
    await store.preferences.update({ selectedDogId: dog.id });
    return { dog, session: sessions[0] };
}

/** A dog with a history, a paired treadmill, and a competition in which the first entrant has run. */
async function addAccountData(context) {
    const fixtures = { ...(await addHistory(context)), ...(await addCompetition(context)) };
    await completeNextRun({ ...context, ...fixtures }, 5);
    fixtures.sensor.setSpeed(0);
    const { runs } = await loadEvent({ ...context, ...fixtures });
    return { ...fixtures, entrantId: runs[0].entrantId };
}

function renderOfflineApp(setUp) {
    return renderApp({ setUp, adapters: { network: createFakeNetwork({ isOnline: false }) } });
}

async function inspectScreen(app, title) {
    await waitFor(() => expect(screen.queryByText('Loading…')).toBeNull());
    await app.advanceClock(1000);

    // A crashed screen would pass, with only the controls of its fallback.
    expect(app.adapters.crashReporter.reportedErrors).toEqual([]);
    expect(findControls(screen.root)).not.toHaveLength(0);
    return findAccessibilityFaults(screen.root).map((fault) => `${title}: ${fault}`);
}

function getRootState(name, params) {
    const isTab = tabRoutes.some((route) => route.name === name);
    return { routes: isTab ? [{ name: 'Tabs', params: { screen: name } }] : [{ name: 'Tabs' }, { name, params }] };
}

/** An open sheet or dialog hides every screen from accessibility, so the next visit would inspect nothing else. */
async function dismissOverlays() {
    const findOverlays = () =>
        screen.root.findAll(({ type, props }) => type === 'View' && Boolean(props.onAccessibilityEscape));

    await act(async () => findOverlays().forEach((overlay) => fireEvent(overlay, 'accessibilityEscape')));
    expect(findOverlays()).toHaveLength(0);
}

async function collectFaults(app, visits) {
    const faults = [];
    for (const [name, getParams, ...buttons] of visits) {
        await act(async () => app.navigationRef.resetRoot(getRootState(name, getParams?.(app))));
        await waitForRoute(app, name);
        faults.push(...(await inspectScreen(app, name)));
        for (const button of buttons) {
            await press(button);
            faults.push(...(await inspectScreen(app, `${name} after ${button}`)));
        }
        await dismissOverlays();
    }
    return faults;
}

test('visits every registered route and tab', () => {
    const visits = [...Object.values(VISITS_BY_AREA).flat(), ...LIVE_VISITS, ...SHARING_VISITS];

    expect(new Set(visits.map(([name]) => name))).toEqual(
        new Set([...tabRoutes, ...stackRoutes].map(({ name }) => name)),
    );
});

test('reports a control without a role or label, or out of reach', () => {
    render(
        <View>
            <Pressable onPress={jest.fn()}>
                <Text>Bare</Text>
            </Pressable>
            <TextInput />
            <View accessible>
                <Pressable role="button" aria-label="Nested" onPress={jest.fn()} />
            </View>
        </View>,
    );

    expect(findAccessibilityFaults(screen.root)).toEqual([
        'View "Bare" has no role',
        'View "Bare" has no label',
        'TextInput "" has no label',
        'View "Nested" is inside another accessible element',
    ]);
});

describe('every control has a role and a label', () => {
    test.each(Object.entries(VISITS_BY_AREA))('in %s', async (_area, visits) => {
        const app = await renderOfflineApp(addAccountData);

        expect(await collectFaults(app, visits)).toEqual([]);
    });

    test('on the tabs of a new account', async () => {
        const app = await renderOfflineApp();

        expect(
            await collectFaults(
                app,
                tabRoutes.map(({ name }) => [name]),
            ),
        ).toEqual([]);
    });

    test('while two sessions are live', async () => {
        const app = await renderOfflineApp(async (context) => {
            for (const name of ['Juno', 'Bruno']) {
                const { treadmill, sensor } = await addTreadmill(context, { nickname: `${name}’s mill` });
                context.recording.startSession({ dog: await addDog(context, { name }), treadmill });
                sensor.setSpeed(2.5);
            }
        });
        await app.advanceClock(30_000);

        expect(await collectFaults(app, LIVE_VISITS)).toEqual([]);
    });

    test('in sharing', async () => {
        const app = await renderApp({
            async setUp(context) {
                const dog = await addDog(context);
                await context.sync.waitForUpload('dog', dog.id);
                await context.callFunction('inviteByEmail', {
                    dogId: dog.id,
                    email: 'vet@example.com',
                    role: 'viewer',
                    expiresOn: null,
                    hideBefore: null,
                    timeZone: 'UTC',
                });
                return { dog };
            },
        });

        expect(await collectFaults(app, SHARING_VISITS)).toEqual([]);
    });

    test('on every signed-out screen', async () => {
        const app = await renderApp({ isSignedIn: false });
        const faults = [];

        for (const name of app.navigationRef.getRootState().routeNames) {
            await app.navigate(name);
            faults.push(...(await inspectScreen(app, name)));
        }

        expect(faults).toEqual([]);
    });
});
