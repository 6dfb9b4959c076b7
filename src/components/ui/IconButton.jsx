import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../../constants/theme.js';
import { useTheme } from '../../context/ThemeContext.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

export default function IconButton({
    icon,
    label,
    color = 'text',
    size = 24,
    isBusy = false,
    isDisabled,
    onPress,
    style,
}) {
    const { colors } = useTheme();

    return (
        <Touchable
            label={label}
            aria-busy={isBusy}
            isDisabled={isDisabled}
            onPress={() => !isBusy && onPress()}
            style={[styles.button, style]}
        >
            {isBusy ? (
                <ActivityIndicator color={colors[color]} aria-hidden />
            ) : (
                <Icon name={icon} size={size} color={color} />
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
