import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext.jsx';
import { useSessionExit } from '../../hooks/useSessionExit.js';
import Button from '../ui/Button.jsx';
import ButtonRow from '../ui/ButtonRow.jsx';
import { isSavedAtLimit } from './describeRecording.js';

/** The main buttons for a session's state. `onFinish(id)` opens the confirmation. */
export default function SessionControls({ recording, isLarge = false, onFinish }) {
    const recordingService = useServices().recording;
    const { discardSession, openSavedSession } = useSessionExit();
    const { id, status } = recording;
    const style = isLarge && styles.large;

    if (status === 'waiting') {
        return <Button label="Cancel session" variant="secondary" onPress={() => discardSession(id)} style={style} />;
    }
    if (status === 'recording') {
        return <Button label="Stop" icon="pause" onPress={() => recordingService.pause(id)} style={style} />;
    }
    if (isSavedAtLimit(recording)) {
        return <Button label="View summary" onPress={() => openSavedSession(recording)} style={style} />;
    }
    return (
        <ButtonRow>
            <Button
                label="Resume"
                icon="play"
                variant="secondary"
                isDisabled={status !== 'paused'}
                onPress={() => recordingService.resume(id)}
                style={style}
            />
            <Button label="Finish" icon="flag" onPress={() => onFinish(id)} style={style} />
        </ButtonRow>
    );
}

const styles = StyleSheet.create({
    large: { minHeight: 64 },
});
