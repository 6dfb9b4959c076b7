import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { formatDiameter } from '../../domain/calibration/rollerSize.js';
import Badge from '../ui/Badge.jsx';
import IconTile from '../ui/IconTile.jsx';
import ListRow from '../ui/ListRow.jsx';
import RowCard from '../ui/RowCard.jsx';
import TextButton from '../ui/TextButton.jsx';
import { describePairing } from './describePairing.js';

export default function TreadmillCard({ treadmill }) {
    const navigation = useNavigation();
    const formatter = useFormatter();
    const { id: treadmillId, nickname, sensorId, sensorName } = treadmill;
    const pairing = describePairing(treadmill);
    const subtitle = `${formatDiameter(treadmill.rollerDiameterMm, formatter)} roller`;
    const pairLabel = sensorName ? `Pair ${sensorName} again` : 'Pair a sensor';

    return (
        <RowCard>
            <ListRow
                leading={<IconTile icon="speedometer-outline" size={48} />}
                title={nickname}
                subtitle={subtitle}
                label={`${nickname}, ${subtitle}, ${pairing.label}`}
                onPress={() => navigation.navigate('TreadmillEditor', { treadmillId })}
            >
                <Badge {...pairing} style={styles.badge} />
            </ListRow>
            {!sensorId && (
                <TextButton
                    icon="bluetooth"
                    label={pairLabel}
                    accessibilityLabel={`${pairLabel} for ${nickname}`}
                    onPress={() => navigation.navigate('SensorPairing', { treadmillId })}
                />
            )}
        </RowCard>
    );
}

const styles = StyleSheet.create({
    badge: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
