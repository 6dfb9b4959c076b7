import { deleteApp } from 'firebase/app';
import { createUserWithEmailAndPassword } from 'firebase/auth';
import { terminate } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import {
    connectEmulators,
    EMULATOR_FIREBASE_CONFIG,
    parseHost,
    PROJECT_ID,
    TEST_PASSWORD,
} from '../../dev/emulatorProject.js';
import { getEmulatorHosts } from '../../dev/stack/emulatorHosts.js';
import { createFirebase } from '../../src/adapters/firebase.js';

export { getEmulatorHosts, parseHost, PROJECT_ID, TEST_PASSWORD };

const openClients = new Set();

/**
 * Creates a signed-out Firebase client with its own app instance, in the shape of the `firebase` adapter.
 * `hosts` overrides individual emulator addresses, for example with a proxy's.
 */
export function createEmulatorClient({ projectId = PROJECT_ID, hosts = {}, persistence, appName = randomUUID() } = {}) {
    const client = createFirebase({ firebaseConfig: { ...EMULATOR_FIREBASE_CONFIG, projectId }, persistence, appName });
    connectEmulators(client, { ...getEmulatorHosts(), ...hosts });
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
