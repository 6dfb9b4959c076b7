import { LIMITS } from '../../../functions/shared/limits.js';

// The sensor counts whole revolutions, so the count is off by less than one.
const COUNT_ERROR = 1;
// Allowance for the tape measure and for lining up the mark.
const BELT_LENGTH_ERROR_M = 0.005;
const MAX_PRECISE_RELATIVE_ERROR = 0.015;

export const BELT_LENGTH_LIMITS_M = { min: 0.5, max: 15 };
export const LAP_COUNT_LIMITS = { min: 1, max: 100 };

/**
 * Derives the roller's effective diameter, which includes belt thickness and slip, from the revolutions
 * counted over `lapCount` laps of the belt. Returns the diameter with its error bound, or a `problem`:
 * 'no-revolutions', 'too-small' or 'too-large'.
 */
export function calibrateRoller({ beltLengthM, lapCount, revolutionCount }) {
    if (revolutionCount <= 0) {
        return { problem: 'no-revolutions' };
    }
    const circumferenceMm = (beltLengthM * lapCount * 1000) / revolutionCount;
    const diameterMm = Math.round((circumferenceMm / Math.PI) * 100) / 100;
    if (diameterMm < LIMITS.rollerDiameterMm.min) {
        return { problem: 'too-small', diameterMm };
    }
    if (diameterMm > LIMITS.rollerDiameterMm.max) {
        return { problem: 'too-large', diameterMm };
    }

    const relativeError = COUNT_ERROR / revolutionCount + BELT_LENGTH_ERROR_M / beltLengthM;
    return {
        problem: null,
        diameterMm,
        errorMm: diameterMm * relativeError,
        relativeError,
        isPrecise: relativeError <= MAX_PRECISE_RELATIVE_ERROR,
    };
}
