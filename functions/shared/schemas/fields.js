import { number, string } from 'yup';

import { LIMITS } from '../limits.js';

const ID_PATTERN = /^[A-Za-z0-9][\w-]{0,127}$/;
const BASE64_PATTERN = /^[A-Za-z0-9+/]*={0,2}$/;
const CALENDAR_DATE_PATTERN = /^(19|2\d)\d\d-\d\d-\d\d$/;
const MAX_INSTANT_MILLIS = Date.UTC(9999, 0, 1);

function isCalendarDate(text) {
    const date = new Date(`${text}T00:00:00Z`);
    return (
        CALENDAR_DATE_PATTERN.test(text) && !Number.isNaN(date.getTime()) && date.toISOString().slice(0, 10) === text
    );
}

function isBase64Within(text, maxByteCount) {
    if (text.length % 4 !== 0 || !BASE64_PATTERN.test(text)) {
        return false;
    }
    const paddingLength = text.slice(-2).split('=').length - 1;
    return (text.length / 4) * 3 - paddingLength <= maxByteCount;
}

export function makeOptional(schema) {
    return schema.notRequired().default(null);
}

export function createTextSchema(maxLength) {
    return string()
        .trim()
        .max(maxLength, `Use ${maxLength.toLocaleString('en')} characters or fewer.`);
}

export function createRangeSchema({ min, max }, message) {
    return number().typeError('Enter a number.').required('Enter a number.').min(min, message).max(max, message);
}

export function createBytesSchema(maxByteCount) {
    return string()
        .defined()
        .test({
            name: 'base64',
            message: ({ path }) => `${path} must be base64 of at most ${maxByteCount} bytes`,
            skipAbsent: true,
            test: (text) => isBase64Within(text, maxByteCount),
        });
}

export const idSchema = string().required().matches(ID_PATTERN);

export const instantSchema = number().required().min(0).max(MAX_INSTANT_MILLIS);

export const calendarDateSchema = string()
    .required('Choose a date.')
    .test({ name: 'calendar-date', message: 'Choose a valid date.', skipAbsent: true, test: isCalendarDate });

export const nameSchema = createTextSchema(LIMITS.nameLength).required('Enter a name.');

export const optionalNameSchema = makeOptional(createTextSchema(LIMITS.nameLength));

export const notesSchema = makeOptional(createTextSchema(LIMITS.notesLength));

// The Bluetooth device name as advertised, so it is not trimmed.
export const sensorNameSchema = makeOptional(string().max(LIMITS.sensorNameLength));

const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

export const emailSchema = string()
    .trim()
    .lowercase()
    .required('Enter an email address.')
    .max(LIMITS.emailLength, INVALID_EMAIL_MESSAGE)
    .email(INVALID_EMAIL_MESSAGE)
    .matches(/@.+\./, { message: INVALID_EMAIL_MESSAGE, excludeEmptyString: true });

export const rollerDiameterSchema = createRangeSchema(
    LIMITS.rollerDiameterMm,
    `Enter a diameter from ${LIMITS.rollerDiameterMm.min} to ${LIMITS.rollerDiameterMm.max} mm.`,
);

export const thresholdSchema = createRangeSchema(LIMITS.thresholdMs, 'Enter a speed that a dog can reach.');

export const trotThresholdSchema = thresholdSchema.test({
    name: 'increasing-thresholds',
    message: 'The trot limit must be higher than the walk limit.',
    test: (trotMaxMs, { parent }) => typeof parent?.walkMaxMs !== 'number' || parent.walkMaxMs < trotMaxMs,
});

export const measuredSpeedSchema = createRangeSchema(LIMITS.measuredSpeedMs);

export const distanceSchema = createRangeSchema(LIMITS.distanceM);

export const secondCountSchema = createRangeSchema(LIMITS.activeSec).integer();

export const samplesSchema = createBytesSchema(LIMITS.activeSec.max * Uint16Array.BYTES_PER_ELEMENT);
