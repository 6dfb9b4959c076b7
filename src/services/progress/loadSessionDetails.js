/** Resolves to `{ session, samples }`, or to null if the session is deleted or not on this phone. */
export async function loadSessionDetails(store, { dogId, sessionId, startedAt }) {
    const session = await store.findSession({ id: sessionId, dogId, startedAt });
    if (!session || session.deletedAt) {
        return null;
    }
    return { session, samples: await store.loadSamples(sessionId) };
}
