import { createRecorder } from '../../domain/session/createRecorder.js';
import { appendTail } from '../../domain/session/createSampler.js';
import { getGait } from '../../domain/session/gait.js';
import { createObservable } from '../../utils/createObservable.js';
import { createCheckpointSchedule } from './createCheckpointSchedule.js';
import { createSensorFeed } from './createSensorFeed.js';

const STATUS_BY_OUTCOME = { complete: 'saving', partial: 'sensorLost', interrupted: 'interrupted' };

/**
 * Runs one recording: sensor events in, snapshots and checkpoints out.
 *
 * @param header What is fixed at the Start tap; it is part of every snapshot.
 * @param checkpoint What an earlier process recorded, or null.
 * @param onChange Receives (snapshot, previousSnapshot) after every event.
 */
export function createLiveRecording({ header, checkpoint, sensors, clock, checkpoints, reportError, onChange }) {
    const recorder = createRecorder({
        rollerDiameterMm: header.treadmill.rollerDiameterMm,
        durationLimitSec: header.durationLimitSec,
        restoredSamples: checkpoint?.samples,
    });
    const feed = createSensorFeed({ sensors, clock, sensorId: header.sensorId, getClockSec, onEvent: handleEvent });
    const schedule = createCheckpointSchedule();
    const writeCheckpoint = checkpoints.createWriter(checkpoint?.chunkCount ?? 0);
    const flags = { hasStorageError: false, hasSaveError: false };
    let stoppedAt = checkpoint?.stoppedAt ?? null;
    // A timed run cannot continue in a new process, because it never pauses.
    let outcome = checkpoint && header.durationLimitSec !== null ? (checkpoint.outcome ?? 'interrupted') : null;
    let finalStatus = null;
    const observable = createObservable(buildSnapshot());

    function getClockSec() {
        const { status, elapsedSec } = recorder.getState();
        return status === 'recording' ? elapsedSec : null;
    }

    function buildSnapshot() {
        const state = recorder.getState();
        return {
            ...header,
            ...flags,
            ...feed.getLinkState(),
            status: finalStatus ?? STATUS_BY_OUTCOME[outcome] ?? state.status,
            startedAt: header.startedAt ?? state.startedAt,
            elapsedSec: state.elapsedSec,
            distanceM: state.distanceM,
            topMs: state.topMs,
            speedMs: state.speedMs,
            gait: getGait(state.speedMs ?? 0, header.zones),
            pauseReason: state.pauseReason,
            isSensorLost: state.isSensorLost && outcome === null,
            isArmed: state.isArmed ?? true,
            isCadenceOnly: state.isCadenceOnly,
        };
    }

    function publish() {
        const previous = observable.getSnapshot();
        const snapshot = buildSnapshot();
        if (Object.keys(snapshot).some((key) => snapshot[key] !== previous[key])) {
            observable.setSnapshot(snapshot);
        }
        onChange(snapshot, previous);
    }

    function setFlags(changes) {
        Object.assign(flags, changes);
        publish();
    }

    function sendToRecorder(event) {
        const wasRunning = ['recording', 'closing'].includes(recorder.getState().status);
        recorder.handleEvent({ ...event, atMillis: clock.now(), monotonicMillis: clock.getMonotonicMillis() });
        const state = recorder.getState();
        stoppedAt = state.pausedAt ?? (wasRunning || state.status === 'recording' ? clock.now() : stoppedAt);
        if (state.status === 'finished' && outcome === null) {
            outcome = state.isPartial ? 'partial' : 'complete';
            feed.close();
        }
    }

    function handleEvent(event) {
        if (outcome === null && finalStatus === null) {
            sendToRecorder(event);
            writeCheckpointIfDue();
            publish();
        }
    }

    async function writeCheckpointIfDue() {
        const state = recorder.getState();
        if (!schedule.claimWrite({ ...state, sampleCount: recorder.getSamples().length })) {
            return;
        }
        const hasStorageError = await writeCheckpoint(getCheckpoint).then(() => false, handleWriteError);
        if (hasStorageError !== flags.hasStorageError) {
            setFlags({ hasStorageError });
        }
    }

    function handleWriteError(error) {
        schedule.reset();
        if (!flags.hasStorageError) {
            reportError(error);
        }
        return true;
    }

    function getCheckpoint() {
        const startedAt = header.startedAt ?? recorder.getState().startedAt;
        const [samples, tail] = [recorder.getSamples(), recorder.getTail()];
        return { header: { ...header, startedAt }, samples, tail, stoppedAt, outcome };
    }

    return {
        observable: { subscribe: observable.subscribe, getSnapshot: observable.getSnapshot },
        open: () => outcome === null && feed.open(),
        handleEvent,
        setFlags,
        getSamples: recorder.getSamples,
        /** Returns a copy of all samples as they would be if the recording ended now. */
        copyAllSamples: () => appendTail(recorder.getSamples(), recorder.getTail()),
        getStoppedAt: () => stoppedAt,
        isPartial: () => outcome === 'partial',
        /** Ends the sensor feed and the checkpoints, with a `status` that replaces the recorder's. */
        close(status) {
            finalStatus = status;
            feed.close();
            publish();
        },
    };
}
