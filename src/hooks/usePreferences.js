import { useServices } from '../context/ServicesContext.jsx';
import { useObservable } from './useObservable.js';

/** Returns the account's settings on this phone, and the function that changes them. */
export function usePreferences() {
    const { store } = useServices();
    return { preferences: useObservable(store.preferences), updatePreferences: store.preferences.update };
}
