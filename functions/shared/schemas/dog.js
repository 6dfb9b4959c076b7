import { array, object, string } from 'yup';

import { LIMITS } from '../limits.js';
import {
    calendarDateSchema,
    createBytesSchema,
    createRangeSchema,
    idSchema,
    makeOptional,
    nameSchema,
    notesSchema,
    optionalNameSchema,
    thresholdSchema,
    trotThresholdSchema,
} from './fields.js';

export const FITNESS_LEVELS = ['low', 'moderate', 'high', 'athlete'];
export const DEFAULT_THRESHOLDS = { walkMaxMs: 1.8, trotMaxMs: 4 };

const weeklyGoalSchema = makeOptional(
    createRangeSchema(LIMITS.weeklyGoalM, 'Enter a goal above zero that a dog can cover in a week.').integer(),
);

export const dogSchema = object({
    ownerId: idSchema,
    name: nameSchema,
    breed: optionalNameSchema,
    birthDate: makeOptional(calendarDateSchema),
    fitness: makeOptional(string().oneOf(FITNESS_LEVELS)),
    healthNotes: notesSchema,
    goalsText: notesSchema,
    weeklyGoalM: weeklyGoalSchema,
    weeklyGoalHistory: array(object({ weekStartDate: calendarDateSchema, goalM: weeklyGoalSchema }).exact().required())
        .required()
        .max(LIMITS.goalHistoryCount)
        .default([]),
    walkMaxMs: thresholdSchema.default(DEFAULT_THRESHOLDS.walkMaxMs),
    trotMaxMs: trotThresholdSchema.default(DEFAULT_THRESHOLDS.trotMaxMs),
    shoulderHeightM: makeOptional(createRangeSchema(LIMITS.shoulderHeightM, 'Enter a height that a dog can have.')),
    photoPath: makeOptional(string().matches(/^dogs\/[\w-]{1,128}\/photos\/profile$/)),
});

export const photoSchema = object({
    jpeg: createBytesSchema(LIMITS.photoBytes),
});

export const weightEntrySchema = object({
    dogId: idSchema,
    createdBy: idSchema,
    date: calendarDateSchema,
    kg: createRangeSchema(LIMITS.weightKg, `Enter a weight from ${LIMITS.weightKg.min} to ${LIMITS.weightKg.max} kg.`),
});
