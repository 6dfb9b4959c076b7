const CONVERSION_TOLERANCE = 1e-6;

// A weight typed with two decimals in this unit keeps both; in a converted weight the second decimal is noise.
function getMaxFractionDigits(kg, weight) {
    const hundredths = weight.fromSi(kg) * 100;
    return Math.abs(hundredths - Math.round(hundredths)) < CONVERSION_TOLERANCE ? 2 : 1;
}

export function formatWeight(kg, { weight }) {
    return weight.format(kg, 1, getMaxFractionDigits(kg, weight));
}

export function formatWeightWithUnit(kg, { weight }) {
    return weight.formatWithUnit(kg, 1, getMaxFractionDigits(kg, weight));
}
