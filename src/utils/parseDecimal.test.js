import { parseDecimal } from './parseDecimal.js';

test.each([
    ['20.5', 20.5],
    ['20,5', 20.5],
    ['  20,5 ', 20.5],
    ['\u00a020.5\u00a0', 20.5],
    [',5', 0.5],
    ['20.', 20],
    ['+7', 7],
    ['0,125', 0.125],
    ['1.969', 1.969],
    ['２０．５', 20.5],
    ['٢٠٫٥', 20.5],
    ['۲۰', 20],
])('parses %p as %p', (text, expectedValue) => {
    expect(parseDecimal(text)).toEqual({ value: expectedValue });
});

test('parses blank text as null', () => {
    expect(parseDecimal('  ')).toEqual({ value: null });
});

test("ignores the field's own unit symbol", () => {
    expect(parseDecimal('20,5 KG', { unitSymbol: 'kg' })).toEqual({ value: 20.5 });
});

test('refuses another unit symbol', () => {
    expect(parseDecimal('20 lb', { unitSymbol: 'kg' }).error).toMatch('Enter a number');
});

test.each(['abc', '.', '-', '1e3', '0x10', 'Infinity', '2 0'])('refuses %p', (text) => {
    expect(parseDecimal(text).error).toMatch('Enter a number');
});

test('names several separators as the cause', () => {
    expect(parseDecimal('20,5,1').error).toMatch('only one comma or point');
});

test('names both readings of a comma before three digits', () => {
    expect(parseDecimal('1,200').error).toMatch('1200 or 1.2');
});

test('names both readings of a point before three digits in a decimal-comma locale', () => {
    expect(parseDecimal('1.200', { decimalSeparator: ',' }).error).toMatch('1200 or 1,2');
});

test('parses a comma before three digits in a decimal-comma locale', () => {
    expect(parseDecimal('1,969', { decimalSeparator: ',' })).toEqual({ value: 1.969 });
});
