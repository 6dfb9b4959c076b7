import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext.jsx';
import { useObservable } from './useObservable.js';

/** Requests access and scans while mounted. Returns `{ bluetoothStatus, sensors, locationAccess, hasFailed }`. */
export function useSensorScan() {
    const { sensors } = useServices();
    const bluetoothStatus = useObservable(sensors.bluetooth);
    const isBluetoothReady = bluetoothStatus === 'ready';

    useEffect(() => {
        sensors.requestAccess();
        return sensors.openScan();
    }, [sensors]);

    useEffect(() => {
        if (isBluetoothReady) {
            sensors.requestLocationAccess();
        }
    }, [sensors, isBluetoothReady]);

    return { ...useObservable(sensors.scanResults), bluetoothStatus };
}
