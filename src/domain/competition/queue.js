import { groupRunsByEntrant } from './runs.js';

// The functions named plan* return the entrant writes for an action, as a list of `{ id, ...changedFields }`.

function sortByQueuePos(entrants) {
    return [...entrants].sort(
        (first, second) => first.queuePos - second.queuePos || first.entryNumber - second.entryNumber,
    );
}

function createRunCounter(runs) {
    const runsByEntrantId = groupRunsByEntrant(runs);
    return (entrantId) => runsByEntrantId.get(entrantId)?.length ?? 0;
}

/**
 * Returns the entrants that still have to run, in running order. The queue derives from run counts, so saving a run
 * advances it with no second write, and no timestamps from different phones are compared.
 */
export function getQueue({ entrants, runs }) {
    const countRuns = createRunCounter(runs);
    return sortByQueuePos(
        entrants.filter((entrant) => !entrant.isWithdrawn && countRuns(entrant.id) < entrant.plannedRunCount),
    );
}

/** Returns the entrants that have run or are withdrawn, in running order. */
export function listUnqueuedEntrants({ entrants, queue }) {
    const queuedEntrants = new Set(queue);
    return sortByQueuePos(entrants.filter((entrant) => !queuedEntrants.has(entrant)));
}

function getEdgeQueuePos(entrants, edge) {
    const positions = entrants.map((entrant) => entrant.queuePos);
    return edge === 'front' ? Math.min(...positions) - 1 : Math.max(...positions) + 1;
}

/** Puts an entrant at the 'front' or the 'back' of the queue. This is a skip, a re-run or a return from withdrawal. */
export function planEnqueue({ entrants, runs }, entrantId, edge) {
    return [
        {
            id: entrantId,
            queuePos: getEdgeQueuePos(entrants, edge),
            plannedRunCount: createRunCounter(runs)(entrantId) + 1,
            isWithdrawn: false,
        },
    ];
}

/** Queues every entrant that is not withdrawn for one more run, in the current order. */
export function planNextRound({ entrants, runs }) {
    const countRuns = createRunCounter(runs);
    return entrants
        .filter((entrant) => !entrant.isWithdrawn)
        .map((entrant) => ({ id: entrant.id, plannedRunCount: countRuns(entrant.id) + 1 }));
}

/** Moves an entrant of `queue` to `toIndex`. It takes one write, unless no float is left between its new neighbours. */
export function planMove(queue, entrantId, toIndex) {
    const movedEntrant = queue.find((entrant) => entrant.id === entrantId);
    if (!movedEntrant || !queue[toIndex] || queue[toIndex] === movedEntrant) {
        return [];
    }
    const otherEntrants = queue.filter((entrant) => entrant !== movedEntrant);
    const lowerPos = otherEntrants[toIndex - 1]?.queuePos ?? otherEntrants[0].queuePos - 2;
    const upperPos = otherEntrants[toIndex]?.queuePos ?? lowerPos + 2;
    const queuePos = (lowerPos + upperPos) / 2;
    if (lowerPos < queuePos && queuePos < upperPos) {
        return [{ id: movedEntrant.id, queuePos }];
    }
    return [...otherEntrants.slice(0, toIndex), movedEntrant, ...otherEntrants.slice(toIndex)].map(
        (entrant, index) => ({ id: entrant.id, queuePos: index + 1 }),
    );
}
