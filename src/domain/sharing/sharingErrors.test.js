import { describeCodeError, isCodeRefusal } from './sharingErrors.js';

test.each([
    ['not-found', /isn’t right/],
    ['expired', /has expired/],
    ['used', /already been used/],
    ['rate-limited', /in an hour/],
])('the code refusal %s has its own message', (reason, expected) => {
    expect(describeCodeError({ reason })).toMatch(expected);
});

test('a connection error is not a refusal of the code', () => {
    expect(isCodeRefusal({ reason: 'offline' })).toBe(false);
});
