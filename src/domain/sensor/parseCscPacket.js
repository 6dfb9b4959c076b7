const WHEEL_DATA_FLAG = 0b01;
const CRANK_DATA_FLAG = 0b10;
const FLAGS_BYTE_COUNT = 1;
const WHEEL_BYTE_COUNT = 6;
const CRANK_BYTE_COUNT = 4;

/**
 * Parses a Cycling Speed and Cadence measurement (characteristic 0x2A5B).
 *
 * @param {Uint8Array} bytes
 * @returns {{ wheel: ?{ revolutionCount: number, eventTicks: number }, hasCrankData: boolean } | null}
 *     null when bytes is shorter than its flags require. eventTicks is a uint16 in 1/1024 s.
 */
export function parseCscPacket(bytes) {
    const hasWheelData = (bytes[0] & WHEEL_DATA_FLAG) !== 0;
    const hasCrankData = (bytes[0] & CRANK_DATA_FLAG) !== 0;
    const requiredByteCount =
        FLAGS_BYTE_COUNT + (hasWheelData ? WHEEL_BYTE_COUNT : 0) + (hasCrankData ? CRANK_BYTE_COUNT : 0);
    if (bytes.length < requiredByteCount) {
        return null;
    }

    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    const wheel = hasWheelData
        ? { revolutionCount: view.getUint32(1, true), eventTicks: view.getUint16(5, true) }
        : null;
    return { wheel, hasCrankData };
}
