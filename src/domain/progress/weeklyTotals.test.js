import { listDailyTotals, listWeeklyTotals, sumDistanceByWeek } from './weeklyTotals.js';

function createSession(localTime, distanceM) {
    return { startedAt: new Date(localTime).getTime(), distanceM };
}

test('sums a week that spans New Year as one week', () => {
    const sessions = [createSession('2027-01-02T09:00', 2000), createSession('2026-12-30T09:00', 1000)];

    expect([...sumDistanceByWeek(sessions)]).toEqual([['2026-12-28', 3000]]);
});

test('starts a new week at midnight on Monday', () => {
    const sessions = [createSession('2027-01-03T23:59', 1000), createSession('2027-01-04T00:00', 2000)];

    expect(Object.fromEntries(sumDistanceByWeek(sessions))).toEqual({ '2026-12-28': 1000, '2027-01-04': 2000 });
});

test('sums unsorted sessions', () => {
    const sessions = [
        createSession('2027-01-05T09:00', 1000),
        createSession('2026-12-29T09:00', 500),
        createSession('2027-01-06T09:00', 2000),
    ];

    expect(sumDistanceByWeek(sessions).get('2027-01-04')).toBe(3000);
});

test('lists a week without sessions with zero distance', () => {
    const dog = { weeklyGoalM: 1000, weeklyGoalHistory: [] };

    expect(listWeeklyTotals(dog, new Map([['2027-01-04', 1200]]), '2026-12-28', '2027-01-04')).toEqual([
        { weekStartDate: '2026-12-28', distanceM: 0, goalM: 1000, isGoalMet: false },
        { weekStartDate: '2027-01-04', distanceM: 1200, goalM: 1000, isGoalMet: true },
    ]);
});

test('credits each session to the local day on which it started', () => {
    const sessions = [
        createSession('2027-01-03T23:55', 9000),
        createSession('2027-01-04T07:00', 1000),
        createSession('2027-01-04T23:55', 500),
        createSession('2027-01-10T18:00', 2000),
    ];

    const distancesM = listDailyTotals(sessions, '2027-01-04').map((day) => day.distanceM);

    expect(distancesM).toEqual([1500, 0, 0, 0, 0, 0, 2000]);
});
