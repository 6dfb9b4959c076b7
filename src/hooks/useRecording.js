import { useMemo } from 'react';
import { useServices } from '../context/ServicesContext.jsx';
import { createObservable } from '../utils/createObservable.js';
import { useObservable } from './useObservable.js';

const NO_RECORDING = createObservable(null);

/** Returns a recording's observable without subscribing. It keeps its final snapshot after the recording ends. */
export function useRecordingObservable(recordingId) {
    const { recording } = useServices();
    return useMemo(() => recording.getRecording(recordingId) ?? NO_RECORDING, [recording, recordingId]);
}

/** Returns a recording's snapshot, or null for an unknown id, and renders again when it changes. */
export function useRecording(recordingId) {
    return useObservable(useRecordingObservable(recordingId));
}
