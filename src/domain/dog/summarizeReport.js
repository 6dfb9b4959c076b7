import { secondsInHour } from 'date-fns/constants';

import { parseCalendarDate, toCalendarDate } from '../../utils/calendarDate.js';
import { formatDuration } from '../../utils/formatDuration.js';
import { sumField } from '../../utils/sumField.js';
import { findPersonalBests } from '../progress/personalBests.js';
import { PROGRESS_WEEK_COUNT } from '../progress/summarizeProgress.js';
import { listWeeklyTotals, sumDistanceByWeek } from '../progress/weeklyTotals.js';
import { getWeekStartDate, listWeekDates, shiftWeek } from '../progress/weeks.js';
import { estimateEnergyKcal } from '../session/estimateEnergy.js';
import { listDailyWeights } from './weightEntries.js';

const MIN_DECIMAL_HOURS = 10;
const SUMMED_FIELDS = ['distanceM', 'activeSec', 'walkSec', 'trotSec', 'runSec'];

const getWeekOfDate = (date) => getWeekStartDate(parseCalendarDate(date));

/** '1 h 5 min', or '159.9 h' for a total whose hours and minutes would not fit a tile. */
export function formatTotalTime(activeSec, { formatNumber }) {
    const hours = activeSec / secondsInHour;
    return hours >= MIN_DECIMAL_HOURS ? `${formatNumber(hours, 1)} h` : formatDuration(activeSec);
}

export function sumSessions(sessions) {
    const totals = Object.fromEntries(SUMMED_FIELDS.map((field) => [field, sumField(sessions, field)]));
    return {
        ...totals,
        sessionCount: sessions.length,
        stillSec: totals.activeSec - totals.walkSec - totals.trotSec - totals.runSec,
        avgMs: totals.activeSec > 0 ? totals.distanceM / totals.activeSec : null,
    };
}

function listReportWeeks(dog, distanceByWeek, { fromDate, toDate }) {
    const lastWeek = getWeekOfDate(toDate);
    const isLastWeekPartial = toDate < listWeekDates(lastWeek).at(-1);
    // A long period can begin years before the first session; those empty weeks would narrow the bars.
    const earliestUsefulWeek = [...distanceByWeek.keys(), shiftWeek(lastWeek, 1 - PROGRESS_WEEK_COUNT)].sort()[0];
    const firstWeek = [getWeekOfDate(fromDate), earliestUsefulWeek].sort().at(-1);

    return listWeeklyTotals(dog, distanceByWeek, firstWeek, lastWeek).map((week) => ({
        ...week,
        isPartial: week.weekStartDate < fromDate || (week.weekStartDate === lastWeek && isLastWeekPartial),
    }));
}

/**
 * Computes the figures of a report. `sessions` are those of `period`; `weightEntries` are all of the dog's, because
 * a session's energy can depend on a weight from before the period. An unbounded period starts at the first record.
 */
export function summarizeReport({ dog, sessions, weightEntries, period }) {
    const { toDate } = period;
    const sortedSessions = [...sessions].sort((first, second) => first.startedAt - second.startedAt);
    const knownWeights = listDailyWeights(weightEntries).filter((entry) => entry.date <= toDate);
    const firstSessionDate = sessions.length > 0 ? toCalendarDate(sortedSessions[0].startedAt) : toDate;
    const fromDate = period.fromDate ?? [firstSessionDate, knownWeights[0]?.date ?? toDate].sort()[0];
    const distanceByWeek = sumDistanceByWeek(sortedSessions);

    return {
        period: { fromDate, toDate },
        totals: sumSessions(sessions),
        weeks: listReportWeeks(dog, distanceByWeek, { fromDate, toDate }),
        bests: findPersonalBests(sortedSessions, distanceByWeek),
        weights: knownWeights.filter((entry) => entry.date >= fromDate),
        latestWeight: knownWeights.at(-1) ?? null,
        sessions: sortedSessions.map((session) => ({ ...session, kcal: estimateEnergyKcal(session, knownWeights) })),
    };
}
