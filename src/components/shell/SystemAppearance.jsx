import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useTheme } from '../../context/ThemeContext.jsx';
import { useObservable } from '../../hooks/useObservable.js';

/** Keeps the status bar, the native controls and the window in the app's theme, and hides the splash screen. */
export default function SystemAppearance({ isLaunching }) {
    const { systemAppearance } = useAdapters();
    const { theme: preference } = useObservable(useServices().devicePreferences);
    const { colors, isDark } = useTheme();

    useEffect(() => {
        systemAppearance.setColorScheme(preference);
    }, [preference, systemAppearance]);

    useEffect(() => {
        systemAppearance.setBackgroundColor(colors.background);
    }, [colors, systemAppearance]);

    useEffect(() => {
        if (!isLaunching) {
            systemAppearance.hideSplashScreen();
        }
    }, [isLaunching, systemAppearance]);

    return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
