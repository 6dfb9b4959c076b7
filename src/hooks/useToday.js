import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useState } from 'react';
import { useAdapters } from '../context/AdaptersContext.jsx';

/** Returns the epoch milliseconds of today's local midnight, and re-renders when the day changes. */
export function useToday() {
    const { appState, clock } = useAdapters();
    const [todayMillis, setTodayMillis] = useState(() => startOfDay(clock.now()).getTime());

    useEffect(() => {
        const refreshToday = () => setTodayMillis(startOfDay(clock.now()).getTime());
        const cancelTimer = clock.setTimer(refreshToday, addDays(todayMillis, 1).getTime() - clock.now());
        // Timers do not run in the background, so the day is also checked on each return to the foreground.
        const unsubscribe = appState.subscribe(refreshToday);
        return () => {
            cancelTimer();
            unsubscribe();
        };
    }, [appState, clock, todayMillis]);

    return todayMillis;
}
