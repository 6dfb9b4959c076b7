import { getClassKey } from './entrants.js';
import { groupRunsByEntrant, isValidRun } from './runs.js';

export const PODIUM_SIZE = 3;

/** Returns the stored SI value that ranks `run`: metres for 'distance', metres per second for 'topSpeed'. */
export function getRunValue(run, metric) {
    return metric === 'topSpeed' ? run.topMs : run.distanceM;
}

// The id comparison makes the order identical on every phone when value and start time are both equal.
function compareRuns(first, second, metric) {
    return (
        getRunValue(second, metric) - getRunValue(first, metric) ||
        first.at - second.at ||
        (first.id < second.id ? -1 : 1)
    );
}

function createStanding(entrant, runs, metric) {
    const validRuns = runs.filter(isValidRun);
    const [bestRun = null] = validRuns.sort((first, second) => compareRuns(first, second, metric));
    return { entrant, runs, validRunCount: validRuns.length, bestRun, value: bestRun && getRunValue(bestRun, metric) };
}

/**
 * Ranks each entrant's best valid run, overall or within `className`. A withdrawn entrant keeps its results.
 * Returns `{ ranked, unranked }`; `unranked` holds the entrants without a valid run, by entry number.
 */
export function rankEntrants({ entrants, runs, metric, className = null }) {
    const classKey = getClassKey(className);
    const runsByEntrantId = groupRunsByEntrant(runs);
    const standings = entrants
        .filter((entrant) => classKey === null || getClassKey(entrant.className) === classKey)
        .map((entrant) => createStanding(entrant, runsByEntrantId.get(entrant.id) ?? [], metric));

    const ranked = standings
        .filter((standing) => standing.bestRun)
        .sort((first, second) => compareRuns(first.bestRun, second.bestRun, metric))
        .map((standing, index, sorted) => ({
            ...standing,
            rank: index + 1,
            isTied: standing.value === sorted[index - 1]?.value || standing.value === sorted[index + 1]?.value,
        }));
    const unranked = standings
        .filter((standing) => !standing.bestRun)
        .sort((first, second) => first.entrant.entryNumber - second.entrant.entryNumber);
    return { ranked, unranked };
}

export function rankClass({ competition, entrants, runs }, className) {
    return rankEntrants({ entrants, runs, metric: competition.metric, className });
}

/** Returns the entrant's overall standing with its `classRank`. `rank` and `classRank` are absent where it has none. */
export function getStanding(event, entrantId) {
    const findInRanking = ({ ranked, unranked }) =>
        [...ranked, ...unranked].find(({ entrant }) => entrant.id === entrantId);
    const standing = findInRanking(event.ranking);
    const className = standing?.entrant.className;
    return className ? { ...standing, classRank: findInRanking(rankClass(event, className)).rank } : standing;
}
