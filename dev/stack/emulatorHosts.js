import { readFileSync } from 'node:fs';

import { LOOPBACK_HOST } from './ports.js';

const HOST_VARIABLES = {
    auth: 'FIREBASE_AUTH_EMULATOR_HOST',
    firestore: 'FIRESTORE_EMULATOR_HOST',
    functions: 'FUNCTIONS_EMULATOR_HOST',
};

export const EMULATOR_NAMES = Object.keys(HOST_VARIABLES);

const mapEmulators = (getValue) => Object.fromEntries(EMULATOR_NAMES.map((name) => [name, getValue(name)]));

export const readFirebaseConfig = () => JSON.parse(readFileSync('firebase.json', 'utf8'));

export function getDefaultEmulatorPorts() {
    const { emulators } = readFirebaseConfig();
    return mapEmulators((name) => emulators[name].port);
}

/** Returns each emulator's `host:port`, from its environment variable or else from firebase.json. */
export function getEmulatorHosts() {
    const defaultPorts = getDefaultEmulatorPorts();
    return mapEmulators((name) => process.env[HOST_VARIABLES[name]] ?? `${LOOPBACK_HOST}:${defaultPorts[name]}`);
}

/** Sets the variables that `getEmulatorHosts` and the Admin SDK read, for this process and its children. */
export function setEmulatorHosts(ports) {
    for (const name of EMULATOR_NAMES) {
        process.env[HOST_VARIABLES[name]] = `${LOOPBACK_HOST}:${ports[name]}`;
    }
}
