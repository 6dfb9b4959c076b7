import { CONTENT_HEIGHT_PX, SECTION_GAP_PX } from './pageLayout.js';
import { paginateSections } from './paginateSections.js';

const USABLE_HEIGHT_PX = CONTENT_HEIGHT_PX - SECTION_GAP_PX;

const createRows = (rowCount, heightPx) => Array.from({ length: rowCount }, () => ({ heightPx }));
const countRowsByPage = (sections) => paginateSections(sections).map((page) => page.map(({ rows }) => rows.length));

test('a continued section leaves room for its frame on each page', () => {
    const section = { frameHeightPx: USABLE_HEIGHT_PX - 400, rows: createRows(10, 100) };

    expect(countRowsByPage([section])).toEqual([[4], [4], [2]]);
});

test('a section moves to the next page unless its first three rows fit', () => {
    const filler = { frameHeightPx: 0, rows: createRows(1, USABLE_HEIGHT_PX - 250) };

    expect(countRowsByPage([filler, { frameHeightPx: 0, rows: createRows(4, 100) }])).toEqual([[1], [4]]);
});

test('a row with keepsWithNext is not the last of its page', () => {
    const rows = [...createRows(3, USABLE_HEIGHT_PX / 4), { heightPx: 100, keepsWithNext: true }, { heightPx: 200 }];

    expect(countRowsByPage([{ frameHeightPx: 0, rows }])).toEqual([[3], [2]]);
});

test('a section without rows is omitted', () => {
    expect(paginateSections([{ frameHeightPx: 40, rows: [] }])).toEqual([[]]);
});
