import { useMemo, useSyncExternalStore } from 'react';
import { useAdapters } from '../context/AdaptersContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { createObservable } from '../utils/createObservable.js';
import { useObservable } from './useObservable.js';

const NO_RECORDING = createObservable(null);

/** Returns a recording's observable without subscribing. It keeps its final snapshot after the recording ends. */
export function useRecordingObservable(recordingId) {
    const { recording } = useServices();
    return useMemo(() => recording.getRecording(recordingId) ?? NO_RECORDING, [recording, recordingId]);
}

/** Returns a recording's snapshot, or null for an unknown id, and renders again when it changes in the foreground. */
export function useRecording(recordingId) {
    const { subscribe, getSnapshot } = useRecordingObservable(recordingId);
    const { isActive } = useObservable(useAdapters().appState);
    // Packets keep arriving for hours with the screen off, and drawing them would only drain the battery.
    return useSyncExternalStore(isActive ? subscribe : NO_RECORDING.subscribe, getSnapshot);
}
