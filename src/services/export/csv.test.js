import Papa from 'papaparse';

import { createCsv } from './csv.js';

const columns = [
    { header: 'Distance (km)', getValue: (row) => row.distanceKm, fractionDigits: 2 },
    { header: 'Notes', getValue: (row) => row.notes },
];

const createRowCsv = (row, decimalSeparator = '.') => createCsv({ columns, rows: [row], decimalSeparator });
const readNotes = (notes) => Papa.parse(createRowCsv({ distanceKm: 1, notes }), { delimiter: ',' }).data[1][1];

test('starts with a byte order mark and ends lines with CRLF', () => {
    expect(createRowCsv({ distanceKm: 1234.5, notes: 'Zoë' })).toBe('\ufeffDistance (km),Notes\r\n1234.50,Zoë');
});

test('uses a semicolon and a decimal comma in a decimal-comma locale', () => {
    expect(createRowCsv({ distanceKm: 3.2, notes: '1.5' }, ',')).toBe('\ufeffDistance (km);Notes\r\n3,20;1.5');
});

test('writes a missing value as an empty cell', () => {
    expect(createRowCsv({ distanceKm: null, notes: null })).toMatch(/\r\n,$/);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1+1\nsecond line'])('%j stays text', (notes) => {
    expect(readNotes(notes)).toBe(`'${notes}`);
});

test('quotes, commas and line breaks survive a round trip', () => {
    const notes = 'Said "good",\nthen; slept';

    expect(readNotes(notes)).toBe(notes);
});
