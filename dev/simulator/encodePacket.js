const WHEEL_DATA_FLAG = 0x01;
const CRANK_DATA_FLAG = 0x02;

/** Encodes a CSC measurement with wheel data. `eventTime` is in 1/1024 s; both fields wrap. */
export function encodeSpeedPacket({ revolutionCount, eventTime }) {
    const view = new DataView(new ArrayBuffer(7));
    view.setUint8(0, WHEEL_DATA_FLAG);
    view.setUint32(1, revolutionCount, true);
    view.setUint16(5, eventTime, true);
    return new Uint8Array(view.buffer);
}

/** Encodes a CSC measurement with crank data only, as a sensor in cadence mode sends it. */
export function encodeCadencePacket({ revolutionCount, eventTime }) {
    const view = new DataView(new ArrayBuffer(5));
    view.setUint8(0, CRANK_DATA_FLAG);
    view.setUint16(1, revolutionCount, true);
    view.setUint16(3, eventTime, true);
    return new Uint8Array(view.buffer);
}
