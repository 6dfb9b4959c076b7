import { getTreadmillFields } from '../../src/domain/competition/eventTreadmill.js';
import { createEventLoader } from '../../src/services/competitions/createEventLoader.js';
import { addTreadmill } from './fixtures.js';

// Long enough for a coasting belt to count as still, and for the packet after a cut-off to arrive.
const MARGIN_MILLIS = 5000;

/** Adds a paired treadmill and a draft competition of 60 s runs. `entries` are names, or entrant fields. */
export async function addCompetition(context, { entries = ['Juno', 'Bruno', 'Pip'], ...fields } = {}) {
    const { competitions } = context;
    const { treadmill, sensor } = await addTreadmill(context);
    const { id: competitionId } = await competitions.createCompetition({
        name: 'Winter Mill Sprint',
        date: '2027-01-09',
        runSec: 60,
        metric: 'distance',
        ...getTreadmillFields(treadmill),
        ...fields,
    });
    await competitions.addEntrants(
        competitionId,
        entries.map((entry) => (typeof entry === 'string' ? { name: entry } : entry)),
    );
    return { competitionId, treadmill, sensor };
}

export function loadEvent({ store, competitionId }) {
    return createEventLoader(store).loadEvent(competitionId);
}

export async function listRankedNames(context) {
    return (await loadEvent(context)).ranking.ranked.map((standing) => standing.entrant.displayName);
}

export async function listQueuedNames(context) {
    return (await loadEvent(context)).queue.map((entrant) => entrant.displayName);
}

/** Starts the next entrant's run on a still belt, and lets the dog set off at `speedMs`. Resolves to the recording's id. */
export async function startNextRun(context, speedMs = 5) {
    const { competitions, competitionId, sensor, adapters } = context;
    const { queue } = await loadEvent(context);
    sensor.setSpeed(0);
    const recordingId = await competitions.startRun(competitionId, queue[0].id);
    await adapters.clock.advanceAsync(MARGIN_MILLIS);
    sensor.setSpeed(speedMs);
    return recordingId;
}

/** Runs the next entrant at `speedMs` until its result is saved. */
export async function completeNextRun(context, speedMs) {
    await startNextRun(context, speedMs);
    const { competition } = await loadEvent(context);
    await context.adapters.clock.advanceAsync(competition.runSec * 1000 + MARGIN_MILLIS);
}
