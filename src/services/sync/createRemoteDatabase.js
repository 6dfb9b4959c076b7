import {
    disableNetwork,
    doc,
    enableNetwork,
    getCountFromServer,
    getDocFromServer,
    getDocsFromServer,
    onSnapshot,
    setDoc,
    waitForPendingWrites,
    writeBatch,
} from 'firebase/firestore';

import { createReasonError } from '../../utils/createReasonError.js';
import { runWithTimeout } from '../../utils/runWithTimeout.js';
import { buildChangesQuery, buildPageQuery, buildScopeQuery, PAGE_SIZE } from './buildQueries.js';
import { decodeDocument, encodeDocument, getCollectionPath } from './firestoreDocuments.js';
import { sanitizeRecord } from './sanitizeRecord.js';

const DOCUMENT_TIMEOUT_MILLIS = 20_000;
const QUERY_TIMEOUT_MILLIS = 60_000;

const REASONS_BY_CODE = {
    'permission-denied': 'forbidden',
    'invalid-argument': 'invalid',
    unavailable: 'offline',
    'deadline-exceeded': 'timeout',
    unauthenticated: 'unauthenticated',
};

function addReason(error) {
    return createReasonError(error.reason ?? REASONS_BY_CODE[error.code] ?? 'internal', error.message, error);
}

const isConfirmed = (snapshot) => !snapshot.metadata.fromCache && !snapshot.metadata.hasPendingWrites;
const listConfirmedDocuments = (snapshot) => snapshot.docs.filter((document) => !document.metadata.hasPendingWrites);
const toRecord = (type, document) => sanitizeRecord(type, decodeDocument(document.id, document.data()));
const toRecords = (type, documents) => documents.map((document) => toRecord(type, document)).filter(Boolean);

/**
 * Wraps Firestore for one account. It reports only what the server has confirmed, and its errors carry a `reason`.
 * The SDK instance outlives a sign-in, so an answer counts only while `isSignedIn()`: otherwise it may be another
 * account's data, or a denial that says nothing about this account's access.
 */
export function createRemoteDatabase({ firestore, clock, userId, isSignedIn }) {
    const getDocument = (reference) => doc(firestore, getCollectionPath(reference, userId), reference.id);

    function assertSignedIn() {
        if (!isSignedIn()) {
            throw createReasonError('unauthenticated', 'The account is not signed in to Firebase');
        }
    }

    async function runRequest(sendRequest, timeoutMillis) {
        assertSignedIn();
        let result;
        try {
            result = await (timeoutMillis ? runWithTimeout(sendRequest(), { clock, timeoutMillis }) : sendRequest());
        } catch (error) {
            assertSignedIn();
            throw addReason(error);
        }
        assertSignedIn();
        return result;
    }

    const runQuery = (query) => runRequest(() => getDocsFromServer(query), QUERY_TIMEOUT_MILLIS);

    /** The SDK shows this phone's write in flight as if it had succeeded, so such a document is read again after it. */
    async function fetchConfirmedDocument(reference) {
        const snapshot = await runRequest(() => getDocFromServer(getDocument(reference)), DOCUMENT_TIMEOUT_MILLIS);
        if (isConfirmed(snapshot)) {
            return snapshot;
        }
        await runRequest(() => waitForPendingWrites(firestore), DOCUMENT_TIMEOUT_MILLIS);
        return fetchConfirmedDocument(reference);
    }

    function listen(target, onServerSnapshot, onError) {
        return onSnapshot(
            target,
            { includeMetadataChanges: true },
            (snapshot) => isSignedIn() && !snapshot.metadata.fromCache && onServerSnapshot(snapshot),
            (error) => onError(addReason(error)),
        );
    }

    return {
        /** Resolves to the record or its tombstone, or to null if it does not exist or may not be read. */
        async fetchRecord(reference) {
            try {
                const snapshot = await fetchConfirmedDocument(reference);
                return snapshot.exists() ? toRecord(reference.type, snapshot) : null;
            } catch (error) {
                if (error.reason === 'forbidden') {
                    return null;
                }
                throw error;
            }
        },

        async fetchAll(scope) {
            const snapshot = await runQuery(buildScopeQuery(firestore, userId, scope));
            return toRecords(scope.type, listConfirmedDocuments(snapshot));
        },

        async fetchCount(scope) {
            const query = buildScopeQuery(firestore, userId, scope);
            return (await runRequest(() => getCountFromServer(query), DOCUMENT_TIMEOUT_MILLIS)).data().count;
        },

        /** Resolves to `{ records, lastWriteTime, nextPageStart }`; the last two are null when there is none. */
        async fetchPage(scope, after) {
            const snapshot = await runQuery(buildPageQuery(firestore, userId, scope, after));
            const documents = listConfirmedDocuments(snapshot);
            const lastDocument = documents.at(-1) ?? null;
            const lastTimestamp = lastDocument?.get('serverUpdatedAt');
            return {
                records: toRecords(scope.type, documents),
                lastWriteTime: lastDocument && {
                    seconds: lastTimestamp.seconds,
                    nanoseconds: lastTimestamp.nanoseconds,
                },
                nextPageStart: snapshot.size === PAGE_SIZE ? lastDocument : null,
            };
        },

        /** Writes `{ reference, fields, isMerged }` entries atomically. While offline it never settles. */
        writeDocuments(entries) {
            const writes = entries.map(({ reference, fields, isMerged }) => [
                getDocument(reference),
                encodeDocument(fields),
                { merge: isMerged },
            ]);
            return runRequest(() =>
                writes.length === 1
                    ? setDoc(...writes[0])
                    : writes.reduce((batch, write) => batch.set(...write), writeBatch(firestore)).commit(),
            );
        },

        /** Each `listenTo` function returns the function that unsubscribes. */
        listenToRecord(reference, onChange, onError) {
            const onServerSnapshot = (snapshot) => isConfirmed(snapshot) && onChange(snapshot.exists());
            return listen(getDocument(reference), onServerSnapshot, onError);
        },

        listenToScope(scope, onChange, onError) {
            const onServerSnapshot = (snapshot) => isConfirmed(snapshot) && onChange();
            return listen(buildScopeQuery(firestore, userId, scope), onServerSnapshot, onError);
        },

        /** Passes each version of a record written after `after` to `onRecords` once. */
        listenToChanges(scope, after, onRecords, onError) {
            // docChanges() would omit what arrived in a cached snapshot, which `listen` ignores.
            const reportedTimesById = new Map();
            function onServerSnapshot(snapshot) {
                const documents = listConfirmedDocuments(snapshot).filter(
                    (document) => !reportedTimesById.get(document.id)?.isEqual(document.get('serverUpdatedAt')),
                );
                documents.forEach((document) => reportedTimesById.set(document.id, document.get('serverUpdatedAt')));
                onRecords(toRecords(scope.type, documents));
            }
            return listen(buildChangesQuery(firestore, userId, scope, after), onServerSnapshot, onError);
        },

        /** The SDK cannot observe the network on a phone, so it would wait out its own backoff of up to a minute. */
        async reconnect() {
            await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
        },
    };
}
