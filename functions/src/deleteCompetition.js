import { idSchema } from '../shared/schemas/fields.js';
import { defineCallable } from './support/defineCallable.js';
import { removeCompetition } from './support/removal.js';

export const deleteCompetition = defineCallable(
    { requestShape: { competitionId: idSchema }, timeoutSeconds: 540 },
    ({ competitionId }, { userId }) => removeCompetition(competitionId, userId),
);
