import { useNavigation } from '@react-navigation/native';

import { useDialog } from '../../context/DialogContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useCompetitionFinish } from '../../hooks/useCompetitionFinish.js';
import { formatCount } from '../../utils/formatCount.js';
import ListRow from '../ui/ListRow.jsx';
import RowCard from '../ui/RowCard.jsx';
import TextButton from '../ui/TextButton.jsx';

/** The rows that lead to the parts of an event, and the actions that this phone may take on it as a whole. */
export default function EventMenu({ event }) {
    const navigation = useNavigation();
    const { competitions } = useServices();
    const { confirm } = useDialog();
    const { competition, entrants, runs, queue, ranking, isHolder, isEditable, isOwner } = event;
    const openScreen = (name) => () => navigation.navigate(name, { competitionId: competition.id });

    const [finishCompetition] = useCompetitionFinish(event);
    const [reopenCompetition] = useAction(() => competitions.reopenCompetition(competition.id));
    const [deleteCompetition] = useAction(async () => {
        const isConfirmed = await confirm({
            icon: 'trash-outline',
            tone: 'danger',
            title: `Delete ${competition.name}?`,
            message: `Its entrants and ${formatCount(runs.length, 'run')} are deleted on every phone. Sessions of linked dogs stay in their history.`,
            confirmLabel: 'Delete',
        });
        if (isConfirmed) {
            await competitions.deleteCompetition(competition.id);
            navigation.popTo('Tabs', { screen: 'Competitions' });
        }
    });

    return (
        <>
            <RowCard>
                <ListRow
                    icon="list"
                    title="Entrants"
                    subtitle={`${formatCount(entrants.length, 'dog')} · ${queue.length} in the queue`}
                    onPress={openScreen('EntrantList')}
                />
                <ListRow
                    icon="podium"
                    tone="warning"
                    title="Leaderboard"
                    subtitle={`${formatCount(ranking.ranked.length, 'dog')} ranked`}
                    onPress={openScreen('Leaderboard')}
                />
            </RowCard>
            {isHolder && (
                <RowCard>
                    {isEditable && (
                        <ListRow
                            icon="options"
                            title="Details"
                            subtitle="Name, date, run time and treadmill"
                            onPress={openScreen('CompetitionEditor')}
                        />
                    )}
                    <ListRow
                        icon="swap-horizontal"
                        title="Continue on another phone"
                        subtitle="With a code or a link"
                        onPress={openScreen('CompetitionHandoff')}
                    />
                    {competition.status === 'running' && (
                        <ListRow
                            icon="flag"
                            tone="success"
                            title="Finish competition"
                            subtitle="Make the results final"
                            onPress={finishCompetition}
                        />
                    )}
                    {competition.status === 'done' && (
                        <ListRow
                            icon="lock-open"
                            tone="success"
                            title="Reopen competition"
                            subtitle="Add or void runs"
                            onPress={reopenCompetition}
                        />
                    )}
                </RowCard>
            )}
            {isOwner && (
                <TextButton
                    label="Delete competition"
                    icon="trash-outline"
                    color="danger"
                    onPress={deleteCompetition}
                />
            )}
        </>
    );
}
