import { mixed } from 'yup';
import { parseDecimal } from './parseDecimal.js';

const UNITLESS = { symbol: '', fromSi: (value) => value, toSi: (value) => value };
const LIMIT_FRACTION_DIGITS = 2;
const LIMIT_SCALE = 10 ** LIMIT_FRACTION_DIGITS;
// Absorbs the binary rounding of a unit conversion, so that a typed limit is inside the range.
const CONVERSION_TOLERANCE = 1e-9;

/**
 * Creates the yup schema of a number field. It casts the typed text, in `unit`, to an SI number, or to null when blank.
 * `min` and `max` are SI values. With a `requiredMessage`, blank text is refused.
 */
export function createDecimalSchema({ formatter, unit = UNITLESS, min, max, isInteger = false, requiredMessage }) {
    const parseText = (text) =>
        parseDecimal(String(text ?? ''), { decimalSeparator: formatter.decimalSeparator, unitSymbol: unit.symbol });

    // The limits are rounded inwards, so that both numbers in the message are accepted.
    const minTyped = Math.ceil(unit.fromSi(min) * LIMIT_SCALE - CONVERSION_TOLERANCE) / LIMIT_SCALE;
    const maxTyped = Math.floor(unit.fromSi(max) * LIMIT_SCALE + CONVERSION_TOLERANCE) / LIMIT_SCALE;

    function findError(text) {
        const { value, error } = parseText(text);
        if (error) {
            return error;
        }
        if (value === null) {
            return requiredMessage;
        }
        if (isInteger && !Number.isInteger(value)) {
            return 'Enter a whole number.';
        }
        const siValue = unit.toSi(value);
        if (siValue < min - CONVERSION_TOLERANCE || siValue > max + CONVERSION_TOLERANCE) {
            const minText = formatter.formatInputNumber(minTyped, LIMIT_FRACTION_DIGITS);
            const maxText = formatter.formatInputNumber(maxTyped, LIMIT_FRACTION_DIGITS);
            return `Enter a number from ${minText} to ${`${maxText} ${unit.symbol}`.trim()}.`;
        }
        return undefined;
    }

    return mixed()
        .nullable()
        .transform((text) => {
            const { value } = parseText(text);
            return value === null || findError(text) ? null : Math.min(max, Math.max(min, unit.toSi(value)));
        })
        .test('decimal', (_value, context) => {
            const message = findError(context.originalValue);
            // A function keeps yup from interpolating `${...}` in typed text.
            return message ? context.createError({ message: () => message }) : true;
        });
}
