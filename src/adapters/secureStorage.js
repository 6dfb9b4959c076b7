import { fromByteArray, toByteArray } from 'base64-js';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { getDeviceKey } from '../constants/storageKeys.js';

// Values over about 2 KB can fail. Chunks are base64, so the length in characters is the length in bytes.
const CHUNK_LENGTH = 1800;
// The default keychain class cannot be read while the phone is locked, which is when recordings upload.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const getManifestKey = (key) => getDeviceKey(`secureManifest/${key}`);

function getChunkKeys(key, { slot, chunkCount }) {
    // expo-secure-store allows only letters, digits, '.', '-' and '_' in a key.
    const safeKey = key.replace(/[^\w.-]/g, '_');
    return Array.from({ length: chunkCount }, (_, index) => `${safeKey}.${slot}.${index}`);
}

async function deleteChunks(key, manifest) {
    if (manifest) {
        await Promise.all(getChunkKeys(key, manifest).map((chunkKey) => deleteItemAsync(chunkKey, OPTIONS)));
    }
}

/**
 * Keeps strings of any length in the keychain or keystore, behind AsyncStorage's getItem, setItem and removeItem.
 *
 * A manifest in `storage` names the slot that holds the chunks. A write fills the other slot and then switches the
 * manifest, so a kill leaves the old value whole. A reinstall drops the manifest, so surviving keychain values are ignored.
 */
export function createSecureStorage({ storage }) {
    const readManifest = async (key) => JSON.parse(await storage.getItem(getManifestKey(key)));

    async function getItem(key) {
        const manifest = await readManifest(key);
        if (!manifest) {
            return null;
        }
        const chunks = await Promise.all(
            getChunkKeys(key, manifest).map((chunkKey) => getItemAsync(chunkKey, OPTIONS)),
        );
        return chunks.includes(null) ? null : new TextDecoder().decode(toByteArray(chunks.join('')));
    }

    async function setItem(key, value) {
        const previousManifest = await readManifest(key);
        const encodedValue = fromByteArray(new TextEncoder().encode(value));
        const manifest = {
            slot: previousManifest?.slot === 0 ? 1 : 0,
            chunkCount: Math.ceil(encodedValue.length / CHUNK_LENGTH),
        };
        await Promise.all(
            getChunkKeys(key, manifest).map((chunkKey, index) =>
                setItemAsync(chunkKey, encodedValue.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH), OPTIONS),
            ),
        );
        await storage.setItem(getManifestKey(key), JSON.stringify(manifest));
        await deleteChunks(key, previousManifest);
    }

    async function removeItem(key) {
        const manifest = await readManifest(key);
        await storage.removeItem(getManifestKey(key));
        await deleteChunks(key, manifest);
    }

    return { getItem, setItem, removeItem };
}
