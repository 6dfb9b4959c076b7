import { useNavigation } from '@react-navigation/native';
import { useAdapters } from '../context/AdaptersContext.jsx';
import { useDialog } from '../context/DialogContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { useOpenRecording } from './useOpenRecording.js';

/**
 * Returns `startRecording(treadmill, start, onStarted?)`. It calls `start`, which starts a recording and returns its id,
 * explains a refusal, and asks for the permissions that are missing. It resolves to the id, or null after a refusal.
 */
export function useStartRecording() {
    const navigation = useNavigation();
    const { keepAlive } = useAdapters();
    const { recording, sensors, store } = useServices();
    const { confirm } = useDialog();
    const openRecording = useOpenRecording();

    function describeRefusal({ reason, recording: other }, treadmill) {
        const openOther = { icon: 'pulse', confirmLabel: 'Show it', onConfirm: () => openRecording(other) };
        switch (reason) {
            case 'updateRequired':
                return {
                    icon: 'arrow-up-circle-outline',
                    title: 'Update Trotwell first',
                    message: 'New recordings need the latest version. Any that are live can still be finished.',
                    confirmLabel: 'Update',
                    onConfirm: () => navigation.navigate('UpdateRequired'),
                };
            case 'notPaired':
                return {
                    icon: 'bluetooth',
                    title: 'Pair the sensor with this phone',
                    message: `Each phone pairs for itself, and this one has no sensor for ${treadmill.nickname} yet.`,
                    confirmLabel: 'Pair sensor',
                    onConfirm() {
                        const { id: treadmillId, nickname, rollerDiameterMm } = treadmill;
                        navigation.navigate('SensorPairing', { treadmillId, nickname, rollerDiameterMm });
                    },
                };
            case 'dogBusy':
                return {
                    ...openOther,
                    title: `${other.name} is already recording`,
                    message: `Finish the session on ${other.treadmill.nickname} before starting another.`,
                };
            case 'sensorBusy':
                return {
                    ...openOther,
                    title: `${other.treadmill.nickname} is in use`,
                    message: `Its sensor is recording ${other.name}. Finish that first, or choose another treadmill.`,
                };
            default:
                return null;
        }
    }

    async function explainRefusal(error, treadmill) {
        const refusal = describeRefusal(error, treadmill);
        if (!refusal) {
            throw error;
        }
        const { onConfirm, ...dialog } = refusal;
        if (await confirm(dialog)) {
            onConfirm?.();
        }
    }

    async function requestPermissions() {
        await sensors.requestAccess();
        const isExplained = store.preferences.getSnapshot().hasSeenBackgroundExplanation;
        if (!isExplained && (await keepAlive.getPermission()) !== 'granted') {
            navigation.navigate('BackgroundPermission');
        }
    }

    return async function startRecording(treadmill, start, onStarted) {
        await recording.whenRestored;
        let recordingId;
        try {
            recordingId = await start();
        } catch (error) {
            await explainRefusal(error, treadmill);
            return null;
        }
        onStarted?.(recordingId);
        await requestPermissions();
        return recordingId;
    };
}
