import {
    createReportDog,
    createReportInput,
    createReportSessions,
    createReportWeights,
} from '../../../../tests/support/reportRecords.js';
import { createDogReportPdf } from './createDogReportPdf.js';

const AWKWARD_NAME = 'Zoë / "Rex" <3';

const createHtml = (fields) => createDogReportPdf(createReportInput(fields)).html;
const countMatches = (html, text) => html.split(text).length - 1;

test('has a safe, dated file name', () => {
    const { fileName } = createDogReportPdf(createReportInput({ dog: createReportDog({ name: AWKWARD_NAME }) }));

    expect(fileName).toBe('Trotwell-Zoë-Rex-3-report-2026-08-28.pdf');
});

test('no user text becomes markup', () => {
    const markup = '<u>x</u>';
    const html = createHtml({
        dog: createReportDog({ name: markup, breed: markup, healthNotes: markup, goalsText: markup }),
        sessions: createReportSessions(1, () => ({ notes: markup, workout: { name: markup } })),
    });

    expect(html).not.toContain('<u>');
});

test('lists every session once', () => {
    expect(countMatches(createHtml({ sessions: createReportSessions(60) }), '<tr class="row">')).toBe(60);
});

test('says that gait and energy are estimates', () => {
    expect(createHtml({ sessions: createReportSessions(1) })).toContain('Gait and energy are estimates');
});

test('uses the user’s units throughout', () => {
    const html = createHtml({
        sessions: createReportSessions(1, () => ({ distanceM: 8046.72 })),
        weightEntries: [{ date: '2026-08-01', kg: 45.5 * 0.45359237 }],
        settings: { unitsDistance: 'mi', unitsWeight: 'lb' },
    });

    expect(html).toMatch(/5\.0 mi.*45\.5 lb/s);
    expect(html).not.toMatch(/\d (km|kg)\b(?! per)/);
});

test('says so when the period has no session', () => {
    expect(createHtml({})).toContain('No sessions were recorded in this period.');
});

test('names the last earlier weight when the period has none', () => {
    const html = createHtml({
        weightEntries: [{ date: '2026-01-05', kg: 20 }],
        period: { fromDate: '2026-08-03', toDate: '2026-08-28' },
    });

    expect(html).toContain('The last one before it was 20.0 kg on 5 Jan 2026.');
});

test.each([
    ['no records', {}],
    ['one session and one weight', { sessions: createReportSessions(1), weightEntries: createReportWeights(1) }],
    [
        'a session of zero distance and no goal',
        {
            dog: createReportDog({ weeklyGoalM: null, breed: null, birthDate: null, fitness: null }),
            sessions: createReportSessions(1, () => ({ distanceM: 0, best60Ms: null })),
        },
    ],
])('prints no invalid value for %s', (_description, fields) => {
    expect(createHtml(fields)).not.toMatch(/NaN|Infinity|undefined|null|false/);
});
