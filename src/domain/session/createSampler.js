import { MILLIMETRES_PER_METRE } from './summarizeSamples.js';

// Motion that overlaps a pause for longer than one notification is a gap: its distance may belong to the pause.
const MAX_PAUSE_OVERLAP_SEC = 2.5;
// A gap whose mean speed is this close to the speed before it was run at an even pace, so it can be divided by time.
const MAX_PACE_CHANGE_RATIO = 0.15;
const EPSILON_SEC = 1e-6;
// Less than this in the last partial second is rounding, and not worth a sample.
const MIN_PARTIAL_SAMPLE_MM = 10;

/**
 * Records one sample, in millimetres, per active second of the timeline, up to maxSampleCount.
 * Motion is reported after it happened, so it is clipped to the active periods that it overlaps.
 */
export function createSampler({ initialSamples, maxSampleCount }) {
    const samples = Array.from(initialSamples);
    let periods = [];
    let closedPeriodsSec = samples.length;
    let cursorSec = -Infinity;
    let sampledMm = samples.reduce((total, sample) => total + sample, 0);
    let topMm = samples.reduce((top, sample) => Math.max(top, sample), 0);
    let partialSec = 0;
    let partialMm = 0;
    let lastMotion = null;

    const isFull = () => samples.length >= maxSampleCount;
    const getOpenPeriod = () => periods.find((period) => period.endSec === Infinity);

    function closePeriod(endSec) {
        const period = getOpenPeriod();
        period.endSec = Math.max(endSec, period.startSec, cursorSec);
        closedPeriodsSec += period.endSec - period.startSec;
    }

    function getActiveOverlapSec(startSec, endSec) {
        return periods.reduce(
            (total, period) =>
                total + Math.max(0, Math.min(endSec, period.endSec) - Math.max(startSec, period.startSec)),
            0,
        );
    }

    function addMotion({ startSec, endSec, distanceM }) {
        addStandstill(startSec);
        const durationSec = endSec - startSec;
        const isAcrossPause = durationSec - getActiveOverlapSec(startSec, endSec) > MAX_PAUSE_OVERLAP_SEC;
        const speedMs = distanceM / durationSec;
        const isEvenPace =
            lastMotion !== null &&
            startSec - lastMotion.endSec < EPSILON_SEC &&
            Math.abs(speedMs / lastMotion.speedMs - 1) <= MAX_PACE_CHANGE_RATIO;
        lastMotion = { endSec, speedMs };
        advance(endSec, isAcrossPause && !isEvenPace ? 0 : speedMs * MILLIMETRES_PER_METRE);
    }

    function addStandstill(endSec) {
        advance(endSec, 0);
    }

    function advance(endSec, millimetresPerSec) {
        let remainingSec = getActiveOverlapSec(cursorSec, endSec);
        cursorSec = Math.max(cursorSec, endSec);
        periods = periods.filter((period) => period.endSec > cursorSec);
        while (remainingSec > 0 && !isFull()) {
            const spanSec = Math.min(remainingSec, 1 - partialSec);
            remainingSec -= spanSec;
            partialSec += spanSec;
            partialMm += spanSec * millimetresPerSec;
            if (partialSec >= 1 - EPSILON_SEC) {
                closeSample();
            }
        }
    }

    function closeSample() {
        // The remainder carries over, so that rounding does not add up over a session.
        const sample = Math.max(0, Math.round(partialMm));
        samples.push(sample);
        sampledMm += sample;
        topMm = Math.max(topMm, sample);
        partialMm -= sample;
        partialSec = 0;
    }

    function getElapsedSec(nowSec) {
        const openSec = Math.max(0, nowSec - (getOpenPeriod()?.startSec ?? nowSec));
        return Math.min(Math.max(closedPeriodsSec + openSec, samples.length), maxSampleCount);
    }

    /** Describes the seconds after the last sample, if the recording ended with elapsedSec on the clock. */
    function getTail(elapsedSec) {
        const distanceMm = partialMm >= MIN_PARTIAL_SAMPLE_MM && !isFull() ? Math.round(partialMm) : 0;
        const clockSec = Math.floor(elapsedSec + EPSILON_SEC) - samples.length;
        return { distanceMm, durationSec: Math.max(clockSec, distanceMm > 0 ? 1 : 0) };
    }

    return {
        openPeriod: (startSec) => periods.push({ startSec: Math.max(startSec, cursorSec), endSec: Infinity }),
        closePeriod,
        addMotion,
        addStandstill,
        getElapsedSec,
        getTail,
        isFull,
        getSamples: () => samples,
        getDistanceM: () => (sampledMm + (isFull() ? 0 : Math.round(partialMm))) / MILLIMETRES_PER_METRE,
        getTopMs: () => topMm / MILLIMETRES_PER_METRE,
    };
}

/** Returns samples followed by the seconds of tail: its distance in the first, and a standstill in the others. */
export function appendTail(samples, tail) {
    const allSamples = new Uint16Array(samples.length + tail.durationSec);
    allSamples.set(samples);
    if (tail.durationSec > 0) {
        allSamples[samples.length] = tail.distanceMm;
    }
    return allSamples;
}
