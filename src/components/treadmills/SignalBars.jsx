import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useTheme } from '../../context/ThemeContext.jsx';
import { SIGNAL_BAR_COUNT } from '../../domain/sensor/pairingList.js';
import AppText from '../ui/AppText.jsx';

const BAR_HEIGHT_STEP = 4;
const MIN_INLINE_WIDTH = 340;

export default function SignalBars({ barCount, label }) {
    const { colors, tones } = useTheme();
    const { width, fontScale } = useWindowDimensions();

    return (
        <View style={[styles.signal, width / fontScale < MIN_INLINE_WIDTH && styles.stacked]} aria-hidden>
            <AppText variant="caption" maxFontSizeMultiplier={1.2}>
                {label}
            </AppText>
            <View style={styles.bars}>
                {Array.from({ length: SIGNAL_BAR_COUNT }, (_, index) => (
                    <View
                        key={index}
                        style={[
                            styles.bar,
                            {
                                height: (index + 1) * BAR_HEIGHT_STEP,
                                backgroundColor: index < barCount ? tones.success.color : colors.track,
                            },
                        ]}
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    signal: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
    stacked: { flexDirection: 'column-reverse', gap: 0 },
    bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
    bar: { width: 4, borderRadius: 1.5 },
});
