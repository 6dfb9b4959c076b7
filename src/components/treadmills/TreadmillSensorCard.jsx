import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';

import { useFormatter } from '../../context/FormatterContext.jsx';
import { getFormDiameterMm } from '../../domain/calibration/formSchemas.js';
import { UNNAMED_SENSOR } from '../../domain/sensor/pairingList.js';
import IconButton from '../ui/IconButton.jsx';
import ListRow from '../ui/ListRow.jsx';
import RowCard from '../ui/RowCard.jsx';

function describePairingLink(sensor) {
    if (sensor.id) {
        return { icon: 'radio-outline', title: 'Change sensor', subtitle: 'Or check its speed and battery' };
    }
    if (sensor.name) {
        return {
            icon: 'bluetooth',
            tone: 'warning',
            title: 'Pair again',
            subtitle: `Look for ${sensor.name} on this phone`,
        };
    }
    return { icon: 'bluetooth', title: 'Pair a sensor', subtitle: 'A Bluetooth cycling speed sensor' };
}

/** The sensor of `useTreadmillForm`, with links to pairing and calibration. */
export default function TreadmillSensorCard({ form: { control, getValues, setValue, treadmillId } }) {
    const navigation = useNavigation();
    const formatter = useFormatter();
    const sensor = useWatch({ control, name: 'sensor' });

    function openPairing() {
        navigation.navigate('SensorPairing', {
            isDraft: true,
            treadmillId,
            nickname: getValues('nickname').trim(),
            rollerDiameterMm: getFormDiameterMm(getValues(), formatter),
            sensorName: sensor.name,
        });
    }

    function openCalibration() {
        navigation.navigate('BeltCalibration', { sensorId: sensor.id, nickname: getValues('nickname').trim() });
    }

    return (
        <RowCard>
            {sensor.id && (
                <ListRow
                    icon="bluetooth"
                    tone="success"
                    title={sensor.name ?? UNNAMED_SENSOR}
                    subtitle="Paired with this phone"
                    trailing={
                        <IconButton
                            icon="close-circle-outline"
                            label="Remove sensor"
                            color="secondaryText"
                            onPress={() => setValue('sensor', { id: null, name: null }, { shouldDirty: true })}
                        />
                    }
                />
            )}
            <ListRow {...describePairingLink(sensor)} onPress={openPairing} />
            <ListRow
                icon="sync-outline"
                tone={sensor.id ? 'primary' : 'neutral'}
                title="Calibrate"
                subtitle={
                    sensor.id ? 'Find the roller size by belt length' : 'Pair first, and it finds the roller size'
                }
                onPress={sensor.id ? openCalibration : undefined}
            />
        </RowCard>
    );
}
