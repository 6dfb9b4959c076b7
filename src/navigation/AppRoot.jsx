import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import ErrorBoundary from '../components/shell/ErrorBoundary.jsx';
import SystemAppearance from '../components/shell/SystemAppearance.jsx';
import DialogHost from '../components/ui/DialogHost.jsx';
import ToastHost from '../components/ui/ToastHost.jsx';
import { useAdapters } from '../context/AdaptersContext.jsx';
import { DialogProvider } from '../context/DialogContext.jsx';
import { FormatterProvider } from '../context/FormatterContext.jsx';
import { OverlayProvider } from '../context/OverlayContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { useTheme } from '../context/ThemeContext.jsx';
import { ToastProvider } from '../context/ToastContext.jsx';
import { useObservable } from '../hooks/useObservable.js';
import CrashScreen from '../screens/shell/CrashScreen.jsx';
import LaunchScreen from '../screens/shell/LaunchScreen.jsx';
import AuthNavigator from './AuthNavigator.jsx';
import { createLinking } from './createLinking.js';
import MainNavigator from './MainNavigator.jsx';

/** Chooses between the launch screen, the sign-in screens and the signed-in app. */
export default function AppRoot({ navigationRef }) {
    const { crashReporter, links } = useAdapters();
    const { activeAccount, incomingLinks, userId } = useServices();
    const { status } = useObservable(activeAccount);
    const { colors, isDark } = useTheme();

    const linking = useMemo(() => createLinking({ links, incomingLinks }), [links, incomingLinks]);
    const navigationTheme = useMemo(() => {
        const baseTheme = isDark ? DarkTheme : DefaultTheme;
        return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background, card: colors.card } };
    }, [colors, isDark]);

    return (
        <ToastProvider>
            <SystemAppearance isLaunching={status === 'opening'} />
            <ErrorBoundary
                onError={crashReporter.reportError}
                renderFallback={(reset) => <CrashScreen onRetry={reset} />}
            >
                {status === 'opening' || status === 'error' ? (
                    <LaunchScreen hasError={status === 'error'} onRetry={activeAccount.refresh} />
                ) : (
                    <NavigationContainer
                        key={userId}
                        ref={navigationRef}
                        theme={navigationTheme}
                        linking={status === 'open' ? linking : { enabled: false, prefixes: [] }}
                        documentTitle={{ enabled: false }}
                    >
                        <FormatterProvider>
                            <DialogProvider>
                                <OverlayProvider>
                                    {status === 'open' ? <MainNavigator /> : <AuthNavigator />}
                                    <DialogHost />
                                </OverlayProvider>
                            </DialogProvider>
                        </FormatterProvider>
                    </NavigationContainer>
                )}
            </ErrorBoundary>
            <ToastHost />
        </ToastProvider>
    );
}
