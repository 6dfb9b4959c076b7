const DEFAULT_START_MILLIS = Date.UTC(2026, 9, 14, 12);

const waitForPendingPromises = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Creates a clock whose time moves, and whose timers fire, only when the caller advances it. */
export function createFakeClock({ startMillis = DEFAULT_START_MILLIS } = {}) {
    const timers = new Set();
    let monotonicMillis = 0;
    let epochOffsetMillis = startMillis;
    let areTimersFrozen = false;

    /** Fires the earliest timer due by `targetMillis` and returns whether there was one. */
    function fireNextTimer(targetMillis) {
        let nextTimer = null;
        for (const timer of timers) {
            const isDue = timer.dueMillis <= targetMillis && (timer.isNative || !areTimersFrozen);
            if (isDue && (!nextTimer || timer.dueMillis < nextTimer.dueMillis)) {
                nextTimer = timer;
            }
        }
        monotonicMillis = Math.max(monotonicMillis, nextTimer?.dueMillis ?? targetMillis);
        if (!nextTimer) {
            return false;
        }
        timers.delete(nextTimer);
        nextTimer.callback();
        return true;
    }

    function advance(millis) {
        const targetMillis = monotonicMillis + millis;
        while (fireNextTimer(targetMillis));
    }

    function createClockAdapter({ isNative }) {
        return {
            now: () => epochOffsetMillis + monotonicMillis,
            getMonotonicMillis: () => monotonicMillis,
            setTimer(callback, delayMillis) {
                const timer = { callback, dueMillis: monotonicMillis + Math.max(0, delayMillis), isNative };
                timers.add(timer);
                return () => {
                    timers.delete(timer);
                };
            },
        };
    }

    return {
        ...createClockAdapter({ isNative: false }),

        /** The same clock for fakes of native modules: `freezeTimers` does not hold its timers. */
        nativeClock: createClockAdapter({ isNative: true }),
        /** Moves time forward and fires each due timer at its due time. */
        advance,
        /** Like `advance`, and lets pending promises settle before and after each timer. */
        async advanceAsync(millis) {
            const targetMillis = monotonicMillis + millis;
            do {
                await waitForPendingPromises();
            } while (fireNextTimer(targetMillis));
        },
        /** Moves only `now()`, as a clock change or device sleep does. `millis` may be negative. */
        jump(millis) {
            epochOffsetMillis += millis;
        },
        /** Holds the app's timers, as Android does in the background. */
        freezeTimers() {
            areTimersFrozen = true;
        },
        /** Releases the timers and fires the overdue ones. */
        unfreezeTimers() {
            areTimersFrozen = false;
            advance(0);
        },
        getTimerCount: () => [...timers].filter((timer) => !timer.isNative).length,
    };
}
