import { toCalendarDate } from '../../utils/calendarDate.js';
import { compareWeightEntries } from '../dog/weightEntries.js';

const KCAL_PER_KG_PER_KM = 1;

/** Returns the estimate from the latest weight on or before the session's local day, or null without such a weight. */
export function estimateEnergyKcal(session, weightEntries) {
    const sessionDate = toCalendarDate(session.startedAt);
    const applicableEntries = weightEntries.filter((entry) => entry.date <= sessionDate);
    if (applicableEntries.length === 0) {
        return null;
    }
    const { kg } = applicableEntries.reduce((latest, entry) =>
        compareWeightEntries(entry, latest) > 0 ? entry : latest,
    );
    return (KCAL_PER_KG_PER_KM * kg * session.distanceM) / 1000;
}
