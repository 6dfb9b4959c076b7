export function isValidRun(run) {
    return !run.voidReason;
}

/** Returns a Map from entrant id to that entrant's runs, oldest first, voided runs included. */
export function groupRunsByEntrant(runs) {
    const runsByEntrantId = new Map();
    for (const run of runs) {
        const entrantRuns = runsByEntrantId.get(run.entrantId);
        if (entrantRuns) {
            entrantRuns.push(run);
        } else {
            runsByEntrantId.set(run.entrantId, [run]);
        }
    }
    for (const entrantRuns of runsByEntrantId.values()) {
        entrantRuns.sort((first, second) => first.at - second.at);
    }
    return runsByEntrantId;
}

export function findLatestRun(runs) {
    return runs.reduce((latestRun, run) => (latestRun && latestRun.at >= run.at ? latestRun : run), null);
}

/** True for a recording's snapshot when the run is over but stays unsaved until the organizer acts. */
export function needsDecision({ status, hasSaveError }) {
    return status === 'interrupted' || status === 'sensorLost' || hasSaveError;
}
