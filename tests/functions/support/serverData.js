import '../../support/adminEnvironment.js';

import { randomUUID } from 'node:crypto';

import { database, toDocument, toRecord } from '../../../functions/src/support/database.js';
import { buildShare, buildStoredRecord } from '../../support/buildStoredRecord.js';

export { database };

export async function readDocument(path) {
    return toRecord(await database.doc(path).get());
}

export async function listDocuments(query) {
    return (await query.get()).docs.map(toRecord);
}

export function seedDocuments(recordsByPath) {
    const batch = database.batch();
    Object.entries(recordsByPath).forEach(([path, fields]) =>
        batch.set(database.doc(path), toDocument(fields), { merge: true }),
    );
    return batch.commit();
}

/**
 * Seeds a dog with a photo, and a session, weight entry and workout that `author` created, each with the id 'first'.
 * `members` is a list of `[account, shareTerms]`. Resolves the dog's id.
 */
export async function seedDog(owner, { members = [], author = owner, name = 'Juno' } = {}) {
    const dogId = randomUUID();
    const build = (type) => buildStoredRecord(type, { ...author, dogId });
    const shareEntries = members.map(([member, terms]) => [
        `shares/${dogId}_${member.userId}`,
        buildShare({ dogId, owner, member }, terms),
    ]);
    await seedDocuments({
        [`dogs/${dogId}`]: buildStoredRecord('dog', owner, { name }),
        [`dogs/${dogId}/photos/profile`]: build('photo'),
        [`dogs/${dogId}/sessions/first`]: build('session'),
        [`dogs/${dogId}/weightEntries/first`]: build('weightEntry'),
        [`dogs/${dogId}/workouts/first`]: build('dogWorkout'),
        ...Object.fromEntries(shareEntries),
    });
    return dogId;
}

/** Seeds a competition with an entrant and a run, each with the id 'first', and no lock. Resolves its id. */
export async function seedCompetition(owner, overrides = {}) {
    const competitionId = randomUUID();
    const context = { ...owner, competitionId };
    await seedDocuments({
        [`competitions/${competitionId}`]: buildStoredRecord('competition', context, overrides),
        [`competitions/${competitionId}/entrants/first`]: buildStoredRecord('entrant', context),
        [`competitions/${competitionId}/runs/first`]: buildStoredRecord('run', context),
    });
    return competitionId;
}
