import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { FONT_ASSETS } from './constants/fontAssets.js';
import { AdaptersProvider } from './context/AdaptersContext.jsx';
import { ServicesProvider } from './context/ServicesContext.jsx';
import { ThemeProvider } from './context/ThemeContext.jsx';
import { useObservable } from './hooks/useObservable.js';
import AppRoot from './navigation/AppRoot.jsx';

export default function App({ adapters, services, navigationRef }) {
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const { theme } = useObservable(services.devicePreferences);

    // The root unmounts when Android destroys the activity.
    useEffect(() => () => services.incomingLinks.resetLaunchUrl(), [services]);

    if (!areFontsLoaded && !fontError) {
        return null;
    }
    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <KeyboardProvider>
                    <AdaptersProvider adapters={adapters}>
                        <ServicesProvider services={services}>
                            <ThemeProvider preference={theme}>
                                <AppRoot navigationRef={navigationRef} />
                            </ThemeProvider>
                        </ServicesProvider>
                    </AdaptersProvider>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1 },
});
