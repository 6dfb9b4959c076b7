import { createMotion } from './createMotion.js';
import { createRandom } from './createRandom.js';
import { createRevolutionCounter } from './createRevolutionCounter.js';
import { encodeSpeedPacket } from './encodePacket.js';

/**
 * Returns the `packet` events that a phone receives while the belt follows `profile`.
 * Each is delayed by up to `jitterMillis`, in order. The same `seed` gives the same packets.
 */
export function simulatePackets({
    profile,
    rollerDiameterMm = 50,
    notificationIntervalMillis = 1000,
    jitterMillis = 0,
    isSilentAtRest = false,
    seed = 1,
}) {
    const getRandom = createRandom(seed);
    const motion = createMotion(profile);
    const counter = createRevolutionCounter({ rollerDiameterMm, getRandom });
    counter.startMotion(motion, 0);

    const events = [];
    let previousCount = null;
    let atMillis = 0;
    for (
        let sentMillis = Math.floor(getRandom() * notificationIntervalMillis);
        sentMillis <= motion.durationSec * 1000;
        sentMillis += notificationIntervalMillis
    ) {
        const measurement = counter.readMeasurement(sentMillis);
        if (!isSilentAtRest || measurement.revolutionCount !== previousCount) {
            atMillis = Math.max(atMillis, Math.round(sentMillis + getRandom() * jitterMillis));
            events.push({ atMillis, type: 'packet', bytes: encodeSpeedPacket(measurement) });
        }
        previousCount = measurement.revolutionCount;
    }
    return events;
}
