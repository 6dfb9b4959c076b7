import { useState } from 'react';

import Input from '../../src/components/form/Input.jsx';
import BottomSheet from '../../src/components/ui/BottomSheet.jsx';
import Button from '../../src/components/ui/Button.jsx';
import { parseCalendarDate, toCalendarDate } from '../../src/utils/calendarDate.js';

function parseDateInRange(text, minimumDate, maximumDate) {
    const date = parseCalendarDate(text);
    const isValid = /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(date.getTime());
    return isValid && !(date < minimumDate) && !(date > maximumDate) ? date : null;
}

/** The `DatePicker` adapter of the browser preview and the tests, where the system's picker does not exist. */
export default function TypedDatePicker({ value, minimumDate, maximumDate, onSelect, onCancel }) {
    const [text, setText] = useState(toCalendarDate(value));
    const date = parseDateInRange(text, minimumDate, maximumDate);

    return (
        <BottomSheet
            title="Choose a date"
            onClose={onCancel}
            footer={<Button label="Done" isDisabled={!date} onPress={() => onSelect(date)} />}
        >
            <Input
                label="Date (YYYY-MM-DD)"
                value={text}
                onChangeText={setText}
                error={date ? undefined : 'Enter a date in the allowed range.'}
            />
        </BottomSheet>
    );
}
