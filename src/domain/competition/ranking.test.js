import { buildEntrants, buildRuns } from '../../../tests/support/competitionRecords.js';
import { rankEntrants } from './ranking.js';

const entrants = buildEntrants(['Juno', 'Bruno', 'Pip'], {
    Juno: { className: 'Large' },
    Bruno: { className: 'Small' },
    Pip: { className: 'small' },
});

function rankRows(rows, options) {
    return rankEntrants({ entrants, runs: buildRuns(rows), metric: 'distance', ...options });
}

function listIds(standings) {
    return standings.map((standing) => standing.entrant.id);
}

test('ranks each entrant by its best run', () => {
    const { ranked } = rankRows([
        ['juno', 400],
        ['bruno', 410],
        ['juno', 420],
        ['juno', 300],
    ]);

    expect(ranked.map(({ rank, entrant, value }) => [rank, entrant.id, value])).toEqual([
        [1, 'juno', 420],
        [2, 'bruno', 410],
    ]);
});

test('ranks by topMs in a top-speed competition', () => {
    const { ranked } = rankRows(
        [
            ['juno', 400, { topMs: 8 }],
            ['bruno', 300, { topMs: 9 }],
        ],
        { metric: 'topSpeed' },
    );

    expect(listIds(ranked)).toEqual(['bruno', 'juno']);
});

test('gives a tie to the earlier run', () => {
    const { ranked } = rankRows([
        ['bruno', 400],
        ['juno', 400],
    ]);

    expect(listIds(ranked)).toEqual(['bruno', 'juno']);
});

test('keeps the earlier of two equal runs by one entrant as its best run', () => {
    const { ranked } = rankRows([
        ['juno', 400],
        ['bruno', 400],
        ['juno', 400],
    ]);

    expect(ranked[0].bestRun.id).toBe('run-1');
});

test('marks only equal results as tied', () => {
    const { ranked } = rankRows([
        ['juno', 400.001],
        ['bruno', 400],
        ['pip', 400],
    ]);

    expect(ranked.map((standing) => standing.isTied)).toEqual([false, true, true]);
});

test('gives the same order for any order of the input', () => {
    const runs = buildRuns([
        ['juno', 400, { at: 1 }],
        ['bruno', 400, { at: 1 }],
    ]);

    const forward = rankEntrants({ entrants, runs, metric: 'distance' });
    const reversed = rankEntrants({ entrants: [...entrants].reverse(), runs: [...runs].reverse(), metric: 'distance' });

    expect(listIds(reversed.ranked)).toEqual(listIds(forward.ranked));
});

test('ranks within a class, ignoring letter case', () => {
    const { ranked } = rankRows(
        [
            ['juno', 500],
            ['bruno', 300],
            ['pip', 400],
        ],
        { className: 'Small' },
    );

    expect(ranked.map(({ rank, entrant }) => [rank, entrant.id])).toEqual([
        [1, 'pip'],
        [2, 'bruno'],
    ]);
});

test('does not count a voided run', () => {
    const { ranked } = rankRows([
        ['juno', 500, { voidReason: 'Pushed' }],
        ['juno', 300],
    ]);

    expect(ranked[0]).toMatchObject({ value: 300, validRunCount: 1 });
});

test('lists every run of an entrant, oldest first, voided runs included', () => {
    const { ranked } = rankRows([
        ['juno', 300],
        ['juno', 500, { voidReason: 'Pushed' }],
        ['juno', 400],
    ]);

    expect(ranked[0].runs.map((run) => run.distanceM)).toEqual([300, 500, 400]);
});

test('lists entrants without a valid run apart', () => {
    const { unranked } = rankRows([
        ['juno', 500, { voidReason: 'Pushed' }],
        ['bruno', 300],
    ]);

    expect(listIds(unranked)).toEqual(['juno', 'pip']);
});

test('keeps the result of a withdrawn entrant', () => {
    const { ranked } = rankRows([['juno', 400]], {
        entrants: buildEntrants(['Juno'], { Juno: { isWithdrawn: true } }),
    });

    expect(listIds(ranked)).toEqual(['juno']);
});
