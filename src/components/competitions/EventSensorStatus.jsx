import { useNavigation } from '@react-navigation/native';

import { getPairingParams } from '../../domain/competition/eventTreadmill.js';
import { useEventTreadmill } from '../../hooks/useEventTreadmill.js';
import { useSensorReading } from '../../hooks/useSensorReading.js';
import BluetoothBanner from '../treadmills/BluetoothBanner.jsx';
import SensorProblemBanner from '../treadmills/SensorProblemBanner.jsx';
import TextButton from '../ui/TextButton.jsx';

/** Shows a problem with the event's sensor before the next dog is on the belt. */
export default function EventSensorStatus({ competition }) {
    const navigation = useNavigation();
    const treadmill = useEventTreadmill(competition);
    const reading = useSensorReading(treadmill.sensorId, treadmill.rollerDiameterMm);

    return (
        <>
            <BluetoothBanner />
            <SensorProblemBanner reading={reading} />
            {reading.status === 'unreachable' && (
                <TextButton
                    label="Pair another sensor"
                    icon="bluetooth"
                    onPress={() => navigation.navigate('SensorPairing', getPairingParams(treadmill))}
                />
            )}
        </>
    );
}
