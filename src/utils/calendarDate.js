import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Returns the local calendar date, as 'YYYY-MM-DD', of a Date or of epoch milliseconds. */
export function toCalendarDate(instant) {
    return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the Date at local midnight of a 'YYYY-MM-DD' string. `new Date(string)` would return UTC midnight. */
export function parseCalendarDate(calendarDate) {
    return parseISO(calendarDate);
}
