import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useDialog } from '../../context/DialogContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { describeFailure } from '../../domain/sync/describeOutboxItem.js';
import { formatItemCount } from '../../domain/sync/describeSyncState.js';
import { useAction } from '../../hooks/useAction.js';
import { exportOutboxItems } from '../../services/sync/exportOutboxItems.js';
import AppText from '../ui/AppText.jsx';
import Card from '../ui/Card.jsx';
import Divider from '../ui/Divider.jsx';
import TextButton from '../ui/TextButton.jsx';
import OutboxItemList from './OutboxItemList.jsx';

const MAX_ROW_COUNT = 5;

/** Shows one result of `groupFailedItems`, with its reason and actions. */
export default function FailedItemsCard({ group: { failureReason, name, sequences, items } }) {
    const { files, clock } = useAdapters();
    const { store } = useServices();
    const { confirm } = useDialog();
    const { title, message } = describeFailure(failureReason, name);

    const [retryItems] = useAction(() => store.outbox.retryFailedItems((item) => sequences.includes(item.sequence)));
    const [exportItems] = useAction(() => exportOutboxItems({ items, files, clock }));
    const [discardItems] = useAction(async () => {
        const isConfirmed = await confirm({
            icon: 'trash',
            tone: 'danger',
            title: `Discard ${formatItemCount(items)}?`,
            message: 'This phone holds the only copy, and discarding it can’t be undone.',
            confirmLabel: 'Discard',
        });
        if (isConfirmed) {
            await store.outbox.discardFailedItems(sequences);
        }
    });

    return (
        <Card style={styles.card}>
            <View style={styles.reason}>
                <AppText variant="heading" role="heading" tone="danger">
                    {title}
                </AppText>
                <AppText variant="secondary">{message}</AppText>
            </View>
            <OutboxItemList items={items} maxRowCount={MAX_ROW_COUNT} tone="danger" />
            <Divider />
            <View style={styles.actions}>
                {failureReason !== 'deleted' && <TextButton label="Retry" icon="refresh" onPress={retryItems} />}
                <TextButton label="Export" icon="share-outline" onPress={exportItems} />
                <TextButton label="Discard" icon="trash-outline" color="danger" onPress={discardItems} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.xs, paddingBottom: SPACING.xs },
    reason: { gap: SPACING.xs },
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', columnGap: SPACING.md },
});
