import sharp from 'sharp';

const GUTTER_WIDTH = 12;
const GUTTER_COLOR = '#cbd5e1';
// Longer than the app's slowest transition, which is the progress ring's.
const ANIMATION_MILLIS = 900;
const THEME_CHANGE_MILLIS = 250;

/** Runs in the page. Draws a status bar and a home indicator, so that content under either shows as a collision. */
function drawSystemBars() {
    if (document.getElementById('system-bars')) {
        return;
    }
    document.body.insertAdjacentHTML(
        'beforeend',
        `<div id="system-bars" aria-hidden="true" style="position: fixed; inset: 0; z-index: 9999; pointer-events: none;
                color-scheme: light dark; color: light-dark(#111827, #f1f5f9)">
            <div style="position: absolute; top: 15px; left: 42px; font: 15px Inter_600SemiBold">9:41</div>
            <div style="position: absolute; top: 18px; right: 32px; width: 24px; height: 12px; border-radius: 4px;
                background: currentColor"></div>
            <div style="position: absolute; bottom: 8px; left: 33%; width: 34%; height: 5px; border-radius: 3px;
                background: currentColor"></div>
        </div>`,
    );
}

async function captureTheme(page, colorScheme, width) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(THEME_CHANGE_MILLIS);
    return sharp(await page.screenshot())
        .resize({ width })
        .toBuffer();
}

/** Writes one JPEG with the light theme on the left and the dark on the right, at `scale` pixels per point. */
export async function captureThemes(page, filePath, { scale = 1, height } = {}) {
    const viewport = page.viewportSize();
    const size = { width: viewport.width, height: height ?? viewport.height };
    await page.setViewportSize(size);
    await page.evaluate(drawSystemBars);
    await page.waitForTimeout(ANIMATION_MILLIS);

    const imageWidth = Math.round(size.width * scale);
    const lightImage = await captureTheme(page, 'light', imageWidth);
    const darkImage = await captureTheme(page, 'dark', imageWidth);
    await page.emulateMedia({ colorScheme: 'light' });
    await page.setViewportSize(viewport);

    await sharp([lightImage, darkImage], { join: { across: 2, shim: GUTTER_WIDTH, background: GUTTER_COLOR } })
        .jpeg({ quality: 72, mozjpeg: true })
        .toFile(filePath);
}
