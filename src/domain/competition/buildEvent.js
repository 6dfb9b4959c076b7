import { addDisplayNames } from './entrants.js';
import { getLockState, isRunWithheld } from './lockState.js';
import { getQueue } from './queue.js';
import { rankEntrants } from './ranking.js';

/**
 * Combines the records of one competition into an event: what one `device` (`{ userId, deviceId }`) shows and acts on.
 * Withheld runs are left out, so a read-only phone ranks the same runs as the holder.
 */
export function buildEvent({ competition, lock, entrants, runs, device }) {
    const lockState = getLockState(competition, lock, device);
    const entrantIds = new Set(entrants.map((entrant) => entrant.id));
    // A run can be downloaded before its entrant.
    const knownRuns = runs.filter((run) => entrantIds.has(run.entrantId));
    const records = {
        entrants: addDisplayNames(entrants),
        runs: knownRuns.filter((run) => !isRunWithheld(run, lockState.lostAt)),
    };
    return {
        competition,
        ...records,
        ...lockState,
        isOwner: competition.ownerId === device.userId,
        isEditable: lockState.isHolder && competition.status !== 'done',
        // After a takeover, the former holder may have runs that have not uploaded yet.
        isFormatFixed: competition.status !== 'draft' || Object.keys(lock?.lockHistory ?? {}).length > 0,
        withheldRunCount: knownRuns.length - records.runs.length,
        queue: getQueue(records),
        ranking: rankEntrants({ ...records, metric: competition.metric }),
    };
}
