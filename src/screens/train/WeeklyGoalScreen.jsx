import DogAccessGuard from '../../components/dogs/DogAccessGuard.jsx';
import NumberField from '../../components/form/NumberField.jsx';
import GoalPreviewCard from '../../components/progress/GoalPreviewCard.jsx';
import Button from '../../components/ui/Button.jsx';
import Card from '../../components/ui/Card.jsx';
import ChipGroup from '../../components/ui/ChipGroup.jsx';
import Screen from '../../components/ui/Screen.jsx';
import TextButton from '../../components/ui/TextButton.jsx';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useWeeklyGoalForm } from '../../hooks/useWeeklyGoalForm.js';

const TITLE = 'Weekly goal';
const SUGGESTED_GOALS_BY_UNIT = { km: [3, 5, 10, 20], mi: [2, 5, 10, 15] };

export default function WeeklyGoalScreen({ route }) {
    return (
        <DogAccessGuard dogId={route.params.dogId} permission="edit" title={TITLE}>
            {(dog) => <WeeklyGoalEditor dog={dog} />}
        </DogAccessGuard>
    );
}

function WeeklyGoalEditor({ dog }) {
    const { distance, unitsDistance } = useFormatter();
    const { control, setValue, submit, isSaving, typedGoalM, removeGoal } = useWeeklyGoalForm(dog);
    const hasGoal = Boolean(dog.weeklyGoalM);
    const suggestions = SUGGESTED_GOALS_BY_UNIT[unitsDistance].map((goal) => ({
        value: Math.round(distance.toSi(goal)),
        label: `${goal} ${distance.symbol}`,
    }));

    function selectSuggestion(goalM) {
        setValue('goalM', distance.formatInput(goalM), { shouldDirty: true, shouldValidate: true });
    }

    return (
        <Screen
            title={TITLE}
            subtitle={dog.name}
            footer={<Button label="Save goal" isBusy={isSaving} onPress={submit} />}
        >
            <GoalPreviewCard dog={dog} goalM={typedGoalM} />
            <Card>
                <NumberField
                    control={control}
                    name="goalM"
                    label="Distance per week"
                    icon="flag-outline"
                    suffix={distance.symbol}
                    hint={
                        hasGoal
                            ? 'A change counts from this week. Earlier weeks keep the goal they had.'
                            : 'Meet it week after week, Monday to Sunday, to build a streak.'
                    }
                    onSubmitEditing={submit}
                />
                <ChipGroup
                    label="Suggested goals"
                    options={suggestions}
                    value={typedGoalM}
                    onChange={selectSuggestion}
                />
            </Card>
            {hasGoal && <TextButton label="Remove goal" color="danger" onPress={removeGoal} />}
        </Screen>
    );
}
