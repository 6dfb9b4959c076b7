import { useNavigation } from '@react-navigation/native';

import { useCompetitionEvent } from '../../hooks/useCompetitionEvent.js';
import { useCompetitionSubscription } from '../../hooks/useCompetitionSubscription.js';
import EmptyState from '../ui/EmptyState.jsx';
import ErrorState from '../ui/ErrorState.jsx';
import LoadingState from '../ui/LoadingState.jsx';
import Screen from '../ui/Screen.jsx';

/** Follows a competition live and renders `children(event)`, or a screen that says why it cannot. */
export default function EventBoundary({ competitionId, title, children }) {
    const navigation = useNavigation();
    const { status, event, retry } = useCompetitionEvent(competitionId);
    useCompetitionSubscription(competitionId);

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
                    onAction={() => navigation.popTo('Tabs', { screen: 'Competitions' })}
                />
            )}
        </Screen>
    );
}
