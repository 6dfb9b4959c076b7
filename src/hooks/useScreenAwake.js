import { useEffect, useId } from 'react';

import { useAdapters } from '../context/AdaptersContext.jsx';

/** Keeps the screen on while the component is mounted. */
export function useScreenAwake() {
    const { keepAwake } = useAdapters();
    const tag = useId();

    useEffect(() => {
        keepAwake.activate(tag);
        return () => {
            keepAwake.deactivate(tag);
        };
    }, [keepAwake, tag]);
}
