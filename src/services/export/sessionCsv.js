import { lightFormat } from 'date-fns/lightFormat';

import { estimateEnergyKcal } from '../../domain/session/estimateEnergy.js';
import { getGait } from '../../domain/session/gait.js';
import { MILLIMETRES_PER_METRE } from '../../domain/session/summarizeSamples.js';
import { toCalendarDate } from '../../utils/calendarDate.js';
import { createCsv } from './csv.js';

function createSecondsColumn(name, field) {
    return { header: `${name} (s)`, getValue: (session) => session[field], fractionDigits: 0 };
}

function createUnitColumn(name, unit, getSiValue, fractionDigits) {
    function getValue(row) {
        const siValue = getSiValue(row);
        return siValue === null ? null : unit.fromSi(siValue);
    }
    return { header: `${name} (${unit.symbol})`, getValue, fractionDigits };
}

/** Returns one row for each of `sessions`, oldest first, with local dates and times and the formatter's units. */
export function createSessionsCsv({ dog, sessions, weightEntries, formatter }) {
    const { distance, speed } = formatter;
    const columns = [
        { header: 'Dog', getValue: () => dog.name },
        { header: 'Date', getValue: (session) => toCalendarDate(session.startedAt) },
        { header: 'Start time', getValue: (session) => lightFormat(session.startedAt, 'HH:mm:ss') },
        createUnitColumn('Distance', distance, (session) => session.distanceM, 3),
        createSecondsColumn('Time', 'activeSec'),
        createUnitColumn('Average speed', speed, (session) => session.avgMs, 2),
        createUnitColumn('Top speed', speed, (session) => session.topMs, 2),
        createUnitColumn('Best 60 s', speed, (session) => session.best60Ms, 2),
        createSecondsColumn('Walk', 'walkSec'),
        createSecondsColumn('Trot', 'trotSec'),
        createSecondsColumn('Run', 'runSec'),
        { header: 'Stops', getValue: (session) => session.stops, fractionDigits: 0 },
        createSecondsColumn('Longest stretch', 'longestStretchSec'),
        {
            header: 'Estimated energy (kcal)',
            getValue: (session) => estimateEnergyKcal(session, weightEntries),
            fractionDigits: 0,
        },
        { header: 'Workout', getValue: (session) => session.workout?.name },
        { header: 'Corrected', getValue: (session) => (session.correctedFromId ? 'Yes' : 'No') },
        { header: 'Notes', getValue: (session) => session.notes },
    ];
    const rows = [...sessions].sort((first, second) => first.startedAt - second.startedAt);
    return createCsv({ columns, rows, decimalSeparator: formatter.decimalSeparator });
}

/** Returns one row for each active second of `session`, with the distance covered by the end of that second. */
export function createSamplesCsv({ session, samples, formatter }) {
    let totalMillimetres = 0;
    const rows = Array.from(samples, (millimetres) => {
        totalMillimetres += millimetres;
        return { speedMs: millimetres / MILLIMETRES_PER_METRE, distanceM: totalMillimetres / MILLIMETRES_PER_METRE };
    });
    const columns = [
        { header: 'Time (s)', getValue: (_row, rowIndex) => rowIndex + 1, fractionDigits: 0 },
        createUnitColumn('Speed', formatter.speed, (row) => row.speedMs, 2),
        createUnitColumn('Distance', formatter.shortDistance, (row) => row.distanceM, 2),
        { header: 'Estimated gait', getValue: (row) => getGait(row.speedMs, session) ?? 'still' },
    ];
    return createCsv({ columns, rows, decimalSeparator: formatter.decimalSeparator });
}
