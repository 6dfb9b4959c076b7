import { DEFAULT_THRESHOLDS } from '../../../functions/shared/schemas/dog.js';
import { countFinalStandstillSec, summarizeSamples } from './summarizeSamples.js';

const repeatSample = (count, sample) => Array(count).fill(sample);
const summarize = (...parts) => summarizeSamples(parts.flat(), DEFAULT_THRESHOLDS);

test('the clock and the average include stops', () => {
    expect(summarize([2000, 0, 0, 4000])).toMatchObject({ activeSec: 4, distanceM: 6, avgMs: 1.5, topMs: 4 });
});

test('a second under 0.3 m/s belongs to no gait', () => {
    expect(summarize([299, 300, 1800, 1800, 4000])).toMatchObject({ walkSec: 1, trotSec: 2, runSec: 1 });
});

test('one slow second is not a stop and does not end the stretch', () => {
    expect(summarize([1000, 0, 1000])).toMatchObject({ stops: 0, longestStretchSec: 3 });
});

test('a stop counts once, however long it lasts', () => {
    expect(summarize([1000], repeatSample(30, 0), [1000, 0, 0]).stops).toBe(2);
});

test('the longest stretch excludes the stops around it', () => {
    expect(summarize([1000, 0, 0], repeatSample(5, 1000), [0, 0, 1000]).longestStretchSec).toBe(5);
});

test('best60Ms is null under 60 s', () => {
    expect(summarize(repeatSample(59, 1000)).best60Ms).toBeNull();
});

test('best60Ms is the fastest rolling minute', () => {
    expect(summarize(repeatSample(45, 1000), repeatSample(60, 3000), repeatSample(45, 2000)).best60Ms).toBe(3);
});

test('the average never exceeds the top speed through rounding', () => {
    const { avgMs, topMs } = summarize(repeatSample(3, 100));

    expect(avgMs).toBeLessThanOrEqual(topMs);
});

test('no samples give zeros', () => {
    expect(summarize([])).toMatchObject({ activeSec: 0, distanceM: 0, avgMs: 0, topMs: 0, stops: 0 });
});

test.each([
    [[1000, 0, 0, 1000], 0],
    [[1000, 0], 0],
    [[1000, 200, 0, 0], 3],
])('the final standstill of %j is %i s', (samples, expectedSec) => {
    expect(countFinalStandstillSec(samples)).toBe(expectedSec);
});
