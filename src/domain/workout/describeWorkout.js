import { formatCount } from '../../utils/formatCount.js';
import { getWorkoutTotals } from './steps.js';

export const STEP_GAIT_LABELS = { walk: 'Walk', trot: 'Trot', run: 'Run', rest: 'Rest' };

const NO_BREAK_SPACE = '\u00a0';

/** Formats a planned time without rounding it: '30 s', '5 min', '1 min 30 s'. */
function formatPlannedTime(durationSec) {
    const minutes = Math.floor(durationSec / 60);
    const seconds = Math.round(durationSec % 60);
    return [minutes > 0 && `${minutes}${NO_BREAK_SPACE}min`, seconds > 0 && `${seconds}${NO_BREAK_SPACE}s`]
        .filter(Boolean)
        .join(' ');
}

function describeStepTarget({ durationSec, distanceM }, formatter) {
    return durationSec === null ? formatter.shortDistance.formatWithUnit(distanceM) : formatPlannedTime(durationSec);
}

/** For example 'Trot 5 min'. */
export function describeStep(step, formatter) {
    return `${STEP_GAIT_LABELS[step.gait]} ${describeStepTarget(step, formatter)}`;
}

/** For example '12 min + 400 m · 7 steps · under 8 km/h'. */
export function describeWorkout({ blocks, speedCeilingMs }, formatter) {
    const { stepCount, durationSec, distanceM } = getWorkoutTotals(blocks);
    const lengths = [
        formatPlannedTime(durationSec),
        distanceM > 0 && formatter.shortDistance.formatWithUnit(distanceM),
    ];
    return [
        lengths.filter(Boolean).join(' + '),
        formatCount(stepCount, 'step'),
        speedCeilingMs && `under ${formatter.speed.formatWithUnit(speedCeilingMs, 0, 1)}`,
    ]
        .filter(Boolean)
        .join(' · ');
}
