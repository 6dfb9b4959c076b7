import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext.jsx';

/** Receives the dog's new sessions live while the component is mounted. `dogId` may be null. */
export function useDogSubscription(dogId) {
    const { sync } = useServices();
    useEffect(() => (dogId ? sync.subscribeToDog(dogId) : undefined), [sync, dogId]);
}
