// Upper estimates of glyph widths in em for the system sans-serif fonts. Overestimating only ends a page early.
const NARROW_WIDTH_EM = 0.36;
const REGULAR_WIDTH_EM = 0.62;
const CAPITAL_WIDTH_EM = 0.76;
const FULL_WIDTH_EM = 1.05;
const EMOJI_WIDTH_EM = 1.4;

function getCharacterWidthEm(character) {
    if (character.length > 1) return EMOJI_WIDTH_EM;
    if ('mwMW@%'.includes(character) || character >= '\u0900') return FULL_WIDTH_EM;
    if (" fijlrt.,:;'!".includes(character)) return NARROW_WIDTH_EM;
    return character > 'z' || (character >= 'A' && character <= 'Z') ? CAPITAL_WIDTH_EM : REGULAR_WIDTH_EM;
}

/** Returns an upper estimate of the lines that `text` occupies when it wraps at spaces within `widthPx`. */
export function estimateLineCount(text, widthPx, fontSizePx) {
    const lineWidthEm = widthPx / fontSizePx;
    if (text.length * FULL_WIDTH_EM <= lineWidthEm) return 1;

    let lineCount = 1;
    let usedWidthEm = 0;
    for (const word of text.split(' ')) {
        const wordWidthEm = [...word].reduce((widthEm, character) => widthEm + getCharacterWidthEm(character), 0);
        if (usedWidthEm > 0 && usedWidthEm + wordWidthEm > lineWidthEm) {
            lineCount += 1;
            usedWidthEm = 0;
        }
        usedWidthEm += wordWidthEm;
        lineCount += Math.floor(usedWidthEm / lineWidthEm);
        usedWidthEm = (usedWidthEm % lineWidthEm) + NARROW_WIDTH_EM;
    }
    return lineCount;
}
