import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useTheme } from '../../context/ThemeContext.jsx';
import { MISSING_VALUE } from '../../utils/formatDuration.js';
import AppText from '../ui/AppText.jsx';
import Card from '../ui/Card.jsx';
import Figure from '../ui/Figure.jsx';

// The card shares the fixed footer, which must leave room for the list.
const MAX_TEXT_SCALE = 1.3;

/** The live speed of a connected sensor, or its revolution rate while the roller's size is unknown. */
export default function SpeedCheckCard({ reading, hasDiameter }) {
    const { tones } = useTheme();
    const formatter = useFormatter();
    const isTurning = reading.speedMs > 0;
    const { value, unit } = hasDiameter
        ? { value: formatter.speed.format(reading.speedMs, 2), unit: formatter.speed.symbol }
        : { value: formatter.formatNumber(reading.revolutionsPerSec, 1), unit: 'turns/s' };

    return (
        <Card style={[styles.card, isTurning && { borderColor: tones.success.border }]}>
            <View style={styles.text} aria-live="polite">
                <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
                    {isTurning ? 'It’s working' : 'Check the speed'}
                </AppText>
                <AppText variant="secondary" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
                    {isTurning ? 'The roller is turning at' : 'Give the belt a push'}
                </AppText>
            </View>
            <Figure value={reading.hasPacket ? value : MISSING_VALUE} unit={unit} size="medium" />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: SPACING.xs },
    // With flexShrink, Yoga would give this only flexible child a basis of 0, and the row would never wrap.
    text: { flexGrow: 1, maxWidth: '100%' },
});
