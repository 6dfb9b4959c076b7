import Constants from 'expo-constants';
import { Platform } from 'react-native';

export function createAppInfo({ appStoreId }) {
    const { version, android } = Constants.expoConfig;
    return {
        version,
        platform: Platform.OS,
        storeUrl:
            Platform.OS === 'ios'
                ? `https://apps.apple.com/app/id${appStoreId}`
                : `https://play.google.com/store/apps/details?id=${android?.package}`,
    };
}
