// Draws the app icon, the Android adaptive icon layers and the splash image into assets/.
import sharp from 'sharp';

const CANVAS_SIZE = 1024;
const GAUGE_RADIUS = 330;
const GAUGE_WIDTH = 78;

// Angles are in degrees, clockwise from the top.
const GAUGE_ZONES = [
    { startAngle: -135, endAngle: -74, color: '#10b981' },
    { startAngle: -55, endAngle: 55, color: '#3b82f6' },
    { startAngle: 74, endAngle: 135, color: '#f59e0b' },
];

const PAW = `
    <ellipse rx="45" ry="60" transform="translate(-150 -22) rotate(-26)"/>
    <ellipse rx="48" ry="68" transform="translate(-59 -118) rotate(-9)"/>
    <ellipse rx="48" ry="68" transform="translate(59 -118) rotate(9)"/>
    <ellipse rx="45" ry="60" transform="translate(150 -22) rotate(26)"/>
    <path d="M0 -14 C46 -14 64 20 88 52 C108 78 138 96 138 136 C138 174 108 194 76 194 C46 194 28 180 0 180
             C-28 180 -46 194 -76 194 C-108 194 -138 174 -138 136 C-138 96 -108 78 -88 52 C-64 20 -46 -14 0 -14Z"/>`;

const BACKGROUND = `
    <radialGradient id="glow" cx="0.15" cy="0.05" r="1">
        <stop offset="0" stop-color="#1e3a6e"/>
        <stop offset="1" stop-color="#0f172a"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="url(#glow)"/>`;

function getGaugePoint(angle) {
    const radians = (angle * Math.PI) / 180;
    return `${GAUGE_RADIUS * Math.sin(radians)} ${-GAUGE_RADIUS * Math.cos(radians)}`;
}

function drawMark({ scale, isMonochrome = false }) {
    const arcs = GAUGE_ZONES.map(
        ({ startAngle, endAngle, color }) =>
            `<path d="M${getGaugePoint(startAngle)} A${GAUGE_RADIUS} ${GAUGE_RADIUS} 0 0 1 ${getGaugePoint(endAngle)}"
                   stroke="${isMonochrome ? 'white' : color}"/>`,
    );
    // The gauge is open at the bottom, so the mark is lowered to centre it optically.
    return `
        <g transform="translate(${CANVAS_SIZE / 2} ${CANVAS_SIZE / 2}) scale(${scale}) translate(0 36)">
            <g fill="none" stroke-width="${GAUGE_WIDTH}" stroke-linecap="round">${arcs.join('')}</g>
            <g fill="white" transform="translate(0 12)">${PAW}</g>
        </g>`;
}

function renderSvg(content) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${content}</svg>`;
    return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

// The App Store rejects an icon with an alpha channel. Android masks its layers to the central 61%.
await renderSvg(BACKGROUND + drawMark({ scale: 1.05 }))
    .removeAlpha()
    .toFile('assets/icon.png');
await renderSvg(drawMark({ scale: 0.68 })).toFile('assets/adaptive-icon.png');
await renderSvg(drawMark({ scale: 0.68, isMonochrome: true })).toFile('assets/monochrome-icon.png');
await renderSvg(drawMark({ scale: 1 })).toFile('assets/splash-icon.png');
