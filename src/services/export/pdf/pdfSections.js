import escapeHtml from 'escape-html';

import { estimateLineCount } from './estimateLineCount.js';
import {
    CONTENT_WIDTH_PX,
    FIGURE_HEIGHT_PX,
    HEADING_HEIGHT_PX,
    LINE_HEIGHT_PX,
    PORTRAIT_SIZE_PX,
    TEXT_SIZE_PX,
    TITLE_LINE_HEIGHT_PX,
    TITLE_SIZE_PX,
} from './pageLayout.js';

// Every parameter is plain text and is escaped here, except those whose name ends in Html.

const PORTRAIT_GAP_PX = 18;
const BOLD_WIDTH_FACTOR = 1.1;

export function splitParagraphs(text) {
    return text.split(/\r\n|[\r\n]/);
}

export function estimateTextHeightPx(text, widthPx) {
    return estimateLineCount(text, widthPx, TEXT_SIZE_PX) * LINE_HEIGHT_PX;
}

/**
 * Returns a section of `rows` (`{ html, heightPx, keepsWithNext? }`) under an optional heading. The heading and
 * whatever `wrapRows` adds, which is `wrapperHeightPx` high, repeat on each page that the section reaches.
 */
export function createSection({ heading, caption = '', rows, wrapRows = (rowsHtml) => rowsHtml, wrapperHeightPx = 0 }) {
    function renderHeading(isContinued) {
        const text = isContinued ? `${heading} (continued)` : heading;
        return `<h2>${escapeHtml(text)}<small>${escapeHtml(caption)}</small></h2>`;
    }

    return {
        rows,
        frameHeightPx: (heading ? HEADING_HEIGHT_PX : 0) + wrapperHeightPx,
        render: (rowsHtml, isContinued) =>
            `<section>${heading ? renderHeading(isContinued) : ''}${wrapRows(rowsHtml)}</section>`,
    };
}

/** Returns the opening block: `title`, one line for each of `details`, and an optional `.portrait` element. */
export function createTitleSection({ title, details, portraitHtml = '' }) {
    const widthPx = CONTENT_WIDTH_PX - (portraitHtml ? PORTRAIT_SIZE_PX + PORTRAIT_GAP_PX : 0);
    const titleHeightPx = estimateLineCount(title, widthPx, TITLE_SIZE_PX * BOLD_WIDTH_FACTOR) * TITLE_LINE_HEIGHT_PX;
    const textHeightPx = details.reduce((sumPx, line) => sumPx + estimateTextHeightPx(line, widthPx), titleHeightPx);
    const detailsHtml = details.map((line) => `<p class="secondary">${escapeHtml(line)}</p>`).join('');
    const html = `<div class="title-block">${portraitHtml}<div><h1>${escapeHtml(title)}</h1>${detailsHtml}</div></div>`;
    return createSection({ rows: [{ html, heightPx: Math.max(textHeightPx, portraitHtml ? PORTRAIT_SIZE_PX : 0) }] });
}

/** Returns a section of text that keeps its line breaks. */
export function createTextSection({ heading, text, isSecondary = false }) {
    const rows = splitParagraphs(text).map((paragraph) => ({
        html: `<p class="user-text${isSecondary ? ' secondary' : ''}">${escapeHtml(paragraph)}</p>`,
        heightPx: estimateTextHeightPx(paragraph, CONTENT_WIDTH_PX),
    }));
    return createSection({ heading, rows });
}

/** Returns a panel with one line of `text`, in place of a chart or table that has no data. */
export function createNoticeSection({ heading, text }) {
    const html = `<p class="notice secondary">${escapeHtml(text)}</p>`;
    return createSection({ heading, rows: [{ html, heightPx: FIGURE_HEIGHT_PX }] });
}

function renderFigure({ value, label, detail }) {
    const detailHtml = detail ? `<span>${escapeHtml(detail)}</span>` : '';
    return `<div class="figure"><strong>${escapeHtml(value)}</strong><span>${escapeHtml(label)}</span>${detailHtml}</div>`;
}

/** Returns one row of equal tiles. A figure is `{ value, label, detail? }`. */
export function createFigureSection({ heading, caption, figures }) {
    const html = `<div class="figures">${figures.map(renderFigure).join('')}</div>`;
    return createSection({ heading, caption, rows: [{ html, heightPx: FIGURE_HEIGHT_PX }] });
}
