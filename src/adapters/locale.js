import { getCalendars, getLocales } from 'expo-localization';

export function createLocale() {
    return {
        getLocale() {
            const [{ languageTag, measurementSystem }] = getLocales();
            const [{ timeZone }] = getCalendars();
            return {
                languageTag,
                measurementSystem: measurementSystem ?? 'metric',
                timeZone: timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
            };
        },
    };
}
