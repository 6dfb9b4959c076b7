import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import BottomSheet from '../components/ui/BottomSheet.jsx';
import Button from '../components/ui/Button.jsx';
import { useTheme } from '../context/ThemeContext.jsx';

/** The system's date picker, open while mounted. It calls `onSelect(date)` or `onCancel()` once. */
export default function DatePicker({ value, minimumDate, maximumDate, ...callbacks }) {
    const Picker = Platform.OS === 'android' ? AndroidDateDialog : IosDateSheet;
    const initialDate = new Date(Math.min(Math.max(value, minimumDate ?? value), maximumDate ?? Infinity));
    return <Picker initialDate={initialDate} range={{ minimumDate, maximumDate }} {...callbacks} />;
}

// The library's component reopens the dialog, and resets its selection, whenever a callback changes identity.
function AndroidDateDialog({ initialDate, range, onSelect, onCancel }) {
    const selectDate = useEffectEvent((_event, date) => onSelect(date));
    const cancelSelection = useEffectEvent(() => onCancel());
    const [options] = useState({ mode: 'date', value: initialDate, ...range });

    useEffect(() => {
        DateTimePickerAndroid.open({
            ...options,
            onValueChange: selectDate,
            onDismiss: cancelSelection,
            onError: cancelSelection,
        });
        return () => {
            DateTimePickerAndroid.dismiss('date');
        };
    }, [options]);

    return null;
}

// The inline calendar also reports a change of month or year, so a button confirms the date.
function IosDateSheet({ initialDate, range, onSelect, onCancel }) {
    const { colors, isDark } = useTheme();
    const [selectedDate, setSelectedDate] = useState(initialDate);

    return (
        <BottomSheet
            title="Choose a date"
            onClose={onCancel}
            footer={<Button label="Done" onPress={() => onSelect(selectedDate)} />}
        >
            <DateTimePicker
                mode="date"
                display="inline"
                value={selectedDate}
                {...range}
                accentColor={colors.link}
                themeVariant={isDark ? 'dark' : 'light'}
                onValueChange={(_event, date) => setSelectedDate(date)}
                style={styles.calendar}
            />
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    calendar: { alignSelf: 'center' },
});
