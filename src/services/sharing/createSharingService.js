import { collection, onSnapshot, query, where } from 'firebase/firestore';

import { createReasonError } from '../../utils/createReasonError.js';
import { decodeDocument } from '../sync/firestoreDocuments.js';

function toSortedRecords(snapshots) {
    return snapshots
        .map((snapshot) => decodeDocument(snapshot.id, snapshot.data()))
        .sort((left, right) => left.invitedEmail.localeCompare(right.invitedEmail));
}

/** Sharing changes other people's access, so every operation goes straight to the server and none is queued. */
export function createSharingService({ userId, firestore, callFunction, sync, locale, createId }) {
    const requestIdsByCode = new Map();

    function subscribeToQuery(collectionName, valuesByField, { onRecords, onError }) {
        const filters = Object.entries(valuesByField).map(([field, value]) => where(field, '==', value));
        let hasServerResult = false;

        function handleSnapshot({ docs, metadata }) {
            if (!metadata.fromCache) {
                hasServerResult = true;
                onRecords(toSortedRecords(docs));
            } else if (!hasServerResult && docs.length === 0) {
                // The SDK emits an empty cached result only after it has failed to reach the server.
                onError(createReasonError('offline', `The ${collectionName} listener cannot reach the server`));
            }
        }

        const matches = query(collection(firestore, collectionName), ...filters);
        return onSnapshot(matches, { includeMetadataChanges: true }, handleSnapshot, onError);
    }

    async function callForDog(name, request) {
        await sync.waitForUpload('dog', request.dogId);
        return callFunction(name, request);
    }

    function addTimeZone({ role, expiresOn, hideBefore }) {
        return { role, expiresOn, hideBefore, timeZone: locale.getLocale().timeZone };
    }

    // The server's change has succeeded by now. If this download fails, the share and dog listeners deliver it.
    function refreshDogs() {
        return sync.downloadDogs().catch(() => {});
    }

    async function acceptInvitation(invitationId) {
        await callFunction('acceptInvitation', { invitationId });
        await refreshDogs();
    }

    async function leaveDog(dogId) {
        await callFunction('revokeShare', { dogId, userId });
        await refreshDogs();
    }

    /** Resolves the dog's id. A claim whose response was lost keeps its requestId, so the retry is not refused as used. */
    async function claimDog(code) {
        const requestId = requestIdsByCode.get(code) ?? createId();
        requestIdsByCode.set(code, requestId);
        const { dogId } = await callFunction('claimHandover', { code, requestId });
        requestIdsByCode.delete(code);
        await refreshDogs();
        return dogId;
    }

    return {
        subscribeToMembers: (dogId, handlers) =>
            subscribeToQuery('shares', { ownerId: userId, dogId, status: 'active' }, handlers),
        subscribeToSentInvitations: (dogId, handlers) =>
            subscribeToQuery('invitations', { ownerId: userId, dogId }, handlers),
        subscribeToReceivedInvitations: (email, handlers) =>
            subscribeToQuery('invitations', { invitedEmail: email.toLowerCase() }, handlers),
        sendInvitation: (dogId, email, terms) => callForDog('inviteByEmail', { dogId, email, ...addTimeZone(terms) }),
        deleteInvitation: (invitationId) => callFunction('deleteInvitation', { invitationId }),
        acceptInvitation,
        updateShare: (dogId, memberId, terms) =>
            callFunction('updateShare', { dogId, userId: memberId, ...addTimeZone(terms) }),
        revokeShare: (dogId, memberId) => callFunction('revokeShare', { dogId, userId: memberId }),
        leaveDog,
        createHandover: (dogId, replacedCode) =>
            callForDog('createHandover', { dogId, ...(replacedCode && { replacedCode }) }),
        claimDog,
    };
}
