import { getDogRole, getShareId, isShareActive } from '../../../functions/shared/roles.js';
import { createSerialQueue } from '../../utils/createSerialQueue.js';
import { isLiveRecord } from '../store/recordTypes.js';

/** Downloads the dogs that the user owns or shares, and purges those to which access has ended. */
export function createDogPuller({ store, remoteDatabase, pullScope, clock }) {
    const { serverCopy, userId } = store;
    // An older answer about a share must not be stored after a newer one.
    const enqueue = createSerialQueue();

    /** Returns the sessions that the user may read as a query scope, or null without access to the dog. */
    function getSessionScope(dogId) {
        const share = store.findLoadedRecord('share', getShareId(dogId, userId));
        const role = getDogRole(store.findLoadedRecord('dog', dogId), share, userId, clock.now());
        return role && { type: 'session', parentId: dogId, hideBeforeAt: role === 'owner' ? null : share.hideBeforeAt };
    }

    async function applyHideBeforeAt(dogId) {
        const scope = getSessionScope(dogId);
        await (scope && serverCopy.applyHideBeforeAt(dogId, scope.hideBeforeAt));
    }

    async function storeDog(dogId, dog, share) {
        await serverCopy.applyServerRecords('share', null, share ? [share] : []);
        if (dog?.deletedAt || getDogRole(dog, share, userId, clock.now())) {
            await serverCopy.applyServerRecords('dog', null, [dog]);
            await applyHideBeforeAt(dogId);
        } else if (await serverCopy.readServerRecord({ type: 'dog', id: dogId })) {
            await serverCopy.purgeRecord('dog', dogId);
        }
    }

    async function refreshDog(dogId) {
        const dog = await remoteDatabase.fetchRecord({ type: 'dog', id: dogId });
        const isOwned = dog?.ownerId === userId;
        const share = isOwned
            ? null
            : await remoteDatabase.fetchRecord({ type: 'share', id: getShareId(dogId, userId) });
        await storeDog(dogId, dog, share);
        return { type: 'dog', root: dog, share };
    }

    /** A dog that is missing from both lists may have just been handed over or created, so it is read by itself. */
    async function refreshDogOutsideOwnList(dogId, share) {
        if (isShareActive(share, clock.now())) {
            await storeDog(dogId, await remoteDatabase.fetchRecord({ type: 'dog', id: dogId }), share);
        } else {
            await refreshDog(dogId);
        }
    }

    async function pullDogList() {
        const ownDogs = await remoteDatabase.fetchAll({ type: 'dog' });
        const shares = await remoteDatabase.fetchAll({ type: 'share' });
        await serverCopy.applyServerRecords('share', null, shares);
        await serverCopy.applyServerRecords('dog', null, ownDogs);

        const otherDogIds = new Set([
            ...shares.filter((share) => isShareActive(share, clock.now())).map((share) => share.dogId),
            ...(await serverCopy.listServerRecords('dog')).map((dog) => dog.id),
        ]);
        ownDogs.forEach((dog) => otherDogIds.delete(dog.id));
        const sharesByDogId = new Map(shares.map((share) => [share.dogId, share]));
        await Promise.all([...otherDogIds].map((dogId) => refreshDogOutsideOwnList(dogId, sharesByDogId.get(dogId))));
        await serverCopy.replaceShares(shares);
    }

    async function pullDogContent(dogId, onSessionPage) {
        if (!getSessionScope(dogId) || !isLiveRecord(await serverCopy.readServerRecord({ type: 'dog', id: dogId }))) {
            return;
        }
        try {
            await Promise.all(
                ['photo', 'weightEntry', 'dogWorkout'].map((type) => pullScope({ type, parentId: dogId })),
            );
            await applyHideBeforeAt(dogId);
            const sessionScope = getSessionScope(dogId);
            await (sessionScope && pullScope(sessionScope, onSessionPage));
        } catch (error) {
            if (error.reason !== 'forbidden') {
                throw error;
            }
            await enqueue(() => refreshDog(dogId));
        }
    }

    return {
        getSessionScope,
        pullDogContent,
        pullDogList: () => enqueue(pullDogList),

        /** Reads the dog and the user's share, stores or purges them, and resolves to `{ type, root, share }`. */
        refreshDog: (dogId) => enqueue(() => refreshDog(dogId)),

        /** Downloads the content of dogs that are new to this phone, or whose `hideBeforeAt` has moved. */
        async pullContentOfChangedDogs() {
            for (const { id } of await serverCopy.listServerRecords('dog')) {
                await applyHideBeforeAt(id);
                if (!(await serverCopy.readCursor('session', id))) {
                    await pullDogContent(id);
                }
            }
        },
    };
}
