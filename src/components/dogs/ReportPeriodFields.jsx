import { useWatch } from 'react-hook-form';
import { REPORT_PRESETS } from '../../domain/dog/reportPeriod.js';
import ChoiceField from '../form/ChoiceField.jsx';
import DateField from '../form/DateField.jsx';
import ButtonRow from '../ui/ButtonRow.jsx';

/** The form's `preset`, and for the 'custom' one its `fromDate` and `toDate`. */
export default function ReportPeriodFields({ control, todayDate }) {
    const { preset, fromDate, toDate } = useWatch({ control });

    return (
        <>
            <ChoiceField control={control} name="preset" label="Period" options={REPORT_PRESETS} />
            {preset === 'custom' && (
                <ButtonRow>
                    <DateField control={control} name="fromDate" label="From" icon={null} maximumDate={toDate} />
                    <DateField
                        control={control}
                        name="toDate"
                        label="To"
                        icon={null}
                        minimumDate={fromDate}
                        maximumDate={todayDate}
                    />
                </ButtonRow>
            )}
        </>
    );
}
