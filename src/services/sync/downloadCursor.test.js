import { advanceCursor, getStartTime } from './downloadCursor.js';

const WRITE_TIME = { seconds: 1000, nanoseconds: 5000 };
const MOVED_AT = 2_000_000;
const MOVED_CURSOR = { lastWriteTime: WRITE_TIME, movedAt: MOVED_AT, isSettled: false };

function pullPage(cursor, elapsedMillis, page = {}) {
    const nowMillis = MOVED_AT + elapsedMillis;
    return advanceCursor(cursor, {
        lastWriteTime: WRITE_TIME,
        isLastPage: true,
        pullStartedAt: nowMillis,
        nowMillis,
        ...page,
    });
}

test('an empty collection is read from the start', () => {
    expect(getStartTime(pullPage(null, 0, { lastWriteTime: null }))).toBeNull();
});

test('the last 60 s are read again while the cursor is under a minute old', () => {
    expect(getStartTime(pullPage(MOVED_CURSOR, 59_999))).toEqual({ seconds: 940, nanoseconds: 5000 });
});

test('a pull that starts a minute after the cursor moved ends the overlap', () => {
    expect(getStartTime(pullPage(MOVED_CURSOR, 60_000))).toEqual(WRITE_TIME);
});

test('a pull that started early does not end the overlap by finishing late', () => {
    expect(pullPage(MOVED_CURSOR, 90_000, { pullStartedAt: MOVED_AT + 1000 }).isSettled).toBe(false);
});

test('an incomplete pull does not end the overlap', () => {
    expect(pullPage(MOVED_CURSOR, 60_000, { isLastPage: false }).isSettled).toBe(false);
});

test('a write one microsecond later starts a new overlap', () => {
    const lastWriteTime = { seconds: 1000, nanoseconds: 6000 };

    const cursor = pullPage({ ...MOVED_CURSOR, isSettled: true }, 90_000, { lastWriteTime });

    expect(cursor).toEqual({ lastWriteTime, movedAt: MOVED_AT + 90_000, isSettled: false });
});

test('a page from the overlap does not move the cursor back', () => {
    const lastWriteTime = { seconds: 990, nanoseconds: 0 };

    expect(pullPage(MOVED_CURSOR, 1000, { lastWriteTime, isLastPage: false })).toEqual(MOVED_CURSOR);
});

test('a clock that was set back a day still ends the overlap a minute later', () => {
    const cursor = pullPage(MOVED_CURSOR, -86_400_000);

    expect(pullPage(cursor, -86_400_000 + 60_000).isSettled).toBe(true);
});
