import { getDeviceKey } from '../constants/storageKeys.js';
import { createObservable } from '../utils/createObservable.js';

const STORAGE_KEY = getDeviceKey('preferences');

const DEFAULT_PREFERENCES = {
    deviceId: null,
    theme: 'system',
    lastUser: null,
    hasSignedIn: false,
    minimumAppVersion: null,
};

/** The settings of this phone, whichever account is signed in. The snapshot holds the defaults until `load` resolves. */
export function createDevicePreferences({ storage, createId }) {
    const { subscribe, getSnapshot, updateSnapshot } = createObservable(DEFAULT_PREFERENCES);

    /** The change holds in memory even when the write rejects. */
    async function update(changes) {
        updateSnapshot(changes);
        await storage.setItem(STORAGE_KEY, JSON.stringify(getSnapshot()));
    }

    async function load() {
        updateSnapshot(JSON.parse(await storage.getItem(STORAGE_KEY)));
        if (!getSnapshot().deviceId) {
            await update({ deviceId: createId() });
        }
    }

    return { subscribe, getSnapshot, load, update };
}
