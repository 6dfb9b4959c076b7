import { mixed, object } from 'yup';

import { LIMITS } from '../../../functions/shared/limits.js';
import { nameSchema } from '../../../functions/shared/schemas/fields.js';
import { createDecimalSchema } from '../../utils/createDecimalSchema.js';
import { getUnits } from '../../utils/units.js';
import { BELT_LENGTH_LIMITS_M, LAP_COUNT_LIMITS } from './calibrateRoller.js';
import { getRollerSizeUnit } from './rollerSize.js';

const BELT_LENGTH_UNITS = {
    m: getUnits({ unitsDistance: 'km' }).shortDistance,
    in: getUnits({ unitsDistance: 'mi' }).height,
};

/** Casts the typed roller size to a diameter in mm. */
function createRollerSizeSchema(measure, formatter) {
    return createDecimalSchema({
        formatter,
        unit: getRollerSizeUnit(measure),
        ...LIMITS.rollerDiameterMm,
        requiredMessage: `Enter the roller’s ${measure.dimension}.`,
    });
}

/**
 * `knownDiameterMm` is the stored or calibrated value that the text in `rollerSize` only displays, rounded.
 * It is null once the user types.
 */
export function createTreadmillFormSchema(formatter) {
    return object({
        nickname: nameSchema,
        rollerSize: mixed().when(['rollerMeasure', 'knownDiameterMm'], ([measure, knownDiameterMm], schema) =>
            knownDiameterMm === null
                ? createRollerSizeSchema(measure, formatter)
                : schema.transform(() => knownDiameterMm),
        ),
    });
}

/** Returns the diameter in mm that the treadmill form's values stand for, or null while they are invalid. */
export function getFormDiameterMm({ rollerSize, rollerMeasure, knownDiameterMm }, formatter) {
    return knownDiameterMm ?? createRollerSizeSchema(rollerMeasure, formatter).cast(rollerSize);
}

export function createBeltFormSchema(formatter, unitSymbol) {
    return object({
        beltLengthM: createDecimalSchema({
            formatter,
            unit: BELT_LENGTH_UNITS[unitSymbol],
            ...BELT_LENGTH_LIMITS_M,
            requiredMessage: 'Enter the length of the belt.',
        }),
        lapCount: createDecimalSchema({
            formatter,
            ...LAP_COUNT_LIMITS,
            isInteger: true,
            requiredMessage: 'Enter the number of laps.',
        }),
    });
}
