import { useMemo } from 'react';
import { useServices } from '../context/ServicesContext.jsx';
import { createObservable } from '../utils/createObservable.js';
import { useObservable } from './useObservable.js';

const NO_RECORDING = createObservable(null);

/** Returns a recording's snapshot, which keeps its final value after the recording ends; null for an unknown id. */
export function useRecording(recordingId) {
    const { recording } = useServices();
    return useObservable(useMemo(() => recording.getRecording(recordingId) ?? NO_RECORDING, [recording, recordingId]));
}
