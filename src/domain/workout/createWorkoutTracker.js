import { MILLIMETRES_PER_METRE } from '../session/summarizeSamples.js';
import { advanceOneSecond, advancePosition, getStepTarget, START_POSITION } from './advancePosition.js';
import { expandSteps } from './steps.js';

/**
 * Follows one live recording through `blocks`. Progress is a function of the recording alone, so a new tracker finds
 * the right step after a restart. The tracker only caches its position, so that it reads each sample once.
 */
export function createWorkoutTracker(blocks) {
    const steps = expandSteps(blocks);
    let settledPosition = START_POSITION;

    /**
     * @param {ArrayLike<number>} samples The recording's append-only samples.
     * @param {{ elapsedSec: number, distanceM: number }} recording Its live figures, which run ahead of `samples`.
     * @returns `step` is null once the workout is complete. `remaining` is in the unit of the step's target.
     */
    function getProgress(samples, { elapsedSec, distanceM }) {
        for (let index = settledPosition.point.sec; index < samples.length; index += 1) {
            settledPosition = advanceOneSecond(steps, settledPosition, samples[index] / MILLIMETRES_PER_METRE);
        }
        const { stepIndex, stepStart, point } = advancePosition(steps, settledPosition, {
            sec: Math.max(elapsedSec, settledPosition.point.sec),
            distanceM: Math.max(distanceM, settledPosition.point.distanceM),
        });

        const step = steps[stepIndex] ?? null;
        const progress = { stepIndex, stepCount: steps.length, step, nextStep: steps[stepIndex + 1] ?? null };
        if (!step) {
            return { ...progress, remaining: 0, doneFraction: 1 };
        }
        const { axis, amount } = getStepTarget(step);
        const doneAmount = point[axis] - stepStart[axis];
        return { ...progress, remaining: amount - doneAmount, doneFraction: doneAmount / amount };
    }

    return { getProgress };
}
