import { recordTrace, replayTrace } from '../../../scripts/replay/replayTrace.js';
import {
    buildPacket,
    delayPackets,
    dropLink,
    dropPackets,
    editEvents,
    expectWithin,
    insertEvents,
    move,
    offsetPackets,
    rest,
    simulateTrace,
    WALK_MS,
} from '../../../tests/support/packetTraces.js';

const ONE_REVOLUTION_M = 0.16;

const simulateWalk = (durationSec, options) => simulateTrace([rest(5), move(durationSec, WALK_MS), rest(5)], options);
const withoutFinish = (trace) => editEvents(trace, (events) => events.slice(0, -1));

/** A walk with the final standstill as its only stop, and nothing faster than the walk. */
function expectUnbrokenWalk(session, durationSec) {
    expectWithin(session.distanceM, durationSec * WALK_MS, ONE_REVOLUTION_M);
    expectWithin(session.activeSec, durationSec + 5, 1);
    expectWithin(session.topMs, WALK_MS, 0.01);
    expect(session.stops).toBe(1);
}

describe('first step', () => {
    test('a trace without motion gives zeros', () => {
        expect(replayTrace(simulateTrace([rest(30)]))).toMatchObject({ activeSec: 0, distanceM: 0, topMs: 0 });
    });

    test('the clock starts where the motion began', () => {
        const recorder = recordTrace(simulateTrace([rest(30), move(10, WALK_MS)]));

        expectWithin(recorder.getState().startedAt, 30_000, 600);
    });

    test.each([1, 2, 3, 4, 5, 6, 7, 8])('a nudge of half a second is not a first step (seed %i)', (seed) => {
        expect(replayTrace(simulateTrace([rest(5), move(0.5, 2), rest(10)], { seed })).activeSec).toBe(0);
    });

    test('a belt that creeps under 0.3 m/s is not a first step', () => {
        const trace = simulateTrace([rest(5), move(60, 0.2)], { rollerDiameterMm: 200 });

        expect(replayTrace(trace).activeSec).toBe(0);
    });

    test('a dog that is already moving starts the clock at once', () => {
        expectWithin(replayTrace(simulateTrace([move(30, WALK_MS)])).activeSec, 30, 1);
    });
});

describe('rests', () => {
    const simulateRest = (restSec, options) =>
        simulateTrace([rest(5), move(20, WALK_MS), rest(restSec), move(20, WALK_MS), rest(5)], options);

    test.each([62, 63, 63.5, 64, 65, 127.5])('a silent rest of %f s keeps its length and the top speed', (restSec) => {
        const session = replayTrace(simulateRest(restSec, { isSilentAtRest: true }));

        expectWithin(session.activeSec, restSec + 45, 1.5);
        expectWithin(session.topMs, WALK_MS, 0.01);
    });

    test('the revolutions of the first event are not spread across the rest', () => {
        const samples = recordTrace(simulateRest(20)).getSamples();

        expect(Math.max(...samples.slice(22, 38))).toBe(0);
    });

    test('a standstill of one second is not a stop', () => {
        expect(replayTrace(simulateRest(1)).stops).toBe(1);
    });

    test.each([-25, -50, 20])('a sensor clock that moved by %i s while asleep does not change the rest', (eventSec) => {
        const trace = offsetPackets(dropLink(simulateRest(100), 60, 126), [126, Infinity], { eventSec });

        expectWithin(replayTrace(trace).longestStretchSec, 20, 1);
        expectWithin(replayTrace(trace).activeSec, 145, 1);
    });
});

describe('delivery', () => {
    test('a reconnect recovers the distance of the gap', () => {
        expectUnbrokenWalk(replayTrace(dropLink(simulateWalk(120), 30, 100)), 120);
    });

    test('a silent gap of several clock wraps recovers its distance', () => {
        expectUnbrokenWalk(replayTrace(dropPackets(simulateWalk(400), 30, 330)), 400);
    });

    test('a gap that is slower than 0.3 m/s is a stop', () => {
        const profile = [rest(5), move(20, WALK_MS), move(60, 0.2), move(20, WALK_MS)];

        expect(replayTrace(dropLink(simulateTrace(profile), 25, 85))).toMatchObject({ stops: 1 });
    });

    test('a dog that stopped during a gap gets its distance before the stop', () => {
        const session = replayTrace(dropLink(simulateTrace([rest(5), move(40, WALK_MS), rest(50)]), 25, 85));

        expectWithin(session.walkSec, 40, 1);
    });

    test.each([6, 40, 120])('packets that are queued for %i s give the same session', (delaySec) => {
        expectUnbrokenWalk(replayTrace(delayPackets(simulateWalk(180), 20, 20 + delaySec)), 180);
    });

    test('queued repeats of a large roller are not a standstill', () => {
        const trace = simulateWalk(60, { rollerDiameterMm: 200, notificationIntervalMillis: 250 });

        for (const fromSec of [20, 20.25, 20.5]) {
            expect(replayTrace(delayPackets(trace, fromSec, 30)).stops).toBe(1);
        }
    });
});

describe('noise', () => {
    test.each([5, 40, 4000, -5, -700])('one count that is off by %i loses nothing', (revolutionCount) => {
        expectUnbrokenWalk(replayTrace(offsetPackets(simulateWalk(60), [30, 31], { revolutionCount })), 60);
    });

    test.each([-0.5, -0.95, 0.5, 30])('one event time that is off by %f s loses nothing', (eventSec) => {
        expectUnbrokenWalk(replayTrace(offsetPackets(simulateWalk(60), [30, 31], { eventSec })), 60);
    });

    test.each([8, -8, 300])('a count that is off by %i during a rest adds nothing', (revolutionCount) => {
        const trace = simulateTrace([rest(5), move(20, WALK_MS), rest(60)]);

        const session = replayTrace(offsetPackets(trace, [70, 71], { revolutionCount }));

        expect(session.distanceM).toBe(replayTrace(trace).distanceM);
    });

    test('a counter reset in motion loses only its own step', () => {
        const trace = offsetPackets(simulateWalk(60), [30, Infinity], { revolutionCount: -1000 });

        expectWithin(replayTrace(trace).distanceM, 59 * WALK_MS, 2 * ONE_REVOLUTION_M);
    });

    test('a real peak of one second is kept', () => {
        const counts = [0, 0, 30, 60, 90, 120, 160, 185, 200, 205];
        const events = counts.map((count, sec) => buildPacket(sec, count, count && sec));

        expect(replayTrace({ rollerDiameterMm: 50, events }).topMs).toBeGreaterThan(35 * 0.157);
    });
});

describe('pauses', () => {
    test('excludes the time and distance of a pause', () => {
        const session = replayTrace(insertEvents(simulateWalk(60), [20.3, 'pause'], [45.3, 'resume']));

        expectUnbrokenWalk(session, 35);
    });

    test('a gap at an even pace keeps the part that was outside the pause', () => {
        const trace = insertEvents(dropLink(simulateWalk(120), 30, 100), [80, 'pause'], [110, 'resume']);

        expectUnbrokenWalk(replayTrace(trace), 90);
    });

    test('credits nothing from any other gap that spans a pause', () => {
        const trace = simulateTrace([rest(5), move(20, WALK_MS), rest(10), move(20, 5), rest(20)]);

        const session = replayTrace(insertEvents(dropLink(trace, 27, 70), [30, 'pause'], [60, 'resume']));

        expectWithin(session.distanceM, 20 * WALK_MS, ONE_REVOLUTION_M);
    });
});

describe('limits', () => {
    test('pauses itself after 10 minutes of standstill', () => {
        const state = recordTrace(withoutFinish(simulateTrace([rest(5), move(60, WALK_MS), rest(900)]))).getState();

        expect(state).toMatchObject({ status: 'paused', pauseReason: 'standstill' });
        expectWithin(state.elapsedSec, 660, 1);
    });

    test('pauses at the same second when nothing arrives until the dog moves again', () => {
        const profile = [rest(5), move(60, WALK_MS), rest(900), move(30, WALK_MS)];

        expectWithin(replayTrace(simulateTrace(profile, { isSilentAtRest: true })).activeSec, 660, 1);
    });

    test('a sensor that returns with distance revokes the automatic pause', () => {
        const trace = insertEvents(dropPackets(simulateWalk(1000), 30, 930), [800, 'tick'], [801, 'tick']);

        expectUnbrokenWalk(replayTrace(trace), 1000);
    });

    test('finishes by itself at 6 hours', () => {
        const recorder = recordTrace(withoutFinish(simulateWalk(6 * 3600 + 60)));

        expect(recorder.getState().status).toBe('finished');
        expect(recorder.getSamples()).toHaveLength(6 * 3600);
    });
});

describe('clocks', () => {
    function shiftClocks(trace, fromSec, { wallSec = 0, monotonicSec = 0 }) {
        return editEvents(trace, (events) =>
            events.map((event) => {
                const factor = event.atMillis >= fromSec * 1000 ? 1000 : 0;
                const monotonicMillis = event.atMillis + monotonicSec * factor;
                return { ...event, monotonicMillis, atMillis: event.atMillis + wallSec * factor };
            }),
        );
    }

    test.each([3600, -3600, 10, -10])('a wall clock jump of %i s in motion changes nothing', (wallSec) => {
        expectUnbrokenWalk(replayTrace(shiftClocks(simulateWalk(60), 30, { wallSec })), 60);
    });

    test.each([3600, -3600])('a wall clock jump of %i s during a dropout changes nothing', (wallSec) => {
        expectUnbrokenWalk(replayTrace(shiftClocks(dropLink(simulateWalk(120), 30, 100), 60, { wallSec })), 120);
    });

    test.each([0.999, 1.001])(
        'a sensor clock that runs at %f of the phone’s keeps the clock on the samples',
        (rate) => {
            const events = Array.from({ length: 7200 }, (_, sec) => buildPacket(sec, 10 * sec, sec * rate));

            const recorder = recordTrace({ rollerDiameterMm: 50, events });

            expectWithin(recorder.getState().elapsedSec, recorder.getSamples().length, 1);
        },
    );

    test('a forward jump during a rest does not lengthen it', () => {
        const trace = simulateTrace([rest(5), move(20, WALK_MS), rest(20), move(20, WALK_MS)]);

        expectWithin(replayTrace(shiftClocks(trace, 35, { wallSec: 3600 })).activeSec, 60, 1);
    });

    test('a gap in which the phone slept, and its monotonic clock stood still, counts in full', () => {
        const trace = shiftClocks(dropPackets(simulateWalk(180), 30, 150), 150, { monotonicSec: -120 });

        expectUnbrokenWalk(replayTrace(trace), 180);
    });

    test('sleep during a pause stays in the pause', () => {
        const walks = simulateTrace([rest(5), move(20, WALK_MS), rest(305), move(20, WALK_MS)]);
        const trace = insertEvents(dropLink(walks, 40, 325), [30, 'pause'], [326, 'resume']);

        expectWithin(replayTrace(shiftClocks(trace, 325, { monotonicSec: -280 })).activeSec, 49, 1);
    });
});
