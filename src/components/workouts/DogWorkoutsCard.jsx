import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { hasPermission } from '../../../functions/shared/roles.js';
import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useWorkouts } from '../../hooks/useWorkouts.js';
import Banner from '../ui/Banner.jsx';
import ListRow from '../ui/ListRow.jsx';
import RowCard from '../ui/RowCard.jsx';
import SectionHeader from '../ui/SectionHeader.jsx';
import WorkoutRow from './WorkoutRow.jsx';
import WorkoutSheet from './WorkoutSheet.jsx';

export default function DogWorkoutsCard({ dog }) {
    const navigation = useNavigation();
    const { createId } = useAdapters();
    const { store } = useServices();
    const { status, workouts, retry } = useWorkouts(dog.id);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const [attachWorkout] = useAction((workout) =>
        store.saveRecord('dogWorkout', { id: createId(), parentId: dog.id }, workout),
    );

    const canAttach = hasPermission(dog.role, 'record');
    if (status === 'error') {
        return <Banner message="This dog’s workouts couldn’t be read." actionLabel="Try again" onAction={retry} />;
    }
    if (workouts.length === 0 && !canAttach) {
        return null;
    }

    return (
        <>
            <SectionHeader title="Workouts" />
            <RowCard>
                {workouts.map((workout) => (
                    <WorkoutRow
                        key={workout.id}
                        workout={workout}
                        onPress={() => navigation.navigate('WorkoutEditor', { dogId: dog.id, workoutId: workout.id })}
                    />
                ))}
                {canAttach && (
                    <ListRow
                        icon="add"
                        title="Attach a workout"
                        subtitle="Everyone with access can see it"
                        onPress={() => setIsSheetOpen(true)}
                    />
                )}
            </RowCard>
            {isSheetOpen && (
                <WorkoutSheet
                    title="Attach a workout"
                    subtitle={`${dog.name} gets a copy, which you can then adjust.`}
                    actionIcon="add"
                    onSelect={attachWorkout}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}
