import { MIN_MOVING_MS } from '../sensor/speedLimits.js';
import { getGait } from './gait.js';

export const MILLIMETRES_PER_METRE = 1000;

const MIN_MOVING_SAMPLE = MIN_MOVING_MS * MILLIMETRES_PER_METRE;
const MIN_STOP_SEC = 2;
const BEST_WINDOW_SEC = 60;

/**
 * Derives every measured figure of a session.
 *
 * @param {ArrayLike<number>} samples Millimetres covered in each active second.
 * @param {{ walkMaxMs: number, trotMaxMs: number }} zones
 */
export function summarizeSamples(samples, zones) {
    const secondsByGait = { walk: 0, trot: 0, run: 0 };
    let totalMm = 0;
    let topMm = 0;
    for (const sample of samples) {
        totalMm += sample;
        topMm = Math.max(topMm, sample);
        const gait = getGait(sample / MILLIMETRES_PER_METRE, zones);
        if (gait) {
            secondsByGait[gait] += 1;
        }
    }

    const distanceM = totalMm / MILLIMETRES_PER_METRE;
    const topMs = topMm / MILLIMETRES_PER_METRE;
    return {
        activeSec: samples.length,
        distanceM,
        topMs,
        avgMs: samples.length === 0 ? 0 : Math.min(distanceM / samples.length, topMs),
        walkSec: secondsByGait.walk,
        trotSec: secondsByGait.trot,
        runSec: secondsByGait.run,
        ...summarizeStops(samples),
        best60Ms: findBest60Ms(samples),
    };
}

/** Returns the length of the stop that ends samples, or 0 when they do not end in a stop. */
export function countFinalStandstillSec(samples) {
    const standstillSec = samples.length - 1 - samples.findLastIndex((sample) => sample >= MIN_MOVING_SAMPLE);
    return standstillSec >= MIN_STOP_SEC ? standstillSec : 0;
}

function summarizeStops(samples) {
    let stops = 0;
    let longestStretchSec = 0;
    let stretchStartIndex = null;
    let standstillSec = 0;
    samples.forEach((sample, index) => {
        if (sample >= MIN_MOVING_SAMPLE) {
            standstillSec = 0;
            stretchStartIndex ??= index;
            longestStretchSec = Math.max(longestStretchSec, index + 1 - stretchStartIndex);
            return;
        }
        standstillSec += 1;
        if (standstillSec === MIN_STOP_SEC) {
            stops += 1;
            stretchStartIndex = null;
        }
    });
    return { stops, longestStretchSec };
}

function findBest60Ms(samples) {
    if (samples.length < BEST_WINDOW_SEC) {
        return null;
    }
    let windowMm = 0;
    let bestMm = 0;
    samples.forEach((sample, index) => {
        windowMm += sample - (index >= BEST_WINDOW_SEC ? samples[index - BEST_WINDOW_SEC] : 0);
        bestMm = Math.max(bestMm, windowMm);
    });
    return bestMm / BEST_WINDOW_SEC / MILLIMETRES_PER_METRE;
}
