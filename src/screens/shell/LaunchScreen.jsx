import ErrorState from '../../components/ui/ErrorState.jsx';
import LoadingState from '../../components/ui/LoadingState.jsx';
import Screen from '../../components/ui/Screen.jsx';

export default function LaunchScreen({ hasError, onRetry }) {
    return (
        <Screen hasHeader={false} hasBackdrop>
            {hasError ? (
                <ErrorState
                    title="Trotwell couldn’t open your data"
                    message="The phone’s storage isn’t answering. Nothing has been erased. If it’s full, free up some space."
                    onRetry={onRetry}
                />
            ) : (
                <LoadingState message="Opening Trotwell…" />
            )}
        </Screen>
    );
}
