import { LIMITS } from '../../../functions/shared/limits.js';
import { createEntrantFields } from '../../domain/competition/entrants.js';
import { planEnqueue, planMove, planNextRound } from '../../domain/competition/queue.js';
import { createReasonError } from '../../utils/createReasonError.js';
import { createSerialQueue } from '../../utils/createSerialQueue.js';

export function createEntrantActions({ store, loadHeldEvent, findRecordingId, createId }) {
    // Each plan reads the positions and numbers that the previous one wrote, so two quick taps must not interleave.
    const enqueueTask = createSerialQueue();

    function applyPlan(competitionId, planWrites) {
        return enqueueTask(async () => {
            const event = await loadHeldEvent(competitionId);
            await store.saveRecords('entrant', competitionId, planWrites(event));
        });
    }

    return {
        /** Appends `entries` (`{ name, className?, dogId? }`) to the queue: all of them, or none. */
        addEntrants: (competitionId, entries) =>
            applyPlan(competitionId, ({ entrants }) => {
                const entrantCount = entrants.length + entries.length;
                if (entrantCount > LIMITS.entrantCount) {
                    throw createReasonError(
                        'full',
                        `${entrantCount} entrants exceed the limit of ${LIMITS.entrantCount}`,
                    );
                }
                return createEntrantFields(entries, entrants).map((fields) => ({ id: createId(), ...fields }));
            }),

        updateEntrant: (competitionId, id, changes) => applyPlan(competitionId, () => [{ id, ...changes }]),

        withdrawEntrant: (competitionId, id) => applyPlan(competitionId, () => [{ id, isWithdrawn: true }]),

        /** Puts the entrant at the 'front' or 'back' of the queue, for one more run if it has already run. */
        enqueueEntrant: (competitionId, id, edge) => applyPlan(competitionId, (event) => planEnqueue(event, id, edge)),

        moveEntrant: (competitionId, id, toIndex) =>
            applyPlan(competitionId, ({ queue }) => planMove(queue, id, toIndex)),

        queueNextRound: (competitionId) => applyPlan(competitionId, planNextRound),

        async deleteEntrant(competitionId, id) {
            const { runs } = await loadHeldEvent(competitionId);
            if (runs.some((run) => run.entrantId === id) || findRecordingId(competitionId)) {
                throw createReasonError('forbidden', `Entrant ${id} can only be withdrawn once a run has started`);
            }
            await store.deleteRecord('entrant', { id, parentId: competitionId });
        },
    };
}
