import { createFakeClock } from '../fakes/createFakeClock.js';
import { createFakeSensor } from '../fakes/createFakeSensor.js';
import { createCombinedSensor } from './createCombinedSensor.js';

/** The real adapter reports 'unknown' until its first request, and then `radioStatus`. */
function setUp({ radioStatus = 'ready' } = {}) {
    const clock = createFakeClock();
    const realSensor = createFakeSensor({ clock });
    const simulator = createFakeSensor({ clock });
    realSensor.addSensor({ id: 'real', name: 'SPD-1' });
    simulator.addSensor({ id: 'simulated', name: 'SPD-2' });
    realSensor.setBluetoothStatus('unknown');
    const sensor = createCombinedSensor({ realSensor, simulator });
    realSensor.setBluetoothStatus(radioStatus);
    return { clock, realSensor, simulator, sensor };
}

function startScan(sensor) {
    const sensorIds = new Set();
    const stopScan = sensor.startScan({ onSensor: ({ id }) => sensorIds.add(id) });
    return { sensorIds, stopScan };
}

test('scans for real and simulated sensors', () => {
    const { clock, sensor } = setUp();
    const { sensorIds } = startScan(sensor);

    clock.advance(1000);

    expect(sensorIds).toEqual(new Set(['real', 'simulated']));
});

test('stops both scans', () => {
    const { clock, sensor } = setUp();
    const { sensorIds, stopScan } = startScan(sensor);

    stopScan();
    clock.advance(1000);

    expect(sensorIds.size).toBe(0);
});

test('connects each sensor through its own adapter', () => {
    const { realSensor, simulator, sensor } = setUp();

    sensor.connect('real', {});
    sensor.connect('simulated', {});

    expect([realSensor.connectCalls, simulator.connectCalls]).toEqual([['real'], ['simulated']]);
});

test('reports the status of the radio', () => {
    const { sensor } = setUp({ radioStatus: 'off' });

    expect(sensor.bluetooth.getSnapshot()).toBe('off');
});

test('lets a simulated problem override the radio', () => {
    const { simulator, sensor } = setUp();

    simulator.setBluetoothStatus('denied');

    expect(sensor.bluetooth.getSnapshot()).toBe('denied');
});

test('is ready on a device without a radio', () => {
    const { sensor } = setUp({ radioStatus: 'unsupported' });

    expect(sensor.bluetooth.getSnapshot()).toBe('ready');
});

test('starts no real scan on a device without a radio', () => {
    const { realSensor, sensor } = setUp({ radioStatus: 'unsupported' });

    startScan(sensor);

    expect(realSensor.scanStartCount).toBe(0);
});
