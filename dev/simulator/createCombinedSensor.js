import { createObservable } from '../../src/utils/createObservable.js';

/** Adds the simulator's sensors to the real adapter. A problem set on the simulator overrides the radio. */
export function createCombinedSensor({ realSensor, simulator }) {
    const bluetooth = createObservable('unknown');
    const getAdapter = (sensorId) => (simulator.getSensor(sensorId) ? simulator : realSensor);
    const hasRadio = () => realSensor.bluetooth.getSnapshot() !== 'unsupported';

    function publishStatus() {
        const simulatedStatus = simulator.bluetooth.getSnapshot();
        const isRadioUsed = simulatedStatus === 'ready' && hasRadio();
        bluetooth.setSnapshot(isRadioUsed ? realSensor.bluetooth.getSnapshot() : simulatedStatus);
    }

    realSensor.bluetooth.subscribe(publishStatus);
    simulator.bluetooth.subscribe(publishStatus);

    return {
        ...realSensor,
        bluetooth,
        startScan(listeners) {
            const adapters = hasRadio() ? [realSensor, simulator] : [simulator];
            const stopFunctions = adapters.map((adapter) => adapter.startScan(listeners));
            return () => stopFunctions.forEach((stopScan) => stopScan());
        },
        connect: (sensorId, options) => getAdapter(sensorId).connect(sensorId, options),
        readRssi: (sensorId) => getAdapter(sensorId).readRssi(sensorId),
    };
}
