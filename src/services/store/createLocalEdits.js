import { encodeSamples } from '../../domain/session/sampleCodec.js';
import { createReasonError } from '../../utils/createReasonError.js';
import { isLiveRecord, RECORD_TYPES } from './recordTypes.js';

const getSessionReference = (session) => ({ type: 'session', id: session.id, parentId: session.dogId });

function createDeletedError({ type, id }) {
    return createReasonError('not-found', `Cannot change ${type} ${id}: it has been deleted`);
}

/** Turns the user's changes into outbox items. The outbox is their only storage until the server confirms them. */
export function createLocalEdits({ collections, sessionQueries, outbox, writeFactory }) {
    async function appendWrites(writes) {
        const writeGroups = writes.filter(Boolean).map((write) => [write]);
        if (writeGroups.length > 0) {
            await outbox.appendItems(writeGroups);
        }
    }

    function buildSaveWrite(reference, values) {
        const record = collections.findRecord(reference);
        if (!record || RECORD_TYPES[reference.type].isReplacedWhole) {
            return writeFactory.buildCreateWrite(reference, values, record);
        }
        if (record.deletedAt) {
            throw createDeletedError(reference);
        }
        return writeFactory.buildEditWrite(reference, values, record);
    }

    function buildSessionCreateWrite(session, samples) {
        const values = { ...session, samples: encodeSamples(samples) };
        return writeFactory.buildCreateWrite(getSessionReference(session), values);
    }

    async function getLiveSession(session) {
        const storedSession = await sessionQueries.findSession(session);
        if (!isLiveRecord(storedSession)) {
            throw createDeletedError(getSessionReference(session));
        }
        return storedSession;
    }

    /** Creates or edits all of `records`, or none. Each has an `id` and the fields to set. */
    async function saveRecords(type, parentId, records) {
        await collections.loadCollection(type, parentId);
        await appendWrites(records.map((values) => buildSaveWrite({ type, id: values.id, parentId }, values)));
        return records.map(({ id }) => collections.findRecord({ type, id, parentId }));
    }

    return {
        saveRecords: (type, parentId, records) => saveRecords(type, parentId ?? null, records),

        async saveRecord(type, { id, parentId = null }, changes) {
            const [record] = await saveRecords(type, parentId, [{ ...changes, id }]);
            return record;
        },

        async deleteRecord(type, { id, parentId = null }) {
            await collections.loadCollection(type, parentId);
            const reference = { type, id, parentId };
            const record = collections.findRecord(reference);
            if (isLiveRecord(record)) {
                await appendWrites([writeFactory.buildDeleteWrite(reference, record)]);
            }
        },

        /** Does nothing if the session, or its tombstone, exists already. */
        async saveSession(session, samples) {
            const write = buildSessionCreateWrite(session, samples);
            if (!(await sessionQueries.findSession(session))) {
                await appendWrites([write]);
            }
        },

        async updateSessionNotes(session, notes) {
            const changes = { notes: notes?.trim() || null };
            const storedSession = await getLiveSession(session);
            await appendWrites([writeFactory.buildEditWrite(getSessionReference(session), changes, storedSession)]);
        },

        async deleteSession(session) {
            const storedSession = await sessionQueries.findSession(session);
            if (isLiveRecord(storedSession)) {
                await appendWrites([writeFactory.buildDeleteWrite(getSessionReference(session), storedSession)]);
            }
        },

        /** One item holds both writes, so the tombstone never exists without the new session. */
        async replaceSession(oldSession, newSession, samples) {
            const storedSession = await getLiveSession(oldSession);
            await outbox.appendItems([
                [
                    buildSessionCreateWrite({ ...newSession, correctedFromId: oldSession.id }, samples),
                    writeFactory.buildDeleteWrite(getSessionReference(oldSession), storedSession),
                ],
            ]);
        },
    };
}
