import { describeLaterEntrants, formatOrdinal, formatRunDuration } from './competitionText.js';

test('formats ordinals', () => {
    const ranks = [1, 2, 3, 4, 11, 12, 13, 21, 102, 111];

    expect(ranks.map(formatOrdinal).join(' ')).toBe('1st 2nd 3rd 4th 11th 12th 13th 21st 102nd 111th');
});

test('formats a run duration without rounding', () => {
    expect([60, 90, 120, 150].map(formatRunDuration)).toEqual(['60 s', '90 s', '2 min', '2 min 30 s']);
});

test.each([
    [[], 'Last in the queue'],
    [['Mabel'], 'Then Mabel'],
    [['Mabel', 'Rex'], 'Then Mabel and Rex'],
    [['Mabel', 'Rex', 'Otis', 'Nala'], 'Then Mabel, Rex and 2 more'],
])('describes the later entrants %j', (names, expectedText) => {
    expect(describeLaterEntrants(names.map((displayName) => ({ displayName })))).toBe(expectedText);
});
