import { getAxisTicks } from '../../../utils/getAxisTicks.js';
import { PDF_COLORS } from '../pdf/pdfStyles.js';
import { createChartSection, PLOT, renderLabel } from './chartFrame.js';

const HEIGHT_PX = 156;
const MAX_BAR_WIDTH_PX = 34;
const BAR_WIDTH_RATIO = 0.66;
const MIN_VALUE_LABEL_WIDTH_PX = 26;
const SHORT_DATE_WIDTH_PX = 50;
const FULL_DATE_WIDTH_PX = 84;
const MAX_SHORT_DATE_WEEK_COUNT = 26;

const PAINT_BY_BAR_STYLE = {
    solid: `fill="${PDF_COLORS.chart}"`,
    pale: `fill="${PDF_COLORS.chartMuted}"`,
    outline: `fill="white" stroke="${PDF_COLORS.chart}" stroke-width="1.5"`,
};

function getBarStyle({ goalM, isGoalMet, isPartial }) {
    if (isGoalMet) return 'solid';
    if (isPartial) return 'outline';
    return goalM === null ? 'solid' : 'pale';
}

function describeLegend(weeks, distance) {
    const goalM = weeks.at(-1).goalM;
    const barStyles = weeks.filter((week) => week.distanceM > 0).map(getBarStyle);
    return [
        `${distance.symbol} per week`,
        weeks.some((week) => week.goalM !== null) &&
            `dashed: goal${goalM === null ? '' : ` (${distance.formatWithUnit(goalM, 0, 1)})`}`,
        barStyles.includes('pale') && 'pale: below goal',
        barStyles.includes('outline') && 'outline: partial week',
    ]
        .filter(Boolean)
        .join(' · ');
}

export function createWeeklyChartSection(weeks, formatter) {
    const { distance } = formatter;
    const maxM = Math.max(1, ...weeks.map((week) => Math.max(week.distanceM, week.goalM ?? 0)));
    const slotWidthPx = PLOT.widthPx / weeks.length;
    const barWidthPx = Math.min(MAX_BAR_WIDTH_PX, slotWidthPx * BAR_WIDTH_RATIO);
    const getCenterX = (index) => PLOT.leftPx + (index + 0.5) * slotWidthPx;

    function renderBar(week, index, { getY, baselineY }) {
        if (week.distanceM === 0) return '';
        const [x, y] = [getCenterX(index), getY(distance.fromSi(week.distanceM))];
        const size = `width="${barWidthPx}" height="${baselineY - y}" rx="${barWidthPx / 8}"`;
        return `<rect x="${x - barWidthPx / 2}" y="${y}" ${size} ${PAINT_BY_BAR_STYLE[getBarStyle(week)]}/>`;
    }

    function renderGoalLine({ getY }) {
        const segments = weeks.map(({ goalM }, index) => {
            if (goalM === null) return '';
            const y = getY(distance.fromSi(goalM));
            const startX = PLOT.leftPx + index * slotWidthPx;
            const start = Number.isFinite(weeks[index - 1]?.goalM) ? `V${y}` : `M${startX} ${y}`;
            return `${start}H${startX + slotWidthPx}`;
        });
        return `<path d="${segments.join('')}" fill="none" stroke="${PDF_COLORS.goal}" stroke-width="2" stroke-dasharray="5 4"/>`;
    }

    function renderValueLabel({ distanceM }, index, { getY }) {
        if (distanceM === 0 || slotWidthPx < MIN_VALUE_LABEL_WIDTH_PX) return '';
        const position = { x: getCenterX(index), y: getY(distance.fromSi(distanceM)) - 5 };
        return renderLabel(distance.format(distanceM, 1), { ...position, isEmphasized: true });
    }

    function renderDateLabel({ weekStartDate }, index, { labelY }) {
        const hasYear = weeks.length > MAX_SHORT_DATE_WEEK_COUNT;
        const labelWidthPx = hasYear ? FULL_DATE_WIDTH_PX : SHORT_DATE_WIDTH_PX;
        const x = getCenterX(index);
        if (index % Math.ceil(labelWidthPx / slotWidthPx) !== 0 || x + labelWidthPx / 2 > PLOT.rightPx) return '';
        const text = hasYear ? formatter.formatDate(weekStartDate) : formatter.formatShortDate(weekStartDate);
        return renderLabel(text, { x, y: labelY });
    }

    return createChartSection({
        heading: 'Weekly distance',
        caption: describeLegend(weeks, distance),
        heightPx: HEIGHT_PX,
        ticks: getAxisTicks(0, distance.fromSi(maxM), 4),
        formatter,
        renderMarks(scale) {
            const renderEach = (render) => weeks.map((week, index) => render(week, index, scale)).join('');
            return (
                renderEach(renderBar) +
                renderGoalLine(scale) +
                renderEach(renderValueLabel) +
                renderEach(renderDateLabel)
            );
        },
    });
}
