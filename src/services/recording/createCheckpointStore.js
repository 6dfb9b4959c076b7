import { appendTail } from '../../domain/session/createSampler.js';
import { MAX_SESSION_SEC } from '../../domain/session/recordingLimits.js';
import { decodeSamples, encodeSamples } from '../../domain/session/sampleCodec.js';
import { createSerialQueue } from '../../utils/createSerialQueue.js';
import { createAccountStorage } from '../store/createAccountStorage.js';

// A full chunk is 1.6 KB. iOS keeps values under 1 KB in one manifest file that every such write rewrites,
// so smaller chunks would make each checkpoint cost more than the last.
const CHUNK_SAMPLE_COUNT = 600;
const MAX_CHUNK_COUNT = MAX_SESSION_SEC / CHUNK_SAMPLE_COUNT + 1;
const NO_TAIL = { distanceMm: 0, durationSec: 0 };
const HEADERS_KEY = 'recording/headers';

const getChunkKey = (id, chunkIndex) => `recording/${id}/${chunkIndex}`;
const listChunkKeys = (id) => Array.from({ length: MAX_CHUNK_COUNT }, (_, chunkIndex) => getChunkKey(id, chunkIndex));
const isChunk = (value) => typeof value.samples === 'string' && Number.isInteger(value.tail?.durationSec);

/**
 * Keeps live recordings on the phone: a list of headers, and each recording's samples in chunks of which
 * only the last is ever rewritten. A recording exists while it has a header and a first chunk.
 */
export function createCheckpointStore({ storage, userId }) {
    const accountStorage = createAccountStorage({ storage, userId });
    const enqueue = createSerialQueue();

    const readHeaders = async () => (await accountStorage.readValue(HEADERS_KEY, Array.isArray)) ?? [];

    async function replaceHeader(id, replacements) {
        const otherHeaders = (await readHeaders()).filter((header) => header.id !== id);
        await accountStorage.writeValue(HEADERS_KEY, [...otherHeaders, ...replacements]);
    }

    /** Resolves to null when nothing was recorded. */
    async function readCheckpoint(id) {
        const values = await accountStorage.readValues(listChunkKeys(id), isChunk);
        const chunks = values.includes(null) ? values.slice(0, values.indexOf(null)) : values;
        if (chunks.length === 0) {
            return null;
        }
        const { tail, stoppedAt, outcome } = chunks.at(-1);
        const settledSamples = chunks.flatMap((chunk) => Array.from(decodeSamples(chunk.samples)));
        return { samples: appendTail(settledSamples, tail), stoppedAt, outcome, chunkCount: chunks.length };
    }

    /** Returns `write(getCheckpoint)`, which calls getCheckpoint when its turn comes and skips full chunks. */
    function createWriter(storedChunkCount) {
        let hasHeader = storedChunkCount > 0;
        let openChunkIndex = Math.max(0, storedChunkCount - 1);

        return (getCheckpoint) =>
            enqueue(async () => {
                const { header, samples, tail, stoppedAt, outcome } = getCheckpoint();
                // The recorder appends to samples while a write is in flight.
                const sampleCount = samples.length;
                const writeChunk = (chunkIndex, fields) => {
                    const startIndex = chunkIndex * CHUNK_SAMPLE_COUNT;
                    const part = samples.slice(startIndex, Math.min(startIndex + CHUNK_SAMPLE_COUNT, sampleCount));
                    const chunk = { samples: encodeSamples(part), stoppedAt, ...fields };
                    return accountStorage.writeValue(getChunkKey(header.id, chunkIndex), chunk);
                };

                if (!hasHeader) {
                    await replaceHeader(header.id, [header]);
                    hasHeader = true;
                }
                for (; openChunkIndex < Math.floor(sampleCount / CHUNK_SAMPLE_COUNT); openChunkIndex += 1) {
                    await writeChunk(openChunkIndex, { tail: NO_TAIL, outcome: null });
                }
                await writeChunk(openChunkIndex, { tail, outcome });
            });
    }

    async function removeCheckpoint(id) {
        const [firstKey, ...otherKeys] = listChunkKeys(id);
        // This single removal ends the recording; the next launch completes the others after a kill.
        await accountStorage.removeValues([firstKey]);
        await accountStorage.removeValues(otherKeys);
        await replaceHeader(id, []);
    }

    return {
        createWriter,
        readHeaders: () => enqueue(readHeaders),
        readCheckpoint: (id) => enqueue(() => readCheckpoint(id)),
        removeCheckpoint: (id) => enqueue(() => removeCheckpoint(id)),
        waitForWrites: () => enqueue(() => {}),
    };
}
