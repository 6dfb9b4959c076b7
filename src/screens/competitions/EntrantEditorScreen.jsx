import { useWatch } from 'react-hook-form';

import { LIMITS } from '../../../functions/shared/limits.js';
import { entrantSchema } from '../../../functions/shared/schemas/competition.js';
import EventBoundary from '../../components/competitions/EventBoundary.jsx';
import LinkedDogField from '../../components/competitions/LinkedDogField.jsx';
import ReadOnlyBanner from '../../components/competitions/ReadOnlyBanner.jsx';
import TextField from '../../components/form/TextField.jsx';
import Button from '../../components/ui/Button.jsx';
import Card from '../../components/ui/Card.jsx';
import ChipGroup from '../../components/ui/ChipGroup.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { listClassNames } from '../../domain/competition/entrants.js';
import { normalizeEntryText } from '../../domain/competition/splitListLine.js';
import { useEditorForm } from '../../hooks/useEditorForm.js';
import { describeError } from '../../utils/describeError.js';

const MESSAGE_BY_REASON = { full: `A competition holds ${LIMITS.entrantCount} dogs.` };

const entrantFormSchema = entrantSchema.pick(['dogId']).shape({
    name: entrantSchema.fields.name.transform(normalizeEntryText),
    className: entrantSchema.fields.className.transform((text) => normalizeEntryText(text ?? '') || null),
});

function EntrantForm({ event, entrant }) {
    const { competitions } = useServices();
    const { showToast } = useToast();
    const competitionId = event.competition.id;
    const classOptions = listClassNames(event.entrants).map((className) => ({ value: className, label: className }));

    const { control, submit, isSaving, setValue, getValues } = useEditorForm({
        schema: entrantFormSchema,
        defaultValues: {
            name: entrant?.name ?? '',
            className: entrant?.className ?? '',
            dogId: entrant?.dogId ?? null,
        },
        async onSave(values, changedValues) {
            if (entrant) {
                await competitions.updateEntrant(competitionId, entrant.id, changedValues);
            } else {
                await competitions.addEntrants(competitionId, [values]);
                showToast({ message: `${values.name} joins the end of the queue.`, tone: 'success' });
            }
        },
        getErrorMessage: (error) => describeError(error, MESSAGE_BY_REASON),
    });
    const className = useWatch({ control, name: 'className' });
    const changeField = (name, value) => setValue(name, value, { shouldDirty: true, shouldValidate: true });

    return (
        <Screen
            title={entrant ? 'Edit entrant' : 'Add a dog'}
            subtitle={event.competition.name}
            footer={<Button label={entrant ? 'Save' : 'Add to the queue'} isBusy={isSaving} onPress={submit} />}
        >
            <ReadOnlyBanner event={event} />
            <Card>
                <TextField
                    control={control}
                    name="name"
                    label="Dog’s name"
                    autoFocus={!entrant}
                    autoCapitalize="words"
                    autoCorrect={false}
                    returnKeyType="done"
                    onSubmitEditing={submit}
                />
                <TextField
                    control={control}
                    name="className"
                    label="Class"
                    placeholder="Optional, such as Small or Veteran"
                    autoCapitalize="words"
                    returnKeyType="done"
                    onSubmitEditing={submit}
                />
                {classOptions.length > 0 && (
                    <ChipGroup
                        label="Classes in this competition"
                        options={classOptions}
                        value={className}
                        onChange={(value) => changeField('className', value)}
                        isScrollable
                    />
                )}
                <LinkedDogField
                    control={control}
                    name="dogId"
                    onSelect={(dog) => changeField('name', getValues('name') || dog.name)}
                />
            </Card>
        </Screen>
    );
}

export default function EntrantEditorScreen({ route }) {
    const { competitionId, entrantId } = route.params;
    return (
        <EventBoundary competitionId={competitionId} title="Entrant">
            {(event) => <EntrantForm event={event} entrant={event.entrants.find(({ id }) => id === entrantId)} />}
        </EventBoundary>
    );
}
