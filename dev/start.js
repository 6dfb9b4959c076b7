// Usage: npm run dev [-- --lan] [--reset]
// --lan opens the emulators to the local network, for a phone on Wi-Fi. --reset erases their data first.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { setTimeout as waitMillis } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { TEST_PASSWORD } from './emulatorProject.js';
import { printMail } from './mail/printMail.js';
import { DEFAULT_MAIL_PORTS, startMailServer } from './mail/startMailServer.js';
import { getLoginEmail, hasDemoData, seedDemoData, TEST_LOGINS } from './seed/seedDemoData.js';
import { getDefaultEmulatorPorts } from './stack/emulatorHosts.js';
import { isPortInUse, LOOPBACK_HOST } from './stack/ports.js';
import { checkEmulatorPrerequisites } from './stack/prerequisites.js';
import { runCommand } from './stack/runCommand.js';
import { startEmulators } from './stack/startEmulators.js';
import { EXPO_CLI_PATH, getPreviewUrl, METRO_PORT, OFFLINE_EXPO_ENV } from './stack/startPreview.js';

const DATA_DIRECTORY = 'dev/.emulator-data';
const POLL_INTERVAL_MILLIS = 500;
// The Auth emulator prints its verification and password-reset links instead of mailing them.
const RELEVANT_EMULATOR_LINE = /follow this link|Error/;

async function checkPortsFree(ports) {
    for (const port of ports) {
        if (await isPortInUse(port)) {
            throw new Error(`Port ${port} is in use. Stop the program that holds it, such as another npm run dev.`);
        }
    }
}

function printEmulatorLine(line) {
    if (RELEVANT_EMULATOR_LINE.test(line)) {
        console.log(line);
    }
}

/** Metro shares the terminal, so that its QR code and its key commands work. */
function startMetro({ addCleanup, isLan }) {
    const args = [EXPO_CLI_PATH, 'start', 'dev', '--dev-client', isLan ? '--lan' : '--localhost'];
    const metro = spawn(process.execPath, args, { env: { ...process.env, ...OFFLINE_EXPO_ENV }, stdio: 'inherit' });
    const exited = once(metro, 'exit');
    addCleanup(() => metro.kill() && exited);
    return { exited };
}

async function waitForMetro() {
    do {
        await waitMillis(POLL_INTERVAL_MILLIS);
    } while (!(await isPortInUse(METRO_PORT)));
}

function printInstructions({ emulatorPorts, isLan }) {
    const reverseCommand = `for port in ${METRO_PORT} ${Object.values(emulatorPorts).join(' ')}; do adb reverse tcp:$port tcp:$port; done`;
    const phoneLines = isLan
        ? ['scan the QR code above with a development build on the same Wi-Fi']
        : ['on Wi-Fi, restart with: npm run dev -- --lan', `Android over USB: ${reverseCommand}`];
    const loginLines = Object.entries(TEST_LOGINS).map(
        ([login, summary]) => `${getLoginEmail(login).padEnd(21)}${summary}`,
    );
    const formatSection = (title, lines) => `  ${title.padEnd(10)}${lines.join(`\n${' '.repeat(12)}`)}`;

    console.log(
        [
            '\nTrotwell is running. Ctrl-C stops it and keeps its data.\n',
            formatSection('Preview', [getPreviewUrl()]),
            formatSection('Phone', [...phoneLines, 'docs/testing.md explains the development build']),
            formatSection('Logins', loginLines),
            formatSection('Password', [TEST_PASSWORD]),
            '\nMail and verification links are printed here.\n',
        ].join('\n'),
    );
}

await runCommand(async (addCleanup) => {
    const { values } = parseArgs({ options: { lan: { type: 'boolean' }, reset: { type: 'boolean' } } });
    const emulatorPorts = getDefaultEmulatorPorts();
    checkEmulatorPrerequisites();
    await checkPortsFree([METRO_PORT, ...Object.values(emulatorPorts), ...Object.values(DEFAULT_MAIL_PORTS)]);
    if (values.reset) {
        rmSync(DATA_DIRECTORY, { recursive: true, force: true });
    }

    const mailServer = await startMailServer({ ...DEFAULT_MAIL_PORTS, onMail: printMail });
    addCleanup(mailServer.close);

    console.log('Starting the Firebase emulators…');
    const emulators = await startEmulators({
        addCleanup,
        smtpPort: mailServer.smtpPort,
        host: values.lan ? '0.0.0.0' : LOOPBACK_HOST,
        ports: emulatorPorts,
        dataDirectory: DATA_DIRECTORY,
        onLine: printEmulatorLine,
    });
    addCleanup(() => console.log('Saving the emulators’ data and stopping…'));

    if (!(await hasDemoData())) {
        console.log('Creating the test logins…');
        await seedDemoData();
    }

    const metro = startMetro({ addCleanup, isLan: values.lan });
    waitForMetro().then(() => printInstructions({ emulatorPorts, isLan: values.lan }));
    const [exitCode] = await Promise.race([metro.exited, emulators.exited]);
    return exitCode ?? 0;
});
