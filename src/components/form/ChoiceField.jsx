import { useController } from 'react-hook-form';
import SegmentedControl from '../ui/SegmentedControl.jsx';
import FieldFrame from './FieldFrame.jsx';

/** One choice among `options`, as a segmented control. */
export default function ChoiceField({ control, name, label, hint, options }) {
    const { field, fieldState } = useController({ control, name });
    const { value, onChange } = field;

    return (
        <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
            <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
        </FieldFrame>
    );
}
