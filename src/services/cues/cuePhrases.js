import { STEP_GAIT_LABELS } from '../../domain/workout/describeWorkout.js';
import { formatCount } from '../../utils/formatCount.js';

// Units are spelled out, because a speech engine may read "m" as minutes or as a letter.
const SPOKEN_DISTANCE_UNITS = { m: 'metre', yd: 'yard' };

function describeTime(durationSec) {
    const minutes = Math.floor(durationSec / 60);
    const seconds = durationSec % 60;
    return [minutes > 0 && formatCount(minutes, 'minute'), seconds > 0 && formatCount(seconds, 'second')]
        .filter(Boolean)
        .join(' ');
}

function describeAmount(step, amount, distanceUnit) {
    if (step.durationSec === null) {
        return formatCount(Math.round(distanceUnit.fromSi(amount)), SPOKEN_DISTANCE_UNITS[distanceUnit.symbol]);
    }
    return describeTime(Math.ceil(amount));
}

/** For example 'Trot for 1 minute 30 seconds.' */
export function describeStepStart(step, distanceUnit) {
    const amount = step.durationSec ?? step.distanceM;
    return `${STEP_GAIT_LABELS[step.gait]} for ${describeAmount(step, amount, distanceUnit)}.`;
}

/** For example 'Trot, 40 seconds left.' */
export function describeStepRemainder({ step, remaining }, distanceUnit) {
    return `${STEP_GAIT_LABELS[step.gait]}, ${describeAmount(step, remaining, distanceUnit)} left.`;
}
