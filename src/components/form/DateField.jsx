import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { parseCalendarDate, toCalendarDate } from '../../utils/calendarDate.js';
import PickerInput from './PickerInput.jsx';

/** A form field whose value, `minimumDate` and `maximumDate` are 'YYYY-MM-DD' strings. `isOptional` allows null. */
export default function DateField({
    control,
    name,
    minimumDate,
    maximumDate,
    isOptional = false,
    placeholder = 'Choose a date',
    ...inputProps
}) {
    const { clock, DatePicker } = useAdapters();
    const formatter = useFormatter();
    const { field, fieldState } = useController({ control, name });
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    function openPicker() {
        Keyboard.dismiss();
        setIsPickerOpen(true);
    }

    function selectDate(date) {
        setIsPickerOpen(false);
        field.onChange(toCalendarDate(date));
    }

    return (
        <>
            <PickerInput
                icon="calendar-outline"
                valueText={field.value && formatter.formatDate(field.value)}
                placeholder={placeholder}
                error={fieldState.error?.message}
                onPress={openPicker}
                onClear={isOptional ? () => field.onChange(null) : undefined}
                {...inputProps}
            />
            {isPickerOpen && (
                <DatePicker
                    value={field.value ? parseCalendarDate(field.value) : new Date(clock.now())}
                    minimumDate={minimumDate ? parseCalendarDate(minimumDate) : undefined}
                    maximumDate={maximumDate ? parseCalendarDate(maximumDate) : undefined}
                    onSelect={selectDate}
                    onCancel={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
}
