import { createObservable } from '../../utils/createObservable.js';
import { isPlainObject } from './createAccountStorage.js';
import { PREFERENCES_KEY } from './storeKeys.js';

const DEFAULT_PREFERENCES = { selectedDogId: null, selectedTreadmillId: null, sensorIdByTreadmillId: {} };

/** Opens the settings that belong to one account on one phone. They never upload. */
export async function openPreferences(accountStorage, runExclusively) {
    const storedPreferences = await accountStorage.readValue(PREFERENCES_KEY, isPlainObject);
    const observable = createObservable({ ...DEFAULT_PREFERENCES, ...storedPreferences });

    return {
        subscribe: observable.subscribe,
        getSnapshot: observable.getSnapshot,

        /** Merges the top-level fields of `changes`, which may be a function of the current preferences. */
        update: (changes) =>
            runExclusively(async () => {
                const preferences = observable.getSnapshot();
                const nextPreferences = {
                    ...preferences,
                    ...(typeof changes === 'function' ? changes(preferences) : changes),
                };
                await accountStorage.writeValue(PREFERENCES_KEY, nextPreferences);
                observable.setSnapshot(nextPreferences);
            }),
    };
}
