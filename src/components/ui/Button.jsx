import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useTheme } from '../../context/ThemeContext.jsx';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

const CONTENT_COLOR_BY_VARIANT = {
    primary: 'onButton',
    secondary: 'text',
    danger: 'onButton',
    dangerOutline: 'danger',
};

export default function Button({
    label,
    accessibilityLabel = label,
    icon,
    variant = 'primary',
    isBusy = false,
    isDisabled = false,
    onPress,
    style,
}) {
    const { colors } = useTheme();
    const styles = useThemedStyles(createStyles);
    const contentColor = CONTENT_COLOR_BY_VARIANT[variant];

    return (
        <Touchable
            label={accessibilityLabel}
            aria-busy={isBusy}
            isDisabled={isDisabled}
            onPress={() => !isBusy && onPress()}
            style={[styles.button, styles[variant], style]}
        >
            {isBusy && <ActivityIndicator color={colors[contentColor]} aria-hidden />}
            {!isBusy && icon && <Icon name={icon} color={contentColor} />}
            <AppText
                variant="heading"
                color={contentColor}
                align="center"
                maxFontSizeMultiplier={1.5}
                style={styles.label}
            >
                {label}
            </AppText>
        </Touchable>
    );
}

const createStyles = ({ colors, shadows }) =>
    StyleSheet.create({
        button: {
            minHeight: 52,
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'center',
            gap: SPACING.sm,
            paddingHorizontal: SPACING.md,
            paddingVertical: SPACING.sm,
            borderRadius: RADIUS.button,
        },
        primary: { backgroundColor: colors.button, boxShadow: shadows.button },
        secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
        danger: { backgroundColor: colors.dangerButton },
        dangerOutline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
        label: { flexShrink: 1 },
    });
