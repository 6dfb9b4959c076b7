import { getGoalForWeek, getGoalPercent, getWeeklyGoalChanges, isGoalMet } from './weeklyGoal.js';

const FIVE_MILES_M = 8046.72;
const NOW_MILLIS = new Date(2027, 0, 8, 12).getTime();
const CURRENT_WEEK = '2027-01-04';

const firstEntry = { weekStartDate: '2026-11-02', goalM: 5000 };
const dogWithOneGoal = { weeklyGoalM: 5000, weeklyGoalHistory: [firstEntry] };
const dogWithRaisedGoal = {
    weeklyGoalM: 8000,
    weeklyGoalHistory: [firstEntry, { weekStartDate: CURRENT_WEEK, goalM: 8000 }],
};

describe('getGoalForWeek', () => {
    test('returns the goal that was in force during that week', () => {
        expect(getGoalForWeek(dogWithRaisedGoal, '2026-12-28')).toBe(5000);
        expect(getGoalForWeek(dogWithRaisedGoal, CURRENT_WEEK)).toBe(8000);
    });

    test('applies the first goal to earlier weeks', () => {
        expect(getGoalForWeek(dogWithRaisedGoal, '2025-01-06')).toBe(5000);
    });

    test('returns null for a dog that never had a goal', () => {
        expect(getGoalForWeek({ weeklyGoalM: null, weeklyGoalHistory: [] }, CURRENT_WEEK)).toBeNull();
    });
});

describe('isGoalMet', () => {
    test('exactly 5 mi meets a 5 mi goal that was stored rounded up', () => {
        const { weeklyGoalM } = getWeeklyGoalChanges(null, FIVE_MILES_M, NOW_MILLIS);

        expect(weeklyGoalM).toBe(8047);
        expect(isGoalMet(FIVE_MILES_M, weeklyGoalM)).toBe(true);
    });

    test('one metre short misses the goal', () => {
        expect(isGoalMet(9999, 10000)).toBe(false);
    });

    test('no distance meets a null goal', () => {
        expect(isGoalMet(5000, null)).toBe(false);
    });
});

describe('getGoalPercent', () => {
    test('stays below 100 until the goal is met', () => {
        expect(getGoalPercent(9999, 10000)).toBe(99);
    });

    test('is 100 for exactly 5 mi of a 5 mi goal', () => {
        expect(getGoalPercent(FIVE_MILES_M, 8047)).toBe(100);
    });
});

describe('getWeeklyGoalChanges', () => {
    test('appends a new goal from the current week', () => {
        expect(getWeeklyGoalChanges(dogWithOneGoal, 8000, NOW_MILLIS)).toEqual(dogWithRaisedGoal);
    });

    test('returns no changes for the same goal', () => {
        expect(getWeeklyGoalChanges(dogWithOneGoal, 5000.2, NOW_MILLIS)).toEqual({});
    });

    test('replaces a goal that was set in the same week', () => {
        const { weeklyGoalHistory } = getWeeklyGoalChanges(dogWithRaisedGoal, 9000, NOW_MILLIS);

        expect(weeklyGoalHistory).toEqual([firstEntry, { weekStartDate: CURRENT_WEEK, goalM: 9000 }]);
    });

    test('leaves no entry when a change is reverted in the same week', () => {
        expect(getWeeklyGoalChanges(dogWithRaisedGoal, 5000, NOW_MILLIS)).toEqual(dogWithOneGoal);
    });

    test('removing the goal keeps it for earlier weeks', () => {
        const dog = getWeeklyGoalChanges(dogWithOneGoal, null, NOW_MILLIS);

        expect(getGoalForWeek(dog, '2026-12-28')).toBe(5000);
        expect(getGoalForWeek(dog, CURRENT_WEEK)).toBeNull();
    });
});
