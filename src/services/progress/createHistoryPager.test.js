import { listMonthsRead, listRegularSessions, storeDogHistory } from '../../../tests/support/sessionHistory.js';
import { openTestStore } from '../../../tests/support/testStore.js';
import { createHistoryPager } from './createHistoryPager.js';

const LATEST_MILLIS = new Date('2026-08-24T12:00').getTime();

/** Stores two dogs, each with a session every other day for 200 days. */
async function openHistory() {
    const { store, storage } = await openTestStore();
    const dogIds = [];
    for (const latestMillis of [LATEST_MILLIS, LATEST_MILLIS - 3_600_000]) {
        const sessionFields = listRegularSessions({ count: 100, latestMillis, intervalDays: 2 });
        dogIds.push((await storeDogHistory(store, {}, sessionFields)).dog.id);
    }
    return { store, storage, dogIds };
}

test('the first page reads only the months that it shows', async () => {
    const { store, storage, dogIds } = await openHistory();

    const monthKeys = await listMonthsRead(storage, dogIds, () => createHistoryPager({ dogIds }).loadHistory(store));

    expect(monthKeys).toEqual(['2026-08']);
});

test('the first page counts the sessions of every month', async () => {
    const { store, dogIds } = await openHistory();

    expect((await createHistoryPager({ dogIds }).loadHistory(store)).totalCount).toBe(200);
});

test('interleaves the dogs, newest first', async () => {
    const { store, dogIds } = await openHistory();

    const { sessions } = await createHistoryPager({ dogIds }).loadHistory(store);

    expect(sessions.slice(0, 4).map((session) => session.dogId)).toEqual([...dogIds, ...dogIds]);
});

test('further pages reach every session once', async () => {
    const { store, dogIds } = await openHistory();
    const pager = createHistoryPager({ dogIds });

    let history = await pager.loadHistory(store);
    while (history.sessions.length < history.totalCount) {
        pager.requestNextPage();
        history = await pager.loadHistory(store);
    }

    expect(new Set(history.sessions.map((session) => session.id)).size).toBe(200);
});

test('a week holds only its own sessions', async () => {
    const { store, dogIds } = await openHistory();

    const { sessions } = await createHistoryPager({ dogIds: [dogIds[0]], weekStartDate: '2026-08-17' }).loadHistory(
        store,
    );

    expect(sessions.map((session) => new Date(session.startedAt).getDate())).toEqual([22, 20, 18]);
});

test('completes the oldest local day when it begins in the previous stored month', async () => {
    const monthStartMillis = new Date('2026-08-01T10:00').getTime();
    const sessions = [
        ...listRegularSessions({ count: 20, latestMillis: new Date('2026-08-20T12:00').getTime() }),
        { startedAt: new Date('2026-08-01T07:00').getTime() },
        { startedAt: new Date('2026-07-31T07:00').getTime() },
    ];
    // The months that a phone at UTC+10 sees, whatever the time zone of this process.
    const store = {
        getSessionMonths: async () => [
            { count: 20, fromMillis: monthStartMillis },
            { count: 2, fromMillis: 0 },
        ],
        loadSessions: async ({ fromMillis, toMillis = Infinity }) =>
            sessions.filter(({ startedAt }) => startedAt >= fromMillis && startedAt < toMillis),
    };

    const history = await createHistoryPager({ dogIds: ['juno'] }).loadHistory(store);

    expect(history.sessions).toEqual(sessions.slice(0, -1));
});
