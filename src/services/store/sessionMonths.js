// Sessions are partitioned by UTC month, so a change of the phone's time zone moves none of them.

/** Returns 'YYYY-MM'. */
export function getMonthKey(millis) {
    return new Date(millis).toISOString().slice(0, 7);
}

/** Returns the month's half-open range `{ fromMillis, toMillis }`. */
export function getMonthRange(monthKey) {
    const [year, month] = monthKey.split('-').map(Number);
    return { fromMillis: Date.UTC(year, month - 1), toMillis: Date.UTC(year, month) };
}
