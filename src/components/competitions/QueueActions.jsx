import { useNavigation } from '@react-navigation/native';

import { useDialog } from '../../context/DialogContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import TextButton from '../ui/TextButton.jsx';
import LinkRow from './LinkRow.jsx';

/** The changes to the queue that an organizer makes between two runs. */
export default function QueueActions({ event: { competition, queue, runs } }) {
    const navigation = useNavigation();
    const { competitions } = useServices();
    const { confirm } = useDialog();
    const [nextEntrant] = queue;

    const [skipEntrant] = useAction(() => competitions.enqueueEntrant(competition.id, nextEntrant.id, 'back'));
    const [withdrawEntrant] = useAction(async () => {
        const isConfirmed = await confirm({
            icon: 'remove-circle-outline',
            tone: 'danger',
            title: `Withdraw ${nextEntrant.displayName}?`,
            message: 'The dog leaves the queue and keeps any result. You can queue it again under Entrants.',
            confirmLabel: 'Withdraw',
        });
        if (isConfirmed) {
            await competitions.withdrawEntrant(competition.id, nextEntrant.id);
        }
    });
    const [queueNextRound] = useAction(async () => {
        const isConfirmed = await confirm({
            icon: 'repeat',
            title: 'Run another round?',
            message: 'Every dog that isn’t withdrawn is queued once more. Its best run counts.',
            confirmLabel: 'Queue all',
        });
        if (isConfirmed) {
            await competitions.queueNextRound(competition.id);
        }
    });

    return (
        <LinkRow>
            {queue.length > 1 && (
                <TextButton
                    label="Skip"
                    accessibilityLabel={`Skip ${nextEntrant.displayName}`}
                    icon="play-skip-forward-outline"
                    onPress={skipEntrant}
                />
            )}
            {nextEntrant && (
                <TextButton
                    label="Withdraw"
                    accessibilityLabel={`Withdraw ${nextEntrant.displayName}`}
                    icon="remove-circle-outline"
                    onPress={withdrawEntrant}
                />
            )}
            {!nextEntrant && runs.length > 0 && (
                <TextButton label="Another round" icon="repeat" onPress={queueNextRound} />
            )}
            <TextButton
                label="Add a dog"
                icon="add"
                onPress={() => navigation.navigate('EntrantEditor', { competitionId: competition.id })}
            />
        </LinkRow>
    );
}
