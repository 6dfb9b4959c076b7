import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/theme.js';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';
import AppText from './AppText.jsx';
import Touchable from './Touchable.jsx';

/** One choice among two to four `options` (`{ value, label }`). */
export default function SegmentedControl({ label, options, value, onChange, isDisabled }) {
    const styles = useThemedStyles(createStyles);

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
                        isDisabled={isDisabled}
                        onPress={() => onChange(option.value)}
                        style={[styles.segment, isSelected && styles.selected]}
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
        track: { flexDirection: 'row', padding: 3, borderRadius: RADIUS.tile + 1, backgroundColor: colors.input },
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
        selected: { backgroundColor: colors.button },
    });
