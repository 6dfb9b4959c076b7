import { searchDogs } from './searchDogs.js';

const dogs = [
    { name: 'Bruno', breed: 'Labrador Retriever' },
    { name: 'Juniper', breed: 'Border Collie' },
    { name: 'Zoë', breed: null },
];

test.each([
    ['a prefix in another case', 'JUN', 'Juniper'],
    ['a typo', 'junper', 'Juniper'],
    ['surrounding spaces', '  bruno ', 'Bruno'],
    ['a missing accent', 'zoe', 'Zoë'],
    ['a word of the breed', 'retriever', 'Bruno'],
])('finds a dog by %s', (_description, query, expectedName) => {
    expect(searchDogs(dogs, query).map((dog) => dog.name)).toEqual([expectedName]);
});

test('a blank query returns every dog in order', () => {
    expect(searchDogs(dogs, ' ')).toEqual(dogs);
});
