import { randomUUID } from 'node:crypto';

import { createFakeClock } from '../../dev/fakes/createFakeClock.js';
import { createFakeStorage } from '../../dev/fakes/createFakeStorage.js';
import { validateRecord } from '../../functions/shared/records.js';
import { DEFAULT_THRESHOLDS } from '../../functions/shared/schemas/dog.js';
import { encodeSamples } from '../../src/domain/session/sampleCodec.js';
import { summarizeSamples } from '../../src/domain/session/summarizeSamples.js';
import { openLocalStore } from '../../src/services/store/openLocalStore.js';

/** Opens a store without a server. The result is also a valid first argument for the functions of fixtures.js. */
export async function openTestStore({
    storage = createFakeStorage(),
    clock = createFakeClock(),
    userId = 'user-1',
} = {}) {
    const store = await openLocalStore({ storage, clock, userId, deviceId: 'device-1' });
    return {
        store,
        storage,
        clock,
        adapters: { clock, createId: randomUUID },
        /** Kills the process and opens the same data again. */
        restart: () => openTestStore({ storage: storage.restart(), clock, userId }),
    };
}

/** Does what the uploader does when the server accepts every item. */
export async function acknowledgeAllItems(store) {
    for (const { sequence } of store.outbox.getSnapshot().items) {
        await store.outbox.acknowledgeItem(sequence);
    }
}

/** Builds a valid record in the form that a download delivers. */
export function buildServerRecord(type, fields) {
    return validateRecord(type, { id: randomUUID(), updatedAt: 1, deletedAt: null, ...fields });
}

export function buildServerSession({ samples = [1000, 2000, 3000], ...fields }) {
    return buildServerRecord('session', {
        recordedBy: 'user-1',
        endedAt: fields.startedAt + samples.length * 1000,
        rollerDiameterMm: 50,
        ...DEFAULT_THRESHOLDS,
        ...summarizeSamples(samples, DEFAULT_THRESHOLDS),
        samples: encodeSamples(samples),
        ...fields,
    });
}
