import { createTombstone } from '../../../functions/shared/records.js';
import { getRootReference, RECORD_TYPES } from '../store/recordTypes.js';

const DELETE_CALLS = {
    dog: ({ id }) => ['deleteDog', { dogId: id }],
    competition: ({ id }) => ['deleteCompetition', { competitionId: id }],
};

const UPDATE_CALLS = {
    dog: ({ id }, changes) => ['updateDog', { dogId: id, changes }],
    photo: ({ parentId }, photo) => ['updateDog', { dogId: parentId, photo }],
    weightEntry: ({ id, parentId }, changes) => ['updateWeightEntry', { dogId: parentId, weightEntryId: id, changes }],
    dogWorkout: ({ id, parentId }, changes) => ['updateDogWorkout', { dogId: parentId, workoutId: id, changes }],
    session: ({ id, parentId }, changes) => ['updateSession', { dogId: parentId, sessionId: id, changes }],
    competition: ({ id }, changes) => ['updateCompetition', { competitionId: id, changes }],
    entrant: ({ id, parentId }, changes) => ['saveEntrant', { competitionId: parentId, entrantId: id, changes }],
    run: ({ id, parentId }, changes) => ['voidRun', { competitionId: parentId, runId: id, changes }],
};

const isServerDeletion = (write) => write.operation === 'delete' && write.type in DELETE_CALLS;

/** Sends an outbox item: straight to Firestore if the user owns its document, and otherwise to a callable. */
export function createItemSender({ store, remoteDatabase, callFunction }) {
    const { userId, deviceId } = store;
    const getDeviceFields = (write) => (RECORD_TYPES[write.type].hasDeviceId ? { deviceId } : {});

    function buildDocumentEntry(write) {
        const { operation, type, subject, fields, updatedAt } = write;
        const content =
            operation === 'delete'
                ? createTombstone(type, subject, updatedAt)
                : { ...fields, updatedAt, ...(operation === 'create' && { deletedAt: null }) };
        // A whole document from a stale copy would erase what others have changed, so an edit is merged.
        return { reference: write, fields: { ...content, ...getDeviceFields(write) }, isMerged: operation === 'edit' };
    }

    function buildCall(write) {
        const { operation, type, fields, updatedAt } = write;
        if (isServerDeletion(write)) {
            return DELETE_CALLS[type](write);
        }
        const changes = { ...(operation === 'delete' ? { deletedAt: updatedAt } : fields), ...getDeviceFields(write) };
        const [name, data] = UPDATE_CALLS[type](write, changes);
        return [name, { ...data, updatedAt }];
    }

    return {
        /** Decided at send time, because a handover can change a dog's owner while the item waits. */
        async isSentDirectly({ writes: [write] }) {
            const { ownerField, parentType } = RECORD_TYPES[write.type];
            const rootReference = getRootReference(write);
            if (!rootReference || (ownerField && write.operation === 'create')) {
                return true;
            }
            if (parentType && ownerField) {
                return write.subject[ownerField] === userId;
            }
            const root = await store.serverCopy.readServerRecord(rootReference);
            return root?.ownerId === userId && !isServerDeletion(write);
        },

        sendItem({ writes }, isDirect) {
            return isDirect
                ? remoteDatabase.writeDocuments(writes.map(buildDocumentEntry))
                : callFunction(...buildCall(writes[0]));
        },
    };
}
