import { chromium } from 'playwright-core';

import { findChromium } from '../../../dev/stack/prerequisites.js';
import { getPreviewUrl } from '../../../dev/stack/startPreview.js';
import { getEmulatorHosts } from '../emulators.js';
import { scaleText } from './scaleText.js';

const ACTION_TIMEOUT_MILLIS = 30_000;
const LOAD_TIMEOUT_MILLIS = 180_000;
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

// Messages that come from the browser or a library, whatever the app does.
const IGNORED_CONSOLE_PATTERNS = [
    /^Failed to load resource/,
    /@firebase\/firestore/,
    /props\.pointerEvents is deprecated/,
    /Reduced motion setting is enabled/,
    // victory-native passes this prop to SVG elements.
    /React does not recognize the .* accessibilityHint/s,
];

export function launchBrowser() {
    return chromium.launch({
        executablePath: findChromium(),
        args: ['--disable-gpu', '--disable-quic', '--hide-scrollbars', '--font-render-hinting=none'],
        // The caller's cleanup closes the browser; Playwright's handler would exit before the servers stop.
        handleSIGINT: false,
    });
}

function collectConsoleProblems(page) {
    const consoleProblems = [];
    page.on('pageerror', (error) => consoleProblems.push(error.stack ?? error.message));
    page.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !IGNORED_CONSOLE_PATTERNS.some((pattern) => pattern.test(message.text()))) {
            consoleProblems.push(message.text());
        }
    });
    return consoleProblems;
}

/** Opens the preview like a newly installed app on a phone. Returns `{ page, consoleProblems }`. */
export async function openPreview(browser, { width = 390, height = 844, textScale = 1, locale = 'en-IE' } = {}) {
    const context = await browser.newContext({ viewport: { width, height }, deviceScaleFactor: 2, locale });
    context.setDefaultTimeout(ACTION_TIMEOUT_MILLIS);
    context.setDefaultNavigationTimeout(LOAD_TIMEOUT_MILLIS);

    // Leaves Metro's sockets unanswered, so that a source edit cannot reload the page.
    await context.routeWebSocket(/\/(hot|message)\b/, () => {});
    await context.addInitScript(
        (options) => {
            globalThis.trotwellScriptOptions = options;
        },
        { emulatorHosts: getEmulatorHosts(), textScale },
    );
    if (textScale !== 1) {
        await context.addInitScript(scaleText, textScale);
    }

    const page = await context.newPage();
    const consoleProblems = collectConsoleProblems(page);
    const devToolsSession = await context.newCDPSession(page);
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

    await page.goto(getPreviewUrl());
    if (!(await page.evaluate(() => Boolean(globalThis.trotwellDev)))) {
        throw new Error(`The preview did not start:\n${consoleProblems.join('\n') || 'Metro returned no bundle.'}`);
    }
    return { page, consoleProblems };
}

/** Closes the Firestore connection first: the emulator keeps serving an abandoned one, which slows every write. */
export async function closePreview(page) {
    await page.evaluate(() => globalThis.trotwellDev?.disconnect());
    await page.context().close();
}
