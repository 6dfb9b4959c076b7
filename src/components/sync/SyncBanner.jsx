import { useNavigation } from '@react-navigation/native';

import { describeSyncState } from '../../domain/sync/describeSyncState.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import Banner from '../ui/Banner.jsx';
import FirstSyncProgress from './FirstSyncProgress.jsx';
import { APPEARANCE_BY_SYNC_STATE } from './syncAppearance.js';

/** Renders nothing while sync needs no attention. */
export default function SyncBanner() {
    const navigation = useNavigation();
    const status = useSyncStatus();
    const { name, title, message } = describeSyncState(status);
    const appearance = APPEARANCE_BY_SYNC_STATE[name];

    if (name === 'failed') {
        const openSyncScreen = () => navigation.navigate('SyncStatus');
        return (
            <Banner {...appearance} message={`${title}. ${message}`} actionLabel="See why" onAction={openSyncScreen} />
        );
    }
    if (name === 'firstSync' && status.firstSync.dogCount > 0) {
        return (
            <Banner {...appearance} title={title} message={message}>
                <FirstSyncProgress firstSync={status.firstSync} />
            </Banner>
        );
    }
    const isBlocked = ['offline', 'paused', 'stalled'].includes(name);
    return isBlocked ? <Banner {...appearance} message={`${title}. ${message}`} /> : null;
}
