// The dog is still accelerating in the first seconds, so an earlier projection would be far too low.
const MIN_ELAPSED_SEC = 5;

/**
 * Returns the rank that `entrantId` would hold if its run went on at the average pace so far (or ended at the top
 * speed so far). Returns null while it is too early to tell, or when no other entrant has a result.
 */
export function getProjectedRank({ ranked, entrantId, metric, runSec, elapsedSec, distanceM, topMs }) {
    const otherStandings = ranked.filter((standing) => standing.entrant.id !== entrantId);
    if (elapsedSec < MIN_ELAPSED_SEC || otherStandings.length === 0) {
        return null;
    }
    const projectedValue = metric === 'topSpeed' ? topMs : (distanceM / elapsedSec) * runSec;
    // A tie goes to the earlier run, so another entrant with an equal value stays ahead.
    const projectedRank = otherStandings.filter((standing) => standing.value >= projectedValue).length + 1;
    const currentRank = ranked.find((standing) => standing.entrant.id === entrantId)?.rank ?? Infinity;
    return Math.min(projectedRank, currentRank);
}
