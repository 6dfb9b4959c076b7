import { createRecorder } from '../../src/domain/session/createRecorder.js';
import { simulatePackets } from '../simulator/simulatePackets.js';

export const ROLLER_DIAMETER_MM = 50;

const RAMP_SEC = 4;
const PACE_CHANGE_INTERVAL_SEC = 12;
const PACE_VARIATION = 0.12;

/** Turns `{ speedMs, durationSec }` phases into a simulator profile that ramps between them and wanders within each. */
function createNaturalProfile(phases, getRandom) {
    const profile = [{ durationSec: 2, speedMs: 0 }];
    let currentSpeedMs = 0;
    for (const { speedMs, durationSec } of phases) {
        let remainingSec = durationSec;
        while (remainingSec > 0) {
            const segmentSec = Math.min(
                remainingSec,
                remainingSec === durationSec ? RAMP_SEC : PACE_CHANGE_INTERVAL_SEC,
            );
            const endSpeedMs = speedMs * (1 + PACE_VARIATION * (getRandom() - 0.5));
            profile.push({ durationSec: segmentSec, speedMs: currentSpeedMs, endSpeedMs });
            currentSpeedMs = endSpeedMs;
            remainingSec -= segmentSec;
        }
    }
    return profile;
}

/** Returns the samples that the app's recorder makes from a simulated sensor that follows `phases`. */
export function recordPhases(phases, { getRandom, durationLimitSec = null }) {
    const packets = simulatePackets({
        profile: createNaturalProfile(phases, getRandom),
        rollerDiameterMm: ROLLER_DIAMETER_MM,
        seed: Math.floor(getRandom() * 2 ** 32),
    });
    const recorder = createRecorder({ rollerDiameterMm: ROLLER_DIAMETER_MM, durationLimitSec });
    recorder.handleEvent({ type: 'connect', atMillis: 0 });
    packets.forEach(recorder.handleEvent);
    recorder.handleEvent({ type: 'finish', atMillis: packets.at(-1).atMillis });
    return recorder.getSamples();
}
