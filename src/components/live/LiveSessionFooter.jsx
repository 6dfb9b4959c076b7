import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useRecording } from '../../hooks/useRecording.js';
import { useSessionExit } from '../../hooks/useSessionExit.js';
import IconButton from '../ui/IconButton.jsx';
import TextButton from '../ui/TextButton.jsx';
import PageDots from './PageDots.jsx';
import SessionControls from './SessionControls.jsx';

// Below these sizes, in units of the text size, labelled links and tall buttons would crowd out the figures.
const MIN_WIDTH_FOR_LABELS = 290;
const MIN_HEIGHT_FOR_LARGE_BUTTONS = 660;

export default function LiveSessionFooter({ recordingIds, currentId, onAdd, onFinish }) {
    const navigation = useNavigation();
    const recording = useRecording(currentId);
    const { confirmDiscard } = useSessionExit();
    const { width, height, fontScale } = useWindowDimensions();
    const LinkButton = width / fontScale >= MIN_WIDTH_FOR_LABELS ? TextButton : IconButton;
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
                    <LinkButton label="Add another dog" icon="add" color="link" onPress={onAdd} />
                )}
                {isDiscardable && (
                    <LinkButton
                        label="Discard"
                        icon="trash-outline"
                        color="secondaryText"
                        onPress={() => confirmDiscard(recording)}
                    />
                )}
            </View>
            <SessionControls
                recording={recording}
                isLarge={height / fontScale >= MIN_HEIGHT_FOR_LARGE_BUTTONS}
                onFinish={onFinish}
            />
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
