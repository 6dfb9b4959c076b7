import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { describeOutboxItem } from '../../domain/sync/describeOutboxItem.js';
import { useToday } from '../../hooks/useToday.js';
import AppText from '../ui/AppText.jsx';
import ListRow from '../ui/ListRow.jsx';
import RowList from '../ui/RowList.jsx';
import { ICONS_BY_RECORD_TYPE } from './syncAppearance.js';

/** Lists the first `maxRowCount` items and counts the rest. `getNote(item)` may return a third line for a row. */
export default function OutboxItemList({ items, maxRowCount, tone, getNote }) {
    const formatter = useFormatter();
    const todayMillis = useToday();
    const hiddenCount = items.length - maxRowCount;

    return (
        <RowList>
            {items.slice(0, maxRowCount).map((item) => {
                const note = getNote?.(item);
                return (
                    <ListRow
                        key={item.sequence}
                        icon={ICONS_BY_RECORD_TYPE[item.writes[0].type]}
                        tone={tone}
                        {...describeOutboxItem(item, formatter, todayMillis)}
                    >
                        {Boolean(note) && (
                            <AppText variant="captionStrong" tone="primary">
                                {note}
                            </AppText>
                        )}
                    </ListRow>
                );
            })}
            {hiddenCount > 0 && (
                <AppText variant="secondary" align="center" style={styles.hiddenCount}>
                    {`and ${hiddenCount} more`}
                </AppText>
            )}
        </RowList>
    );
}

const styles = StyleSheet.create({
    hiddenCount: { paddingVertical: SPACING.md },
});
