import { useState } from 'react';
import { hasPermission } from '../../../functions/shared/roles.js';
import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useEditorForm } from '../../hooks/useEditorForm.js';
import { useToday } from '../../hooks/useToday.js';
import { createDogFormSchema, getDogFormValues, saveDogForm } from '../../services/dogs/dogForm.js';
import { toCalendarDate } from '../../utils/calendarDate.js';
import DateField from '../form/DateField.jsx';
import NumberField from '../form/NumberField.jsx';
import TextField from '../form/TextField.jsx';
import Button from '../ui/Button.jsx';
import Card from '../ui/Card.jsx';
import Screen from '../ui/Screen.jsx';
import SectionHeader from '../ui/SectionHeader.jsx';
import DeleteDogButton from './DeleteDogButton.jsx';
import FitnessField from './FitnessField.jsx';
import GaitZoneFields from './GaitZoneFields.jsx';
import PhotoField from './PhotoField.jsx';

/** Edits `dog`, or creates one when it is null. */
export default function DogForm({ dog, photoJpeg }) {
    const { clock, createId } = useAdapters();
    const { store } = useServices();
    const formatter = useFormatter();
    const todayMillis = useToday();
    // Fixed at mount, so that saving again after a failure cannot create a second dog.
    const [dogId] = useState(() => dog?.id ?? createId());

    const { control, setFocus, setValue, submit, isSaving, allowLeave } = useEditorForm({
        schema: createDogFormSchema(formatter),
        defaultValues: getDogFormValues(dog, photoJpeg, formatter),
        async onSave(_values, changedValues) {
            await saveDogForm({ store, dogId, dog, changedValues, nowMillis: clock.now() });
            if (!dog) await store.preferences.update({ selectedDogId: dogId });
        },
    });

    return (
        <Screen
            title={dog ? 'Edit dog' : 'Add a dog'}
            subtitle={dog ? dog.name : 'Only the name is needed'}
            footer={<Button label="Save dog" isBusy={isSaving} onPress={submit} />}
        >
            <PhotoField control={control} />
            <Card>
                <TextField
                    control={control}
                    name="name"
                    label="Name"
                    autoCapitalize="words"
                    autoComplete="off"
                    autoCorrect={false}
                    returnKeyType="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => setFocus('breed')}
                />
                <TextField
                    control={control}
                    name="breed"
                    label="Breed"
                    placeholder="Optional"
                    autoCapitalize="words"
                    returnKeyType="done"
                />
                <DateField
                    control={control}
                    name="birthDate"
                    label="Birth date"
                    placeholder="Optional"
                    maximumDate={toCalendarDate(todayMillis)}
                    isOptional
                />
                <FitnessField control={control} />
            </Card>
            <Card>
                <SectionHeader title="Training" />
                <NumberField
                    control={control}
                    name="weeklyGoalM"
                    label="Weekly goal"
                    suffix={formatter.distance.symbol}
                    placeholder="Optional"
                />
                <TextField
                    control={control}
                    name="goalsText"
                    label="Training goals"
                    placeholder="What are you working towards?"
                    multiline
                />
                <TextField
                    control={control}
                    name="healthNotes"
                    label="Health notes"
                    placeholder="Injuries, medication, advice from the vet"
                    hint="Shown in the PDF report, and to anyone you share this dog with."
                    multiline
                />
            </Card>
            <GaitZoneFields control={control} setValue={setValue} />
            {dog && hasPermission(dog.role, 'manage') && <DeleteDogButton dog={dog} onDeleted={allowLeave} />}
        </Screen>
    );
}
