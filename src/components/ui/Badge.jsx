import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useTheme } from '../../context/ThemeContext.jsx';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';

export default function Badge({ label, icon, tone = 'primary', isLarge = false, style }) {
    const { tones } = useTheme();

    return (
        <View style={[styles.badge, isLarge && styles.large, { backgroundColor: tones[tone].tint }, style]}>
            {icon && <Icon name={icon} size={isLarge ? 18 : 13} tone={tone} />}
            <AppText
                variant={isLarge ? 'title' : 'captionStrong'}
                tone={tone}
                maxFontSizeMultiplier={1.5}
                style={styles.label}
            >
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        maxWidth: '100%',
        gap: SPACING.xs + 1,
        paddingHorizontal: SPACING.sm + 2,
        paddingVertical: SPACING.xs,
        borderRadius: RADIUS.pill,
    },
    large: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
    label: { flexShrink: 1 },
});
