import { recordTrace, replayTrace } from '../../../scripts/replay/replayTrace.js';
import {
    dropLink,
    dropPackets,
    editEvents,
    expectWithin,
    getRelativeError,
    insertEvents,
    move,
    offsetPackets,
    rest,
    simulateTrace,
    summarizeProfile,
} from '../../../tests/support/packetTraces.js';

const SEEDS = Array.from({ length: 50 }, (_, index) => index + 1);

const buildSprint = ({ waitSec = 5, rampSec = 1.5 } = {}) => [rest(waitSec), move(rampSec, 0, 7), move(90, 7, 6)];
const simulateRun = (profile, options) => simulateTrace(profile, { durationLimitSec: 60, ...options });
const listTicks = (fromSec, toSec) => Array.from({ length: toSec - fromSec + 1 }, (_, sec) => [fromSec + sec, 'tick']);

/** Records the events before untilSec, without a 'finish'. */
function recordUntil(trace, untilSec) {
    const isIncluded = ({ type, atMillis }) => type !== 'finish' && atMillis <= untilSec * 1000;
    return recordTrace(editEvents(trace, (events) => events.filter(isIncluded)));
}

describe.each([
    { rampSec: 0.01, rollerDiameterMm: 50, notificationIntervalMillis: 1000 },
    { rampSec: 1.5, rollerDiameterMm: 50, notificationIntervalMillis: 1000 },
    { rampSec: 1.5, rollerDiameterMm: 120, notificationIntervalMillis: 250 },
    { rampSec: 4, rollerDiameterMm: 200, notificationIntervalMillis: 1000 },
])('50 packet timings of one motion: %j', ({ rampSec, ...options }) => {
    const profile = buildSprint({ rampSec });
    const results = SEEDS.map((seed) => replayTrace(simulateRun(profile, { ...options, seed })));
    const expectedM = summarizeProfile(profile, 60).distanceM;
    const errors = results.map(({ distanceM }) => getRelativeError(distanceM, expectedM));

    test('each lasts exactly the limit', () => {
        expect(new Set(results.map(({ activeSec }) => activeSec))).toEqual(new Set([60]));
    });

    test('the distance error is at most 0.5% on average', () => {
        expect(errors.reduce((total, error) => total + error) / errors.length).toBeLessThanOrEqual(0.005);
    });

    test('the distance error is at most 1.5%', () => {
        expect(Math.max(...errors)).toBeLessThanOrEqual(0.015);
    });
});

describe('top speed', () => {
    test.each([false, true])('is unaffected by a 63 s wait (silent at rest: %s)', (isSilentAtRest) => {
        const coastAndWait = [move(2, 2, 0), ...buildSprint({ waitSec: 63 })];

        for (const seed of SEEDS) {
            expectWithin(replayTrace(simulateRun(coastAndWait, { isSilentAtRest, seed })).topMs, 7, 0.03);
        }
    });

    test.each([6, 16, 32, 4000, -16, -4000])('is unaffected by one count that is off by %i', (revolutionCount) => {
        const trace = offsetPackets(simulateRun(buildSprint()), [30, 31], { revolutionCount });

        expectWithin(replayTrace(trace).topMs, 7, 0.03);
    });
});

describe('arming', () => {
    const coastThenSprint = [move(8, 4, 0), ...buildSprint({ waitSec: 3 })];

    test('a coasting belt does not start the run', () => {
        expect(recordUntil(simulateRun(coastThenSprint), 6).getState()).toMatchObject({
            status: 'settling',
            elapsedSec: 0,
        });
    });

    test('the second packet of a still belt arms the run', () => {
        const { events, ...trace } = simulateRun(buildSprint());

        expect(recordTrace({ ...trace, events: events.slice(0, 1) }).getState().isArmed).toBe(false);
        expect(recordTrace({ ...trace, events: events.slice(0, 2) }).getState().isArmed).toBe(true);
    });

    test('the run starts at the first step after the belt was still', () => {
        expectWithin(recordTrace(simulateRun(coastThenSprint)).getState().startedAt, 11_000, 500);
    });

    test('a dog that starts right after the first packet is not classified as a coasting belt', () => {
        const trace = dropPackets(simulateRun(buildSprint({ waitSec: 20 })), 0, 19);
        const shiftedTrace = editEvents(trace, (events) =>
            events.map((event) => ({ ...event, atMillis: event.atMillis - 19_000 })),
        );

        expect(replayTrace(shiftedTrace).activeSec).toBe(60);
    });
});

describe('cut-off', () => {
    test('closes from the packets alone', () => {
        expect(recordUntil(simulateRun(buildSprint()), 67.5).getState().status).toBe('finished');
    });

    test('ignores a pause', () => {
        const trace = simulateRun(buildSprint());

        expect(replayTrace(insertEvents(trace, [20, 'pause'], [30, 'resume']))).toEqual(replayTrace(trace));
    });

    test('closes once the roller is known to be still', () => {
        const state = recordUntil(simulateRun([rest(5), move(20, 5), rest(60)]), 68).getState();

        expect(state).toMatchObject({ status: 'finished', isPartial: false, elapsedSec: 60 });
    });

    test('a sensor that is silent at rest gives a complete run when the dog stops early', () => {
        const trace = simulateRun([rest(5), move(20, 5), rest(60)], { isSilentAtRest: true });

        const state = recordUntil(insertEvents(trace, ...listTicks(26, 69)), 69).getState();

        expect(state).toMatchObject({ status: 'finished', isPartial: false });
    });

    test('interpolates the distance when the sensor is lost across the cut-off and returns', () => {
        const trace = insertEvents(dropLink(simulateRun(buildSprint()), 58, 75), ...listTicks(58, 80));

        expect(recordTrace(trace).getState().isPartial).toBe(false);
        expect(
            getRelativeError(replayTrace(trace).distanceM, summarizeProfile(buildSprint(), 60).distanceM),
        ).toBeLessThan(0.005);
    });

    test('waits for a lost sensor for 15 s', () => {
        const trace = insertEvents(dropLink(simulateRun(buildSprint()), 58, 95), ...listTicks(58, 90));

        expect(recordUntil(trace, 79).getState().status).toBe('closing');
        expect(recordUntil(trace, 81).getState()).toMatchObject({ status: 'finished', isPartial: true });
    });

    test('a sensor that returns after 15 s gives only the measured part, also without ticks', () => {
        const recorder = recordUntil(dropLink(simulateRun(buildSprint()), 58, 90), 95);

        expect(recorder.getState().isPartial).toBe(true);
        expect(Array.from(recorder.getSamples().slice(54))).toEqual([0, 0, 0, 0, 0, 0]);
    });

    test('a late tick does not end a run whose packets are still queued', () => {
        const trace = simulateRun(buildSprint());
        const queuedEvents = trace.events.filter(({ atMillis }) => atMillis > 50_000);
        const suspendedTrace = editEvents(trace, (events) => [
            ...events.filter(({ atMillis }) => atMillis <= 50_000),
            ...[{ type: 'tick' }, ...queuedEvents].map((event) => ({ ...event, atMillis: 97_000 })),
        ]);

        expectWithin(replayTrace(suspendedTrace).distanceM, replayTrace(trace).distanceM, 0.01);
    });
});
