import { formatDiameter } from '../../domain/calibration/rollerSize.js';
import {
    describeMissingResult,
    describePartialRun,
    formatOrdinal,
    formatRunDuration,
    METRIC_LABELS,
} from '../../domain/competition/competitionText.js';
import { createResultFormat } from '../../domain/competition/createResultFormat.js';
import { listClassNames } from '../../domain/competition/entrants.js';
import { PODIUM_SIZE, rankClass } from '../../domain/competition/ranking.js';
import { formatCount } from '../../utils/formatCount.js';
import { createFileName } from '../export/fileName.js';
import { createFigureSection, createTitleSection } from '../export/pdf/pdfSections.js';
import { createTableSection } from '../export/pdf/pdfTable.js';
import { renderPdfDocument } from '../export/pdf/renderPdfDocument.js';

const DOG_COLUMN = { header: 'Dog', weight: 5, isEmphasized: true, getCell: ({ entrant }) => entrant.displayName };
const CLASS_COLUMN = { header: 'Class', weight: 3, getCell: ({ entrant }) => entrant.className ?? '' };

/** A column's `getCell(item)` gives its text for each of `items`. A column without any text is left out. */
function createTable({ heading, columns, items, getNote }) {
    const shownColumns = columns.filter((column) => items.some(column.getCell));
    const rows = items.map((item) => ({
        cells: shownColumns.map((column) => column.getCell(item)),
        note: getNote?.(item),
    }));
    return createTableSection({ heading, columns: shownColumns, rows });
}

function createHeaderSection({ event: { competition, entrants, runs }, formatter }, nowMillis) {
    const { name, date, runSec, metric, status } = competition;
    const diametersMm = [...new Set(runs.map((run) => run.rollerDiameterMm))];
    const diameterText = diametersMm.map((diameterMm) => formatDiameter(diameterMm, formatter)).join(' and ');
    const printedAtText = `${formatter.formatDate(nowMillis)}, ${formatter.formatTime(nowMillis)}`;
    const facts = [
        formatter.formatDate(date),
        formatCount(entrants.length, 'dog'),
        formatCount(runs.length, 'run'),
        status === 'done' ? 'Final results' : `Provisional results as of ${printedAtText}`,
    ];
    const rules = [
        `${METRIC_LABELS[metric]} in ${formatRunDuration(runSec)} from the first step.`,
        'Each dog’s best run counts, and a tie goes to the earlier run.',
        `Roller: ${diameterText}.`,
    ];
    return createTitleSection({ title: name, details: [facts.join(' · '), rules.join(' ')] });
}

function createPodiumSection({ event, resultFormat }) {
    return createFigureSection({
        figures: event.ranking.ranked.slice(0, PODIUM_SIZE).map(({ rank, entrant, bestRun }) => ({
            value: `${formatOrdinal(rank)} · ${entrant.displayName}`,
            label: [resultFormat.formatWithUnit(bestRun), entrant.className].filter(Boolean).join(' · '),
        })),
    });
}

function createRankingTable({ event, formatter, resultFormat }, className) {
    const { metric, runSec } = event.competition;
    const { unit, formatValue } = resultFormat;
    const formatOtherRuns = ({ runs, bestRun }) =>
        runs
            .filter((run) => run !== bestRun)
            .map((run) => (run.voidReason ? 'void' : formatValue(run)))
            .join(' · ');
    const formatResult = ({ bestRun, isTied }) => `${isTied ? 'tie · ' : ''}${formatValue(bestRun)}`;

    return createTable({
        heading: className ? `Class: ${className}` : 'Overall',
        columns: [
            { header: 'Place', weight: 1.3, isEmphasized: true, getCell: ({ rank }) => String(rank) },
            ...(className ? [DOG_COLUMN] : [DOG_COLUMN, CLASS_COLUMN]),
            { header: 'Other runs', unit, weight: 3.6, isNumeric: true, getCell: formatOtherRuns },
            {
                header: 'Ran at',
                weight: 2,
                isNumeric: true,
                getCell: ({ bestRun }) => formatter.formatTime(bestRun.at),
            },
            {
                header: METRIC_LABELS[metric],
                unit,
                weight: 2.6,
                isNumeric: true,
                isEmphasized: true,
                getCell: formatResult,
            },
        ],
        items: rankClass(event, className).ranked,
        getNote: ({ bestRun }) => describePartialRun(bestRun, runSec),
    });
}

function createUnrankedTable({ event }) {
    return createTable({
        heading: 'Without a result',
        columns: [DOG_COLUMN, CLASS_COLUMN, { header: 'Status', weight: 4, getCell: describeMissingResult }],
        items: event.ranking.unranked,
    });
}

function createVoidedRunTable({ event: { ranking }, formatter, resultFormat }) {
    return createTable({
        heading: 'Voided runs',
        columns: [
            DOG_COLUMN,
            { header: 'Ran at', weight: 2, getCell: ({ run }) => formatter.formatTime(run.at) },
            { header: 'Measured', weight: 2.6, getCell: ({ run }) => resultFormat.formatWithUnit(run) },
            { header: 'Reason', weight: 8, getCell: ({ run }) => run.voidReason },
        ],
        items: [...ranking.ranked, ...ranking.unranked].flatMap(({ entrant, runs }) =>
            runs.filter((run) => run.voidReason).map((run) => ({ entrant, run })),
        ),
    });
}

/** Returns `{ fileName, html }` of the results of `event`, which has at least one ranked entrant. */
export function createLeaderboardPdf({ event, formatter, nowMillis }) {
    const { name, date } = event.competition;
    const context = { event, formatter, resultFormat: createResultFormat(formatter, event) };
    const sections = [
        createHeaderSection(context, nowMillis),
        createPodiumSection(context),
        ...[null, ...listClassNames(event.entrants)].map((className) => createRankingTable(context, className)),
        createUnrankedTable(context),
        createVoidedRunTable(context),
    ];

    return {
        fileName: createFileName({ title: name, kind: 'results', date, extension: 'pdf' }),
        html: renderPdfDocument({ title: `${name} · Results`, sections }),
    };
}
