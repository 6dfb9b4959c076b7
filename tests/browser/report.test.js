import { createDogReportPdf } from '../../src/services/export/report/createDogReportPdf.js';
import { launchBrowser } from '../support/browser/openPreview.js';
import {
    createReportDog,
    createReportInput,
    createReportSessions,
    createReportWeights,
} from '../support/reportRecords.js';

const AWKWARD_NAME = 'Zoë / "Rex" <3';
const MARKUP_NOTE = '<b>Sore</b> paw & "limp"\n\n<script>document.write(1)</script>';
const LONG_NOTES = [
    'Keen from the first step, and cooled down well. '.repeat(41),
    'W'.repeat(2000),
    '犬は元気です。'.repeat(285),
    'Собака шла хорошо. '.repeat(105),
    '🐶'.repeat(1000),
    'a\n'.repeat(200),
];

let browser;
let page;

beforeAll(async () => {
    browser = await launchBrowser();
    page = await browser.newPage();
});

afterAll(() => browser.close());

const loadReport = (fields) => page.setContent(createDogReportPdf(createReportInput(fields)).html);

async function countPrintedPages(format) {
    const pdf = await page.pdf({ format });
    return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

describe.each(['A4', 'Letter'])('on %s paper, every printed page starts with its header', (format) => {
    test.each([
        ['no session', {}],
        ['one session', { sessions: createReportSessions(1), weightEntries: createReportWeights(1) }],
        ['600 sessions', { sessions: createReportSessions(600), weightEntries: createReportWeights(70) }],
        ['long dates', { sessions: createReportSessions(60), settings: { languageTag: 'pt-BR' } }],
        [
            'notes of the maximum length',
            {
                dog: createReportDog({ name: 'W'.repeat(60), healthNotes: LONG_NOTES[0], goalsText: LONG_NOTES[2] }),
                sessions: createReportSessions(LONG_NOTES.length, (index) => ({ notes: LONG_NOTES[index] })),
            },
        ],
    ])('with %s', async (_description, fields) => {
        await loadReport(fields);

        expect(await countPrintedPages(format)).toBe(await page.locator('.page-header').count());
    });
});

test('a name and a note with markup and line breaks are shown intact', async () => {
    await loadReport({
        dog: createReportDog({ name: AWKWARD_NAME }),
        sessions: createReportSessions(1, () => ({ notes: MARKUP_NOTE })),
    });

    expect(await page.locator('h1').textContent()).toBe(AWKWARD_NAME);
    expect(await page.locator('.note .user-text').allTextContents()).toEqual(MARKUP_NOTE.split('\n'));
});
