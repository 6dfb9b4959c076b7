import CompetitionRow from '../../components/competitions/CompetitionRow.jsx';
import RunningCompetitionCard from '../../components/competitions/RunningCompetitionCard.jsx';
import SyncBanner from '../../components/sync/SyncBanner.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import ErrorState from '../../components/ui/ErrorState.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import LoadingState from '../../components/ui/LoadingState.jsx';
import RowCard from '../../components/ui/RowCard.jsx';
import Screen from '../../components/ui/Screen.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import TextButton from '../../components/ui/TextButton.jsx';
import { groupCompetitions } from '../../domain/competition/groupCompetitions.js';
import { useRecords } from '../../hooks/useRecords.js';

function CompetitionGroup({ title, competitions, onSelect }) {
    if (competitions.length === 0) {
        return null;
    }
    return (
        <>
            <SectionHeader title={title} />
            <RowCard>
                {competitions.map((competition) => (
                    <CompetitionRow
                        key={competition.id}
                        competition={competition}
                        onPress={() => onSelect(competition)}
                    />
                ))}
            </RowCard>
        </>
    );
}

export default function CompetitionListScreen({ navigation }) {
    const { status, records, retry } = useRecords('competition');
    const { running, draft, done } = groupCompetitions(records);
    const openEditor = () => navigation.navigate('CompetitionEditor');
    const openCompetition = (competition) => navigation.navigate('Competition', { competitionId: competition.id });
    const takeoverButton = (
        <TextButton
            label="Enter a continue code"
            icon="key-outline"
            onPress={() => navigation.navigate('ContinueCode')}
        />
    );

    return (
        <Screen
            title="Competitions"
            isTab
            headerRight={
                <IconButton icon="add-circle" label="New competition" color="link" size={32} onPress={openEditor} />
            }
        >
            <SyncBanner />
            {status === 'loading' && <LoadingState />}
            {status === 'error' && <ErrorState onRetry={retry} />}
            {status === 'ready' && records.length === 0 && (
                <EmptyState
                    icon="trophy-outline"
                    tone="warning"
                    title="Run your first competition"
                    message="Timed runs, one tap per dog and a leaderboard to share. It all works without signal."
                    actionLabel="Create a competition"
                    actionIcon="add"
                    onAction={openEditor}
                >
                    {takeoverButton}
                </EmptyState>
            )}
            {running.map((competition) => (
                <RunningCompetitionCard
                    key={competition.id}
                    competition={competition}
                    onPress={() => openCompetition(competition)}
                />
            ))}
            <CompetitionGroup title="Not started" competitions={draft} onSelect={openCompetition} />
            <CompetitionGroup title="Finished" competitions={done} onSelect={openCompetition} />
            {records.length > 0 && takeoverButton}
        </Screen>
    );
}
