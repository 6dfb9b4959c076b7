import { createCeilingMonitor } from '../../domain/workout/createCeilingMonitor.js';
import { createWorkoutTracker } from '../../domain/workout/createWorkoutTracker.js';
import { describeStepRemainder, describeStepStart } from './cuePhrases.js';

const COMPLETION_CUE = { text: 'Workout complete.', hapticPattern: 'success' };
const CEILING_CUE = { text: 'Too fast. Slow down.', hapticPattern: 'warning' };

/** Turns the events of one recording that follows `workout` into cues, each `{ text, hapticPattern }`. */
export function createWorkoutCoach({ workout, getSamples, getDistanceUnit }) {
    const tracker = createWorkoutTracker(workout.blocks);
    const ceilingMonitor = createCeilingMonitor(workout.speedCeilingMs);
    let announcedStepIndex = -1;

    function findResumeCue(recording) {
        const progress = tracker.getProgress(getSamples(), recording);
        announcedStepIndex = progress.stepIndex;
        return progress.step && { text: describeStepRemainder(progress, getDistanceUnit()), hapticPattern: 'impact' };
    }

    function findStepCue(recording) {
        const { stepIndex, step } = tracker.getProgress(getSamples(), recording);
        if (stepIndex <= announcedStepIndex) {
            return null;
        }
        announcedStepIndex = stepIndex;
        return step ? { text: describeStepStart(step, getDistanceUnit()), hapticPattern: 'impact' } : COMPLETION_CUE;
    }

    return {
        findCues({ type, recording }) {
            if (type === 'resumed') {
                return [findResumeCue(recording)].filter(Boolean);
            }
            if (type === 'progress' && recording.status === 'recording') {
                return [findStepCue(recording), ceilingMonitor.addReading(recording) && CEILING_CUE].filter(Boolean);
            }
            return [];
        },
    };
}
