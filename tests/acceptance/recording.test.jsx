import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createFakeKeepAlive } from '../../dev/fakes/createFakeKeepAlive.js';
import * as speedGaugeModule from '../../src/components/live/SpeedGauge.jsx';
import { addDog, addTreadmill } from '../support/fixtures.js';
import { press, waitForRoute } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.jsx';

const WAITING_LABEL = 'Speed: 0.00 km/h. Waiting for first step';
const WALKING_LABEL = 'Speed: 5.65 km/h. Walking';

async function setUpStation(context) {
    return { dog: await addDog(context), ...(await addTreadmill(context)) };
}

async function setUpTwoStations(context) {
    const first = await setUpStation(context);
    const dog = await addDog(context, { name: 'Pip' });
    const second = { dog, ...(await addTreadmill(context, { nickname: 'Van mill' })) };
    await context.store.preferences.update({ selectedDogId: first.dog.id, selectedTreadmillId: first.treadmill.id });
    return { ...first, second };
}

/** Taps Start, and stops the clock on a packet of the still roller. */
async function startSession(options) {
    const app = await renderApp({ setUp: setUpStation, ...options });
    await press('Start session');
    await waitForRoute(app, 'LiveSession');
    await app.advanceClock(2100);
    return app;
}

async function recordWalk(durationSec, options) {
    const app = await startSession(options);
    app.sensor.setRevolutionsPerSec(10);
    await app.advanceClock(durationSec * 1000);
    return app;
}

async function recordTwoWalks() {
    const app = await recordWalk(20, { setUp: setUpTwoStations });
    await press('Add another dog');
    await press('Pip', 'radio');
    await press(/^Van mill/, 'radio');
    await screen.findByRole('heading', { name: 'Pip' });
    app.second.sensor.setSpeed(3);
    await app.advanceClock(20_000);
    return app;
}

async function pressInDialog(name) {
    const button = within(await screen.findByLabelText(/\?$/)).getByRole('button', { name });
    await act(async () => fireEvent.press(button));
}

async function openFinishDialog() {
    await press('Stop');
    await press('Finish');
}

const loadSessions = (app, dog = app.dog) => app.services.store.loadRecentSessions(dog.id, 5);

afterEach(() => jest.restoreAllMocks());

test('acceptance 2: a 50 mm roller at 10 revolutions per second shows 5.65 km/h and a walk', async () => {
    await recordWalk(5);

    expect(screen.getByLabelText(WALKING_LABEL)).toBeOnTheScreen();
});

test('acceptance 3: after 30 s at rest, the time starts from 0 at the first movement', async () => {
    const app = await startSession();
    await app.advanceClock(30_000);
    expect(screen.getByLabelText(WAITING_LABEL)).toBeOnTheScreen();
    expect(screen.getByLabelText('Time: 0:00')).toBeOnTheScreen();

    app.sensor.setRevolutionsPerSec(10);
    await app.advanceClock(5500);

    expect(screen.getByLabelText('Time: 0:05')).toBeOnTheScreen();
});

test('acceptance 4: the distance includes 2 minutes with the phone locked', async () => {
    const app = await recordWalk(20);
    const { appState, clock } = app.adapters;
    expect(screen.getByLabelText('Distance: 0.03 km')).toBeOnTheScreen();

    act(() => appState.setActive(false));
    clock.freezeTimers();
    await app.advanceClock(120_000);
    await act(async () => appState.setActive(true));

    expect(screen.getByLabelText('Distance: 0.22 km')).toBeOnTheScreen();
});

test('acceptance 5: Discard asks first, and Cancel keeps the session', async () => {
    const app = await recordWalk(20);

    await press('Discard');
    expect(screen.getByText('Discard this session?')).toBeOnTheScreen();
    await pressInDialog('Cancel');
    await app.advanceClock(10_500);

    expect(screen.getByLabelText('Time: 0:30')).toBeOnTheScreen();
});

test('a confirmed Discard saves nothing and returns to Train', async () => {
    const app = await recordWalk(20);

    await press('Discard');
    await pressInDialog('Discard');

    await waitForRoute(app, 'Train');
    expect(await loadSessions(app)).toEqual([]);
});

test('Stop holds the clock until Resume', async () => {
    const app = await recordWalk(20);

    await press('Stop');
    await app.advanceClock(60_000);
    await press('Resume');
    await app.advanceClock(5500);

    expect(screen.getByLabelText('Time: 0:25')).toBeOnTheScreen();
});

describe('Finish', () => {
    async function recordWalkAndStandstill() {
        const app = await recordWalk(30);
        app.sensor.setSpeed(0);
        await app.advanceClock(15_000);
        await openFinishDialog();
        return app;
    }

    test('leaves out the final standstill, and opens the summary in place of the live screen', async () => {
        const app = await recordWalkAndStandstill();

        await pressInDialog('Finish');

        await waitForRoute(app, 'SessionSummary');
        expect(app.navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'SessionSummary']);
        expect(await loadSessions(app)).toMatchObject([{ activeSec: 30, stops: 0 }]);
    });

    test('keeps the final standstill when its switch is off', async () => {
        const app = await recordWalkAndStandstill();

        await press(/^Leave out the final standstill/, 'switch');
        await pressInDialog('Finish');

        await waitForRoute(app, 'SessionSummary');
        expect(await loadSessions(app)).toMatchObject([{ activeSec: 45, stops: 1 }]);
    });

    test('asks whether to save a session under 10 s', async () => {
        const app = await recordWalk(6);

        await openFinishDialog();
        expect(screen.getByText('Save this short session?')).toBeOnTheScreen();
        await pressInDialog('Save');

        await waitForRoute(app, 'SessionSummary');
    });

    test('shows a failed save and keeps the session', async () => {
        const app = await recordWalk(20);
        await openFinishDialog();
        app.adapters.storage.setFailingWrites(true);

        await pressInDialog('Finish');

        expect(await screen.findByText('This session isn’t saved yet')).toBeOnTheScreen();
        expect(screen.getByLabelText('Time: 0:20')).toBeOnTheScreen();
    });

    test('offers another dog when the session’s own was deleted', async () => {
        const app = await recordWalk(20, { setUp: setUpTwoStations });
        await act(() => app.services.store.deleteRecord('dog', app.dog));
        expect(screen.getByText('You can no longer record for Juno')).toBeOnTheScreen();

        await openFinishDialog();
        await press('Pip', 'radio');

        await waitForRoute(app, 'SessionSummary');
        expect(await loadSessions(app, app.second.dog)).toHaveLength(1);
    });
});

test('a sensor without data for 5 s is shown as lost, with no speed', async () => {
    const app = await recordWalk(20);

    act(() => app.sensor.setReachable(false));
    await app.advanceClock(6000);

    expect(screen.getByText('Sensor lost')).toBeOnTheScreen();
    expect(screen.getByLabelText('Speed: not available. No signal')).toBeOnTheScreen();
});

test('a low sensor battery gets a warning', async () => {
    const app = await recordWalk(5);

    act(() => app.sensor.setBatteryPercent(9));

    expect(screen.getByText(/battery is at 9%/)).toBeOnTheScreen();
});

test('after a kill, the bar leads to the paused session', async () => {
    const app = await recordWalk(60);

    await app.restart();
    await press(/^Juno, Paused · 1:00/);

    expect(await screen.findByText('Session restored')).toBeOnTheScreen();
});

test('a treadmill that another phone paired leads to pairing', async () => {
    const app = await renderApp({ setUp: setUpStation });
    await act(() => app.services.store.preferences.update({ sensorIdByTreadmillId: {} }));

    await press('Start session');
    await press('Pair sensor');

    await waitForRoute(app, 'SensorPairing');
});

describe('the background permission', () => {
    async function startWithoutPermission() {
        const keepAlive = createFakeKeepAlive({ permission: 'undetermined' });
        const app = await renderApp({ setUp: setUpStation, adapters: { keepAlive } });
        await press('Start session');
        await waitForRoute(app, 'BackgroundPermission');
        return app;
    }

    test('is explained first, and keep-alive starts once it is granted', async () => {
        const app = await startWithoutPermission();
        expect(app.adapters.keepAlive.isRunning()).toBe(false);

        await press('Continue');

        await waitForRoute(app, 'LiveSession');
        expect(app.adapters.keepAlive.isRunning()).toBe(true);
    });

    test('when refused, leaves the session live and says why the screen stays on', async () => {
        const app = await startWithoutPermission();
        app.adapters.keepAlive.setPromptAnswer('denied');

        await press('Continue');

        expect(await screen.findByText('Keep Trotwell open')).toBeOnTheScreen();
    });
});

describe('several sessions', () => {
    test('the treadmill picker names the dog that is on a treadmill', async () => {
        await recordWalk(20, { setUp: setUpTwoStations });

        await press('Add another dog');
        await press('Pip', 'radio');

        expect(await screen.findByRole('radio', { name: 'Garage slatmill, In use by Juno' })).toBeOnTheScreen();
    });

    test('a swipe shows the other dog', async () => {
        await recordTwoWalks();
        const contentOffset = { x: Dimensions.get('window').width * 0.4, y: 0 };

        fireEvent.scroll(screen.getByTestId('session-pager'), { nativeEvent: { contentOffset } });

        expect(await screen.findByRole('heading', { name: 'Juno' })).toBeOnTheScreen();
        expect(screen.getByLabelText(WALKING_LABEL)).toBeOnTheScreen();
    });

    test('the overview lists each with its gait', async () => {
        await recordTwoWalks();

        await press(/^All sessions/);

        expect(await screen.findByRole('button', { name: /^Juno on Garage slatmill, Walking/ })).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: /^Pip on Van mill, Trotting/ })).toBeOnTheScreen();
    });

    test('finishing one leaves the other live under its summary', async () => {
        const app = await recordTwoWalks();

        await openFinishDialog();
        await pressInDialog('Finish');
        await waitForRoute(app, 'SessionSummary');
        await press('Back');

        expect(await screen.findByLabelText(WALKING_LABEL)).toBeOnTheScreen();
    });

    test('a packet renders only its own card', async () => {
        const renderGauge = jest.spyOn(speedGaugeModule, 'default');
        const app = await recordTwoWalks();
        act(() => app.sensor.setReachable(false));
        app.adapters.clock.freezeTimers();
        renderGauge.mockClear();

        await app.advanceClock(1000);

        expect(renderGauge.mock.calls.map(([{ recording }]) => recording.name)).toEqual(['Pip']);
    });
});
