import { createDateFormatter } from './createDateFormatter.js';
import { MISSING_VALUE } from './formatDuration.js';
import { getUnits } from './units.js';

/** Formats SI values and dates for a locale and the user's units. A missing value formats as a dash. */
export function createFormatter({ languageTag, unitsDistance, unitsWeight }) {
    const units = getUnits({ unitsDistance, unitsWeight });
    const numberFormats = new Map();

    function formatNumber(value, minimumFractionDigits = 0, maximumFractionDigits = minimumFractionDigits) {
        if (!Number.isFinite(value)) {
            return MISSING_VALUE;
        }
        const key = `${minimumFractionDigits}-${maximumFractionDigits}`;
        if (!numberFormats.has(key)) {
            numberFormats.set(
                key,
                new Intl.NumberFormat(languageTag, { minimumFractionDigits, maximumFractionDigits }),
            );
        }
        return numberFormats.get(key).format(value);
    }

    const decimalSeparator = formatNumber(1.5, 1).includes(',') ? ',' : '.';

    /** The text that a number field starts with: no grouping, no trailing zeros, and empty for a missing value. */
    function formatInputNumber(value, maximumFractionDigits = 2) {
        if (!Number.isFinite(value)) {
            return '';
        }
        return String(Number(value.toFixed(maximumFractionDigits))).replace('.', decimalSeparator);
    }

    function createQuantity(unit, defaultFractionDigits) {
        const convertValue = (siValue) => (Number.isFinite(siValue) ? unit.fromSi(siValue) : null);
        const formatValue = (siValue, minimumFractionDigits = defaultFractionDigits, maximumFractionDigits) =>
            formatNumber(convertValue(siValue), minimumFractionDigits, maximumFractionDigits);

        return {
            ...unit,
            format: formatValue,
            formatWithUnit: (siValue, minimumFractionDigits, maximumFractionDigits) =>
                Number.isFinite(siValue)
                    ? `${formatValue(siValue, minimumFractionDigits, maximumFractionDigits)} ${unit.symbol}`
                    : MISSING_VALUE,
            formatInput: (siValue, maximumFractionDigits) =>
                formatInputNumber(convertValue(siValue), maximumFractionDigits),
        };
    }

    return {
        unitsDistance,
        unitsWeight,
        decimalSeparator,
        formatNumber,
        formatInputNumber,
        distance: createQuantity(units.distance, 2),
        shortDistance: createQuantity(units.shortDistance, 0),
        height: createQuantity(units.height, 0),
        speed: createQuantity(units.speed, 1),
        weight: createQuantity(units.weight, 1),
        ...createDateFormatter(languageTag),
    };
}
