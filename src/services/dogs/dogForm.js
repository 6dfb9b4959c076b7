import { mixed } from 'yup';

import { LIMITS } from '../../../functions/shared/limits.js';
import { DEFAULT_THRESHOLDS, dogSchema } from '../../../functions/shared/schemas/dog.js';
import { getWeeklyGoalChanges } from '../../domain/progress/weeklyGoal.js';
import { createDecimalSchema } from '../../utils/createDecimalSchema.js';
import { mapFields } from '../../utils/objectFields.js';
import { saveDogPhoto } from './dogPhoto.js';

export function createShoulderHeightSchema(formatter) {
    return createDecimalSchema({ formatter, unit: formatter.height, ...LIMITS.shoulderHeightM });
}

/** Returns the schema that casts the dog editor's text, in the formatter's units, to the dog's SI fields. */
export function createDogFormSchema(formatter) {
    const thresholdSchema = createDecimalSchema({
        formatter,
        unit: formatter.speed,
        ...LIMITS.thresholdMs,
        requiredMessage: 'Enter a speed.',
    });

    return dogSchema.pick(['name', 'breed', 'birthDate', 'fitness', 'healthNotes', 'goalsText']).shape({
        weeklyGoalM: createDecimalSchema({ formatter, unit: formatter.distance, ...LIMITS.weeklyGoalM }),
        shoulderHeightM: createShoulderHeightSchema(formatter),
        walkMaxMs: thresholdSchema,
        trotMaxMs: thresholdSchema.test({
            name: 'increasing-thresholds',
            message: 'Running must start at a higher speed than trotting.',
            test: (trotMaxMs, { parent }) => trotMaxMs === null || trotMaxMs > (parent.walkMaxMs ?? 0),
        }),
        photoJpeg: mixed().nullable(),
    });
}

/** Returns the editor's initial values. `dog` is null for a new dog. */
export function getDogFormValues(dog, photoJpeg, formatter) {
    const { walkMaxMs, trotMaxMs } = dog ?? DEFAULT_THRESHOLDS;
    return {
        name: dog?.name ?? '',
        breed: dog?.breed ?? '',
        birthDate: dog?.birthDate ?? null,
        fitness: dog?.fitness ?? null,
        healthNotes: dog?.healthNotes ?? '',
        goalsText: dog?.goalsText ?? '',
        weeklyGoalM: formatter.distance.formatInput(dog?.weeklyGoalM),
        shoulderHeightM: formatter.height.formatInput(dog?.shoulderHeightM),
        walkMaxMs: formatter.speed.formatInput(walkMaxMs),
        trotMaxMs: formatter.speed.formatInput(trotMaxMs),
        photoJpeg,
    };
}

/** Saves the edited fields alone, so that an untouched one keeps its exact value and a co-owner's concurrent edit. */
export async function saveDogForm({ store, dogId, dog, changedValues, nowMillis }) {
    const { photoJpeg, weeklyGoalM, ...fields } = changedValues;
    const changes = {
        ...mapFields(fields, (value) => (value === '' ? null : value)),
        ...(weeklyGoalM === undefined ? {} : getWeeklyGoalChanges(dog, weeklyGoalM, nowMillis)),
    };

    await store.saveRecord('dog', { id: dogId }, changes);
    if (photoJpeg !== undefined) {
        await saveDogPhoto(store, dogId, photoJpeg);
    }
}
