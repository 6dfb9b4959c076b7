import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { STEP_GAITS } from '../../../functions/shared/schemas/workout.js';
import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { STEP_GAIT_LABELS } from '../../domain/workout/describeWorkout.js';
import {
    createStepFormSchema,
    getStepFormValues,
    getStepFromForm,
    isTimedStep,
} from '../../domain/workout/stepForm.js';
import ChoiceField from '../form/ChoiceField.jsx';
import NumberField from '../form/NumberField.jsx';
import BottomSheet from '../ui/BottomSheet.jsx';
import Button from '../ui/Button.jsx';
import TextButton from '../ui/TextButton.jsx';

const GAIT_OPTIONS = STEP_GAITS.map((gait) => ({ value: gait, label: STEP_GAIT_LABELS[gait] }));
const TARGET_OPTIONS = [
    { value: 'time', label: 'Time' },
    { value: 'distance', label: 'Distance' },
];

/** Edits `step`, or without one makes a new step. `onSave` and `onMoveUp` receive the edited step. */
export default function StepSheet({ step, canMoveUp, onSave, onMoveUp, onRemove, onClose }) {
    const formatter = useFormatter();
    const { control, handleSubmit, formState } = useForm({
        resolver: yupResolver(createStepFormSchema(formatter)),
        defaultValues: getStepFormValues(step, formatter),
    });
    const { dirtyFields } = formState;
    const [gait, target] = useWatch({ control, name: ['gait', 'target'] });

    const submitTo = (onSubmit) =>
        handleSubmit((values) => {
            // An untouched distance keeps its stored value, which the field shows rounded.
            const distanceM = dirtyFields.distanceM ? values.distanceM : step?.distanceM;
            onSubmit(getStepFromForm({ ...values, distanceM }));
        });

    return (
        <BottomSheet
            title={step ? 'Edit step' : 'New step'}
            onClose={onClose}
            footer={<Button label={step ? 'Done' : 'Add step'} onPress={submitTo(onSave)} />}
        >
            <View style={styles.fields}>
                <ChoiceField control={control} name="gait" label="Gait" options={GAIT_OPTIONS} />
                {gait !== 'rest' && (
                    <ChoiceField control={control} name="target" label="Ends after" options={TARGET_OPTIONS} />
                )}
                {isTimedStep({ gait, target }) ? (
                    <View style={styles.row}>
                        <NumberField
                            control={control}
                            name="minutes"
                            label="Minutes"
                            selectTextOnFocus
                            style={styles.column}
                        />
                        <NumberField
                            control={control}
                            name="seconds"
                            label="Seconds"
                            isInteger
                            selectTextOnFocus
                            style={styles.column}
                        />
                    </View>
                ) : (
                    <NumberField
                        control={control}
                        name="distanceM"
                        label="Length"
                        suffix={formatter.shortDistance.symbol}
                    />
                )}
                {step && (
                    <View style={styles.actions}>
                        <TextButton icon="trash-outline" label="Remove step" color="danger" onPress={onRemove} />
                        {canMoveUp && <TextButton icon="arrow-up" label="Move up" onPress={submitTo(onMoveUp)} />}
                    </View>
                )}
            </View>
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    fields: { gap: SPACING.md, paddingVertical: SPACING.sm },
    row: { flexDirection: 'row', gap: SPACING.md },
    column: { flex: 1 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
