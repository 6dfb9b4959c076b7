import { useNavigation } from '@react-navigation/native';

import { useDialog } from '../../context/DialogContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useSessionCsvExport } from '../../hooks/useSessionCsvExport.js';
import ListRow from '../ui/ListRow.jsx';
import RowCard from '../ui/RowCard.jsx';

export default function SessionActionsCard({ dog, session, canEdit, canCorrect }) {
    const navigation = useNavigation();
    const { store } = useServices();
    const { confirm } = useDialog();
    const { showToast } = useToast();
    const { exportSamples } = useSessionCsvExport();

    const [deleteSession] = useAction(async () => {
        const isConfirmed = await confirm({
            icon: 'trash-outline',
            tone: 'danger',
            title: 'Delete this session?',
            message: `It leaves ${dog.name}’s history, totals and bests on every phone, and can’t be restored.`,
            confirmLabel: 'Delete',
        });
        if (isConfirmed) {
            await store.deleteSession(session);
            navigation.goBack();
            showToast({ message: 'Session deleted' });
        }
    });

    function openCorrection() {
        navigation.navigate('SessionCorrection', {
            dogId: dog.id,
            sessionId: session.id,
            startedAt: session.startedAt,
        });
    }

    return (
        <RowCard>
            {canCorrect && (
                <ListRow
                    icon="cut"
                    title="Correct this session"
                    subtitle="Wrong dog, start, end or roller size"
                    onPress={openCorrection}
                />
            )}
            <ListRow
                icon="document-text"
                title="Export as CSV"
                subtitle="Every second, for a spreadsheet"
                onPress={() => exportSamples(dog, session)}
            />
            {canEdit && (
                <ListRow
                    icon="trash"
                    tone="danger"
                    title="Delete session"
                    titleColor="danger"
                    trailing={null}
                    onPress={deleteSession}
                />
            )}
        </RowCard>
    );
}
