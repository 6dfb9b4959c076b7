import * as Location from 'expo-location';
import { Platform } from 'react-native';

const isPrecise = (permission) => permission.android?.accuracy === 'fine';

/**
 * Returns 'granted', 'denied', 'blocked' or 'off'. Android can withhold scan results without precise
 * location permission and location services; iOS needs neither.
 */
export async function getLocationAccess() {
    if (Platform.OS !== 'android') {
        return 'granted';
    }
    const permission = await Location.getForegroundPermissionsAsync();
    if (isPrecise(permission)) {
        return (await Location.hasServicesEnabledAsync()) ? 'granted' : 'off';
    }
    // With approximate location granted, `canAskAgain` says nothing about the precise permission.
    return permission.canAskAgain && !permission.granted ? 'denied' : 'blocked';
}

export async function requestLocationAccess() {
    if (Platform.OS === 'android' && !isPrecise(await Location.getForegroundPermissionsAsync())) {
        await Location.requestForegroundPermissionsAsync();
    }
    return getLocationAccess();
}
