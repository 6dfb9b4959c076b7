import { EventEmitter as NodeEventEmitter } from 'node:events';

import { Platform } from 'react-native';

const ERROR_CODES = {
    OperationCancelled: 2,
    OperationTimedOut: 3,
    DeviceDisconnected: 201,
    DeviceNotConnected: 205,
    CharacteristicNotFound: 404,
};

const events = new NodeEventEmitter().setMaxListeners(0);
const createError = (name) => new Error(JSON.stringify({ errorCode: ERROR_CODES[name] }));
const getShortUuid = (uuid) => uuid.slice(4, 8);

/** The phone's side of the native module, for tests to inspect and drive. */
export const radio = {
    reset() {
        events.removeAllListeners();
        Object.assign(radio, {
            state: 'PoweredOn',
            restoreIdentifier: undefined,
            restoredIds: [],
            batteryValue: null,
            scan: null,
            connectCalls: [],
            pendingConnects: new Map(),
            connectedIds: new Set(),
            discoveredIds: new Set(),
            monitors: new Map(),
        });
    },
    setState(state) {
        radio.state = state;
        events.emit('state', state);
    },
    advertise: (device) => events.emit('scan', [null, device]),
    failScan: () => events.emit('scan', [createError('OperationTimedOut').message, null]),
    acceptConnect(id) {
        radio.connectedIds.add(id);
        radio.pendingConnects.get(id).resolve({ id });
        radio.pendingConnects.delete(id);
    },
    rejectConnect(id, errorName = 'OperationTimedOut') {
        radio.pendingConnects.get(id).reject(createError(errorName));
        radio.pendingConnects.delete(id);
    },
    /** Neither platform puts an error in this event, and both also emit it for a failed connect. */
    emitDisconnection: (id) => events.emit('disconnection', [null, { id }]),
    dropLink(id) {
        radio.connectedIds.delete(id);
        radio.discoveredIds.delete(id);
        radio.failMonitors(id);
        radio.emitDisconnection(id);
    },
    failMonitors(id) {
        for (const [transactionId, monitor] of radio.monitors) {
            if (monitor.id === id) {
                endMonitor(transactionId, 'DeviceDisconnected');
            }
        }
    },
    notify(id, shortUuid, value) {
        for (const [transactionId, monitor] of radio.monitors) {
            if (monitor.id === id && monitor.shortUuid === shortUuid) {
                events.emit('read', [null, { value }, transactionId]);
            }
        }
    },
    getListenerCount: () => events.listenerCount('read') + events.listenerCount('disconnection'),
};

function endMonitor(transactionId, errorName) {
    radio.monitors.get(transactionId)?.reject(createError(errorName));
    radio.monitors.delete(transactionId);
}

function assertConnected(id) {
    if (!radio.connectedIds.has(id)) {
        throw createError('DeviceNotConnected');
    }
}

function assertCharacteristic(id, uuid) {
    assertConnected(id);
    const isMissingBattery = getShortUuid(uuid) === '2a19' && radio.batteryValue === null;
    if (!radio.discoveredIds.has(id) || isMissingBattery) {
        throw createError('CharacteristicNotFound');
    }
}

/**
 * Replaces only the native half of react-native-ble-plx, after BleModule.java and BleModule.swift,
 * so that the library's own JavaScript runs.
 */
const BleModule = {
    StateChangeEvent: 'state',
    RestoreStateEvent: 'restore',
    ScanEvent: 'scan',
    ReadEvent: 'read',
    DisconnectionEvent: 'disconnection',

    createClient(restoreIdentifier) {
        radio.restoreIdentifier = restoreIdentifier;
        radio.restoredIds.forEach((id) => radio.connectedIds.add(id));
        const connectedPeripherals = radio.restoredIds.map((id) => ({ id }));
        events.emit('restore', connectedPeripherals.length > 0 ? { connectedPeripherals } : null);
    },
    state: async () => radio.state,
    startDeviceScan(uuids, options) {
        radio.scan = { uuids, options };
    },
    stopDeviceScan() {
        radio.scan = null;
    },
    isDeviceConnected: async (id) => radio.connectedIds.has(id),
    async connectToDevice(id, options) {
        radio.connectCalls.push({ id, options });
        if (Platform.OS === 'ios' && radio.connectedIds.has(id)) {
            return { id };
        }
        return new Promise((resolve, reject) => radio.pendingConnects.set(id, { resolve, reject }));
    },
    async cancelDeviceConnection(id) {
        if (radio.pendingConnects.has(id)) {
            radio.rejectConnect(id, 'OperationCancelled');
        } else {
            assertConnected(id);
        }
        radio.dropLink(id);
        return { id };
    },
    async discoverAllServicesAndCharacteristicsForDevice(id) {
        assertConnected(id);
        radio.discoveredIds.add(id);
        return { id };
    },
    servicesForDevice: async () => [],
    async readCharacteristicForDevice(id, _serviceUuid, uuid) {
        assertCharacteristic(id, uuid);
        return { value: radio.batteryValue };
    },
    async monitorCharacteristicForDevice(id, _serviceUuid, uuid, transactionId) {
        assertCharacteristic(id, uuid);
        return new Promise((_resolve, reject) => {
            radio.monitors.set(transactionId, { id, shortUuid: getShortUuid(uuid), reject });
        });
    },
    cancelTransaction: (transactionId) => endMonitor(transactionId, 'OperationCancelled'),
    async readRSSIForDevice(id) {
        assertConnected(id);
        return { id, rssi: -61 };
    },
};

class EventEmitter {
    addListener(eventName, listener) {
        events.on(eventName, listener);
        return { remove: () => events.off(eventName, listener) };
    }
}

export const fakeBlePlxModule = { BleModule, EventEmitter };
