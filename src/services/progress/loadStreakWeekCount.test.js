import { listMonthsRead, listRegularSessions, storeDogHistory } from '../../../tests/support/sessionHistory.js';
import { openTestStore } from '../../../tests/support/testStore.js';
import { loadStreakWeekCount } from './loadStreakWeekCount.js';

const CURRENT_WEEK = '2026-08-24';

/** Stores 100 weekly sessions, of which only the one `missedWeekIndex` weeks ago is short of the goal. */
async function openHistory(missedWeekIndex) {
    const { store, storage } = await openTestStore();
    const sessionFields = listRegularSessions({
        count: 100,
        latestMillis: new Date('2026-08-26T12:00').getTime(),
        intervalDays: 7,
        getFields: (index) => ({ distanceM: index === missedWeekIndex ? 100 : 5000 }),
    });
    const { dog } = await storeDogHistory(store, { weeklyGoalM: 5000 }, sessionFields);
    return { store, storage, dog };
}

test.each([1, 2, 3, 37])('counts a streak of %d weeks', async (weekCount) => {
    const { store, dog } = await openHistory(weekCount);

    expect(await loadStreakWeekCount(store, dog, CURRENT_WEEK)).toBe(weekCount);
});

test('counts a streak that spans the whole history', async () => {
    const { store, dog } = await openHistory(null);

    expect(await loadStreakWeekCount(store, dog, CURRENT_WEEK)).toBe(100);
});

test('reads no month before the end of a short streak', async () => {
    const { store, storage, dog } = await openHistory(2);

    const monthKeys = await listMonthsRead(storage, [dog.id], () => loadStreakWeekCount(store, dog, CURRENT_WEEK));

    expect(monthKeys).toEqual(['2026-08']);
});
