import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase/app';
import {
    connectFirestoreEmulator,
    doc,
    getFirestore,
    setDoc,
    setLogLevel,
    terminate,
    Timestamp,
    writeBatch,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { encodeDocument } from '../../../src/services/sync/firestoreDocuments.js';
import { getEmulatorHosts, parseHost } from '../../support/emulators.js';

const actorsByUserId = new Map();
let environment;
let adminFirestore;

/** Loads firestore.rules into an empty project of the calling test file. */
export function setUpRulesEnvironment() {
    beforeAll(async () => {
        // The SDK logs every refused write.
        setLogLevel('silent');
        const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
        const { host, port } = parseHost(getEmulatorHosts().firestore);
        environment = await initializeTestEnvironment({
            projectId,
            firestore: { host, port, rules: readFileSync('firestore.rules', 'utf8') },
        });
        // The emulator's token 'owner' disables the rules. withSecurityRulesDisabled would reconnect on every call.
        adminFirestore = getFirestore(initializeApp({ projectId }, projectId));
        connectFirestoreEmulator(adminFirestore, host, port, { mockUserToken: 'owner' });
    });

    afterAll(async () => {
        await Promise.all([...actorsByUserId.values()].map(({ firestore }) => firestore.terminate()));
        await terminate(adminFirestore);
        await environment.cleanup();
    });
}

/** Returns `{ userId, email, deviceId, firestore }`. The id 'signedOut' has no token, and `claims` change the token. */
export function getActor(userId, claims = {}) {
    if (!actorsByUserId.has(userId)) {
        const token = { email: `${userId.toLowerCase()}@example.com`, email_verified: true, ...claims };
        const context =
            userId === 'signedOut'
                ? environment.unauthenticatedContext()
                : environment.authenticatedContext(userId, token);
        actorsByUserId.set(userId, {
            userId,
            email: token.email,
            deviceId: `${userId}-phone`,
            firestore: context.firestore(),
        });
    }
    return actorsByUserId.get(userId);
}

/** Writes records as the server does, without rules. */
export function seedDocuments(recordsByPath) {
    const batch = writeBatch(adminFirestore);
    Object.entries(recordsByPath).forEach(([path, record]) =>
        batch.set(doc(adminFirestore, path), encodeDocument(record)),
    );
    return batch.commit();
}

export function buildLock({ competitionId, owner, holder, lostAtByHolderKey = {}, memberIds }) {
    const historyEntries = Object.entries(lostAtByHolderKey).map(([key, lostAt]) => [
        key,
        Timestamp.fromMillis(lostAt),
    ]);
    return {
        competitionId,
        holderUserId: holder.userId,
        holderDeviceId: holder.deviceId,
        memberIds: memberIds ?? [owner.userId, holder.userId],
        lockHistory: Object.fromEntries(historyEntries),
    };
}

export function putRecord({ firestore }, path, record) {
    return setDoc(doc(firestore, path), encodeDocument(record));
}

export function mergeChanges({ firestore }, path, changes) {
    return setDoc(doc(firestore, path), encodeDocument({ updatedAt: Date.now(), ...changes }), { merge: true });
}

/** Resolves whether the rules allowed `request`. Any other failure rejects. */
export async function isAllowed(request) {
    try {
        await request;
        return true;
    } catch (error) {
        if (error.code === 'permission-denied') {
            return false;
        }
        throw error;
    }
}
