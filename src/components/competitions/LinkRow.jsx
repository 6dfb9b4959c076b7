import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';

/** Centres text buttons side by side. The margin removes the empty part of their touch targets from the layout. */
export default function LinkRow({ children }) {
    return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        columnGap: SPACING.xxl,
        marginVertical: -SPACING.sm,
    },
});
