import { Bytes, serverTimestamp, Timestamp } from 'firebase/firestore';

import { BYTES_FIELDS, INSTANT_FIELDS } from '../../../functions/shared/records.js';
import { mapFields, omitFields } from '../../utils/objectFields.js';

export function getCollectionPath({ type, parentId }, userId) {
    return {
        user: 'users',
        treadmill: `users/${userId}/treadmills`,
        workout: `users/${userId}/workouts`,
        dog: 'dogs',
        photo: `dogs/${parentId}/photos`,
        weightEntry: `dogs/${parentId}/weightEntries`,
        dogWorkout: `dogs/${parentId}/workouts`,
        session: `dogs/${parentId}/sessions`,
        share: 'shares',
        competition: 'competitions',
        entrant: `competitions/${parentId}/entrants`,
        run: `competitions/${parentId}/runs`,
        competitionLock: 'competitionLocks',
        deletedAccount: 'deletedAccounts',
    }[type];
}

// Whole milliseconds survive the round trip exactly, and the rules compare a tombstone's startedAt for equality.
function encodeValue(value, name) {
    if (value !== null && INSTANT_FIELDS.includes(name)) {
        return Timestamp.fromMillis(Math.round(value));
    }
    return value !== null && BYTES_FIELDS.includes(name) ? Bytes.fromBase64String(value) : value;
}

function decodeValue(value, name) {
    if (value instanceof Timestamp) {
        return Math.round(value.toMillis());
    }
    if (value instanceof Bytes) {
        return value.toBase64();
    }
    return name === 'lockHistory' ? mapFields(value, decodeValue) : value;
}

export function encodeDocument(fields) {
    return { ...mapFields(fields, encodeValue), serverUpdatedAt: serverTimestamp() };
}

export function decodeDocument(id, data) {
    return { id, ...mapFields(omitFields(data, ['serverUpdatedAt']), decodeValue) };
}
