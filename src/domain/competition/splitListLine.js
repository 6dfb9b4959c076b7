import Papa from 'papaparse';

// In order of precedence: a comma can be part of a name in a list that tabs or semicolons separate.
const DELIMITERS = ['\t', ';', ','];
const QUOTED_TEXT_PATTERN = /"[^"]*"/g;
const NO_QUOTE_CHARACTER = '\0';
// NUL, zero-width space, direction marks, word joiner and BOM. The zero-width joiner is kept, because emoji need it.
const INVISIBLE_CHARACTER_PATTERN = /[\0\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

export function removeInvisibleCharacters(text) {
    return text.replace(INVISIBLE_CHARACTER_PATTERN, '');
}

/** Trims `text`, collapses its white space and composes its accents, so that equal names are equal strings. */
export function normalizeEntryText(text) {
    return text.replace(/\s+/g, ' ').trim().normalize('NFC');
}

/** Splits one line of a pasted list into normalized cells. Returns null when a quoted cell is not closed. */
export function splitListLine(line) {
    const unquotedText = line.replace(QUOTED_TEXT_PATTERN, '');
    if (/(^|[\t;,])\s*"/.test(unquotedText)) {
        return null;
    }
    const delimiter = DELIMITERS.find((candidate) => unquotedText.includes(candidate)) ?? ',';
    // papaparse recognizes a quote only directly after the delimiter, and people type a space there.
    const text = line.replace(new RegExp(`(^|${delimiter}) +"`, 'g'), '$1"');
    const parsed = Papa.parse(text, { delimiter });
    // A name that starts with a quoted nickname ("Rocket" Rex) is malformed CSV, so its quotes are literal.
    const { data } = parsed.errors.length > 0 ? Papa.parse(text, { delimiter, quoteChar: NO_QUOTE_CHARACTER }) : parsed;
    return (data[0] ?? []).map(normalizeEntryText);
}
