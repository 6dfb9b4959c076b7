import { array, object, string } from 'yup';

import { LIMITS } from '../limits.js';
import { createRangeSchema, idSchema, makeOptional, nameSchema, thresholdSchema } from './fields.js';

export const STEP_GAITS = ['walk', 'trot', 'run', 'rest'];

const workoutStepSchema = object({
    gait: string().required().oneOf(STEP_GAITS),
    durationSec: makeOptional(createRangeSchema(LIMITS.stepDurationSec, 'Enter a time from 1 second to 6 hours.')),
    distanceM: makeOptional(createRangeSchema(LIMITS.stepDistanceM, 'Enter a distance that fits in one session.')),
})
    .exact()
    .required()
    .test({
        name: 'one-target',
        message: 'Give the step either a time or a distance.',
        skipAbsent: true,
        test: (step) => (typeof step.durationSec === 'number') !== (typeof step.distanceM === 'number'),
    });

const workoutBlockSchema = object({
    repeatCount: createRangeSchema(LIMITS.repeatCount, `Repeat from 1 to ${LIMITS.repeatCount.max} times.`).integer(),
    steps: array(workoutStepSchema)
        .required()
        .min(1, 'Add at least one step.')
        .max(LIMITS.workoutStepsPerBlock, `Use ${LIMITS.workoutStepsPerBlock} steps or fewer in a block.`),
})
    .exact()
    .required();

export const workoutSchema = object({
    name: nameSchema,
    blocks: array(workoutBlockSchema)
        .required()
        .min(1, 'Add at least one step.')
        .max(LIMITS.workoutBlockCount, `Use ${LIMITS.workoutBlockCount} blocks or fewer.`),
    speedCeilingMs: makeOptional(thresholdSchema),
});

export const dogWorkoutSchema = workoutSchema.shape({
    dogId: idSchema,
    createdBy: idSchema,
});
