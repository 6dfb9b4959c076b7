import escapeHtml from 'escape-html';

import { sumField } from '../../../utils/sumField.js';
import { CELL_PADDING_PX, CONTENT_WIDTH_PX, TABLE_HEADER_HEIGHT_PX } from './pageLayout.js';
import { createSection, estimateTextHeightPx, splitParagraphs } from './pdfSections.js';

const ROW_BORDER_PX = 1;

function getCellClass({ isNumeric, isEmphasized }) {
    return [isNumeric && 'numeric', isEmphasized && 'emphasized'].filter(Boolean).join(' ');
}

function renderHeaderCell(column) {
    const unitHtml = column.unit ? `<small>${escapeHtml(column.unit)}</small>` : '';
    return `<th class="${column.className}" style="width:${column.widthPx}px">${escapeHtml(column.header)}${unitHtml}</th>`;
}

function createCellRow(columns, { cells, note }) {
    const cellsHtml = cells.map((cell, index) => `<td class="${columns[index].className}">${escapeHtml(cell)}</td>`);
    const textHeightsPx = cells.map((cell, index) =>
        estimateTextHeightPx(cell, columns[index].widthPx - 2 * CELL_PADDING_PX),
    );
    return {
        html: `<tr class="row">${cellsHtml.join('')}</tr>`,
        heightPx: Math.max(...textHeightsPx) + 2 * CELL_PADDING_PX + ROW_BORDER_PX,
        keepsWithNext: Boolean(note),
    };
}

// Each paragraph is its own row, so a note taller than a page can continue on the next one.
function createNoteRows(columns, note) {
    const widthPx = CONTENT_WIDTH_PX - columns[0].widthPx - 2 * CELL_PADDING_PX;
    return splitParagraphs(note).map((paragraph, index, paragraphs) => {
        const isLast = index === paragraphs.length - 1;
        const cellHtml = `<td colspan="${columns.length - 1}"><p class="user-text">${escapeHtml(paragraph)}</p></td>`;
        return {
            html: `<tr class="note${isLast ? '' : ' note-continues'}"><td></td>${cellHtml}</tr>`,
            heightPx: estimateTextHeightPx(paragraph, widthPx) + (isLast ? CELL_PADDING_PX : 0),
        };
    });
}

/**
 * Returns a table whose heading and column headers repeat on each page.
 * A column is `{ header, unit?, weight, isNumeric?, isEmphasized? }`, and its width is proportional to `weight`.
 * A row is `{ cells, note? }`, with one string per column; the note is printed under the cells.
 */
export function createTableSection({ heading, caption, columns, rows }) {
    const totalWeight = sumField(columns, 'weight');
    const sizedColumns = columns.map((column) => ({
        ...column,
        className: getCellClass(column),
        widthPx: Math.floor((CONTENT_WIDTH_PX * column.weight) / totalWeight),
    }));
    const headerHtml = sizedColumns.map(renderHeaderCell).join('');

    return createSection({
        heading,
        caption,
        rows: rows.flatMap((row) => [
            createCellRow(sizedColumns, row),
            ...(row.note ? createNoteRows(sizedColumns, row.note) : []),
        ]),
        wrapRows: (rowsHtml) => `<table><thead><tr>${headerHtml}</tr></thead><tbody>${rowsHtml}</tbody></table>`,
        wrapperHeightPx: TABLE_HEADER_HEIGHT_PX,
    });
}
