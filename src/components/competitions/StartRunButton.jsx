import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../context/ServicesContext.jsx';
import { getPairingParams } from '../../domain/competition/eventTreadmill.js';
import { useAction } from '../../hooks/useAction.js';
import { useEventTreadmill } from '../../hooks/useEventTreadmill.js';
import { useStartRecording } from '../../hooks/useStartRecording.js';
import Button from '../ui/Button.jsx';

const MAX_LABEL_LENGTH = 28;

/** Starts `entrant`'s run. On a phone without a paired sensor, it opens the pairing screen instead. */
export default function StartRunButton({ event: { competition }, entrant, verb = 'Start' }) {
    const navigation = useNavigation();
    const { competitions } = useServices();
    const treadmill = useEventTreadmill(competition);
    const startRecording = useStartRecording();
    const [startRun, isBusy] = useAction(() =>
        startRecording(treadmill, () => competitions.startRun(competition.id, entrant.id)),
    );

    if (!treadmill.sensorId) {
        const openPairing = () => navigation.navigate('SensorPairing', getPairingParams(treadmill));
        return <Button label="Pair the sensor with this phone" icon="bluetooth" onPress={openPairing} />;
    }
    const fullLabel = `${verb} ${entrant.displayName}`;
    return (
        <Button
            label={fullLabel.length > MAX_LABEL_LENGTH ? verb : fullLabel}
            accessibilityLabel={fullLabel}
            icon="play"
            isBusy={isBusy}
            onPress={startRun}
        />
    );
}
