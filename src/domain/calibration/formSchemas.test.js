import { createFormatter } from '../../utils/createFormatter.js';
import { createBeltFormSchema, createTreadmillFormSchema } from './formSchemas.js';

const formatter = createFormatter({ languageTag: 'en-GB', unitsDistance: 'km', unitsWeight: 'kg' });

function validateSize(rollerSize, { dimension = 'diameter', unit = 'mm', knownDiameterMm = null } = {}) {
    const values = { nickname: 'Mill', rollerSize, rollerMeasure: { dimension, unit }, knownDiameterMm };
    return createTreadmillFormSchema(formatter).validateSync(values).rollerSize;
}

test.each([
    [' 20,5 ', 'diameter', 'mm', 20.5],
    ['20.5', 'diameter', 'mm', 20.5],
    ['2', 'diameter', 'in', 50.8],
    ['157.08', 'circumference', 'mm', 50],
    ['6.283', 'circumference', 'in', 50.8],
])('casts "%s" as a %s in %s to %f mm', (text, dimension, unit, expectedMm) => {
    expect(validateSize(text, { dimension, unit })).toBeCloseTo(expectedMm, 2);
});

test.each([
    ['19', 'mm', 'Enter a number from 20 to 200 mm.'],
    ['50', 'in', 'Enter a number from 0.79 to 7.87 in.'],
    ['', 'mm', 'Enter the roller’s diameter.'],
])('refuses "%s" in %s with a message in that unit', (text, unit, message) => {
    expect(() => validateSize(text, { unit })).toThrow(message);
});

test('keeps a known diameter whose rounded text is out of range', () => {
    expect(validateSize('0.787', { unit: 'in', knownDiameterMm: 20 })).toBe(20);
});

test('casts a belt length in inches to metres', () => {
    const values = createBeltFormSchema(formatter, 'in').validateSync({ beltLengthM: '100', lapCount: '5' });

    expect(values).toEqual({ beltLengthM: 2.54, lapCount: 5 });
});

test('refuses a fraction of a lap', () => {
    const schema = createBeltFormSchema(formatter, 'm');

    expect(() => schema.validateSync({ beltLengthM: '3', lapCount: '2.5' })).toThrow('Enter a whole number.');
});
