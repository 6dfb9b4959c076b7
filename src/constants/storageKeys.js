/** Part of every key. A change to the stored format needs a new version and a migration from the previous one. */
const STORAGE_FORMAT_VERSION = 1;

const KEY_PREFIX = `trotwell/v${STORAGE_FORMAT_VERSION}/`;

/** Returns the key of a value that belongs to the phone and outlives every sign-out. */
export function getDeviceKey(name) {
    return `${KEY_PREFIX}device/${name}`;
}

/** Returns the key of a value that belongs to one account. `eraseAccountData` removes every such key. */
export function getAccountKey(userId, name) {
    return `${KEY_PREFIX}accounts/${userId}/${name}`;
}
