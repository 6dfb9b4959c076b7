export const scenarios = [
    {
        name: 'editor',
        async run({ navigate, press, capture, waitForText }) {
            await press('Start a workout');
            await capture('workout-picker');
            await press('Edit workouts');
            await waitForText('None yet');
            await capture('workout-list');
            await press('Intervals, 17 min · 11 steps');
            await capture('workout-editor', { height: 1180 });
            await press('Run 30 s');
            await capture('workout-step');
            await press('Close');
            await navigate('CueSettings');
            await capture('workout-cues');
        },
    },
];
