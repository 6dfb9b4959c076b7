import * as fc from 'fast-check';

import { buildBlock, buildDistanceStep, buildSamples, buildTimedStep } from '../../../tests/support/workouts.js';
import { createWorkoutTracker } from './createWorkoutTracker.js';

const blocks = [buildBlock([buildTimedStep('walk', 10), buildDistanceStep('trot', 25), buildTimedStep('rest', 5)])];
const NO_LEAD = { elapsedSec: 0, distanceM: 0 };

const getProgress = (samples, liveFigures = NO_LEAD) => createWorkoutTracker(blocks).getProgress(samples, liveFigures);

test('shows the whole first step before any motion', () => {
    expect(getProgress([])).toMatchObject({ stepIndex: 0, remaining: 10, nextStep: { gait: 'trot' } });
});

test('counts a distance step from the end of the step before it', () => {
    expect(getProgress(buildSamples([1, 10], [2, 5]))).toMatchObject({ stepIndex: 1, remaining: 15 });
});

test('starts the next step inside the second in which a distance is reached', () => {
    expect(getProgress(buildSamples([1, 10], [2, 13]))).toMatchObject({ stepIndex: 2, remaining: 4.5 });
});

test('does not advance a distance step at a standstill', () => {
    expect(getProgress(buildSamples([1, 10], [0, 300]))).toMatchObject({ stepIndex: 1, remaining: 25 });
});

test('changes step from the live figures before the sample is settled', () => {
    expect(getProgress(buildSamples([1, 8]), { elapsedSec: 10.25, distanceM: 10.25 }).stepIndex).toBe(1);
});

test('has no step once the workout is complete', () => {
    expect(getProgress(buildSamples([1, 10], [5, 5], [0, 5]))).toMatchObject({ step: null, nextStep: null });
});

test('reads each sample once', () => {
    const tracker = createWorkoutTracker(blocks);
    const readIndexes = [];
    const samples = new Proxy([], {
        get(target, key) {
            readIndexes.push(...(/^\d+$/.test(key) ? [Number(key)] : []));
            return target[key];
        },
    });

    for (const sample of [1000, 1000, 1000]) {
        samples.push(sample);
        tracker.getProgress(samples, NO_LEAD);
        tracker.getProgress(samples, NO_LEAD);
    }

    expect(readIndexes).toEqual([0, 1, 2]);
});

test('a new tracker agrees with one that followed every sample', () => {
    const property = fc.property(fc.array(fc.nat(15_000), { maxLength: 40, size: 'max' }), (samples) => {
        const tracker = createWorkoutTracker(blocks);
        samples.forEach((_, index) =>
            tracker.getProgress(samples.slice(0, index), { elapsedSec: index + 0.5, distanceM: 0 }),
        );

        expect(tracker.getProgress(samples, NO_LEAD)).toEqual(getProgress(samples));
    });

    fc.assert(property, { seed: 8 });
});
