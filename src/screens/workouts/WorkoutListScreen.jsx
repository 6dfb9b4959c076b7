import Button from '../../components/ui/Button.jsx';
import ErrorState from '../../components/ui/ErrorState.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import ListRow from '../../components/ui/ListRow.jsx';
import LoadingState from '../../components/ui/LoadingState.jsx';
import RowCard from '../../components/ui/RowCard.jsx';
import Screen from '../../components/ui/Screen.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import WorkoutRow from '../../components/workouts/WorkoutRow.jsx';
import { WORKOUT_TEMPLATES } from '../../domain/workout/templates.js';
import { useWorkouts } from '../../hooks/useWorkouts.js';

export default function WorkoutListScreen({ navigation }) {
    const { status, workouts, retry } = useWorkouts();
    const openEditor = (params) => navigation.navigate('WorkoutEditor', params);

    return (
        <Screen
            title="Workouts"
            headerRight={
                <IconButton
                    icon="volume-high-outline"
                    label="Cue settings"
                    onPress={() => navigation.navigate('CueSettings')}
                />
            }
            footer={<Button label="New workout" icon="add" onPress={() => openEditor()} />}
        >
            <SectionHeader title="My workouts" />
            {status === 'loading' && <LoadingState />}
            {status === 'error' && <ErrorState onRetry={retry} />}
            {status === 'ready' && (
                <RowCard>
                    {workouts.length === 0 && (
                        <ListRow
                            icon="list"
                            title="None yet"
                            subtitle="Adjust a template below, or build one step by step."
                        />
                    )}
                    {workouts.map((workout) => (
                        <WorkoutRow
                            key={workout.id}
                            workout={workout}
                            onPress={() => openEditor({ workoutId: workout.id })}
                        />
                    ))}
                </RowCard>
            )}

            <SectionHeader
                title="Templates"
                subtitle="Starting points to adjust for your dog, not veterinary advice."
            />
            <RowCard>
                {WORKOUT_TEMPLATES.map((template) => (
                    <WorkoutRow
                        key={template.id}
                        workout={template}
                        onPress={() => openEditor({ templateId: template.id })}
                    />
                ))}
            </RowCard>
        </Screen>
    );
}
