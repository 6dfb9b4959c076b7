import { idSchema } from '../shared/schemas/fields.js';
import { defineCallable } from './support/defineCallable.js';
import { changeDogRecord } from './support/dogAccess.js';
import { changeRequestShape } from './support/recordChanges.js';

const requestShape = { dogId: idSchema, workoutId: idSchema, ...changeRequestShape };

export const updateDogWorkout = defineCallable({ requestShape }, ({ dogId, workoutId, ...change }, { userId }) =>
    changeDogRecord({ type: 'dogWorkout', dogId, path: `workouts/${workoutId}`, userId }, change),
);
