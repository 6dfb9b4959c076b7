import { FlatList, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import CardSlice from '../ui/CardSlice.jsx';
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
                    <CardSlice isFirst={isFirst} isLast={isLast}>
                        {group.renderRow(item)}
                    </CardSlice>
                </View>
            )}
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
    header: { gap: SPACING.md },
    group: { gap: SPACING.sm, marginTop: SPACING.md },
});
