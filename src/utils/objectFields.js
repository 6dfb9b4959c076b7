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
