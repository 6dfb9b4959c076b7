// Sessions are partitioned by UTC month, so a change of the phone's time zone moves none of them.

const LATEST_MILLIS = Date.UTC(9999, 11);

/** Returns 'YYYY-MM'. */
export function getMonthKey(millis) {
    return new Date(millis).toISOString().slice(0, 7);
}

/** Returns the month's half-open range `{ fromMillis, toMillis }`. */
export function getMonthRange(monthKey) {
    const [year, month] = monthKey.split('-').map(Number);
    return { fromMillis: Date.UTC(year, month - 1), toMillis: Date.UTC(year, month) };
}

/** Returns a predicate for the keys of the months that overlap the half-open range. Either bound may be infinite. */
export function createMonthFilter(fromMillis, toMillis) {
    const [firstMonthKey, lastMonthKey] = [fromMillis, toMillis - 1].map((millis) =>
        getMonthKey(Math.min(Math.max(millis, 0), LATEST_MILLIS)),
    );
    return (monthKey) => monthKey >= firstMonthKey && monthKey <= lastMonthKey;
}
