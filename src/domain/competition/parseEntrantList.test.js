import { parseEntrantList } from './parseEntrantList.js';

const expectedEntries = [
    { name: 'Zoë', className: 'Small' },
    { name: 'Max', className: 'Large' },
];

function parseNames(text) {
    return parseEntrantList(text).entries.map((entry) => entry.name);
}

test.each([
    ['commas', 'Zoë,Small\nMax,Large'],
    ['semicolons', 'Zoë;Small\nMax;Large'],
    ['tabs', 'Zoë\tSmall\nMax\tLarge'],
    ['a different delimiter on each line', 'Zoë; Small\nMax, Large'],
    ['Windows line ends', 'Zoë,Small\r\nMax,Large\r\n'],
    ['carriage returns alone', 'Zoë,Small\rMax,Large'],
    ['blank rows', '\n\nZoë,Small\n  \n,,\n\t\nMax,Large\n'],
    ['a BOM', '\ufeffZoë,Small\nMax,Large'],
    ['decomposed accents', 'Zoe\u0308,Small\nMax,Large'],
    ['no-break and zero-width spaces', '\u00a0Zoë\u200b ,  Small\nMax,Large\u00a0'],
    ['quotes', '"Zoë","Small"\n"Max", "Large"'],
    ['trailing delimiters', 'Zoë;Small;;\nMax;Large;'],
    ['a header row', 'Name,Class\nZoë,Small\nMax,Large'],
    ['a repeated header row', 'Name,Class\nZoë,Small\nName,Class\nMax,Large'],
    ['a title above the header row', 'Winter Sprint\n\nDog name;Category\nZoë;Small\nMax;Large'],
    ['a one-word title', 'Entrants:\nZoë,Small\nMax,Large'],
    ['reordered and additional columns', 'No\tClass\tOwner\tDog\n1\tSmall\tAnn\tZoë\n2\tLarge\tBo\tMax'],
    ['an Excel separator line', 'sep=;\nZoë;Small\nMax;Large'],
    ['numbers with a full stop', '1. Zoë, Small\n2.Max, Large'],
    ['numbers with a bracket or a dash', '1) Zoë, Small\n2 - Max, Large'],
    ['a number column', '1\tZoë\tSmall\n2\tMax\tLarge'],
    ['numbers without punctuation', '#1 Zoë, Small\n#2 Max, Large'],
    ['a code fence from a chat message', '```csv\nZoë,Small\nMax,Large\n```'],
    ['bullets', '• Zoë, Small\n- Max, Large'],
])('reads a list with %s', (description, text) => {
    expect(parseEntrantList(text)).toMatchObject({ entries: expectedEntries, errors: [] });
});

test('keeps two dogs with the same name as two entries', () => {
    expect(parseNames('Max\r\n\r\nBjörn\r\nMax\r\n')).toEqual(['Max', 'Björn', 'Max']);
});

test('gives a name without a class a null className', () => {
    expect(parseEntrantList('Juno').entries).toEqual([{ name: 'Juno', className: null }]);
});

test.each(['50 Cent', '007', 'K-9', '"Rocket" Rex', 'Rex "Rocket" Jr', 'ポチ', '🐕‍🦺 Ace', 'Dog', '2.0 Turbo'])(
    'keeps the name %s as typed',
    (name) => {
        expect(parseNames(`Juno\n${name}`)).toEqual(['Juno', name]);
    },
);

test.each([
    ['quoted', '"Rex, Jr.",Small'],
    ['in a tab-separated line', 'Rex, Jr.\tSmall'],
])('keeps a comma that is %s', (description, text) => {
    expect(parseEntrantList(text).entries).toEqual([{ name: 'Rex, Jr.', className: 'Small' }]);
});

test('reports the lines and columns that a header row excludes', () => {
    expect(parseEntrantList('Winter Sprint\nName,Owner,Class\nJuno,Ann,Small')).toMatchObject({
        ignoredLines: ['Winter Sprint', 'Name,Owner,Class'],
        ignoredColumns: ['Owner'],
    });
});

test.each([
    ['Max, Bella, Rex', 'Line 3 (“Max, Bella, Rex”) has more than a name and a class. Put one dog on each line.'],
    [';Small', 'Line 3 (“;Small”) has no name.'],
    ['"Max, Small', 'Line 3 (“"Max, Small”) has a quotation mark that is not closed.'],
    ['x'.repeat(61), 'Line 3 (“xxxxxxxxxxxxxxxxxxxx…”) has a name of more than 60 characters.'],
    [`Max,${'x'.repeat(61)}`, 'Line 3 (“Max,xxxxxxxxxxxxxxxx…”) has a class of more than 60 characters.'],
])('reports the line number and the cause for %s', (line, expectedError) => {
    expect(parseEntrantList(`Juno\n\n${line}`).errors).toEqual([expectedError]);
});

test('accepts 500 entrants', () => {
    expect(parseEntrantList('Max\n'.repeat(500)).errors).toEqual([]);
});

test('counts existing entrants towards the limit of 500', () => {
    expect(parseEntrantList('Max\nRex', 499).errors).toEqual([
        'A competition holds 500 dogs. This list has 2 and 499 are already entered.',
    ]);
});

test.each(['', ' \n', 'Name,Class'])('asks for a name when the text is %j', (text) => {
    expect(parseEntrantList(text).errors).toEqual(['Paste or type at least one name.']);
});
