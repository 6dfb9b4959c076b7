import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/theme.js';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

/** A pill. With `isSelected` it is one choice of several; with `opensPicker` it ends in a chevron. */
export default function Chip({
    label,
    accessibilityLabel = label,
    leading,
    isSelected,
    opensPicker = false,
    onPress,
    style,
}) {
    const styles = useThemedStyles(createStyles);
    const isChoice = isSelected !== undefined;

    return (
        <Touchable
            label={accessibilityLabel}
            role={isChoice ? 'radio' : 'button'}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.chip, Boolean(leading) && styles.withLeading, isSelected && styles.selected, style]}
        >
            {leading}
            <AppText
                variant="label"
                tone={isSelected ? 'primary' : undefined}
                numberOfLines={1}
                maxFontSizeMultiplier={1.5}
                style={styles.label}
            >
                {label}
            </AppText>
            {opensPicker && <Icon name="chevron-down" size={16} color="secondaryText" />}
        </Touchable>
    );
}

const createStyles = ({ colors, tones }) =>
    StyleSheet.create({
        chip: {
            minHeight: MIN_TARGET_SIZE,
            maxWidth: '100%',
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACING.sm,
            paddingHorizontal: SPACING.lg,
            borderRadius: RADIUS.pill,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.card,
        },
        withLeading: { paddingLeft: SPACING.sm, paddingRight: SPACING.md },
        selected: { borderColor: tones.primary.color, backgroundColor: tones.primary.tint },
        label: { flexShrink: 1 },
    });
