export const DEMO_SENSORS = [
    { id: 'simulated-1', name: 'SPD-20417', rssi: -52, batteryPercent: 82 },
    { id: 'simulated-2', name: 'SPD-31958', rssi: -86, batteryPercent: 64 },
    { id: 'simulated-3', name: 'SPD-08842', rssi: -68, batteryPercent: 97 },
    { id: 'simulated-4', name: 'SPD-77203', rssi: -75, batteryPercent: 41 },
];

/** Adds the demo sensors, each on a 50 mm roller, to a `createFakeSensor` adapter. */
export function addDemoSensors(simulator) {
    DEMO_SENSORS.forEach((options, index) => {
        simulator.addSensor({ ...options, notificationIntervalMillis: 500, seed: index + 1 });
    });
}
