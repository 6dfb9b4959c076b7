import { createFakeClock } from '../../dev/fakes/createFakeClock.js';
import { createFakeNetwork } from '../../dev/fakes/createFakeNetwork.js';
import { buildShare } from './buildStoredRecord.js';
import { addDog, addSession, addTreadmill } from './fixtures.js';
import { renderApp } from './renderApp.jsx';
import { buildServerRecord, buildServerSession } from './testStore.js';

// A Wednesday, so that no result depends on the day on which the tests run.
const NOW_MILLIS = new Date('2025-08-27T12:00').getTime();

export const toMillis = (localTime) => new Date(localTime).getTime();

/** Returns the fields of a steady 10-minute session that covers `distanceM`, which must be a multiple of 0.6. */
export function buildSteadySession(localTime, distanceM = 1500) {
    return { startedAt: toMillis(localTime), samples: Array(600).fill(Math.round(distanceM / 0.6)) };
}

async function renderOffline(setUp) {
    const adapters = {
        clock: createFakeClock({ startMillis: NOW_MILLIS }),
        network: createFakeNetwork({ isOnline: false }),
    };
    const app = await renderApp({ adapters, setUp });
    return Object.assign(app, {
        openSession: ({ id, dogId, startedAt }, params) =>
            app.navigate('SessionSummary', { dogId, sessionId: id, startedAt, ...params }),
        loadSessions: (dog = app.dog) => app.services.store.loadSessions({ dogId: dog.id }),
    });
}

/** Renders the app offline, at noon on 27 August 2025, for an owner with a treadmill, a dog and its `sessions`. */
export function renderTraining({ dogFields, sessions: sessionFields = [], setUp } = {}) {
    return renderOffline(async (context) => {
        const dog = await addDog(context, dogFields);
        const sessions = [];
        for (const fields of sessionFields) {
            sessions.push(await addSession(context, dog, fields));
        }
        return { dog, sessions, ...(await addTreadmill(context)), ...(await setUp?.(context, dog)) };
    });
}

/** Like `renderTraining`, for a member with the share `terms` on a dog whose owner recorded its `sessions`. */
export function renderSharedTraining({ terms, sessions: sessionFields }) {
    return renderOffline(async ({ store, userId }) => {
        const owner = { userId: 'owner-1', email: 'owner@example.com' };
        const dog = buildServerRecord('dog', { ownerId: owner.userId, name: 'Juno', weeklyGoalM: 5000 });
        const share = buildShare({ dogId: dog.id, owner, member: { userId, email: 'member@example.com' } }, terms);
        const sessions = sessionFields.map((fields) =>
            buildServerSession({ dogId: dog.id, recordedBy: owner.userId, recordedByEmail: owner.email, ...fields }),
        );
        await store.serverCopy.applyServerRecords('share', null, [{ ...share, id: `${dog.id}_${userId}` }]);
        await store.serverCopy.applyServerRecords('dog', null, [dog]);
        await store.serverCopy.applyServerRecords('session', dog.id, sessions);
        return { dog, sessions };
    });
}
