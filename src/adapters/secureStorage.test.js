import { deleteApp } from 'firebase/app';
import * as SecureStore from 'expo-secure-store';
import { createFakeStorage } from '../../dev/fakes/createFakeStorage.js';
import { createAuthPersistence } from './authPersistence.js';
import { createFirebase } from './firebase.js';
import { createSecureStorage } from './secureStorage.js';

const mockKeychain = new Map();

// Jest resolves Firebase's Node build, which has no React Native persistence.
jest.mock('firebase/auth', () => jest.requireActual('../../node_modules/@firebase/auth/dist/rn/index.js'));

jest.mock('expo-secure-store', () => {
    function assertValidKey(key) {
        if (!/^[\w.-]+$/.test(key)) {
            throw new Error(`Invalid key ${key}`);
        }
    }
    return {
        AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
        getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
        deleteItemAsync: jest.fn(async (key) => mockKeychain.delete(key)),
        setItemAsync: jest.fn(async (key, value) => {
            assertValidKey(key);
            if (new TextEncoder().encode(value).length > 2048) {
                throw new Error('Value is over 2048 bytes');
            }
            mockKeychain.set(key, value);
        }),
    };
});

const KEY = 'firebase:authUser:demo-api-key:[DEFAULT]';
const LONG_VALUE = JSON.stringify({ token: 'x'.repeat(5000), name: 'Zoë 🐕'.repeat(400) });

let storage;
let secureStorage;

beforeEach(() => {
    mockKeychain.clear();
    storage = createFakeStorage();
    secureStorage = createSecureStorage({ storage });
});

test("stores a value over 2 KB under Firebase's key", async () => {
    await secureStorage.setItem(KEY, LONG_VALUE);

    expect(await secureStorage.getItem(KEY)).toBe(LONG_VALUE);
});

test('uses a keychain class that is readable while the phone is locked', async () => {
    await secureStorage.setItem(KEY, 'token');

    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), expect.any(String), {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
});

test('keeps the previous value when a write fails partway', async () => {
    await secureStorage.setItem(KEY, 'previous');
    SecureStore.setItemAsync.mockRejectedValueOnce(new Error('Keychain is unavailable'));

    await secureStorage.setItem(KEY, LONG_VALUE).catch(() => {});

    expect(await secureStorage.getItem(KEY)).toBe('previous');
});

test('leaves no chunk after a replacement and a removal', async () => {
    await secureStorage.setItem(KEY, LONG_VALUE);
    await secureStorage.setItem(KEY, 'short');

    await secureStorage.removeItem(KEY);

    expect(mockKeychain.size).toBe(0);
});

test('ignores keychain values that survived a reinstall', async () => {
    await secureStorage.setItem(KEY, 'token');

    expect(await createSecureStorage({ storage: createFakeStorage() }).getItem(KEY)).toBeNull();
});

test('keeps the stored user when the keychain throws while Firebase starts', async () => {
    await secureStorage.setItem(KEY, LONG_VALUE);
    const failingStorage = { ...secureStorage, getItem: () => Promise.reject(new Error('Keychain is unavailable')) };
    const consoleWarn = jest.spyOn(console, 'warn').mockImplementation(() => {});

    const { app, auth } = createFirebase({
        firebaseConfig: { projectId: 'demo-keychain', apiKey: 'demo-api-key' },
        persistence: createAuthPersistence(failingStorage),
    });
    await auth.authStateReady();
    await deleteApp(app);
    consoleWarn.mockRestore();

    expect(await secureStorage.getItem(KEY)).toBe(LONG_VALUE);
});
