import { createDateFormatter } from '../../utils/createDateFormatter.js';
import { describeShareTerms } from './describeShareTerms.js';

const NOW = 1000;

test.each([
    [{}, 'All sessions'],
    [{ hideBefore: '2026-12-01' }, 'Sessions from 1 Dec 2026'],
    [{ expiresOn: '2027-01-15', expiresAt: NOW + 1 }, 'All sessions · until 15 Jan 2027'],
    [{ expiresOn: '2027-01-15', expiresAt: NOW }, 'Access ended 15 Jan 2027'],
])('describes %j as "%s"', (terms, expected) => {
    expect(describeShareTerms(terms, createDateFormatter('en-GB'), NOW)).toBe(expected);
});
