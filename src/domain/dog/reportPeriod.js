import { addDays } from 'date-fns/addDays';

import { parseCalendarDate, toCalendarDate } from '../../utils/calendarDate.js';
import { getWeekStartDate, shiftWeek } from '../progress/weeks.js';

// A period is `{ fromDate, toDate }`, both inclusive calendar dates. A null fromDate has no lower bound.

/** Returns the period of `weekCount` weeks that ends today and starts on a Monday; all time for a null count. */
export function getRecentPeriod(weekCount, todayMillis) {
    return {
        fromDate: weekCount === null ? null : shiftWeek(getWeekStartDate(todayMillis), 1 - weekCount),
        toDate: toCalendarDate(todayMillis),
    };
}

/** Starts the period no earlier than a member's `hideBefore`, so that hidden weeks are not reported as empty. */
export function limitPeriod(period, hideBefore) {
    if (!hideBefore || (period.fromDate !== null && period.fromDate >= hideBefore)) return period;
    return { ...period, fromDate: hideBefore < period.toDate ? hideBefore : period.toDate };
}

/** Returns the period's bounds: `fromMillis` is inclusive and `toMillis` exclusive. */
export function getPeriodRange({ fromDate, toDate }) {
    return {
        fromMillis: fromDate === null ? 0 : parseCalendarDate(fromDate).getTime(),
        toMillis: addDays(parseCalendarDate(toDate), 1).getTime(),
    };
}
