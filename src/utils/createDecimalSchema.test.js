import { object } from 'yup';
import { createDecimalSchema } from './createDecimalSchema.js';
import { createFormatter } from './createFormatter.js';

const formatter = createFormatter({ languageTag: 'en-US', unitsDistance: 'mi', unitsWeight: 'lb' });

function validateWeight(text, options) {
    const kg = createDecimalSchema({ formatter, unit: formatter.weight, min: 0.5, max: 120, ...options });
    return object({ kg }).validateSync({ kg: text }).kg;
}

test('casts typed text to its SI value', () => {
    expect(validateWeight('45,5')).toBeCloseTo(20.6385, 4);
});

test('returns a saved value as it was typed', () => {
    expect(formatter.weight.formatInput(validateWeight('45.5'))).toBe('45.5');
});

test('casts blank optional text to null', () => {
    expect(validateWeight('')).toBeNull();
});

test('refuses blank required text', () => {
    expect(() => validateWeight('', { requiredMessage: 'Enter a weight.' })).toThrow('Enter a weight.');
});

test("states the range in the user's unit", () => {
    expect(() => validateWeight('300')).toThrow('Enter a number from 1.11 to 264.55 lb.');
});

test.each(['1.11', '264.55'])('accepts the stated limit %p', (text) => {
    expect(formatter.weight.formatInput(validateWeight(text))).toBe(text);
});

test('refuses a fraction in an integer field', () => {
    expect(() => validateWeight('4.5', { isInteger: true })).toThrow('Enter a whole number.');
});
