import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FONTS, SPACING } from '../../constants/theme.js';
import AppText from '../ui/AppText.jsx';
import ProgressRing from '../ui/ProgressRing.jsx';

const MAX_SIZE = 320;
const MIN_SIZE = 190;
// The height of everything else on the run screen, so that the dial shrinks before the screen has to scroll.
const SURROUNDING_HEIGHT = 530;
// A digit of the display font is about 0.62 em wide, and the value may fill 72% of the dial.
const FONT_SIZE_PER_CHARACTER = 0.72 / 0.62;
const MIN_CHARACTER_COUNT = 4;

/** A dog's name above a ring with one figure in it, large enough to read from across a room. */
export default function RunDial({ name, value, caption, progress, tone, children }) {
    const { width, height } = useWindowDimensions();
    const size = Math.max(MIN_SIZE, Math.min(MAX_SIZE, width * 0.72, height - SURROUNDING_HEIGHT));
    const fontSize = Math.floor((size * FONT_SIZE_PER_CHARACTER) / Math.max(MIN_CHARACTER_COUNT, value.length));

    return (
        <View style={styles.dial}>
            <AppText
                variant="display"
                role="heading"
                align="center"
                numberOfLines={2}
                maxFontSizeMultiplier={1.1}
                style={name.length <= 14 && styles.shortName}
            >
                {name}
            </AppText>
            <ProgressRing
                progress={progress}
                label={`${value} ${caption}`}
                size={size}
                strokeWidth={size / 15}
                tone={tone}
            >
                <AppText maxFontSizeMultiplier={1} style={[styles.value, { fontSize, lineHeight: fontSize * 1.15 }]}>
                    {value}
                </AppText>
                <AppText color="secondaryText" maxFontSizeMultiplier={1.2}>
                    {caption}
                </AppText>
            </ProgressRing>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    dial: { alignItems: 'center', gap: SPACING.md },
    shortName: { fontSize: 34, lineHeight: 42 },
    value: { marginTop: SPACING.lg, fontFamily: FONTS.display, fontVariant: ['tabular-nums'] },
});
