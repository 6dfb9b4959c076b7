import { act, screen, waitFor } from '@testing-library/react-native';
import { doc, getDocFromServer } from 'firebase/firestore';

import { addDog, addSession, addTreadmill } from '../support/fixtures.js';
import { press, typeText, waitForRoute } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.jsx';
import { buildBlock, buildDistanceStep, buildSamples, buildTimedStep, buildWorkout } from '../support/workouts.js';

const HILL_REPEATS = {
    name: 'Hill repeats',
    blocks: [buildBlock([buildTimedStep('walk', 30), buildDistanceStep('trot', 123.456)])],
    speedCeilingMs: 3.333,
};

const loadWorkouts = (app) => app.services.store.loadRecords('workout');

function renderWithWorkout() {
    return renderApp({
        async setUp(context) {
            await context.store.saveRecord('workout', { id: 'hills' }, HILL_REPEATS);
            return { dog: await addDog(context), ...(await addTreadmill(context)) };
        },
    });
}

async function startHillRepeats({ speedMs, durationSec }) {
    const app = await renderWithWorkout();
    await press('Start a workout');
    await press(/^Hill repeats/);
    await waitForRoute(app, 'LiveSession');
    await app.advanceClock(2000);
    app.sensor.setSpeed(speedMs);
    await app.advanceClock(durationSec * 1000);
    return app;
}

async function openEditor(params) {
    const app = await renderWithWorkout();
    await app.navigate('WorkoutEditor', params);
    return app;
}

async function saveWorkout(app) {
    await press('Save workout');
    await waitForRoute(app, 'Train');
}

describe('a guided session', () => {
    test('shows the step, what is left of it and what comes next', async () => {
        await startHillRepeats({ speedMs: 1.5, durationSec: 10.5 });

        expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
        expect(screen.getByLabelText('0:20 left')).toBeOnTheScreen();
        expect(screen.getByText('Next: Trot 123 m')).toBeOnTheScreen();
    });

    test('warns on screen above the ceiling', async () => {
        await startHillRepeats({ speedMs: 4, durationSec: 5 });

        expect(screen.getByText('Over the 12 km/h ceiling')).toBeOnTheScreen();
    });

    test('is at the same step after a kill', async () => {
        const app = await startHillRepeats({ speedMs: 2, durationSec: 50 });

        const relaunchedApp = await app.restart();
        await relaunchedApp.navigate('LiveSession');

        expect(await screen.findByText('Step 2 of 2')).toBeOnTheScreen();
    });

    test('is saved with its workout', async () => {
        const app = await startHillRepeats({ speedMs: 2, durationSec: 50 });
        const { recording, store } = app.services;

        await act(() => recording.finishAll());

        const [session] = await store.loadSessions({ dogId: app.dog.id });
        expect(session.workout).toEqual({ ...HILL_REPEATS, startOffsetSec: 0 });
    });

    test('shows planned against done in its summary', async () => {
        const app = await renderApp({
            async setUp(context) {
                const fields = { workout: buildWorkout(HILL_REPEATS.blocks), samples: buildSamples([1, 30], [2, 25]) };
                return { session: await addSession(context, await addDog(context), fields) };
            },
        });
        const { id: sessionId, dogId, startedAt } = app.session;

        await app.navigate('SessionSummary', { sessionId, dogId, startedAt });

        expect(await screen.findByText('50 of 123 m')).toBeOnTheScreen();
        expect(screen.getByLabelText('Steps done: 1 of 2')).toBeOnTheScreen();
    });
});

describe('the workout editor', () => {
    test('saves an edited template as the user’s own workout', async () => {
        const app = await openEditor({ templateId: 'intervals' });
        await typeText('Name', '  Sprints ');
        await typeText('Speed ceiling (optional)', '19,8');
        await press('Repeat block 2 more');
        await press('Run 30 s');
        await press('Distance', 'radio');
        await typeText('Length', '150');
        await press('Done');

        await saveWorkout(app);

        const workout = (await loadWorkouts(app)).find(({ name }) => name === 'Sprints');
        expect(workout.speedCeilingMs).toBeCloseTo(5.5);
        expect(workout.blocks[1]).toEqual(buildBlock([buildDistanceStep('run', 150), buildTimedStep('trot', 90)], 5));
    });

    test('keeps the exact values of fields that were not touched', async () => {
        const app = await openEditor({ workoutId: 'hills' });
        await press('Trot 123 m');
        await press('Run', 'radio');
        await press('Done');

        await saveWorkout(app);

        const [workout] = await loadWorkouts(app);
        expect([workout.speedCeilingMs, workout.blocks[0].steps[1]]).toEqual([
            3.333,
            buildDistanceStep('run', 123.456),
        ]);
    });

    test('saves a changed order of steps', async () => {
        const app = await openEditor({ workoutId: 'hills' });
        await press('Trot 123 m');
        await press('Move up');

        await saveWorkout(app);

        const [workout] = await loadWorkouts(app);
        expect(workout.blocks[0].steps).toEqual([...HILL_REPEATS.blocks[0].steps].reverse());
    });

    test('saves the removal of the last step of a block', async () => {
        const app = await openEditor({ workoutId: 'hills' });
        await press('Trot 123 m');
        await press('Remove step');

        await saveWorkout(app);

        const [workout] = await loadWorkouts(app);
        expect(workout.blocks).toEqual([buildBlock([buildTimedStep('walk', 30)])]);
    });

    test('refuses a workout without steps', async () => {
        await openEditor();
        await typeText('Name', 'Nothing');
        await press('Walk 3 min');
        await press('Remove step');

        await press('Save workout');

        expect(await screen.findByText('Add at least one step.')).toBeOnTheScreen();
    });

    test('deletes a workout after a confirmation', async () => {
        const app = await openEditor({ workoutId: 'hills' });

        await press('Delete workout');
        await press('Delete');

        await waitForRoute(app, 'Train');
        expect(await loadWorkouts(app)).toEqual([]);
    });
});

test('a workout attached to a dog offline uploads when the connection returns', async () => {
    const app = await renderWithWorkout();
    await act(async () => app.adapters.network.setOnline(false));
    await app.navigate('DogProfile', { dogId: app.dog.id });
    await press(/^Attach a workout/);
    await press(/^Hill repeats/);
    const { store, sync } = app.services;
    await waitFor(async () => expect(await store.loadRecords('dogWorkout', app.dog.id)).toHaveLength(1));
    const [{ id }] = await store.loadRecords('dogWorkout', app.dog.id);

    await act(async () => {
        app.adapters.network.setOnline(true);
        await sync.waitForUpload('dogWorkout', id);
    });

    const snapshot = await getDocFromServer(doc(app.adapters.firebase.firestore, `dogs/${app.dog.id}/workouts/${id}`));
    expect(snapshot.data()).toMatchObject(HILL_REPEATS);
});

test('switching off the voice leaves the vibration', async () => {
    const app = await renderApp();
    await app.navigate('CueSettings');

    await press(/^Voice/, 'switch');
    await press('Play a sample');

    expect([app.adapters.speech.spokenTexts, app.adapters.haptics.playedPatterns]).toEqual([[], ['impact']]);
});
