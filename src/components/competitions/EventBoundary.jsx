import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../context/ServicesContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useCompetitionEvent } from '../../hooks/useCompetitionEvent.js';
import { useCompetitionSubscription } from '../../hooks/useCompetitionSubscription.js';
import EmptyState from '../ui/EmptyState.jsx';
import ErrorState from '../ui/ErrorState.jsx';
import LoadingState from '../ui/LoadingState.jsx';
import Screen from '../ui/Screen.jsx';

/** Follows a competition live and renders `children(event)`, or a screen that says why it cannot. */
export default function EventBoundary({ competitionId, title, children }) {
    const navigation = useNavigation();
    const { competitions } = useServices();
    const { status, event, retry } = useCompetitionEvent(competitionId);
    useCompetitionSubscription(competitionId);

    const [leaveCompetition] = useAction(async () => {
        // No other screen can end an interrupted run of a deleted competition.
        await competitions.discardRun(competitionId);
        navigation.popTo('Tabs', { screen: 'Competitions' });
    });

    if (event) {
        return children(event);
    }
    return (
        <Screen title={title}>
            {status === 'loading' && <LoadingState />}
            {status === 'error' && <ErrorState onRetry={retry} />}
            {status === 'ready' && (
                <EmptyState
                    icon="trophy-outline"
                    tone="neutral"
                    title="This competition is gone"
                    message="Its organizer has deleted it."
                    actionLabel="All competitions"
                    onAction={leaveCompetition}
                />
            )}
        </Screen>
    );
}
