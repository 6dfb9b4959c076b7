const MAX_TITLE_LENGTH = 40;
// ASCII other than letters and digits, Latin-1 symbols, general punctuation with its bidirectional controls, the
// symbol blocks, variation selectors and surrogate pairs (emoji). Letters of every script are kept.
const SEPARATOR_PATTERN = /[^0-9A-Za-z\u00c0-\u1fff\u2c00-\u2dff\u3040-\ud7ff]+/g;

/** Returns a name such as "Trotwell-Zoë-Rex-report-2026-08-24.pdf" that every file system and share target accepts. */
export function createFileName({ title, kind, date, extension }) {
    const safeTitle = title.normalize('NFC').replace(SEPARATOR_PATTERN, ' ').trim().slice(0, MAX_TITLE_LENGTH);
    const words = ['Trotwell', ...safeTitle.split(' '), kind, date].filter(Boolean);
    return `${words.join('-')}.${extension}`;
}
