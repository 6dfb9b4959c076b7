import { MIN_MOVING_MS } from '../sensor/speedLimits.js';
import { MILLIMETRES_PER_METRE } from './summarizeSamples.js';

const MAX_POINT_COUNT = 300;
const EDGE_POINT_COUNT = 2;

function summarizeBucket(samples, startIndex, endIndex) {
    let totalMm = 0;
    let minMm = Infinity;
    let maxMm = 0;
    for (let index = startIndex; index < endIndex; index += 1) {
        const sample = samples[index];
        totalMm += sample;
        minMm = sample < minMm ? sample : minMm;
        maxMm = sample > maxMm ? sample : maxMm;
    }
    return { timeSec: (startIndex + endIndex) / 2, meanMm: totalMm / (endIndex - startIndex), minMm, maxMm };
}

/**
 * Returns at most 300 points `{ timeSec, speedMs }` that span the whole session. Each is the mean of a bucket of
 * samples, except that the top speed and standstills are kept, because a mean would hide them.
 */
export function downsampleSpeeds(samples) {
    if (samples.length === 0) {
        return [];
    }
    const bucketSize = Math.ceil(samples.length / (MAX_POINT_COUNT - EDGE_POINT_COUNT));
    const buckets = [];
    for (let startIndex = 0; startIndex < samples.length; startIndex += bucketSize) {
        buckets.push(summarizeBucket(samples, startIndex, Math.min(startIndex + bucketSize, samples.length)));
    }
    const peakBucket = buckets.reduce((peak, bucket) => (bucket.maxMm > peak.maxMm ? bucket : peak));

    function selectSample(bucket) {
        if (bucket === peakBucket) {
            return bucket.maxMm;
        }
        return bucket.minMm < MIN_MOVING_MS * MILLIMETRES_PER_METRE ? bucket.minMm : bucket.meanMm;
    }

    const points = buckets.map((bucket) => ({
        timeSec: bucket.timeSec,
        speedMs: selectSample(bucket) / MILLIMETRES_PER_METRE,
    }));
    return [{ ...points[0], timeSec: 0 }, ...points, { ...points.at(-1), timeSec: samples.length }];
}
