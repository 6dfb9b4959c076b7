// The adapters that are too thin for a test file each.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { addEventListener } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { speak } from 'expo-speech';
import { AppState, Linking } from 'react-native';

import { setPlatform } from '../../tests/support/setPlatform.js';
import { createAppInfo } from './appInfo.js';
import { createAppState } from './appState.js';
import { createClipboard } from './clipboard.js';
import { createClock } from './clock.js';
import { createId } from './createId.js';
import { createHaptics } from './haptics.js';
import { createLinks } from './links.js';
import { createLocale } from './locale.js';
import { createSpeech } from './speech.js';
import { createStorage } from './storage.js';
import { createSystemSettings } from './systemSettings.js';

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-clipboard', () => {
    let content = '';
    return { setStringAsync: async (text) => (content = text), getStringAsync: async () => content };
});
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3', android: { package: 'com.trotwell.app' } } }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    impactAsync: jest.fn(async () => {}),
    notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(() => ({ remove: jest.fn() })) }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn() }));

afterEach(() => {
    jest.restoreAllMocks();
    jest.clearAllMocks();
    jest.useRealTimers();
});

test.each([
    ['ios', 'https://apps.apple.com/app/id42'],
    ['android', 'https://play.google.com/store/apps/details?id=com.trotwell.app'],
])('appInfo links to the %s store listing', (platform, storeUrl) => {
    setPlatform(platform, 1);

    expect(createAppInfo({ appStoreId: '42' })).toEqual({ version: '1.2.3', platform, storeUrl });
});

test('appState stays active under a system dialog, and not in the background', () => {
    const addListener = jest.spyOn(AppState, 'addEventListener');
    const listener = jest.fn();
    createAppState().subscribe(listener);

    ['inactive', 'active', 'inactive', 'background', 'active'].forEach(addListener.mock.lastCall[1]);

    expect(listener.mock.calls).toEqual([[{ isActive: false }], [{ isActive: true }]]);
});

test('clipboard reads what it copied', async () => {
    const clipboard = createClipboard();

    await clipboard.copy('ABC-234');

    expect(await clipboard.read()).toBe('ABC-234');
});

test('clock fires a timer unless it is cancelled', () => {
    jest.useFakeTimers();
    const firedNames = [];
    const clock = createClock();
    clock.setTimer(() => firedNames.push('kept'), 100);
    const cancelTimer = clock.setTimer(() => firedNames.push('cancelled'), 100);

    cancelTimer();
    jest.advanceTimersByTime(100);

    expect(firedNames).toEqual(['kept']);
});

test('createId returns a version 4 UUID', () => {
    expect(createId()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[\da-f]{4}-[\da-f]{12}$/);
});

describe('haptics', () => {
    test('plays a warning as notification feedback', () => {
        createHaptics().play('warning');

        expect(notificationAsync).toHaveBeenCalledWith('warning');
    });

    test('resolves on a device that cannot vibrate', async () => {
        impactAsync.mockRejectedValueOnce(new Error('No vibrator'));

        await expect(createHaptics().play('impact')).resolves.toBeUndefined();
    });
});

describe('links', () => {
    test('passes the URL of an event to the listener', () => {
        const listener = jest.fn();
        createLinks().subscribe(listener);

        addEventListener.mock.lastCall[1]({ url: 'trotwell://continue' });

        expect(listener).toHaveBeenCalledWith('trotwell://continue');
    });

    test('removes the subscription on unsubscribe', () => {
        const unsubscribe = createLinks().subscribe(() => {});

        unsubscribe();

        expect(addEventListener.mock.results[0].value.remove).toHaveBeenCalledTimes(1);
    });
});

describe('locale', () => {
    test('returns the first locale and calendar', () => {
        getLocales.mockReturnValue([{ languageTag: 'en-US', measurementSystem: 'us' }, { languageTag: 'de-DE' }]);
        getCalendars.mockReturnValue([{ timeZone: 'America/Denver' }]);

        expect(createLocale().getLocale()).toEqual({
            languageTag: 'en-US',
            measurementSystem: 'us',
            timeZone: 'America/Denver',
        });
    });

    test('replaces the values that the system leaves null', () => {
        getLocales.mockReturnValue([{ languageTag: 'fr', measurementSystem: null }]);
        getCalendars.mockReturnValue([{ timeZone: null }]);

        expect(createLocale().getLocale()).toMatchObject({ measurementSystem: 'metric', timeZone: expect.any(String) });
    });
});

test('speech uses an English voice and its own audio session', () => {
    createSpeech().speak('Trot for 2 minutes.');

    expect(speak).toHaveBeenCalledWith('Trot for 2 minutes.', { language: 'en', useApplicationAudioSession: false });
});

test('storage does not pass on an empty multiSet, which AsyncStorage rejects', async () => {
    await createStorage().multiSet([]);

    expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});

describe('systemSettings', () => {
    test('opens the Bluetooth page on Android', () => {
        setPlatform('android', 35);

        createSystemSettings().open('bluetooth');

        expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.BLUETOOTH_SETTINGS');
    });

    test.each([
        ['ios', 'bluetooth'],
        ['android', undefined],
    ])('opens the app’s settings on %s for page %s', (platform, page) => {
        setPlatform(platform, 1);

        createSystemSettings().open(page);

        expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });
});
