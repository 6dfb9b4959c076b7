import { formatClock } from '../../../utils/formatDuration.js';
import { createTableSection } from '../pdf/pdfTable.js';

function createNote({ workout, correctedFromId, competitionRunId, notes }) {
    const remarks = [
        workout && `Workout: ${workout.name}`,
        competitionRunId && 'Competition run',
        correctedFromId && 'Corrected after recording',
    ];
    return [remarks.filter(Boolean).join(' · '), notes].filter(Boolean).join('\n');
}

export function createSessionTableSection(sessions, { distance, speed, formatDate, formatTime, formatNumber }) {
    const createNumericColumn = (header, unit, formatCell) => ({
        header,
        unit,
        formatCell,
        weight: 57,
        isNumeric: true,
    });
    const columns = [
        { header: 'Date', weight: 102, formatCell: (session) => formatDate(session.startedAt) },
        { header: 'Start', weight: 76, formatCell: (session) => formatTime(session.startedAt) },
        {
            ...createNumericColumn('Distance', distance.symbol, (session) => distance.format(session.distanceM)),
            weight: 62,
            isEmphasized: true,
        },
        { ...createNumericColumn('Time', 'min:s', (session) => formatClock(session.activeSec)), weight: 62 },
        createNumericColumn('Avg', speed.symbol, (session) => speed.format(session.avgMs)),
        createNumericColumn('Top', speed.symbol, (session) => speed.format(session.topMs)),
        createNumericColumn('Walk', 'min:s', (session) => formatClock(session.walkSec)),
        createNumericColumn('Trot', 'min:s', (session) => formatClock(session.trotSec)),
        createNumericColumn('Run', 'min:s', (session) => formatClock(session.runSec)),
        createNumericColumn('Stops', 'count', (session) => formatNumber(session.stops)),
        createNumericColumn('Energy', 'kcal', (session) => formatNumber(session.kcal)),
    ];

    return createTableSection({
        heading: 'Sessions',
        caption: 'Gait and energy are estimates',
        columns,
        rows: sessions.map((session) => ({
            cells: columns.map((column) => column.formatCell(session)),
            note: createNote(session),
        })),
    });
}
