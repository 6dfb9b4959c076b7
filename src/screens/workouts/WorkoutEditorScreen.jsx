import DogAccessGuard from '../../components/dogs/DogAccessGuard.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import ErrorState from '../../components/ui/ErrorState.jsx';
import LoadingState from '../../components/ui/LoadingState.jsx';
import Screen from '../../components/ui/Screen.jsx';
import WorkoutDetails from '../../components/workouts/WorkoutDetails.jsx';
import WorkoutForm from '../../components/workouts/WorkoutForm.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { canEditDogWorkout } from '../../domain/workout/canEditDogWorkout.js';
import { BLANK_WORKOUT, WORKOUT_TEMPLATES } from '../../domain/workout/templates.js';
import { useWorkouts } from '../../hooks/useWorkouts.js';

/** Params: `workoutId` (with `dogId` if it is attached to a dog), `templateId`, or none for a blank workout. */
export default function WorkoutEditorScreen({ route }) {
    const { workoutId, dogId, templateId } = route.params ?? {};

    if (!workoutId) {
        return <WorkoutForm isNew workout={WORKOUT_TEMPLATES.find(({ id }) => id === templateId) ?? BLANK_WORKOUT} />;
    }
    if (!dogId) {
        return <SavedWorkout workoutId={workoutId} />;
    }
    return (
        <DogAccessGuard dogId={dogId} permission="read" title="Workout">
            {(dog) => <SavedWorkout workoutId={workoutId} dog={dog} />}
        </DogAccessGuard>
    );
}

function SavedWorkout({ workoutId, dog }) {
    const { userId } = useServices();
    const { status, workouts, retry } = useWorkouts(dog?.id);
    const workout = workouts.find(({ id }) => id === workoutId);

    if (!workout) {
        return (
            <Screen title="Workout">
                {status === 'loading' && <LoadingState />}
                {status === 'error' && <ErrorState onRetry={retry} />}
                {status === 'ready' && (
                    <EmptyState
                        icon="trash-outline"
                        tone="neutral"
                        title="This workout was deleted"
                        message="Sessions that followed it keep their results."
                    />
                )}
            </Screen>
        );
    }
    if (dog && !canEditDogWorkout(workout, dog.role, userId)) {
        return <WorkoutDetails workout={workout} dog={dog} />;
    }
    return <WorkoutForm workout={workout} dog={dog} />;
}
