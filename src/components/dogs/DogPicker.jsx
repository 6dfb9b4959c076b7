import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ROLE_LABELS } from '../../../functions/shared/roles.js';
import { MIN_SEARCHABLE_DOG_COUNT, searchDogs } from '../../domain/dog/searchDogs.js';
import { useDogs } from '../../hooks/useDogs.js';
import AppText from '../ui/AppText.jsx';
import BottomSheet from '../ui/BottomSheet.jsx';
import Button from '../ui/Button.jsx';
import OptionRow from '../ui/OptionRow.jsx';
import RowList from '../ui/RowList.jsx';
import DogAvatar from './DogAvatar.jsx';
import DogSearchInput from './DogSearchInput.jsx';

const describeOption = (dog) => [dog.breed, dog.role !== 'owner' && ROLE_LABELS[dog.role]].filter(Boolean).join(' · ');

/** A sheet, shown while mounted, of `dogs` (by default all). A choice calls `onClose()` and then `onSelect(dog)`. */
export default function DogPicker({ title = 'Choose a dog', dogs, selectedDogId, onSelect, onClose }) {
    const navigation = useNavigation();
    const allDogs = useDogs();

    function selectDog(dog) {
        onClose();
        onSelect(dog);
    }

    function openDogList() {
        onClose();
        navigation.navigate('Tabs', { screen: 'Dogs' }, { pop: true });
    }

    return (
        <BottomSheet
            title={title}
            onClose={onClose}
            footer={<Button label="All dogs" icon="paw-outline" variant="secondary" onPress={openDogList} />}
        >
            <DogOptions dogs={dogs ?? allDogs} selectedDogId={selectedDogId} onSelect={selectDog} />
        </BottomSheet>
    );
}

function DogOptions({ dogs, selectedDogId, onSelect }) {
    const [query, setQuery] = useState('');
    const matchingDogs = searchDogs(dogs, query);

    return (
        <>
            {dogs.length >= MIN_SEARCHABLE_DOG_COUNT && <DogSearchInput query={query} onChange={setQuery} />}
            {matchingDogs.length === 0 && (
                <AppText variant="secondary">
                    {query ? 'No dog matches that search.' : 'There is no dog to choose. Add one under All dogs.'}
                </AppText>
            )}
            <RowList>
                {matchingDogs.map((dog) => (
                    <OptionRow
                        key={dog.id}
                        title={dog.name}
                        subtitle={describeOption(dog)}
                        leading={<DogAvatar dog={dog} />}
                        isSelected={dog.id === selectedDogId}
                        onPress={() => onSelect(dog)}
                    />
                ))}
            </RowList>
        </>
    );
}
