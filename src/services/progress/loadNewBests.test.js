import { listMonthsRead, listRegularSessions, storeDogHistory } from '../../../tests/support/sessionHistory.js';
import { openTestStore } from '../../../tests/support/testStore.js';
import { loadNewBests } from './loadNewBests.js';

/** Stores 60 equal weekly sessions, except for `fieldsByIndex`. Index 0 is the latest. */
async function openHistory(fieldsByIndex) {
    const { store, storage } = await openTestStore();
    const sessionFields = listRegularSessions({
        count: 60,
        latestMillis: new Date('2026-08-12T12:00').getTime(),
        intervalDays: 7,
        getFields: (index) => fieldsByIndex[index],
    });
    const { dog, sessions } = await storeDogHistory(store, {}, sessionFields);
    return { store, storage, dog, latestSession: sessions[0] };
}

test('announces a best that no earlier session matches', async () => {
    const { store, latestSession } = await openHistory({ 0: { activeSec: 900 } });

    expect(await loadNewBests(store, latestSession)).toEqual(['longestSession']);
});

test('announces nothing when the best is a year old', async () => {
    const { store, latestSession } = await openHistory({ 0: { activeSec: 900 }, 55: { activeSec: 1000 } });

    expect(await loadNewBests(store, latestSession)).toEqual([]);
});

test('reads only the recent months for an ordinary session', async () => {
    const { store, storage, dog, latestSession } = await openHistory({});

    const monthKeys = await listMonthsRead(storage, [dog.id], () => loadNewBests(store, latestSession));

    expect(monthKeys).toEqual(['2026-08', '2026-07', '2026-06']);
});
