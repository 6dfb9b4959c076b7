import { buildStoredRecord } from '../../support/buildStoredRecord.js';
import { createUniqueEmail } from '../../support/emulators.js';
import { claimDog, createCaller, getOutcome, inviteToDog, passLock } from './accounts.js';
import { seedCompetition, seedDocuments, seedDog } from './serverData.js';

/**
 * Creates `user` with a document of every kind, and a `friend`. The user has an own dog and competition, both shared
 * with the friend, and has recorded on the friend's dog and competition.
 */
export async function seedFullAccount() {
    const [user, friend] = await Promise.all([createCaller(), createCaller()]);
    const ownDogId = await seedDog(user, { members: [[friend, { role: 'trainer' }]] });
    const friendDogId = await seedDog(friend, { members: [[user, { role: 'coowner' }]], author: user });
    const ownCompetitionId = await seedCompetition(user);
    const friendCompetitionId = await seedCompetition(friend);
    await seedDocuments({
        [`users/${user.userId}`]: buildStoredRecord('user', user),
        [`users/${user.userId}/treadmills/first`]: buildStoredRecord('treadmill', user),
        [`users/${user.userId}/workouts/first`]: buildStoredRecord('workout', user),
        [`competitions/${friendCompetitionId}/runs/second`]: buildStoredRecord('run', {
            ...user,
            competitionId: friendCompetitionId,
        }),
    });

    await inviteToDog(user, ownDogId, createUniqueEmail());
    await inviteToDog(friend, await seedDog(friend), user.email);
    await user.call('createHandover', { dogId: ownDogId });
    await getOutcome(claimDog(user, 'WRONG2'));
    await passLock(ownCompetitionId, user, friend);
    await passLock(friendCompetitionId, friend, { ...user, deviceId: 'first-phone' });
    await passLock(friendCompetitionId, user, user);
    await user.call('createContinueCode', { competitionId: friendCompetitionId });

    return { user, friend, ownDogId, friendDogId, ownCompetitionId, friendCompetitionId };
}
