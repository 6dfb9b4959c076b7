import { validateChanges, validateRecord } from '../../../functions/shared/records.js';
import { isDeepEqual } from '../../utils/isDeepEqual.js';
import { filterFields, omitFields, pickFields } from '../../utils/objectFields.js';
import { RECORD_TYPES } from './recordTypes.js';

const METADATA_FIELDS = ['id', 'updatedAt', 'deletedAt', 'syncState'];

// They let the uploader and the sync screen handle a write after its record has been purged from the phone.
const SUBJECT_FIELDS = [
    'userId',
    'ownerId',
    'createdBy',
    'recordedBy',
    'dogId',
    'competitionId',
    'entrantId',
    'startedAt',
    'name',
    'nickname',
];

/**
 * Creates the validated writes that outbox items hold:
 * `{ operation: 'create' | 'edit' | 'delete', type, id, parentId, parentName, updatedAt, subject, fields, previousFields }`.
 * A `reference` is `{ type, id, parentId }`.
 */
export function createWriteFactory({ clock, userId, deviceId, getParentName }) {
    function createWrite(operation, reference, record, previousRecord) {
        return {
            operation,
            ...reference,
            parentName: getParentName(reference),
            updatedAt: Math.max(Math.round(clock.now()), (previousRecord?.updatedAt ?? 0) + 1),
            subject: pickFields(record, SUBJECT_FIELDS),
        };
    }

    function getStampedFields({ type, parentId }) {
        const { ownerField, parentField, hasDeviceId } = RECORD_TYPES[type];
        return {
            ...(ownerField && { [ownerField]: userId }),
            ...(parentField && { [parentField]: parentId }),
            ...(hasDeviceId && { deviceId }),
        };
    }

    const getContent = (values) => filterFields(omitFields(values, METADATA_FIELDS), (_, value) => value !== undefined);

    return {
        buildCreateWrite(reference, values, previousRecord) {
            const { type, id } = reference;
            const record = validateRecord(type, {
                ...(type === 'user' && { createdAt: clock.now() }),
                ...getContent(values),
                ...getStampedFields(reference),
                id,
            });
            return { ...createWrite('create', reference, record, previousRecord), fields: getContent(record) };
        },

        /** Returns null if `values` changes nothing. The uploader adds `deviceId` to an edit, so it is no change. */
        buildEditWrite(reference, values, record) {
            const fields = filterFields(
                getContent(values),
                (name, value) => name !== 'deviceId' && !isDeepEqual(value, record[name]),
            );
            if (Object.keys(fields).length === 0) {
                return null;
            }
            validateChanges(reference.type, fields);
            return {
                ...createWrite('edit', reference, { ...record, ...fields }, record),
                fields,
                previousFields: pickFields(record, Object.keys(fields)),
            };
        },

        buildDeleteWrite: (reference, record) => createWrite('delete', reference, record, record),
    };
}
