import { setImmediate as flushPromises } from 'node:timers/promises';

import { PermissionsAndroid } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { createFakeAppState } from '../../dev/fakes/createFakeAppState.js';
import { createFakeClock } from '../../dev/fakes/createFakeClock.js';
import { radio } from '../../tests/support/fakeBlePlxModule.js';
import { locationState, resetLocationState } from '../../tests/support/fakeExpoLocation.js';
import { setPlatform } from '../../tests/support/setPlatform.js';
import { createSensorService } from '../services/sensors/createSensorService.js';
import { createSensor } from './sensor.js';

jest.mock(
    'react-native-ble-plx/src/BleModule',
    () => require('../../tests/support/fakeBlePlxModule.js').fakeBlePlxModule,
);
jest.mock('expo-location', () => require('../../tests/support/fakeExpoLocation.js').fakeExpoLocation);

const SCAN_PERMISSION = 'android.permission.BLUETOOTH_SCAN';
const CONNECT_PERMISSION = 'android.permission.BLUETOOTH_CONNECT';

function setPermissions({ isGranted, promptAnswer }) {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
        [SCAN_PERMISSION]: promptAnswer,
        [CONNECT_PERMISSION]: promptAnswer,
    });
}

/** The adapter under the real service, with the app's timers frozen. */
function createService() {
    const clock = createFakeClock();
    clock.freezeTimers();
    return createSensorService({ sensor: createSensor(), clock, appState: createFakeAppState() });
}

async function acceptConnect(sensorId) {
    await flushPromises();
    radio.acceptConnect(sensorId);
    await flushPromises();
}

async function openConnectedSensor() {
    const sensors = createService();
    const onPacket = jest.fn();
    const connection = sensors.openConnection('A', onPacket);
    await acceptConnect('A');
    return { sensors, connection, onPacket };
}

beforeEach(() => {
    jest.restoreAllMocks();
    BleManager.sharedInstance = null;
    radio.reset();
    resetLocationState();
    setPermissions({ isGranted: true });
});

describe.each([
    ['ios', '18.0'],
    ['android', 34],
])('on %s', (os, version) => {
    beforeEach(() => setPlatform(os, version));

    test('creates the manager only at first need, with a restore identifier', async () => {
        const sensors = createService();
        expect(radio.restoreIdentifier).toBeUndefined();

        await sensors.requestAccess();

        expect(radio.restoreIdentifier).toEqual(expect.any(String));
    });

    test.each([
        ['PoweredOn', 'ready'],
        ['PoweredOff', 'off'],
        ['Resetting', 'off'],
        ['Unsupported', 'unsupported'],
    ])('reports the radio state %s as %s', async (radioState, expectedStatus) => {
        radio.state = radioState;

        expect(await createService().requestAccess()).toBe(expectedStatus);
    });

    test('scans for the speed service with duplicates, until stopped', () => {
        const stopScan = createSensor().startScan({ onSensor: jest.fn(), onError: jest.fn() });
        expect(radio.scan).toMatchObject({
            uuids: ['00001816-0000-1000-8000-00805f9b34fb'],
            options: { allowDuplicates: true },
        });

        stopScan();

        expect(radio.scan).toBeNull();
    });

    test('reports the advertised name, and an unavailable rssi as null', () => {
        const onSensor = jest.fn();
        createSensor().startScan({ onSensor, onError: jest.fn() });

        radio.advertise({ id: 'A', name: 'Cached', localName: 'SPD-1', rssi: 127 });

        expect(onSensor).toHaveBeenCalledWith({ id: 'A', name: 'SPD-1', rssi: null });
    });

    test('reports a scan error', () => {
        const onError = jest.fn();
        createSensor().startScan({ onSensor: jest.fn(), onError });

        radio.failScan();

        expect(onError).toHaveBeenCalledTimes(1);
    });

    test('gives the first attempt a native timeout', async () => {
        await openConnectedSensor();

        expect(radio.connectCalls).toEqual([{ id: 'A', options: { timeout: 10_000 } }]);
    });

    test('decodes base64 packets and skips null values', async () => {
        const { onPacket } = await openConnectedSensor();

        radio.notify('A', '2a5b', null);
        radio.notify('A', '2a5b', 'AQoAAAAABA==');

        expect(onPacket.mock.calls).toEqual([[Uint8Array.of(1, 10, 0, 0, 0, 0, 4)]]);
    });

    test('reads the battery level and follows its notifications', async () => {
        radio.batteryValue = 'Ug==';
        const { connection } = await openConnectedSensor();
        expect(connection.getSnapshot().batteryPercent).toBe(82);

        radio.notify('A', '2a19', 'CQ==');

        expect(connection.getSnapshot().batteryPercent).toBe(9);
    });

    test('stays connected to a sensor without a battery service', async () => {
        const { connection } = await openConnectedSensor();

        expect(connection.getSnapshot()).toMatchObject({ status: 'connected', batteryPercent: null });
    });

    test('connects, discovers and monitors once more after a disconnect', async () => {
        const { onPacket } = await openConnectedSensor();

        radio.dropLink('A');
        await acceptConnect('A');
        radio.notify('A', '2a5b', 'AQ==');

        expect(radio.connectCalls).toHaveLength(2);
        expect(onPacket).toHaveBeenCalledTimes(1);
    });

    test('reconnects when the monitor fails on a live link', async () => {
        await openConnectedSensor();

        radio.failMonitors('A');
        await flushPromises();

        expect([...radio.pendingConnects.keys()]).toEqual(['A']);
    });

    test('ignores the late disconnect event of a timed-out attempt', async () => {
        const connection = createService().openConnection('A', jest.fn());
        await flushPromises();
        radio.rejectConnect('A');
        await flushPromises();

        radio.emitDisconnection('A');
        await acceptConnect('A');

        expect(connection.getSnapshot().status).toBe('connected');
        expect(radio.connectCalls).toHaveLength(2);
    });

    test('reconnects after Bluetooth is switched off and on', async () => {
        const { connection } = await openConnectedSensor();
        radio.setState('PoweredOff');
        radio.dropLink('A');

        radio.setState('PoweredOn');
        await acceptConnect('A');

        expect(connection.getSnapshot().status).toBe('connected');
    });

    test('does not treat its own disconnect as a dropped link', async () => {
        const { connection } = await openConnectedSensor();

        connection.close();
        await flushPromises();

        expect(radio.connectedIds.size).toBe(0);
        expect(radio.connectCalls).toHaveLength(1);
    });

    test('retains no listener after reconnects and a close', async () => {
        radio.batteryValue = 'Ug==';
        const { connection } = await openConnectedSensor();
        radio.dropLink('A');
        await acceptConnect('A');

        connection.close();
        await flushPromises();

        expect(radio.getListenerCount()).toBe(0);
    });

    test('cancels a pending connect on close', async () => {
        const connection = createService().openConnection('A', jest.fn());
        await flushPromises();

        connection.close();
        await flushPromises();

        expect(radio.pendingConnects.size).toBe(0);
    });

    test('reads the signal strength of a connected sensor only', async () => {
        await openConnectedSensor();
        const sensor = createSensor();

        expect([await sensor.readRssi('A'), await sensor.readRssi('B')]).toEqual([-61, null]);
    });
});

describe('on ios only', () => {
    beforeEach(() => setPlatform('ios', '18.0'));

    test.each([
        ['PoweredOn', 'ready'],
        ['Unauthorized', 'blocked'],
    ])('waits for the prompt, whose answer %s gives %s', async (radioState, expectedStatus) => {
        radio.state = 'Unknown';
        const request = createService().requestAccess();
        await flushPromises();

        radio.setState(radioState);

        expect(await request).toBe(expectedStatus);
    });

    test('never asks for location', async () => {
        await createService().requestLocationAccess();

        expect(locationState.promptCount).toBe(0);
    });

    test('reconnects without a timeout, so that the sensor can wake the suspended app', async () => {
        await openConnectedSensor();

        radio.dropLink('A');
        await flushPromises();

        expect(radio.connectCalls[1].options).toEqual({});
    });

    test('reuses a restored link and releases an unclaimed one', async () => {
        radio.restoredIds = ['A', 'B'];

        const connection = createService().openConnection('A', jest.fn());
        await flushPromises();

        expect(connection.getSnapshot().status).toBe('connected');
        expect([...radio.connectedIds]).toEqual(['A']);
    });
});

describe('on android only', () => {
    beforeEach(() => setPlatform('android', 34));

    test.each([
        ['granted', 'ready'],
        ['denied', 'denied'],
        ['never_ask_again', 'blocked'],
    ])('reports the prompt answer %s as %s', async (promptAnswer, expectedStatus) => {
        setPermissions({ isGranted: false, promptAnswer });

        expect(await createService().requestAccess()).toBe(expectedStatus);
        expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith([SCAN_PERMISSION, CONNECT_PERMISSION]);
    });

    test('requests no Bluetooth permission before Android 12', async () => {
        setPlatform('android', 30);
        setPermissions({ isGranted: false, promptAnswer: 'never_ask_again' });

        expect(await createService().requestAccess()).toBe('ready');
    });

    test.each([
        [false, 'blocked'],
        [true, 'ready'],
    ])('after the settings, a blocked permission with isGranted %s is %s', async (isGranted, status) => {
        setPermissions({ isGranted: false, promptAnswer: 'never_ask_again' });
        const sensor = createSensor();
        await sensor.requestAccess();

        setPermissions({ isGranted });
        await sensor.refreshAccess();

        expect(sensor.bluetooth.getSnapshot()).toBe(status);
    });

    test('neither connects nor prompts for a restored session without permission', async () => {
        setPermissions({ isGranted: false });

        const connection = createService().openConnection('A', jest.fn());
        await flushPromises();

        expect(connection.getSnapshot().status).toBe('unavailable');
        expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
    });

    test.each([
        ['granted', { promptAnswer: 'fine' }],
        ['off', { promptAnswer: 'fine', isLocationOn: false }],
        ['denied', { promptAnswer: 'none' }],
        ['blocked', { promptAnswer: 'none', refusalCount: 1 }],
        ['blocked', { promptAnswer: 'coarse' }],
    ])('reports location access %s for %j', async (expectedAccess, state) => {
        resetLocationState(state);

        expect(await createSensor().requestLocationAccess()).toBe(expectedAccess);
    });

    test('alternates the connect attempts of two sleeping sensors', async () => {
        const sensors = createService();
        sensors.openConnection('A', jest.fn());
        sensors.openConnection('B', jest.fn());

        for (const sensorId of ['A', 'B']) {
            await flushPromises();
            expect([...radio.pendingConnects.keys()]).toEqual([sensorId]);
            radio.rejectConnect(sensorId);
        }
        await flushPromises();

        expect(radio.connectCalls.map(({ id }) => id)).toEqual(['A', 'B', 'A']);
    });

    test('releases the queue when a connect that never settles is closed', async () => {
        const sensors = createService();
        const stuckConnection = sensors.openConnection('A', jest.fn());
        sensors.openConnection('B', jest.fn());
        await flushPromises();
        radio.pendingConnects.delete('A');

        stuckConnection.close();
        await flushPromises();

        expect([...radio.pendingConnects.keys()]).toEqual(['B']);
    });
});
