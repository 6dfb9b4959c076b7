import Papa from 'papaparse';

import { createReportDog, createReportInput, createReportSessions } from '../../../tests/support/reportRecords.js';
import { createSamplesCsv, createSessionsCsv } from './sessionCsv.js';

const parseRows = (csv) => Papa.parse(csv, { header: true }).data;
const exportSessions = (fields) => parseRows(createSessionsCsv(createReportInput(fields)));

describe('sessions', () => {
    test('are listed oldest first, with local dates and times', () => {
        expect(exportSessions({ sessions: createReportSessions(2) })).toMatchObject([
            { Date: '2026-08-27', 'Start time': '07:42:00' },
            { Date: '2026-08-28', 'Start time': '07:42:00' },
        ]);
    });

    test('headers name the user’s units', () => {
        const sessions = createReportSessions(1, () => ({ distanceM: 1609.344, topMs: 4.4704 }));

        const [row] = exportSessions({ sessions, settings: { unitsDistance: 'mi' } });

        expect(row).toMatchObject({ 'Distance (mi)': '1.000', 'Top speed (mph)': '10.00' });
    });

    test('a figure that does not exist is empty, not zero', () => {
        const [row] = exportSessions({ sessions: createReportSessions(1, () => ({ best60Ms: null })) });

        expect(row).toMatchObject({ 'Best 60 s (km/h)': '', 'Estimated energy (kcal)': '' });
    });

    test('a name and a note that look like formulas stay text', () => {
        const sessions = createReportSessions(1, () => ({ notes: '-2 laps' }));

        const [row] = exportSessions({ dog: createReportDog({ name: '=Rex' }), sessions });

        expect(row).toMatchObject({ Dog: "'=Rex", Notes: "'-2 laps" });
    });
});

test('samples give each second’s speed, cumulative distance and gait', () => {
    const [session] = createReportSessions(1);
    const samples = Uint16Array.of(1500, 0, 5000);

    const csv = createSamplesCsv({ session, samples, formatter: createReportInput().formatter });

    expect(Papa.parse(csv).data).toEqual([
        ['Time (s)', 'Speed (km/h)', 'Distance (m)', 'Estimated gait'],
        ['1', '5.40', '1.50', 'walk'],
        ['2', '0.00', '1.50', 'still'],
        ['3', '18.00', '6.50', 'run'],
    ]);
});
