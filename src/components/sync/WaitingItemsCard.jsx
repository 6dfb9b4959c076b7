import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { exportOutboxItems } from '../../services/sync/exportOutboxItems.js';
import Card from '../ui/Card.jsx';
import SectionHeader from '../ui/SectionHeader.jsx';
import OutboxItemList from './OutboxItemList.jsx';

const MAX_ROW_COUNT = 20;

export default function WaitingItemsCard({ items, heldSequences, uploadingSequence }) {
    const { files, clock } = useAdapters();
    const [exportItems] = useAction(() => exportOutboxItems({ items, files, clock }));

    function getNote({ sequence }) {
        if (sequence === uploadingSequence) {
            return 'Uploading…';
        }
        return heldSequences.has(sequence) ? 'Waits for a change that couldn’t upload' : null;
    }

    return (
        <>
            <SectionHeader title="Waiting to upload" actionLabel="Export" onAction={exportItems} />
            <Card style={styles.card}>
                <OutboxItemList items={items} maxRowCount={MAX_ROW_COUNT} getNote={getNote} />
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: SPACING.xs / 2 },
});
