import { getDogRole, hasPermission } from '../../../functions/shared/roles.js';
import { buildSession } from '../../domain/session/buildSession.js';
import { countFinalStandstillSec, summarizeSamples } from '../../domain/session/summarizeSamples.js';
import { createReasonError } from '../../utils/createReasonError.js';
import { pickDogFields } from './recordingHeader.js';

/** Saves a closed recording: a session to the store, a timed run through the registered handler. */
export function createResultSaver({ userId, store, clock, getUserEmail }) {
    let setTimedRunHandler;
    // A run restored at launch can be ready before the handler is registered.
    const timedRunHandler = new Promise((resolve) => {
        setTimedRunHandler = resolve;
    });

    function canRecordDog(dogId) {
        const dog = store
            .getCollection('dog')
            .getSnapshot()
            .records.find(({ id }) => id === dogId);
        const share = store
            .getCollection('share')
            .getSnapshot()
            .records.find((record) => record.dogId === dogId);
        return hasPermission(getDogRole(dog, share, userId, clock.now()), 'record');
    }

    async function saveSession(recording, { keepsFinalStandstill = false, dog }) {
        const snapshot = recording.observable.getSnapshot();
        const sessionDog = dog ? pickDogFields(dog) : snapshot.dog;
        if (!canRecordDog(sessionDog.id)) {
            throw createReasonError('dogUnavailable', `User ${userId} may not record dog ${sessionDog.id}`);
        }
        const allSamples = recording.copyAllSamples();
        const droppedSec = keepsFinalStandstill ? 0 : countFinalStandstillSec(allSamples);
        const samples = allSamples.subarray(0, allSamples.length - droppedSec);
        const endedAt = Math.max(
            snapshot.startedAt + samples.length * 1000,
            recording.getStoppedAt() - droppedSec * 1000,
        );
        const session = buildSession(
            { ...snapshot, dog: sessionDog, endedAt, recordedByEmail: getUserEmail() },
            samples,
        );
        await store.saveSession(session, samples);
        return session;
    }

    async function saveTimedRun(recording) {
        const snapshot = recording.observable.getSnapshot();
        const { id, context, dog, treadmill, startedAt } = snapshot;
        const samples = recording.copyAllSamples();
        const endedAt = startedAt + samples.length * 1000;
        const session = dog && {
            ...buildSession({ ...snapshot, endedAt, recordedByEmail: getUserEmail() }, samples),
            competitionRunId: id,
        };
        const summary = summarizeSamples(samples, snapshot.zones);
        const isPartial = recording.isPartial();
        const handleTimedRun = await timedRunHandler;
        await handleTimedRun({ id, context, dog, treadmill, startedAt, endedAt, samples, summary, isPartial, session });
        return session;
    }

    return {
        setTimedRunHandler,
        canRecordDog,
        saveResult: (recording, options) =>
            recording.observable.getSnapshot().durationLimitSec === null
                ? saveSession(recording, options)
                : saveTimedRun(recording),
    };
}
