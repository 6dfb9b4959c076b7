import { getWeekRange, listWeekStartDates, shiftWeek } from './weeks.js';

export const TREND_WEEK_COUNT = 4;

function sumPeriodBefore(distanceByWeek, weekStartDate) {
    return listWeekStartDates(shiftWeek(weekStartDate, -TREND_WEEK_COUNT), shiftWeek(weekStartDate, -1)).reduce(
        (totalM, date) => totalM + (distanceByWeek.get(date) ?? 0),
        0,
    );
}

/**
 * Returns the signed whole percentage by which the last four finished weeks differ from the four before them.
 * It is null when those earlier weeks have no distance, or when `hideBeforeAt` hides a part of them from the user.
 */
export function getTrendPercent(distanceByWeek, currentWeekStartDate, hideBeforeAt = null) {
    const { fromMillis } = getWeekRange(shiftWeek(currentWeekStartDate, -2 * TREND_WEEK_COUNT));
    if (hideBeforeAt !== null && hideBeforeAt > fromMillis) {
        return null;
    }
    const recentM = sumPeriodBefore(distanceByWeek, currentWeekStartDate);
    const earlierM = sumPeriodBefore(distanceByWeek, shiftWeek(currentWeekStartDate, -TREND_WEEK_COUNT));
    return earlierM === 0 ? null : Math.round((recentM * 100) / earlierM) - 100;
}
