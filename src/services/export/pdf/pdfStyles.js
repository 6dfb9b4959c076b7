import { LIGHT_THEME, withOpacity } from '../../../constants/theme.js';
import {
    CELL_PADDING_PX,
    FIGURE_HEIGHT_PX,
    HEADING_HEIGHT_PX,
    LINE_HEIGHT_PX,
    PAGE_HEADER_HEIGHT_PX,
    PAGE_MARGIN_PX,
    PAGE_WIDTH_PX,
    PORTRAIT_SIZE_PX,
    SECTION_GAP_PX,
    TABLE_HEADER_HEIGHT_PX,
    TEXT_SIZE_PX,
    TITLE_LINE_HEIGHT_PX,
    TITLE_SIZE_PX,
} from './pageLayout.js';

const { colors, tones } = LIGHT_THEME;

export const PDF_COLORS = {
    text: colors.text,
    secondaryText: colors.secondaryText,
    border: colors.border,
    surface: colors.background,
    brand: colors.link,
    chart: colors.chart,
    chartMuted: withOpacity(colors.chart, 0.45),
    chartArea: tones.primary.tint,
    goal: colors.accent,
    walk: tones.walk.color,
    trot: tones.trot.color,
    run: tones.run.color,
    still: tones.rest.color,
};

const { text, secondaryText, border, surface, brand } = PDF_COLORS;

// expo-print passes page margins only to iOS, so they are padding here. The fonts are the system's, because
// Android prints as soon as the page has loaded and cannot read the app's font assets.
export const PDF_STYLES = `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { width: ${PAGE_WIDTH_PX}px; margin: 0 auto; color: ${text}; overflow-wrap: anywhere;
    font: ${TEXT_SIZE_PX}px/${LINE_HEIGHT_PX}px -apple-system, Roboto, Inter, Helvetica, Arial, sans-serif;
    font-variant-numeric: tabular-nums; }
svg { display: block; }
svg text { font-size: 10px; fill: ${secondaryText}; }
svg .emphasized { fill: ${text}; stroke: white; stroke-width: 3px; paint-order: stroke; }
.page { padding: 36px ${PAGE_MARGIN_PX}px 0; }
.page + .page { page-break-before: always; }
.page-header { display: flex; align-items: center; gap: 8px; height: ${PAGE_HEADER_HEIGHT_PX}px;
    border-bottom: 2px solid ${brand}; color: ${secondaryText}; font-size: 11px; white-space: nowrap; }
.brand { margin-right: 24px; color: ${brand}; font-size: 18px; font-weight: 800; }
.running-title { flex: 1; min-width: 0; overflow: hidden; text-overflow: ellipsis; text-align: right; }
.page-number { margin-left: 12px; color: ${text}; font-weight: 600; }
section { padding-top: ${SECTION_GAP_PX}px; }
h1 { font-size: ${TITLE_SIZE_PX}px; line-height: ${TITLE_LINE_HEIGHT_PX}px; font-weight: 800; }
h2 { display: flex; justify-content: space-between; height: ${HEADING_HEIGHT_PX}px; font-size: 15px; line-height: 20px; }
h2 small { color: ${secondaryText}; font-size: 11px; font-weight: 400; }
.secondary { color: ${secondaryText}; }
.user-text { min-height: ${LINE_HEIGHT_PX}px; white-space: pre-wrap; }
.title-block { display: flex; align-items: center; gap: 18px; }
.portrait { flex: none; width: ${PORTRAIT_SIZE_PX}px; height: ${PORTRAIT_SIZE_PX}px; border-radius: 50%;
    background: ${brand}; color: white; font-size: 32px; font-weight: 800; line-height: ${PORTRAIT_SIZE_PX}px;
    text-align: center; }
.notice { display: flex; align-items: center; justify-content: center; height: ${FIGURE_HEIGHT_PX}px;
    border-radius: 10px; background: ${surface}; }
.figures { display: flex; gap: 8px; }
.figure { flex: 1; min-width: 0; height: ${FIGURE_HEIGHT_PX}px; padding: 8px 12px; border-radius: 10px;
    display: flex; flex-direction: column; justify-content: center; background: ${surface}; white-space: nowrap; }
.figure > * { overflow: hidden; text-overflow: ellipsis; }
.figure strong { font-size: 18px; line-height: 24px; font-weight: 800; }
.figure span { color: ${secondaryText}; font-size: 11px; line-height: 15px; }
.stacked-bar { display: flex; gap: 2px; height: 10px; margin-bottom: 9px; border-radius: 5px; overflow: hidden; }
.legend { display: flex; gap: 22px; white-space: nowrap; }
.legend i { display: inline-block; width: 8px; height: 8px; margin-right: 6px; border-radius: 50%; }
table { width: 100%; table-layout: fixed; border-spacing: 0; }
th, td { padding: ${CELL_PADDING_PX}px; text-align: left; vertical-align: top; }
th { height: ${TABLE_HEADER_HEIGHT_PX}px; background: ${surface}; font-size: 11px; line-height: 14px;
    white-space: nowrap; vertical-align: middle; }
th small { display: block; color: ${secondaryText}; font-size: 10px; font-weight: 400; }
.row td { border-top: 1px solid ${border}; }
.note td { padding-top: 0; color: ${secondaryText}; }
.note-continues td { padding-bottom: 0; }
.numeric { text-align: right; }
.emphasized { font-weight: 700; }
`;
