import { useServices } from '../context/ServicesContext.jsx';
import { useAction } from './useAction.js';
import { useOpenRecording } from './useOpenRecording.js';
import { useStartRecording } from './useStartRecording.js';

/** Returns `startSession({ dog, treadmill, workout? })`, which opens the live screen or explains why it cannot. */
export function useStartSession() {
    const { recording } = useServices();
    const startRecording = useStartRecording();
    const openRecording = useOpenRecording();

    const [startSession] = useAction((options) =>
        startRecording(
            options.treadmill,
            () => recording.startSession(options),
            (id) => openRecording({ id }),
        ),
    );
    return startSession;
}
