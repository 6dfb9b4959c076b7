import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { randomInt } from 'node:crypto';
import { string } from 'yup';

import {
    CODE_ALPHABET,
    CODE_LENGTH,
    CODE_LIFETIME_HOURS,
    isWellFormedCode,
    normalizeCode,
} from '../../shared/codes.js';
import { hasExpired } from '../../shared/roles.js';
import { createRefusal } from './createRefusal.js';
import { database, readRecord, toDocument } from './database.js';
import { checkRateLimit } from './rateLimits.js';

const WRONG_CODES_PER_ACCOUNT = 5;
// Unverified accounts cost nothing to create, so they also share one counter.
const WRONG_CODES_FOR_ALL_UNVERIFIED = 200;
// An expired code is kept this long, so that it is refused as expired and not as unknown.
const RETENTION_MILLIS = 30 * millisecondsInDay;
const MAX_TYPED_CODE_LENGTH = 64;

export const typedCodeSchema = string().required().max(MAX_TYPED_CODE_LENGTH);

function generateCode() {
    return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

export function isCodeRedeemable(codeRecord) {
    return codeRecord.usedBy === null && !hasExpired(codeRecord, Date.now());
}

/** Writes a new code with `fields`, and resolves `{ code, expiresAt }`. Call it after the transaction's other reads. */
export async function issueCode(transaction, collectionName, fields) {
    let reference;
    do {
        reference = database.collection(collectionName).doc(generateCode());
    } while ((await transaction.get(reference)).exists);

    const code = reference.id;
    const expiresAt = Date.now() + CODE_LIFETIME_HOURS * millisecondsInHour;
    const purgeAt = expiresAt + RETENTION_MILLIS;
    transaction.create(reference, toDocument({ ...fields, code, expiresAt, purgeAt, usedBy: null, requestId: null }));
    return { code, expiresAt };
}

export function voidCode(transaction, reference) {
    transaction.update(reference, toDocument({ expiresAt: Date.now() }));
}

function checkWrongCodeLimits(transaction, { userId, isEmailVerified }) {
    const limits = [{ id: `wrongCodes_${userId}`, userId, maxCount: WRONG_CODES_PER_ACCOUNT }];
    if (!isEmailVerified) {
        limits.push({ id: 'wrongCodes_unverified', userId: null, maxCount: WRONG_CODES_FOR_ALL_UNVERIFIED });
    }
    return Promise.all(
        limits.map((limit) => checkRateLimit(transaction, { ...limit, windowMillis: millisecondsInHour })),
    );
}

/**
 * Runs `applyCode(transaction, codeRecord)` and marks the code as used, in one transaction. Resolves the code's record.
 * A retry with the same `requestId` resolves it again without calling `applyCode`.
 */
export async function redeemCode(collectionName, { code: typedCode, requestId }, caller, applyCode) {
    const code = normalizeCode(typedCode);
    const reference = isWellFormedCode(code) ? database.collection(collectionName).doc(code) : null;

    const redeemedRecord = await database.runTransaction(async (transaction) => {
        const counters = await checkWrongCodeLimits(transaction, caller);
        const codeRecord = reference && (await readRecord(transaction, reference));
        if (!codeRecord) {
            // Throwing here would roll the counters back.
            counters.forEach((countUse) => countUse());
            return null;
        }
        if (codeRecord.usedBy === caller.userId && codeRecord.requestId === requestId) {
            return codeRecord;
        }
        if (!isCodeRedeemable(codeRecord)) {
            throw createRefusal(codeRecord.usedBy === null ? 'expired' : 'used', 'The code is no longer redeemable');
        }
        await applyCode(transaction, codeRecord);
        transaction.update(reference, toDocument({ usedBy: caller.userId, requestId }));
        return codeRecord;
    });

    if (!redeemedRecord) {
        throw createRefusal('not-found', `The code is not in ${collectionName}`);
    }
    return redeemedRecord;
}
