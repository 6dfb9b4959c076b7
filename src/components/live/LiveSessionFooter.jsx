import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useRecording } from '../../hooks/useRecording.js';
import { useSessionExit } from '../../hooks/useSessionExit.js';
import TextButton from '../ui/TextButton.jsx';
import PageDots from './PageDots.jsx';
import SessionControls from './SessionControls.jsx';

export default function LiveSessionFooter({ recordingIds, currentId, onAdd, onFinish }) {
    const navigation = useNavigation();
    const recording = useRecording(currentId);
    const { confirmDiscard } = useSessionExit();
    const isDiscardable = recording.elapsedSec > 0 && recording.status !== 'finished';

    return (
        <>
            <View style={[styles.links, !isDiscardable && styles.centered]}>
                {recordingIds.length > 1 ? (
                    <PageDots
                        recordingIds={recordingIds}
                        currentId={currentId}
                        onPress={() => navigation.navigate('LiveOverview', undefined, { pop: true })}
                    />
                ) : (
                    <TextButton label="Add another dog" icon="add" onPress={onAdd} />
                )}
                {isDiscardable && (
                    <TextButton
                        label="Discard"
                        icon="trash-outline"
                        color="secondaryText"
                        onPress={() => confirmDiscard(recording)}
                    />
                )}
            </View>
            <SessionControls recording={recording} isLarge onFinish={onFinish} />
        </>
    );
}

const styles = StyleSheet.create({
    links: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        marginTop: -SPACING.md,
        paddingHorizontal: SPACING.xs,
    },
    centered: { justifyContent: 'center' },
});
