import { getAuth } from 'firebase-admin/auth';
import { randomUUID } from 'node:crypto';

import { validateRecord } from '../../functions/shared/records.js';
import { PROJECT_ID } from '../emulatorProject.js';
import { getEmulatorHosts } from '../stack/emulatorHosts.js';

/** Returns the Admin SDK's `auth` and a batch `writer`, both bound to the emulators. */
export async function openSeedBackend() {
    const hosts = getEmulatorHosts();
    Object.assign(process.env, {
        GCLOUD_PROJECT: PROJECT_ID,
        FIREBASE_AUTH_EMULATOR_HOST: hosts.auth,
        FIRESTORE_EMULATOR_HOST: hosts.firestore,
        METADATA_SERVER_DETECTION: 'none',
    });
    // This module initializes the Admin SDK on import, so it must load after the variables above are set.
    const { database, toDocument } = await import('../../functions/src/support/database.js');
    const batch = database.batch();

    function addDocument(documentPath, fields) {
        batch.set(database.doc(documentPath), toDocument(fields));
    }

    function addRecord(type, collectionPath, { id = randomUUID(), ...fields }) {
        const record = validateRecord(type, { ...fields, updatedAt: Date.now(), deletedAt: null });
        addDocument(`${collectionPath}/${id}`, record);
        return { id, ...record };
    }

    return { auth: getAuth(), writer: { addDocument, addRecord, commit: () => batch.commit() } };
}
