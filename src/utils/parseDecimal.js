const DECIMAL_PATTERN = /^([+-]?\d*)(?:([.,])(\d*))?$/;
const THOUSANDS_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ARABIC_DECIMAL_SEPARATOR = '\u066b';

/** Maps full-width, Arabic-Indic and Persian digits, which number pads of those locales emit, to ASCII. */
function normalizeDigits(text) {
    return text
        .normalize('NFKC')
        .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.codePointAt(0) % 16))
        .replace(ARABIC_DECIMAL_SEPARATOR, '.');
}

function removeSuffix(text, suffix) {
    return text.toLowerCase().endsWith(suffix.toLowerCase()) ? text.slice(0, text.length - suffix.length) : text;
}

/**
 * Parses a typed number with a decimal comma or point, optionally followed by `unitSymbol`.
 * Returns `{ value }`, where blank text gives null, or `{ error }` with a message for the user.
 * Three digits after a separator other than the locale's `decimalSeparator` may be a thousands group, and are refused.
 */
export function parseDecimal(text, { decimalSeparator = '.', unitSymbol = '' } = {}) {
    const trimmedText = normalizeDigits(text).trim();
    if (trimmedText === '') {
        return { value: null };
    }

    const numberText = removeSuffix(trimmedText, unitSymbol).trim();
    const match = DECIMAL_PATTERN.exec(numberText);
    if (!match || !/\d/.test(numberText)) {
        const hasSeveralSeparators = /[.,].*[.,]/.test(numberText);
        return {
            error: hasSeveralSeparators
                ? `Use only one comma or point, like 20${decimalSeparator}5.`
                : `Enter a number, like 20 or 20${decimalSeparator}5.`,
        };
    }

    const [, integerDigits, separator, fractionDigits = ''] = match;
    const value = Number(`${integerDigits}.${fractionDigits}`);
    if (separator !== decimalSeparator && THOUSANDS_PATTERN.test(numberText)) {
        const decimalText = String(value).replace('.', decimalSeparator);
        return {
            error: `“${numberText}” could mean ${integerDigits}${fractionDigits} or ${decimalText}. Type the one you mean.`,
        };
    }
    return { value };
}
