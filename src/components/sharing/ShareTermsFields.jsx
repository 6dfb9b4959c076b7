import { useToday } from '../../hooks/useToday.js';
import { toCalendarDate } from '../../utils/calendarDate.js';
import DateField from '../form/DateField.jsx';
import Card from '../ui/Card.jsx';
import SectionHeader from '../ui/SectionHeader.jsx';
import RoleField from './RoleField.jsx';

/** The fields of `shareTermsSchema`. */
export default function ShareTermsFields({ control }) {
    const todayDate = toCalendarDate(useToday());

    return (
        <>
            <SectionHeader title="Role" />
            <RoleField control={control} name="role" />
            <SectionHeader title="Limits" />
            <Card>
                <DateField
                    control={control}
                    name="expiresOn"
                    label="Last day of access"
                    placeholder="No end date"
                    hint="Includes this day, until midnight your time."
                    minimumDate={todayDate}
                    isOptional
                />
                <DateField
                    control={control}
                    name="hideBefore"
                    label="Hide sessions before"
                    placeholder="Show all sessions"
                    hint="Also keeps them out of charts and exports."
                    isOptional
                />
            </Card>
        </>
    );
}
