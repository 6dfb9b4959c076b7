import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { object } from 'yup';

import { LIMITS } from '../../functions/shared/limits.js';
import { useAdapters } from '../context/AdaptersContext.jsx';
import { useDialog } from '../context/DialogContext.jsx';
import { useFormatter } from '../context/FormatterContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { getWeeklyGoalChanges } from '../domain/progress/weeklyGoal.js';
import { createDecimalSchema } from '../utils/createDecimalSchema.js';
import { useAction } from './useAction.js';
import { useEditorForm } from './useEditorForm.js';

function createGoalSchema(formatter) {
    return object({
        goalM: createDecimalSchema({
            formatter,
            unit: formatter.distance,
            ...LIMITS.weeklyGoalM,
            requiredMessage: 'Enter a distance for the week.',
        }),
    });
}

/** The goal editor's form, with `typedGoalM` (null while the text is not a valid goal) and `removeGoal`. */
export function useWeeklyGoalForm(dog) {
    const navigation = useNavigation();
    const { clock } = useAdapters();
    const { store } = useServices();
    const { confirm } = useDialog();
    const formatter = useFormatter();
    const schema = useMemo(() => createGoalSchema(formatter), [formatter]);

    const saveGoal = (goalM) => store.saveRecord('dog', { id: dog.id }, getWeeklyGoalChanges(dog, goalM, clock.now()));
    const form = useEditorForm({
        schema,
        defaultValues: { goalM: formatter.distance.formatInput(dog.weeklyGoalM) },
        onSave: (_values, { goalM }) => goalM !== undefined && saveGoal(goalM),
    });
    const { goalM } = schema.cast(useWatch({ control: form.control }));

    const [removeGoal] = useAction(async () => {
        const isConfirmed = await confirm({
            icon: 'flag-outline',
            tone: 'danger',
            title: 'Remove the weekly goal?',
            message: 'Weeks without a goal don’t count towards a streak.',
            confirmLabel: 'Remove',
        });
        if (isConfirmed) {
            await saveGoal(null);
            form.allowLeave();
            navigation.goBack();
        }
    });

    return { ...form, typedGoalM: goalM === null ? null : Math.round(goalM), removeGoal };
}
