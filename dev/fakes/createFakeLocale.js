export function createFakeLocale({
    languageTag = 'en-GB',
    measurementSystem = 'metric',
    timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
} = {}) {
    return { getLocale: () => ({ languageTag, measurementSystem, timeZone }) };
}
