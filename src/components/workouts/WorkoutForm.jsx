import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { LIMITS } from '../../../functions/shared/limits.js';
import { workoutSchema } from '../../../functions/shared/schemas/workout.js';
import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useDialog } from '../../context/DialogContext.jsx';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { getWorkoutContent } from '../../domain/workout/steps.js';
import { useAction } from '../../hooks/useAction.js';
import { useEditorForm } from '../../hooks/useEditorForm.js';
import { createDecimalSchema } from '../../utils/createDecimalSchema.js';
import NumberField from '../form/NumberField.jsx';
import TextField from '../form/TextField.jsx';
import Button from '../ui/Button.jsx';
import Screen from '../ui/Screen.jsx';
import SectionHeader from '../ui/SectionHeader.jsx';
import BlocksField from './BlocksField.jsx';
import WorkoutOverviewCard from './WorkoutOverviewCard.jsx';

/** Edits the saved `workout`, or with `isNew` saves a copy of it. With `dog`, the workout is attached to that dog. */
export default function WorkoutForm({ workout, isNew, dog }) {
    const navigation = useNavigation();
    const { createId } = useAdapters();
    const { store } = useServices();
    const { confirm } = useDialog();
    const formatter = useFormatter();
    const recordType = dog ? 'dogWorkout' : 'workout';
    const [recordKey] = useState(() => ({ id: isNew ? createId() : workout.id, parentId: dog?.id }));

    const { control, submit, isSaving, allowLeave } = useEditorForm({
        schema: workoutSchema.shape({
            speedCeilingMs: createDecimalSchema({ formatter, unit: formatter.speed, ...LIMITS.thresholdMs }),
        }),
        defaultValues: {
            ...getWorkoutContent(workout),
            speedCeilingMs: formatter.speed.formatInput(workout.speedCeilingMs),
        },
        onSave: (values, changedValues) =>
            store.saveRecord(recordType, recordKey, { ...(isNew && getWorkoutContent(workout)), ...changedValues }),
    });
    const blocks = useWatch({ control, name: 'blocks' });

    const [deleteWorkout] = useAction(async () => {
        const isConfirmed = await confirm({
            icon: 'trash-outline',
            tone: 'danger',
            title: 'Delete this workout?',
            message: `${dog ? `It goes for everyone who can see ${dog.name}. ` : ''}Sessions that followed it keep their results.`,
            confirmLabel: 'Delete',
        });
        if (isConfirmed) {
            await store.deleteRecord(recordType, recordKey);
            allowLeave();
            navigation.goBack();
        }
    });

    return (
        <Screen
            title={isNew ? 'New workout' : 'Edit workout'}
            subtitle={dog && `For ${dog.name}`}
            footer={<Button label="Save workout" isBusy={isSaving} onPress={submit} />}
        >
            {blocks.length > 0 && <WorkoutOverviewCard blocks={blocks} />}
            <TextField
                control={control}
                name="name"
                label="Name"
                placeholder="Tuesday intervals"
                returnKeyType="done"
            />
            <NumberField
                control={control}
                name="speedCeilingMs"
                label="Speed ceiling (optional)"
                suffix={formatter.speed.symbol}
                hint="Trotwell warns you when the dog goes faster."
            />
            <SectionHeader title="Steps" subtitle="The steps of a block repeat together." />
            <BlocksField control={control} />
            {!isNew && (
                <Button label="Delete workout" icon="trash-outline" variant="dangerOutline" onPress={deleteWorkout} />
            )}
        </Screen>
    );
}
