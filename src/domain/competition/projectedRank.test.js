import { buildEntrants, buildRuns } from '../../../tests/support/competitionRecords.js';
import { getProjectedRank } from './projectedRank.js';
import { rankEntrants } from './ranking.js';

const entrants = buildEntrants(['Juno', 'Scout', 'Bruno']);
const defaultRows = [
    ['juno', 450],
    ['scout', 400],
];

function projectRank({ rows = defaultRows, metric = 'distance', ...liveRun }) {
    const { ranked } = rankEntrants({ entrants, runs: buildRuns(rows), metric });
    return getProjectedRank({ ranked, entrantId: 'bruno', metric, runSec: 60, elapsedSec: 30, ...liveRun });
}

test('extends the average pace over the whole run', () => {
    expect(projectRank({ distanceM: 215 })).toBe(2);
});

test('uses the top speed so far in a top-speed competition', () => {
    expect(projectRank({ metric: 'topSpeed', distanceM: 10, topMs: 9.5 })).toBe(1);
});

test('places an equal projection behind the earlier run', () => {
    expect(projectRank({ distanceM: 225 })).toBe(2);
});

test('never projects below the rank that the entrant already holds', () => {
    expect(projectRank({ rows: [...defaultRows, ['bruno', 460]], distanceM: 100 })).toBe(1);
});

test('returns null in the first seconds', () => {
    expect(projectRank({ elapsedSec: 4, distanceM: 20 })).toBeNull();
});

test('returns null when no other entrant has a result', () => {
    expect(projectRank({ rows: [], distanceM: 215 })).toBeNull();
});
