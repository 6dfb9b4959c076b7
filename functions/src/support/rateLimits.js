import { createRefusal } from './createRefusal.js';
import { database, readRecord, toDocument } from './database.js';

/**
 * Throws 'rate-limited' if the counter `id` has reached `maxCount`; otherwise resolves a function that counts one use.
 * The use that reaches `maxCount` starts a new window, so the refusal lasts a full `windowMillis`.
 */
export async function checkRateLimit(transaction, { id, userId, maxCount, windowMillis }) {
    const now = Date.now();
    const reference = database.doc(`rateLimits/${id}`);
    const stored = await readRecord(transaction, reference);
    const counter = stored && now < stored.resetsAt ? stored : { count: 0, resetsAt: now + windowMillis };
    if (counter.count >= maxCount) {
        throw createRefusal('rate-limited', `Counter ${id} has reached ${maxCount}`);
    }

    return function countUse() {
        const count = counter.count + 1;
        const resetsAt = count === maxCount ? now + windowMillis : counter.resetsAt;
        transaction.set(reference, toDocument({ userId, count, resetsAt, purgeAt: resetsAt }));
    };
}
