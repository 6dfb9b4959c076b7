import { dogSchema } from '../../../functions/shared/schemas/dog.js';
import { sessionSchema } from '../../../functions/shared/schemas/session.js';
import { workoutSchema } from '../../../functions/shared/schemas/workout.js';

const isValid = (schema, value) => schema.isValidSync(value, { strict: true });

/**
 * The rules cannot look inside lists, so another member's client could store one that breaks this phone's screens.
 * Returns `record` without such a list, or null if the record means nothing without it.
 */
export function sanitizeRecord(type, record) {
    if (record.deletedAt) {
        return record;
    }
    if (type === 'dog' && !isValid(dogSchema.fields.weeklyGoalHistory, record.weeklyGoalHistory)) {
        return { ...record, weeklyGoalHistory: [] };
    }
    if (type === 'session' && record.workout && !isValid(sessionSchema.fields.workout, record.workout)) {
        return { ...record, workout: null };
    }
    return type === 'dogWorkout' && !isValid(workoutSchema.fields.blocks, record.blocks) ? null : record;
}
