import { getTrendPercent } from './trend.js';

const CURRENT_WEEK = '2027-01-04';

function getTrendOf(distanceByWeek) {
    return getTrendPercent(new Map(Object.entries(distanceByWeek)), CURRENT_WEEK);
}

test('compares the last four finished weeks with the four before', () => {
    expect(getTrendOf({ '2026-11-09': 5000, '2026-11-30': 5000, '2026-12-07': 6000, '2026-12-28': 5200 })).toBe(12);
});

test('is negative when the distance fell', () => {
    expect(getTrendOf({ '2026-11-30': 10000, '2026-12-28': 7500 })).toBe(-25);
});

test('ignores the unfinished week and weeks before the two periods', () => {
    expect(getTrendOf({ '2026-11-02': 9000, '2026-11-30': 5000, '2026-12-28': 5000, [CURRENT_WEEK]: 9000 })).toBe(0);
});

test('is null when the earlier period has no distance', () => {
    expect(getTrendOf({ '2026-12-28': 5000 })).toBeNull();
});

test('is null when a part of the earlier period is hidden from the user', () => {
    const distanceByWeek = new Map([
        ['2026-11-30', 1000],
        ['2026-12-28', 5000],
    ]);

    expect(getTrendPercent(distanceByWeek, CURRENT_WEEK, new Date(2026, 11, 1).getTime())).toBeNull();
});
