import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext.jsx';
import { useObservable } from './useObservable.js';

/** Requests Bluetooth access and scans while mounted. Returns `{ bluetoothStatus, sensors, locationAccess, hasFailed }`. */
export function useSensorScan() {
    const { sensors } = useServices();

    useEffect(() => {
        sensors.requestAccess();
        return sensors.openScan();
    }, [sensors]);

    return { ...useObservable(sensors.scanResults), bluetoothStatus: useObservable(sensors.bluetooth) };
}
