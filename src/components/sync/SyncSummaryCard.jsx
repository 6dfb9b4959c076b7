import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { describeSyncState } from '../../domain/sync/describeSyncState.js';
import { useToday } from '../../hooks/useToday.js';
import AppText from '../ui/AppText.jsx';
import Card from '../ui/Card.jsx';
import Divider from '../ui/Divider.jsx';
import IconTile from '../ui/IconTile.jsx';
import FirstSyncProgress from './FirstSyncProgress.jsx';
import { APPEARANCE_BY_SYNC_STATE } from './syncAppearance.js';

export default function SyncSummaryCard({ status }) {
    const { formatRelativeDay, formatTime } = useFormatter();
    const todayMillis = useToday();
    const { name, title, message } = describeSyncState(status);
    const { firstSync, lastSyncedAt } = status;
    const lastSync = lastSyncedAt
        ? `${formatRelativeDay(lastSyncedAt, todayMillis)}, ${formatTime(lastSyncedAt)}`
        : 'Not yet';

    return (
        <Card isFeature>
            <View style={styles.summary} aria-live="polite">
                <IconTile {...APPEARANCE_BY_SYNC_STATE[name]} size={64} isRound />
                <AppText variant="title" role="heading" align="center" style={styles.title}>
                    {title}
                </AppText>
                <AppText variant="secondary" align="center">
                    {message}
                </AppText>
                {firstSync?.dogCount > 0 && <FirstSyncProgress firstSync={firstSync} />}
            </View>
            <Divider />
            <View style={styles.lastSync}>
                <AppText variant="secondary">Last sync</AppText>
                <AppText variant="label">{lastSync}</AppText>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    summary: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.xs },
    title: { marginTop: SPACING.sm },
    lastSync: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
});
