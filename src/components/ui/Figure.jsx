import { StyleSheet, View } from 'react-native';
import { FONTS, SPACING } from '../../constants/theme.js';
import { MISSING_VALUE } from '../../utils/formatDuration.js';
import AppText from './AppText.jsx';

const MAX_SCALE_BY_SIZE = { small: 1.5, medium: 1.3, large: 1.15, hero: 1 };

/** A formatted number with its unit and its label, read as one phrase. `align` is a flexbox alignment. */
export default function Figure({ value, unit, label, size = 'small', align = 'flex-start', tone, style }) {
    const spokenValue = value === MISSING_VALUE ? 'not available' : [value, unit].filter(Boolean).join(' ');

    return (
        <View
            accessible
            aria-label={label ? `${label}: ${spokenValue}` : spokenValue}
            style={[{ alignItems: align }, style]}
        >
            <View style={[styles.valueRow, { justifyContent: align }]}>
                <AppText
                    tone={tone}
                    maxFontSizeMultiplier={MAX_SCALE_BY_SIZE[size]}
                    style={[styles.value, styles[size]]}
                >
                    {value}
                </AppText>
                {Boolean(unit) && (
                    <AppText
                        variant="captionStrong"
                        color="secondaryText"
                        maxFontSizeMultiplier={1.3}
                        style={styles.unit}
                    >
                        {unit}
                    </AppText>
                )}
            </View>
            {Boolean(label) && (
                <AppText variant="caption" maxFontSizeMultiplier={1.6}>
                    {label}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.xs },
    value: { fontFamily: FONTS.display, fontVariant: ['tabular-nums'] },
    small: { fontSize: 19, lineHeight: 25 },
    medium: { fontSize: 28, lineHeight: 35 },
    large: { fontSize: 42, lineHeight: 50 },
    hero: { fontSize: 64, lineHeight: 76 },
    unit: { fontSize: 13 },
});
