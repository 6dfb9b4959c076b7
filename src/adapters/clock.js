export function createClock() {
    return {
        now: () => Date.now(),
        getMonotonicMillis: () => performance.now(),
        setTimer(callback, delayMillis) {
            const timerId = setTimeout(callback, delayMillis);
            return () => clearTimeout(timerId);
        },
    };
}
