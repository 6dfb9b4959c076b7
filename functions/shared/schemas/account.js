import { object, string } from 'yup';

import { LIMITS } from '../limits.js';
import { idSchema, instantSchema, nameSchema, rollerDiameterSchema, sensorNameSchema } from './fields.js';

export const userSchema = object({
    email: string().required().max(LIMITS.emailLength),
    unitsDistance: string().required().oneOf(['km', 'mi']),
    unitsWeight: string().required().oneOf(['kg', 'lb']),
    createdAt: instantSchema,
});

export const treadmillSchema = object({
    userId: idSchema,
    nickname: nameSchema,
    rollerDiameterMm: rollerDiameterSchema,
    sensorName: sensorNameSchema,
});
