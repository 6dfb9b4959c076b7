import { hasPermission } from '../../../functions/shared/roles.js';

/** An owner or co-owner edits any of the dog's workouts, and a trainer only those that they attached. */
export function canEditDogWorkout(dogWorkout, role, userId) {
    return hasPermission(role, dogWorkout.createdBy === userId ? 'record' : 'edit');
}
