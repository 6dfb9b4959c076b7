import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';
import Icon from '../ui/Icon.jsx';

/** The filled box around a text input or a picker's value. */
export default function InputBox({ icon, isFocused = false, hasError = false, children }) {
    const styles = useThemedStyles(createStyles);

    return (
        <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
            {icon && <Icon name={icon} size={19} color="secondaryText" />}
            {children}
        </View>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        box: {
            minHeight: 50,
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACING.sm + 2,
            paddingHorizontal: SPACING.md + 2,
            borderRadius: RADIUS.input,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.input,
        },
        focused: { borderColor: colors.link },
        invalid: { borderColor: colors.danger },
    });
