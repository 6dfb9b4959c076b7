import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

// The demo- prefix makes the Firebase CLI refuse every call to a real service.
export const PROJECT_ID = 'demo-trotwell';
export const EMULATOR_FIREBASE_CONFIG = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };
export const TEST_PASSWORD = 'treadmill2026';

/** Splits `host:port` into `{ host, port }`. */
export function parseHost(hostAndPort) {
    const [host, port] = hostAndPort.split(':');
    return { host, port: Number(port) };
}

/** Points a `firebase` adapter at the emulators. `hosts` holds a `host:port` for each of them. */
export function connectEmulators({ auth, firestore, functions }, hosts) {
    const firestoreAddress = parseHost(hosts.firestore);
    const functionsAddress = parseHost(hosts.functions);
    connectAuthEmulator(auth, `http://${hosts.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(firestore, firestoreAddress.host, firestoreAddress.port);
    connectFunctionsEmulator(functions, functionsAddress.host, functionsAddress.port);
}
