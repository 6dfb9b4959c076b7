import { findNewBests, findPersonalBests } from './personalBests.js';

function createSession(date, figures) {
    return { startedAt: new Date(`${date}T09:00`).getTime(), distanceM: 1000, activeSec: 600, best60Ms: 2, ...figures };
}

describe('findPersonalBests', () => {
    test('finds the holder of each best', () => {
        const farthest = createSession('2026-12-14', { distanceM: 2500 });
        const longest = createSession('2026-12-21', { activeSec: 1800, distanceM: 2000 });
        const fastest = createSession('2026-12-22', { best60Ms: 5 });

        expect(findPersonalBests([fastest, longest, farthest])).toEqual({
            longestDistance: { value: 2500, session: farthest },
            longestSession: { value: 1800, session: longest },
            fastestMinute: { value: 5, session: fastest },
            biggestWeek: { value: 3000, weekStartDate: '2026-12-21' },
        });
    });

    test('gives a tie to the earlier session', () => {
        const earlier = createSession('2026-12-14');

        expect(findPersonalBests([createSession('2026-12-21'), earlier]).longestDistance.session).toBe(earlier);
    });

    test('has no fastest minute while every session is under a minute', () => {
        expect(findPersonalBests([createSession('2026-12-14', { best60Ms: null })]).fastestMinute).toBeNull();
    });

    test('has no bests without sessions', () => {
        expect(Object.values(findPersonalBests([]))).toEqual([null, null, null, null]);
    });
});

describe('findNewBests', () => {
    const earlier = createSession('2026-12-14', { distanceM: 3000 });

    test('names only the bests that the session broke', () => {
        const session = createSession('2026-12-21', { best60Ms: 3 });

        expect(findNewBests(session, [session, earlier])).toEqual(['fastestMinute']);
    });

    test('announces nothing for a first session', () => {
        expect(findNewBests(earlier, [earlier])).toEqual([]);
    });

    test('announces nothing for an equalled best', () => {
        expect(findNewBests(createSession('2026-12-21', { distanceM: 3000 }), [earlier])).toEqual([]);
    });

    test('announces the biggest week when the session takes its week past every earlier week', () => {
        const sameWeek = createSession('2026-12-21', { distanceM: 2500 });

        expect(findNewBests(createSession('2026-12-23'), [sameWeek, earlier])).toEqual(['biggestWeek']);
    });

    test('ignores later sessions', () => {
        const later = createSession('2026-12-28', { activeSec: 9000 });

        expect(findNewBests(createSession('2026-12-21', { activeSec: 700 }), [later, earlier])).toEqual([
            'longestSession',
        ]);
    });
});
