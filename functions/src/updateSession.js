import { idSchema } from '../shared/schemas/fields.js';
import { defineCallable } from './support/defineCallable.js';
import { changeDogRecord } from './support/dogAccess.js';
import { changeRequestShape } from './support/recordChanges.js';

const requestShape = { dogId: idSchema, sessionId: idSchema, ...changeRequestShape };

export const updateSession = defineCallable({ requestShape }, ({ dogId, sessionId, ...change }, { userId }) =>
    changeDogRecord({ type: 'session', dogId, path: `sessions/${sessionId}`, userId }, change),
);
