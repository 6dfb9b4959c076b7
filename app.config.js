import { readEnvironment } from './src/adapters/environment.js';

const APPLICATION_ID = 'com.trotwell.app';
const NAVY = '#0f172a';
const RELEASE_PROFILES = ['preview', 'production'];

// Fails a release build on the build server, before it can ship an app that throws at launch.
if (RELEASE_PROFILES.includes(process.env.EAS_BUILD_PROFILE)) {
    readEnvironment();
}

export default {
    name: 'Trotwell',
    slug: 'trotwell',
    scheme: 'trotwell',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
        bundleIdentifier: APPLICATION_ID,
        config: { usesNonExemptEncryption: false },
        infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    },
    android: {
        package: APPLICATION_ID,
        // A restored backup would give two phones one deviceId, and so one competition lock.
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/monochrome-icon.png',
            backgroundColor: NAVY,
        },
        permissions: [
            'android.permission.BLUETOOTH_SCAN',
            // Android 13 hides the foreground service's notification without this permission.
            'android.permission.POST_NOTIFICATIONS',
            // expo-task-manager schedules persisted jobs, which throws without this permission.
            'android.permission.RECEIVE_BOOT_COMPLETED',
        ],
        blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    plugins: [
        './plugins/withoutBackgroundFetch.cjs',
        ['./plugins/withAsyncStorageSize.cjs', { sizeMegabytes: 1024 }],
        ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: NAVY }],
        [
            'react-native-ble-plx',
            {
                isBackgroundEnabled: true,
                modes: ['central'],
                neverForLocation: false,
                bluetoothAlwaysPermission: 'Trotwell reads the speed sensor on your treadmill.',
            },
        ],
        [
            'expo-location',
            {
                isAndroidForegroundServiceEnabled: true,
                isAndroidBackgroundLocationEnabled: false,
                isIosBackgroundLocationEnabled: false,
                // App Store validation requires this text from any app that links Core Location.
                locationWhenInUsePermission: 'Trotwell does not use your location on iPhone.',
                locationAlwaysPermission: false,
                locationAlwaysAndWhenInUsePermission: false,
                motionUsagePermission: false,
            },
        ],
        [
            'expo-image-picker',
            {
                cameraPermission: 'Trotwell uses the camera to take a profile photo of your dog.',
                photosPermission: 'Trotwell uses the photo that you choose as the profile photo of your dog.',
                microphonePermission: false,
            },
        ],
        ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
        '@react-native-community/datetimepicker',
        // The text is English only, and Android would otherwise mirror the layout on an Arabic or Hebrew phone.
        ['expo-localization', { supportsRTL: false }],
    ],
};
