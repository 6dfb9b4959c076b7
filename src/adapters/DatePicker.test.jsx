import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { setPlatform } from '../../tests/support/setPlatform.js';
import { LIGHT_THEME as mockTheme } from '../constants/theme.js';
import DatePicker from './DatePicker.jsx';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('../context/ThemeContext.jsx', () => ({ useTheme: () => mockTheme }));
jest.mock('../components/ui/Overlay.jsx', () => 'Overlay');
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

const INITIAL_DATE = new Date(2026, 9, 14);
const CHOSEN_DATE = new Date(2026, 2, 3);

afterEach(() => {
    jest.restoreAllMocks();
    jest.clearAllMocks();
});

describe('on Android', () => {
    const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

    beforeEach(() => setPlatform('android', 35));

    test('opens the dialog once, however often its parent renders', () => {
        render(<DatePicker value={INITIAL_DATE} onSelect={() => {}} />);

        screen.rerender(<DatePicker value={new Date(INITIAL_DATE.getTime() + 1)} onSelect={() => {}} />);

        expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });

    test('reports the date to the latest onSelect', () => {
        const onSelect = jest.fn();
        render(<DatePicker value={INITIAL_DATE} onSelect={() => {}} />);
        screen.rerender(<DatePicker value={INITIAL_DATE} onSelect={onSelect} />);

        getDialogOptions().onValueChange({ nativeEvent: {} }, CHOSEN_DATE);

        expect(onSelect).toHaveBeenCalledWith(CHOSEN_DATE);
    });

    test('calls onCancel when the dialog is dismissed', () => {
        const onCancel = jest.fn();
        render(<DatePicker value={INITIAL_DATE} onCancel={onCancel} />);

        getDialogOptions().onDismiss();

        expect(onCancel).toHaveBeenCalledTimes(1);
    });

    test('closes the dialog on unmount', () => {
        render(<DatePicker value={INITIAL_DATE} />).unmount();

        expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    });
});

describe('on iOS', () => {
    test('reports only the date that Done confirms', () => {
        const onSelect = jest.fn();
        render(<DatePicker value={INITIAL_DATE} onSelect={onSelect} />);

        fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', { nativeEvent: {} }, CHOSEN_DATE);
        fireEvent.press(screen.getByRole('button', { name: 'Done' }));

        expect(onSelect.mock.calls).toEqual([[CHOSEN_DATE]]);
    });

    test('clamps an initial value to the allowed range', () => {
        const onSelect = jest.fn();
        render(<DatePicker value={INITIAL_DATE} maximumDate={CHOSEN_DATE} onSelect={onSelect} />);

        fireEvent.press(screen.getByRole('button', { name: 'Done' }));

        expect(onSelect).toHaveBeenCalledWith(CHOSEN_DATE);
    });
});
