import { MIN_MOVING_MS } from '../sensor/speedLimits.js';

export const GAIT_LABELS = { walk: 'Walking', trot: 'Trotting', run: 'Running' };

/** @returns {'walk' | 'trot' | 'run' | null} null when speedMs is a standstill. */
export function getGait(speedMs, { walkMaxMs, trotMaxMs }) {
    if (speedMs < MIN_MOVING_MS) {
        return null;
    }
    if (speedMs < walkMaxMs) {
        return 'walk';
    }
    return speedMs < trotMaxMs ? 'trot' : 'run';
}
