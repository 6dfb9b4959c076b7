import { createFormatter } from '../../utils/createFormatter.js';
import { describeWeightChange, getWeightTicks, listDailyWeights } from './weightEntries.js';

const formatter = createFormatter({ languageTag: 'en-GB', unitsDistance: 'km', unitsWeight: 'kg' });

test('charts the entry saved last for each date, oldest date first', () => {
    const entries = [
        { date: '2026-08-02', kg: 21, updatedAt: 3 },
        { date: '2026-08-02', kg: 12, updatedAt: 2 },
        { date: '2026-08-01', kg: 20, updatedAt: 4 },
    ];

    expect(listDailyWeights(entries).map((entry) => entry.kg)).toEqual([20, 21]);
});

test('a single weight gets an axis around it', () => {
    expect(getWeightTicks([20])).toEqual([19, 20, 21]);
});

test.each([
    [18.5, 'Down 1.5 kg since 1 Aug 2026'],
    [20.1, 'Up 0.1 kg since 1 Aug 2026'],
    [20, 'No change since 1 Aug 2026'],
])('describes the change from 20 kg to %d kg', (kg, expectedText) => {
    const weights = [
        { date: '2026-08-01', kg: 20 },
        { date: '2026-08-20', kg },
    ];

    expect(describeWeightChange(weights, formatter)).toBe(expectedText);
});
