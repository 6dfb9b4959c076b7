// Android's CursorWindow cannot return a larger row.
const MAXIMUM_READABLE_BYTES = 2 * 1024 * 1024;

const textEncoder = new TextEncoder();
const countBytes = (text) => textEncoder.encode(text).length;
const createCounts = () => ({ readCount: 0, readBytes: 0, writeCount: 0, writtenBytes: 0 });

/**
 * Creates an in-memory AsyncStorage. Reads and writes are counted per key, and a removal is a write.
 * `multiSet` applies its keys one by one, because it is not atomic on iOS.
 */
export function createFakeStorage(initialEntries = []) {
    const values = new Map(initialEntries);
    let counts = createCounts();
    let isFailingReads = false;
    let isFailingWrites = false;
    let isKilled = false;
    let scheduledFault = null;

    function readValue(key) {
        if (isKilled || isFailingReads) {
            throw new Error(`Simulated read failure for key ${key}`);
        }
        const value = values.get(key) ?? null;
        const byteCount = countBytes(value ?? '');
        if (byteCount > MAXIMUM_READABLE_BYTES) {
            throw new Error(`Row too big to fit into CursorWindow: key ${key} holds ${byteCount} bytes`);
        }
        counts.readCount += 1;
        counts.readBytes += byteCount;
        return value;
    }

    function beginWrite(key) {
        const isFaultDue = scheduledFault !== null && --scheduledFault.remainingWriteCount === 0;
        isKilled ||= isFaultDue && scheduledFault.isKill;
        if (isFaultDue || isKilled || isFailingWrites) {
            throw new Error(`database or disk is full (code 13 SQLITE_FULL): simulated for key ${key}`);
        }
        counts.writeCount += 1;
    }

    function writeValue(key, value) {
        if (typeof value !== 'string') {
            throw new TypeError(`The value for key ${key} must be a string, not ${typeof value}`);
        }
        beginWrite(key);
        counts.writtenBytes += countBytes(value);
        values.set(key, value);
    }

    function removeValue(key) {
        beginWrite(key);
        values.delete(key);
    }

    return {
        getItem: async (key) => readValue(key),
        setItem: async (key, value) => writeValue(key, value),
        removeItem: async (key) => removeValue(key),
        multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
        multiSet: async (entries) => entries.forEach(([key, value]) => writeValue(key, value)),
        multiRemove: async (keys) => keys.forEach(removeValue),
        async getAllKeys() {
            if (isKilled || isFailingReads) {
                throw new Error('Simulated read failure for getAllKeys');
            }
            return [...values.keys()];
        },

        getCounts: () => ({ ...counts }),
        resetCounts() {
            counts = createCounts();
        },
        getEntries: () => [...values],
        setFailingReads(isFailing) {
            isFailingReads = isFailing;
        },
        setFailingWrites(isFailing) {
            isFailingWrites = isFailing;
        },
        /** Rejects only the `writeNumber`th write from now; 1 is the next write. */
        failAtWrite(writeNumber) {
            scheduledFault = { remainingWriteCount: writeNumber, isKill: false };
        },
        /** Rejects the `writeNumber`th write from now and every later operation. */
        killAtWrite(writeNumber) {
            scheduledFault = { remainingWriteCount: writeNumber, isKill: true };
        },
        isKilled: () => isKilled,
        /** Kills this instance and returns the storage that the next process sees. */
        restart() {
            isKilled = true;
            return createFakeStorage(values);
        },
    };
}
