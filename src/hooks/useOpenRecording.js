import { useNavigation } from '@react-navigation/native';

/** Returns `openRecording({ id, route })`, which shows a live session, or the screen that a timed run names. */
export function useOpenRecording() {
    const navigation = useNavigation();

    return function openRecording({ id, route }) {
        const { name, params } = route ?? { name: 'LiveSession', params: { recordingId: id } };
        navigation.navigate(name, params, { pop: true });
    };
}
