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
    secondCountSchema,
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
    treadmillId: makeOptional(idSchema),
    rollerDiameterMm: makeOptional(rollerDiameterSchema),
    deviceId: idSchema,
});

export const entrantSchema = object({
    competitionId: idSchema,
    name: nameSchema,
    className: optionalNameSchema,
    dogId: makeOptional(idSchema),
    queuePos: number().required(),
    isWithdrawn: boolean().required().default(false),
    rerunRequestedAt: makeOptional(instantSchema),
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
    activeSec: secondCountSchema,
    rollerDiameterMm: rollerDiameterSchema,
    samples: samplesSchema,
    voidReason: makeOptional(createTextSchema(LIMITS.voidReasonLength).min(1, 'Enter a reason.')),
    deviceId: idSchema,
});
