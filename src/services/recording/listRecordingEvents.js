const BEFORE_START_STATUSES = ['settling', 'waiting'];
const RUNNING_STATUSES = ['recording', 'closing'];

/** Names what happened between two snapshots of a recording. 'progress' always comes last. */
export function listRecordingEvents(snapshot, previous) {
    const hasBecome = (status) => snapshot.status === status && previous.status !== status;
    const isRunning = RUNNING_STATUSES.includes(snapshot.status);
    const isOver = ['closing', 'saving', 'sensorLost'].includes(snapshot.status);
    const isDueByType = {
        firstStep: isRunning && BEFORE_START_STATUSES.includes(previous.status),
        paused: hasBecome('paused'),
        resumed: isRunning && previous.status === 'paused',
        sensorLost: isRunning && snapshot.speedMs === null && previous.speedMs !== null,
        sensorFound: isRunning && snapshot.speedMs !== null && previous.speedMs === null,
        timeUp: snapshot.durationLimitSec !== null && isOver && previous.status === 'recording',
        finished: hasBecome('finished'),
        discarded: hasBecome('discarded'),
        progress: true,
    };
    return Object.keys(isDueByType).filter((type) => isDueByType[type]);
}
