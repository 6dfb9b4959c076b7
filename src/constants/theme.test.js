import { DARK_THEME, LIGHT_THEME } from './theme.js';

const MIN_CONTRAST_RATIO = 4.5;

function parseColor(hexColor) {
    const [red, green, blue, alpha = 1] = hexColor.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
    return { channels: [red, green, blue], alpha };
}

/** The WCAG relative luminance of `hexColor` drawn over the opaque `baseColor`. */
function getLuminance(hexColor, baseColor = hexColor) {
    const { channels, alpha } = parseColor(hexColor);
    const [red, green, blue] = channels
        .map((channel, index) => channel * alpha + parseColor(baseColor).channels[index] * (1 - alpha))
        .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor, backgroundColor, baseColor) {
    const luminances = [getLuminance(textColor), getLuminance(backgroundColor, baseColor)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
    ['light', LIGHT_THEME],
    ['dark', DARK_THEME],
])('%s theme', (_name, { colors, tones }) => {
    test.each([
        ...['text', 'secondaryText', 'link', 'danger'].flatMap((text) => [
            [text, 'background'],
            [text, 'card'],
        ]),
        ['secondaryText', 'input'],
        ['placeholder', 'input'],
        ['onButton', 'button'],
        ['onButton', 'dangerButton'],
    ])('keeps the contrast of %s on %s', (text, background) => {
        expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });

    test.each(Object.keys(tones).flatMap((tone) => ['background', 'card'].map((base) => [tone, base])))(
        'keeps the contrast of the %s tone on its tint over %s',
        (tone, base) => {
            expect(getContrastRatio(tones[tone].text, tones[tone].tint, colors[base])).toBeGreaterThanOrEqual(
                MIN_CONTRAST_RATIO,
            );
        },
    );
});
