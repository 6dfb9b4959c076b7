const isContainer = (value) => typeof value === 'object' && value !== null;

/** Compares two JSON values. The order of an object's keys is irrelevant. */
export function isDeepEqual(left, right) {
    if (!isContainer(left) || !isContainer(right)) {
        return left === right;
    }
    const keys = Object.keys(left);
    return (
        Array.isArray(left) === Array.isArray(right) &&
        keys.length === Object.keys(right).length &&
        keys.every((key) => isDeepEqual(left[key], right[key]))
    );
}
