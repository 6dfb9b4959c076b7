// 0, O, 1, I and L are excluded because they are easily misread.
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_HOURS = 72;

const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);
// Whitespace, hyphens, and the dashes and zero-width characters that keyboards and messengers substitute or insert.
const SEPARATOR_PATTERN = /[\s\-\u200b-\u2015\u2212]/g;

export function normalizeCode(text) {
    return text.replace(SEPARATOR_PATTERN, '').toUpperCase();
}

export function isWellFormedCode(code) {
    return CODE_PATTERN.test(code);
}

export function formatCode(code) {
    return `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
}
