import { typedCodeSchema } from './typedCodeSchema.js';

test.each([
    ['ABC234'],
    [' abc-234 '],
    ['abc 234\n'],
    ['ABC–234'],
    ['\u200bABC\u00a0234'],
    ['To take over MAX-REX’s profile, enter this code:\n\nABC-234\n\nWorks once, until Friday 15 January, 9:41.'],
])('reads %j as ABC234', (text) => {
    expect(typedCodeSchema.validateSync(text)).toBe('ABC234');
});

test.each([[''], ['ABC23'], ['ABC2345']])('names the length as the fault of %j', (text) => {
    expect(() => typedCodeSchema.validateSync(text)).toThrow('all 6 characters');
});

test.each([['ABC230'], ['abcl34'], ['ABC/34']])('names the alphabet as the fault of %j', (text) => {
    expect(() => typedCodeSchema.validateSync(text)).toThrow('never 0, 1, I, L or O');
});
