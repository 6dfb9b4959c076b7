import { useController } from 'react-hook-form';
import { FITNESS_LEVELS } from '../../../functions/shared/schemas/dog.js';
import { FITNESS_LABELS } from '../../domain/dog/describeDog.js';
import FieldFrame from '../form/FieldFrame.jsx';
import SegmentedControl from '../ui/SegmentedControl.jsx';

const OPTIONS = FITNESS_LEVELS.map((value) => ({ value, label: FITNESS_LABELS[value] }));

/** The dog form's optional `fitness`, on one line. Tapping the chosen level clears it. */
export default function FitnessField({ control }) {
    const { value, onChange } = useController({ control, name: 'fitness' }).field;

    return (
        <FieldFrame label="Fitness">
            <SegmentedControl
                label="Fitness"
                options={OPTIONS}
                value={value}
                onChange={(level) => onChange(level === value ? null : level)}
            />
        </FieldFrame>
    );
}
