import { boolean, number, object, string } from 'yup';

import { LIMITS } from '../limits.js';
import {
    calendarDateSchema,
    createRangeSchema,
    createTextSchema,
    distanceSchema,
    idSchema,
    instantSchema,
    makeOptional,
    measuredSpeedSchema,
    nameSchema,
    optionalNameSchema,
    rollerDiameterSchema,
    samplesSchema,
    sensorNameSchema,
} from './fields.js';

export const competitionSchema = object({
    ownerId: idSchema,
    name: nameSchema,
    date: calendarDateSchema,
    runSec: createRangeSchema(LIMITS.competitionRunSec, 'Enter a time from 10 seconds to 30 minutes.').integer(
        'Enter whole seconds.',
    ),
    metric: string().required().oneOf(['distance', 'topSpeed']),
    status: string().required().oneOf(['draft', 'running', 'done']).default('draft'),
    treadmillId: idSchema,
    rollerDiameterMm: rollerDiameterSchema,
    sensorName: sensorNameSchema,
    deviceId: idSchema,
});

export const entrantSchema = object({
    competitionId: idSchema,
    name: nameSchema,
    className: optionalNameSchema,
    dogId: makeOptional(idSchema),
    entryNumber: number().required().integer().min(1),
    queuePos: number().required(),
    isWithdrawn: boolean().required().default(false),
    plannedRunCount: createRangeSchema(LIMITS.plannedRunCount).integer().default(1),
    deviceId: idSchema,
});

export const runSchema = object({
    competitionId: idSchema,
    entrantId: idSchema,
    recordedBy: idSchema,
    sessionId: makeOptional(idSchema),
    at: instantSchema,
    distanceM: distanceSchema,
    topMs: measuredSpeedSchema,
    activeSec: createRangeSchema({ min: 1, max: LIMITS.competitionRunSec.max }).integer(),
    rollerDiameterMm: rollerDiameterSchema,
    samples: samplesSchema,
    voidReason: makeOptional(createTextSchema(LIMITS.voidReasonLength).min(1, 'Enter a reason.')),
    deviceId: idSchema,
});
