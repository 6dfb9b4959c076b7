import { describeAge, describeDog } from './describeDog.js';

const DATE = '2026-08-24';

test.each([
    ['2026-08-20', 'Under a week'],
    ['2026-08-17', '1 week'],
    ['2026-05-18', '14 weeks'],
    ['2026-04-24', '4 months'],
    ['2024-08-25', '23 months'],
    ['2024-08-24', '2 years'],
    ['2021-08-25', '4 years'],
])('birthDate %s is described as %s', (birthDate, expectedAge) => {
    expect(describeAge(birthDate, DATE)).toBe(expectedAge);
});

test('joins breed and age', () => {
    expect(describeDog({ breed: 'Beagle', birthDate: '2022-01-01' }, DATE)).toBe('Beagle · 4 years');
});

test('is empty without breed and birthDate', () => {
    expect(describeDog({ breed: null, birthDate: null }, DATE)).toBe('');
});
