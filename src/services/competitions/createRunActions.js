import { getDogRole, getShareId, hasPermission } from '../../../functions/shared/roles.js';
import { getEventTreadmill } from '../../domain/competition/eventTreadmill.js';
import { encodeSamples } from '../../domain/session/sampleCodec.js';
import { summarizeSamples } from '../../domain/session/summarizeSamples.js';
import { createReasonError } from '../../utils/createReasonError.js';

// The recorder pads a partial run to runSec. Without the padding, activeSec tells the results how much was measured.
function removeUnmeasuredSamples(samples) {
    return samples.slice(0, samples.findLastIndex((sample) => sample > 0) + 1);
}

export function createRunActions({ store, recording, clock, loadEvent, loadHeldEvent }) {
    /** Resolves to the dog when this user may record it, else to null: the run then has no session. */
    async function findRecordableDog(dogId) {
        const [dogs, shares] = await Promise.all([store.loadRecords('dog'), store.loadRecords('share')]);
        const dog = dogs.find((record) => record.id === dogId);
        const share = shares.find((record) => record.id === getShareId(dogId, store.userId));
        return dog && hasPermission(getDogRole(dog, share, store.userId, clock.now()), 'record') ? dog : null;
    }

    /** Returns the id of the competition's unsaved recording (live or interrupted), or null. */
    function findRecordingId(competitionId) {
        const isOfCompetition = (id) =>
            recording.getRecording(id).getSnapshot().context.competitionId === competitionId;
        return recording.getSnapshot().timedRunIds.find(isOfCompetition) ?? null;
    }

    /** Starts a timed run, in place of an interrupted or incomplete one. Resolves to the recording's id. */
    async function startRun(competitionId, entrantId) {
        const { competition, entrants, isEditable } = await loadHeldEvent(competitionId);
        if (!isEditable) {
            throw createReasonError('forbidden', `Competition ${competitionId} is finished`);
        }
        const entrant = entrants.find((record) => record.id === entrantId);
        const status = recording.getRecording(findRecordingId(competitionId))?.getSnapshot().status;
        if (status === 'interrupted' || status === 'sensorLost') {
            await discardRun(competitionId);
        }
        return recording.startTimedRun({
            name: entrant.displayName,
            dog: await findRecordableDog(entrant.dogId),
            treadmill: getEventTreadmill(competition, await store.loadRecords('treadmill')),
            durationLimitSec: competition.runSec,
            context: { competitionId, entrantId },
            route: { name: 'CompetitionRun', params: { competitionId } },
        });
    }

    async function discardRun(competitionId) {
        const recordingId = findRecordingId(competitionId);
        if (recordingId) {
            await recording.discard(recordingId);
        }
    }

    // The recording service calls this again after a kill, so every write in it is idempotent.
    async function saveTimedRun({ id, context, treadmill, startedAt, samples, summary, isPartial, session }) {
        const { competitionId, entrantId } = context;
        const { rollerDiameterMm } = treadmill;
        const runSamples = isPartial ? removeUnmeasuredSamples(samples) : samples;
        const event = await loadEvent(competitionId);
        if (event?.isHolder && event.competition.status === 'draft') {
            await store.saveRecord('competition', { id: competitionId }, { status: 'running', rollerDiameterMm });
        }
        // A run that ends after a takeover is still saved: it uploads if this phone takes the lock again.
        if (event) {
            await store.saveRecord(
                'run',
                { id, parentId: competitionId },
                {
                    entrantId,
                    sessionId: session?.id ?? null,
                    at: startedAt,
                    distanceM: summary.distanceM,
                    topMs: summary.topMs,
                    activeSec: runSamples.length,
                    rollerDiameterMm,
                    samples: encodeSamples(runSamples),
                },
            );
        }
        if (session) {
            // Padding would add a stop to the dog's history, and lower its average speed.
            const endedAt = startedAt + runSamples.length * 1000;
            await store.saveSession({ ...session, ...summarizeSamples(runSamples, session), endedAt }, runSamples);
        }
    }

    /** A null `voidReason` restores the run. */
    async function setVoidReason(competitionId, id, voidReason) {
        await loadHeldEvent(competitionId);
        await store.saveRecord('run', { id, parentId: competitionId }, { voidReason });
    }

    recording.setTimedRunHandler(saveTimedRun);
    return { findRecordingId, startRun, discardRun, setVoidReason };
}
