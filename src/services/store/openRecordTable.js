import { isDeepEqual } from '../../utils/isDeepEqual.js';

// The largest record, apart from a dog's single photo, is about 60 KB, so a chunk stays below Android's 2 MB row limit.
const SLOTS_PER_CHUNK = 25;

const isChunk = (value) => Array.isArray(value) && value.every((slot) => slot === null || typeof slot.id === 'string');

/**
 * Opens a set of records stored in chunks under `${key}/0`, `${key}/1`, and so on. A record never changes its slot
 * and a removed record leaves a null slot, so each change to a record is one atomic write.
 */
export async function openRecordTable(accountStorage, key) {
    const chunks = [];
    do {
        chunks.push((await accountStorage.readValue(`${key}/${chunks.length}`, isChunk)) ?? []);
    } while (chunks.at(-1).length === SLOTS_PER_CHUNK);

    const getRecords = () => chunks.flat().filter(Boolean);

    /** Writes in ascending order, because a reader stops at the first chunk that is not full. */
    async function writeChangedChunks(slots) {
        let hasChanged = false;
        for (let chunkIndex = 0; chunkIndex * SLOTS_PER_CHUNK < slots.length; chunkIndex += 1) {
            const chunk = slots.slice(chunkIndex * SLOTS_PER_CHUNK, (chunkIndex + 1) * SLOTS_PER_CHUNK);
            if (chunk.some((slot, slotIndex) => slot !== chunks[chunkIndex]?.[slotIndex])) {
                await accountStorage.writeValue(`${key}/${chunkIndex}`, chunk);
                chunks[chunkIndex] = chunk;
                hasChanged = true;
            }
        }
        return hasChanged;
    }

    return {
        getRecords,
        getRecordsById: () => new Map(getRecords().map((record) => [record.id, record])),

        /** Inserts or replaces records by id. Resolves to whether anything changed. */
        putRecords(records) {
            const slots = chunks.flat();
            const slotIndexesById = new Map(slots.map((slot, slotIndex) => [slot?.id, slotIndex]));
            for (const record of records) {
                if (!slotIndexesById.has(record.id)) {
                    const freeSlotIndex = slots.indexOf(null);
                    slotIndexesById.set(record.id, freeSlotIndex === -1 ? slots.length : freeSlotIndex);
                }
                const slotIndex = slotIndexesById.get(record.id);
                if (!isDeepEqual(slots[slotIndex], record)) {
                    slots[slotIndex] = record;
                }
            }
            return writeChangedChunks(slots);
        },

        /** Resolves to whether anything changed. */
        removeRecords(isRemoved) {
            return writeChangedChunks(chunks.flat().map((slot) => (slot && isRemoved(slot) ? null : slot)));
        },
    };
}
