import { useAdapters } from '../context/AdaptersContext.jsx';
import { useObservable } from './useObservable.js';

export function useIsOnline() {
    return useObservable(useAdapters().network).isOnline;
}
