import { createCeilingMonitor } from '../../domain/workout/createCeilingMonitor.js';
import { createWorkoutTracker } from '../../domain/workout/createWorkoutTracker.js';
import { describeStepRemainder, describeStepStart } from './cuePhrases.js';

/** Turns the events of one recording that follows `workout` into cues, each `{ text, hapticPattern }`. */
export function createWorkoutCoach({ workout, getSamples, getDistanceUnit }) {
    const tracker = createWorkoutTracker(workout.blocks);
    const ceilingMonitor = createCeilingMonitor(workout.speedCeilingMs);
    let announcedStepIndex = -1;
    let isResuming = false;

    function findStepCue(recording) {
        const progress = tracker.getProgress(getSamples(), recording);
        const isNewStep = progress.stepIndex > announcedStepIndex;
        const isResumedStep = isResuming && progress.step !== null;
        const wasResuming = isResuming;
        announcedStepIndex = Math.max(announcedStepIndex, progress.stepIndex);
        isResuming = false;

        if (isResumedStep) {
            return { text: describeStepRemainder(progress, getDistanceUnit()), hapticPattern: 'impact' };
        }
        if (!isNewStep || wasResuming) {
            return null;
        }
        return progress.step
            ? { text: describeStepStart(progress.step, getDistanceUnit()), hapticPattern: 'impact' }
            : { text: 'Workout complete.', hapticPattern: 'success' };
    }

    function findCeilingCue(recording) {
        return ceilingMonitor.addReading(recording) ? { text: 'Too fast. Slow down.', hapticPattern: 'warning' } : null;
    }

    return {
        findCues(recording) {
            if (recording.status !== 'recording') {
                isResuming = recording.status === 'paused' && recording.elapsedSec > 0;
                return [];
            }
            return [findStepCue(recording), findCeilingCue(recording)].filter(Boolean);
        },
    };
}
