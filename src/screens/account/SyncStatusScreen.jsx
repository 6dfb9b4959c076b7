import FailedItemsCard from '../../components/sync/FailedItemsCard.jsx';
import SyncExplainerCard from '../../components/sync/SyncExplainerCard.jsx';
import SyncSummaryCard from '../../components/sync/SyncSummaryCard.jsx';
import WaitingItemsCard from '../../components/sync/WaitingItemsCard.jsx';
import Button from '../../components/ui/Button.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { findHeldSequences } from '../../services/store/outboxItems.js';
import { groupFailedItems } from '../../services/sync/groupFailedItems.js';

export default function SyncStatusScreen() {
    const { sync } = useServices();
    const status = useSyncStatus();
    const { items, uploadingSequence, isOnline, isDownloading } = status;
    const failedGroups = groupFailedItems(items);
    const groupedItems = new Set(failedGroups.flatMap((group) => group.items));
    const waitingItems = items.filter((item) => !groupedItems.has(item));

    const syncButton = (
        <Button
            label={isOnline ? 'Sync now' : 'No connection'}
            icon={isOnline ? 'sync' : 'cloud-offline-outline'}
            isBusy={isOnline && isDownloading}
            isDisabled={!isOnline}
            onPress={sync.syncNow}
        />
    );

    return (
        <Screen title="Sync" footer={syncButton}>
            <SyncSummaryCard status={status} />
            {failedGroups.map((group) => (
                <FailedItemsCard key={group.key} group={group} />
            ))}
            {waitingItems.length > 0 && (
                <WaitingItemsCard
                    items={waitingItems}
                    heldSequences={findHeldSequences(items)}
                    uploadingSequence={uploadingSequence}
                />
            )}
            {items.length === 0 && <SyncExplainerCard />}
        </Screen>
    );
}
