import { number, object, string } from 'yup';

import { LIMITS } from '../../../functions/shared/limits.js';
import { getMaxRollerDiameterMm } from './correctSession.js';
import { createDecimalSchema } from '../../utils/createDecimalSchema.js';

export function createCorrectionSchema(session, formatter) {
    const { min, max } = LIMITS.rollerDiameterMm;
    return object({
        dogId: string().required(),
        startSec: number().required(),
        endSec: number().required(),
        rollerDiameterMm: createDecimalSchema({
            formatter,
            min,
            max: Math.min(max, getMaxRollerDiameterMm(session)),
            requiredMessage: 'Enter the roller’s diameter.',
        }),
    });
}

export function getCorrectionDefaults(session, formatter) {
    return {
        dogId: session.dogId,
        startSec: 0,
        endSec: session.activeSec,
        rollerDiameterMm: formatter.formatInputNumber(session.rollerDiameterMm),
    };
}

/** Turns the form's cast `values` into the argument of `correctSession`, or null while they are incomplete. */
export function buildCorrection({ dogId, startSec, endSec, rollerDiameterMm }, { session, dogs, formatter }) {
    const dog = dogs.find((candidate) => candidate.id === dogId);
    if (!dog || rollerDiameterMm === null) {
        return null;
    }
    // The field shows a rounded diameter, which must not rescale a session that is only moved or trimmed.
    const isSameDiameter =
        formatter.formatInputNumber(rollerDiameterMm) === formatter.formatInputNumber(session.rollerDiameterMm);
    return { dog, startSec, endSec, rollerDiameterMm: isSameDiameter ? session.rollerDiameterMm : rollerDiameterMm };
}
