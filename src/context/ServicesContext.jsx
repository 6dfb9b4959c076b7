import { createContext, useContext, useMemo } from 'react';
import { useObservable } from '../hooks/useObservable.js';

const ServicesContext = createContext(null);

/** Provides the app's services, merged with those of the open account. */
export function ServicesProvider({ services, children }) {
    const { accountServices } = useObservable(services.activeAccount);
    const mergedServices = useMemo(() => ({ ...services, ...accountServices }), [services, accountServices]);

    return <ServicesContext value={mergedServices}>{children}</ServicesContext>;
}

export function useServices() {
    return useContext(ServicesContext);
}
