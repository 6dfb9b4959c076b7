import { useController } from 'react-hook-form';
import ChipGroup from '../ui/ChipGroup.jsx';
import SegmentedControl from '../ui/SegmentedControl.jsx';
import FieldFrame from './FieldFrame.jsx';

/** One choice among `options`, as a segmented control. An `isOptional` one uses chips, and a second tap clears it. */
export default function ChoiceField({ control, name, label, hint, options, isOptional = false, isDisabled }) {
    const { field, fieldState } = useController({ control, name });
    const { value, onChange } = field;

    return (
        <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
            {isOptional ? (
                <ChipGroup
                    label={label}
                    options={options}
                    value={value}
                    onChange={(choice) => onChange(choice === value ? null : choice)}
                />
            ) : (
                <SegmentedControl
                    label={label}
                    options={options}
                    value={value}
                    onChange={onChange}
                    isDisabled={isDisabled}
                />
            )}
        </FieldFrame>
    );
}
