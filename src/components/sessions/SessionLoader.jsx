import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useSessionQuery } from '../../hooks/useSessionQuery.js';
import { loadSessionDetails } from '../../services/progress/loadSessionDetails.js';
import DogAccessGuard from '../dogs/DogAccessGuard.jsx';
import EmptyState from '../ui/EmptyState.jsx';
import ErrorState from '../ui/ErrorState.jsx';
import LoadingState from '../ui/LoadingState.jsx';
import Screen from '../ui/Screen.jsx';

/** Renders `children({ dog, session, samples })` once they are loaded, and otherwise a screen that says why not. */
export default function SessionLoader({ dogId, sessionId, startedAt, title, children }) {
    const navigation = useNavigation();
    const loadDetails = useCallback(
        (store) => loadSessionDetails(store, { dogId, sessionId, startedAt }),
        [dogId, sessionId, startedAt],
    );
    const { status, data: details, retry } = useSessionQuery(dogId, loadDetails);

    function renderContent(dog) {
        if (details) {
            return children({ dog, ...details });
        }
        return (
            <Screen title={title} subtitle={dog.name}>
                {status === 'loading' && <LoadingState />}
                {status === 'error' && <ErrorState onRetry={retry} />}
                {status === 'ready' && (
                    <EmptyState
                        icon="speedometer-outline"
                        tone="neutral"
                        title="This session is no longer here"
                        message="It was deleted, or replaced by a corrected one."
                        actionLabel="Go back"
                        onAction={() => navigation.goBack()}
                    />
                )}
            </Screen>
        );
    }

    return (
        <DogAccessGuard dogId={dogId} title={title}>
            {renderContent}
        </DogAccessGuard>
    );
}
