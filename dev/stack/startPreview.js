import { findFreePorts } from './ports.js';
import { startProcess } from './startProcess.js';

export const METRO_PORT = 8081;
export const EXPO_CLI_PATH = 'node_modules/expo/bin/cli';
// Nothing here needs Expo's servers or an Expo account.
export const OFFLINE_EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const getPreviewUrl = () => process.env.PREVIEW_URL ?? `http://localhost:${METRO_PORT}`;

/** Requests the web bundle once, so that no page load has to wait for a cold build. */
export async function buildWebBundle() {
    const previewUrl = getPreviewUrl();
    const html = await (await fetch(previewUrl)).text();
    const [, bundlePath] = html.match(/<script src="([^"]+)"/);
    const response = await fetch(new URL(bundlePath, previewUrl));
    const body = await response.text();
    if (!response.ok) {
        throw new Error(`The web bundle failed with HTTP ${response.status}: ${JSON.parse(body).message}`);
    }
}

/** Starts Metro for the dev entry on a free port and sets PREVIEW_URL for this process and its children. */
export async function startPreview({ addCleanup }) {
    const { port } = await findFreePorts(['port']);
    const metro = startProcess({
        command: process.execPath,
        args: [EXPO_CLI_PATH, 'start', 'dev', '--dev-client', '--port', String(port)],
        env: { ...OFFLINE_EXPO_ENV, CI: '1', EXPO_UNSTABLE_HEADLESS: '1' },
        readyPattern: /Waiting on http/,
    });
    addCleanup(metro.stop);
    await metro.ready;

    process.env.PREVIEW_URL = `http://localhost:${port}`;
    await buildWebBundle();
}
