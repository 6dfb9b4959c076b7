import { number, object, ref, string } from 'yup';

import { LIMITS } from '../limits.js';
import {
    distanceSchema,
    idSchema,
    instantSchema,
    makeOptional,
    measuredSpeedSchema,
    notesSchema,
    rollerDiameterSchema,
    samplesSchema,
    secondCountSchema,
    thresholdSchema,
    trotThresholdSchema,
} from './fields.js';
import { workoutSchema } from './workout.js';

const sessionWorkoutSchema = workoutSchema.shape({ startOffsetSec: number().required() }).exact();

export const sessionSchema = object({
    dogId: idSchema,
    treadmillId: makeOptional(idSchema),
    recordedBy: idSchema,
    recordedByEmail: makeOptional(string().max(LIMITS.emailLength)),
    startedAt: instantSchema,
    endedAt: instantSchema,
    state: string().required().oneOf(['finished']).default('finished'),
    activeSec: secondCountSchema,
    distanceM: distanceSchema,
    topMs: measuredSpeedSchema,
    avgMs: measuredSpeedSchema.max(ref('topMs')),
    walkSec: secondCountSchema,
    trotSec: secondCountSchema,
    runSec: secondCountSchema,
    stops: secondCountSchema,
    longestStretchSec: secondCountSchema,
    best60Ms: makeOptional(measuredSpeedSchema),
    rollerDiameterMm: rollerDiameterSchema,
    walkMaxMs: thresholdSchema,
    trotMaxMs: trotThresholdSchema,
    notes: notesSchema,
    competitionRunId: makeOptional(idSchema),
    workout: makeOptional(sessionWorkoutSchema),
    correctedFromId: makeOptional(idSchema),
    samples: samplesSchema,
});
