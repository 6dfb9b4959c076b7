import { useNavigation } from '@react-navigation/native';
import ErrorBoundary from '../components/shell/ErrorBoundary.jsx';
import { useAdapters } from '../context/AdaptersContext.jsx';
import CrashScreen from '../screens/shell/CrashScreen.jsx';

/** Confines a render error to one screen, so that the navigator and the live-session bar stay usable. */
export default function ScreenBoundary({ children }) {
    const { crashReporter } = useAdapters();
    const navigation = useNavigation();

    return (
        <ErrorBoundary
            onError={crashReporter.reportError}
            renderFallback={(reset) => (
                <CrashScreen onRetry={reset} onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined} />
            )}
        >
            {children}
        </ErrorBoundary>
    );
}
