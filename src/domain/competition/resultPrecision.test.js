import * as fc from 'fast-check';
import { getDecimalCounts } from './resultPrecision.js';

function formatValues(values) {
    const decimalCounts = getDecimalCounts(values);
    return values.map((value) => value.toFixed(decimalCounts.get(value)));
}

test('uses one decimal when results differ at one decimal', () => {
    expect(formatValues([448.23, 431.61])).toEqual(['448.2', '431.6']);
});

test('adds a decimal only to the results that would look equal', () => {
    expect(formatValues([448.23, 431.64, 431.61])).toEqual(['448.2', '431.64', '431.61']);
});

test('adds a third decimal for results one millimetre apart', () => {
    expect(formatValues([431.612, 431.611])).toEqual(['431.612', '431.611']);
});

test('adds no decimal for an exact tie', () => {
    expect(formatValues([431.612, 431.612])).toEqual(['431.6', '431.6']);
});

test('shows any different results in strictly descending order', () => {
    fc.assert(
        fc.property(fc.uniqueArray(fc.integer({ min: 400000, max: 400400 })), (millimetres) => {
            const values = millimetres.sort((first, second) => second - first).map((value) => value / 1000);

            const shownValues = formatValues(values).map(Number);

            expect(shownValues.slice(1).every((value, index) => value < shownValues[index])).toBe(true);
        }),
        { seed: 1, numRuns: 500 },
    );
});
