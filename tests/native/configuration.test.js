import { runExpo } from './runExpo.js';

let infoPlist;
let manifest;
let gradleProperties;
let stringResources;

beforeAll(async () => {
    const { ios, android } = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json']))._internal
        .modResults;
    infoPlist = ios.infoPlist;
    manifest = android.manifest.manifest;
    gradleProperties = android.gradleProperties;
    stringResources = android.strings.resources.string;
});

function listPermissions({ isRemoved }) {
    return manifest['uses-permission']
        .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
        .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
        .sort();
}

describe('iOS', () => {
    test('declares Bluetooth as its only background mode', () => {
        expect(infoPlist.UIBackgroundModes).toEqual(['bluetooth-central']);
    });

    test('has a usage description for each linked permission and no other', () => {
        const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

        expect(usageKeys.sort()).toEqual([
            'NSBluetoothAlwaysUsageDescription',
            'NSCameraUsageDescription',
            // Added by expo-dev-client, whose build phase removes it from release builds.
            'NSLocalNetworkUsageDescription',
            'NSLocationWhenInUseUsageDescription',
            'NSPhotoLibraryUsageDescription',
        ]);
    });

    test('allows unencrypted HTTP only on the local network', () => {
        expect(infoPlist.NSAppTransportSecurity).toEqual({
            NSAllowsArbitraryLoads: false,
            NSAllowsLocalNetworking: true,
        });
    });
});

describe('Android', () => {
    test('requests the needed permissions and no other', () => {
        expect(listPermissions({ isRemoved: false })).toEqual([
            'ACCESS_COARSE_LOCATION',
            'ACCESS_FINE_LOCATION',
            'BLUETOOTH',
            'BLUETOOTH_ADMIN',
            'BLUETOOTH_CONNECT',
            'BLUETOOTH_SCAN',
            'FOREGROUND_SERVICE',
            'FOREGROUND_SERVICE_LOCATION',
            'INTERNET',
            'POST_NOTIFICATIONS',
            'READ_EXTERNAL_STORAGE',
            'RECEIVE_BOOT_COMPLETED',
            'VIBRATE',
            'WRITE_EXTERNAL_STORAGE',
        ]);
    });

    test('removes the microphone and overlay permissions that libraries merge in', () => {
        expect(listPermissions({ isRemoved: true })).toEqual(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']);
    });

    test('sets no maxSdkVersion on the location permissions, which the foreground service needs', () => {
        const locationPermissions = [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']].filter(
            ({ $ }) => $['android:name'].endsWith('_LOCATION'),
        );

        expect(locationPermissions.filter(({ $ }) => $['android:maxSdkVersion'])).toEqual([]);
    });

    test('raises the AsyncStorage limit', () => {
        expect(gradleProperties).toContainEqual({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '1024' });
    });

    test('keeps a left-to-right layout in every locale', () => {
        expect(stringResources.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL')._).toBe('false');
    });

    test('excludes the app data from backups', () => {
        expect(manifest.application[0].$['android:allowBackup']).toBe('false');
    });
});

test('a release build without its settings fails and names them', async () => {
    const build = runExpo(['config'], { EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_BUGSNAG_API_KEY: '' });

    await expect(build).rejects.toThrow('EXPO_PUBLIC_BUGSNAG_API_KEY');
});
