import { createFormatter } from '../../utils/createFormatter.js';
import { formatWeightWithUnit } from './formatWeight.js';

const [metric, imperial] = ['kg', 'lb'].map((unitsWeight) =>
    createFormatter({ languageTag: 'en-GB', unitsDistance: 'km', unitsWeight }),
);

test('a weight typed with two decimals keeps both', () => {
    expect(formatWeightWithUnit(imperial.weight.toSi(9.25), imperial)).toBe('9.25 lb');
});

test('a weight converted from the other unit has one decimal', () => {
    expect(formatWeightWithUnit(imperial.weight.toSi(45.5), metric)).toBe('20.6 kg');
});
