import { createContext, useContext } from 'react';

const AdaptersContext = createContext(null);

export function AdaptersProvider({ adapters, children }) {
    return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
}

export function useAdapters() {
    return useContext(AdaptersContext);
}
