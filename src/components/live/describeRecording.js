import { secondsInHour } from 'date-fns/constants';

import { GAIT_LABELS } from '../../domain/session/gait.js';
import { AUTO_PAUSE_SEC, MAX_SESSION_SEC } from '../../domain/session/recordingLimits.js';
import { holdsSensor } from '../../services/recording/recordingHeader.js';

const PAUSED_BADGE = { label: 'Paused', icon: 'pause', tone: 'neutral' };
const BADGE_BY_STATUS = {
    settling: { label: 'Belt moving', icon: 'hourglass-outline', tone: 'warning' },
    waiting: { label: 'Ready', icon: 'paw', tone: 'primary' },
    recording: { label: 'Recording', icon: 'ellipse', tone: 'success' },
    closing: { label: 'Time up', icon: 'flag', tone: 'primary' },
    sensorLost: { label: 'Sensor lost', icon: 'warning', tone: 'danger' },
    saving: { label: 'Saving', icon: 'hourglass-outline', tone: 'neutral' },
    finished: { label: 'Saved', icon: 'checkmark', tone: 'success' },
    interrupted: { label: 'Interrupted', icon: 'warning', tone: 'warning' },
};

const isBeforeFirstStep = ({ status }) => status === 'waiting' || status === 'settling';

export const isSavedAtLimit = ({ status, elapsedSec }) => status === 'finished' && elapsedSec >= MAX_SESSION_SEC;

/** Returns the `Badge` props for a recording's state. */
export function describeStatus(recording) {
    const { status, isSensorLost, connectionStatus, hasSaveError } = recording;
    if (hasSaveError) {
        return { label: 'Not saved', icon: 'warning', tone: 'danger' };
    }
    if (isBeforeFirstStep(recording) && connectionStatus === 'connecting') {
        return { label: 'Connecting', icon: 'bluetooth', tone: 'neutral' };
    }
    if (isSensorLost && status !== 'paused' && holdsSensor(recording)) {
        return BADGE_BY_STATUS.sensorLost;
    }
    return BADGE_BY_STATUS[status] ?? PAUSED_BADGE;
}

/** Returns the `Badge` props for what the dog is doing. */
export function describeGait(recording) {
    if (isBeforeFirstStep(recording)) {
        return { label: 'Waiting for first step', tone: 'neutral' };
    }
    if (recording.status !== 'recording') {
        return { label: describeStatus(recording).label, tone: 'neutral' };
    }
    if (recording.speedMs === null) {
        return { label: 'No signal', tone: 'neutral' };
    }
    return { label: GAIT_LABELS[recording.gait] ?? 'Standing', tone: recording.gait ?? 'rest' };
}

/** One badge for a short card: the gait while a speed is measured, else the state. */
export function describeActivity(recording) {
    const isMeasuring = recording.status === 'recording' && recording.speedMs !== null;
    return isMeasuring ? describeGait(recording) : describeStatus(recording);
}

function describeSensorProblem(recording) {
    const { status, connectionStatus, isCadenceOnly, isSensorLost } = recording;
    // BluetoothBanner explains 'unavailable'.
    if (!holdsSensor(recording) || connectionStatus === 'unavailable') {
        return null;
    }
    const problem = { icon: 'bluetooth', tone: 'danger' };
    if (isCadenceOnly) {
        return {
            ...problem,
            title: 'The sensor is in cadence mode',
            message:
                'Switch it to speed mode. On most sensors, take the battery out and put it back; on some, use the maker’s app.',
        };
    }
    if (isBeforeFirstStep(recording) && connectionStatus === 'unreachable') {
        return {
            ...problem,
            title: 'Can’t reach the sensor',
            message: 'Turn the roller to wake it. Some phones hold only three sensors at once. Trotwell keeps trying.',
        };
    }
    if (!isSensorLost || status === 'paused' || (isBeforeFirstStep(recording) && connectionStatus === 'connecting')) {
        return null;
    }
    if (connectionStatus === 'connected') {
        return {
            ...problem,
            tone: 'warning',
            message: 'The sensor is connected but quiet. Some send nothing until the roller turns.',
        };
    }
    return { ...problem, message: 'Reconnecting. The distance catches up when the sensor is back.' };
}

function describeState(recording) {
    if (isSavedAtLimit(recording)) {
        const message = `A session finishes by itself at ${MAX_SESSION_SEC / secondsInHour} hours. This one is saved.`;
        return { icon: 'flag', tone: 'success', title: 'Time limit reached', message };
    }
    if (recording.status !== 'paused') {
        return null;
    }
    if (recording.pauseReason === 'standstill') {
        const message = `The belt stood still for ${AUTO_PAUSE_SEC / 60} minutes. You can leave that out when you finish.`;
        return { icon: 'pause-circle', tone: 'primary', title: 'Paused by itself', message };
    }
    if (recording.pauseReason === 'restored') {
        const message = 'Trotwell was closed during this session. What it had recorded is safe.';
        return { icon: 'shield-checkmark', tone: 'primary', title: 'Session restored', message };
    }
    return null;
}

function describeStorageProblem({ hasSaveError, hasStorageError, durationLimitSec }) {
    const problem = { icon: 'save-outline', tone: 'danger' };
    // A timed run's screen offers its own retry.
    if (hasSaveError && durationLimitSec === null) {
        const message = 'Nothing is lost while Trotwell stays open. Tap Finish to try again.';
        return { ...problem, title: 'This session isn’t saved yet', message };
    }
    if (hasStorageError) {
        const message = 'Recording goes on, but is lost if Trotwell closes. Free up some space before you finish.';
        return { ...problem, title: 'This phone can’t save', message };
    }
    return null;
}

function describeBattery({ isBatteryLow, batteryPercent }) {
    const message = `The sensor’s battery is at ${batteryPercent}%. Replace it after this session.`;
    return isBatteryLow ? { icon: 'battery-dead', tone: 'warning', message } : null;
}

/** Returns `Banner` props for everything that the user should know about a recording, most urgent first. */
export function listNotices(recording) {
    return [describeStorageProblem, describeSensorProblem, describeState, describeBattery]
        .map((describe) => describe(recording))
        .filter(Boolean);
}
