import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useTheme } from '../../context/ThemeContext.jsx';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import TextButton from './TextButton.jsx';

export default function Banner({
    icon = 'alert-circle',
    tone = 'warning',
    title,
    message,
    actionLabel,
    onAction,
    children,
}) {
    const { tones } = useTheme();

    return (
        <View style={[styles.banner, { backgroundColor: tones[tone].tint, borderColor: tones[tone].border }]}>
            <Icon name={icon} size={22} tone={tone} />
            <View style={styles.text} aria-live="polite">
                {Boolean(title) && <AppText variant="label">{title}</AppText>}
                <AppText variant="secondary" color="text">
                    {message}
                </AppText>
                {children}
                {Boolean(actionLabel) && <TextButton label={actionLabel} onPress={onAction} style={styles.action} />}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg - 2,
        paddingVertical: SPACING.md,
        borderRadius: RADIUS.button,
        borderWidth: 1,
    },
    text: { flex: 1, justifyContent: 'center', gap: 2 },
    action: {
        alignSelf: 'flex-start',
        justifyContent: 'flex-start',
        marginTop: -SPACING.xs,
        marginBottom: -SPACING.sm,
    },
});
