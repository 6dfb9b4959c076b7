import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/theme.js';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';
import AppText from '../ui/AppText.jsx';
import Touchable from '../ui/Touchable.jsx';

const UNIT_NAMES = { mm: 'Millimetres', m: 'Metres', in: 'Inches' };

/** A choice of length unit at the end of an input. */
export default function UnitSwitch({ symbols, value, onChange }) {
    const styles = useThemedStyles(createStyles);

    return (
        <View role="radiogroup" aria-label="Unit" style={styles.group}>
            {symbols.map((symbol) => (
                <Touchable
                    key={symbol}
                    role="radio"
                    label={UNIT_NAMES[symbol]}
                    aria-checked={symbol === value}
                    onPress={() => onChange(symbol)}
                    style={styles.target}
                >
                    <View style={[styles.pill, symbol === value && styles.selected]}>
                        <AppText
                            variant="label"
                            color={symbol === value ? 'link' : 'secondaryText'}
                            maxFontSizeMultiplier={1.3}
                        >
                            {symbol}
                        </AppText>
                    </View>
                </Touchable>
            ))}
        </View>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        group: { flexDirection: 'row', marginRight: -SPACING.xs - 2 },
        target: { minWidth: MIN_TARGET_SIZE + SPACING.xs, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
        pill: { alignItems: 'center', padding: SPACING.sm, borderRadius: RADIUS.input - 2 },
        selected: { backgroundColor: colors.card },
    });
