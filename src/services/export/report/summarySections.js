import escapeHtml from 'escape-html';

import { formatWeightWithUnit } from '../../../domain/dog/formatWeight.js';
import { formatTotalTime } from '../../../domain/dog/summarizeReport.js';
import { formatClock, formatDuration, MISSING_VALUE } from '../../../utils/formatDuration.js';
import { createFigureSection, createSection } from '../pdf/pdfSections.js';
import { PDF_COLORS } from '../pdf/pdfStyles.js';

const GAIT_BAR_HEIGHT_PX = 36;
const GAIT_PARTS = [
    { label: 'Walk', field: 'walkSec', color: PDF_COLORS.walk },
    { label: 'Trot', field: 'trotSec', color: PDF_COLORS.trot },
    { label: 'Run', field: 'runSec', color: PDF_COLORS.run },
    { label: 'Standing', field: 'stillSec', color: PDF_COLORS.still },
];

export function createTotalsSection({ totals, latestWeight }, formatter) {
    const { distance, speed, formatNumber } = formatter;
    return createFigureSection({
        figures: [
            { value: formatNumber(totals.sessionCount), label: totals.sessionCount === 1 ? 'Session' : 'Sessions' },
            { value: distance.formatWithUnit(totals.distanceM, 1), label: 'Distance' },
            { value: formatTotalTime(totals.activeSec, formatter), label: 'Time' },
            { value: speed.formatWithUnit(totals.avgMs), label: 'Average speed' },
            { value: formatWeightWithUnit(latestWeight?.kg, formatter), label: 'Latest weight' },
        ],
    });
}

export function createGaitSection({ totals }) {
    const parts = GAIT_PARTS.filter(({ field }) => totals[field] > 0);
    const segments = parts.map(({ field, color }) => `<i style="flex:${totals[field]};background:${color}"></i>`);
    const legend = parts.map(({ label, field, color }) => {
        const percent = Math.round((100 * totals[field]) / totals.activeSec);
        const text = escapeHtml(`${formatDuration(totals[field])} (${percent || '<1'}%)`);
        return `<span><i style="background:${color}"></i><b>${label}</b> ${text}</span>`;
    });
    const html = `<div class="stacked-bar">${segments.join('')}</div><div class="legend">${legend.join('')}</div>`;
    return createSection({
        heading: 'Time by gait',
        caption: 'Estimated from speed',
        rows: [{ html, heightPx: GAIT_BAR_HEIGHT_PX }],
    });
}

export function createBestsSection({ bests }, { distance, speed, formatDate }) {
    function createFigure(label, best, formatValue) {
        if (!best) return { label, value: MISSING_VALUE };
        const detail = best.session ? formatDate(best.session.startedAt) : `Week of ${formatDate(best.weekStartDate)}`;
        return { label, value: formatValue(best.value), detail };
    }

    return createFigureSection({
        heading: 'Bests in this period',
        figures: [
            createFigure('Longest distance', bests.longestDistance, distance.formatWithUnit),
            createFigure('Longest session', bests.longestSession, formatClock),
            createFigure('Fastest minute', bests.fastestMinute, speed.formatWithUnit),
            createFigure('Biggest week', bests.biggestWeek, (distanceM) => distance.formatWithUnit(distanceM, 1)),
        ],
    });
}
