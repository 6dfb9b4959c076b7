import { addDays } from 'date-fns/addDays';

import { parseCalendarDate, toCalendarDate } from '../../utils/calendarDate.js';
import { getWeekStartDate, shiftWeek } from '../progress/weeks.js';

// A period is `{ fromDate, toDate }`, both inclusive calendar dates. A null fromDate has no lower bound.

export const REPORT_PRESETS = [
    { value: 'month', label: '4 weeks', weekCount: 4 },
    { value: 'quarter', label: '12 weeks', weekCount: 12 },
    { value: 'all', label: 'All time' },
    { value: 'custom', label: 'Custom' },
];

/** Returns the period of `preset`. A count of weeks starts on a Monday; `fromDate` and `toDate` serve 'custom'. */
export function resolvePeriod({ preset, fromDate, toDate }, todayMillis) {
    if (preset === 'custom') return { fromDate, toDate };

    const { weekCount } = REPORT_PRESETS.find(({ value }) => value === preset);
    return {
        fromDate: weekCount ? shiftWeek(getWeekStartDate(todayMillis), 1 - weekCount) : null,
        toDate: toCalendarDate(todayMillis),
    };
}

/**
 * Starts the period no earlier than the local day of a member's `hideBeforeAt`, so that hidden weeks are not reported
 * as empty. That day can precede the share's `hideBefore`, which is a date in the owner's time zone.
 */
export function limitPeriod(period, hideBeforeAt) {
    if (hideBeforeAt === null) return period;

    const firstDate = toCalendarDate(hideBeforeAt);
    if (period.fromDate !== null && period.fromDate >= firstDate) return period;
    return { ...period, fromDate: firstDate < period.toDate ? firstDate : period.toDate };
}

/** Returns the period's bounds: `fromMillis` is inclusive and `toMillis` exclusive. */
export function getPeriodRange({ fromDate, toDate }) {
    return {
        fromMillis: fromDate === null ? 0 : parseCalendarDate(fromDate).getTime(),
        toMillis: addDays(parseCalendarDate(toDate), 1).getTime(),
    };
}
