import { StyleSheet, Text } from 'react-native';
import { FONTS } from '../../constants/theme.js';
import { useTheme } from '../../context/ThemeContext.jsx';

const MAX_SCALE_BY_VARIANT = { display: 1.4, title: 1.6 };
const DEFAULT_MAX_SCALE = 2;
const DEFAULT_COLOR_BY_VARIANT = { secondary: 'secondaryText', caption: 'secondaryText' };

/** `color` names a theme colour, and `tone` a theme tone, whose text colour is then used. */
export default function AppText({ variant = 'body', color, tone, align, style, ...textProps }) {
    const { colors, tones } = useTheme();
    const textColor = tone ? tones[tone].text : colors[color ?? DEFAULT_COLOR_BY_VARIANT[variant] ?? 'text'];

    return (
        <Text
            maxFontSizeMultiplier={MAX_SCALE_BY_VARIANT[variant] ?? DEFAULT_MAX_SCALE}
            style={[styles[variant], { color: textColor, textAlign: align }, style]}
            {...textProps}
        />
    );
}

const styles = StyleSheet.create({
    display: { fontFamily: FONTS.display, fontSize: 26, lineHeight: 34 },
    title: { fontFamily: FONTS.heading, fontSize: 18, lineHeight: 24 },
    heading: { fontFamily: FONTS.heading, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
    bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
    label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
    secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
    caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17 },
    captionStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 17 },
});
