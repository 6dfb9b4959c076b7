import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { LIMITS } from '../../../functions/shared/limits.js';
import { weightEntrySchema } from '../../../functions/shared/schemas/dog.js';
import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useDialog } from '../../context/DialogContext.jsx';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { formatWeightWithUnit } from '../../domain/dog/formatWeight.js';
import { useAction } from '../../hooks/useAction.js';
import { useEditorForm } from '../../hooks/useEditorForm.js';
import { useToday } from '../../hooks/useToday.js';
import { toCalendarDate } from '../../utils/calendarDate.js';
import { createDecimalSchema } from '../../utils/createDecimalSchema.js';
import DateField from '../form/DateField.jsx';
import NumberField from '../form/NumberField.jsx';
import Button from '../ui/Button.jsx';
import Card from '../ui/Card.jsx';
import ListRow from '../ui/ListRow.jsx';
import RowCard from '../ui/RowCard.jsx';
import Screen from '../ui/Screen.jsx';

function createWeightFormSchema(formatter) {
    const requiredMessage = 'Enter a weight.';
    return weightEntrySchema.pick(['date']).shape({
        kg: createDecimalSchema({ formatter, unit: formatter.weight, ...LIMITS.weightKg, requiredMessage }),
    });
}

/** Edits `entry`, or adds one dated `initialDate` (by default today) when it is null. */
export default function WeightForm({ dog, entry, latestEntry, initialDate }) {
    const navigation = useNavigation();
    const { createId } = useAdapters();
    const { store } = useServices();
    const { confirm } = useDialog();
    const formatter = useFormatter();
    const todayDate = toCalendarDate(useToday());
    const [entryKey] = useState(() => ({ id: entry?.id ?? createId(), parentId: dog.id }));

    const { control, submit, isSaving, allowLeave } = useEditorForm({
        schema: createWeightFormSchema(formatter),
        defaultValues: { kg: formatter.weight.formatInput(entry?.kg), date: entry?.date ?? initialDate ?? todayDate },
        onSave: (values, changedValues) => store.saveRecord('weightEntry', entryKey, entry ? changedValues : values),
    });

    const [deleteEntry] = useAction(async () => {
        const isConfirmed = await confirm({
            icon: 'trash-outline',
            tone: 'danger',
            title: 'Delete this weight?',
            message: 'It leaves the chart, and energy estimates use the weight before it.',
            confirmLabel: 'Delete',
        });
        if (!isConfirmed) return;

        await store.deleteRecord('weightEntry', entryKey);
        allowLeave();
        navigation.goBack();
    });

    return (
        <Screen
            title={entry ? 'Edit weight' : 'Add weight'}
            subtitle={dog.name}
            footer={<Button label="Save weight" isBusy={isSaving} onPress={submit} />}
        >
            <Card>
                <NumberField
                    control={control}
                    name="kg"
                    label="Weight"
                    icon="scale-outline"
                    suffix={formatter.weight.symbol}
                    autoFocus={!entry}
                    onSubmitEditing={submit}
                />
                <DateField
                    control={control}
                    name="date"
                    label="Date"
                    maximumDate={todayDate}
                    hint="Energy estimates use this weight from this day on."
                />
            </Card>
            {entry && (
                <Button label="Delete weight" icon="trash-outline" variant="dangerOutline" onPress={deleteEntry} />
            )}
            {!entry && latestEntry && (
                <RowCard>
                    <ListRow
                        icon="time"
                        title={formatWeightWithUnit(latestEntry.kg, formatter)}
                        subtitle={`Latest weight, ${formatter.formatDate(latestEntry.date)}`}
                    />
                </RowCard>
            )}
        </Screen>
    );
}
