import { useState } from 'react';
import { useController } from 'react-hook-form';

import DogPicker from '../../dogs/DogPicker.jsx';
import PickerInput from '../../form/PickerInput.jsx';

export default function DogField({ control, dogs }) {
    const { field } = useController({ control, name: 'dogId' });
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    return (
        <>
            <PickerInput
                label="Dog"
                icon="paw-outline"
                valueText={dogs.find((dog) => dog.id === field.value)?.name}
                placeholder="Choose a dog"
                onPress={() => setIsPickerOpen(true)}
            />
            {isPickerOpen && (
                <DogPicker
                    title="Whose session was it?"
                    dogs={dogs}
                    selectedDogId={field.value}
                    onSelect={(dog) => field.onChange(dog.id)}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
}
