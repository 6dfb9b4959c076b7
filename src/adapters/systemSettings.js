import { Linking, Platform } from 'react-native';

const ANDROID_ACTIONS_BY_PAGE = {
    bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
    location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export function createSystemSettings() {
    return {
        /** Opens the 'bluetooth' or 'location' `page` on Android, and otherwise the app's own settings. */
        open(page) {
            const action = ANDROID_ACTIONS_BY_PAGE[page];
            return Platform.OS === 'android' && action ? Linking.sendIntent(action) : Linking.openSettings();
        },
    };
}
