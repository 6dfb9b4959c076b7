import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';

import { parseCalendarDate } from '../../utils/calendarDate.js';
import { formatCount } from '../../utils/formatCount.js';

export const FITNESS_LABELS = { low: 'Low', moderate: 'Moderate', high: 'High', athlete: 'Athlete' };

const MIN_AGE_MONTHS = 4;
const MAX_AGE_MONTHS = 23;

/** Returns the age on `date` in weeks for a puppy, then in months, and in years from the second birthday. */
export function describeAge(birthDate, date) {
    const [birthDay, day] = [parseCalendarDate(birthDate), parseCalendarDate(date)];
    const monthCount = differenceInMonths(day, birthDay);
    if (monthCount > MAX_AGE_MONTHS) return formatCount(Math.floor(monthCount / 12), 'year');
    if (monthCount >= MIN_AGE_MONTHS) return formatCount(monthCount, 'month');

    const weekCount = Math.floor(differenceInCalendarDays(day, birthDay) / 7);
    return weekCount >= 1 ? formatCount(weekCount, 'week') : 'Under a week';
}

/** Returns a line such as "Border Collie · 4 years", which is empty when the dog has neither breed nor birthDate. */
export function describeDog(dog, date) {
    return [dog.breed, dog.birthDate && describeAge(dog.birthDate, date)].filter(Boolean).join(' · ');
}
