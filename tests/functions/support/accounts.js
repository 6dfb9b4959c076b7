import { httpsCallable } from 'firebase/functions';
import { randomUUID } from 'node:crypto';

import { closeEmulatorClients, createEmulatorClient, createSignedInClient } from '../../support/emulators.js';
import { database } from './serverData.js';

function addCaller(account) {
    const call = async (name, data) => (await httpsCallable(account.firebase.functions, name)(data)).data;
    return { ...account, deviceId: randomUUID(), call };
}

/** Resolves `{ userId, email, deviceId, firebase, call(name, data) }` of a new account. */
export async function createCaller(options) {
    return addCaller(await createSignedInClient(options));
}

export function createSignedOutCaller() {
    return addCaller({ firebase: createEmulatorClient() });
}

export async function closeConnections() {
    await closeEmulatorClients();
    await database.terminate();
}

/** Resolves 'ok' or the refusal's reason. Any other failure rejects. */
export async function getOutcome(request) {
    try {
        await request;
        return 'ok';
    } catch (error) {
        if (error.details?.reason) {
            return error.details.reason;
        }
        throw error;
    }
}

export function inviteToDog(owner, dogId, email, terms = {}) {
    return owner.call('inviteByEmail', { dogId, email, role: 'viewer', timeZone: 'UTC', ...terms });
}

export function claimDog(claimer, code, requestId = randomUUID()) {
    return claimer.call('claimHandover', { code, requestId });
}

export function takeLockByCode(caller, code, requestId = randomUUID()) {
    return caller.call('takeCompetitionLock', { code, requestId, deviceId: caller.deviceId });
}

/** Moves the lock from `holder` to `caller` with a continue code, and resolves the lock. */
export async function passLock(competitionId, holder, caller) {
    const { code } = await holder.call('createContinueCode', { competitionId });
    return (await takeLockByCode(caller, code)).lock;
}
