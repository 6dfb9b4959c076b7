import CorrectionForm from '../../components/sessions/correction/CorrectionForm.jsx';
import SessionLoader from '../../components/sessions/SessionLoader.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import ErrorState from '../../components/ui/ErrorState.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { getSessionPermissions } from '../../domain/session/sessionPermissions.js';

const TITLE = 'Correct session';

export default function SessionCorrectionScreen({ route }) {
    const { dogId, sessionId, startedAt } = route.params;
    const { userId } = useServices();

    function renderContent({ dog, session, samples }) {
        const { canCorrect } = getSessionPermissions(session, dog.role, userId);
        if (canCorrect && samples) {
            return <CorrectionForm title={TITLE} dog={dog} session={session} samples={samples} />;
        }
        return (
            <Screen title={TITLE} subtitle={dog.name}>
                {canCorrect ? (
                    <ErrorState message="This session’s speed readings aren’t on this phone." />
                ) : (
                    <EmptyState
                        icon="lock-closed-outline"
                        tone="neutral"
                        title="This session can’t be corrected"
                        message="Only the person who recorded a training session can correct it, and competition runs are final."
                    />
                )}
            </Screen>
        );
    }

    return (
        <SessionLoader dogId={dogId} sessionId={sessionId} startedAt={startedAt} title={TITLE}>
            {renderContent}
        </SessionLoader>
    );
}
