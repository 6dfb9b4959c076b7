import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import LiveSessionBar from '../components/live/LiveSessionBar.jsx';
import { SPACING } from '../constants/theme.js';
import { useServices } from '../context/ServicesContext.jsx';
import { useObservable } from '../hooks/useObservable.js';

/** Shows the live-session bar under a screen that covers the tabs. The bar then takes over the bottom inset. */
export default function LiveBarDock({ children }) {
    const { sessionIds, timedRunIds } = useObservable(useServices().recording);
    const isFocused = useIsFocused();
    const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
    const insets = useSafeAreaInsets();

    const isBarVisible = sessionIds.length + timedRunIds.length > 0 && isFocused && !isKeyboardVisible;
    const screenInsets = useMemo(() => (isBarVisible ? { ...insets, bottom: 0 } : insets), [insets, isBarVisible]);

    return (
        <View style={styles.container}>
            <SafeAreaInsetsContext.Provider value={screenInsets}>{children}</SafeAreaInsetsContext.Provider>
            {isBarVisible && (
                <View style={[styles.dock, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
                    <LiveSessionBar />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1 },
    dock: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs },
});
