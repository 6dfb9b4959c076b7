import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

const START_TIMEOUT_MILLIS = 240_000;
const STOP_TIMEOUT_MILLIS = 60_000;
const RETAINED_OUTPUT_LENGTH = 8000;

/**
 * Starts a server process and returns `{ ready, exited, stop }`. `ready` resolves when the output matches
 * `readyPattern`, and rejects with the last output if the process exits or times out first.
 */
export function startProcess({ command, args, env, readyPattern, onLine }) {
    // In its own process group, the child gets one SIGINT from stop() and no second one from the terminal.
    const child = spawn(command, args, {
        env: { ...process.env, ...env },
        stdio: ['ignore', 'pipe', 'pipe'],
        detached: true,
    });
    const exited = once(child, 'exit');
    let recentOutput = '';

    const ready = new Promise((resolve, reject) => {
        const rejectWithOutput = (cause) => reject(new Error(`${command} ${cause}:\n${recentOutput}`));
        setTimeout(() => rejectWithOutput(`was not ready in ${START_TIMEOUT_MILLIS} ms`), START_TIMEOUT_MILLIS).unref();
        exited.then(([exitCode]) => rejectWithOutput(`exited with code ${exitCode}`), reject);

        for (const stream of [child.stdout, child.stderr]) {
            createInterface({ input: stream }).on('line', (styledLine) => {
                const line = stripVTControlCharacters(styledLine);
                recentOutput = `${recentOutput}${line}\n`.slice(-RETAINED_OUTPUT_LENGTH);
                onLine?.(line);
                if (readyPattern.test(line)) {
                    resolve();
                }
            });
        }
    });

    async function stop() {
        if (child.exitCode === null && child.signalCode === null) {
            child.kill('SIGINT');
            const timerId = setTimeout(() => process.kill(-child.pid, 'SIGKILL'), STOP_TIMEOUT_MILLIS);
            await exited;
            clearTimeout(timerId);
        }
    }

    return { ready, exited, stop };
}
