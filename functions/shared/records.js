import { object } from 'yup';

import { treadmillSchema, userSchema } from './schemas/account.js';
import { competitionSchema, entrantSchema, runSchema } from './schemas/competition.js';
import { dogSchema, photoSchema, weightEntrySchema } from './schemas/dog.js';
import { idSchema, instantSchema } from './schemas/fields.js';
import { sessionSchema } from './schemas/session.js';
import { dogWorkoutSchema, workoutSchema } from './schemas/workout.js';

// A record holds instants as epoch milliseconds and bytes as base64; Firestore holds Timestamps and Bytes.
// Each name has the same meaning in every record type.
export const INSTANT_FIELDS = [
    'at',
    'continueCodeExpiresAt',
    'createdAt',
    'deletedAt',
    'endedAt',
    'expiresAt',
    'hideBeforeAt',
    'purgeAt',
    'resetsAt',
    'serverUpdatedAt',
    'startedAt',
    'takenAt',
    'updatedAt',
];
export const BYTES_FIELDS = ['jpeg', 'samples'];

const metadataShape = {
    id: idSchema.optional(),
    updatedAt: instantSchema.optional(),
    deletedAt: instantSchema.notRequired(),
};

function defineRecordType(contentSchema, { fixedFields = [], editableFields, tombstoneFields = fixedFields } = {}) {
    return {
        schema: contentSchema.shape(metadataShape).exact(),
        editableFields:
            editableFields ?? Object.keys(contentSchema.fields).filter((field) => !fixedFields.includes(field)),
        tombstoneFields,
    };
}

const RECORD_TYPES = {
    user: defineRecordType(userSchema),
    treadmill: defineRecordType(treadmillSchema, { fixedFields: ['userId'] }),
    workout: defineRecordType(workoutSchema),
    dog: defineRecordType(dogSchema, { fixedFields: ['ownerId'] }),
    photo: defineRecordType(photoSchema),
    weightEntry: defineRecordType(weightEntrySchema, { fixedFields: ['dogId', 'createdBy'] }),
    dogWorkout: defineRecordType(dogWorkoutSchema, { fixedFields: ['dogId', 'createdBy'] }),
    // A member with hideBeforeAt queries by startedAt, so a tombstone without it would never reach that member.
    session: defineRecordType(sessionSchema, {
        editableFields: ['notes'],
        tombstoneFields: ['dogId', 'recordedBy', 'startedAt'],
    }),
    competition: defineRecordType(competitionSchema, { fixedFields: ['ownerId'] }),
    entrant: defineRecordType(entrantSchema, {
        fixedFields: ['competitionId'],
        tombstoneFields: ['competitionId', 'deviceId'],
    }),
    run: defineRecordType(runSchema, { editableFields: ['voidReason', 'deviceId'] }),
};

/** Returns `record` with a default for each absent optional field. Throws a yup ValidationError. */
export function validateRecord(type, record) {
    const { schema } = RECORD_TYPES[type];
    const completeRecord = { ...record };
    for (const [field, fieldSchema] of Object.entries(schema.fields)) {
        const defaultValue = completeRecord[field] === undefined ? fieldSchema.getDefault() : undefined;
        if (defaultValue !== undefined) {
            completeRecord[field] = defaultValue;
        }
    }
    return schema.validateSync(completeRecord, { strict: true });
}

/** Returns `changes` if it holds only valid values of editable fields. Throws a yup ValidationError. */
export function validateChanges(type, changes) {
    const { schema, editableFields } = RECORD_TYPES[type];
    const changedFields = editableFields.filter((field) => field in changes);
    const shape = Object.fromEntries(changedFields.map((field) => [field, schema.fields[field].defined()]));
    return object(shape).exact().validateSync(changes, { strict: true });
}

/** Returns the fields that remain of a deleted record, without `id`. */
export function createTombstone(type, record, deletedAt) {
    const keptEntries = RECORD_TYPES[type].tombstoneFields.map((field) => [field, record[field]]);
    return { ...Object.fromEntries(keptEntries), updatedAt: deletedAt, deletedAt };
}
