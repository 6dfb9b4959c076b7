import { createMotion } from './createMotion.js';
import { simulatePackets } from './simulatePackets.js';

const TEN_REVOLUTIONS_MS = Math.PI * 0.05 * 10;
const steadyProfile = [{ durationSec: 120, speedMs: TEN_REVOLUTIONS_MS }];

const readCount = ({ bytes }) => new DataView(bytes.buffer).getUint32(1, true);
const readEventTime = ({ bytes }) => new DataView(bytes.buffer).getUint16(5, true);

test('integrates a ramp, a rest and the standstill after the profile', () => {
    const motion = createMotion([
        { durationSec: 4, speedMs: 0, endSpeedMs: 2 },
        { durationSec: 3, speedMs: 0 },
    ]);

    expect([2, 4, 6, 60].map(motion.getDistanceM)).toEqual([1, 4, 4, 4]);
});

test('finds the time of a distance on a ramp', () => {
    const motion = createMotion([{ durationSec: 4, speedMs: 0, endSpeedMs: 2 }]);

    expect(motion.getSecAtDistance(1)).toBeCloseTo(2);
});

test('advances the count and the wrapping event time with the roller', () => {
    const events = simulatePackets({ profile: steadyProfile });

    expect(readCount(events[100]) - readCount(events[0])).toBe(1000);
    expect((readEventTime(events[100]) - readEventTime(events[0])) & 0xffff).toBe((100 * 1024) % 2 ** 16);
});

test('gives the same packets for the same seed only', () => {
    const simulate = (seed) => simulatePackets({ profile: steadyProfile, jitterMillis: 300, seed });

    expect(simulate(7)).toEqual(simulate(7));
    expect(simulate(7)).not.toEqual(simulate(8));
});

test('keeps packets in order when jitterMillis exceeds the interval', () => {
    const arrivals = simulatePackets({ profile: steadyProfile, jitterMillis: 3000 }).map((event) => event.atMillis);

    expect(arrivals).toEqual([...arrivals].sort((first, second) => first - second));
});

test('sends only the baseline at rest when isSilentAtRest is set', () => {
    const profile = [{ durationSec: 30, speedMs: 0 }];

    expect(simulatePackets({ profile, isSilentAtRest: true })).toHaveLength(1);
});
