import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { startOfWeek } from 'date-fns/startOfWeek';

import { parseCalendarDate, toCalendarDate } from '../../utils/calendarDate.js';

// A week is identified by its weekStartDate: the 'YYYY-MM-DD' date of its Monday in local time.
// All arithmetic is on the calendar, because a week with a daylight-saving transition is not 168 h long.

const MONDAY = 1;

export function getWeekStartDate(millis) {
    return toCalendarDate(startOfWeek(millis, { weekStartsOn: MONDAY }));
}

/** Returns the weekStartDate `weekCount` weeks later, or earlier for a negative count. */
export function shiftWeek(weekStartDate, weekCount) {
    return toCalendarDate(addDays(parseCalendarDate(weekStartDate), weekCount * daysInWeek));
}

/** Returns the week's bounds: `fromMillis` is inclusive and `toMillis` exclusive. */
export function getWeekRange(weekStartDate) {
    const monday = parseCalendarDate(weekStartDate);
    return { fromMillis: monday.getTime(), toMillis: addDays(monday, daysInWeek).getTime() };
}

/** Returns the week's seven calendar dates, Monday first. */
export function listWeekDates(weekStartDate) {
    const monday = parseCalendarDate(weekStartDate);
    return Array.from({ length: daysInWeek }, (_, dayIndex) => toCalendarDate(addDays(monday, dayIndex)));
}

/** Returns every weekStartDate from the first to the last, both included, oldest first. */
export function listWeekStartDates(firstWeekStartDate, lastWeekStartDate) {
    const weekStartDates = [];
    for (let date = firstWeekStartDate; date <= lastWeekStartDate; date = shiftWeek(date, 1)) {
        weekStartDates.push(date);
    }
    return weekStartDates;
}
