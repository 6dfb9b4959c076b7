import { useState } from 'react';

import { calibrateRoller } from '../domain/calibration/calibrateRoller.js';
import { useSensorReading } from './useSensorReading.js';

/** Counts a sensor's revolutions over a number of belt laps. `step` is 'setup', 'counting' or 'result'. */
export function useBeltCalibration(sensorId) {
    const reading = useSensorReading(sensorId);
    const [count, setCount] = useState(null);
    const [finishedResult, setFinishedResult] = useState(null);

    const revolutionCount = count ? reading.revolutionCount - count.startReading.revolutionCount : 0;
    const isInterrupted = count !== null && reading.dropCount > count.startReading.dropCount;
    const result = finishedResult ?? (isInterrupted ? { problem: 'interrupted' } : null);
    const activeStep = count ? 'counting' : 'setup';

    return {
        step: result ? 'result' : activeStep,
        reading,
        // The count is exact only at rest: in motion, it is up to one notification behind.
        isSettled: reading.hasPacket && !reading.isCadenceOnly && reading.speedMs === 0,
        lapCount: count?.belt.lapCount,
        revolutionCount,
        result,

        /** `belt` is `{ beltLengthM, lapCount }`. */
        startCount: (belt) => setCount({ belt, startReading: reading }),
        finishCount() {
            const measurement = { ...count.belt, revolutionCount };
            setFinishedResult({ ...measurement, ...calibrateRoller(measurement) });
        },
        resetCount() {
            setCount(null);
            setFinishedResult(null);
        },
    };
}
