import { createPhoneAdapters } from '../src/adapters/createPhoneAdapters.js';
import { EMULATOR_FIREBASE_CONFIG } from './emulatorProject.js';
import { createFakeSensor } from './fakes/createFakeSensor.js';
import { createCombinedSensor } from './simulator/createCombinedSensor.js';

/** Returns the real adapters, with the sensors of `simulator` added to the real ones. */
export function createDevPhoneAdapters() {
    const adapters = createPhoneAdapters({ firebaseConfig: EMULATOR_FIREBASE_CONFIG, appStoreId: '0' });
    const simulator = createFakeSensor({ clock: adapters.clock });
    return { ...adapters, simulator, sensor: createCombinedSensor({ realSensor: adapters.sensor, simulator }) };
}
