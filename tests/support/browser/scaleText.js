/**
 * Runs in the page. Emulates the system text size, which react-native-web ignores: scales each Text and TextInput
 * by `textScale`, within the `allowFontScaling` and `maxFontSizeMultiplier` props found on its React fiber.
 */
export function scaleText(textScale) {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(`[data-is-scaled] {
        font-size: var(--scaled-font-size) !important;
        line-height: var(--scaled-line-height) !important;
    }`);
    document.adoptedStyleSheets.push(styleSheet);

    // A nested Text inherits both props, so the search continues through the ancestors.
    function findProp(element, propName) {
        const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
        let fiber = element[fiberKey];
        while (fiber && fiber.memoizedProps?.[propName] === undefined) {
            fiber = fiber.return;
        }
        return fiber?.memoizedProps[propName];
    }

    function getScale(element) {
        if (findProp(element, 'allowFontScaling') === false) {
            return 1;
        }
        return Math.min(textScale, findProp(element, 'maxFontSizeMultiplier') || Infinity);
    }

    function applyScale() {
        styleSheet.disabled = true;
        const measurements = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span')].map((element) => {
            const { fontSize, lineHeight } = getComputedStyle(element);
            return { element, fontSize, lineHeight, scale: getScale(element) };
        });
        for (const { element, fontSize, lineHeight, scale } of measurements) {
            const scaleLength = (length) => (length.endsWith('px') ? `${parseFloat(length) * scale}px` : length);
            element.style.setProperty('--scaled-font-size', scaleLength(fontSize));
            element.style.setProperty('--scaled-line-height', scaleLength(lineHeight));
            element.dataset.isScaled = '';
        }
        styleSheet.disabled = false;
    }

    new MutationObserver(applyScale).observe(document, { childList: true, subtree: true });
}
