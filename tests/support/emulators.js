import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, createUserWithEmailAndPassword, initializeAuth } from 'firebase/auth';
import {
    connectFirestoreEmulator,
    initializeFirestore,
    memoryEagerGarbageCollector,
    memoryLocalCache,
    terminate,
} from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { EMULATOR_FIREBASE_CONFIG, PROJECT_ID } from '../../dev/emulatorProject.js';

export { PROJECT_ID };
export const TEST_PASSWORD = 'treadmill2026';

const openClients = new Set();

/** Returns each emulator's `host:port`, from its environment variable or else from firebase.json. */
export function getEmulatorHosts() {
    const { emulators } = JSON.parse(readFileSync('firebase.json', 'utf8'));
    const getDefaultHost = (name) => `${emulators[name].host}:${emulators[name].port}`;
    return {
        auth: process.env.FIREBASE_AUTH_EMULATOR_HOST ?? getDefaultHost('auth'),
        firestore: process.env.FIRESTORE_EMULATOR_HOST ?? getDefaultHost('firestore'),
        functions: process.env.FUNCTIONS_EMULATOR_HOST ?? getDefaultHost('functions'),
    };
}

/** Splits `host:port` into `{ host, port }`. */
export function parseHost(hostAndPort) {
    const { hostname, port } = new URL(`http://${hostAndPort}`);
    return { host: hostname, port: Number(port) };
}

/**
 * Creates a signed-out Firebase client with its own app instance, in the shape of the `firebase` adapter.
 * `hosts` overrides individual emulator addresses, for example with a proxy's.
 */
export function createEmulatorClient({ projectId = PROJECT_ID, hosts = {} } = {}) {
    const resolvedHosts = { ...getEmulatorHosts(), ...hosts };
    const app = initializeApp({ ...EMULATOR_FIREBASE_CONFIG, projectId }, randomUUID());

    const auth = initializeAuth(app);
    connectAuthEmulator(auth, `http://${resolvedHosts.auth}`, { disableWarnings: true });

    const firestore = initializeFirestore(app, {
        localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
    });
    const firestoreAddress = parseHost(resolvedHosts.firestore);
    connectFirestoreEmulator(firestore, firestoreAddress.host, firestoreAddress.port);

    const functions = getFunctions(app);
    const functionsAddress = parseHost(resolvedHosts.functions);
    connectFunctionsEmulator(functions, functionsAddress.host, functionsAddress.port);

    const client = { app, auth, firestore, functions };
    openClients.add(client);
    return client;
}

export async function closeEmulatorClient(client) {
    if (openClients.delete(client)) {
        await terminate(client.firestore);
        await deleteApp(client.app);
    }
}

/** Closes every client that is still open. An open client keeps the process alive. */
export async function closeEmulatorClients() {
    await Promise.all([...openClients].map(closeEmulatorClient));
}

export function createUniqueEmail(prefix = 'user') {
    return `${prefix}-${randomUUID().slice(0, 8)}@example.com`;
}

/** Sets `emailVerified` through the Auth emulator's admin API. The user's current ID token is unchanged. */
export async function markEmailVerified(userId) {
    const url = `http://${getEmulatorHosts().auth}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:update`;
    const response = await fetch(url, {
        method: 'POST',
        headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
        body: JSON.stringify({ localId: userId, emailVerified: true }),
    });
    if (!response.ok) {
        throw new Error(`accounts:update returned HTTP ${response.status} for userId ${userId}`);
    }
}

/** Creates an account and leaves `client` signed in to it. */
export async function createAccount(client, { email = createUniqueEmail(), isEmailVerified = true } = {}) {
    const { user } = await createUserWithEmailAndPassword(client.auth, email, TEST_PASSWORD);
    if (isEmailVerified) {
        await markEmailVerified(user.uid);
        await user.reload();
        await user.getIdToken(true);
    }
    return { userId: user.uid, email, password: TEST_PASSWORD };
}

/** Returns `{ firebase, userId, email, password }`: a new client, signed in to a new account. */
export async function createSignedInClient({ projectId, hosts, ...accountOptions } = {}) {
    const firebase = createEmulatorClient({ projectId, hosts });
    return { firebase, ...(await createAccount(firebase, accountOptions)) };
}
