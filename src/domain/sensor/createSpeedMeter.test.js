import { encodeCadencePacket } from '../../../dev/simulator/encodePacket.js';
import { buildPacket, WALK_MS } from '../../../tests/support/packetTraces.js';
import { createSpeedMeter } from './createSpeedMeter.js';

const CADENCE_BYTES = encodeCadencePacket({ revolutionCount: 1, eventTime: 1 });

function feedMeter(packets) {
    const meter = createSpeedMeter({ rollerDiameterMm: 50 });
    packets.forEach(({ bytes, atMillis }) => meter.addPacket(bytes, atMillis));
    return meter;
}

const buildWalk = (firstCount = 100) => [0, 1, 2, 3].map((sec) => buildPacket(sec, firstCount + 10 * sec, sec));

test('10 revolutions per second on a 50 mm roller are 1.57 m/s', () => {
    expect(feedMeter(buildWalk()).getReading(3000).speedMs).toBeCloseTo(WALK_MS, 6);
});

test('the first packet only sets the baseline', () => {
    expect(feedMeter([buildPacket(0, 5000, 20)]).getReading(0)).toMatchObject({ speedMs: 0, revolutionCount: 0 });
});

test('holds the speed through a repeated count', () => {
    const meter = feedMeter([...buildWalk(), buildPacket(4, 130, 3)]);

    expect(meter.getReading(4900).speedMs).toBeCloseTo(WALK_MS, 6);
});

test('reads zero 2 s after the last event', () => {
    expect(feedMeter([...buildWalk(), buildPacket(4, 130, 3)]).getReading(5000).speedMs).toBe(0);
});

test('does not show a reading above 15 m/s', () => {
    const meter = feedMeter([...buildWalk(), buildPacket(4, 900, 4)]);

    expect(meter.getReading(4000).speedMs).toBeCloseTo(WALK_MS, 6);
});

test('a corrupt packet after a rest does not revive the earlier speed', () => {
    expect(feedMeter([...buildWalk(), buildPacket(20, 90_000, 3)]).getReading(20_000).speedMs).toBe(0);
});

test('counts revolutions across the wrap of the 32-bit count', () => {
    expect(feedMeter(buildWalk(2 ** 32 - 15)).getReading(3000).revolutionCount).toBe(30);
});

test('leaves a corrupt count out of the revolutions', () => {
    const meter = feedMeter([...buildWalk(), buildPacket(4, 9000, 4), buildPacket(5, 150, 5)]);

    expect(meter.getReading(5000).revolutionCount).toBe(50);
});

test('names a sensor that sends only crank data', () => {
    const meter = feedMeter([0, 1000, 2000].map((atMillis) => ({ atMillis, bytes: CADENCE_BYTES })));

    expect(meter.getReading(2000).isCadenceOnly).toBe(true);
});

test('a sensor that alternates wheel and crank packets is not in cadence mode', () => {
    const meter = feedMeter(buildWalk().flatMap((packet) => [packet, { ...packet, bytes: CADENCE_BYTES }]));

    expect(meter.getReading(3000).isCadenceOnly).toBe(false);
});
