import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/theme.js';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';
import AppText from './AppText.jsx';
import Touchable from './Touchable.jsx';

// With more segments or large text, a long label needs room from its neighbours.
const MAX_EQUAL_SEGMENT_COUNT = 2;

/** One choice among two to four `options` (`{ value, label }`). */
export default function SegmentedControl({ label, options, value, onChange }) {
    const styles = useThemedStyles(createStyles);
    const isNarrow = useIsNarrowLayout();
    const hasEqualWidths = !isNarrow && options.length <= MAX_EQUAL_SEGMENT_COUNT;

    return (
        <View role="radiogroup" aria-label={label} style={styles.track}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={String(option.value)}
                        role="radio"
                        label={option.label}
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={[styles.segment, hasEqualWidths && styles.equalWidth, isSelected && styles.selected]}
                    >
                        <AppText
                            variant="label"
                            color={isSelected ? 'onButton' : 'secondaryText'}
                            align="center"
                            maxFontSizeMultiplier={1.3}
                        >
                            {option.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        track: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            padding: 3,
            borderRadius: RADIUS.tile + 1,
            backgroundColor: colors.input,
        },
        segment: {
            flexGrow: 1,
            flexShrink: 1,
            flexBasis: 'auto',
            minHeight: MIN_TARGET_SIZE,
            alignItems: 'center',
            justifyContent: 'center',
            paddingHorizontal: SPACING.sm,
            borderRadius: RADIUS.input,
        },
        equalWidth: { flexBasis: 0 },
        selected: { backgroundColor: colors.button },
    });
