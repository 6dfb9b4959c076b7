import { useNavigation } from '@react-navigation/native';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { formatCount } from '../../utils/formatCount.js';
import ListRow from '../ui/ListRow.jsx';

function describeSyncStatus({ failedCount, waitingCount, isOnline }) {
    if (failedCount > 0) {
        return {
            icon: 'alert-circle',
            tone: 'danger',
            subtitle: `${formatCount(failedCount, 'change')} couldn’t upload`,
        };
    }
    if (waitingCount > 0) {
        return {
            icon: 'cloud-upload',
            tone: 'warning',
            subtitle: `${formatCount(waitingCount, 'change')} waiting to upload`,
        };
    }
    if (!isOnline) {
        return { icon: 'cloud-offline', tone: 'warning', subtitle: 'Offline, with nothing waiting' };
    }
    return { icon: 'cloud-done', tone: 'success', subtitle: 'Everything is uploaded' };
}

export default function SyncRow() {
    const navigation = useNavigation();

    return (
        <ListRow
            title="Sync"
            {...describeSyncStatus(useSyncStatus())}
            onPress={() => navigation.navigate('SyncStatus')}
        />
    );
}
