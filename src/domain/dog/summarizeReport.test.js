import { createReportInput, createReportSessions, REPORT_DATE } from '../../../tests/support/reportRecords.js';
import { summarizeReport } from './summarizeReport.js';

const summarize = (fields) => summarizeReport(createReportInput(fields));

function createSessionsAt(...startDates) {
    return createReportSessions(startDates.length, (index) => ({
        startedAt: startDates[index].getTime(),
        distanceM: 2000,
    }));
}

test('average speed is total distance over total time', () => {
    const sessions = createReportSessions(2, (index) => ({ distanceM: 1000, activeSec: [200, 800][index] }));

    expect(summarize({ sessions }).totals.avgMs).toBe(2);
});

test('an unbounded period starts at the first record', () => {
    const sessions = createSessionsAt(new Date(2026, 7, 20));
    const weightEntries = [{ date: '2026-08-05', kg: 20 }];

    expect(summarize({ sessions, weightEntries }).period.fromDate).toBe('2026-08-05');
});

test('energy uses a weight from before the period', () => {
    const report = summarize({
        sessions: createSessionsAt(new Date(2026, 7, 20)),
        weightEntries: [{ date: '2026-01-01', kg: 20 }],
        period: { fromDate: '2026-08-03', toDate: REPORT_DATE },
    });

    expect(report.sessions[0].kcal).toBe(40);
});

test('a weight after the period is left out', () => {
    const period = { fromDate: '2026-08-03', toDate: '2026-08-09' };

    expect(summarize({ weightEntries: [{ date: '2026-08-10', kg: 20 }], period }).latestWeight).toBeNull();
});

test('a week that spans New Year is one bar', () => {
    const sessions = createSessionsAt(new Date(2025, 11, 31), new Date(2026, 0, 2));

    const { weeks } = summarize({ sessions, period: { fromDate: '2025-12-29', toDate: '2026-01-04' } });

    expect(weeks).toMatchObject([{ weekStartDate: '2025-12-29', distanceM: 4000, isPartial: false }]);
});

test('a week that the period cuts is marked partial', () => {
    const { weeks } = summarize({ period: { fromDate: '2026-08-05', toDate: '2026-08-18' } });

    expect(weeks.map((week) => week.isPartial)).toEqual([true, false, true]);
});

test('years without a session before the first one are not charted', () => {
    const sessions = createSessionsAt(new Date(2026, 7, 20));

    const { weeks } = summarize({ sessions, period: { fromDate: '2016-01-01', toDate: REPORT_DATE } });

    expect(weeks).toHaveLength(12);
});
