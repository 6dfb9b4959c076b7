import { createFileName } from './fileName.js';

const createReportName = (title) => createFileName({ title, kind: 'report', date: '2026-08-24', extension: 'pdf' });

test.each([
    ['reserved characters', 'Zoë / "Rex" <3', 'Trotwell-Zoë-Rex-3-report-2026-08-24.pdf'],
    ['a decomposed accent', 'Zoe\u0308', 'Trotwell-Zoë-report-2026-08-24.pdf'],
    ['a relative path', '../../a\\b%2F#?', 'Trotwell-a-b-2F-report-2026-08-24.pdf'],
    ['a line break and a bidirectional control', 'Rex\n\u202egnp', 'Trotwell-Rex-gnp-report-2026-08-24.pdf'],
    ['another script', 'ポチ Шарик', 'Trotwell-ポチ-Шарик-report-2026-08-24.pdf'],
    ['only emoji', '🐶❤️', 'Trotwell-report-2026-08-24.pdf'],
])('makes a safe, dated name from a title with %s', (_description, title, expectedName) => {
    expect(createReportName(title)).toBe(expectedName);
});

test('stays within the 255-byte limit of file systems', () => {
    expect(Buffer.byteLength(createReportName('犬'.repeat(60)))).toBeLessThan(255);
});
