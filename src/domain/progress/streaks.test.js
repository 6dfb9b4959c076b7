import { countLongestStreakWeeks, getCurrentStreak } from './streaks.js';
import { getWeeklyGoalChanges } from './weeklyGoal.js';
import { shiftWeek } from './weeks.js';

const CURRENT_WEEK = '2027-01-04';
const dog = { weeklyGoalM: 5000, weeklyGoalHistory: [{ weekStartDate: '2026-12-21', goalM: 5000 }] };

/** The last of `distancesM` is the current week. */
function createDistanceByWeek(distancesM) {
    return new Map(
        distancesM.map((distanceM, index) => [shiftWeek(CURRENT_WEEK, index + 1 - distancesM.length), distanceM]),
    );
}

test('the unfinished week does not break a streak', () => {
    expect(getCurrentStreak(dog, createDistanceByWeek([5000, 6000, 100]), CURRENT_WEEK).weekCount).toBe(2);
});

test('the unfinished week counts once it meets the goal', () => {
    expect(getCurrentStreak(dog, createDistanceByWeek([5000, 6000, 5000]), CURRENT_WEEK).weekCount).toBe(3);
});

test('a finished week below the goal ends the streak', () => {
    expect(getCurrentStreak(dog, createDistanceByWeek([6000, 4000, 6000, 0]), CURRENT_WEEK)).toEqual({
        weekCount: 1,
        missedWeekStartDate: '2026-12-21',
    });
});

test('raising the goal keeps the streak', () => {
    const dogWithRaisedGoal = getWeeklyGoalChanges(dog, 20000, new Date(2027, 0, 8).getTime());

    expect(getCurrentStreak(dogWithRaisedGoal, createDistanceByWeek([5000, 6000, 0]), CURRENT_WEEK).weekCount).toBe(2);
});

test('weeks before the first goal count towards the streak', () => {
    const distanceByWeek = createDistanceByWeek([5000, 5000, 5000, 5000, 5000, 0]);

    expect(getCurrentStreak(dog, distanceByWeek, CURRENT_WEEK).weekCount).toBe(5);
});

test('a dog without a goal has no streak', () => {
    const dogWithoutGoal = { weeklyGoalM: null, weeklyGoalHistory: [] };

    expect(getCurrentStreak(dogWithoutGoal, createDistanceByWeek([5000, 5000]), CURRENT_WEEK).weekCount).toBe(0);
});

test('the longest streak may lie in the past', () => {
    expect(countLongestStreakWeeks(dog, createDistanceByWeek([5000, 5000, 5000, 100, 5000, 0]))).toBe(3);
});

test('a week without sessions splits the longest streak', () => {
    const distanceByWeek = new Map([
        ['2026-12-07', 5000],
        ['2026-12-21', 5000],
    ]);

    expect(countLongestStreakWeeks(dog, distanceByWeek)).toBe(1);
});
