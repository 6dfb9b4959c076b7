import { countFinalStandstillSec } from '../../domain/session/summarizeSamples.js';
import { createObservable } from '../../utils/createObservable.js';
import { createBackgroundGuard } from './createBackgroundGuard.js';
import { createCheckpointStore } from './createCheckpointStore.js';
import { createLiveRecording } from './createLiveRecording.js';
import { createResultSaver } from './createResultSaver.js';
import { listRecordingEvents } from './listRecordingEvents.js';
import { assertCanStart, buildHeader, holdsSensor } from './recordingHeader.js';
import { restoreCheckpoints } from './restoreCheckpoints.js';

const HAPTIC_BY_EVENT_TYPE = { firstStep: 'impact', paused: 'impact' };

/** Owns an account's live sessions and timed runs, which go on whether or not a screen shows them. */
export function createRecordingService(dependencies) {
    const { store, sensors, appConfig, clock, createId, haptics, crashReporter } = dependencies;
    const reportError = (error) => crashReporter.reportError(error);
    const state = createObservable({ sessionIds: [], timedRunIds: [], backgroundIssue: null, hasRestoreError: false });
    const checkpoints = createCheckpointStore(dependencies);
    const resultSaver = createResultSaver(dependencies);
    const backgroundGuard = createBackgroundGuard({ ...dependencies, onIssueChange: setBackgroundIssue });
    const recordingsById = new Map();
    const savesById = new Map();
    const eventListeners = new Set();
    let isDisposed = false;

    const listSnapshots = () => [...recordingsById.values()].map(({ observable }) => observable.getSnapshot());
    const isTimedRun = (snapshot) => snapshot.durationLimitSec !== null;

    function setBackgroundIssue(backgroundIssue) {
        if (backgroundIssue !== state.getSnapshot().backgroundIssue) {
            state.updateSnapshot({ backgroundIssue });
        }
    }

    function publishIds() {
        const snapshots = listSnapshots();
        backgroundGuard.update(snapshots);
        state.updateSnapshot({
            sessionIds: snapshots.filter((snapshot) => !isTimedRun(snapshot)).map(({ id }) => id),
            timedRunIds: snapshots.filter(isTimedRun).map(({ id }) => id),
        });
    }

    function emitEvent(event) {
        if (event.type in HAPTIC_BY_EVENT_TYPE) {
            haptics.play(HAPTIC_BY_EVENT_TYPE[event.type]);
        }
        for (const listener of [...eventListeners]) {
            try {
                listener(event);
            } catch (error) {
                reportError(error);
            }
        }
    }

    function handleChange(snapshot, previous) {
        if (isDisposed) {
            return;
        }
        listRecordingEvents(snapshot, previous).forEach((type) => emitEvent({ type, recording: snapshot }));
        if (snapshot.status !== previous.status) {
            backgroundGuard.update(listSnapshots());
            saveIfAtLimit(snapshot);
        }
    }

    function saveIfAtLimit(snapshot) {
        if (snapshot.status === 'saving' && !savesById.has(snapshot.id)) {
            // A session stays listed, so that its card can say why it ended. hasSaveError shows a failure.
            saveRecording(snapshot.id, { staysListed: !isTimedRun(snapshot) }).catch(reportError);
        }
    }

    function addRecording(header, checkpoint) {
        const recording = createLiveRecording({
            header,
            checkpoint,
            sensors,
            clock,
            checkpoints,
            reportError,
            onChange: handleChange,
        });
        recordingsById.set(header.id, recording);
        publishIds();
        recording.open();
        saveIfAtLimit(recording.observable.getSnapshot());
    }

    function startRecording({ id = createId(), ...options }) {
        const sensorId =
            options.sensorId ?? store.preferences.getSnapshot().sensorIdByTreadmillId[options.treadmill.id];
        const header = buildHeader({ ...options, id, sensorId });
        assertCanStart(header, { snapshots: listSnapshots(), ...appConfig.getSnapshot() });
        addRecording(header, null);
        return id;
    }

    function endRecording(id, status, { staysListed = false } = {}) {
        checkpoints.removeCheckpoint(id).catch(reportError);
        recordingsById.get(id)?.close(status);
        if (!staysListed && recordingsById.delete(id)) {
            publishIds();
        }
    }

    async function saveAndEnd(id, recording, options) {
        recording.handleEvent({ type: 'finish' });
        recording.setFlags({ hasSaveError: false });
        try {
            const session = await resultSaver.saveResult(recording, options);
            endRecording(id, 'finished', options);
            return session;
        } catch (error) {
            recording.setFlags({ hasSaveError: true });
            throw error;
        } finally {
            savesById.delete(id);
        }
    }

    /** Concurrent calls share one save. */
    function saveRecording(id, options = {}) {
        const recording = recordingsById.get(id);
        if (recording && !savesById.has(id)) {
            // Deferred, so that the entry exists before closing the recorder reports the 'saving' status.
            savesById.set(
                id,
                Promise.resolve().then(() => saveAndEnd(id, recording, options)),
            );
        }
        return savesById.get(id) ?? Promise.resolve(null);
    }

    /** The user chooses whether to keep an incomplete run, and which dog gets a session whose own is unavailable. */
    function awaitsUserChoice(snapshot) {
        return isTimedRun(snapshot)
            ? snapshot.status === 'sensorLost'
            : snapshot.status !== 'finished' && snapshot.elapsedSec > 0 && !resultSaver.canRecordDog(snapshot.dog.id);
    }

    /** Saves every result, discards what has none, and leaves a result that awaits the user's choice. */
    async function finishAll() {
        for (const snapshot of listSnapshots().filter((candidate) => !awaitsUserChoice(candidate))) {
            const hasResult = isTimedRun(snapshot) ? snapshot.status === 'saving' : snapshot.elapsedSec > 0;
            await (hasResult ? saveRecording(snapshot.id) : endRecording(snapshot.id, 'discarded'));
        }
    }

    async function restoreRecordings() {
        const errors = await restoreCheckpoints({
            checkpoints,
            store,
            isLive: (id) => isDisposed || recordingsById.has(id),
            onRestore: addRecording,
        });
        errors.forEach(reportError);
        state.updateSnapshot({ hasRestoreError: errors.length > 0 });
        backgroundGuard.update(isDisposed ? [] : listSnapshots());
    }

    return {
        subscribe: state.subscribe,
        getSnapshot: state.getSnapshot,
        whenRestored: restoreRecordings(),
        hasLiveRecording: () => listSnapshots().some(({ status }) => status !== 'finished'),
        retryRestore: restoreRecordings,
        retryKeepAlive: backgroundGuard.retry,
        startSession: startRecording,
        startTimedRun: startRecording,
        setTimedRunHandler: resultSaver.setTimedRunHandler,
        getRecording: (id) => recordingsById.get(id)?.observable ?? null,
        findRecordingOnTreadmill: (treadmillId) =>
            listSnapshots().find((snapshot) => holdsSensor(snapshot) && snapshot.treadmill.id === treadmillId) ?? null,
        /** The settled samples, without a copy. The array only grows until the recording closes. */
        getSamples: (id) => recordingsById.get(id)?.getSamples() ?? [],
        pause: (id) => recordingsById.get(id)?.handleEvent({ type: 'pause' }),
        resume: (id) => recordingsById.get(id)?.handleEvent({ type: 'resume' }),

        /** Returns the length of a session if it were finished now, and of the standstill that ends it. */
        previewFinish(id) {
            const samples = recordingsById.get(id)?.copyAllSamples() ?? [];
            return { activeSec: samples.length, finalStandstillSec: countFinalStandstillSec(samples) };
        },
        /** Resolves to the saved session. options: { keepsFinalStandstill = false, dog = the recorded dog }. */
        finish: saveRecording,
        finishAll,
        /** Removes a recording without saving it, or a session that was saved at the limit from the list. */
        discard: async (id) => endRecording(id, 'discarded'),

        subscribeToEvents(listener) {
            eventListeners.add(listener);
            return () => {
                eventListeners.delete(listener);
            };
        },

        /** Stops everything and keeps the checkpoints. Resolves when their writes have ended. */
        dispose() {
            isDisposed = true;
            for (const recording of recordingsById.values()) {
                recording.handleEvent({ type: 'pause' });
                recording.close('interrupted');
            }
            backgroundGuard.dispose();
            return checkpoints.waitForWrites();
        },
    };
}
