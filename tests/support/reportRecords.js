import { addDays } from 'date-fns/addDays';

import { DEFAULT_THRESHOLDS } from '../../functions/shared/schemas/dog.js';
import { toCalendarDate } from '../../src/utils/calendarDate.js';
import { createFormatter } from '../../src/utils/createFormatter.js';

const LAST_SESSION_START = new Date(2026, 7, 28, 7, 42);

export const REPORT_DATE = toCalendarDate(LAST_SESSION_START);

export function createReportDog(fields = {}) {
    return {
        id: 'juno',
        name: 'Juno',
        breed: 'Border Collie',
        birthDate: '2022-04-18',
        fitness: 'athlete',
        weeklyGoalM: 8000,
        weeklyGoalHistory: [],
        ...DEFAULT_THRESHOLDS,
        ...fields,
    };
}

/** Returns `sessionCount` sessions of varied length, about four a week up to REPORT_DATE, newest first. */
export function createReportSessions(sessionCount, getFields = () => ({})) {
    return Array.from({ length: sessionCount }, (_, index) => {
        const [walkSec, trotSec, runSec] = [360, 300 + ((index * 137) % 420), (index % 3) * 70];
        const distanceM = walkSec * 1.4 + trotSec * 3 + runSec * 5;
        const activeSec = walkSec + trotSec + runSec + 20;
        const startedAt = addDays(LAST_SESSION_START, -Math.floor(index * 1.75)).getTime();
        return {
            id: `session-${index}`,
            dogId: 'juno',
            startedAt,
            endedAt: startedAt + activeSec * 1000,
            ...{ activeSec, walkSec, trotSec, runSec, distanceM },
            avgMs: distanceM / activeSec,
            topMs: runSec > 0 ? 5.6 : 3.4,
            best60Ms: runSec > 0 ? 5 : 3,
            stops: 1,
            longestStretchSec: trotSec,
            notes: null,
            ...DEFAULT_THRESHOLDS,
            ...getFields(index),
        };
    });
}

/** Returns `entryCount` weights, two weeks apart, that fall to 20 kg on REPORT_DATE. */
export function createReportWeights(entryCount) {
    return Array.from({ length: entryCount }, (_, index) => ({
        id: `weight-${index}`,
        date: toCalendarDate(addDays(LAST_SESSION_START, -14 * index)),
        kg: 20 + Math.round(5 * Math.sqrt(index)) / 10,
        updatedAt: 0,
    }));
}

/** Returns the argument of createDogReportPdf: by default an all-time report in metric units, without records. */
export function createReportInput({ settings, ...fields } = {}) {
    return {
        dog: createReportDog(),
        sessions: [],
        weightEntries: [],
        period: { fromDate: null, toDate: REPORT_DATE },
        todayDate: REPORT_DATE,
        formatter: createFormatter({ languageTag: 'en-GB', unitsDistance: 'km', unitsWeight: 'kg', ...settings }),
        ...fields,
    };
}
