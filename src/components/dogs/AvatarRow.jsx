import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';

const MIN_TEXT_WIDTH = 140;

/** Puts `children` beside `avatar`, or under it when large text leaves too little room. */
export default function AvatarRow({ avatar, style, children }) {
    const { fontScale } = useWindowDimensions();

    return (
        <View style={[styles.row, style]}>
            {avatar}
            <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: SPACING.lg - 2,
        rowGap: SPACING.sm,
    },
    // With flexShrink, Yoga would give this only flexible child a basis of 0, and the row would never wrap.
    text: { flexGrow: 1, maxWidth: '100%', gap: 2 },
});
