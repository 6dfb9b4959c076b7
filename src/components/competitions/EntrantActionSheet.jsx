import { useNavigation } from '@react-navigation/native';

import { useDialog } from '../../context/DialogContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import BottomSheet from '../ui/BottomSheet.jsx';
import ListRow from '../ui/ListRow.jsx';
import RowList from '../ui/RowList.jsx';

/** What the holder can do with one entrant. Its Move rows are the alternative to dragging, and keep the sheet open. */
export default function EntrantActionSheet({ event, entrant, onClose }) {
    const navigation = useNavigation();
    const { competitions } = useServices();
    const { confirm } = useDialog();
    const { competition, queue, runs } = event;
    const competitionId = competition.id;
    const queueIndex = queue.indexOf(entrant);
    const isQueued = queueIndex !== -1;
    const hasLaterEntrant = isQueued && queueIndex < queue.length - 1;
    const hasRuns = runs.some((run) => run.entrantId === entrant.id);

    const [moveEntrant] = useAction((toIndex) => competitions.moveEntrant(competitionId, entrant.id, toIndex));
    const [closeAndRun] = useAction(async (action) => {
        onClose();
        await action();
    });
    const enqueueEntrant = (edge) => closeAndRun(() => competitions.enqueueEntrant(competitionId, entrant.id, edge));
    const openScreen = (name) => closeAndRun(() => navigation.navigate(name, { competitionId, entrantId: entrant.id }));

    async function deleteEntrant() {
        const isConfirmed = await confirm({
            icon: 'trash-outline',
            tone: 'danger',
            title: `Remove ${entrant.displayName}?`,
            message: 'The dog is taken off the entry list.',
            confirmLabel: 'Remove',
        });
        if (isConfirmed) {
            await competitions.deleteEntrant(competitionId, entrant.id);
        }
    }

    // Once the event runs, another phone can hold a run of this entrant that has not arrived, so it is only withdrawn.
    const isDeletable = competition.status === 'draft' && !hasRuns && !competitions.findRecordingId(competitionId);
    const actions = [
        queueIndex !== 0 && { icon: 'play', title: 'Run next', onPress: () => enqueueEntrant('front') },
        queueIndex > 0 && { icon: 'arrow-up', title: 'Move up', onPress: () => moveEntrant(queueIndex - 1) },
        hasLaterEntrant && { icon: 'arrow-down', title: 'Move down', onPress: () => moveEntrant(queueIndex + 1) },
        (hasLaterEntrant || !isQueued) && {
            icon: 'play-skip-forward',
            title: 'Run last',
            onPress: () => enqueueEntrant('back'),
        },
        hasRuns && { icon: 'stats-chart', title: 'See runs', onPress: () => openScreen('EntrantRuns') },
        { icon: 'create', title: 'Edit name, class or link', onPress: () => openScreen('EntrantEditor') },
        isDeletable && { icon: 'trash', tone: 'danger', title: 'Remove', onPress: () => closeAndRun(deleteEntrant) },
        !isDeletable &&
            !entrant.isWithdrawn && {
                icon: 'remove-circle',
                tone: 'danger',
                title: 'Withdraw',
                onPress: () => closeAndRun(() => competitions.withdrawEntrant(competitionId, entrant.id)),
            },
    ].filter(Boolean);

    return (
        <BottomSheet
            title={entrant.displayName}
            subtitle={isQueued ? `${queueIndex + 1} of ${queue.length} in the queue` : 'Not in the queue'}
            onClose={onClose}
        >
            <RowList>
                {actions.map((action) => (
                    <ListRow key={action.title} trailing={null} {...action} />
                ))}
            </RowList>
        </BottomSheet>
    );
}
