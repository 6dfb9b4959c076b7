import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext.jsx';

/** Keeps the shared connection to `sensorId`, if any, open while the component is mounted. */
export function useSensorLink(sensorId) {
    const { sensors } = useServices();

    useEffect(() => {
        const connection = sensorId ? sensors.openConnection(sensorId, () => {}) : null;
        return () => connection?.close();
    }, [sensors, sensorId]);
}
