import { string } from 'yup';

import { CODE_ALPHABET, CODE_LENGTH, isWellFormedCode, normalizeCode } from '../../../functions/shared/codes.js';

const FORMATTED_CODE_PATTERN = new RegExp(`\\b[${CODE_ALPHABET}]{3}-[${CODE_ALPHABET}]{3}\\b`, 'g');

/** Returns the last formatted code in a pasted message, or `text` itself if it contains none. */
export function extractCode(text) {
    return text.match(FORMATTED_CODE_PATTERN)?.at(-1) ?? text;
}

/** Casts typed or pasted text to a code. A malformed code fails here, so it does not count as a wrong attempt. */
export const typedCodeSchema = string()
    .transform((text) => normalizeCode(extractCode(text)))
    .test('code', (code, { createError }) => {
        if (code?.length !== CODE_LENGTH) {
            return createError({ message: `Enter all ${CODE_LENGTH} characters of the code, and nothing else.` });
        }
        return (
            isWellFormedCode(code) ||
            createError({ message: 'Check the code: it has only letters and digits, and never 0, 1, I, L or O.' })
        );
    });
