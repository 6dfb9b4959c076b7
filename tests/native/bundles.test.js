import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from './runExpo.js';

const EXPORT_TIMEOUT_MILLIS = 20 * 60_000;
const MAX_BYTECODE_BYTES = 8_000_000;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'trotwell-'));

beforeAll(
    () =>
        runExpo([
            'export',
            '--platform',
            'ios',
            '--platform',
            'android',
            '--source-maps',
            '--output-dir',
            outputDirectory,
        ]),
    EXPORT_TIMEOUT_MILLIS,
);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

function getBundlePath(platform) {
    const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
    return path.join(outputDirectory, fileMetadata[platform].bundle);
}

describe.each(['ios', 'android'])('the %s release bundle', (platform) => {
    const listSources = () => readJson(`${getBundlePath(platform)}.map`).sources;

    test('holds the app and its real sensor adapter', () => {
        expect(listSources()).toEqual(expect.arrayContaining(['/src/App.jsx', '/src/adapters/sensor.js']));
    });

    test('holds no development, test or server file', () => {
        expect(listSources().filter((source) => /^\/(dev|tests|scripts|functions\/src)\//.test(source))).toEqual([]);
    });

    test('is at most 8 MB of Hermes bytecode', () => {
        expect(path.extname(getBundlePath(platform))).toBe('.hbc');
        expect(statSync(getBundlePath(platform)).size).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
    });
});
