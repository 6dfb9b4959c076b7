import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';

const MIN_CELL_WIDTH = 112;

/** Lays out its children at equal widths, and stacks them when large text leaves too little room. */
export default function ButtonRow({ children }) {
    const { fontScale } = useWindowDimensions();

    return (
        <View style={styles.row}>
            {Children.toArray(children).map((child) => (
                <View key={child.key} style={[styles.cell, { flexBasis: MIN_CELL_WIDTH * fontScale }]}>
                    {child}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
    cell: { flexGrow: 1 },
});
