import { execFileSync } from 'node:child_process';

import { getWeekStartDate, listWeekDates, listWeekStartDates, shiftWeek } from './weeks.js';

// Jest's sandbox ignores assignments to process.env.TZ, so each time zone needs its own process.
function evaluateInTimeZone(timeZone, expression) {
    const script = `import * as weeks from './weeks.js'; console.log(JSON.stringify(${expression}));`;
    const output = execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
        cwd: 'src/domain/progress',
        env: { ...process.env, TZ: timeZone },
    });
    return JSON.parse(output);
}

test.each([
    ['Australia/Brisbane', '2026-08-24T06:00:00+10:00', '2026-08-24'],
    ['Europe/Berlin', '2026-03-30T00:30:00+02:00', '2026-03-30'],
    ['Europe/Berlin', '2026-10-25T23:30:00+01:00', '2026-10-19'],
    ['America/Los_Angeles', '2026-08-23T23:30:00-07:00', '2026-08-17'],
])('in %s, %s belongs to the week of %s', (timeZone, instant, expectedWeekStartDate) => {
    const weekStartDate = evaluateInTimeZone(timeZone, `weeks.getWeekStartDate(${Date.parse(instant)})`);

    expect(weekStartDate).toBe(expectedWeekStartDate);
});

test('a week in which the clocks go back ends at the next local midnight', () => {
    const range = evaluateInTimeZone('Europe/Berlin', `weeks.getWeekRange('2026-10-19')`);

    expect(range).toEqual({
        fromMillis: Date.parse('2026-10-19T00:00:00+02:00'),
        toMillis: Date.parse('2026-10-26T00:00:00+01:00'),
    });
});

test('the days on both sides of New Year belong to one week', () => {
    expect(getWeekStartDate(new Date(2026, 11, 31, 12).getTime())).toBe('2026-12-28');
    expect(getWeekStartDate(new Date(2027, 0, 3, 12).getTime())).toBe('2026-12-28');
});

test('lists the dates of a week from Monday to Sunday', () => {
    expect(listWeekDates('2026-12-28')).toEqual([
        '2026-12-28',
        '2026-12-29',
        '2026-12-30',
        '2026-12-31',
        '2027-01-01',
        '2027-01-02',
        '2027-01-03',
    ]);
});

test('shifts a week backwards across a year boundary', () => {
    expect(shiftWeek('2027-01-04', -2)).toBe('2026-12-21');
});

test('a list of weeks includes both bounds', () => {
    expect(listWeekStartDates('2026-12-21', '2027-01-04')).toEqual(['2026-12-21', '2026-12-28', '2027-01-04']);
});
