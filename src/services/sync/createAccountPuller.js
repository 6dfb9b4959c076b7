export const NO_PROGRESS = { dogCount: 0, completedDogCount: 0, sessionCount: 0 };

/** Returns `pullAccount()`, which pulls every change that the account may read, and updates `status`. */
export function createAccountPuller({ store, remoteDatabase, pullScope, dogs, competitions, status, clock }) {
    const { serverCopy, userId } = store;

    async function pullUser() {
        const user = await remoteDatabase.fetchRecord({ type: 'user', id: userId });
        await serverCopy.applyServerRecords('user', null, user ? [user] : []);
    }

    async function pullContentOfAllDogs(isFirstSync) {
        const dogIds = (await serverCopy.listServerRecords('dog')).map((dog) => dog.id);
        const progress = { ...NO_PROGRESS };
        function addProgress(field, count) {
            progress[field] += count;
            if (isFirstSync) {
                status.updateSnapshot({ firstSync: { ...progress } });
            }
        }

        addProgress('dogCount', dogIds.length);
        for (const dogId of dogIds) {
            await dogs.pullDogContent(dogId, (sessionCount) => addProgress('sessionCount', sessionCount));
            addProgress('completedDogCount', 1);
        }
    }

    return async function pullAccount() {
        const isFirstSync = (await serverCopy.readLastSyncedAt()) === null;
        if (await remoteDatabase.fetchRecord({ type: 'deletedAccount', id: userId })) {
            status.updateSnapshot({ isAccountDeleted: true });
            return;
        }
        await Promise.all([
            pullUser(),
            pullScope({ type: 'treadmill' }),
            pullScope({ type: 'workout' }),
            dogs.pullDogList(),
        ]);
        await pullContentOfAllDogs(isFirstSync);
        await competitions.pullCompetitions();

        const lastSyncedAt = clock.now();
        await serverCopy.writeLastSyncedAt(lastSyncedAt);
        status.updateSnapshot({ lastSyncedAt, firstSync: null });
    };
}
