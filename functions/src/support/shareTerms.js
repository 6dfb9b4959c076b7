import { TZDate } from '@date-fns/tz';
import { string } from 'yup';

import { hasExpired } from '../../shared/roles.js';
import { shareTermsSchema } from '../../shared/schemas/sharing.js';
import { createRefusal } from './createRefusal.js';

function isTimeZone(timeZone) {
    try {
        new Intl.DateTimeFormat('en', { timeZone });
        return true;
    } catch {
        return false;
    }
}

export const shareTermsShape = {
    ...shareTermsSchema.fields,
    timeZone: string().required().test('time-zone', 'timeZone must be an IANA time zone', isTimeZone),
};

function getStartOfDay(calendarDate, timeZone, dayOffset = 0) {
    const [year, month, day] = calendarDate.split('-').map(Number);
    return new TZDate(year, month - 1, day + dayOffset, timeZone).getTime();
}

export function pickShareTerms({ role, expiresOn, expiresAt, hideBefore, hideBeforeAt }) {
    return { role, expiresOn, expiresAt, hideBefore, hideBeforeAt };
}

/**
 * Adds the instants `expiresAt` (the end of the day `expiresOn`) and `hideBeforeAt` (the start of the day `hideBefore`).
 * A date that equals the one in `previousTerms` keeps its instant, even if the owner has changed time zone since.
 */
export function resolveShareTerms({ role, expiresOn = null, hideBefore = null, timeZone }, previousTerms = null) {
    const expiresAt =
        expiresOn === previousTerms?.expiresOn
            ? previousTerms.expiresAt
            : expiresOn && getStartOfDay(expiresOn, timeZone, 1);
    const hideBeforeAt =
        hideBefore === previousTerms?.hideBefore
            ? previousTerms.hideBeforeAt
            : hideBefore && getStartOfDay(hideBefore, timeZone);

    if (hasExpired({ expiresAt }, Date.now())) {
        throw createRefusal('expired', `expiresOn ${expiresOn} is in the past`);
    }
    return { role, expiresOn, expiresAt, hideBefore, hideBeforeAt };
}
