import { getShareId } from '../../../functions/shared/roles.js';
import { database, seedDocuments } from '../../functions/support/serverData.js';
import { buildShare } from '../../support/buildStoredRecord.js';

const BATCH_SIZE = 250;

/** Resolves to the ids of a collection's documents, in the order in which the server created them. */
export async function listServerIds(collectionPath) {
    const { docs } = await database.collection(collectionPath).select().get();
    return [...docs]
        .sort((left, right) => (left.createTime.valueOf() < right.createTime.valueOf() ? -1 : 1))
        .map(({ id }) => id);
}

/** Writes past the rules. The records of one batch share one `serverUpdatedAt`. */
export async function writeServerRecords(collectionPath, records) {
    for (let start = 0; start < records.length; start += BATCH_SIZE) {
        const entries = records
            .slice(start, start + BATCH_SIZE)
            .map(({ id, ...fields }) => [`${collectionPath}/${id}`, fields]);
        await seedDocuments(Object.fromEntries(entries));
    }
}

/** Writes the share that accepting an invitation would create, or changes it. */
export function writeShare({ dog, owner, member }, terms) {
    return seedDocuments({
        [`shares/${getShareId(dog.id, member.userId)}`]: buildShare({ dogId: dog.id, owner, member }, terms),
    });
}
