import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { getEmulatorHosts, PROJECT_ID } from './emulators.js';

async function sendAdminRequest(url, { method = 'GET', body } = {}) {
    const response = await fetch(url, {
        method,
        headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
        body: body && JSON.stringify(body),
    });
    if (!response.ok) {
        throw new Error(`${method} ${url} returned HTTP ${response.status}`);
    }
    return response.json();
}

function callAuthApi(operation, body) {
    const url = `http://${getEmulatorHosts().auth}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/${operation}`;
    return sendAdminRequest(url, { method: 'POST', body });
}

/** Creates an empty Firestore project with the app's rules, and returns its id. */
export async function createFirestoreProject() {
    const projectId = `demo-${randomUUID().slice(0, 8)}`;
    const url = `http://${getEmulatorHosts().firestore}/emulator/v1/projects/${projectId}:securityRules`;
    const rules = { files: [{ content: readFileSync('firestore.rules', 'utf8') }] };
    await sendAdminRequest(url, { method: 'PUT', body: { rules } });
    return projectId;
}

/** Replaces `config/app`. Every client of `projectId` follows it, so give such a test a project of its own. */
export function setAppConfig(projectId, { minimumAppVersion = '1.0.0', uploadsEnabled = true }) {
    const url = `http://${getEmulatorHosts().firestore}/v1/projects/${projectId}/databases/(default)/documents/config/app`;
    const fields = {
        minimumAppVersion: { stringValue: minimumAppVersion },
        uploadsEnabled: { booleanValue: uploadsEnabled },
    };
    return sendAdminRequest(url, { method: 'PATCH', body: { fields } });
}

/** Returns the links that the Auth emulator would have mailed to `email`, as `{ requestType, oobLink }`. */
export async function listAuthMails(email) {
    const url = `http://${getEmulatorHosts().auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
    const { oobCodes } = await sendAdminRequest(url);
    return oobCodes.filter((code) => code.email === email);
}

export async function hasAuthUser(userId) {
    const { users = [] } = await callAuthApi('accounts:lookup', { localId: [userId] });
    return users.length > 0;
}

/** Writes documents past the rules. Each value holds a document's `fields` in the typed form of Firestore's REST API. */
export function writeRawDocuments(fieldsByPath) {
    const root = `projects/${PROJECT_ID}/databases/(default)/documents`;
    const writes = Object.entries(fieldsByPath).map(([path, fields]) => ({
        update: { name: `${root}/${path}`, fields },
    }));
    return sendAdminRequest(`http://${getEmulatorHosts().firestore}/v1/${root}:commit`, {
        method: 'POST',
        body: { writes },
    });
}
