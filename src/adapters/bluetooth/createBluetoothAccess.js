import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, State } from 'react-native-ble-plx';

import { createObservable } from '../../utils/createObservable.js';

const RESTORE_STATE_IDENTIFIER = 'trotwell-sensors';
const ANDROID_12_API_LEVEL = 31;

const STATUS_BY_RADIO_STATE = {
    [State.Unknown]: 'unknown',
    [State.PoweredOn]: 'ready',
    [State.PoweredOff]: 'off',
    [State.Resetting]: 'off',
    // iOS prompts only once, so a refusal can be undone only in the settings.
    [State.Unauthorized]: 'blocked',
    [State.Unsupported]: 'unsupported',
};

function getRuntimePermissions() {
    const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT } = PermissionsAndroid.PERMISSIONS;
    const hasRuntimePermissions = Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
    return hasRuntimePermissions ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [];
}

async function hasPermissions() {
    const checks = getRuntimePermissions().map((name) => PermissionsAndroid.check(name));
    return (await Promise.all(checks)).every(Boolean);
}

async function requestPermissions() {
    if (await hasPermissions()) {
        return 'granted';
    }
    const { GRANTED, NEVER_ASK_AGAIN } = PermissionsAndroid.RESULTS;
    const results = await PermissionsAndroid.requestMultiple(getRuntimePermissions());
    if (getRuntimePermissions().every((name) => results[name] === GRANTED)) {
        return 'granted';
    }
    return Object.values(results).includes(NEVER_ASK_AGAIN) ? 'blocked' : 'denied';
}

/** Combines the radio's state and the Bluetooth permission into one `bluetooth` status. */
export function createBluetoothAccess({ onRestore }) {
    const bluetooth = createObservable('unknown');
    let manager = null;
    let radioStatus = 'unknown';
    let permission = 'unknown';
    let pendingRequest = null;

    function publishStatus() {
        bluetooth.setSnapshot(permission === 'granted' ? radioStatus : permission);
    }

    /** Creates the manager at first need, because that raises the iOS permission prompt. */
    function getManager() {
        if (!manager) {
            manager = new BleManager({
                restoreStateIdentifier: RESTORE_STATE_IDENTIFIER,
                restoreStateFunction: (restoredState) =>
                    onRestore(restoredState?.connectedPeripherals.map(({ id }) => id) ?? []),
            });
            manager.onStateChange((radioState) => {
                radioStatus = STATUS_BY_RADIO_STATE[radioState];
                publishStatus();
            }, true);
        }
        return manager;
    }

    function waitForKnownStatus() {
        return new Promise((resolve) => {
            const unsubscribe = bluetooth.subscribe(resolveIfKnown);
            resolveIfKnown();

            function resolveIfKnown() {
                if (bluetooth.getSnapshot() !== 'unknown') {
                    unsubscribe();
                    resolve();
                }
            }
        });
    }

    async function promptForAccess() {
        getManager();
        // The request rejects when Android has no activity to show the prompt in.
        permission = await requestPermissions().catch(() => 'denied');
        publishStatus();
        await waitForKnownStatus();
    }

    return {
        bluetooth,
        getManager,

        requestAccess() {
            pendingRequest ??= promptForAccess().finally(() => {
                pendingRequest = null;
            });
            return pendingRequest;
        },

        async refreshAccess() {
            getManager();
            const isGranted = await hasPermissions();
            if (isGranted) {
                permission = 'granted';
            } else if (permission !== 'blocked' && !pendingRequest) {
                permission = 'denied';
            }
            publishStatus();
        },
    };
}
