import { buildEvent } from '../../domain/competition/buildEvent.js';
import { createReasonError } from '../../utils/createReasonError.js';

export function createEventLoader(store) {
    /** Resolves to the event, or to null when the competition is not on this phone. */
    async function loadEvent(competitionId) {
        const [competitions, locks, entrants, runs] = await Promise.all([
            store.loadRecords('competition'),
            store.loadRecords('competitionLock'),
            store.loadRecords('entrant', competitionId),
            store.loadRecords('run', competitionId),
        ]);
        const competition = competitions.find((record) => record.id === competitionId);
        const lock = locks.find((record) => record.id === competitionId) ?? null;
        const device = { userId: store.userId, deviceId: store.deviceId };
        return competition ? buildEvent({ competition, lock, entrants, runs, device }) : null;
    }

    /** Like `loadEvent`, but rejects with reason 'not-found', or 'locked' when another phone holds the lock. */
    async function loadHeldEvent(competitionId) {
        const event = await loadEvent(competitionId);
        if (!event) {
            throw createReasonError('not-found', `Competition ${competitionId} does not exist`);
        }
        if (!event.isHolder) {
            throw createReasonError('locked', `Device ${store.deviceId} does not hold the lock of ${competitionId}`);
        }
        return event;
    }

    return { loadEvent, loadHeldEvent };
}
