import { getWeekStartDate } from './weeks.js';

/** Returns the goal in force during that week, or null. The first goal also covers the weeks before it. */
export function getGoalForWeek(dog, weekStartDate) {
    const history = dog.weeklyGoalHistory ?? [];
    if (history.length === 0) {
        return dog.weeklyGoalM ?? null;
    }
    const entry = history.findLast((candidate) => candidate.weekStartDate <= weekStartDate) ?? history[0];
    return entry.goalM;
}

/** Goals are stored in whole metres (5 mi is 8047 m), so `distanceM` is rounded the same way before comparing. */
export function isGoalMet(distanceM, goalM) {
    return goalM !== null && Math.round(distanceM) >= goalM;
}

/** Returns the whole percentage of the goal covered. It reaches 100 exactly when the goal is met, and can exceed it. */
export function getGoalPercent(distanceM, goalM) {
    return Math.floor((Math.round(distanceM) * 100) / goalM);
}

/**
 * Returns the dog fields to save so that `goalM` (null removes the goal) applies from the current week on.
 * The result is empty when the goal is unchanged. `dog` is null for a dog that does not exist yet.
 */
export function getWeeklyGoalChanges(dog, goalM, nowMillis) {
    const weeklyGoalM = goalM === null ? null : Math.round(goalM);
    if (weeklyGoalM === (dog?.weeklyGoalM ?? null)) {
        return {};
    }

    const weekStartDate = getWeekStartDate(nowMillis);
    const earlierEntries = (dog?.weeklyGoalHistory ?? []).filter((entry) => entry.weekStartDate < weekStartDate);
    const previousGoalM = earlierEntries.at(-1)?.goalM ?? null;
    const weeklyGoalHistory =
        weeklyGoalM === previousGoalM ? earlierEntries : [...earlierEntries, { weekStartDate, goalM: weeklyGoalM }];
    return { weeklyGoalM, weeklyGoalHistory };
}
