import { createAccountStorage } from './createAccountStorage.js';
import { ERASURE_MARKER_KEY } from './storeKeys.js';

async function removeAllKeys(accountStorage) {
    const keys = await accountStorage.listKeys('');
    await accountStorage.removeValues(keys.filter((key) => key !== ERASURE_MARKER_KEY));
    await accountStorage.removeValues([ERASURE_MARKER_KEY]);
}

/** Removes everything that the phone holds for `userId`, unsent changes included. Dispose its store first. */
export async function eraseAccountData({ storage, userId }) {
    const accountStorage = createAccountStorage({ storage, userId });
    await accountStorage.writeValue(ERASURE_MARKER_KEY, true);
    await removeAllKeys(accountStorage);
}

/** Completes an erasure that a kill interrupted. Its remaining cursors would skip records that are gone. */
export async function completeInterruptedErasure(accountStorage) {
    if (await accountStorage.readValue(ERASURE_MARKER_KEY, Boolean)) {
        await removeAllKeys(accountStorage);
    }
}
