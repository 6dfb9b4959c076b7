// serverUpdatedAt is the time of a write's request, not of its commit, so a write can appear behind the cursor.
export const OVERLAP_MILLIS = 60_000;

// A cursor is { lastWriteTime, movedAt, isSettled }: the latest serverUpdatedAt seen as { seconds, nanoseconds },
// the phone's time when it was seen, and whether a pull has completed at least OVERLAP_MILLIS after that.
const EMPTY_CURSOR = { lastWriteTime: null, movedAt: null, isSettled: true };

const isLater = (left, right) => !right || (left.seconds - right.seconds || left.nanoseconds - right.nanoseconds) > 0;

/** Returns the write time after which to read, or null to read from the start. */
export function getStartTime(cursor) {
    if (!cursor?.lastWriteTime || cursor.isSettled) {
        return cursor?.lastWriteTime ?? null;
    }
    return { ...cursor.lastWriteTime, seconds: cursor.lastWriteTime.seconds - OVERLAP_MILLIS / 1000 };
}

/** Returns the cursor after one page of a pull. `cursor` may be null. */
export function advanceCursor(cursor, { lastWriteTime, isLastPage, pullStartedAt, nowMillis }) {
    const currentCursor = cursor ?? EMPTY_CURSOR;
    if (lastWriteTime && isLater(lastWriteTime, currentCursor.lastWriteTime)) {
        return { lastWriteTime, movedAt: nowMillis, isSettled: false };
    }
    if (currentCursor.isSettled || !isLastPage) {
        return currentCursor;
    }
    // A clock that was set back would otherwise prolong the overlap by the size of the change.
    const movedAt = Math.min(currentCursor.movedAt, nowMillis);
    return { ...currentCursor, movedAt, isSettled: pullStartedAt - movedAt >= OVERLAP_MILLIS };
}
