import * as fc from 'fast-check';

import { downsampleSpeeds } from './downsampleSpeeds.js';

const FOUR_HOURS_SEC = 4 * 3600;

const createSteadySamples = (durationSec) => new Uint16Array(durationSec).fill(2000);
const listSpeeds = (samples) => downsampleSpeeds(samples).map((point) => point.speedMs);

test('keeps a one-second peak in a 4-hour session', () => {
    const samples = createSteadySamples(FOUR_HOURS_SEC);
    samples[7001] = 9123;

    expect(Math.max(...listSpeeds(samples))).toBe(9.123);
});

test('keeps a short stop in a 4-hour session', () => {
    const samples = createSteadySamples(FOUR_HOURS_SEC).fill(0, 9000, 9003);

    expect(Math.min(...listSpeeds(samples))).toBe(0);
});

test('keeps every sample of a short session', () => {
    expect(listSpeeds([1000, 2000, 1500])).toEqual([1, 1, 2, 1.5, 1.5]);
});

test('returns no points for no samples', () => {
    expect(downsampleSpeeds([])).toEqual([]);
});

test('spans a session of any length with at most 300 points', () => {
    const property = fc.property(fc.integer({ min: 1, max: 21_600 }), (durationSec) => {
        const points = downsampleSpeeds(createSteadySamples(durationSec));

        expect(points.length).toBeLessThanOrEqual(300);
        expect([points[0].timeSec, points.at(-1).timeSec]).toEqual([0, durationSec]);
    });

    fc.assert(property, { seed: 1, examples: [[1], [298], [299], [FOUR_HOURS_SEC]] });
});
