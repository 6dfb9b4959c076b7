// Usage: npm test [-- JEST_ARGUMENTS...]
// Starts the preview and the backends on free ports, and runs every Jest project against them.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findChromium } from '../dev/stack/prerequisites.js';
import { runCommand } from '../dev/stack/runCommand.js';
import { startPreview } from '../dev/stack/startPreview.js';
import { startTestBackend } from '../dev/stack/startTestBackend.js';

// Test files that share a Firestore emulator at the same time fail each other's commits with lock timeouts.
// So the shards run in parallel, each with its own backend and one file at a time.
const PROJECTS_BY_SHARD = [
    ['emulator', 'browser'],
    ['ios', 'rules', 'adapters'],
    ['android', 'unit', 'native'],
];

/** Runs `projects` against the backend that was started last, and resolves Jest's results. */
async function runJest(projects, addCleanup) {
    const outputDirectory = mkdtempSync(path.join(tmpdir(), 'trotwell-'));
    addCleanup(() => rmSync(outputDirectory, { recursive: true }));
    const resultsPath = path.join(outputDirectory, 'results.json');

    const jestArguments = [
        ...process.argv.slice(2),
        ...['--maxWorkers=1', '--workerIdleMemoryLimit=2GB', '--passWithNoTests'],
        ...['--json', `--outputFile=${resultsPath}`, '--selectProjects', ...projects],
    ];
    const jest = spawn(process.execPath, ['node_modules/jest/bin/jest.js', ...jestArguments], { stdio: 'inherit' });
    addCleanup(() => jest.kill());
    await once(jest, 'exit');
    return JSON.parse(readFileSync(resultsPath, 'utf8'));
}

await runCommand(async (addCleanup) => {
    findChromium();
    console.log('Starting the preview and the emulators…');
    await startPreview({ addCleanup });

    const shardRuns = [];
    for (const projects of PROJECTS_BY_SHARD) {
        await startTestBackend({ addCleanup });
        shardRuns.push(runJest(projects, addCleanup));
    }
    const results = await Promise.all(shardRuns);

    const sumField = (field) => results.reduce((total, result) => total + result[field], 0);
    const passedCount = sumField('numPassedTests');
    console.log(`${passedCount} passed, ${sumField('numFailedTests') + sumField('numRuntimeErrorTestSuites')} failed`);
    return passedCount > 0 && results.every((result) => result.success) ? 0 : 1;
});
