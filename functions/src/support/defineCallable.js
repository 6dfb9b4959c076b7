import { onCall } from 'firebase-functions/https';
import { object, ValidationError } from 'yup';

import { createRefusal } from './createRefusal.js';
import { database } from './database.js';

function getCaller(auth) {
    if (!auth) {
        throw createRefusal('unauthenticated', 'The request has no ID token');
    }
    return {
        userId: auth.uid,
        email: auth.token.email?.toLowerCase() ?? null,
        isEmailVerified: auth.token.email_verified === true,
        signedInAt: auth.token.auth_time * 1000,
    };
}

export async function isAccountDeleted(userId) {
    return (await database.doc(`deletedAccounts/${userId}`).get()).exists;
}

export function requireVerifiedEmail(caller) {
    if (!caller.isEmailVerified) {
        throw createRefusal('unverified-email', 'The ID token has no verified email');
    }
}

/**
 * Defines a callable that authenticates the caller and validates the request against `requestShape`.
 * `handleRequest(data, caller)` may throw a yup ValidationError, which becomes the refusal 'invalid'.
 */
export function defineCallable({ requestShape, allowsDeletedAccount = false, ...options }, handleRequest) {
    const requestSchema = object(requestShape).exact();

    return onCall(options, async ({ auth, data }) => {
        const caller = getCaller(auth);
        if (!allowsDeletedAccount && (await isAccountDeleted(caller.userId))) {
            throw createRefusal('account-deleted', `Account ${caller.userId} is deleted`);
        }
        try {
            return (await handleRequest(requestSchema.validateSync(data ?? {}, { strict: true }), caller)) ?? {};
        } catch (error) {
            throw ValidationError.isError(error) ? createRefusal('invalid', error.message) : error;
        }
    });
}
