import { REST_THRESHOLD_SEC } from './measureStep.js';

// Leaving a corrupt reading out removes nearly all of the change of speed; a real peak leaves more than this fraction.
const MAX_RESIDUAL_RATIO = 0.1;
// No belt reverses its acceleration and changes speed by this much between two notifications.
const IMPOSSIBLE_REBOUND_MS = 5;

/**
 * Returns whether a reading within the speed limit was corrupt all the same. What a corrupt count or event time adds
 * to its own step is missing from the next one.
 *
 * @param step From the baseline to the suspect reading.
 * @param fromHeld From the suspect reading to the next.
 * @param fromBaseline From the baseline to the next reading.
 */
export function isSpike({ step, fromHeld, fromBaseline, previousSpeedMs }) {
    if (!fromBaseline.hasSensorTime || fromBaseline.intervalSec > 2 * REST_THRESHOLD_SEC) {
        return false;
    }
    if (!step.hasSensorTime || !fromHeld.hasSensorTime) {
        return true;
    }
    const changeMs = step.speedMs - previousSpeedMs;
    const reboundMs = fromHeld.speedMs - step.speedMs;
    const residualMs = fromBaseline.speedMs - previousSpeedMs;
    const isImpossible = changeMs * reboundMs < 0 && Math.abs(reboundMs) > IMPOSSIBLE_REBOUND_MS;
    return isImpossible || Math.abs(residualMs) < MAX_RESIDUAL_RATIO * Math.abs(changeMs);
}
