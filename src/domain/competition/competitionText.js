import { formatCount } from '../../utils/formatCount.js';

export const METRIC_LABELS = { distance: 'Distance', topSpeed: 'Top speed' };

const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };
const MAX_SECONDS_ONLY_DURATION_SEC = 90;
const NAMED_QUEUE_LENGTH = 2;

/** '1st', '2nd', '11th', '23rd'. Hermes has no Intl.PluralRules. */
export function formatOrdinal(rank) {
    const isTeen = Math.floor(rank / 10) % 10 === 1;
    return `${rank}${(!isTeen && ORDINAL_SUFFIXES[rank % 10]) || 'th'}`;
}

/** The exact length of a run: '60 s', '5 min', '2 min 30 s'. */
export function formatRunDuration(runSec) {
    if (runSec <= MAX_SECONDS_ONLY_DURATION_SEC) {
        return `${runSec} s`;
    }
    const minutesText = `${Math.floor(runSec / 60)} min`;
    return runSec % 60 === 0 ? minutesText : `${minutesText} ${runSec % 60} s`;
}

/** '60 s · distance'. */
export function describeFormat({ runSec, metric }) {
    return `${formatRunDuration(runSec)} · ${METRIC_LABELS[metric].toLowerCase()}`;
}

/** 'Then Mabel, Rex and 2 more', for the entrants that follow the next one. */
export function describeLaterEntrants(entrants) {
    if (entrants.length === 0) {
        return 'Last in the queue';
    }
    const names = entrants.slice(0, NAMED_QUEUE_LENGTH).map((entrant) => entrant.displayName);
    const otherCount = entrants.length - names.length;
    return `Then ${otherCount > 0 ? `${names.join(', ')} and ${otherCount} more` : names.join(' and ')}`;
}

/** Says why a standing in `unranked` has no result. */
export function describeMissingResult({ entrant, runs }) {
    if (entrant.isWithdrawn) {
        return 'Withdrawn';
    }
    return runs.length > 0 ? 'No valid run' : 'Has not run';
}

/** '9 Jan 2027 · 60 s · distance'. */
export function describeSchedule(competition, formatter) {
    return `${formatter.formatDate(competition.date)} · ${describeFormat(competition)}`;
}

/** 'Small · 2 runs · Withdrawn'. Empty for an entrant without a class, a link or a run. */
export function describeEntrant({ className, dogId, isWithdrawn }, runCount = 0) {
    const details = [
        className,
        dogId && 'Linked dog',
        runCount > 0 && formatCount(runCount, 'run'),
        isWithdrawn && 'Withdrawn',
    ];
    return details.filter(Boolean).join(' · ');
}

/** Says how much of `run` was measured when its sensor was lost. Returns null for a complete run. */
export function describePartialRun(run, runSec) {
    return run.activeSec < runSec ? `Sensor lost after ${formatRunDuration(run.activeSec)}` : null;
}
