const LONG_NAME = 'Champion Wildwood’s Midnight Express of Northumberland Dale';

/** Queues a copy of each dog's latest session, as if it had just been recorded. */
function queueSessions(evaluate, dogIds) {
    return evaluate(async ({ services: { store }, adapters }, ids) => {
        for (const [index, dogId] of ids.entries()) {
            const [session] = await store.loadRecentSessions(dogId, 1);
            const startedAt = adapters.clock.now() - (ids.length - index) * 1_800_000;
            const copy = {
                ...session,
                id: adapters.createId(),
                recordedByEmail: null,
                competitionRunId: null,
                startedAt,
            };
            await store.saveSession(copy, await store.loadSamples(session.id));
        }
    }, dogIds);
}

function failItemsOfDog(evaluate, dogId) {
    return evaluate(async ({ services: { store } }, id) => {
        for (const { sequence, writes } of store.outbox.getSnapshot().items) {
            if (writes[0].parentId === id) {
                await store.outbox.failItem(sequence, 'no-access');
            }
        }
    }, dogId);
}

/** Replaces the service's snapshot, because a first sync from the emulator ends before it can be captured. */
function showFirstSync(evaluate) {
    return evaluate(({ services: { sync } }) => {
        const firstSync = { dogCount: 12, completedDogCount: 4, sessionCount: 860 };
        const snapshot = { ...sync.getSnapshot(), firstSync, isDownloading: true, lastSyncedAt: null };
        sync.getSnapshot = () => snapshot;
    });
}

export const scenarios = [
    {
        name: 'states',
        async run({ seed: { dogs }, navigate, goBack, press, capture, evaluate, setOnline, waitForText }) {
            await navigate('SyncStatus');
            await waitForText('Everything is synced');
            await capture('sync-done');

            await setOnline(false);
            await queueSessions(evaluate, [dogs.juno.id, dogs.pip.id, dogs.pip.id]);
            await evaluate(
                ({ services: { store }, adapters }, dogId) =>
                    store.saveRecord(
                        'weightEntry',
                        { id: adapters.createId(), parentId: dogId },
                        { date: '2026-06-01', kg: 20.4 },
                    ),
                dogs.juno.id,
            );
            await waitForText('Waiting to upload');
            await capture('sync-waiting');
            await goBack();
            await capture('sync-offline-banner');

            await failItemsOfDog(evaluate, dogs.pip.id);
            await capture('sync-failed-banner');
            await press('See why');
            await capture('sync-failed', { height: 1000 });
            await press('Discard');
            await capture('sync-discard');
        },
    },
    {
        name: 'first-sync',
        async run({ navigate, capture, evaluate, waitForText }) {
            await showFirstSync(evaluate);
            await navigate('History');
            await waitForText('Bringing your data to this phone');
            await capture('sync-first-banner');
            await navigate('SyncStatus');
            await capture('sync-first');
        },
    },
    {
        name: 'large-text',
        width: 320,
        height: 568,
        textScale: 2,
        async run({ seed: { dogs }, navigate, capture, evaluate, setOnline }) {
            await setOnline(false);
            await evaluate(({ services }, dog) => services.store.saveRecord('dog', dog, dog), {
                id: dogs.pip.id,
                name: LONG_NAME,
            });
            await queueSessions(evaluate, [dogs.pip.id]);
            await failItemsOfDog(evaluate, dogs.pip.id);
            await navigate('SyncStatus');
            await capture('sync-failed-large-text', { height: 2000 });
        },
    },
];
