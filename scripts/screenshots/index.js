// Usage: npm run screenshots [-- FILTER...] [--scale=2]
// Runs each scenario whose `file/name` contains a FILTER and writes its captures to docs/screenshots.
import { mkdirSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { runCommand } from '../../dev/stack/runCommand.js';
import { ensureBackend, ensurePreview } from '../../dev/stack/ensureServers.js';
import { createDriver } from '../../tests/support/browser/createDriver.js';
import { closePreview, launchBrowser, openPreview } from '../../tests/support/browser/openPreview.js';
import { captureThemes } from './captureThemes.js';

const OUTPUT_DIRECTORY = 'docs/screenshots';

async function loadScenarios(filters) {
    const fileNames = readdirSync(path.join(import.meta.dirname, 'scenarios'));
    const scenarios = [];
    for (const fileName of fileNames) {
        const { scenarios: fileScenarios } = await import(`./scenarios/${fileName}`);
        const area = path.parse(fileName).name;
        scenarios.push(...fileScenarios.map((scenario) => ({ ...scenario, id: `${area}/${scenario.name}` })));
    }
    const matches = scenarios.filter(({ id }) => filters.length === 0 || filters.some((filter) => id.includes(filter)));
    if (matches.length === 0) {
        throw new Error(`No scenario matches: ${filters.join(', ')}`);
    }
    return matches;
}

async function runScenario(browser, { id, account = 'owner', expectedError, run, ...pageOptions }, scale) {
    const { page, consoleProblems } = await openPreview(browser, pageOptions);

    async function capture(name, options) {
        const filePath = path.join(OUTPUT_DIRECTORY, `${name}.jpg`);
        await captureThemes(page, filePath, { scale, ...options });
        console.log(`  ${filePath}`);
    }

    try {
        const driver = createDriver(page);
        const accountDetails = account === 'signed-out' ? {} : await driver.signInAs(account);
        await run({ ...driver, ...accountDetails, page, capture });
        if (consoleProblems.some((problem) => !expectedError?.test(problem))) {
            throw new Error('The page logged errors or warnings.');
        }
    } catch (error) {
        const failurePath = path.join(tmpdir(), `trotwell-${id.replace(/\W+/g, '-')}.png`);
        await page.screenshot({ path: failurePath, scale: 'css' });
        const problemLines = [...new Set(consoleProblems)].map((problem) => `console: ${problem.slice(0, 600)}`);
        throw new Error([error.message, ...problemLines, `Last screen: ${failurePath}`].join('\n'), { cause: error });
    } finally {
        await closePreview(page);
    }
}

function listOutputFiles() {
    return readdirSync(OUTPUT_DIRECTORY).map((fileName) => {
        const filePath = path.join(OUTPUT_DIRECTORY, fileName);
        const { size, mtimeMs } = statSync(filePath);
        return { filePath, byteCount: size, modifiedAt: mtimeMs };
    });
}

function removeFilesOlderThan(startMillis) {
    for (const { filePath, modifiedAt } of listOutputFiles()) {
        if (filePath.endsWith('.jpg') && modifiedAt < startMillis) {
            rmSync(filePath);
        }
    }
}

await runCommand(async (addCleanup) => {
    const { values, positionals } = parseArgs({
        allowPositionals: true,
        options: { scale: { type: 'string', default: '1' } },
    });
    const scenarios = await loadScenarios(positionals);

    const browser = await launchBrowser();
    addCleanup(() => browser.close());
    await ensureBackend({ addCleanup });
    await ensurePreview({ addCleanup });
    mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

    const startMillis = Date.now();
    let failureCount = 0;
    for (const scenario of scenarios) {
        console.log(scenario.id);
        try {
            await runScenario(browser, scenario, Number(values.scale));
        } catch (error) {
            failureCount += 1;
            console.error(`FAILED ${scenario.id}: ${error.message}`);
        }
    }

    const isCompleteSet = positionals.length === 0 && failureCount === 0;
    if (isCompleteSet) {
        removeFilesOlderThan(startMillis);
    }
    const totalBytes = listOutputFiles().reduce((total, { byteCount }) => total + byteCount, 0);
    console.log(`${OUTPUT_DIRECTORY} holds ${(totalBytes / 1e6).toFixed(1)} MB`);
    console.log(`${scenarios.length - failureCount} passed, ${failureCount} failed`);
    return failureCount === 0 ? 0 : 1;
});
