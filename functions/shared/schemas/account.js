import { object, string } from 'yup';

import { LIMITS } from '../limits.js';
import { idSchema, instantSchema, makeOptional, nameSchema, rollerDiameterSchema } from './fields.js';

const MAX_SENSOR_NAME_LENGTH = 248;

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
    // The Bluetooth device name, as advertised: it is neither typed nor trimmed.
    sensorName: makeOptional(string().max(MAX_SENSOR_NAME_LENGTH)),
});
