import { randomUUID } from 'node:crypto';

import { getCollectionPath } from '../../../src/services/sync/firestoreDocuments.js';
import { buildStoredRecord } from '../../support/buildStoredRecord.js';
import { getActor, seedDocuments } from './rulesEnvironment.js';

const COMPETITION_CHILD_TYPES = ['entrant', 'run'];

/** Seeds a dog and a competition. Resolves `{ owner, path, record }`: a valid new record of `type`, not yet written. */
export async function seedParents(type) {
    const owner = getActor(type === 'user' ? randomUUID() : 'owner');
    const context = { ...owner, dogId: randomUUID(), competitionId: randomUUID() };
    await seedDocuments({
        [`dogs/${context.dogId}`]: buildStoredRecord('dog', context),
        [`competitions/${context.competitionId}`]: buildStoredRecord('competition', context),
    });

    const parentId = COMPETITION_CHILD_TYPES.includes(type) ? context.competitionId : context.dogId;
    const id = { user: owner.userId, photo: 'profile' }[type] ?? randomUUID();
    const path = `${getCollectionPath({ type, parentId }, owner.userId)}/${id}`;
    return { owner, path, record: buildStoredRecord(type, context) };
}
