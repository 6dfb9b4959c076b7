import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';

import { useFormatter } from '../../context/FormatterContext.jsx';
import { getFormDiameterMm } from '../../domain/calibration/formSchemas.js';
import IconButton from '../ui/IconButton.jsx';
import ListRow from '../ui/ListRow.jsx';
import RowCard from '../ui/RowCard.jsx';
import { describePairing } from './describePairing.js';

/** The sensor of `useTreadmillForm`, with the ways to pairing and calibration. */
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

    if (!sensor.id) {
        return (
            <RowCard>
                <ListRow
                    icon="bluetooth"
                    tone={sensor.name ? 'warning' : 'primary'}
                    title={sensor.name ? 'Pair again on this phone' : 'Pair a sensor'}
                    subtitle={sensor.name ? `Look for ${sensor.name}` : 'A Bluetooth cycling speed sensor'}
                    onPress={openPairing}
                />
            </RowCard>
        );
    }

    const { icon, tone, label } = describePairing({ sensorId: sensor.id, sensorName: sensor.name });
    return (
        <RowCard>
            <ListRow
                icon={icon}
                tone={tone}
                title={label}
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
            <ListRow icon="radio-outline" title="Test or change the sensor" onPress={openPairing} />
            <ListRow
                icon="sync-outline"
                title="Calibrate by belt length"
                subtitle="Finds the roller size for you"
                onPress={() =>
                    navigation.navigate('BeltCalibration', {
                        sensorId: sensor.id,
                        nickname: getValues('nickname').trim(),
                    })
                }
            />
        </RowCard>
    );
}
