import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { createFakeAppState } from '../../dev/fakes/createFakeAppState.js';
import { createFakeClock } from '../../dev/fakes/createFakeClock.js';
import { createFakeHaptics } from '../../dev/fakes/createFakeHaptics.js';
import { createFakeKeepAlive } from '../../dev/fakes/createFakeKeepAlive.js';
import { createFakeKeepAwake } from '../../dev/fakes/createFakeKeepAwake.js';
import { createFakeSensor } from '../../dev/fakes/createFakeSensor.js';
import { createFakeStorage } from '../../dev/fakes/createFakeStorage.js';
import { createRecordingService } from '../../src/services/recording/createRecordingService.js';
import { createSensorService } from '../../src/services/sensors/createSensorService.js';
import { createObservable } from '../../src/utils/createObservable.js';
import { addDog, addTreadmill } from './fixtures.js';
import { openTestStore } from './testStore.js';

/** Resolves once every storage operation in flight has ended. */
export const settlePromises = () => setImmediate();

/** Opens the recording service on the real store and sensor service, over fake adapters. */
export async function openTestRecordingService({
    clock = createFakeClock(),
    storage = createFakeStorage(),
    sensor = createFakeSensor({ clock }),
    keepAlive = createFakeKeepAlive(),
} = {}) {
    const { store } = await openTestStore({ storage, clock });
    const reportedErrors = [];
    const adapters = {
        clock,
        storage,
        sensor,
        keepAlive,
        keepAwake: createFakeKeepAwake(),
        haptics: createFakeHaptics(),
        appState: createFakeAppState(),
        createId: randomUUID,
        crashReporter: { reportError: (error) => reportedErrors.push(error) },
    };
    const appConfig = createObservable({ isUpdateRequired: false });
    const sensors = createSensorService(adapters);
    const recording = createRecordingService({
        ...adapters,
        userId: store.userId,
        store,
        sensors,
        appConfig,
        getUserEmail: () => 'owner@example.com',
    });
    await recording.whenRestored;

    /** Advances second by second, so that each checkpoint is written at its own time. */
    async function advanceSec(durationSec) {
        for (let remainingSec = durationSec; remainingSec > 0; remainingSec -= 1) {
            clock.advance(Math.min(1, remainingSec) * 1000);
            await settlePromises();
        }
    }

    /** Adds a dog and a treadmill with its own simulated sensor. */
    async function addStation(sensorOptions) {
        const dog = await addDog({ store, adapters });
        return { dog, ...(await addTreadmill({ store, adapters }, {}, sensorOptions)) };
    }

    /** Starts a session on a new station, and waits for the sensor's first packets. */
    async function startSession({ sensorOptions, ...options } = {}) {
        const station = await addStation(sensorOptions);
        const id = recording.startSession({ ...station, ...options });
        await advanceSec(2.1);
        return { ...station, id, getSnapshot: recording.getRecording(id).getSnapshot };
    }

    return {
        ...adapters,
        store,
        appConfig,
        recording,
        reportedErrors,
        advanceSec,
        addStation,
        startSession,
        /** Starts a session whose dog then walks for durationSec, at 10 revolutions per second, and keeps walking. */
        async recordWalk(durationSec, options) {
            const session = await startSession(options);
            session.sensor.setRevolutionsPerSec(10);
            await advanceSec(durationSec);
            return session;
        },
        /** Kills the process, so that nothing more is written, and launches another after delaySec. */
        async restart(delaySec = 0) {
            const nextStorage = storage.restart();
            const wasKeepAliveRunning = keepAlive.isRunning();
            await recording.dispose();
            sensors.dispose();
            keepAlive.setRunning(wasKeepAliveRunning);
            clock.advance(delaySec * 1000);
            return openTestRecordingService({ clock, storage: nextStorage, sensor, keepAlive });
        },
    };
}
