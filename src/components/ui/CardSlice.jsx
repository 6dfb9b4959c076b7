import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme.js';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';
import Divider from './Divider.jsx';

/** One row's part of a `RowCard`, for a virtualized list. The first and last slices draw the card's rounded ends. */
export default function CardSlice({ isFirst, isLast, children }) {
    const styles = useThemedStyles(createStyles);

    return (
        <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
            {!isFirst && <Divider />}
            {children}
        </View>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        slice: {
            paddingHorizontal: SPACING.lg,
            borderLeftWidth: 1,
            borderRightWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.card,
        },
        first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
        last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
    });
