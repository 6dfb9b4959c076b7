import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { parseCalendarDate } from './calendarDate.js';
import { MISSING_VALUE } from './formatDuration.js';

const toDate = (value) => (typeof value === 'string' ? parseCalendarDate(value) : new Date(value));

/** Each returned function takes epoch milliseconds, a Date or a 'YYYY-MM-DD' string. */
export function createDateFormatter(languageTag) {
    // Constructing an Intl formatter crosses into native code on Hermes, so each is made once, at first use.
    function createFormat(options) {
        let dateTimeFormat;
        return (value) => {
            if (value === null || value === undefined) {
                return MISSING_VALUE;
            }
            dateTimeFormat ??= new Intl.DateTimeFormat(languageTag, options);
            return dateTimeFormat.format(toDate(value));
        };
    }

    const formatDate = createFormat({ day: 'numeric', month: 'short', year: 'numeric' });
    const formatShortDate = createFormat({ day: 'numeric', month: 'short' });
    const formatLongWeekday = createFormat({ weekday: 'long' });
    const formatDayInYear = createFormat({ weekday: 'long', day: 'numeric', month: 'long' });
    const formatDayWithYear = createFormat({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' });

    /** 'Friday 8 January', with the year when it is not that of `nowMillis`. */
    function formatLongDate(value, nowMillis) {
        return isSameYear(toDate(value), nowMillis) ? formatDayInYear(value) : formatDayWithYear(value);
    }

    /** 'Today', 'Yesterday', the weekday within the last week, else the date. */
    function formatRelativeDay(value, nowMillis) {
        const dayCount = differenceInCalendarDays(nowMillis, toDate(value));
        if (dayCount === 0) {
            return 'Today';
        }
        if (dayCount === 1) {
            return 'Yesterday';
        }
        if (dayCount > 1 && dayCount < daysInWeek) {
            return formatLongWeekday(value);
        }
        return isSameYear(toDate(value), nowMillis) ? formatShortDate(value) : formatDate(value);
    }

    return {
        formatTime: createFormat({ hour: 'numeric', minute: '2-digit' }),
        formatWeekday: createFormat({ weekday: 'short' }),
        formatMonth: createFormat({ month: 'short' }),
        formatDate,
        formatShortDate,
        formatLongDate,
        formatRelativeDay,
        formatDateRange: (start, end) => `${formatShortDate(start)} – ${formatShortDate(end)}`,
    };
}
