const parseVersion = (version) =>
    String(version)
        .trim()
        .replace(/^v/i, '')
        .split('.')
        .map((part) => parseInt(part, 10));

/** Compares dotted versions by number, so 1.9 is older than 1.10. A missing or malformed minimum blocks nothing. */
export function isVersionOlder(version, minimumVersion) {
    const parts = parseVersion(version);
    const minimumParts = parseVersion(minimumVersion);
    if (minimumParts.some(Number.isNaN)) {
        return false;
    }
    const differences = minimumParts.map((minimumPart, index) => (parts[index] ?? 0) - minimumPart);
    return differences.find((difference) => difference !== 0) < 0;
}
