import { parseHost } from '../emulatorProject.js';
import { getEmulatorHosts } from './emulatorHosts.js';
import { isPortFree } from './ports.js';
import { METRO_PORT, startPreview } from './startPreview.js';
import { startTestBackend } from './startTestBackend.js';

/** Uses the emulators of a running `npm run dev`, or else starts some. */
export async function ensureBackend({ addCleanup }) {
    if (await isPortFree(parseHost(getEmulatorHosts().auth).port)) {
        console.log('Starting the emulators…');
        await startTestBackend({ addCleanup });
    }
}

/** Uses the preview of a running `npm run dev`, or else starts one. Either way it sets PREVIEW_URL. */
export async function ensurePreview({ addCleanup }) {
    if (await isPortFree(METRO_PORT)) {
        console.log('Starting the preview…');
        await startPreview({ addCleanup });
    } else {
        process.env.PREVIEW_URL = `http://localhost:${METRO_PORT}`;
    }
}
