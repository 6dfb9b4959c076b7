import { fireEvent, render, screen } from '@testing-library/react-native';
import { Commands } from 'react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent';

import { OverlayProvider } from '../../context/OverlayContext.jsx';
import { MIN_SEARCHABLE_DOG_COUNT } from '../../domain/dog/searchDogs.js';
import DogPicker from './DogPicker.jsx';

// The preset's TextInput mock omits the code that writes a controlled value back to the native input.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('@react-navigation/native', () => ({
    ...jest.requireActual('@react-navigation/native'),
    useNavigation: () => ({}),
}));
jest.mock('../../hooks/useDogs.js', () => ({ useDogs: () => [] }));

test('does not overwrite the native search text during typing', () => {
    const setTextAndSelection = jest.spyOn(Commands, 'setTextAndSelection').mockImplementation(() => {});
    const dogs = Array.from({ length: MIN_SEARCHABLE_DOG_COUNT }, (_, index) => ({
        id: `dog-${index}`,
        name: `Juno ${index}`,
        role: 'owner',
    }));
    render(
        <OverlayProvider>
            <DogPicker dogs={dogs} />
        </OverlayProvider>,
        { createNodeMock: () => ({}) },
    );

    fireEvent(screen.getByLabelText('Search dogs'), 'change', { nativeEvent: { text: 'J', eventCount: 1 } });

    expect(screen.getByLabelText('Search dogs').props.text).toBe('J');
    expect(setTextAndSelection).not.toHaveBeenCalled();
});
