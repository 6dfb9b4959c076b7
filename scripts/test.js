// Usage: npm test [-- JEST_ARGUMENTS...]
// Starts a backend and a preview on free ports, and runs every Jest project against them.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';

import { findChromium } from '../dev/stack/prerequisites.js';
import { runCommand } from '../dev/stack/runCommand.js';
import { startPreview } from '../dev/stack/startPreview.js';
import { startTestBackend } from '../dev/stack/startTestBackend.js';

// More workers than this only queue up at the emulators.
const MAX_WORKER_COUNT = 4;

async function runJest({ addCleanup }) {
    const outputDirectory = mkdtempSync(path.join(tmpdir(), 'trotwell-'));
    addCleanup(() => rmSync(outputDirectory, { recursive: true }));
    const resultsPath = path.join(outputDirectory, 'results.json');

    const workerCount = Math.min(availableParallelism(), MAX_WORKER_COUNT);
    const jestArguments = [
        ...process.argv.slice(2),
        `--maxWorkers=${workerCount}`,
        '--json',
        `--outputFile=${resultsPath}`,
    ];
    const jest = spawn(process.execPath, ['node_modules/jest/bin/jest.js', ...jestArguments], { stdio: 'inherit' });
    addCleanup(() => jest.kill());
    await once(jest, 'exit');
    return JSON.parse(readFileSync(resultsPath, 'utf8'));
}

await runCommand(async (addCleanup) => {
    findChromium();
    console.log('Starting the emulators and the preview…');
    await startTestBackend({ addCleanup });
    await startPreview({ addCleanup });

    const results = await runJest({ addCleanup });
    console.log(
        `${results.numPassedTests} passed, ${results.numFailedTests + results.numRuntimeErrorTestSuites} failed`,
    );
    return results.success && results.numPassedTests > 0 ? 0 : 1;
});
