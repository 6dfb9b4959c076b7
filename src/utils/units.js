import { secondsInHour } from 'date-fns/constants';

const METRES_PER_MILE = 1609.344;

function createUnit(symbol, siPerUnit) {
    return { symbol, fromSi: (siValue) => siValue / siPerUnit, toSi: (value) => value * siPerUnit };
}

const LENGTH_UNITS = {
    km: {
        distance: createUnit('km', 1000),
        shortDistance: createUnit('m', 1),
        height: createUnit('cm', 0.01),
        speed: createUnit('km/h', 1000 / secondsInHour),
    },
    mi: {
        distance: createUnit('mi', METRES_PER_MILE),
        shortDistance: createUnit('yd', 0.9144),
        height: createUnit('in', 0.0254),
        speed: createUnit('mph', METRES_PER_MILE / secondsInHour),
    },
};

const WEIGHT_UNITS = { kg: createUnit('kg', 1), lb: createUnit('lb', 0.45359237) };

export const UNIT_NAMES = { km: 'Kilometres', mi: 'Miles', kg: 'Kilograms', lb: 'Pounds' };

/** Returns `{ distance, shortDistance, height, speed, weight }`, each as `{ symbol, fromSi, toSi }`. */
export function getUnits({ unitsDistance, unitsWeight }) {
    return { ...LENGTH_UNITS[unitsDistance], weight: WEIGHT_UNITS[unitsWeight] };
}

/** Maps expo-localization's `measurementSystem` ('metric', 'us', 'uk' or null) to unit settings. */
export function getDefaultUnitSettings(measurementSystem) {
    return {
        unitsDistance: measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km',
        unitsWeight: measurementSystem === 'us' ? 'lb' : 'kg',
    };
}
