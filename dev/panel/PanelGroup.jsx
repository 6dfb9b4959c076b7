import { Pressable, StyleSheet, Text, View } from 'react-native';

import { DARK_THEME, RADIUS, SPACING } from '../../src/constants/theme.js';

const { colors } = DARK_THEME;

/** A titled row of `buttons` (`{ label, isSelected, onPress }`). */
export default function PanelGroup({ title, buttons }) {
    return (
        <View style={styles.group}>
            <Text style={styles.title}>{title}</Text>
            <View style={styles.buttons}>
                {buttons.map(({ label, isSelected = false, onPress }) => (
                    <Pressable
                        key={label}
                        role="button"
                        aria-label={`${title}: ${label}`}
                        aria-selected={isSelected}
                        onPress={onPress}
                        style={({ pressed }) => [styles.button, (isSelected || pressed) && styles.selected]}
                    >
                        <Text style={styles.label}>{label}</Text>
                    </Pressable>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    group: { gap: SPACING.xs },
    title: { color: colors.secondaryText, fontSize: 12, fontWeight: '600' },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs + 2 },
    button: {
        minHeight: 36,
        justifyContent: 'center',
        paddingHorizontal: SPACING.sm + 2,
        borderRadius: RADIUS.input,
        backgroundColor: colors.input,
    },
    selected: { backgroundColor: colors.button },
    label: { color: colors.text, fontSize: 13, fontWeight: '500' },
});
