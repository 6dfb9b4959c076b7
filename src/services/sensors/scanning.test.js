import { createFakeAppState } from '../../../dev/fakes/createFakeAppState.js';
import { createFakeClock } from '../../../dev/fakes/createFakeClock.js';
import { createFakeSensor } from '../../../dev/fakes/createFakeSensor.js';
import { createSensorService } from './createSensorService.js';

async function setUpScanner({ locationAccess = 'granted' } = {}) {
    const clock = createFakeClock();
    const appState = createFakeAppState();
    const sensor = createFakeSensor({ clock });
    const simulated = sensor.addSensor({ id: 'sensor-1', name: 'SPD-1', rssi: -60 });
    sensor.setLocationAccess(locationAccess);

    const scans = [];
    const startScan = sensor.startScan;
    sensor.startScan = (listeners) => {
        const scan = { ...listeners, isRunning: true };
        const stopScan = startScan(listeners);
        scans.push(scan);
        return () => {
            scan.isRunning = false;
            stopScan();
        };
    };

    const sensors = createSensorService({ sensor, clock, appState });
    await sensors.requestAccess();
    const getResults = () => sensors.scanResults.getSnapshot().sensors;
    return { clock, appState, sensor, simulated, sensors, scans, getResults };
}

test('lists a nearby sensor with its name and signal strength', async () => {
    const { clock, sensors, getResults } = await setUpScanner();

    sensors.openScan();
    clock.advance(100);

    expect(getResults()).toEqual([{ id: 'sensor-1', name: 'SPD-1', rssi: -60 }]);
});

test.each([1000, 2500, 4999])(
    'starts at most five scans and fills the list each time when opened every %i ms for 30 s',
    async (intervalMillis) => {
        const { clock, sensor, sensors, getResults } = await setUpScanner();

        for (let openMillis = 0; openMillis < 30_000; openMillis += intervalMillis) {
            const closeScan = sensors.openScan();
            clock.advance(600);
            expect(getResults()).toHaveLength(1);
            closeScan();
            clock.advance(intervalMillis - 600);
        }

        expect(sensor.scanStartCount).toBeLessThanOrEqual(5);
    },
);

test('starts at most five scans in 30 s when connections keep interrupting it', async () => {
    const { clock, sensor, sensors } = await setUpScanner();
    sensors.openScan();

    for (let second = 0; second < 30; second += 1) {
        const connection = sensors.openConnection('sensor-1', jest.fn());
        clock.advance(1000);
        connection.close();
    }

    expect(sensor.scanStartCount).toBe(5);
});

test('stops the scan after the last user has closed it', async () => {
    const { clock, sensors, scans } = await setUpScanner();

    sensors.openScan()();
    clock.advance(7000);

    expect(scans.map((scan) => scan.isRunning)).toEqual([false]);
    expect(clock.getTimerCount()).toBe(0);
});

test('stops the scan before connecting', async () => {
    const { sensor, sensors, scans } = await setUpScanner();
    sensors.openScan();
    sensor.connect = jest.fn(() => {
        expect(scans[0].isRunning).toBe(false);
    });

    sensors.openConnection('sensor-1', jest.fn());

    expect(sensor.connect).toHaveBeenCalledTimes(1);
});

test('keeps scanning while a live session waits for an unreachable sensor', async () => {
    const { clock, sensors, getResults } = await setUpScanner();
    sensors.openConnection('sleeping-sensor', jest.fn());
    clock.advance(15_000);

    sensors.openScan();
    clock.advance(100);

    expect(getResults()).toHaveLength(1);
});

test('stops the scan in the background', async () => {
    const { appState, sensors, scans } = await setUpScanner();
    sensors.openScan();

    appState.setActive(false);

    expect(scans[0].isRunning).toBe(false);
});

test('starts the scan when Bluetooth is switched on', async () => {
    const { clock, sensor, sensors, getResults } = await setUpScanner();
    sensor.setBluetoothStatus('off');
    sensors.openScan();

    sensor.setBluetoothStatus('ready');
    clock.advance(100);

    expect(getResults()).toHaveLength(1);
});

test('removes a sensor that has stopped advertising', async () => {
    const { clock, simulated, sensors, getResults } = await setUpScanner();
    sensors.openScan();
    clock.advance(1000);

    simulated.setReachable(false);
    clock.advance(17_000);

    expect(getResults()).toEqual([]);
});

test('lists a connected sensor, which does not advertise', async () => {
    const { clock, sensors, getResults } = await setUpScanner();
    sensors.openConnection('sensor-1', jest.fn());

    sensors.openScan();
    await clock.advanceAsync(30_000);

    expect(getResults()).toEqual([{ id: 'sensor-1', name: null, rssi: -60 }]);
});

test('keeps the name when an advertisement lacks it', async () => {
    const { clock, simulated, sensors, scans, getResults } = await setUpScanner();
    sensors.openScan();
    clock.advance(100);
    simulated.setReachable(false);

    scans[0].onSensor({ id: 'sensor-1', name: null, rssi: -80 });
    clock.advance(1000);

    expect(getResults()).toEqual([{ id: 'sensor-1', name: 'SPD-1', rssi: -80 }]);
});

test('reports a failed scan until a retry finds a sensor', async () => {
    const { clock, sensors, scans } = await setUpScanner();
    sensors.openScan();

    scans[0].onError();
    expect(sensors.scanResults.getSnapshot().hasFailed).toBe(true);
    await clock.advanceAsync(7000);

    expect(sensors.scanResults.getSnapshot().hasFailed).toBe(false);
});

test('restarts the scan when location was switched on in the settings', async () => {
    const { clock, appState, sensor, sensors, getResults } = await setUpScanner({
        locationAccess: 'off',
    });
    sensors.openScan();
    await clock.advanceAsync(1000);

    appState.setActive(false);
    sensor.setLocationAccess('granted');
    appState.setActive(true);
    await clock.advanceAsync(7000);

    expect(sensors.scanResults.getSnapshot().locationAccess).toBe('granted');
    expect(getResults()).toHaveLength(1);
});

test('reports missing location access without prompting for it', async () => {
    const { clock, sensor, sensors } = await setUpScanner({ locationAccess: 'denied' });
    sensor.requestLocationAccess = jest.fn();

    sensors.openScan();
    await clock.advanceAsync(1000);

    expect(sensors.scanResults.getSnapshot().locationAccess).toBe('denied');
    expect(sensor.requestLocationAccess).not.toHaveBeenCalled();
});

test('starts a new scan when the location prompt is accepted', async () => {
    const { clock, sensor, sensors, scans } = await setUpScanner({ locationAccess: 'denied' });
    sensors.openScan();
    await clock.advanceAsync(7000);

    sensor.setLocationAccess('granted');
    await sensors.requestLocationAccess();

    expect(scans.map((scan) => scan.isRunning)).toEqual([false, true]);
});
