import { useMemo } from 'react';

import { useServices } from '../context/ServicesContext.jsx';
import { createWorkoutTracker } from '../domain/workout/createWorkoutTracker.js';
import { useRecording } from './useRecording.js';

/** Returns a live recording's snapshot and its workout's `progress`, which is null without a workout. */
export function useWorkoutProgress(recordingId) {
    const { recording: recordingService } = useServices();
    const recording = useRecording(recordingId);
    const workout = recording?.workout;
    const tracker = useMemo(() => workout && createWorkoutTracker(workout.blocks), [workout]);

    const samples = tracker && recordingService.getSamples(recordingId);
    return { recording, progress: samples ? tracker.getProgress(samples, recording) : null };
}
