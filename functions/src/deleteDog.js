import { idSchema } from '../shared/schemas/fields.js';
import { defineCallable } from './support/defineCallable.js';
import { removeDog } from './support/removal.js';

export const deleteDog = defineCallable(
    { requestShape: { dogId: idSchema }, timeoutSeconds: 540 },
    ({ dogId }, { userId }) => removeDog(dogId, userId),
);
