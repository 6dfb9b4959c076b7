import { startOfDay } from 'date-fns/startOfDay';

/** Groups `sessions`, newest first, into `{ dayMillis, distanceM, sessions }` by the local day on which they started. */
export function groupSessionsByDay(sessions) {
    const days = [];
    let day = null;
    for (const session of sessions) {
        if (day === null || session.startedAt < day.dayMillis) {
            day = { dayMillis: startOfDay(session.startedAt).getTime(), distanceM: 0, sessions: [] };
            days.push(day);
        }
        day.distanceM += session.distanceM;
        day.sessions.push(session);
    }
    return days;
}
