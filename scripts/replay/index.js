import { readFileSync } from 'node:fs';
import { replayTrace } from './replayTrace.js';

const tracePaths = process.argv.slice(2);
if (tracePaths.length === 0) {
    console.error('Usage: npm run --silent replay -- TRACE...');
    process.exitCode = 1;
}
for (const tracePath of tracePaths) {
    console.log(JSON.stringify(replayTrace(JSON.parse(readFileSync(tracePath, 'utf8')))));
}
