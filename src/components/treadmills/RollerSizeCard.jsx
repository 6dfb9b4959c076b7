import { useWatch } from 'react-hook-form';

import { useFormatter } from '../../context/FormatterContext.jsx';
import { getFormDiameterMm } from '../../domain/calibration/formSchemas.js';
import { DEFAULT_ROLLER_MEASURE, formatDiameter, formatRollerSizeInput } from '../../domain/calibration/rollerSize.js';
import { isDeepEqual } from '../../utils/isDeepEqual.js';
import NumberField from '../form/NumberField.jsx';
import Card from '../ui/Card.jsx';
import SectionHeader from '../ui/SectionHeader.jsx';
import SegmentedControl from '../ui/SegmentedControl.jsx';
import RollerDrawing from './RollerDrawing.jsx';
import UnitSwitch from './UnitSwitch.jsx';

const DIMENSION_OPTIONS = [
    { value: 'diameter', label: 'Diameter' },
    { value: 'circumference', label: 'Circumference' },
];

/** The roller fields of `useTreadmillForm`. */
export default function RollerSizeCard({ form: { control, setValue, trigger, formState } }) {
    const formatter = useFormatter();
    const values = useWatch({ control });
    const { rollerMeasure, knownDiameterMm } = values;
    const diameterMm = getFormDiameterMm(values, formatter);
    const isConverted = diameterMm !== null && !isDeepEqual(rollerMeasure, DEFAULT_ROLLER_MEASURE);

    // A known size is converted. Typed text stays, because the switch then corrects what it was typed in.
    function changeMeasure(changes) {
        const measure = { ...rollerMeasure, ...changes };
        setValue('rollerMeasure', measure, { shouldDirty: true });
        if (knownDiameterMm !== null) {
            setValue('rollerSize', formatRollerSizeInput(knownDiameterMm, measure, formatter));
        } else if (formState.isSubmitted) {
            trigger('rollerSize');
        }
    }

    function changeText(text) {
        setValue('knownDiameterMm', null, { shouldDirty: true });
        setValue('rollerSize', text, { shouldDirty: true, shouldValidate: formState.isSubmitted });
    }

    return (
        <Card>
            <SectionHeader title="Roller size" subtitle="Measure the roller that the sensor is on" />
            <RollerDrawing dimension={rollerMeasure.dimension} />
            <SegmentedControl
                label="What you measured"
                options={DIMENSION_OPTIONS}
                value={rollerMeasure.dimension}
                onChange={(dimension) => changeMeasure({ dimension })}
            />
            <NumberField
                control={control}
                name="rollerSize"
                label={`Roller ${rollerMeasure.dimension}`}
                hint={isConverted ? `That is a diameter of ${formatDiameter(diameterMm, formatter)}.` : undefined}
                onChangeText={changeText}
                trailing={
                    <UnitSwitch
                        symbols={['mm', 'in']}
                        value={rollerMeasure.unit}
                        onChange={(unit) => changeMeasure({ unit })}
                    />
                }
            />
        </Card>
    );
}
