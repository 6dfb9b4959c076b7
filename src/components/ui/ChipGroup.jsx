import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import Chip from './Chip.jsx';

/** One choice among `options` (`{ value, label }`). The chips wrap, or with `isScrollable` run to the screen's edges. */
export default function ChipGroup({ label, options, value, onChange, isScrollable = false }) {
    const chips = options.map((option) => (
        <Chip
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            style={isScrollable && styles.scrollingChip}
        />
    ));

    if (isScrollable) {
        return (
            <ScrollView
                horizontal
                role="radiogroup"
                aria-label={label}
                showsHorizontalScrollIndicator={false}
                style={styles.scroll}
                contentContainerStyle={styles.scrollContent}
            >
                {chips}
            </ScrollView>
        );
    }
    return (
        <View role="radiogroup" aria-label={label} style={styles.wrap}>
            {chips}
        </View>
    );
}

const styles = StyleSheet.create({
    wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
    scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
    scrollingChip: { maxWidth: 200 },
});
