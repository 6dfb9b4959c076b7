import { groupSessionsByDay } from './groupSessionsByDay.js';

const toMillis = (localTime) => new Date(localTime).getTime();

test('groups sessions by the local day on which they started, with day totals', () => {
    const evening = { startedAt: toMillis('2027-01-08T23:55'), distanceM: 1000 };
    const midnight = { startedAt: toMillis('2027-01-08T00:00'), distanceM: 500 };
    const dayBefore = { startedAt: toMillis('2027-01-07T23:59'), distanceM: 200 };

    expect(groupSessionsByDay([evening, midnight, dayBefore])).toEqual([
        { dayMillis: toMillis('2027-01-08T00:00'), distanceM: 1500, sessions: [evening, midnight] },
        { dayMillis: toMillis('2027-01-07T00:00'), distanceM: 200, sessions: [dayBefore] },
    ]);
});
