import { mixed, object, string } from 'yup';

import { LIMITS } from '../../../functions/shared/limits.js';
import { createDecimalSchema } from '../../utils/createDecimalSchema.js';

const NEW_STEP = { gait: 'trot', durationSec: 120, distanceM: null };
const MAX_DURATION_SEC = LIMITS.stepDurationSec.max;

/** A rest covers no distance, so it always has a time. */
export const isTimedStep = ({ gait, target }) => gait === 'rest' || target === 'time';

const getDurationSec = ({ minutes, seconds }) => Math.round((minutes ?? 0) * 60 + (seconds ?? 0));

export function getStepFormValues(step, formatter) {
    const { gait, durationSec, distanceM } = step ?? NEW_STEP;
    return {
        gait,
        target: durationSec === null ? 'distance' : 'time',
        minutes: durationSec === null ? '' : String(Math.floor(durationSec / 60)),
        seconds: durationSec === null ? '' : String(durationSec % 60),
        distanceM: formatter.shortDistance.formatInput(distanceM),
    };
}

function checkDuration(values, context) {
    const durationSec = getDurationSec(values);
    const isInRange = durationSec >= LIMITS.stepDurationSec.min && durationSec <= MAX_DURATION_SEC;
    if (!isTimedStep(values) || isInRange) {
        return true;
    }
    return context.createError({ path: 'minutes', message: 'Enter a time from 1 second to 6 hours.' });
}

/** Validates only the fields of the chosen target, since the others are hidden. */
export function createStepFormSchema(formatter) {
    const validateWhenTimed = (isTimed, schema) =>
        mixed().when(['gait', 'target'], ([gait, target]) =>
            isTimedStep({ gait, target }) === isTimed ? schema : mixed().nullable(),
        );
    const createTimeSchema = (max) => validateWhenTimed(true, createDecimalSchema({ formatter, min: 0, max }));

    return object({
        gait: string(),
        target: string(),
        minutes: createTimeSchema(MAX_DURATION_SEC / 60),
        seconds: createTimeSchema(MAX_DURATION_SEC),
        distanceM: validateWhenTimed(
            false,
            createDecimalSchema({
                formatter,
                unit: formatter.shortDistance,
                ...LIMITS.stepDistanceM,
                requiredMessage: 'Enter a distance.',
            }),
        ),
    }).test('duration', checkDuration);
}

/** Returns the step for the form's cast `values`. */
export function getStepFromForm(values) {
    return isTimedStep(values)
        ? { gait: values.gait, durationSec: getDurationSec(values), distanceM: null }
        : { gait: values.gait, durationSec: null, distanceM: values.distanceM };
}
