/** Returns a copy of `object` with the fields for which `isKept(name, value)` is true. */
export function filterFields(object, isKept) {
    return Object.fromEntries(Object.entries(object).filter(([name, value]) => isKept(name, value)));
}

export function pickFields(object, names) {
    return filterFields(object, (name) => names.includes(name));
}

export function omitFields(object, names) {
    return filterFields(object, (name) => !names.includes(name));
}

/** Returns a copy of `object` in which each field holds `convertValue(value, name)`. */
export function mapFields(object, convertValue) {
    return Object.fromEntries(Object.entries(object).map(([name, value]) => [name, convertValue(value, name)]));
}
