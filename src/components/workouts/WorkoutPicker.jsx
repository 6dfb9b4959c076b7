import { useState } from 'react';

import { useWorkouts } from '../../hooks/useWorkouts.js';
import Button from '../ui/Button.jsx';
import WorkoutSheet from './WorkoutSheet.jsx';

/** The button beside Start. Choosing a workout in its sheet calls `onStart(workout)`. */
export default function WorkoutPicker({ dog, onStart }) {
    const [isOpen, setIsOpen] = useState(false);
    const dogWorkouts = useWorkouts(dog.id);

    return (
        <>
            <Button
                label="Workout"
                accessibilityLabel="Start a workout"
                variant="secondary"
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <WorkoutSheet
                    title="Start a workout"
                    subtitle="Trotwell calls out each step as it comes."
                    actionIcon="play"
                    leadingGroup={{ title: `For ${dog.name}`, ...dogWorkouts }}
                    onSelect={(workout) => onStart({ ...workout, startOffsetSec: 0 })}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
