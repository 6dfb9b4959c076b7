import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { EXPO_CLI_PATH, OFFLINE_EXPO_ENV } from '../../dev/stack/startPreview.js';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
// Babel configures Expo differently when it finds Jest's variables.
const WITHOUT_JEST_ENV = { JEST_WORKER_ID: undefined, NODE_ENV: undefined };

/** Runs the Expo CLI as a release build does, and resolves its standard output. */
export async function runExpo(args, env = {}) {
    const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
        env: { ...process.env, ...WITHOUT_JEST_ENV, ...OFFLINE_EXPO_ENV, CI: '1', EXPO_NO_DOTENV: '1', ...env },
        maxBuffer: MAX_OUTPUT_BYTES,
    });
    return stdout;
}
