import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme.js';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';
import AppText from '../ui/AppText.jsx';
import Touchable from '../ui/Touchable.jsx';

const DOT_SIZE = 7;

/** Shows which session is open, and leads to the list of all. */
export default function PageDots({ recordingIds, currentId, onPress }) {
    const styles = useThemedStyles(createStyles);
    const label = `All sessions. This is ${recordingIds.indexOf(currentId) + 1} of ${recordingIds.length}`;

    return (
        <Touchable label={label} onPress={onPress} style={styles.row}>
            {recordingIds.map((id) => (
                <View key={id} style={[styles.dot, id === currentId && styles.currentDot]} />
            ))}
            <AppText variant="label" color="link" maxFontSizeMultiplier={1.4} style={styles.label}>
                All sessions
            </AppText>
        </Touchable>
    );
}

const createStyles = ({ colors, tones }) =>
    StyleSheet.create({
        row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: DOT_SIZE },
        dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE, backgroundColor: tones.neutral.border },
        currentDot: { backgroundColor: colors.link },
        label: { marginLeft: SPACING.xs, fontSize: 15 },
    });
