import { estimateEnergyKcal } from './estimateEnergy.js';

const session = { startedAt: new Date('2027-01-08T07:42').getTime(), distanceM: 3200 };

test('estimates 1 kcal per kg and km from a weight on the day of the session', () => {
    expect(estimateEnergyKcal(session, [{ date: '2027-01-08', kg: 20 }])).toBe(64);
});

test('uses the latest weight before the session', () => {
    const weightEntries = [
        { date: '2026-12-01', kg: 25 },
        { date: '2027-01-09', kg: 10 },
        { date: '2026-10-01', kg: 30 },
    ];

    expect(estimateEnergyKcal(session, weightEntries)).toBe(80);
});

test('uses the weight saved last when two share a date', () => {
    const weightEntries = [
        { date: '2027-01-08', kg: 20, updatedAt: 2 },
        { date: '2027-01-08', kg: 25, updatedAt: 1 },
    ];

    expect(estimateEnergyKcal(session, weightEntries)).toBe(64);
});

test('returns null when every weight is later than the session', () => {
    expect(estimateEnergyKcal(session, [{ date: '2027-01-09', kg: 20 }])).toBeNull();
});
