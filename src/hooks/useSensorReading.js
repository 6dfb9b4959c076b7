import { useEffect, useState } from 'react';

import { useAdapters } from '../context/AdaptersContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { getCircumferenceM } from '../domain/sensor/getCircumferenceM.js';
import { monitorSensor } from '../services/sensors/monitorSensor.js';

// Stands in for an unknown diameter, which the meter needs only for its noise limit.
const TYPICAL_DIAMETER_MM = 50;

const INITIAL_READING = {
    status: 'connecting',
    batteryPercent: null,
    speedMs: 0,
    revolutionCount: 0,
    hasPacket: false,
    dropCount: 0,
};

/** Holds a connection to `sensorId`, if any, while mounted. Returns `monitorSensor`'s reading and `revolutionsPerSec`. */
export function useSensorReading(sensorId, knownDiameterMm) {
    const { clock } = useAdapters();
    const { sensors } = useServices();
    const [lastReading, setLastReading] = useState(INITIAL_READING);
    const rollerDiameterMm = knownDiameterMm ?? TYPICAL_DIAMETER_MM;

    useEffect(() => {
        if (sensorId) {
            return monitorSensor({ sensors, clock, sensorId, rollerDiameterMm, onReading: setLastReading });
        }
    }, [sensors, clock, sensorId, rollerDiameterMm]);

    const reading = lastReading.sensorId === sensorId ? lastReading : INITIAL_READING;
    return { ...reading, revolutionsPerSec: reading.speedMs / getCircumferenceM(rollerDiameterMm) };
}
