import * as fc from 'fast-check';

import {
    buildBlock,
    buildDistanceStep,
    buildSamples,
    buildTimedStep,
    buildWorkout,
} from '../../../tests/support/workouts.js';
import { compareWorkout } from './compareWorkout.js';

const blocks = [
    buildBlock([buildTimedStep('walk', 10)]),
    buildBlock([buildDistanceStep('trot', 30), buildTimedStep('rest', 5)], 2),
];
const PERFECT_SAMPLES = buildSamples([1, 10], [3, 10], [0, 5], [3, 10], [0, 5]);

const compareSamples = (samples, workoutFields) =>
    compareWorkout({ workout: buildWorkout(blocks, workoutFields), walkMaxMs: 1.8, trotMaxMs: 4 }, samples);

test('a session that follows the plan completes every step in its gait', () => {
    expect(compareSamples(PERFECT_SAMPLES)).toMatchObject({ stepCount: 5, completedCount: 5, inGaitFraction: 1 });
});

test('sums the repeats of a step into one row', () => {
    expect(compareSamples(PERFECT_SAMPLES).rows[1]).toMatchObject({ repeatCount: 2, doneM: 60, doneSec: 20 });
});

test('a session that ends early leaves a partial step and an untouched one', () => {
    const { rows } = compareSamples(buildSamples([1, 10], [3, 4]));

    expect(rows.map(({ doneSec, completedCount }) => [doneSec, completedCount])).toEqual([
        [10, 1],
        [4, 0],
        [0, 0],
    ]);
});

test('time in another gait counts as done but not as in the planned gait', () => {
    expect(compareSamples(buildSamples([1, 6], [3, 4])).rows[0]).toMatchObject({ doneSec: 10, inGaitSec: 6 });
});

test('ignores samples after the last step', () => {
    expect(compareSamples([...PERFECT_SAMPLES, ...buildSamples([5, 60])])).toEqual(compareSamples(PERFECT_SAMPLES));
});

test('counts the seconds above the ceiling', () => {
    expect(compareSamples(PERFECT_SAMPLES, { speedCeilingMs: 2.5 }).overCeilingSec).toBe(20);
});

test('a trimmed start keeps the later steps aligned', () => {
    const { rows, inGaitFraction } = compareSamples(PERFECT_SAMPLES.slice(4), { startOffsetSec: 4 });

    expect([rows[0].doneSec, inGaitFraction]).toEqual([6, 1]);
});

test('has no gait fraction without samples', () => {
    expect(compareSamples([]).inGaitFraction).toBeNull();
});

test('never reports more than was planned or recorded', () => {
    const property = fc.property(fc.array(fc.nat(15_000), { maxLength: 80, size: 'max' }), (samples) => {
        const [walk, trot, rest] = compareSamples(samples).rows;

        expect(walk.doneSec + trot.doneSec + rest.doneSec).toBeLessThanOrEqual(samples.length + 1e-6);
        expect(trot.doneM).toBeLessThanOrEqual(60 + 1e-6);
        expect(rest.doneSec).toBeLessThanOrEqual(10 + 1e-6);
    });

    fc.assert(property, { seed: 8 });
});
