import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

export default function TextButton({
    label,
    accessibilityLabel = label,
    icon,
    color = 'link',
    isDisabled,
    onPress,
    style,
}) {
    return (
        <Touchable label={accessibilityLabel} isDisabled={isDisabled} onPress={onPress} style={[styles.button, style]}>
            {icon && <Icon name={icon} size={18} color={color} />}
            <AppText variant="label" color={color} maxFontSizeMultiplier={1.6} style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: MIN_TARGET_SIZE,
        minWidth: MIN_TARGET_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.xs + 2,
    },
    label: { flexShrink: 1, fontSize: 15 },
});
