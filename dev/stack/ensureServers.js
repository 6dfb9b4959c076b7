import { parseHost } from '../emulatorProject.js';
import { getEmulatorHosts } from './emulatorHosts.js';
import { isPortInUse } from './ports.js';
import { buildWebBundle, METRO_PORT, startPreview } from './startPreview.js';
import { startTestBackend } from './startTestBackend.js';

/** Uses the emulators of a running `npm run dev`, or else starts some. */
export async function ensureBackend({ addCleanup }) {
    if (!(await isPortInUse(parseHost(getEmulatorHosts().auth).port))) {
        console.log('Starting the emulators…');
        await startTestBackend({ addCleanup });
    }
}

/** Uses the preview of a running `npm run dev`, or else starts one. */
export async function ensurePreview({ addCleanup }) {
    if (await isPortInUse(METRO_PORT)) {
        await buildWebBundle();
    } else {
        console.log('Starting the preview…');
        await startPreview({ addCleanup });
    }
}
