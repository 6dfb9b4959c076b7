import { parseCscPacket } from './parseCscPacket.js';

const WHEEL_BYTES = [0x04, 0x03, 0x02, 0xff, 0x01, 0xf0];
const WHEEL = { revolutionCount: 0xff020304, eventTicks: 0xf001 };
const CRANK_BYTES = [1, 0, 2, 0];

const parseBytes = (...bytes) => parseCscPacket(Uint8Array.from(bytes));

test('reads the count and event time as unsigned little-endian values', () => {
    expect(parseBytes(0x01, ...WHEEL_BYTES)).toEqual({ wheel: WHEEL, hasCrankData: false });
});

test('reads the wheel data of a packet that also has crank data', () => {
    expect(parseBytes(0x03, ...WHEEL_BYTES, ...CRANK_BYTES)).toEqual({ wheel: WHEEL, hasCrankData: true });
});

test('reports a packet with only crank data', () => {
    expect(parseBytes(0x02, ...CRANK_BYTES)).toEqual({ wheel: null, hasCrankData: true });
});

test('allows trailing bytes', () => {
    expect(parseBytes(0x01, ...WHEEL_BYTES, 9, 9).wheel).toEqual(WHEEL);
});

test('reads a view into a larger buffer', () => {
    expect(parseCscPacket(Uint8Array.from([9, 9, 0x01, ...WHEEL_BYTES]).subarray(2)).wheel).toEqual(WHEEL);
});

test.each([[[]], [[0x01, 1, 2, 3, 4, 5]], [[0x03, ...WHEEL_BYTES]], [[0x02, 1]]])(
    'ignores %j, which is shorter than its flags require',
    (bytes) => {
        expect(parseBytes(...bytes)).toBeNull();
    },
);
