import { simulatePackets } from '../../../dev/simulator/simulatePackets.js';
import { createSpeedMeter } from '../sensor/createSpeedMeter.js';
import { calibrateRoller } from './calibrateRoller.js';

const SEEDS = Array.from({ length: 50 }, (_, index) => index + 1);
const REST = { durationSec: 4, speedMs: 0 };

// 3 m: a push that speeds up, holds and slows down.
const LAP = [
    { durationSec: 1, speedMs: 0, endSpeedMs: 1 },
    { durationSec: 2, speedMs: 1 },
    { durationSec: 1, speedMs: 1, endSpeedMs: 0 },
];

function calibrateSimulatedBelt({ lap = LAP, ...simulation }) {
    const profile = [REST, ...Array(5).fill(lap).flat(), REST];
    const events = simulatePackets({ profile, jitterMillis: 200, ...simulation });
    const meter = createSpeedMeter({ rollerDiameterMm: 50 });
    events.forEach(({ bytes, atMillis }) => meter.addPacket(bytes, atMillis));
    const { revolutionCount } = meter.getReading(events.at(-1).atMillis);
    return calibrateRoller({ beltLengthM: 3, lapCount: 5, revolutionCount });
}

test.each([
    ['in one go', {}],
    ['with a rest after each lap', { lap: [...LAP, REST] }],
    ['past a sensor that is silent at rest', { lap: [...LAP, REST], isSilentAtRest: true }],
])('calibrates a 3.00 m belt pushed five laps %s on a 50 mm roller within 1.5%%', (_, options) => {
    const errors = SEEDS.map((seed) => {
        const { diameterMm } = calibrateSimulatedBelt({ ...options, rollerDiameterMm: 50, seed });
        return Math.abs(diameterMm / 50 - 1);
    });

    expect(Math.max(...errors)).toBeLessThanOrEqual(0.015);
});

test.each([25, 50, 90, 180])('states an error that covers the true diameter of %i mm', (rollerDiameterMm) => {
    for (const seed of SEEDS) {
        const { diameterMm, errorMm } = calibrateSimulatedBelt({ rollerDiameterMm, seed });

        expect(Math.abs(diameterMm - rollerDiameterMm)).toBeLessThanOrEqual(errorMm);
    }
});

test.each([
    [1, 19, false],
    [5, 95, true],
])('for %i laps and %i revolutions, isPrecise is %s', (lapCount, revolutionCount, isPrecise) => {
    expect(calibrateRoller({ beltLengthM: 3, lapCount, revolutionCount })).toMatchObject({ isPrecise });
});

test.each([
    [0, 'no-revolutions'],
    [300, 'too-small'],
    [20, 'too-large'],
])('refuses %i revolutions over 15 m as %s', (revolutionCount, problem) => {
    expect(calibrateRoller({ beltLengthM: 3, lapCount: 5, revolutionCount }).problem).toBe(problem);
});
