import { formatDiameter } from '../../domain/calibration/rollerSize.js';
import {
    describeMissingResult,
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

function createHeaderSection({ competition, entrants, runs }, formatter, nowMillis) {
    const { name, date, runSec, metric, status } = competition;
    const diameters = [...new Set(runs.map((run) => run.rollerDiameterMm))];
    const diameterText = diameters.map((diameterMm) => formatDiameter(diameterMm, formatter)).join(' and ');
    const printedAtText = `${formatter.formatDate(nowMillis)}, ${formatter.formatTime(nowMillis)}`;
    return createTitleSection({
        title: name,
        details: [
            `${formatter.formatDate(date)} · ${formatCount(entrants.length, 'dog')} · ${formatCount(runs.length, 'run')}` +
                ` · ${status === 'done' ? 'Final results' : `Provisional results at ${printedAtText}`}`,
            `${METRIC_LABELS[metric]} in ${formatRunDuration(runSec)} from the first step, on a ${diameterText} roller.` +
                ' Each dog’s best run counts, and a tie goes to the earlier run.',
        ],
    });
}

function createPodiumSection(ranked, resultFormat) {
    return createFigureSection({
        figures: ranked.slice(0, PODIUM_SIZE).map(({ rank, entrant, bestRun }) => ({
            value: `${formatOrdinal(rank)} · ${entrant.displayName}`,
            label: [resultFormat.formatWithUnit(bestRun), entrant.className].filter(Boolean).join(' · '),
        })),
    });
}

/** `columns` that lack a `header` are left out. `getCell(item)` gives a column's text for each of `items`. */
function createTable({ heading, columns, items }) {
    const shownColumns = columns.filter((column) => column.header);
    const rows = items.map((item) => ({ cells: shownColumns.map((column) => column.getCell(item)) }));
    return createTableSection({ heading, columns: shownColumns, rows });
}

function createEntrantColumns(hasClassColumn) {
    return [
        { header: 'Dog', weight: 5, isEmphasized: true, getCell: ({ entrant }) => entrant.displayName },
        { header: hasClassColumn && 'Class', weight: 3, getCell: ({ entrant }) => entrant.className ?? '' },
    ];
}

/** Returns `{ fileName, html }` of the results of `event`, which has at least one ranked entrant. */
export function createLeaderboardPdf({ event, formatter, nowMillis }) {
    const { competition, entrants, ranking } = event;
    const { metric } = competition;
    const classNames = listClassNames(entrants);
    const hasClasses = classNames.length > 0;
    const resultFormat = createResultFormat(formatter, event);

    function createRankingTable(heading, ranked, hasClassColumn) {
        const columns = [
            { header: 'Place', weight: 1.3, isEmphasized: true, getCell: ({ rank }) => String(rank) },
            ...createEntrantColumns(hasClassColumn),
            {
                header: 'Other runs',
                unit: resultFormat.unit,
                weight: 3.6,
                isNumeric: true,
                getCell: ({ runs: entrantRuns, bestRun }) =>
                    entrantRuns
                        .filter((run) => run !== bestRun)
                        .map((run) => (run.voidReason ? 'void' : resultFormat.formatValue(run)))
                        .join(' · '),
            },
            {
                header: 'Ran at',
                weight: 2,
                isNumeric: true,
                getCell: ({ bestRun }) => formatter.formatTime(bestRun.at),
            },
            {
                header: METRIC_LABELS[metric],
                unit: resultFormat.unit,
                weight: 2.6,
                isNumeric: true,
                isEmphasized: true,
                getCell: ({ bestRun, isTied }) => `${isTied ? 'tie · ' : ''}${resultFormat.formatValue(bestRun)}`,
            },
        ];
        return createTable({ heading, columns, items: ranked });
    }

    const voidedRuns = [...ranking.ranked, ...ranking.unranked].flatMap((standing) =>
        standing.runs.filter((run) => run.voidReason).map((run) => ({ entrant: standing.entrant, run })),
    );
    const sections = [
        createHeaderSection(event, formatter, nowMillis),
        createPodiumSection(ranking.ranked, resultFormat),
        createRankingTable('Overall', ranking.ranked, hasClasses),
        ...classNames.map((className) =>
            createRankingTable(`Class: ${className}`, rankClass(event, className).ranked, false),
        ),
        createTable({
            heading: 'Without a result',
            columns: [
                ...createEntrantColumns(hasClasses),
                { header: 'Status', weight: 4, getCell: describeMissingResult },
            ],
            items: ranking.unranked,
        }),
        createTable({
            heading: 'Voided runs',
            columns: [
                ...createEntrantColumns(false),
                { header: 'Ran at', weight: 2, getCell: ({ run }) => formatter.formatTime(run.at) },
                { header: 'Measured', weight: 2.6, getCell: ({ run }) => resultFormat.formatWithUnit(run) },
                { header: 'Reason', weight: 8, getCell: ({ run }) => run.voidReason },
            ],
            items: voidedRuns,
        }),
    ];

    return {
        fileName: createFileName({
            title: competition.name,
            kind: 'results',
            date: competition.date,
            extension: 'pdf',
        }),
        html: renderPdfDocument({ title: `${competition.name} · Results`, sections }),
    };
}
