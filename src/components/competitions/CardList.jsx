import { FlatList, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme.js';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';
import Divider from '../ui/Divider.jsx';
import SectionHeader from '../ui/SectionHeader.jsx';

function flattenGroups(groups) {
    return groups.flatMap((group, groupIndex) =>
        group.items.map((item, index) => ({
            key: `${groupIndex}-${index}`,
            group,
            item,
            isFirst: index === 0,
            isLast: index === group.items.length - 1,
        })),
    );
}

/** A virtualized list that draws each of `groups` (`{ title?, items, renderRow(item) }`) like a `RowCard`. */
export default function CardList({ groups, header, footer }) {
    const styles = useThemedStyles(createStyles);

    return (
        <FlatList
            data={flattenGroups(groups)}
            initialNumToRender={12}
            contentContainerStyle={styles.content}
            ListHeaderComponent={<View style={styles.header}>{header}</View>}
            ListFooterComponent={footer}
            renderItem={({ item: { group, item, isFirst, isLast } }) => (
                <View style={isFirst && styles.group}>
                    {isFirst && Boolean(group.title) && <SectionHeader title={group.title} />}
                    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
                        {!isFirst && <Divider />}
                        {group.renderRow(item)}
                    </View>
                </View>
            )}
        />
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
        header: { gap: SPACING.md },
        group: { gap: SPACING.sm, marginTop: SPACING.md },
        cell: {
            paddingHorizontal: SPACING.lg,
            borderLeftWidth: 1,
            borderRightWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.card,
        },
        firstCell: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
        lastCell: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
    });
