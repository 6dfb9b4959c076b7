import { subDays } from 'date-fns/subDays';

import { getSessionMonthKey } from '../../src/services/store/storeKeys.js';
import { buildServerRecord, buildServerSession } from './testStore.js';

/** Stores an uploaded dog with one session for each of `sessionFields`, and returns `{ dog, sessions }`. */
export async function storeDogHistory(store, dogFields, sessionFields) {
    const dog = buildServerRecord('dog', { ownerId: store.userId, name: 'Juno', ...dogFields });
    // One validated template, because validating thousands of sessions would dominate a benchmark's run time.
    const template = buildServerSession({ dogId: dog.id, startedAt: 0, samples: Array(60).fill(2000) });
    const sessions = sessionFields.map((fields, index) => ({
        ...template,
        id: `${dog.id}-${index}`,
        endedAt: fields.startedAt + template.activeSec * 1000,
        ...fields,
    }));
    await store.serverCopy.applyServerRecords('dog', null, [dog]);
    await store.serverCopy.applyServerRecords('session', dog.id, sessions);
    return { dog, sessions };
}

/** Returns the fields of `count` sessions, newest first, `intervalDays` apart. `getFields(index)` adds to each. */
export function listRegularSessions({ count, latestMillis, intervalDays = 1, getFields }) {
    return Array.from({ length: count }, (_, index) => ({
        startedAt: subDays(latestMillis, Math.floor(index * intervalDays)).getTime() - index,
        ...getFields?.(index),
    }));
}

/** Runs `action`, and returns the 'YYYY-MM' keys of the session months that it read from `storage`, newest first. */
export async function listMonthsRead(storage, dogIds, action) {
    const { getItem, multiGet } = storage;
    const readKeys = [];
    storage.getItem = (key) => {
        readKeys.push(key);
        return getItem(key);
    };
    storage.multiGet = (keys) => {
        readKeys.push(...keys);
        return multiGet(keys);
    };
    await action();
    Object.assign(storage, { getItem, multiGet });

    const monthKeys = dogIds.flatMap((dogId) => {
        const prefix = getSessionMonthKey(dogId, '');
        return readKeys.map((key) => key.split(prefix)[1]?.match(/^\d{4}-\d{2}/)?.[0]).filter(Boolean);
    });
    return [...new Set(monthKeys)].sort().reverse();
}
