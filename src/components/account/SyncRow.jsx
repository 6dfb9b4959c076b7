import { useNavigation } from '@react-navigation/native';
import { describeSyncState } from '../../domain/sync/describeSyncState.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { APPEARANCE_BY_SYNC_STATE } from '../sync/syncAppearance.js';
import ListRow from '../ui/ListRow.jsx';

export default function SyncRow() {
    const navigation = useNavigation();
    const { name, title } = describeSyncState(useSyncStatus());

    return (
        <ListRow
            title="Sync"
            subtitle={title}
            {...APPEARANCE_BY_SYNC_STATE[name]}
            onPress={() => navigation.navigate('SyncStatus')}
        />
    );
}
