import Button from '../../components/ui/Button.jsx';
import ErrorState from '../../components/ui/ErrorState.jsx';
import Screen from '../../components/ui/Screen.jsx';

export default function CrashScreen({ onRetry, onBack }) {
    return (
        <Screen hasHeader={false}>
            <ErrorState
                title="This screen hit a problem"
                message="Any live session is still recording, and everything you saved is safe."
                onRetry={onRetry}
            >
                {onBack && <Button label="Go back" variant="secondary" onPress={onBack} />}
            </ErrorState>
        </Screen>
    );
}
