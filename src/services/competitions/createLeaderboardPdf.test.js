import { buildEntrants, buildRuns, buildTestEvent } from '../../../tests/support/competitionRecords.js';
import { createFormatter } from '../../utils/createFormatter.js';
import { createLeaderboardPdf } from './createLeaderboardPdf.js';

const defaultRows = [
    ['juno', 400.24],
    ['bruno', 431.6],
];

function renderHtml({ entrantOverrides, rows = defaultRows, competition, unitsDistance = 'km' } = {}) {
    const entrants = buildEntrants(['Juno', 'Bruno', 'Pip'], entrantOverrides);
    const event = buildTestEvent({ competition, entrants, runs: buildRuns(rows) });
    const formatter = createFormatter({ languageTag: 'en-GB', unitsDistance, unitsWeight: 'kg' });
    return createLeaderboardPdf({ event, formatter, nowMillis: Date.UTC(2027, 0, 9) }).html;
}

function renderText(options) {
    return renderHtml(options)
        .replace(/<style>[^<]*|<[^>]+>/g, ' ')
        .replace(/\s+/g, ' ');
}

test('lists the entrants in ranking order with their results', () => {
    expect(renderText()).toMatch(/Overall .* 1 Bruno .*431\.6 2 Juno .*400\.2 /);
});

test('prints more decimals for results that would look equal', () => {
    expect(
        renderText({
            rows: [
                ['juno', 400.24],
                ['bruno', 400.21],
            ],
        }),
    ).toMatch(/1 Juno .*400\.24 2 Bruno .*400\.21/);
});

test("prints results in the user's units", () => {
    expect(renderText({ rows: [['juno', 457.2]], unitsDistance: 'mi' })).toContain('500.0 yd');
});

test('ranks each class from first place', () => {
    expect(renderText({ entrantOverrides: { Juno: { className: 'Small' } } })).toMatch(/Class: Small .* 1 Juno/);
});

test('lists dogs without a run apart', () => {
    expect(renderText()).toMatch(/Without a result .* Pip Has not run/);
});

test('lists a voided run with its reason', () => {
    const rows = [...defaultRows, ['pip', 500, { voidReason: 'Handler pushed' }]];

    expect(renderText({ rows })).toMatch(/Voided runs .* Pip .* 500\.0 m Handler pushed/);
});

test.each([
    ['running', 'Provisional results'],
    ['done', 'Final results'],
])('labels a %s competition "%s"', (status, label) => {
    expect(renderText({ competition: { status } })).toContain(label);
});

test("escapes the user's text", () => {
    const markup = '<img src=x>';
    const html = renderHtml({
        competition: { name: markup },
        entrantOverrides: { Juno: { name: markup, className: markup } },
        rows: [...defaultRows, ['pip', 500, { voidReason: markup }]],
    });

    expect(html).not.toContain(markup);
});

test('notes a ranked run that was only partly measured', () => {
    expect(renderText({ rows: [['juno', 200, { activeSec: 41 }]] })).toContain('Sensor lost after 41 s');
});
