import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import AppText from '../ui/AppText.jsx';

/** Names a chart's colours. `entries` are `{ label, color, isLine }`. */
export default function ChartLegend({ entries }) {
    return (
        <View style={styles.legend}>
            {entries.map(({ label, color, isLine }) => (
                <View key={label} style={styles.entry}>
                    <View style={[isLine ? styles.line : styles.swatch, { backgroundColor: color }]} />
                    <AppText variant="caption" maxFontSizeMultiplier={1.5}>
                        {label}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.lg },
    entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
    swatch: { width: 10, height: 10, borderRadius: 3 },
    line: { width: 14, height: 2, borderRadius: 1 },
});
