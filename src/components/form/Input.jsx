import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { FONTS, SPACING } from '../../constants/theme.js';
import { useTheme } from '../../context/ThemeContext.jsx';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';
import AppText from '../ui/AppText.jsx';
import FieldFrame from './FieldFrame.jsx';
import InputBox from './InputBox.jsx';

/** A labelled text input outside a form. Remaining props, `ref` included, go to the `TextInput`. */
export default function Input({
    label,
    accessibilityLabel = label,
    hint,
    error,
    icon,
    suffix,
    trailing,
    multiline,
    onBlur,
    style,
    inputStyle,
    ...inputProps
}) {
    const { colors, isDark } = useTheme();
    const styles = useThemedStyles(createStyles);
    const [isFocused, setIsFocused] = useState(false);

    function handleBlur() {
        setIsFocused(false);
        onBlur?.();
    }

    return (
        <FieldFrame label={label} hint={hint} error={error} style={style}>
            <InputBox icon={icon} isFocused={isFocused} hasError={Boolean(error)}>
                <TextInput
                    aria-label={accessibilityLabel}
                    accessibilityHint={error ?? suffix}
                    multiline={multiline}
                    placeholderTextColor={colors.placeholder}
                    keyboardAppearance={isDark ? 'dark' : 'light'}
                    maxFontSizeMultiplier={1.6}
                    onFocus={() => setIsFocused(true)}
                    onBlur={handleBlur}
                    style={[styles.input, multiline && styles.multiline, inputStyle]}
                    {...inputProps}
                />
                {Boolean(suffix) && (
                    <AppText variant="label" color="secondaryText" maxFontSizeMultiplier={1.4}>
                        {suffix}
                    </AppText>
                )}
                {trailing}
            </InputBox>
        </FieldFrame>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        input: {
            flex: 1,
            minWidth: 0,
            minHeight: 48,
            paddingHorizontal: 0,
            paddingVertical: SPACING.sm,
            fontFamily: FONTS.regular,
            fontSize: 16,
            color: colors.text,
            outlineWidth: 0,
            outlineStyle: 'solid',
        },
        multiline: { minHeight: 96, maxHeight: 220, paddingVertical: SPACING.md, textAlignVertical: 'top' },
    });
