import { getReactNativePersistence } from 'firebase/auth';

/**
 * Persists the Firebase user in `secureStorage`. Firebase removes the stored user when reading it throws, which would
 * turn one keychain fault into a lost sign-in; so a key is not removed while its last read has failed.
 */
export function createAuthPersistence(secureStorage) {
    const unreadableKeys = new Set();

    return getReactNativePersistence({
        async getItem(key) {
            unreadableKeys.add(key);
            const value = await secureStorage.getItem(key);
            unreadableKeys.delete(key);
            return value;
        },
        async setItem(key, value) {
            await secureStorage.setItem(key, value);
            unreadableKeys.delete(key);
        },
        async removeItem(key) {
            if (!unreadableKeys.has(key)) {
                await secureStorage.removeItem(key);
            }
        },
    });
}
