import { idSchema } from '../shared/schemas/fields.js';
import { defineCallable } from './support/defineCallable.js';
import { changeDogRecord } from './support/dogAccess.js';
import { changeRequestShape } from './support/recordChanges.js';

const requestShape = { dogId: idSchema, weightEntryId: idSchema, ...changeRequestShape };

export const updateWeightEntry = defineCallable({ requestShape }, ({ dogId, weightEntryId, ...change }, { userId }) =>
    changeDogRecord({ type: 'weightEntry', dogId, path: `weightEntries/${weightEntryId}`, userId }, change),
);
