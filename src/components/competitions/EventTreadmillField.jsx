import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';

import { useDialog } from '../../context/DialogContext.jsx';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { formatDiameter } from '../../domain/calibration/rollerSize.js';
import PickerInput from '../form/PickerInput.jsx';
import TreadmillPicker from '../treadmills/TreadmillPicker.jsx';

/** A form field whose value is a treadmill. When `hasRuns`, a choice with another roller diameter asks first. */
export default function EventTreadmillField({ control, name, defaultTreadmill, hasRuns }) {
    const formatter = useFormatter();
    const { confirm } = useDialog();
    const { field, fieldState } = useController({ control, name });
    const { value, onChange } = field;
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const describeRoller = (treadmill) => formatDiameter(treadmill.rollerDiameterMm, formatter);

    // An account's first treadmill is added from the picker, while this form is already open.
    useEffect(() => {
        if (!value && defaultTreadmill) {
            onChange(defaultTreadmill);
        }
    }, [value, onChange, defaultTreadmill]);

    async function selectTreadmill(treadmill) {
        const needsConfirmation = hasRuns && treadmill.rollerDiameterMm !== value.rollerDiameterMm;
        const isConfirmed =
            !needsConfirmation ||
            (await confirm({
                icon: 'resize-outline',
                tone: 'warning',
                title: 'Change the roller size?',
                message: `The runs so far keep their results, measured with ${describeRoller(value)}. Later runs are measured with ${describeRoller(treadmill)}.`,
                confirmLabel: 'Change',
            }));
        if (isConfirmed) {
            onChange(treadmill);
        }
    }

    return (
        <>
            <PickerInput
                label="Treadmill"
                icon="bluetooth"
                valueText={value?.nickname}
                placeholder="Choose a treadmill"
                hint={value && `Measured with a ${describeRoller(value)} roller.`}
                error={fieldState.error?.message}
                onPress={() => setIsPickerOpen(true)}
            />
            {isPickerOpen && (
                <TreadmillPicker
                    selectedTreadmillId={value?.id}
                    onSelect={selectTreadmill}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
}
