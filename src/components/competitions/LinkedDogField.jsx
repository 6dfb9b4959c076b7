import { useState } from 'react';
import { useController } from 'react-hook-form';

import { hasPermission } from '../../../functions/shared/roles.js';
import { useDogs } from '../../hooks/useDogs.js';
import DogPicker from '../dogs/DogPicker.jsx';
import PickerInput from '../form/PickerInput.jsx';

/** A form field whose value is the id of a dog that the user may record, or null. */
export default function LinkedDogField({ control, name, onSelect }) {
    const dogs = useDogs();
    const { field } = useController({ control, name });
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const dogName = dogs.find((dog) => dog.id === field.value)?.name ?? 'Another organizer’s dog';

    function selectDog(dog) {
        field.onChange(dog.id);
        onSelect(dog);
    }

    return (
        <>
            <PickerInput
                label="Linked dog"
                icon="paw-outline"
                valueText={field.value && dogName}
                placeholder="None"
                hint="Optional. A linked dog’s runs also appear in its history."
                onPress={() => setIsPickerOpen(true)}
                onClear={() => field.onChange(null)}
            />
            {isPickerOpen && (
                <DogPicker
                    dogs={dogs.filter((dog) => hasPermission(dog.role, 'record'))}
                    selectedDogId={field.value}
                    onSelect={selectDog}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
}
