import { formatWeight, formatWeightWithUnit } from '../../../domain/dog/formatWeight.js';
import { describeWeightChange, getWeightTicks } from '../../../domain/dog/weightEntries.js';
import { parseCalendarDate } from '../../../utils/calendarDate.js';
import { createNoticeSection } from '../pdf/pdfSections.js';
import { PDF_COLORS } from '../pdf/pdfStyles.js';
import { createChartSection, PLOT, renderLabel } from './chartFrame.js';

const HEADING = 'Weight';
const HEIGHT_PX = 124;
const SIDE_PADDING_PX = 36;
const MIN_LABEL_GAP_PX = 72;
const MAX_MARKER_COUNT = 40;

function positionEntries(weights) {
    const times = weights.map((entry) => parseCalendarDate(entry.date).getTime());
    const spanMillis = times.at(-1) - times[0];
    return weights.map((entry, index) => {
        const fraction = spanMillis === 0 ? 0.5 : (times[index] - times[0]) / spanMillis;
        return { ...entry, x: PLOT.leftPx + SIDE_PADDING_PX + fraction * (PLOT.widthPx - 2 * SIDE_PADDING_PX) };
    });
}

// Works back from the latest entry, which is always labelled.
function selectLabelledPoints(points) {
    const labelledPoints = [];
    for (const point of [...points].reverse()) {
        if (labelledPoints.length === 0 || labelledPoints.at(-1).x - point.x >= MIN_LABEL_GAP_PX) {
            labelledPoints.push(point);
        }
    }
    return labelledPoints;
}

function describeMissingWeights(latestWeight, formatter) {
    if (!latestWeight) return 'No weight was recorded.';
    const latest = `${formatWeightWithUnit(latestWeight.kg, formatter)} on ${formatter.formatDate(latestWeight.date)}`;
    return `No weight was recorded in this period. The last one before it was ${latest}.`;
}

export function createWeightChartSection({ weights, latestWeight }, formatter) {
    if (weights.length === 0) {
        const text = describeMissingWeights(latestWeight, formatter);
        return createNoticeSection({ heading: HEADING, text });
    }

    const { weight } = formatter;
    const { chart, chartArea } = PDF_COLORS;

    function renderMarks({ getY, baselineY, labelY }) {
        const points = positionEntries(weights).map((point) => ({ ...point, y: getY(weight.fromSi(point.kg)) }));
        const linePath = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
        const labelledPoints = selectLabelledPoints(points);
        const markedPoints = points.length <= MAX_MARKER_COUNT ? points : labelledPoints;

        return [
            `<path d="${linePath}V${baselineY}H${points[0].x}Z" fill="${chartArea}"/>`,
            `<path d="${linePath}" fill="none" stroke="${chart}" stroke-width="2" stroke-linejoin="round"/>`,
            ...markedPoints.map(
                ({ x, y }) => `<circle cx="${x}" cy="${y}" r="3" fill="white" stroke="${chart}" stroke-width="2"/>`,
            ),
            ...labelledPoints.flatMap(({ x, y, kg, date }) => [
                renderLabel(formatWeight(kg, formatter), { x, y: y - 8, isEmphasized: true }),
                renderLabel(formatter.formatDate(date), { x, y: labelY }),
            ]),
        ].join('');
    }

    return createChartSection({
        heading: HEADING,
        caption: [weight.symbol, describeWeightChange(weights, formatter)].filter(Boolean).join(' · '),
        heightPx: HEIGHT_PX,
        ticks: getWeightTicks(weights.map((entry) => weight.fromSi(entry.kg))),
        formatter,
        renderMarks,
    });
}
