import escapeHtml from 'escape-html';

import { CONTENT_WIDTH_PX } from '../pdf/pageLayout.js';
import { createSection } from '../pdf/pdfSections.js';
import { PDF_COLORS } from '../pdf/pdfStyles.js';

const PLOT_LEFT_PX = 34;
const PLOT_TOP_PX = 16;
const X_AXIS_HEIGHT_PX = 20;
const TICK_FRACTION_DIGITS = 2;

export const PLOT = { leftPx: PLOT_LEFT_PX, rightPx: CONTENT_WIDTH_PX, widthPx: CONTENT_WIDTH_PX - PLOT_LEFT_PX };

export function renderLabel(text, { x, y, anchor = 'middle', isEmphasized = false }) {
    const className = isEmphasized ? 'emphasized' : '';
    return `<text x="${x}" y="${y}" text-anchor="${anchor}" class="${className}">${escapeHtml(text)}</text>`;
}

/**
 * Returns a section with a chart whose y axis spans `ticks`.
 * `renderMarks({ getY, baselineY, labelY })` returns the SVG of the data and of the x axis labels.
 */
export function createChartSection({ heading, caption, heightPx, ticks, formatter, renderMarks }) {
    const baselineY = heightPx - X_AXIS_HEIGHT_PX;
    const pixelsPerUnit = (baselineY - PLOT_TOP_PX) / (ticks.at(-1) - ticks[0]);
    const getY = (value) => baselineY - (value - ticks[0]) * pixelsPerUnit;

    const gridLines = ticks.map((tick) => {
        const y = getY(tick);
        const text = formatter.formatNumber(tick, 0, TICK_FRACTION_DIGITS);
        const label = renderLabel(text, { x: PLOT_LEFT_PX - 8, y: y + 3, anchor: 'end' });
        return `<path d="M${PLOT_LEFT_PX} ${y}H${PLOT.rightPx}" stroke="${PDF_COLORS.border}"/>${label}`;
    });
    const marks = renderMarks({ getY, baselineY, labelY: heightPx - 4 });
    const html = `<svg width="${CONTENT_WIDTH_PX}" height="${heightPx}">${gridLines.join('')}${marks}</svg>`;
    return createSection({ heading, caption, rows: [{ html, heightPx }] });
}
