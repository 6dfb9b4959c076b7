const START_DEGREES = -125;
const SWEEP_DEGREES = 250;

/** The gauge is drawn in a box of this size and scaled as a whole. */
export const GAUGE_WIDTH = 360;
export const GAUGE_HEIGHT = 298;
const CENTER = GAUGE_WIDTH / 2;

const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** Returns the point at `fraction` of the scale, from 0 to 1, on a circle of `radius`. */
export function getGaugePoint(fraction, radius) {
    const angle = toRadians(START_DEGREES + fraction * SWEEP_DEGREES);
    return { x: CENTER + radius * Math.sin(angle), y: CENTER - radius * Math.cos(angle) };
}

export function getArcPath(startFraction, endFraction, radius) {
    const start = getGaugePoint(startFraction, radius);
    const end = getGaugePoint(endFraction, radius);
    const largeArcFlag = (endFraction - startFraction) * SWEEP_DEGREES > 180 ? 1 : 0;
    return `M ${start.x} ${start.y} A ${radius} ${radius} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

export const getArcLength = (radius) => radius * toRadians(SWEEP_DEGREES);
