const MILLIMETRES_PER_UNIT = { mm: 1, in: 25.4 };
const FRACTION_DIGITS_BY_UNIT = { mm: 2, in: 3 };
const RATIO_TO_DIAMETER = { diameter: 1, circumference: Math.PI };

export const DEFAULT_ROLLER_MEASURE = { dimension: 'diameter', unit: 'mm' };

/** Returns the unit, as `createDecimalSchema` takes it, that converts a typed size to a diameter in mm. */
export function getRollerSizeUnit({ dimension, unit }) {
    const diameterMmPerUnit = MILLIMETRES_PER_UNIT[unit] / RATIO_TO_DIAMETER[dimension];
    return {
        symbol: unit,
        fromSi: (diameterMm) => diameterMm / diameterMmPerUnit,
        toSi: (size) => size * diameterMmPerUnit,
    };
}

/** Formats `diameterMm` as the text of the size field for `measure`. */
export function formatRollerSizeInput(diameterMm, measure, formatter) {
    const size = getRollerSizeUnit(measure).fromSi(diameterMm);
    return formatter.formatInputNumber(size, FRACTION_DIGITS_BY_UNIT[measure.unit]);
}

export function formatDiameter(diameterMm, formatter) {
    return `${formatter.formatNumber(diameterMm, 0, 2)} mm`;
}
