import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useDialog } from '../context/DialogContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { buildPairingList } from '../domain/sensor/pairingList.js';
import { assignSensor, savePairing } from '../services/treadmills/treadmillCommands.js';
import { useAction } from './useAction.js';
import { useSensorReading } from './useSensorReading.js';
import { useSensorScan } from './useSensorScan.js';
import { useTreadmills } from './useTreadmills.js';

/**
 * Chooses the sensor of a treadmill. `details` (`nickname`, `rollerDiameterMm`, `sensorName`) describe one that
 * is in the editor (`isDraft`), which then stores the choice, or one that belongs to another account.
 */
export function useSensorPairing({ treadmillId, isDraft = !treadmillId, ...details }) {
    const navigation = useNavigation();
    const { store } = useServices();
    const { confirm } = useDialog();
    const { treadmills } = useTreadmills();
    const scan = useSensorScan();
    const [selection, setSelection] = useState(null);

    const record = treadmills.find(({ id }) => id === treadmillId);
    const target = { id: treadmillId, ...record, ...details };
    const reading = useSensorReading(selection?.id, target.rollerDiameterMm);

    // The selected sensor stays in the list when it stops advertising.
    const isSelectionMissing = selection && !scan.sensors.some(({ id }) => id === selection.id);
    const sensors = isSelectionMissing ? [...scan.sensors, { ...selection, rssi: null }] : scan.sensors;
    const rows = buildPairingList({ sensors, treadmills, target });
    const selectedRow = rows.find(({ id }) => id === selection?.id);

    function confirmMove({ nickname }) {
        return confirm({
            icon: 'swap-horizontal',
            tone: 'warning',
            title: 'Move this sensor?',
            message: `It is paired with ${nickname}, which will be left without a sensor.`,
            confirmLabel: 'Move it',
        });
    }

    const [pairSelection, isPairing] = useAction(async () => {
        const { id, name, otherTreadmill } = selectedRow;
        const isOwnTreadmill = isDraft || Boolean(record);
        if (isOwnTreadmill && otherTreadmill && !(await confirmMove(otherTreadmill))) {
            return;
        }
        if (isDraft) {
            navigation.popTo('TreadmillEditor', { pairedSensor: { id, name } }, { merge: true });
            return;
        }
        await (record ? assignSensor(store, treadmillId, { id, name }) : savePairing(store, treadmillId, id));
        navigation.goBack();
    });

    return { target, scan, rows, selectedRow, reading, selectRow: setSelection, pairSelection, isPairing };
}
