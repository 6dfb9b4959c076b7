import { createSerialQueue } from '../../utils/createSerialQueue.js';
import { mapFields } from '../../utils/objectFields.js';
import { createAccountStorage } from './createAccountStorage.js';
import { createCollections } from './createCollections.js';
import { createLocalEdits } from './createLocalEdits.js';
import { createOutboxActions } from './createOutboxActions.js';
import { createServerCopy } from './createServerCopy.js';
import { createSessionQueries } from './createSessionQueries.js';
import { createSessionTables } from './createSessionTables.js';
import { createWriteFactory } from './createWriteFactory.js';
import { completeInterruptedErasure } from './eraseAccountData.js';
import { openOutbox } from './openOutbox.js';
import { openPreferences } from './openPreferences.js';
import { listUnsentRecords } from './outboxItems.js';
import { isLiveRecord, RECORD_TYPES } from './recordTypes.js';

const TYPES_LOADED_AT_LAUNCH = ['user', 'dog', 'treadmill', 'share'];

/**
 * Opens one account's data. What screens read is the server's last confirmed state with the outbox applied on top,
 * so a save is a single atomic append, and a download can never overwrite an unsent change.
 * Rejects if the data cannot be read.
 */
export async function openLocalStore({ storage, clock, userId, deviceId }) {
    const accountStorage = createAccountStorage({ storage, userId });
    const enqueue = createSerialQueue();
    const sessionListeners = new Set();
    let isDisposed = false;

    /** Operations run one at a time, so none of them sees another's partial result. */
    function runExclusively(operation) {
        return isDisposed ? Promise.reject(new Error('The local store is disposed')) : enqueue(operation);
    }

    function makeExclusive(operations) {
        return mapFields(
            operations,
            (operation) =>
                (...args) =>
                    runExclusively(() => operation(...args)),
        );
    }

    function onSessionsChanged(dogId) {
        [...sessionListeners].forEach((listener) => listener(dogId));
    }

    function onItemsChanged(items) {
        const writes = items.flatMap((item) => item.writes);
        const writesByCollection = new Map(writes.map((write) => [`${write.type}/${write.parentId}`, write]));
        for (const { type, parentId } of writesByCollection.values()) {
            if (type === 'session') {
                onSessionsChanged(parentId);
            } else {
                collections.publishCollection(type, parentId);
            }
        }
    }

    function findLoadedRecord(type, id) {
        const record = collections.hasEntry(type, null) && collections.findRecord({ type, id });
        return isLiveRecord(record) ? record : undefined;
    }

    function getParentName({ type, parentId }) {
        const { parentType } = RECORD_TYPES[type];
        return parentType ? (findLoadedRecord(parentType, parentId)?.name ?? null) : null;
    }

    await completeInterruptedErasure(accountStorage);
    const outbox = await openOutbox(accountStorage, onItemsChanged);
    const preferences = await openPreferences(accountStorage, runExclusively);
    const collections = createCollections({ accountStorage, getOutboxSnapshot: outbox.getSnapshot });
    await Promise.all(TYPES_LOADED_AT_LAUNCH.map((type) => collections.loadCollection(type, null)));

    const sessionTables = createSessionTables({ accountStorage, onSessionsChanged });
    const sessionQueries = createSessionQueries({ sessionTables, getOutboxSnapshot: outbox.getSnapshot });
    const writeFactory = createWriteFactory({ clock, userId, deviceId, getParentName });
    const serverCopy = createServerCopy({ accountStorage, collections, sessionTables, onSessionsChanged });

    const loadRecords = (type, parentId) => runExclusively(() => collections.loadCollection(type, parentId ?? null));

    return {
        userId,
        deviceId,
        preferences,
        outbox: {
            subscribe: outbox.subscribe,
            getSnapshot: outbox.getSnapshot,
            setUploadingSequence: outbox.setUploadingSequence,
            ...makeExclusive(createOutboxActions({ outbox, serverCopy, clock })),
        },
        serverCopy: makeExclusive(serverCopy),
        ...makeExclusive(createLocalEdits({ collections, sessionQueries, outbox, writeFactory })),
        ...makeExclusive(sessionQueries),
        loadRecords,

        /** Returns an observable of `{ status: 'loading' | 'ready' | 'error', records }`, loaded on first use. */
        getCollection(type, parentId) {
            if (!collections.hasEntry(type, parentId)) {
                // The observable reports a failure through its status.
                loadRecords(type, parentId).catch(() => {});
            }
            return collections.getObservable(type, parentId);
        },

        /** Returns a top-level record from memory, or undefined if it is deleted or its collection has not loaded. */
        findLoadedRecord,

        subscribeToSessions(listener) {
            sessionListeners.add(listener);
            return () => {
                sessionListeners.delete(listener);
            };
        },

        getUnsentCount: () => outbox.getItems().length,
        listUnsentRecords: () => listUnsentRecords(outbox.getItems()),

        /** Refuses further operations, and resolves when the running ones have finished. */
        dispose() {
            isDisposed = true;
            return enqueue(() => {});
        },
    };
}
