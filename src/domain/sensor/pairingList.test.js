import { buildPairingList, getSignalStrength } from './pairingList.js';

const sensor = { id: 'A', name: 'SPD-1', rssi: -60 };
const target = { id: 'garage', nickname: 'Garage', sensorId: null, sensorName: null };
const van = { id: 'van', nickname: 'Van mill', sensorId: 'A', sensorName: 'SPD-1' };

const buildRow = (options) => buildPairingList({ sensors: [sensor], treadmills: [], target, ...options })[0];

test.each([
    [-50, 4, 'Strong'],
    [-70, 3, 'Good'],
    [-85, 2, 'Weak'],
    [-100, 1, 'Faint'],
])('maps %i dBm to %i bars', (rssi, barCount, label) => {
    expect(getSignalStrength(rssi)).toEqual({ barCount, label });
});

test('titles an unpaired sensor with its device name', () => {
    expect(buildRow()).toMatchObject({ title: 'SPD-1', otherTreadmill: null });
});

test("titles a paired sensor with its treadmill's nickname", () => {
    expect(buildRow({ treadmills: [van] })).toMatchObject({
        title: 'Van mill',
        note: 'Already paired',
        otherTreadmill: van,
    });
});

test("does not treat the target's own sensor as taken", () => {
    expect(buildRow({ treadmills: [van], target: van }).otherTreadmill).toBeNull();
});

test('identifies the sensor that another phone paired with the target', () => {
    expect(buildRow({ target: { ...target, sensorName: 'SPD-1' } }).note).toBe('Used with this treadmill before');
});

test('does not match a nameless sensor with a treadmill that has no sensorName', () => {
    expect(buildRow({ sensors: [{ ...sensor, name: null }], treadmills: [target] })).toMatchObject({
        title: 'Speed sensor',
        note: 'Tap to connect',
    });
});

test('keeps the stored name of a connected sensor, which advertises none', () => {
    expect(buildRow({ sensors: [{ ...sensor, name: null }], treadmills: [van] }).name).toBe('SPD-1');
});
