import { useRecords } from './useRecords.js';

/** Returns `{ status, workouts, retry }`, by name: those attached to `dogId`, or without it the user's own. */
export function useWorkouts(dogId = null) {
    const { status, records, retry } = useRecords(dogId ? 'dogWorkout' : 'workout', dogId);
    const workouts = [...records].sort((first, second) => first.name.localeCompare(second.name));
    return { status, workouts, retry };
}
