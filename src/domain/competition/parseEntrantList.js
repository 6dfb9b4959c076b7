import { LIMITS } from '../../../functions/shared/limits.js';
import { normalizeEntryText, removeInvisibleCharacters, splitListLine } from './splitListLine.js';

const QUOTED_LENGTH = 20;
const NAME_HEADING_PATTERN = /^((dog|dog['’]s|call|entrant)[ _]?)?names?:?$|^(dog|entrant|competitor)s?:?$/i;
const CLASS_HEADING_PATTERN = /^(class|category|division|group|size)([ _]?name)?:?$/i;
const LIST_MARKER_PATTERN = /^\s*(?:[•◦▪‣·●○]|[-–—*+](?=\s)|#?\d{1,3}(?:[.)](?!\d)|\s*[-–:](?=\s))|\(\d{1,3}\))\s*/;
const BARE_NUMBER_PATTERN = /^\s*#?\d{1,3}[\s;,]+(?=\S)/;
const SEPARATOR_LINE_PATTERN = /^([\s;,"=_*•–—-]*|sep=.|```\w*)$/i;

// Below the first line, a header needs both headings: a dog can be called 'Dog', and must not hide the lines above.
function findHeader(lines) {
    for (const [index, line] of lines.entries()) {
        const headings = splitListLine(line.text) ?? [];
        const nameIndex = headings.findIndex((heading) => NAME_HEADING_PATTERN.test(heading));
        const classIndex = headings.findIndex((heading) => CLASS_HEADING_PATTERN.test(heading));
        if (nameIndex !== -1 && (index === 0 || classIndex !== -1)) {
            return { index, text: line.text, headings, nameIndex, classIndex };
        }
    }
    return null;
}

// A number without punctuation counts as numbering only on every line: '50 Cent' and '007' are names.
function removeListMarkers(lines) {
    const isNumbered = lines.length > 1 && lines.every((line) => BARE_NUMBER_PATTERN.test(line.text));
    return lines.map((line) => {
        const hasMarker = LIST_MARKER_PATTERN.test(line.text);
        const pattern = isNumbered && !hasMarker ? BARE_NUMBER_PATTERN : LIST_MARKER_PATTERN;
        return { ...line, text: line.text.replace(pattern, '') };
    });
}

/** Returns `[name, className, ...unexpectedCells]`. A header of one cell is a title and assigns no columns. */
function selectCells(cells, header) {
    if (!header || header.headings.length === 1) {
        return cells;
    }
    return [cells[header.nameIndex], cells[header.classIndex], ...cells.slice(header.headings.length)];
}

function parseLine(line, header) {
    const cells = splitListLine(line.text);
    if (!cells) {
        return { problem: 'has a quotation mark that is not closed' };
    }
    const [name = '', className = '', ...otherCells] = selectCells(cells, header);
    if (otherCells.some(Boolean)) {
        return { problem: 'has more than a name and a class. Put one dog on each line' };
    }
    if (!name) {
        return { problem: 'has no name' };
    }
    if (name.length > LIMITS.nameLength || className.length > LIMITS.nameLength) {
        const subject = name.length > LIMITS.nameLength ? 'name' : 'class';
        return { problem: `has a ${subject} of more than ${LIMITS.nameLength} characters` };
    }
    return { entry: { name, className: className || null } };
}

function quoteLine(line) {
    const characters = [...normalizeEntryText(line.text)];
    return `“${characters.slice(0, QUOTED_LENGTH).join('')}${characters.length > QUOTED_LENGTH ? '…' : ''}”`;
}

function listIgnoredColumns(header) {
    return header.headings.filter(
        (heading, index) => heading && index !== header.nameIndex && index !== header.classIndex,
    );
}

function describeOverflow(entryCount, existingCount) {
    const existingText = existingCount > 0 ? ` and ${existingCount} are already entered` : '';
    return `A competition holds ${LIMITS.entrantCount} dogs. This list has ${entryCount}${existingText}.`;
}

/**
 * Parses a pasted list: one name per line, with an optional class after a comma, semicolon or tab.
 * Returns `entries`, `errors` (messages for the user; the list must not be entered while there are any), and the
 * `ignoredLines` and `ignoredColumns` that a header row excluded.
 */
export function parseEntrantList(text, existingCount = 0) {
    const lines = text
        .split(/\r\n|[\n\r\u2028\u2029]/)
        .map((lineText, index) => ({ number: index + 1, text: removeInvisibleCharacters(lineText) }))
        .filter((line) => !SEPARATOR_LINE_PATTERN.test(line.text));
    const header = findHeader(lines);
    const firstEntryIndex = header ? header.index + 1 : 0;
    const entryLines = lines.slice(firstEntryIndex).filter((line) => line.text !== header?.text);

    const entries = [];
    const errors = [];
    // When the name is not the first column, a leading number is a column that the header accounts for.
    for (const line of header?.nameIndex > 0 ? entryLines : removeListMarkers(entryLines)) {
        const { entry, problem } = parseLine(line, header);
        if (entry) {
            entries.push(entry);
        } else {
            errors.push(`Line ${line.number} (${quoteLine(line)}) ${problem}.`);
        }
    }
    if (entryLines.length === 0) {
        errors.push('Paste or type at least one name.');
    }
    if (existingCount + entries.length > LIMITS.entrantCount) {
        errors.unshift(describeOverflow(entries.length, existingCount));
    }
    return {
        entries,
        errors,
        ignoredLines: lines.slice(0, firstEntryIndex).map((line) => normalizeEntryText(line.text)),
        ignoredColumns: header ? listIgnoredColumns(header) : [],
    };
}
