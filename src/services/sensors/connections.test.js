import { createFakeAppState } from '../../../dev/fakes/createFakeAppState.js';
import { createFakeClock } from '../../../dev/fakes/createFakeClock.js';
import { createFakeSensor } from '../../../dev/fakes/createFakeSensor.js';
import { createSensorService } from './createSensorService.js';

function setUpService({ sensorCount = 1 } = {}) {
    const clock = createFakeClock();
    const appState = createFakeAppState();
    const sensor = createFakeSensor({ clock });
    for (let number = 1; number <= sensorCount; number += 1) {
        sensor.addSensor({ id: `sensor-${number}` });
    }
    const sensors = createSensorService({ sensor, clock, appState });
    return { clock, appState, sensor, sensors, simulated: sensor.getSensor('sensor-1') };
}

function setUpConnection(options) {
    const context = setUpService(options);
    const onPacket = jest.fn();
    const connection = context.sensors.openConnection('sensor-1', onPacket);
    context.clock.advance(1000);
    return { ...context, onPacket, connection };
}

/** Makes each connect to `failingId` fail after 1 ms, as a faulty Bluetooth stack does. */
function failConnects({ sensor, clock }, failingId) {
    const connect = sensor.connect;
    const onAttempt = jest.fn();
    sensor.connect = (sensorId, options) => {
        if (sensorId !== failingId) {
            return connect(sensorId, options);
        }
        onAttempt();
        return clock.nativeClock.setTimer(options.onClose, 1);
    };
    return onAttempt;
}

const getStatus = (connection) => connection.getSnapshot().status;

describe('sharing', () => {
    test('delivers packets to two users over one connection', () => {
        const { clock, sensor, sensors, onPacket } = setUpConnection();
        const onSecondPacket = jest.fn();

        sensors.openConnection('sensor-1', onSecondPacket);
        clock.advance(1000);

        expect(sensor.connectCalls).toEqual(['sensor-1']);
        expect(onSecondPacket).toHaveBeenLastCalledWith(onPacket.mock.lastCall[0]);
    });

    test('keeps the link when one of two users closes, even twice', () => {
        const { sensor, sensors } = setUpConnection();
        const secondConnection = sensors.openConnection('sensor-1', jest.fn());

        secondConnection.close();
        secondConnection.close();

        expect(sensor.isConnected('sensor-1')).toBe(true);
    });

    test('disconnects without a retry when the last user closes', () => {
        const { clock, sensor, connection } = setUpConnection();

        connection.close();
        clock.advance(60_000);

        expect(sensor.isConnected('sensor-1')).toBe(false);
        expect(sensor.connectCalls).toHaveLength(1);
    });

    test('does not notify status listeners of packets', () => {
        const { clock, connection } = setUpConnection();
        const listener = jest.fn();
        connection.subscribe(listener);

        clock.advance(10_000);

        expect(listener).not.toHaveBeenCalled();
    });

    test('does not reconnect when a status listener closes the connection', () => {
        const { sensor, simulated, connection } = setUpConnection();
        connection.subscribe(connection.close);

        simulated.dropLink();

        expect(sensor.connectCalls).toHaveLength(1);
    });
});

describe('reconnection with timers frozen', () => {
    test('calls connect from the disconnect event', () => {
        const { clock, sensor, simulated } = setUpConnection();
        clock.freezeTimers();

        simulated.dropLink();

        expect(sensor.connectCalls).toHaveLength(2);
    });

    test('reconnects to a sensor that wakes after 3 minutes', () => {
        const { clock, simulated, connection } = setUpConnection();
        clock.freezeTimers();
        simulated.setReachable(false);
        clock.advance(180_000);
        expect(getStatus(connection)).toBe('unreachable');

        simulated.setReachable(true);
        clock.advance(500);

        expect(getStatus(connection)).toBe('connected');
    });

    test('makes no attempt while Bluetooth is off', () => {
        const { clock, sensor, connection } = setUpConnection();

        sensor.setBluetoothStatus('off');
        clock.advance(60_000);

        expect(getStatus(connection)).toBe('unavailable');
        expect(sensor.connectCalls).toHaveLength(1);
    });

    test('reconnects when Bluetooth is switched on again', () => {
        const { clock, sensor, connection } = setUpConnection();
        clock.freezeTimers();
        sensor.setBluetoothStatus('off');

        sensor.setBluetoothStatus('ready');
        clock.advance(500);

        expect(getStatus(connection)).toBe('connected');
    });
});

describe('failing attempts', () => {
    test('marks only the fourth sensor unreachable when the phone holds three', () => {
        const { clock, sensor, sensors } = setUpService({ sensorCount: 4 });
        sensor.setConnectionLimit(3);

        const connections = sensor.getSensors().map(({ id }) => sensors.openConnection(id, () => {}));
        clock.advance(11_000);

        expect(connections.map(getStatus)).toEqual(['connected', 'connected', 'connected', 'unreachable']);
    });

    test('marks a sensor unreachable when its attempt never settles', () => {
        const { clock, sensor, sensors } = setUpService();
        sensor.connect = () => () => {};

        const connection = sensors.openConnection('sensor-1', jest.fn());
        clock.advance(12_000);

        expect(getStatus(connection)).toBe('unreachable');
    });

    test('slows to one attempt in 5 s when attempts fail at once', () => {
        const context = setUpService();
        const onAttempt = failConnects(context, 'sensor-1');

        context.sensors.openConnection('sensor-1', jest.fn());
        context.clock.advance(60_000);

        expect(onAttempt).toHaveBeenCalledTimes(6 + 11);
    });

    test("runs a delayed retry from another sensor's packet while timers are frozen", () => {
        const context = setUpConnection({ sensorCount: 2 });
        const onAttempt = failConnects(context, 'sensor-2');
        context.clock.freezeTimers();

        context.sensors.openConnection('sensor-2', jest.fn());
        context.clock.advance(7000);

        expect(onAttempt).toHaveBeenCalledTimes(6 + 1);
    });
});

describe('battery', () => {
    test.each([
        [21, false],
        [20, true],
    ])('reports %i percent with isBatteryLow %s', (batteryPercent, isBatteryLow) => {
        const { simulated, connection } = setUpConnection();

        simulated.setBatteryPercent(batteryPercent);

        expect(connection.getSnapshot()).toMatchObject({ batteryPercent, isBatteryLow });
    });
});

describe('access', () => {
    test('leaves Bluetooth untouched until a sensor is needed', () => {
        const { appState, sensor } = setUpService();
        sensor.refreshAccess = jest.fn();

        appState.setActive(false);
        appState.setActive(true);

        expect(sensor.refreshAccess).not.toHaveBeenCalled();
    });

    test('checks the permission again on return from the settings', async () => {
        const { appState, sensor, sensors } = setUpService();
        await sensors.requestAccess();
        sensor.refreshAccess = jest.fn();

        appState.setActive(false);
        appState.setActive(true);

        expect(sensor.refreshAccess).toHaveBeenCalledTimes(1);
    });
});
