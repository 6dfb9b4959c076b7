import { workoutSchema } from '../../../functions/shared/schemas/workout.js';
import { buildBlock, buildDistanceStep, buildTimedStep } from '../../../tests/support/workouts.js';
import { createFormatter } from '../../utils/createFormatter.js';
import { canEditDogWorkout } from './canEditDogWorkout.js';
import { describeWorkout } from './describeWorkout.js';
import { expandSteps, getWorkoutContent, getWorkoutOutline } from './steps.js';
import { WORKOUT_TEMPLATES } from './templates.js';

const blocks = [
    buildBlock([buildTimedStep('walk', 60)]),
    buildBlock([buildDistanceStep('run', 200), buildTimedStep('rest', 15)], 2),
];

test('expandSteps repeats the steps of a block together', () => {
    const steps = expandSteps(blocks).map(({ gait, repeatNumber }) => `${gait} ${repeatNumber}`);

    expect(steps).toEqual(['walk 1', 'run 1', 'rest 1', 'run 2', 'rest 2']);
});

test('getWorkoutOutline merges the repeats of a workout with hundreds of steps', () => {
    const longBlocks = [buildBlock([buildTimedStep('run', 10), buildTimedStep('walk', 20)], 99)];

    expect(getWorkoutOutline(longBlocks)).toEqual([
        { gait: 'run', estimatedSec: 990 },
        { gait: 'walk', estimatedSec: 1980 },
    ]);
});

test.each([
    ['km', '1\u00a0min 30\u00a0s + 400 m · 5 steps · under 18 km/h'],
    ['mi', '1\u00a0min 30\u00a0s + 437 yd · 5 steps · under 11.2 mph'],
])('describeWorkout totals time and distance separately in %s', (unitsDistance, expectedText) => {
    const formatter = createFormatter({ languageTag: 'en-GB', unitsDistance, unitsWeight: 'kg' });

    expect(describeWorkout({ blocks, speedCeilingMs: 5 }, formatter)).toBe(expectedText);
});

describe.each(WORKOUT_TEMPLATES)('the $name template', (template) => {
    test('is a valid workout', () => {
        expect(workoutSchema.isValidSync(getWorkoutContent(template), { strict: true })).toBe(true);
    });

    test('starts and ends with a walk', () => {
        const steps = expandSteps(template.blocks);

        expect([steps[0].gait, steps.at(-1).gait]).toEqual(['walk', 'walk']);
    });
});

test.each([
    ['owner', 'other', true],
    ['coowner', 'other', true],
    ['trainer', 'self', true],
    ['trainer', 'other', false],
    ['viewer', 'self', false],
])('canEditDogWorkout for role %s and createdBy %s is %s', (role, createdBy, expected) => {
    expect(canEditDogWorkout({ createdBy }, role, 'self')).toBe(expected);
});
