import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';

import { createSerialQueue } from '../utils/createSerialQueue.js';

const TASK_NAME = 'recording-keep-alive';
const ANDROID_13_API_LEVEL = 33;
const NOTIFICATION_PERMISSION = PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS;

const LOCATION_OPTIONS = {
    accuracy: Location.Accuracy.Lowest,
    timeInterval: 60_000,
    foregroundService: {
        notificationTitle: 'Trotwell is recording',
        notificationBody: 'Tap to return to the session.',
        // Swiping the app away must not end a recording.
        killServiceOnDestroy: false,
    },
};

// Tasks must be defined when the bundle loads. Only the service matters, so positions are discarded.
TaskManager.defineTask(TASK_NAME, async () => {});

function toPermissionStatus({ granted, status, canAskAgain }) {
    if (granted) {
        return 'granted';
    }
    if (status === Location.PermissionStatus.UNDETERMINED) {
        return 'undetermined';
    }
    return canAskAgain ? 'denied' : 'blocked';
}

// The service also runs without this permission, but its notification is then hidden.
async function isNotificationPermissionMissing() {
    return Platform.Version >= ANDROID_13_API_LEVEL && !(await PermissionsAndroid.check(NOTIFICATION_PERMISSION));
}

/** Stays 'undetermined' while the notification prompt is due, since pairing may have obtained location alone. */
async function getPermission() {
    const permission = toPermissionStatus(await Location.getForegroundPermissionsAsync());
    return permission === 'granted' && (await isNotificationPermissionMissing()) ? 'undetermined' : permission;
}

async function requestPermission() {
    const permission = toPermissionStatus(await Location.requestForegroundPermissionsAsync());
    if (permission === 'granted' && (await isNotificationPermissionMissing())) {
        await PermissionsAndroid.request(NOTIFICATION_PERMISSION);
    }
    return permission;
}

async function startService() {
    if (!(await Location.getForegroundPermissionsAsync()).granted) {
        return 'permission-missing';
    }
    if (!(await Location.hasServicesEnabledAsync())) {
        return 'location-off';
    }
    // A registered task outlives the process but its service does not, so it is always registered again.
    await Location.startLocationUpdatesAsync(TASK_NAME, LOCATION_OPTIONS);
    return 'running';
}

async function stopService() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
}

function createForegroundService() {
    // Call order is kept, so that a slow start cannot outlive a later stop.
    const enqueue = createSerialQueue();

    return {
        getPermission,
        requestPermission,
        start: () => enqueue(startService).catch(() => 'failed'),
        stop: () => enqueue(stopService).catch(() => {}),
    };
}

/**
 * Keeps the process alive during a recording. `start` resolves 'running', 'permission-missing',
 * 'location-off' or 'failed', and works only in the foreground.
 */
export function createKeepAlive() {
    if (Platform.OS === 'android') {
        return createForegroundService();
    }
    // On iOS the bluetooth-central background mode wakes the app for each packet.
    return {
        getPermission: async () => 'granted',
        requestPermission: async () => 'granted',
        start: async () => 'running',
        stop: async () => {},
    };
}
