import { summarizeProgress } from '../../src/domain/progress/summarizeProgress.js';
import { correctSession } from '../../src/domain/session/correctSession.js';
import { addDog, addSession } from '../support/fixtures.js';
import { closePhones, startPhone, startSyncedPhone } from './support/phones.js';
import { loadSessions } from './support/scenarios.js';

const CURRENT_WEEK = '2025-08-25';

afterEach(closePhones);

/** Two synced phones. Juno met the 1 km goal in the last two weeks, most recently with her best run, of 1.5 km. */
async function startPhonesWithStreak() {
    const first = await startPhone();
    const juno = await addDog(first, { weeklyGoalM: 1000 });
    const pip = await addDog(first, { name: 'Pip', weeklyGoalM: 1000 });
    await addSession(first, juno, { startedAt: new Date(2025, 7, 13).getTime(), samples: Array(550).fill(2000) });
    const session = await addSession(first, juno, { startedAt: new Date(2025, 7, 20).getTime() });
    await first.synchronize();
    const second = await startSyncedPhone({ account: first.account });

    async function saveCorrection(changes) {
        const correction = { dog: juno, startSec: 0, endSec: 600, rollerDiameterMm: 50, ...changes };
        const corrected = correctSession(session, await first.store.loadSamples(session.id), correction);
        await first.store.replaceSession(
            session,
            { ...corrected.session, id: first.adapters.createId() },
            corrected.samples,
        );
    }

    async function syncFigures(dog) {
        await first.synchronize();
        await second.synchronize();
        const { weeks, streakWeekCount, bests } = summarizeProgress(dog, await loadSessions(second, dog), CURRENT_WEEK);
        return { lastWeekM: weeks.at(-2).distanceM, streakWeekCount, longestDistanceM: bests.longestDistance?.value };
    }

    return { first, juno, pip, saveCorrection, syncFigures };
}

test('a trim updates the total, the streak and the best on a second phone', async () => {
    const { juno, saveCorrection, syncFigures } = await startPhonesWithStreak();
    expect(await syncFigures(juno)).toEqual({ lastWeekM: 1500, streakWeekCount: 2, longestDistanceM: 1500 });

    await saveCorrection({ endSec: 200 });

    expect(await syncFigures(juno)).toEqual({ lastWeekM: 500, streakWeekCount: 0, longestDistanceM: 1100 });
});

test('a move updates the figures of both dogs on a second phone', async () => {
    const { juno, pip, saveCorrection, syncFigures } = await startPhonesWithStreak();

    await saveCorrection({ dog: pip });

    expect(await syncFigures(juno)).toEqual({ lastWeekM: 0, streakWeekCount: 0, longestDistanceM: 1100 });
    expect(await syncFigures(pip)).toEqual({ lastWeekM: 1500, streakWeekCount: 1, longestDistanceM: 1500 });
});

test('a rescale made offline reaches a second phone after reconnecting', async () => {
    const { first, juno, saveCorrection, syncFigures } = await startPhonesWithStreak();

    first.goOffline();
    await saveCorrection({ rollerDiameterMm: 60 });
    await first.goOnline();

    expect(await syncFigures(juno)).toEqual({ lastWeekM: 1800, streakWeekCount: 2, longestDistanceM: 1800 });
});
