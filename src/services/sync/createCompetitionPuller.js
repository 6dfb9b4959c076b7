import { createSerialQueue } from '../../utils/createSerialQueue.js';
import { isLiveRecord } from '../store/recordTypes.js';

const CONTENT_TYPES = ['entrant', 'run'];

/** Downloads the competitions that the user owns or co-organizes, with their locks, entrants and runs. */
export function createCompetitionPuller({ store, remoteDatabase, pullScope }) {
    const { serverCopy, userId } = store;
    // An older answer about a lock must not be stored after a newer one.
    const enqueue = createSerialQueue();

    async function isStored(id) {
        const records = await Promise.all(
            ['competition', 'competitionLock'].map((type) => serverCopy.readServerRecord({ type, id })),
        );
        return records.some(isLiveRecord);
    }

    async function fetchAndStoreCompetition(id) {
        // Read first: a competition that uploads during the request is missing from the answer, yet not deleted.
        const wasStored = await isStored(id);
        const competition = await remoteDatabase.fetchRecord({ type: 'competition', id });
        let lock = null;
        if (isLiveRecord(competition)) {
            lock = await remoteDatabase.fetchRecord({ type: 'competitionLock', id });
            await serverCopy.applyServerRecords('competitionLock', null, lock ? [lock] : []);
        } else if (wasStored) {
            await serverCopy.purgeRecord('competition', id);
        }
        await serverCopy.applyServerRecords('competition', null, competition ? [competition] : []);
        return { type: 'competition', root: competition, lock };
    }

    const refreshCompetition = (id) => enqueue(() => fetchAndStoreCompetition(id));

    async function pullContent({ id, updatedAt }) {
        try {
            await Promise.all(
                CONTENT_TYPES.map((type) => pullScope({ type, parentId: id, parentUpdatedAt: updatedAt })),
            );
        } catch (error) {
            if (error.reason !== 'forbidden') {
                throw error;
            }
            await refreshCompetition(id);
        }
    }

    /** A finished competition is pulled again only if it changes or is opened, so past events cost no requests. */
    async function needsContent({ id, status, updatedAt }) {
        if (status !== 'done') {
            return true;
        }
        const cursors = await Promise.all(CONTENT_TYPES.map((type) => serverCopy.readCursor(type, id)));
        return cursors.some((cursor) => !cursor?.isSettled || cursor.parentUpdatedAt !== updatedAt);
    }

    /** No query lists the competitions of other owners, so each is read through its lock. */
    async function refreshMemberCompetitions() {
        const locks = await serverCopy.listServerRecords('competitionLock');
        // A deleted competition's lock is removed outright, which only the count reveals.
        const isLockRemoved =
            locks.length > 0 && (await remoteDatabase.fetchCount({ type: 'competitionLock' })) !== locks.length;
        const competitions = await serverCopy.listServerRecords('competition');
        for (const { id } of locks) {
            const competition = competitions.find((candidate) => candidate.id === id);
            if (competition?.ownerId !== userId && (isLockRemoved || competition?.status !== 'done')) {
                await refreshCompetition(id);
            }
        }
    }

    return {
        /** Reads the competition and its lock, stores or purges them, and resolves to `{ type, root, lock }`. */
        refreshCompetition,

        async pullCompetition(id) {
            const { root } = await refreshCompetition(id);
            if (isLiveRecord(root)) {
                await pullContent(root);
            }
        },

        async pullCompetitions() {
            await enqueue(() => pullScope({ type: 'competitionLock' }));
            await pullScope({ type: 'competition' });
            await refreshMemberCompetitions();
            for (const competition of await serverCopy.listServerRecords('competition')) {
                if (await needsContent(competition)) {
                    await pullContent(competition);
                }
            }
        },
    };
}
