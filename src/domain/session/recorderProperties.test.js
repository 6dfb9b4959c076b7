import * as fc from 'fast-check';
import { encodeSpeedPacket } from '../../../dev/simulator/encodePacket.js';
import { DEFAULT_THRESHOLDS } from '../../../functions/shared/schemas/dog.js';
import { replayTrace } from '../../../scripts/replay/replayTrace.js';
import {
    expectWithin,
    getRelativeError,
    move,
    rest,
    simulateTrace,
    summarizeProfile,
} from '../../../tests/support/packetTraces.js';
import { createRecorder } from './createRecorder.js';
import { summarizeSamples } from './summarizeSamples.js';

const anyDiameter = fc.integer({ min: 20, max: 200 });
const anyTenths = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);

describe('any sequence of events', () => {
    const usualStep = fc.record({
        type: fc.constant('packet'),
        delayMillis: fc.integer({ min: 900, max: 1100 }),
        countChange: fc.integer({ min: 0, max: 20 }),
        ticksChange: fc.integer({ min: 900, max: 1100 }),
    });
    const unusualStep = fc.record({
        type: fc.constantFrom('packet', 'packet', 'packet', 'connect', 'disconnect', 'pause', 'resume', 'tick'),
        delayMillis: fc.oneof(fc.nat(3000), fc.nat(700_000)),
        jumpMillis: fc.constantFrom(0, 0, 0, 3_600_000, -3_600_000),
        countChange: fc.oneof(fc.integer({ min: -3, max: 300 }), fc.integer()),
        ticksChange: fc.nat(65_535),
        bytes: fc.option(fc.uint8Array({ maxLength: 12 }), { freq: 2 }),
    });
    const anyInput = fc.record({
        rollerDiameterMm: anyDiameter,
        durationLimitSec: fc.constantFrom(null, null, 10),
        steps: fc.array(fc.oneof({ arbitrary: usualStep, weight: 3 }, unusualStep), { maxLength: 80, size: 'max' }),
    });

    function recordSteps({ steps, ...options }) {
        const recorder = createRecorder(options);
        const sensor = { revolutionCount: 0, eventTime: 0 };
        const time = { atMillis: 0, monotonicMillis: 0 };
        const states = [...steps, { type: 'finish', delayMillis: 0 }].map((step) => {
            sensor.revolutionCount += step.countChange ?? 0;
            sensor.eventTime += step.ticksChange ?? 0;
            time.monotonicMillis += step.delayMillis;
            time.atMillis += step.delayMillis + (step.jumpMillis ?? 0);
            recorder.handleEvent({ type: step.type, ...time, bytes: step.bytes ?? encodeSpeedPacket(sensor) });
            return recorder.getState();
        });
        return { states, session: summarizeSamples(recorder.getSamples(), DEFAULT_THRESHOLDS), ...options };
    }

    const checkRecordings = (check) =>
        fc.assert(
            fc.property(anyInput, (input) => {
                check(recordSteps(input));
            }),
            { seed: 20261014, numRuns: 400 },
        );

    test('leaves the distance non-decreasing', () => {
        checkRecordings(({ states }) => {
            const distances = states.map(({ distanceM }) => distanceM);
            expect(distances).toEqual([...distances].sort((left, right) => left - right));
        });
    });

    test('leaves every figure finite and not negative', () => {
        checkRecordings(({ states, session }) => {
            const liveFigures = states.flatMap((state) => [state.elapsedSec, state.distanceM, state.speedMs]);
            const figures = [...Object.values(session), ...liveFigures].filter((figure) => figure !== null);
            expect(figures.filter((figure) => !(Number.isFinite(figure) && figure >= 0))).toEqual([]);
        });
    });

    test('keeps the average at most the top speed', () => {
        checkRecordings(({ session }) => expect(session.avgMs).toBeLessThanOrEqual(session.topMs));
    });

    test('keeps the top speed at most 15 m/s', () => {
        checkRecordings(({ session }) => expect(session.topMs).toBeLessThanOrEqual(15));
    });

    test('gives a timed run that started exactly its limit', () => {
        checkRecordings(({ session, durationLimitSec }) => {
            expect([0, durationLimitSec ?? session.activeSec]).toContain(session.activeSec);
        });
    });
});

describe('any motion, roller and notification rate', () => {
    const anyStretch = fc.record({
        restSec: anyTenths(6, 130),
        rampSec: anyTenths(0.5, 4),
        speedMs: anyTenths(0.8, 9),
        durationSec: anyTenths(10, 40),
    });
    const anyInput = fc.record({
        stretches: fc.array(anyStretch, { minLength: 1, maxLength: 4 }),
        rollerDiameterMm: anyDiameter,
        notificationIntervalMillis: fc.constantFrom(250, 500, 1000, 2000),
        isSilentAtRest: fc.boolean(),
        seed: fc.nat(),
    });

    function checkSessions(check) {
        const property = fc.property(anyInput, ({ stretches, ...options }) => {
            const profile = stretches
                .flatMap(({ restSec, rampSec, speedMs, durationSec }) => [
                    rest(restSec),
                    move(rampSec, 0, speedMs),
                    move(durationSec, speedMs),
                    move(rampSec, speedMs, 0),
                ])
                .concat(rest(8));
            check(replayTrace(simulateTrace(profile, options)), summarizeProfile(profile), options);
        });
        fc.assert(property, { seed: 20261014, numRuns: 150 });
    }

    test('measures the distance to two revolutions', () => {
        checkSessions((actual, expected, { rollerDiameterMm }) => {
            expectWithin(actual.distanceM, expected.distanceM, (2 * Math.PI * rollerDiameterMm) / 1000 + 0.3);
        });
    });

    test('measures the top speed to 1%', () => {
        checkSessions((actual, expected) => expect(getRelativeError(actual.topMs, expected.topMs)).toBeLessThan(0.01));
    });

    test('measures the active time to 2 s', () => {
        checkSessions((actual, expected) => expectWithin(actual.activeSec, expected.activeSec, 2));
    });

    test('counts every stop once', () => {
        checkSessions((actual, expected) => expect(actual.stops).toBe(expected.stops));
    });
});
