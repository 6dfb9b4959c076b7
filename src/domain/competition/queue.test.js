import * as fc from 'fast-check';
import { buildEntrants, buildRuns } from '../../../tests/support/competitionRecords.js';
import { getQueue, planEnqueue, planMove, planNextRound } from './queue.js';

const names = ['Juno', 'Bruno', 'Pip'];
const entrants = buildEntrants(names);

function applyWrites(records, writes) {
    return records.map((record) => ({ ...record, ...writes.find((write) => write.id === record.id) }));
}

function listQueueIds(queueEntrants, runs = []) {
    return getQueue({ entrants: queueEntrants, runs }).map((entrant) => entrant.id);
}

test('orders the queue by queuePos', () => {
    expect(listQueueIds(buildEntrants(names, { Pip: { queuePos: 1.5 } }))).toEqual(['juno', 'pip', 'bruno']);
});

test('removes an entrant from the queue once it has run', () => {
    expect(listQueueIds(entrants, buildRuns([['juno', 400]]))).toEqual(['bruno', 'pip']);
});

test('does not queue an entrant again when its run is voided', () => {
    expect(listQueueIds(entrants, buildRuns([['juno', 400, { voidReason: 'Pushed' }]]))).toEqual(['bruno', 'pip']);
});

test('leaves a withdrawn entrant out of the queue', () => {
    expect(listQueueIds(buildEntrants(names, { Bruno: { isWithdrawn: true } }))).toEqual(['juno', 'pip']);
});

test('moves a skipped entrant to the back', () => {
    const writes = planEnqueue({ entrants, runs: [] }, 'juno', 'back');

    expect(listQueueIds(applyWrites(entrants, writes))).toEqual(['bruno', 'pip', 'juno']);
});

test('queues a re-run at the front', () => {
    const runs = buildRuns([
        ['juno', 400],
        ['bruno', 300],
    ]);

    const writes = planEnqueue({ entrants, runs }, 'bruno', 'front');

    expect(listQueueIds(applyWrites(entrants, writes), runs)).toEqual(['bruno', 'pip']);
});

test('queues one re-run when it is requested twice', () => {
    const runs = buildRuns([['juno', 400]]);
    const queuedOnce = applyWrites(entrants, planEnqueue({ entrants, runs }, 'juno', 'front'));

    const queuedTwice = applyWrites(queuedOnce, planEnqueue({ entrants: queuedOnce, runs }, 'juno', 'front'));

    expect(
        listQueueIds(
            queuedTwice,
            buildRuns([
                ['juno', 400],
                ['juno', 410],
            ]),
        ),
    ).toEqual(['bruno', 'pip']);
});

test('returns a withdrawn entrant to the queue', () => {
    const withdrawn = buildEntrants(names, { Juno: { isWithdrawn: true } });

    const writes = planEnqueue({ entrants: withdrawn, runs: [] }, 'juno', 'back');

    expect(listQueueIds(applyWrites(withdrawn, writes))).toEqual(['bruno', 'pip', 'juno']);
});

test('queues every entrant that is not withdrawn for the next round', () => {
    const withdrawn = buildEntrants(names, { Bruno: { isWithdrawn: true } });
    const runs = buildRuns([
        ['juno', 400],
        ['juno', 410],
        ['pip', 300],
    ]);

    const writes = planNextRound({ entrants: withdrawn, runs });

    expect(listQueueIds(applyWrites(withdrawn, writes), runs)).toEqual(['juno', 'pip']);
});

test.each([
    [0, 2],
    [2, 0],
    [0, 1],
])('moves index %i to index %i with one write', (fromIndex, toIndex) => {
    expect(planMove(entrants, entrants[fromIndex].id, toIndex)).toHaveLength(1);
});

test('renumbers the queue when the new neighbours have the same queuePos', () => {
    const queue = buildEntrants(names, { Bruno: { queuePos: 1 } });

    expect(listQueueIds(applyWrites(queue, planMove(queue, 'pip', 1)))).toEqual(['juno', 'pip', 'bruno']);
});

test('matches a plain array after any sequence of moves', () => {
    const index = fc.integer({ min: 0, max: names.length - 1 });
    fc.assert(
        fc.property(fc.array(fc.tuple(index, index), { maxLength: 200, size: 'max' }), (moves) => {
            let queue = entrants;
            const expectedIds = entrants.map((entrant) => entrant.id);
            for (const [fromIndex, toIndex] of moves) {
                queue = getQueue({
                    entrants: applyWrites(queue, planMove(queue, queue[fromIndex].id, toIndex)),
                    runs: [],
                });
                expectedIds.splice(toIndex, 0, ...expectedIds.splice(fromIndex, 1));
            }
            expect(listQueueIds(queue)).toEqual(expectedIds);
        }),
        { seed: 1 },
    );
});
