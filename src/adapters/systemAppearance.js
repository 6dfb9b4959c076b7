import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Controls what the system draws around the app. Creating it holds the splash screen until `hideSplashScreen`. */
export function createSystemAppearance() {
    preventAutoHideAsync();

    return {
        hideSplashScreen: () => hide(),
        /** `preference` is 'system', 'light' or 'dark'; native pickers and share sheets follow it. */
        setColorScheme: (preference) => Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
        setBackgroundColor: (color) => setBackgroundColorAsync(color),
    };
}
