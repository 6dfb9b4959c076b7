import { createContext, useContext, useMemo } from 'react';
import { useObservable } from '../hooks/useObservable.js';
import { createFormatter } from '../utils/createFormatter.js';
import { createObservable } from '../utils/createObservable.js';
import { getDefaultUnitSettings } from '../utils/units.js';
import { useAdapters } from './AdaptersContext.jsx';
import { useServices } from './ServicesContext.jsx';

const FormatterContext = createContext(null);

const SIGNED_OUT_USERS = createObservable({ records: [] });

export function FormatterProvider({ children }) {
    const { appState, locale } = useAdapters();
    const { store } = useServices();
    const [user] = useObservable(store?.getCollection('user') ?? SIGNED_OUT_USERS).records;

    // The locale and the time zone can change while the app is in the background.
    useObservable(appState);
    const { languageTag, measurementSystem, timeZone } = locale.getLocale();
    const { unitsDistance, unitsWeight } = user ?? getDefaultUnitSettings(measurementSystem);

    const formatter = useMemo(
        () => ({ ...createFormatter({ languageTag, unitsDistance, unitsWeight }), timeZone }),
        [languageTag, timeZone, unitsDistance, unitsWeight],
    );

    return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

/** Returns the result of `createFormatter` for the phone's locale and the user's units, with the phone's `timeZone`. */
export function useFormatter() {
    return useContext(FormatterContext);
}
