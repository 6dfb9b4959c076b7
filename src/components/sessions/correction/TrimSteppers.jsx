import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '../../../constants/theme.js';
import { useThemedStyles } from '../../../hooks/useThemedStyles.js';
import { formatClock } from '../../../utils/formatDuration.js';
import AppText from '../../ui/AppText.jsx';
import IconButton from '../../ui/IconButton.jsx';
import { useTrimEdges } from './useTrimEdges.js';

// Fits an h:mm:ss value between the two buttons.
const MIN_STEPPER_WIDTH = 144;

/** Fine adjustment of the trim, where a point on the chart is several seconds. */
export default function TrimSteppers({ control, durationSec }) {
    const styles = useThemedStyles(createStyles);
    const { start, end } = useTrimEdges(control, durationSec);

    return (
        <View style={styles.row}>
            <EdgeStepper label="Start" edge={start} />
            <EdgeStepper label="End" edge={end} />
        </View>
    );
}

function EdgeStepper({ label, edge }) {
    const styles = useThemedStyles(createStyles);
    const { fontScale } = useWindowDimensions();

    return (
        <View style={[styles.stepper, { flexBasis: MIN_STEPPER_WIDTH * fontScale }]}>
            <IconButton
                icon="remove"
                size={18}
                label={`${label} earlier`}
                isDisabled={edge.valueSec <= edge.minSec}
                onPress={() => edge.moveBySteps(-1)}
            />
            <View style={styles.text}>
                <AppText variant="caption" maxFontSizeMultiplier={1.4}>
                    {label}
                </AppText>
                <AppText variant="label" maxFontSizeMultiplier={1.4} style={styles.value}>
                    {formatClock(edge.valueSec)}
                </AppText>
            </View>
            <IconButton
                icon="add"
                size={18}
                label={`${label} later`}
                isDisabled={edge.valueSec >= edge.maxSec}
                onPress={() => edge.moveBySteps(1)}
            />
        </View>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
        stepper: {
            flexGrow: 1,
            flexShrink: 1,
            minHeight: 50,
            flexDirection: 'row',
            alignItems: 'center',
            borderRadius: RADIUS.input,
            backgroundColor: colors.input,
        },
        text: { flex: 1, alignItems: 'center' },
        value: { fontVariant: ['tabular-nums'] },
    });
