const LONG_WORKOUT = {
    name: 'Post-operative conditioning, weeks five to eight (Dr Okafor)',
    blocks: [
        { repeatCount: 1, steps: [{ gait: 'walk', durationSec: null, distanceM: 400 }] },
        {
            repeatCount: 12,
            steps: [
                { gait: 'trot', durationSec: 90, distanceM: null },
                { gait: 'rest', durationSec: 45, distanceM: null },
            ],
        },
    ],
    speedCeilingMs: 2.5,
};

function openSummary(navigate, { id, dogId, startedAt }) {
    return navigate('SessionSummary', { sessionId: id, dogId, startedAt });
}

async function startWorkout({ press, waitForText }, label) {
    await press('Start a workout');
    await press(label);
    await waitForText('Step 1 of');
}

async function runBelt({ seed, setSpeed, advanceClock }, phases) {
    for (const [speedMs, durationSec] of phases) {
        await setSpeed(seed.treadmills.garage.sensorId, speedMs);
        await advanceClock(durationSec);
    }
}

export const scenarios = [
    {
        name: 'editor',
        async run({ navigate, press, fill, capture, waitForText }) {
            await press('Start a workout');
            await capture('workout-picker');
            await press('Edit workouts');
            await waitForText('None yet');
            await capture('workout-list');
            await press(/^Intervals/);
            await capture('workout-editor', { height: 1200 });
            await press('Run 30 s');
            await fill('Seconds', '0');
            await press('Done');
            await capture('workout-step-error');
            await press('Close');
            await navigate('CueSettings');
            await capture('workout-cues');
        },
    },
    {
        name: 'live',
        async run(context) {
            const { seed, navigate, capture, scrollToText } = context;
            await openSummary(navigate, seed.dogs.juno.sessions[0]);
            await scrollToText('4 × Run');
            await capture('workout-result');
            await context.goBack();

            await startWorkout(context, /^Agility sprints/);
            await runBelt(context, [
                [0, 2],
                [1.45, 180],
                [3, 120],
                [5.3, 30],
                [3, 90],
                [5.3, 8],
            ]);
            await capture('workout-live');
            await runBelt(context, [
                [5.3, 20],
                [3, 330],
                [1.4, 250],
            ]);
            await capture('workout-live-complete');
        },
    },
    {
        name: 'read-only',
        account: 'vet',
        async run({ seed, navigate, press, capture }) {
            await navigate('DogProfile', { dogId: seed.dogs.bruno.id });
            await press(/^Knee rehab/);
            await capture('workout-read-only');
        },
    },
    {
        name: 'large-text',
        width: 320,
        textScale: 2,
        async run(context) {
            const { evaluate, navigate, goBack, capture, scrollToText } = context;
            await evaluate(
                ({ services }, workout) => services.store.saveRecord('workout', { id: 'long' }, workout),
                LONG_WORKOUT,
            );
            await navigate('WorkoutEditor', { workoutId: 'long' });
            await capture('workout-editor-large-text', { height: 1400 });
            await goBack();

            await startWorkout(context, /^Post-operative/);
            await runBelt(context, [
                [0, 2],
                [1.4, 100],
                [2.8, 10],
            ]);
            await scrollToText('Step 1 of');
            await capture('workout-live-ceiling-large-text');
        },
    },
];
