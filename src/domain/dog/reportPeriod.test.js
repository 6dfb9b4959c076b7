import { getPeriodRange, limitPeriod, resolvePeriod } from './reportPeriod.js';

const FRIDAY_MILLIS = new Date(2026, 7, 28).getTime();

test('four weeks start on the Monday three weeks before this one', () => {
    expect(resolvePeriod({ preset: 'month' }, FRIDAY_MILLIS)).toEqual({ fromDate: '2026-08-03', toDate: '2026-08-28' });
});

test('all time has no lower bound', () => {
    expect(getPeriodRange(resolvePeriod({ preset: 'all' }, FRIDAY_MILLIS)).fromMillis).toBe(0);
});

test('the range includes the whole of toDate', () => {
    const range = getPeriodRange({ fromDate: '2026-08-28', toDate: '2026-08-28' });

    expect(range).toEqual({ fromMillis: FRIDAY_MILLIS, toMillis: new Date(2026, 7, 29).getTime() });
});

test.each([
    [null, '2026-08-10T00:00', '2026-08-10'],
    ['2026-08-03', '2026-08-10T00:00', '2026-08-10'],
    ['2026-08-03', '2026-08-09T11:00', '2026-08-09'],
    ['2026-08-17', '2026-08-10T00:00', '2026-08-17'],
    ['2026-08-03', '2026-09-01T00:00', '2026-08-28'],
    ['2026-08-03', null, '2026-08-03'],
])('fromDate %s with hideBeforeAt at local %s becomes %s', (fromDate, localTime, expectedFromDate) => {
    const hideBeforeAt = localTime && new Date(localTime).getTime();

    expect(limitPeriod({ fromDate, toDate: '2026-08-28' }, hideBeforeAt).fromDate).toBe(expectedFromDate);
});
