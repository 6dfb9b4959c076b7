import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_ID } from '../emulatorProject.js';
import { writeFunctionsParameters } from '../mail/writeFunctionsParameters.js';
import { EMULATOR_NAMES, readFirebaseConfig, setEmulatorHosts } from './emulatorHosts.js';
import { findFreePorts, LOOPBACK_HOST } from './ports.js';
import { checkEmulatorPrerequisites } from './prerequisites.js';
import { startProcess } from './startProcess.js';

const SUPPORT_SERVICE_NAMES = ['hub', 'logging', 'eventarc', 'tasks'];

/** Writes a copy of firebase.json with other addresses. The CLI resolves paths from it, so it sits beside it. */
function writeConfigFile(host, { firestoreWebsocket, ...ports }, parametersDirectory) {
    const config = readFirebaseConfig();
    config.functions.configDir = path.relative('.', parametersDirectory);
    for (const [name, port] of Object.entries(ports)) {
        config.emulators[name] = { host: EMULATOR_NAMES.includes(name) ? host : LOOPBACK_HOST, port };
    }
    config.emulators.firestore.websocketPort = firestoreWebsocket;

    const configPath = `firebase.${ports.hub}.local.json`;
    writeFileSync(configPath, JSON.stringify(config));
    return configPath;
}

function getPersistenceArguments(dataDirectory) {
    const hasExport = existsSync(path.join(dataDirectory, 'firebase-export-metadata.json'));
    return ['--export-on-exit', dataDirectory, ...(hasExport ? ['--import', dataDirectory] : [])];
}

/**
 * Starts the emulators and sets their host variables for this process and its children.
 * An emulator that `ports` omits gets a free port. With `dataDirectory`, data survives a restart.
 */
export async function startEmulators({ addCleanup, smtpPort, host = LOOPBACK_HOST, ports, dataDirectory, onLine }) {
    checkEmulatorPrerequisites();
    const freePorts = await findFreePorts([...EMULATOR_NAMES, ...SUPPORT_SERVICE_NAMES, 'firestoreWebsocket']);
    const resolvedPorts = { ...freePorts, ...ports };

    // The CLI finds its hub through a file in TMPDIR that is named after the project, which instances would share.
    const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'trotwell-'));
    addCleanup(() => rmSync(temporaryDirectory, { recursive: true, force: true }));
    writeFunctionsParameters(temporaryDirectory, smtpPort);
    const configPath = writeConfigFile(host, resolvedPorts, temporaryDirectory);
    addCleanup(() => rmSync(configPath));

    process.env.METADATA_SERVER_DETECTION = 'none';
    const emulators = startProcess({
        command: 'firebase',
        args: [
            'emulators:start',
            ...['--only', EMULATOR_NAMES.join(','), '--project', PROJECT_ID, '--config', configPath],
            ...(dataDirectory ? getPersistenceArguments(dataDirectory) : []),
        ],
        // The default of 10 s to load the functions is too short while Metro or Jest uses every core.
        env: { TMPDIR: temporaryDirectory, FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
        readyPattern: /All emulators ready/,
        onLine,
    });
    addCleanup(emulators.stop);
    await emulators.ready;

    setEmulatorHosts(resolvedPorts);
    return emulators;
}
