import { initializeApp } from 'firebase-admin/app';
import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';

import { BYTES_FIELDS, INSTANT_FIELDS } from '../../shared/records.js';

// Production caps a commit at 10 MiB, counting deleted documents and their index entries; a session can take 60 KB.
const BATCH_SIZE = 100;

export const database = getFirestore(initializeApp());

function mapValues(object, mapValue) {
    return Object.fromEntries(Object.entries(object).map(([field, value]) => [field, mapValue(value, field)]));
}

function encodeValue(value, field) {
    if (value === null) {
        return null;
    }
    if (INSTANT_FIELDS.includes(field)) {
        return Timestamp.fromMillis(value);
    }
    if (field === 'lockHistory') {
        return mapValues(value, (lostAt) => Timestamp.fromMillis(lostAt));
    }
    return BYTES_FIELDS.includes(field) ? Buffer.from(value, 'base64') : value;
}

function decodeValue(value, field) {
    if (value instanceof Timestamp) {
        return value.toMillis();
    }
    if (field === 'lockHistory') {
        return mapValues(value, decodeValue);
    }
    return Buffer.isBuffer(value) ? value.toString('base64') : value;
}

/** Converts record fields to Firestore data. Phones download by `serverUpdatedAt`, so every write sets it. */
export function toDocument(fields) {
    return { ...mapValues(fields, encodeValue), serverUpdatedAt: FieldValue.serverTimestamp() };
}

/** Returns the snapshot's fields as plain JSON, without `serverUpdatedAt`, or null for a missing document. */
export function toRecord(snapshot) {
    if (!snapshot.exists) {
        return null;
    }
    const { serverUpdatedAt, ...fields } = snapshot.data();
    return mapValues(fields, decodeValue);
}

export async function readRecord(transaction, reference) {
    return toRecord(await transaction.get(reference));
}

export function queryByField(collectionName, field, value) {
    return database.collection(collectionName).where(field, '==', value);
}

// `addWrite` must remove the document from the results of `query`, or the loop does not end.
async function writeInBatches(query, addWrite) {
    let snapshots;
    do {
        snapshots = (await query.select().limit(BATCH_SIZE).get()).docs;
        if (snapshots.length === 0) {
            return;
        }
        const batch = database.batch();
        snapshots.forEach(({ ref }) => addWrite(batch, ref));
        await batch.commit();
    } while (snapshots.length === BATCH_SIZE);
}

export function deleteDocuments(query) {
    return writeInBatches(query, (batch, reference) => batch.delete(reference));
}

/** Sets `fields` to null on every result of `query`, which must filter on one of them. */
export function clearFields(query, fields) {
    const changes = toDocument(Object.fromEntries(fields.map((field) => [field, null])));
    return writeInBatches(query, (batch, reference) => batch.update(reference, changes));
}
