import { spawnSync } from 'node:child_process';
import { accessSync, constants } from 'node:fs';
import path from 'node:path';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_CHROME_PATH = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

function isExecutable(filePath) {
    try {
        accessSync(filePath, constants.X_OK);
        return true;
    } catch {
        return false;
    }
}

function findOnPath(command) {
    const directories = process.env.PATH.split(path.delimiter);
    return directories.map((directory) => path.join(directory, command)).find(isExecutable);
}

export function checkEmulatorPrerequisites() {
    if (!findOnPath('firebase')) {
        throw new Error('The Firebase CLI is missing. Install it with: npm install --global firebase-tools');
    }
    // macOS has a java stub on PATH even when no runtime is installed.
    if (spawnSync('java', ['-version']).status !== 0) {
        throw new Error('Java is missing. The Firestore emulator needs a JDK: https://adoptium.net');
    }
}

export function findChromium() {
    const configuredPath = process.env.CHROMIUM_PATH;
    const candidates = configuredPath ? [configuredPath] : [...CHROMIUM_COMMANDS.map(findOnPath), MACOS_CHROME_PATH];
    const executablePath = candidates.filter(Boolean).find(isExecutable);
    if (!executablePath) {
        throw new Error('Chromium is missing. Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.');
    }
    return executablePath;
}
