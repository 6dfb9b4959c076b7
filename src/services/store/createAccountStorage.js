import { getAccountKey } from '../../constants/storageKeys.js';
import { createReasonError } from '../../utils/createReasonError.js';

function throwWriteError(cause) {
    throw createReasonError('storage', `A storage write failed: ${cause.message}`, cause);
}

/** Creates JSON access to one account's keys. A value that cannot be read or validated rejects; it is never "absent". */
export function createAccountStorage({ storage, userId }) {
    const toStorageKey = (key) => getAccountKey(userId, key);

    function parseValue(key, text, isValid) {
        if (text === null) {
            return null;
        }
        const value = JSON.parse(text);
        if (value === null || !isValid(value)) {
            throw new Error(`The stored value of key ${key} has an unexpected shape`);
        }
        return value;
    }

    return {
        /** Resolves to null only if the key does not exist. */
        async readValue(key, isValid) {
            return parseValue(key, await storage.getItem(toStorageKey(key)), isValid);
        },
        async readValues(keys, isValid) {
            const textsByKey = new Map(keys.length > 0 ? await storage.multiGet(keys.map(toStorageKey)) : []);
            return keys.map((key) => parseValue(key, textsByKey.get(toStorageKey(key)) ?? null, isValid));
        },
        writeValue: (key, value) => storage.setItem(toStorageKey(key), JSON.stringify(value)).catch(throwWriteError),
        /** Not atomic on iOS: a kill can leave any subset of `entries` written. */
        async writeValues(entries) {
            if (entries.length > 0) {
                const textEntries = entries.map(([key, value]) => [toStorageKey(key), JSON.stringify(value)]);
                await storage.multiSet(textEntries).catch(throwWriteError);
            }
        },
        async removeValues(keys) {
            if (keys.length > 0) {
                await storage.multiRemove(keys.map(toStorageKey)).catch(throwWriteError);
            }
        },
        /** Costs time in proportion to all keys on the phone, so launch, saves and idle syncs never call it. */
        async listKeys(prefix) {
            const storageKeys = await storage.getAllKeys();
            return storageKeys
                .filter((storageKey) => storageKey.startsWith(toStorageKey(prefix)))
                .map((storageKey) => storageKey.slice(toStorageKey('').length));
        },
    };
}

export function isPlainObject(value) {
    return typeof value === 'object' && !Array.isArray(value);
}
